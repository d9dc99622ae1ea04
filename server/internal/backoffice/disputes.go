package backoffice

import (
	"cmp"
	"net/http"

	"katouri/server/internal/apperror"
	"katouri/server/internal/chat"
	"katouri/server/internal/clock"
	"katouri/server/internal/disputes"
	"katouri/server/internal/photos"
)

const (
	disputesPath = "/admin/disputes"
	// transcriptLeadTime includes the questions that the customer asked before ordering.
	transcriptLeadTime        = clock.Day
	maxTranscriptMessageCount = 100
)

var disputeSection = section{
	Path: disputesPath, Label: "Litiges", Icon: "alert-circle-outline",
	Routes: []route{
		newPageRoute("", listDisputes),
		newPageRoute("/:id", showDispute),
		newPageRoute("/:id/photo", serveDisputePhoto),
		newFormRoute("/:id/refund", buildDisputeRefundForm),
		newFormRoute("/:id/partial-refund", buildPartialRefundForm),
		newFormRoute("/:id/reject", buildDisputeRejectionForm),
	},
	AuditLabels: auditLabels{
		disputes.AuditActionRefund:          "Litige remboursé",
		disputes.AuditActionRefundPartially: "Litige remboursé en partie",
		disputes.AuditActionReject:          "Litige rejeté",
	},
	Labels: map[any]string{
		disputes.ReasonNotReceived:    "Commande non reçue",
		disputes.ReasonIncomplete:     "Commande incomplète",
		disputes.ReasonPoorQuality:    "Produits abîmés ou périmés",
		disputes.ReasonNotAsDescribed: "Contenu différent de l’annonce",
		disputes.ReasonOther:          "Autre problème",
	},
	Badges: map[any]badge{
		disputes.StatusOpen:              {"À trancher", "hourglass-outline", toneWarning},
		disputes.StatusRefunded:          {"Remboursé", "arrow-undo-outline", toneSuccess},
		disputes.StatusPartiallyRefunded: {"Remboursé en partie", "arrow-undo-outline", toneSuccess},
		disputes.StatusRejected:          {"Rejeté", "close-circle-outline", toneNeutral},
	},
}

var disputeTabs = []option{{"open", "À trancher"}, {"decided", "Clos"}}

func listDisputes(r *request) error {
	tabs, listPage := r.selectTab(disputeTabs), r.Disputes.ListOpenDisputes
	if tabs.Selected == "decided" {
		listPage = r.Disputes.ListDecidedDisputes
	}
	page, err := listPage(r.Context, r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("disputes", pageData{"Tabs": tabs, "Disputes": page.Items, "Pagination": r.buildPagination(page.NextCursor)})
}

func showDispute(r *request) error {
	dispute, err := disputes.GetDispute(r.Context, r.Pool, r.ID)
	if err != nil {
		return err
	}
	record, err := r.Orders.GetOrderRecord(r.Context, r.ID)
	if err != nil {
		return err
	}
	messages, err := r.Chat.ListTranscript(r.Context, chat.TranscriptRange{
		CustomerID: dispute.CustomerID,
		PartnerID:  dispute.PartnerID,
		Start:      record.CreatedAt.Add(-transcriptLeadTime),
		End:        *cmp.Or(dispute.DecidedAt, new(r.Clock.Now())),
		Limit:      maxTranscriptMessageCount,
	})
	if err != nil {
		return err
	}
	return r.renderPage("dispute", pageData{
		"Dispute": dispute, "Order": record, "Messages": messages, "MaxMessageCount": maxTranscriptMessageCount,
	})
}

func serveDisputePhoto(r *request) error {
	dispute, err := disputes.GetDispute(r.Context, r.Pool, r.ID)
	if err != nil {
		return err
	}
	if dispute.PhotoID == nil {
		return apperror.New(apperror.NotFound, "dispute of order %s has no photo", r.ID)
	}
	content, err := r.Photos.ReadPrivatePhoto(*dispute.PhotoID, photos.SizeFull)
	if err != nil {
		return err
	}
	r.Gin.Data(http.StatusOK, "image/jpeg", content)
	return nil
}
