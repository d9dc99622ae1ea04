package catalog

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/partners"
)

// Farm is a partner of type farm.
type Farm struct {
	ID        uuid.UUID
	Name      string
	PhotoID   uuid.UUID
	CreatedAt time.Time
	municipalities.Location
	partners.Rating
}

const selectApprovedFarms = `
	SELECT id, name, photo_id, created_at, address, municipality_code, latitude, longitude, review_count, star_total
	FROM partners WHERE type = 'farm' AND status = 'approved'`

func (f Farm) getCursor() database.Cursor {
	return database.Cursor{Time: f.CreatedAt, ID: f.ID}
}

// FarmSummary is a listed farm as its card shows it. Only available products count.
type FarmSummary struct {
	Farm
	ProductNames    []string
	CheapestProduct Product
	HandoverModes   []HandoverMode
	HandoverDays    []HandoverDay
	NextHandover    TimeWindow
}

// HandoverDay is a weekday on which a farm offers a handover mode.
type HandoverDay struct {
	Mode    HandoverMode
	Weekday int
}

// ListFarms returns the listed farms, oldest first. A farm matches municipalityCode where it is,
// has a relay point or delivers, and an empty code selects all. Farms with an unmet listing
// requirement are dropped after paging, so a page that has a successor can be short.
func (s *Service) ListFarms(ctx context.Context, municipalityCode string, pageRequest database.PageRequest) (database.Page[FarmSummary], error) {
	farms, err := database.QueryAll[Farm](ctx, s.Pool, selectApprovedFarms+`
			AND (created_at, id) > ($2, $3)
			AND ($1 IN ('', municipality_code) OR id IN (SELECT partner_id`+fromOfferedOptions+`
				AND (relay_points.municipality_code = $1 OR $1 = ANY(delivery_municipality_codes))))
		ORDER BY created_at, id LIMIT $4`,
		municipalityCode, pageRequest.After.Time, pageRequest.After.ID, pageRequest.RowLimit)
	if err != nil {
		return database.Page[FarmSummary]{}, fmt.Errorf("list farms in municipality %q: %w", municipalityCode, err)
	}
	page := database.NewPage(farms, pageRequest, Farm.getCursor)
	summaries, err := s.summarizeListedFarms(ctx, page.Items)
	return database.Page[FarmSummary]{Items: summaries, NextCursor: page.NextCursor}, err
}

func (s *Service) summarizeListedFarms(ctx context.Context, farms []Farm) ([]FarmSummary, error) {
	var farmIDs []uuid.UUID
	for _, farm := range farms {
		farmIDs = append(farmIDs, farm.ID)
	}
	catalogsByFarmID, err := s.loadFarmCatalogs(ctx, farmIDs...)
	if err != nil {
		return nil, err
	}
	var summaries []FarmSummary
	for _, farm := range farms {
		if catalog := catalogsByFarmID[farm.ID]; len(catalog.ListUnmetRequirements()) == 0 {
			summaries = append(summaries, summarizeFarm(farm, *catalog, s.Clock.Now()))
		}
	}
	return summaries, nil
}

func summarizeFarm(farm Farm, catalog FarmCatalog, now time.Time) FarmSummary {
	products := catalog.listAvailableProducts()
	summary := FarmSummary{
		Farm:            farm,
		HandoverDays:    listHandoverDays(catalog.HandoverOptions),
		CheapestProduct: slices.MinFunc(products, func(a, b Product) int { return a.UnitPriceCents - b.UnitPriceCents }),
	}
	var handoverTimes []time.Time
	for _, product := range products {
		summary.ProductNames = append(summary.ProductNames, product.Name)
		handoverTimes = append(handoverTimes, product.GetEarliestHandover(now))
	}
	notBefore := slices.MinFunc(handoverTimes, time.Time.Compare)

	var windows []TimeWindow
	for _, option := range catalog.HandoverOptions {
		summary.HandoverModes = append(summary.HandoverModes, option.Mode)
		windows = append(windows, option.FindNextWindow(notBefore))
	}
	summary.HandoverModes = slices.Compact(summary.HandoverModes)
	summary.NextHandover = slices.MinFunc(windows, compareWindowStarts)
	return summary
}

func listHandoverDays(options []HandoverOption) []HandoverDay {
	var days []HandoverDay
	for _, option := range options {
		for _, window := range option.WeeklyWindows {
			if day := (HandoverDay{option.Mode, window.Weekday}); !slices.Contains(days, day) {
				days = append(days, day)
			}
		}
	}
	return days
}
