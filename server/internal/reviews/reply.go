package reviews

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// ReplyToReview stores the partner's one public reply and notifies the review's author.
func (s *Service) ReplyToReview(ctx context.Context, partnerID, reviewID uuid.UUID, body string) (review Review, err error) {
	if body = strings.TrimSpace(body); body == "" {
		return Review{}, apperror.NewFieldError("body", apperror.Required)
	}
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) (err error) {
		review, err = database.QueryOne[Review](ctx, tx,
			selectVisibleReviews+` AND reviews.id = $1 AND reviews.partner_id = $2 FOR NO KEY UPDATE OF reviews`, reviewID, partnerID)
		if err != nil {
			return err
		}
		if review.RepliedAt != nil {
			return apperror.New(apperror.AlreadyReplied, "review %s already has a reply", reviewID)
		}
		review.Reply, review.RepliedAt = &body, new(s.Clock.Now())
		if _, err := tx.Exec(ctx, `UPDATE reviews SET reply = $2, replied_at = $3 WHERE id = $1`, reviewID, body, review.RepliedAt); err != nil {
			return err
		}
		return s.notifyUser(ctx, tx, review, review.CustomerID, "reviews.replied", "/orders/"+review.OrderID.String())
	})
	if err != nil {
		return Review{}, fmt.Errorf("reply to review %s: %w", reviewID, err)
	}
	return review, nil
}

// RemoveReply erases the reply to a review. The partner can then write another.
func (s *Service) RemoveReply(ctx context.Context, tx *database.Tx, reviewID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE reviews SET reply = NULL, replied_at = NULL WHERE id = $1`, reviewID); err != nil {
		return fmt.Errorf("remove reply to review %s: %w", reviewID, err)
	}
	return nil
}
