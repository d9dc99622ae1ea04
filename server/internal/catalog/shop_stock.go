package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

const maxRepublishSuggestionAge = 14 * clock.Day

// CountBasketsOnSale returns how many baskets customers can still reserve from a shop.
func (s *Service) CountBasketsOnSale(ctx context.Context, shopID uuid.UUID) (int, error) {
	var basketCount int
	err := s.Pool.QueryRow(ctx, `
		SELECT coalesce(sum(remaining), 0) FROM baskets
		WHERE partner_id = $1 AND status = 'published' AND slot_end > $2`, shopID, s.Clock.Now()).Scan(&basketCount)
	if err != nil {
		return 0, fmt.Errorf("count baskets on sale of shop %s: %w", shopID, err)
	}
	return basketCount, nil
}

// FindRepublishSuggestion returns the shop's latest ended basket whose title is neither on sale
// again nor that of a running recurring basket, or nil.
func (s *Service) FindRepublishSuggestion(ctx context.Context, shopID uuid.UUID) (*ShopBasket, error) {
	now := s.Clock.Now()
	basket, err := database.QueryOne[ShopBasket](ctx, s.Pool, selectShopBaskets+`
		WHERE baskets.partner_id = $1 AND baskets.status <> 'draft' AND slot_end <= $2 AND slot_start > $3
			AND title NOT IN (
				SELECT title FROM baskets WHERE partner_id = $1 AND status IN ('published', 'soldOut') AND slot_end > $2)
			AND title NOT IN (SELECT title FROM recurring_baskets WHERE partner_id = $1 AND NOT is_paused)
		ORDER BY slot_start DESC LIMIT 1`, shopID, now, now.Add(-maxRepublishSuggestionAge))
	if apperror.HasCode(err, apperror.NotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find basket to republish for shop %s: %w", shopID, err)
	}
	return &basket, nil
}
