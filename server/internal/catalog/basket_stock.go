package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// LockBasket locks a basket's row. A transaction takes this lock before that of any order.
func LockBasket(ctx context.Context, tx *database.Tx, basketID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT FROM baskets WHERE id = $1 FOR NO KEY UPDATE`, basketID); err != nil {
		return fmt.Errorf("lock basket %s: %w", basketID, err)
	}
	return nil
}

// DecrementStock takes quantity from a basket that is on sale, and leaves its row locked.
// The check and the decrement are one statement, so concurrent calls cannot oversell.
func (s *Service) DecrementStock(ctx context.Context, tx *database.Tx, basketID uuid.UUID, quantity int) (Basket, error) {
	now := s.Clock.Now()
	basket, err := database.QueryOne[Basket](ctx, tx, `
		UPDATE baskets SET
			remaining = remaining - $2,
			status = CASE WHEN remaining = $2 THEN 'soldOut' ELSE baskets.status END
		FROM partners
		WHERE baskets.id = $1 AND baskets.status = 'published' AND remaining >= $2 AND slot_end > $3
			AND partners.id = baskets.partner_id AND partners.status = 'approved'
		RETURNING `+basketColumns, basketID, quantity, now)
	if apperror.HasCode(err, apperror.NotFound) {
		return Basket{}, explainRefusedDecrement(ctx, tx, basketID, quantity, now)
	}
	return basket, err
}

func explainRefusedDecrement(ctx context.Context, tx *database.Tx, basketID uuid.UUID, quantity int, now time.Time) error {
	basket, err := getVisibleBasket(ctx, tx, basketID)
	if err != nil {
		return err
	}
	if err := basket.RequireLive(now); err != nil {
		return err
	}
	return apperror.New(codeSoldOut, "quantity %d exceeds remaining %d", quantity, basket.Remaining)
}

// RequireLive returns an error unless the basket is on sale or sold out.
func (b Basket) RequireLive(now time.Time) error {
	if status := b.GetStatusAt(now); !status.isLive() {
		return apperror.New(codeBasketUnavailable, "basket has status %s", status)
	}
	return nil
}

// IncrementStock returns quantity to a basket. It reopens a sold-out basket, and no other.
func (s *Service) IncrementStock(ctx context.Context, tx *database.Tx, basketID uuid.UUID, quantity int) error {
	s.Notifications.RequestDispatch(tx) // Restock alerts may be due.
	_, err := tx.Exec(ctx, `
		UPDATE baskets SET
			remaining = remaining + $2,
			status = CASE WHEN status = 'soldOut' THEN 'published' ELSE status END
		WHERE id = $1`, basketID, quantity)
	if err != nil {
		return fmt.Errorf("return quantity %d to basket %s: %w", quantity, basketID, err)
	}
	return nil
}
