package backoffice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/payouts"
)

const (
	payoutsPath       = "/admin/payouts"
	maxIBANTextLength = 50
)

var payoutSection = section{
	Path: payoutsPath, Label: "Versements", Icon: "wallet-outline",
	Routes: []route{
		newPageRoute("", listPayouts),
		newFormRoute("/run", buildPayoutJobForm),
		newPageRoute("/:id", showPayout),
		newPayoutStatusRoute("/:id/mark-sent", payouts.StatusSent),
		newPayoutStatusRoute("/:id/mark-failed", payouts.StatusFailed),
		newPayoutStatusRoute("/:id/retry", payouts.StatusPending),
		newFormRoute("/:id/manual-transfer", buildManualTransferForm),
	},
	AuditLabels: auditLabels{
		payouts.AuditActionRun:                            "Calcul des versements lancé",
		payouts.PayoutAuditActions[payouts.StatusSent]:    "Versement marqué comme envoyé",
		payouts.PayoutAuditActions[payouts.StatusFailed]:  "Versement marqué comme échoué",
		payouts.PayoutAuditActions[payouts.StatusPending]: "Versement relancé",
		payouts.AuditActionRecordManualTransfer:           "Virement manuel enregistré",
	},
	Labels: map[any]string{payouts.KindSale: "Vente", payouts.KindDeduction: "Retenue sur une vente déjà versée"},
	Badges: map[any]badge{
		payouts.StatusPending: {"En attente", "hourglass-outline", toneWarning},
		payouts.StatusSent:    {"Envoyé", "checkmark-circle", toneSuccess},
		payouts.StatusFailed:  {"Échoué", "alert-circle-outline", toneDanger},
	},
}

var payoutTabs = []option{
	{string(payouts.StatusPending), "En attente"},
	{string(payouts.StatusFailed), "Échoués"},
	{string(payouts.StatusSent), "Envoyés"},
}

// statusChangeForms holds the texts that one payout and a whole bank file share.
var statusChangeForms = map[payouts.Status]form{
	payouts.StatusSent: {
		Title:          "Confirmer l’envoi\u00a0?",
		Message:        "Confirmez une fois que la banque a accepté le fichier. Chaque partenaire concerné est prévenu.",
		SubmitLabel:    "Confirmer l’envoi",
		SuccessMessage: "L’envoi est enregistré.",
	},
	payouts.StatusFailed: {
		Title:          "Déclarer un échec\u00a0?",
		Message:        "À faire seulement si la banque a refusé le virement ou rendu l’argent. La somme reste due.",
		SubmitLabel:    "Déclarer l’échec",
		IsDestructive:  true,
		SuccessMessage: "L’échec est enregistré.",
	},
	payouts.StatusPending: {
		Title:          "Relancer après l’échec\u00a0?",
		Message:        "La somme entrera dans le prochain fichier SEPA, avec l’IBAN actuel du partenaire. L’ancien fichier ne sera plus téléchargeable.",
		SubmitLabel:    "Relancer",
		SuccessMessage: "La relance est enregistrée. Créez un nouveau fichier SEPA.",
		ErrorMessages: map[string]string{
			"invalid_transition": "Aucun versement à relancer. Celui d’un partenaire qui a supprimé son compte se règle par un virement manuel.",
		},
	},
}

func listPayouts(r *request) error {
	tabs := r.selectTab(payoutTabs)
	page, err := r.Payouts.ListPayoutsByStatus(r.Context, payouts.Status(tabs.Selected), r.Page)
	if err != nil {
		return err
	}
	return renderPageWithExport(r, "payouts", pageData{"Tabs": tabs, "Payouts": page.Items, "Pagination": r.buildPagination(page.NextCursor)})
}

func showPayout(r *request) error {
	payout, err := r.Payouts.GetPayout(r.Context, r.ID)
	if err != nil {
		return err
	}
	page, err := r.Payouts.ListItems(r.Context, payout, r.Page)
	if err != nil {
		return err
	}
	var payee payouts.Payee
	if payout.IsPartnerDeleted {
		if payee, err = r.Payouts.GetPayee(r.Context, r.ID); err != nil {
			return err
		}
	}
	return r.renderPage("payout", pageData{
		"Payout": payout, "Payee": payee, "Items": page.Items, "Pagination": r.buildPagination(page.NextCursor),
	})
}

func buildManualTransferForm(r *request) (*form, error) {
	payout, err := r.Payouts.GetPayout(r.Context, r.ID)
	if err != nil {
		return nil, err
	}
	payee, err := r.Payouts.GetPayee(r.Context, r.ID)
	var creditedIBAN string
	return &form{
		Title:   "Enregistrer un virement manuel\u00a0?",
		Message: "Confirmez une fois le virement fait depuis le site de la banque. Le versement sera marqué comme envoyé.",
		Facts: []fact{
			{"Versement", payout.FormatReference()},
			{"Bénéficiaire", payee.LegalName},
			{"Montant", french.FormatPrice(payout.AmountCents)},
		},
		Fields:         []*field{newTextField("iban", "IBAN crédité", &creditedIBAN, maxIBANTextLength)},
		SubmitLabel:    "Enregistrer le virement",
		ReturnPath:     payoutsPath + "/" + r.ID.String(),
		SuccessMessage: "Le virement est enregistré.",
		Submit:         func() error { return r.Payouts.RecordManualTransfer(r.Context, r.Administrator.ID, r.ID, creditedIBAN) },
	}, err
}

func buildPayoutJobForm(r *request) (*form, error) {
	jobForm := &form{
		Title:          "Calculer les versements dus\u00a0?",
		Message:        "Le serveur le fait tout seul chaque mercredi, pour la semaine précédente. Le relancer ne paie jamais une commande deux fois.",
		SubmitLabel:    "Calculer",
		ReturnPath:     payoutsPath,
		SuccessMessage: "Aucun nouveau versement n’est dû.",
	}
	jobForm.Submit = func() error {
		payoutCount, err := r.Payouts.RunPayoutJob(r.Context, r.Administrator.ID)
		if payoutCount > 0 {
			jobForm.SuccessMessage = fmt.Sprintf("Versements créés\u00a0: %d.", payoutCount)
		}
		return err
	}
	return jobForm, nil
}

func newPayoutStatusRoute(path string, status payouts.Status) route {
	return newFormRoute(path, func(r *request) (*form, error) {
		payout, err := r.Payouts.GetPayout(r.Context, r.ID)
		changeForm := buildStatusChangeForm(r, status, r.Payouts.ChangePayoutStatus)
		changeForm.ReturnPath = payoutsPath + "/" + r.ID.String()
		changeForm.Facts = []fact{
			{"Versement", payout.FormatReference()},
			{"Partenaire", payout.PartnerName},
			{"Montant", french.FormatPrice(payout.AmountCents)},
		}
		return changeForm, err
	})
}

func buildStatusChangeForm(r *request, status payouts.Status, changeStatus func(context.Context, uuid.UUID, payouts.StatusChange) error) *form {
	change := payouts.StatusChange{AdministratorID: r.Administrator.ID, Status: status}
	changeForm := statusChangeForms[status]
	changeForm.Submit = func() error { return changeStatus(r.Context, r.ID, change) }
	if status == payouts.StatusFailed {
		changeForm.Fields = []*field{newReasonField(&change.FailureReason, "Le partenaire le lit dans l’application. Dites-lui s’il doit corriger son IBAN.")}
	}
	return &changeForm
}
