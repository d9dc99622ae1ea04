package payments

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// RefundRemainder stores a refund of all that was charged for an order and not yet refunded.
// The caller holds the order's lock. SendRefunds passes the refund to the gateway.
func (s *Service) RefundRemainder(ctx context.Context, tx *database.Tx, orderID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO refunds (id, order_id, attempt_id, amount_cents, next_send_at, created_at)
		SELECT $1, order_id, id, amount_cents - refunded.cents, $3, $3
		FROM payment_attempts,
			(SELECT coalesce(sum(amount_cents), 0) AS cents FROM refunds WHERE order_id = $2) AS refunded
		WHERE order_id = $2 AND status = 'succeeded' AND amount_cents > refunded.cents`,
		database.NewID(), orderID, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("store refund of order %s: %w", orderID, err)
	}
	return nil
}

// SendRefunds passes every due refund to the gateway. A refund that fails stays stored for a later run.
func (s *Service) SendRefunds(ctx context.Context) error {
	var sendErrors error
	for {
		request, err := s.claimDueRefund(ctx)
		if apperror.HasCode(err, apperror.NotFound) {
			return sendErrors
		}
		if err != nil {
			return errors.Join(sendErrors, fmt.Errorf("claim refund: %w", err))
		}
		if err := s.sendRefund(ctx, request); err != nil {
			sendErrors = errors.Join(sendErrors, fmt.Errorf("send refund %s: %w", request.RefundID, err))
		}
	}
}

// claimDueRefund schedules the retry before the send, so a crash loses nothing and no other server
// takes the refund meanwhile. The delay doubles from 1 to 64 minutes.
func (s *Service) claimDueRefund(ctx context.Context) (RefundRequest, error) {
	return database.QueryOne[RefundRequest](ctx, s.Pool, `
		UPDATE refunds SET
			send_count = send_count + 1,
			next_send_at = $1::timestamptz + interval '1 minute' * power(2, least(send_count, 6))
		WHERE id = (
			SELECT id FROM refunds WHERE confirmed_at IS NULL AND next_send_at <= $1
			ORDER BY next_send_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING id AS refund_id, attempt_id, amount_cents`, s.Clock.Now())
}

func (s *Service) sendRefund(ctx context.Context, request RefundRequest) error {
	if err := s.RequireAvailable(); err != nil {
		return err
	}
	gatewayCtx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	if err := s.Gateway.RefundCharge(gatewayCtx, request); err != nil {
		return err
	}
	_, err := s.Pool.Exec(ctx, `UPDATE refunds SET confirmed_at = $2 WHERE id = $1`, request.RefundID, s.Clock.Now())
	return err
}
