package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// MarkBasketRemoved stops a basket's sale and hides its page. It leaves the basket's row locked.
func (s *Service) MarkBasketRemoved(ctx context.Context, tx *database.Tx, basketID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE baskets SET
			is_removed = true,
			status = CASE WHEN status IN ('published', 'soldOut') THEN 'withdrawn' ELSE status END
		WHERE id = $1`, basketID)
	if err != nil {
		return fmt.Errorf("remove basket %s: %w", basketID, err)
	}
	return nil
}

// MarkProductRemoved takes a product out of its farm's catalog, unless the farmer already has.
func (s *Service) MarkProductRemoved(ctx context.Context, tx *database.Tx, productID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE products SET removed_at = $2 WHERE id = $1 AND removed_at IS NULL`, productID, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("remove product %s: %w", productID, err)
	}
	return nil
}
