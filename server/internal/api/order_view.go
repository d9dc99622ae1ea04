package api

import (
	"context"

	"katouri/server/internal/orders"
)

// toOrder converts an order for the requesting user. Only its customer receives the pickup code.
func (h *Handlers) toOrder(ctx context.Context, order orders.Order) Order {
	userID, now := getSession(ctx).UserID, h.Clock.Now()
	view := Order{
		ID:               order.ID,
		Area:             Area(order.Area),
		Status:           OrderStatus(order.Status),
		StatusReason:     (*OrderStatusReason)(order.StatusReason),
		StatusNote:       order.StatusNote,
		IsActive:         order.IsActive(now),
		IsPaymentPending: order.IsPaymentPending,
		AllowedActions:   convertStrings[OrderAction](order.ListAllowedActions(userID, now)),
		PartnerID:        order.PartnerID,
		PartnerName:      order.PartnerName,
		CustomerName:     order.CustomerName,
		Title:            order.Title,
		Photo:            toPhoto(order.PhotoID),
		Quote:            toQuote(order.Quote),
		ExpiresAt:        order.ExpiresAt,
		CancellableUntil: order.GetCancellationDeadline(),
		PaidAt:           order.PaidAt,
		CompletedAt:      order.CompletedAt,
		CreatedAt:        order.CreatedAt,
		Farm:             toFarmOrderDetails(order, now),
		Handover:         toOrderHandover(order),
		RefundedCents:    omitZero(order.RefundedCents),
		DisputeStatus:    (*DisputeStatus)(order.DisputeStatus),
		IsReviewed:       omitZero(order.IsReviewed),
	}
	if userID == order.CustomerID && view.IsActive {
		view.PickupCode = order.PickupCode
	}
	// A farm order has neither until its customer chooses a handover.
	if order.WindowStart != nil {
		view.Location = new(toLocation(order.Location))
		view.Window = &TimeWindow{Start: *order.WindowStart, End: *order.WindowEnd}
	}
	if order.BasketID != nil {
		view.Surplus = &SurplusOrderItem{
			BasketID:       *order.BasketID,
			Quantity:       order.Quantity,
			UnitPriceCents: order.UnitPriceCents,
			Allergens:      convertStrings[Allergen](order.Allergens),
		}
	}
	return view
}

func (h *Handlers) toOrders(ctx context.Context, list []orders.Order) []Order {
	return mapSlice(list, func(order orders.Order) Order { return h.toOrder(ctx, order) })
}
