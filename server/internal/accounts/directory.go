package accounts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/phonenumber"
)

// Record is a user as an administrator sees them. SuspensionReason is nil unless they are suspended.
type Record struct {
	User
	SuspensionReason *string
	IsDeleted        bool
	CreatedAt        time.Time
}

const selectRecords = `SELECT ` + userColumns + `, suspension_reason, deleted_at IS NOT NULL AS is_deleted, created_at FROM users `

// RecordFilter narrows the list of users. SearchText matches the name, the email or the phone number.
type RecordFilter struct {
	SearchText      string
	IsSuspendedOnly bool
}

// GetRecord returns one user.
func (s *Service) GetRecord(ctx context.Context, userID uuid.UUID) (Record, error) {
	record, err := database.QueryOne[Record](ctx, s.Pool, selectRecords+`WHERE id = $1`, userID)
	if err != nil {
		return Record{}, fmt.Errorf("get record of user %s: %w", userID, err)
	}
	return record, nil
}

// ListRecords returns the users who have not deleted their account, newest first.
func (s *Service) ListRecords(ctx context.Context, filter RecordFilter, page database.PageRequest) (database.Page[Record], error) {
	if e164, isPhoneNumber := phonenumber.Parse(filter.SearchText); isPhoneNumber {
		filter.SearchText = e164
	}
	records, err := s.searchRecords(ctx, newestCandidates, filter, page)
	if err == nil && len(records) < page.RowLimit && filter.SearchText != "" {
		records, err = s.searchRecords(ctx, trigramCandidates, filter, page)
	}
	if err != nil {
		return database.Page[Record]{}, fmt.Errorf("list users: %w", err)
	}
	return database.NewPage(records, page, func(record Record) database.Cursor {
		return database.Cursor{Time: record.CreatedAt, ID: record.ID}
	}), nil
}

// A common text fills its page from the newest users. The trigram index finds every match, but is
// fast only for a rare text. It is not given the domain of an email, which many users share.
const (
	newestCandidates  = ` ORDER BY created_at DESC, id DESC LIMIT 1000`
	trigramCandidates = ` AND search_text LIKE (
		SELECT '%' || regexp_replace(normalize_search_text($1), '(?<=...)@.*', '') || '%') ESCAPE ''`
)

func (s *Service) searchRecords(ctx context.Context, candidateClause string, filter RecordFilter, page database.PageRequest) ([]Record, error) {
	condition := `deleted_at IS NULL AND (created_at, id) < ($2, $3)`
	if filter.IsSuspendedOnly {
		condition += ` AND suspension_reason IS NOT NULL`
	}
	// OFFSET 0 keeps the planner from choosing the candidates' index by the outer ORDER BY.
	return database.QueryAll[Record](ctx, s.Pool, selectRecords+`
		WHERE id = ANY(ARRAY(
			SELECT id FROM (SELECT id, created_at, search_text FROM users WHERE `+condition+candidateClause+` OFFSET 0) AS candidates
			WHERE strpos(search_text, (SELECT normalize_search_text($1))) > 0
			ORDER BY created_at DESC, id DESC LIMIT $4))
		ORDER BY created_at DESC, id DESC`,
		filter.SearchText, page.Before.Time, page.Before.ID, page.RowLimit)
}
