// Package reviews holds what customers publish about their completed orders, and the partners' replies.
package reviews

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/notifications"
	"katouri/server/internal/partners"
)

// Service provides the review operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Notifications *notifications.Service
}

// Review is a published Input.
type Review struct {
	Input
	ID        uuid.UUID
	Reply     *string
	RepliedAt *time.Time
	CreatedAt time.Time

	CustomerName string
	PartnerID    uuid.UUID
	PartnerName  string
	OrderTitle   string
}

const selectVisibleReviews = `
	SELECT reviews.id, order_id, reviews.customer_id, star_count, body, reviews.photo_id, reply, replied_at,
		reviews.created_at, reviews.partner_id, partner_name, title AS order_title,
		(SELECT display_name FROM users WHERE id = reviews.customer_id) AS customer_name
	FROM reviews JOIN orders ON orders.id = order_id WHERE removed_at IS NULL`

// GetCustomerReview returns the review of an order to its author. A removed review is not found.
func (s *Service) GetCustomerReview(ctx context.Context, customerID, orderID uuid.UUID) (Review, error) {
	review, err := database.QueryOne[Review](ctx, s.Pool,
		selectVisibleReviews+` AND order_id = $1 AND reviews.customer_id = $2`, orderID, customerID)
	if err != nil {
		return Review{}, fmt.Errorf("get review of order %s: %w", orderID, err)
	}
	return review, nil
}

// ListPublicReviews is ListReviews for anybody. A partner without a public page is not found.
func (s *Service) ListPublicReviews(ctx context.Context, partnerID uuid.UUID, page database.PageRequest) (database.Page[Review], error) {
	if _, err := partners.GetProfile(ctx, s.Pool, partnerID); err != nil {
		return database.Page[Review]{}, err
	}
	return s.ListReviews(ctx, partnerID, page)
}

// ListReviews returns a partner's reviews, newest first.
func (s *Service) ListReviews(ctx context.Context, partnerID uuid.UUID, page database.PageRequest) (database.Page[Review], error) {
	reviews, err := database.QueryAll[Review](ctx, s.Pool, selectVisibleReviews+`
			AND reviews.partner_id = $1 AND (reviews.created_at, reviews.id) < ($2, $3)
		ORDER BY reviews.created_at DESC, reviews.id DESC LIMIT $4`, partnerID, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Review]{}, fmt.Errorf("list reviews of partner %s: %w", partnerID, err)
	}
	return database.NewPage(reviews, page, func(review Review) database.Cursor {
		return database.Cursor{Time: review.CreatedAt, ID: review.ID}
	}), nil
}

// notifyUser quotes neither the review nor the reply, so that removed text survives nowhere.
func (s *Service) notifyUser(ctx context.Context, tx *database.Tx, review Review, userID uuid.UUID, messageID, path string) error {
	data := localization.Data{
		"CustomerName": review.CustomerName,
		"PartnerName":  review.PartnerName,
		"OrderTitle":   review.OrderTitle,
		"StarCount":    review.StarCount,
	}
	return s.Notifications.NotifyUsers(ctx, tx, notifications.Draft{
		RecipientIDs: []uuid.UUID{userID},
		QuotedUserID: &review.CustomerID,
		Kind:         notifications.KindReview,
		MessageID:    messageID,
		Target:       notifications.Target{Path: path},
		BuildData:    func(localization.Localizer) localization.Data { return data },
	})
}
