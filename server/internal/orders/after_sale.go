package orders

import (
	"context"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/payments"
)

// disputePeriod runs from the later of an order's completion and the end of its window.
const disputePeriod = 48 * time.Hour

var (
	codeAlreadyDisputed   = apperror.NewConflictCode("already_disputed")
	codeAlreadyReviewed   = apperror.NewConflictCode("already_reviewed")
	codeDisputePeriodOver = apperror.NewConflictCode("dispute_period_over")
)

// AfterSale is what has happened to an order since its payment.
type AfterSale struct {
	// RefundedCents includes the refunds that the gateway has not confirmed yet.
	RefundedCents int
	// DisputeStatus is a disputes.Status, or nil without a dispute.
	DisputeStatus *string
	IsReviewed    bool
}

// For EXISTS the planner may hash every review, since it does not know the size of the page.
const afterSaleColumns = `
	(SELECT coalesce(sum(amount_cents), 0) FROM refunds WHERE order_id = orders.id) AS refunded_cents,
	(SELECT status FROM disputes WHERE order_id = orders.id) AS dispute_status,
	(SELECT count(*) > 0 FROM reviews WHERE order_id = orders.id) AS is_reviewed`

// CheckDisputable returns nil if the customer can report a problem with the order.
func (o Order) CheckDisputable(now time.Time) error {
	switch {
	case o.DisputeStatus != nil:
		return apperror.New(codeAlreadyDisputed, "order already has a dispute")
	case o.Status == StatusRefunded:
		return apperror.New(codeOrderRefunded, "order is refunded in full")
	case o.PaidAt == nil:
		return apperror.New(apperror.InvalidTransition, "order with status %s was never paid", o.Status)
	case now.After(o.getDisputeDeadline()):
		return apperror.New(codeDisputePeriodOver, "order is past its dispute period of %s", disputePeriod)
	default:
		return nil
	}
}

func (o Order) getDisputeDeadline() time.Time {
	if o.CompletedAt != nil && o.CompletedAt.After(*o.WindowEnd) {
		return o.CompletedAt.Add(disputePeriod)
	}
	return o.WindowEnd.Add(disputePeriod)
}

// CheckReviewable returns nil if the customer can review the order. One that is still active at a
// relay point may not have reached its customer yet.
func (o Order) CheckReviewable(now time.Time) error {
	if o.IsReviewed {
		return apperror.New(codeAlreadyReviewed, "order already has a review")
	}
	if o.CompletedAt == nil || o.IsActive(now) {
		return apperror.New(apperror.InvalidTransition, "order with status %s has not reached its customer", o.Status)
	}
	return nil
}

// GetRefundableCents returns what remains of a paid order's total.
func (o Order) GetRefundableCents() int {
	return o.TotalCents - o.RefundedCents
}

// RefundDisputedOrder returns amountCents of a locked order. The order keeps its status unless
// nothing remains of its payment.
func (s *Service) RefundDisputedOrder(ctx context.Context, tx *database.Tx, order *Order, refundID uuid.UUID, amountCents int) error {
	if err := s.Payments.StoreRefund(ctx, tx, payments.Refund{ID: refundID, OrderID: order.ID, AmountCents: amountCents}); err != nil {
		return err
	}
	if err := markOrderUnsettled(ctx, tx, order.ID); err != nil {
		return err
	}
	previous := *order
	order.RefundedCents += amountCents
	updateImpactTotals(tx, previous, *order)
	if order.GetRefundableCents() > 0 {
		return nil
	}
	return s.applyTransition(ctx, tx, order, transition{status: StatusRefunded, actor: ActorAdministrator, reason: new(ReasonDisputeRefund)})
}
