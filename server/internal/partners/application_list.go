package partners

import (
	"context"
	"fmt"

	"katouri/server/internal/database"
)

// ListApplications returns the partners in one status: the pending ones oldest first, like a queue,
// and any others newest first.
func (s *Service) ListApplications(ctx context.Context, status Status, page database.PageRequest) (database.Page[Business], error) {
	keyset, cursor := `(submitted_at, id) < ($2, $3) ORDER BY submitted_at DESC, id DESC`, page.Before
	if status == StatusPending {
		keyset, cursor = `(submitted_at, id) > ($2, $3) ORDER BY submitted_at, id`, page.After
	}
	businesses, err := database.QueryAll[Business](ctx, s.Pool, selectBusinesses+` WHERE status = $1 AND `+keyset+` LIMIT $4`,
		status, cursor.Time, cursor.ID, page.RowLimit)
	if err != nil {
		return database.Page[Business]{}, fmt.Errorf("list %s applications: %w", status, err)
	}
	return database.NewPage(businesses, page, func(business Business) database.Cursor {
		return database.Cursor{Time: business.SubmittedAt, ID: business.ID}
	}), nil
}

// PendingApplications await a decision.
var PendingApplications = database.RowSet{Table: "partners", Condition: `status = 'pending'`}

// ListPartnersWithSameSIRET returns up to five other partners that declared the SIRET of business.
// A SIRET is public, so a unique constraint would let a false application block its real holder.
func (s *Service) ListPartnersWithSameSIRET(ctx context.Context, business Business) ([]Partner, error) {
	others, err := database.QueryAll[Partner](ctx, s.Pool,
		`SELECT `+partnerColumns+` FROM partners WHERE siret = $1 AND id <> $2 ORDER BY id LIMIT 5`, business.SIRET, business.ID)
	if err != nil {
		return nil, fmt.Errorf("list partners with the SIRET of partner %s: %w", business.ID, err)
	}
	return others, nil
}
