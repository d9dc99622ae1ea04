package backoffice

import (
	"mime"
	"net/http"
	"strconv"

	"katouri/server/internal/iban"
	"katouri/server/internal/payouts"
)

const (
	bankFilesPath         = "/admin/bank-files"
	missingAccountMessage = "Le compte à débiter manque. Renseignez PAYOUT_ACCOUNT_HOLDER, PAYOUT_ACCOUNT_IBAN et PAYOUT_ACCOUNT_BIC sur le serveur pour créer un fichier SEPA."
)

var bankFileSection = section{
	Path: bankFilesPath, Label: "Fichiers SEPA", Icon: "download-outline",
	Routes: []route{
		newPageRoute("", listBankFiles),
		newFormRoute("/new", buildBankFileForm),
		newPageRoute("/:id", showBankFile),
		newPageRoute("/:id/download", downloadBankFile),
		newBankFileStatusRoute("/:id/mark-sent", payouts.StatusSent),
		newBankFileStatusRoute("/:id/mark-failed", payouts.StatusFailed),
		newBankFileStatusRoute("/:id/retry", payouts.StatusPending),
	},
	AuditLabels: auditLabels{
		payouts.AuditActionCreateBankFile:                   "Fichier SEPA créé",
		payouts.AuditActionDownloadBankFile:                 "Fichier SEPA téléchargé",
		payouts.BankFileAuditActions[payouts.StatusSent]:    "Versements d’un fichier marqués comme envoyés",
		payouts.BankFileAuditActions[payouts.StatusFailed]:  "Versements d’un fichier marqués comme échoués",
		payouts.BankFileAuditActions[payouts.StatusPending]: "Versements d’un fichier relancés",
	},
}

// renderPageWithExport adds what {{template "export-card" .}} reads to data.
func renderPageWithExport(r *request, name string, data pageData) (err error) {
	if data["Export"], err = r.Payouts.GetExportPreview(r.Context); err != nil {
		return err
	}
	data["ExportError"] = ""
	if !r.Payouts.HasAccount() {
		data["ExportError"] = missingAccountMessage
	}
	return r.renderPage(name, data)
}

func listBankFiles(r *request) error {
	page, err := r.Payouts.ListBankFiles(r.Context, r.Page)
	if err != nil {
		return err
	}
	return renderPageWithExport(r, "bank-files", pageData{"Files": page.Items, "Pagination": r.buildPagination(page.NextCursor)})
}

func showBankFile(r *request) error {
	file, err := payouts.GetBankFile(r.Context, r.Pool, r.ID)
	if err != nil {
		return err
	}
	page, err := r.Payouts.ListBankFilePayouts(r.Context, r.ID, r.Page)
	if err != nil {
		return err
	}
	retriedCount, err := payouts.CountRetriedPayouts(r.Context, r.Pool, file)
	if err != nil {
		return err
	}
	return r.renderPage("bank-file", pageData{
		"File": file, "RetriedCount": retriedCount, "Payouts": page.Items, "Pagination": r.buildPagination(page.NextCursor),
	})
}

func downloadBankFile(r *request) error {
	file, content, err := r.Payouts.DownloadBankFile(r.Context, r.Administrator.ID, r.ID)
	if err != nil {
		return err
	}
	r.Gin.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.FormatName()}))
	r.Gin.Data(http.StatusOK, "application/xml", content)
	return nil
}

func buildBankFileForm(r *request) (*form, error) {
	preview, err := r.Payouts.GetExportPreview(r.Context)
	fileForm := &form{
		Title:          "Créer le fichier SEPA\u00a0?",
		Message:        "Ces versements n’entreront dans aucun autre fichier, et leurs IBAN ne changeront plus. Ceux des partenaires suspendus attendent.",
		Facts:          []fact{{"Versements", strconv.Itoa(preview.PayoutCount)}, {"Total", french.FormatPrice(preview.TotalCents)}},
		SubmitLabel:    "Créer le fichier",
		ReturnPath:     payoutsPath,
		SuccessMessage: "Le fichier est créé.",
		ErrorMessages:  map[string]string{"invalid_transition": missingAccountMessage},
	}
	if r.Payouts.HasAccount() {
		fileForm.Facts = append(fileForm.Facts, fact{"Compte débité", iban.Mask(r.Payouts.Account.IBAN)})
		fileForm.ErrorMessages["invalid_transition"] = "Aucun versement n’attend de fichier. Un autre fichier vient peut-être d’être créé."
	}
	fileForm.Submit = func() error {
		bankFileID, err := r.Payouts.CreateBankFile(r.Context, r.Administrator.ID)
		if err == nil {
			fileForm.ReturnPath = bankFilesPath + "/" + bankFileID.String()
		}
		return err
	}
	return fileForm, err
}

func newBankFileStatusRoute(path string, status payouts.Status) route {
	return newFormRoute(path, func(r *request) (*form, error) {
		file, err := payouts.GetBankFile(r.Context, r.Pool, r.ID)
		affectedCount := file.PendingCount
		if status == payouts.StatusPending {
			affectedCount = file.FailedCount
		}
		changeForm := buildStatusChangeForm(r, status, r.Payouts.ChangeBankFileStatus)
		changeForm.ReturnPath = bankFilesPath + "/" + r.ID.String()
		changeForm.Facts = []fact{{"Fichier", file.FormatName()}, {"Versements concernés", strconv.Itoa(affectedCount)}}
		return changeForm, err
	})
}
