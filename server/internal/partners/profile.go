package partners

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Profile is what customers may know about a partner.
type Profile struct {
	Partner
	Rating
	Description string
	LegalName   string
	SIRET       string
	PhotoID     uuid.UUID
}

const profileColumns = partnerColumns + `, review_count, star_total, description, legal_name, siret, photo_id`

// GetProfile returns the profile of an approved partner. Any other partner is not found.
func GetProfile(ctx context.Context, db database.Querier, partnerID uuid.UUID) (Profile, error) {
	profile, err := database.QueryOne[Profile](ctx, db,
		`SELECT `+profileColumns+` FROM partners WHERE id = $1 AND status = 'approved'`, partnerID)
	if err != nil {
		return Profile{}, fmt.Errorf("get profile of partner %s: %w", partnerID, err)
	}
	return profile, nil
}
