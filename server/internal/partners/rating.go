package partners

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Rating holds the totals of a partner's visible reviews. They are columns of the partner's row.
type Rating struct {
	ReviewCount int
	StarTotal   int
}

// CalculateAverageTenths rounds half up: 48 stands for 4.8 stars. ReviewCount must be positive.
func (r Rating) CalculateAverageTenths() int {
	return (20*r.StarTotal + r.ReviewCount) / (2 * r.ReviewCount)
}

// AddToRating adds delta, which is negative for a removed review, to a partner's totals.
func AddToRating(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, delta Rating) error {
	_, err := tx.Exec(ctx, `UPDATE partners SET review_count = review_count + $2, star_total = star_total + $3 WHERE id = $1`,
		partnerID, delta.ReviewCount, delta.StarTotal)
	if err != nil {
		return fmt.Errorf("update rating of partner %s: %w", partnerID, err)
	}
	return nil
}
