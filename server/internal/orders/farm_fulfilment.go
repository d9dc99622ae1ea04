package orders

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// CompleteFarmOrder records a handover without its code, such as a drop-off at a relay point.
// Repeating clientID changes nothing.
func (s *Service) CompleteFarmOrder(ctx context.Context, farmID, orderID, clientID uuid.UUID) (Order, error) {
	return s.changeFarmOrderOnce(ctx, farmID, orderID, clientID, func(tx *database.Tx, order *Order) error {
		return s.completeOrder(ctx, tx, order)
	})
}

// CancelFarmOrder ends an answered order at the farmer's request, with a full refund if it was paid.
// It also ends one whose payment is pending: its charge, if any, is refunded.
func (s *Service) CancelFarmOrder(ctx context.Context, farmID, orderID uuid.UUID, reason string) (Order, error) {
	termination, err := newPartnerTermination(reason)
	if err != nil {
		return Order{}, err
	}
	return s.changeFarmOrder(ctx, farmID, orderID, func(tx *database.Tx, order *Order) error {
		if err := order.checkCancellableByFarmer(); err != nil {
			return err
		}
		return s.closeOrder(ctx, tx, order, termination)
	})
}

func (o Order) checkCancellableByFarmer() error {
	if o.Status == StatusPaid {
		return nil
	}
	return o.requireTransition(StatusPaid)
}
