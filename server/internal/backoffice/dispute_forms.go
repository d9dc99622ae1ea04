package backoffice

import (
	"github.com/google/uuid"

	"katouri/server/internal/disputes"
)

// buildDecisionForm returns what the three decisions share. The typed reason goes to decision.Note.
func buildDecisionForm(r *request, title, message string) (*form, *disputes.Decision, error) {
	record, err := r.Orders.GetOrderRecord(r.Context, r.ID)
	decision := &disputes.Decision{AdministratorID: r.Administrator.ID, OrderID: r.ID}
	return &form{
		Title:          title,
		Message:        message,
		Facts:          append(listOrderFacts(record.Order), fact{"Reste remboursable", french.FormatPrice(record.GetRefundableCents())}),
		Fields:         []*field{newReasonField(&decision.Note, "Le client et le partenaire le lisent dans l’application.")},
		ReturnPath:     disputesPath + "/" + r.ID.String(),
		SuccessMessage: "La décision est enregistrée. Le client et le partenaire sont prévenus.",
	}, decision, err
}

func buildDisputeRefundForm(r *request) (*form, error) {
	form, decision, err := buildDecisionForm(r, "Rembourser tout le solde\u00a0?",
		"Le client récupère le reste de ce qu’il a payé et le partenaire ne reçoit rien pour cette commande. Cette action est définitive.")
	form.SubmitLabel, form.IsDestructive = "Rembourser", true
	form.Submit = func() error { return r.Disputes.RefundDispute(r.Context, *decision) }
	return form, err
}

func buildPartialRefundForm(r *request) (*form, error) {
	form, decision, err := buildDecisionForm(r, "Rembourser une partie",
		"Le montant revient sur la carte du client et est déduit de la part du partenaire. Cette action est définitive.")
	var refundID uuid.UUID
	var amountCents int
	form.Fields = append([]*field{
		newIdempotencyKeyField("refundId", &refundID),
		newAmountField("amountCents", "Montant (€)", &amountCents),
	}, form.Fields...)
	form.SubmitLabel = "Rembourser"
	form.Submit = func() error { return r.Disputes.RefundDisputePartially(r.Context, *decision, refundID, amountCents) }
	return form, err
}

func buildDisputeRejectionForm(r *request) (*form, error) {
	form, decision, err := buildDecisionForm(r, "Rejeter le litige\u00a0?",
		"Le client n’est pas remboursé et le litige ne retient plus le versement au partenaire. Cette action est définitive.")
	form.SubmitLabel, form.IsDestructive = "Rejeter", true
	form.Submit = func() error { return r.Disputes.RejectDispute(r.Context, *decision) }
	return form, err
}
