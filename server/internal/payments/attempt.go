package payments

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// StaleAttemptAge exceeds gatewayTimeout, so the request that began a stale attempt no longer waits for it.
const StaleAttemptAge = 15 * time.Second

// Attempt is one try at charging an order.
type Attempt struct {
	ID          uuid.UUID
	OrderID     uuid.UUID
	AmountCents int
}

// CreateAttempt stores a pending attempt. The caller holds the order's lock, and commits before it
// calls ChargeAttempt, so that no charge can exist without a row.
func (s *Service) CreateAttempt(tx *database.Tx, orderID uuid.UUID, amountCents int) Attempt {
	attempt := Attempt{ID: database.NewID(), OrderID: orderID, AmountCents: amountCents}
	tx.QueueStatement(`
		INSERT INTO payment_attempts (id, order_id, amount_cents, status, created_at)
		VALUES ($1, $2, $3, 'pending', $4)`, attempt.ID, orderID, amountCents, s.Clock.Now())
	return attempt
}

// ChargeAttempt asks the gateway for the charge.
func (s *Service) ChargeAttempt(ctx context.Context, attempt Attempt, paymentToken string) Charge {
	request := ChargeRequest{AttemptID: attempt.ID, AmountCents: attempt.AmountCents, PaymentToken: paymentToken}
	return callGateway(ctx, attempt, func(ctx context.Context) (Charge, error) {
		return s.Gateway.CreateCharge(ctx, request)
	})
}

// ResolveAttempt finds the outcome of a stale attempt. An undecided charge counts as failed only
// once the gateway confirms its cancellation.
func (s *Service) ResolveAttempt(ctx context.Context, attempt Attempt) Charge {
	return callGateway(ctx, attempt, func(ctx context.Context) (Charge, error) {
		if err := s.RequireAvailable(); err != nil {
			return Charge{}, err
		}
		charge, err := s.Gateway.GetCharge(ctx, attempt.ID)
		if err != nil || charge.Status != ChargePending {
			return charge, err
		}
		return s.Gateway.CancelCharge(ctx, attempt.ID)
	})
}

// callGateway reports a failed call as a pending charge, because the card may have been charged.
func callGateway(ctx context.Context, attempt Attempt, call func(context.Context) (Charge, error)) Charge {
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	charge, err := call(ctx)
	if err != nil {
		slog.WarnContext(ctx, "payment gateway call failed", "attemptId", attempt.ID, "error", err)
		return Charge{Status: ChargePending}
	}
	return charge
}

// RecordCharge stores the outcome of an attempt, unless another request or job already did.
func RecordCharge(ctx context.Context, tx *database.Tx, attemptID uuid.UUID, charge Charge) (wasPending bool, err error) {
	result, err := tx.Exec(ctx, `
		UPDATE payment_attempts SET status = $2, gateway_reference = nullif($3, '')
		WHERE id = $1 AND status NOT IN ('succeeded', 'failed')`, attemptID, charge.Status, charge.Reference)
	if err != nil {
		return false, fmt.Errorf("record charge of attempt %s: %w", attemptID, err)
	}
	return result.RowsAffected() == 1, nil
}

// ListStaleAttempts returns the pending attempts that need ResolveAttempt. A nil orderID selects all.
func (s *Service) ListStaleAttempts(ctx context.Context, orderID *uuid.UUID) ([]Attempt, error) {
	attempts, err := database.QueryAll[Attempt](ctx, s.Pool, `
		SELECT id, order_id, amount_cents FROM payment_attempts
		WHERE status = 'pending' AND created_at < $1 AND ($2::uuid IS NULL OR order_id = $2)
		ORDER BY created_at`, s.Clock.Now().Add(-StaleAttemptAge), orderID)
	if err != nil {
		return nil, fmt.Errorf("list stale payment attempts: %w", err)
	}
	return attempts, nil
}
