package catalog

import (
	"context"
	"fmt"

	"katouri/server/internal/database"
	"katouri/server/internal/partners"
)

// UpdatePartnerProfile saves a partner's profile, and moves its drafts and live baskets to its
// municipality. Orders keep their own copy of the name and the address.
func (s *Service) UpdatePartnerProfile(ctx context.Context, partner partners.Partner, input partners.ProfileInput) (partners.Business, error) {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if err := partners.WriteProfile(ctx, tx, partner, input); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			UPDATE baskets SET municipality_code = $2
			WHERE partner_id = $1 AND status IN ('draft', 'published', 'soldOut') AND municipality_code <> $2`,
			partner.ID, input.MunicipalityCode)
		return err
	})
	if err != nil {
		return partners.Business{}, fmt.Errorf("update profile of partner %s: %w", partner.ID, err)
	}
	return partners.GetBusiness(ctx, s.Pool, partner.ID)
}
