package payments

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// ErrDuplicateRefund reports that the same refund is already stored, so its request is a retry.
var ErrDuplicateRefund = errors.New("refund is already stored")

// Refund is an amount to return of an order's charge. ID is its idempotency key.
type Refund struct {
	ID          uuid.UUID
	OrderID     uuid.UUID
	AmountCents int
}

type chargeBalance struct {
	AttemptID       uuid.UUID
	RefundableCents int
	IsDuplicate     bool
}

// StoreRefund stores a refund of at most what remains of the charge. The caller holds the order's lock.
func (s *Service) StoreRefund(ctx context.Context, tx *database.Tx, refund Refund) error {
	balance, err := database.QueryOne[chargeBalance](ctx, tx, `
		SELECT id AS attempt_id,
			amount_cents - (SELECT coalesce(sum(amount_cents), 0) FROM refunds WHERE order_id = $2) AS refundable_cents,
			EXISTS (SELECT FROM refunds WHERE id = $1 AND order_id = $2 AND amount_cents = $3::bigint) AS is_duplicate
		FROM payment_attempts WHERE order_id = $2 AND status = 'succeeded'`, refund.ID, refund.OrderID, refund.AmountCents)
	if err != nil {
		return fmt.Errorf("read charge of order %s: %w", refund.OrderID, err)
	}
	if err := balance.checkRefund(refund); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO refunds (id, order_id, attempt_id, amount_cents, next_send_at, created_at) VALUES ($1, $2, $3, $4, $5, $5)`,
		refund.ID, refund.OrderID, balance.AttemptID, refund.AmountCents, s.Clock.Now())
	if database.IsConstraintViolation(err, "refunds_pkey") {
		return apperror.New(apperror.InvalidTransition, "refund %s is stored with another order or amount", refund.ID)
	}
	if err != nil {
		return fmt.Errorf("store refund %s: %w", refund.ID, err)
	}
	return nil
}

func (b chargeBalance) checkRefund(refund Refund) error {
	violations := apperror.Violations{}
	switch {
	case b.IsDuplicate:
		return ErrDuplicateRefund
	case b.RefundableCents == 0:
		return apperror.New(apperror.InvalidTransition, "order %s is refunded in full", refund.OrderID)
	case refund.AmountCents < 1:
		violations.AddLimit("amountCents", apperror.TooSmall, 1)
	case refund.AmountCents > b.RefundableCents:
		violations.AddLimit("amountCents", apperror.TooLarge, b.RefundableCents)
	}
	return violations.Err()
}
