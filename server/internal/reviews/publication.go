package reviews

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"katouri/server/internal/database"
	"katouri/server/internal/orders"
	"katouri/server/internal/partners"
	"katouri/server/internal/photos"
)

// Input is a customer's opinion of one order. Body may be empty.
type Input struct {
	OrderID    uuid.UUID
	CustomerID uuid.UUID
	StarCount  int
	Body       string
	PhotoID    *uuid.UUID
}

// PublishReview stores the one review of a completed order, adds it to the rating and notifies the partner.
func (s *Service) PublishReview(ctx context.Context, input Input) (review Review, err error) {
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		order, err := orders.LockCustomerOrder(ctx, tx, input.CustomerID, input.OrderID)
		if err != nil {
			return err
		}
		if err := order.CheckReviewable(s.Clock.Now()); err != nil {
			return err
		}
		if review, err = s.insertReview(ctx, tx, order.PartnerID, input); err != nil {
			return err
		}
		if err := s.notifyUser(ctx, tx, review, order.PartnerUserID, "reviews.published", "/pro/reviews"); err != nil {
			return err
		}
		return partners.AddToRating(ctx, tx, order.PartnerID, partners.Rating{ReviewCount: 1, StarTotal: input.StarCount})
	})
	if err != nil {
		return Review{}, fmt.Errorf("publish review of order %s: %w", input.OrderID, err)
	}
	return review, nil
}

func (s *Service) insertReview(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, input Input) (Review, error) {
	if input.PhotoID != nil {
		if err := photos.RequireOwner(ctx, tx, *input.PhotoID, input.CustomerID); err != nil {
			return Review{}, err
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO reviews (id, order_id, customer_id, partner_id, star_count, body, photo_id, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		database.NewID(), input.OrderID, input.CustomerID, partnerID, input.StarCount, strings.TrimSpace(input.Body),
		input.PhotoID, s.Clock.Now())
	if err != nil {
		return Review{}, err
	}
	return database.QueryOne[Review](ctx, tx, selectVisibleReviews+` AND order_id = $1`, input.OrderID)
}

// RemoveReview hides a review with its reply, and subtracts it from the rating. It is idempotent.
// The row stays, so the order cannot be reviewed again.
func (s *Service) RemoveReview(ctx context.Context, tx *database.Tx, reviewID uuid.UUID) error {
	var partnerID uuid.UUID
	var starCount int
	err := tx.QueryRow(ctx, `UPDATE reviews SET removed_at = $2 WHERE id = $1 AND removed_at IS NULL RETURNING partner_id, star_count`,
		reviewID, s.Clock.Now()).Scan(&partnerID, &starCount)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("remove review %s: %w", reviewID, err)
	}
	return partners.AddToRating(ctx, tx, partnerID, partners.Rating{ReviewCount: -1, StarTotal: -starCount})
}
