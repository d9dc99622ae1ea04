package moderation

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// TargetType is a kind of content that can be reported.
type TargetType string

// The target types.
const (
	TargetBasket  TargetType = "basket"
	TargetProduct TargetType = "product"
	TargetReview  TargetType = "review"
	TargetMessage TargetType = "message"
	// TargetReviewReply takes the ID of its review.
	TargetReviewReply TargetType = "reviewReply"
)

// Reason is a value of ReportReason in openapi.yaml.
type Reason string

// The reasons for a report.
const (
	ReasonOffensive  Reason = "offensive"
	ReasonMisleading Reason = "misleading"
	ReasonUnsafe     Reason = "unsafe"
	ReasonSpam       Reason = "spam"
	ReasonOther      Reason = "other"
)

// ReportInput is what a user states about one piece of content.
type ReportInput struct {
	ReporterID uuid.UUID
	TargetType TargetType
	TargetID   uuid.UUID
	Reason     Reason
	Details    string
}

// Content is a report's copy of its target.
type Content struct {
	AuthorID       uuid.UUID
	ContentText    string
	ContentPhotoID *uuid.UUID
}

// contentQueries select the Content of @targetID, if @reporterID can see it.
var contentQueries = map[TargetType]string{
	TargetBasket: `
		SELECT user_id AS author_id, concat_ws(E'\n', title, nullif(baskets.description, '')) AS content_text,
			baskets.photo_id AS content_photo_id
		FROM baskets JOIN partners ON partners.id = partner_id
		WHERE baskets.id = @targetID AND baskets.status <> 'draft' AND NOT is_removed`,
	TargetProduct: `
		SELECT user_id AS author_id, products.name AS content_text, products.photo_id AS content_photo_id
		FROM products JOIN partners ON partners.id = partner_id WHERE products.id = @targetID AND removed_at IS NULL`,
	TargetReview: `
		SELECT customer_id AS author_id, concat_ws(E'\n', star_count || '/5', nullif(body, '')) AS content_text,
			photo_id AS content_photo_id
		FROM reviews WHERE id = @targetID AND removed_at IS NULL`,
	TargetReviewReply: `
		SELECT user_id AS author_id, reply AS content_text, NULL::uuid AS content_photo_id
		FROM reviews JOIN partners ON partners.id = partner_id
		WHERE reviews.id = @targetID AND removed_at IS NULL AND reply IS NOT NULL`,
	TargetMessage: `
		SELECT sender_id AS author_id, body AS content_text, NULL::uuid AS content_photo_id
		FROM messages JOIN conversation_members USING (conversation_id)
		WHERE id = @targetID AND user_id = @reporterID AND body <> ''`,
}

// ReportContent queues content for an administrator. Repeating an open report changes nothing.
func (s *Service) ReportContent(ctx context.Context, input ReportInput) error {
	now := s.Clock.Now()
	if err := s.ReportLimiter.Consume(input.ReporterID.String(), now); err != nil {
		return err
	}
	content, err := database.QueryOne[Content](ctx, s.Pool, contentQueries[input.TargetType],
		pgx.NamedArgs{"targetID": input.TargetID, "reporterID": input.ReporterID})
	if err != nil {
		return fmt.Errorf("read reported %s %s: %w", input.TargetType, input.TargetID, err)
	}
	if content.AuthorID == input.ReporterID {
		return apperror.New(apperror.Forbidden, "reporter is the author of %s %s", input.TargetType, input.TargetID)
	}
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO reports (id, reporter_id, target_type, target_id, reason, details, status,
			author_id, content_text, content_photo_id, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, 'open', $7, $8, $9, $10) ON CONFLICT DO NOTHING`,
		database.NewID(), input.ReporterID, input.TargetType, input.TargetID, input.Reason, strings.TrimSpace(input.Details),
		content.AuthorID, content.ContentText, content.ContentPhotoID, now)
	if err != nil {
		return fmt.Errorf("store report of %s %s: %w", input.TargetType, input.TargetID, err)
	}
	return nil
}
