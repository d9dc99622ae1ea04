package orders

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/payments"
)

// runOrderTransaction runs a user's change of an order. If a pending payment attempt refuses the
// change, it resolves the attempt where that is due, and runs the change once more.
func (s *Service) runOrderTransaction(ctx context.Context, operation func(tx *database.Tx) error) error {
	err := database.RunTransaction(ctx, s.Pool, operation)
	pendingErr, isPending := errors.AsType[paymentPendingError](err)
	if !isPending {
		return err
	}
	if err := s.resolveStaleAttempts(ctx, &pendingErr.orderID); err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.Pool, operation)
}

// ReconcilePayments finishes the attempts that a gateway timeout or a stopped server left pending.
func (s *Service) ReconcilePayments(ctx context.Context) error {
	return s.resolveStaleAttempts(ctx, nil)
}

func (s *Service) resolveStaleAttempts(ctx context.Context, orderID *uuid.UUID) error {
	attempts, err := s.Payments.ListStaleAttempts(ctx, orderID)
	for _, attempt := range attempts {
		err = errors.Join(err, s.resolveAttempt(ctx, attempt))
	}
	return err
}

func (s *Service) resolveAttempt(ctx context.Context, attempt payments.Attempt) error {
	charge := s.Payments.ResolveAttempt(ctx, attempt)
	if charge.Status == payments.ChargePending {
		return nil
	}
	order, err := readOrder(ctx, s.Pool, attempt.OrderID)
	if err != nil {
		return err
	}
	// After downtime the window may be over. Expiring the order first turns its charge into a refund.
	if s.Clock.Now().After(*order.WindowEnd) {
		if err := s.expireOrder(ctx, order.ID); err != nil {
			return err
		}
	}
	_, err = s.finishPayment(ctx, attempt, charge)
	return err
}
