package orders

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// cancellationNotice is how long before the slot a customer can last cancel a paid surplus order.
const cancellationNotice = 2 * time.Hour

// termination describes how an order ends without a handover.
type termination struct {
	actor         Actor
	reason        Reason
	note          *string
	shouldRestock bool
}

// newPartnerTermination requires the reason that the customer will read.
func newPartnerTermination(reason string) (termination, error) {
	note := strings.TrimSpace(reason)
	if note == "" {
		return termination{}, apperror.NewFieldError("reason", apperror.Required)
	}
	return termination{actor: ActorPartner, reason: ReasonPartnerCancelled, note: &note}, nil
}

func (t termination) toTransition(status Status) transition {
	return transition{status: status, actor: t.actor, reason: &t.reason, note: t.note}
}

// CancelOrder ends an order at its customer's request, with a full refund if it was paid.
func (s *Service) CancelOrder(ctx context.Context, customerID, orderID uuid.UUID) (Order, error) {
	var order Order
	err := s.runOrderTransaction(ctx, func(tx *database.Tx) (err error) {
		if order, err = lockOrderWithBasket(ctx, tx, orderID); err != nil {
			return err
		}
		if order.CustomerID != customerID {
			return newOrderNotFoundError(orderID)
		}
		if err := order.checkCancellable(s.Clock.Now()); err != nil {
			return err
		}
		return s.closeOrder(ctx, tx, &order, termination{actor: ActorCustomer, reason: ReasonCustomerCancelled, shouldRestock: true})
	})
	if err != nil {
		return Order{}, fmt.Errorf("cancel order %s: %w", orderID, err)
	}
	return order, nil
}

// GetCancellationDeadline returns until when the customer can cancel after paying, or nil if never.
func (o Order) GetCancellationDeadline() *time.Time {
	if o.Area != AreaSurplus {
		return nil
	}
	return new(o.WindowStart.Add(-cancellationNotice))
}

func (o Order) checkCancellable(now time.Time) error {
	if o.IsPaymentPending {
		return paymentPendingError{o.ID}
	}
	if o.Status != StatusPaid {
		return o.requireTransition(StatusCancelled)
	}
	if deadline := o.GetCancellationDeadline(); deadline == nil || now.After(*deadline) {
		return apperror.New(codeCancellationClosed, "paid order is past its cancellation deadline")
	}
	return nil
}

// closeOrder cancels an unpaid order or refunds a paid one. A restock needs the basket's lock.
func (s *Service) closeOrder(ctx context.Context, tx *database.Tx, order *Order, termination termination) error {
	if termination.shouldRestock && order.BasketID != nil {
		if err := s.Catalog.IncrementStock(ctx, tx, *order.BasketID, order.Quantity); err != nil {
			return err
		}
	}
	if order.PaidAt != nil {
		return s.refundOrder(ctx, tx, order, termination)
	}
	return s.applyTransition(ctx, tx, order, termination.toTransition(StatusCancelled))
}

func (s *Service) refundOrder(ctx context.Context, tx *database.Tx, order *Order, termination termination) error {
	if err := s.applyTransition(ctx, tx, order, termination.toTransition(StatusRefunded)); err != nil {
		return err
	}
	order.RefundedCents = order.TotalCents
	return s.Payments.RefundRemainder(ctx, tx, order.ID)
}
