package testserver

import (
	"github.com/google/uuid"

	"katouri/server/internal/api"
)

// OpenDispute reports stale bread as the customer of an order.
func (c *Client) OpenDispute(orderID uuid.UUID, overrides ...func(*api.DisputeInput)) *Response {
	input := api.DisputeInput{Reason: api.DisputeReasonPoorQuality, Description: "Le pain était rassis."}
	return c.Post("/orders/"+orderID.String()+"/dispute", applyOverrides(input, overrides))
}

// RefundDisputePartially submits the form with a new refund ID. amount is in euros, such as "2,00".
func (b *Browser) RefundDisputePartially(orderID uuid.UUID, amount string) *Page {
	form := Form{"refundId": uuid.NewString(), "amountCents": amount, "reason": "Une baguette était rassise."}
	return b.SubmitForm("/admin/disputes/"+orderID.String()+"/partial-refund", form)
}

// RefundDispute submits the refund of the remainder.
func (b *Browser) RefundDispute(orderID uuid.UUID) *Page {
	return b.SubmitForm("/admin/disputes/"+orderID.String()+"/refund", Form{"reason": "Rien n’était consommable."})
}

// RejectDispute submits the rejection.
func (b *Browser) RejectDispute(orderID uuid.UUID) *Page {
	return b.SubmitForm("/admin/disputes/"+orderID.String()+"/reject", Form{"reason": "Le panier était conforme."})
}
