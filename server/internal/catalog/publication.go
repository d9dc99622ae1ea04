package catalog

import (
	"context"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Publication is a basket whose shop's followers have not been notified yet.
type Publication struct {
	Basket
	PublishedAt time.Time
}

// publishDraft runs once in a basket's life. Its cost does not depend on the number of followers.
func (s *Service) publishDraft(ctx context.Context, tx *database.Tx, basketID uuid.UUID) error {
	s.Notifications.RequestDispatch(tx)
	_, err := tx.Exec(ctx, `
		WITH publication AS (INSERT INTO basket_publications (basket_id, published_at) VALUES ($1, $2))
		UPDATE baskets SET status = 'published' WHERE id = $1`, basketID, s.Clock.Now())
	return err
}

// ClaimPublications removes and returns the oldest publications that no other transaction holds.
func ClaimPublications(ctx context.Context, tx *database.Tx, batchSize int) ([]Publication, error) {
	return database.QueryAll[Publication](ctx, tx, `
		WITH claimed AS (
			DELETE FROM basket_publications WHERE basket_id = ANY(ARRAY(
				SELECT basket_id FROM basket_publications ORDER BY published_at LIMIT $1 FOR UPDATE SKIP LOCKED))
			RETURNING basket_id, published_at)
		SELECT published_at, `+basketColumns+fromBaskets+`
		JOIN claimed ON claimed.basket_id = baskets.id ORDER BY published_at, baskets.id`, batchSize)
}
