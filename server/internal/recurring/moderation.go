package recurring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// selectSourceID selects the recurring basket that published the basket $1.
const selectSourceID = `(SELECT recurring_basket_id FROM recurring_basket_days WHERE basket_id = $1)`

// PauseSourceOfBasket pauses the recurring basket that published a basket, and reports whether there is one.
func PauseSourceOfBasket(ctx context.Context, tx *database.Tx, basketID uuid.UUID) (hasSource bool, err error) {
	result, err := tx.Exec(ctx, `UPDATE recurring_baskets SET is_paused = true WHERE id = `+selectSourceID, basketID)
	if err != nil {
		return false, fmt.Errorf("pause recurring basket that published basket %s: %w", basketID, err)
	}
	return result.RowsAffected() > 0, nil
}

// ListLiveCopyIDs returns the other baskets on sale that have a basket's source, text and photo.
func ListLiveCopyIDs(ctx context.Context, db database.Querier, basketID uuid.UUID) ([]uuid.UUID, error) {
	copyIDs, err := database.QueryValues[uuid.UUID](ctx, db, `
		SELECT id FROM baskets JOIN recurring_basket_days ON basket_id = id
		WHERE recurring_basket_id = `+selectSourceID+` AND id <> $1 AND status IN ('published', 'soldOut')
			AND (title, description, photo_id) = (SELECT title, description, photo_id FROM baskets WHERE id = $1)
		ORDER BY id`, basketID)
	if err != nil {
		return nil, fmt.Errorf("list live copies of basket %s: %w", basketID, err)
	}
	return copyIDs, nil
}
