package partners

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Record is a partner as an administrator sees it.
type Record struct {
	Profile
	OwnerName  string
	AlertEmail string
	CreatedAt  time.Time
	// The two fields below are nil for a partner without a bank account.
	AccountHolderName *string
	MaskedIBAN        *string
}

const selectRecords = `
	SELECT ` + profileColumns + `, alert_email, created_at,
		(SELECT display_name FROM users WHERE id = user_id) AS owner_name, holder_name AS account_holder_name, masked_iban
	FROM partners LEFT JOIN bank_accounts ON partner_id = id WHERE status IN ('approved', 'suspended') `

// RecordFilter narrows the list of partners. SearchText matches the name, the legal name or the SIRET.
type RecordFilter struct {
	SearchText      string
	IsSuspendedOnly bool
}

// GetRecord returns a partner whose application was accepted.
func (s *Service) GetRecord(ctx context.Context, partnerID uuid.UUID) (Record, error) {
	record, err := database.QueryOne[Record](ctx, s.Pool, selectRecords+`AND id = $1`, partnerID)
	if err != nil {
		return Record{}, fmt.Errorf("get record of partner %s: %w", partnerID, err)
	}
	return record, nil
}

// ListRecords returns the partners whose application was accepted, newest first.
func (s *Service) ListRecords(ctx context.Context, filter RecordFilter, page database.PageRequest) (database.Page[Record], error) {
	records, err := database.QueryAll[Record](ctx, s.Pool, selectRecords+`
		AND strpos(search_text, (SELECT normalize_search_text($1))) > 0 AND (NOT $2 OR status = 'suspended')
		AND (created_at, id) < ($3, $4) ORDER BY created_at DESC, id DESC LIMIT $5`,
		filter.SearchText, filter.IsSuspendedOnly, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Record]{}, fmt.Errorf("list partners: %w", err)
	}
	return database.NewPage(records, page, func(record Record) database.Cursor {
		return database.Cursor{Time: record.CreatedAt, ID: record.ID}
	}), nil
}
