package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// PartnerOffers is what one partner has on sale. Farm is nil unless the partner is a listed farm.
type PartnerOffers struct {
	Baskets []Basket
	Farm    *FarmSummary
}

// ListPartnerOffers returns the offers of approved partners, by partner ID. Baskets are sorted by
// slot start, with the sold-out ones last.
func (s *Service) ListPartnerOffers(ctx context.Context, partnerIDs ...uuid.UUID) (map[uuid.UUID]PartnerOffers, error) {
	baskets, err := database.QueryAll[Basket](ctx, s.Pool, `SELECT `+basketColumns+fromBaskets+`
		WHERE baskets.partner_id = ANY($1) AND baskets.status IN ('published', 'soldOut') AND baskets.slot_end > $2
			AND partners.status = 'approved'
		ORDER BY baskets.status = 'soldOut', baskets.slot_start, baskets.id`, partnerIDs, s.Clock.Now())
	if err != nil {
		return nil, fmt.Errorf("list baskets of %d partners: %w", len(partnerIDs), err)
	}
	farms, err := s.listFarmsByID(ctx, partnerIDs)
	if err != nil {
		return nil, fmt.Errorf("list farms among %d partners: %w", len(partnerIDs), err)
	}
	offers := map[uuid.UUID]PartnerOffers{}
	for _, basket := range baskets {
		offers[basket.PartnerID] = PartnerOffers{Baskets: append(offers[basket.PartnerID].Baskets, basket)}
	}
	for _, farm := range farms {
		offers[farm.ID] = PartnerOffers{Farm: &farm}
	}
	return offers, nil
}

func (s *Service) listFarmsByID(ctx context.Context, partnerIDs []uuid.UUID) ([]FarmSummary, error) {
	farms, err := database.QueryAll[Farm](ctx, s.Pool, selectApprovedFarms+` AND id = ANY($1)`, partnerIDs)
	if err != nil || len(farms) == 0 {
		return nil, err
	}
	return s.summarizeListedFarms(ctx, farms)
}
