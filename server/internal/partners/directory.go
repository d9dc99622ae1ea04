package partners

import (
	"context"
	"fmt"

	"katouri/server/internal/database"
)

// BusinessFilter narrows the list of partners. SearchText matches the name, the legal name or the SIRET.
type BusinessFilter struct {
	SearchText      string
	IsSuspendedOnly bool
}

// ListBusinesses returns the partners whose application was accepted, latest application first.
func (s *Service) ListBusinesses(ctx context.Context, filter BusinessFilter, page database.PageRequest) (database.Page[Business], error) {
	businesses, err := database.QueryAll[Business](ctx, s.Pool, selectBusinesses+`
		WHERE status IN ('approved', 'suspended') AND (status = 'suspended' OR NOT $2)
			AND strpos(search_text, (SELECT normalize_search_text($1))) > 0
			AND (submitted_at, id) < ($3, $4) ORDER BY submitted_at DESC, id DESC LIMIT $5`,
		filter.SearchText, filter.IsSuspendedOnly, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Business]{}, fmt.Errorf("list businesses: %w", err)
	}
	return database.NewPage(businesses, page, func(business Business) database.Cursor {
		return database.Cursor{Time: business.SubmittedAt, ID: business.ID}
	}), nil
}
