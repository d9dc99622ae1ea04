// Package recurring publishes a shop's basket on the weekdays that the shop has set.
package recurring

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/realtime"
)

// Service provides the recurring basket operations.
type Service struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Catalog   *catalog.Service
	Publisher *realtime.Publisher
}

// Template holds the fields that a shop edits.
type Template struct {
	catalog.BasketContent
	Schedule
}

// Basket is a recurring basket with everything that decides its occurrences.
type Basket struct {
	ID        uuid.UUID
	PartnerID uuid.UUID
	Template
	IsPaused       bool
	IsShopApproved bool
	DayRecords     []DayRecord
	ClosedPeriods  catalog.ClosedPeriods
}

// Overview is a recurring basket as its shop sees it.
type Overview struct {
	Basket
	Occurrences []Occurrence
}

// selectBaskets takes the current time as $1. Two days back cover a slot that began yesterday.
// Each ROW lists its members in the field order of DayRecord and catalog.TimeWindow.
const selectBaskets = `
	SELECT id, partner_id, title, description, category, allergens, photo_id, original_value_cents, price_cents,
		quantity, weekdays, start_minute, duration_minutes, lead_minutes, is_paused,
		(SELECT status = 'approved' FROM partners WHERE id = recurring_baskets.partner_id) AS is_shop_approved,
		ARRAY(
			SELECT ROW(day_start, is_skipped, quantity, basket_id) FROM recurring_basket_days
			WHERE recurring_basket_id = recurring_baskets.id AND day_start > $1::timestamptz - interval '48 hours'
		) AS day_records,
		ARRAY(SELECT ROW(starts_at, ends_at) FROM closures WHERE partner_id = recurring_baskets.partner_id) AS closed_periods
	FROM recurring_baskets `

func (t Template) buildBasketInput(slot catalog.TimeWindow, quantity int) catalog.BasketInput {
	input := catalog.BasketInput{BasketContent: t.BasketContent, SlotStart: slot.Start, SlotEnd: slot.End, IsPublished: true}
	input.Quantity = quantity
	return input
}

// lockBasket reads in a second statement, whose snapshot includes a day that was published while
// the first one waited for the lock.
func (s *Service) lockBasket(ctx context.Context, tx *database.Tx, shopID, recurringBasketID uuid.UUID) (Basket, error) {
	_, err := tx.Exec(ctx, `SELECT FROM recurring_baskets WHERE id = $1 AND partner_id = $2 FOR NO KEY UPDATE`,
		recurringBasketID, shopID)
	if err != nil {
		return Basket{}, err
	}
	return database.QueryOne[Basket](ctx, tx, selectBaskets+`WHERE id = $2 AND partner_id = $3`,
		s.Clock.Now(), recurringBasketID, shopID)
}

func (s *Service) listBaskets(ctx context.Context, shopID uuid.UUID, now time.Time) ([]Basket, error) {
	baskets, err := database.QueryAll[Basket](ctx, s.Pool, selectBaskets+`WHERE partner_id = $2 ORDER BY start_minute, id`, now, shopID)
	if err != nil {
		return nil, fmt.Errorf("list recurring baskets of shop %s: %w", shopID, err)
	}
	return baskets, nil
}

// ListOverviews returns a shop's recurring baskets by time of day, each with its next occurrences.
func (s *Service) ListOverviews(ctx context.Context, shopID uuid.UUID) ([]Overview, error) {
	now := s.Clock.Now()
	baskets, err := s.listBaskets(ctx, shopID, now)
	if err != nil {
		return nil, err
	}
	var overviews []Overview
	for _, basket := range baskets {
		overviews = append(overviews, Overview{Basket: basket, Occurrences: basket.listNextOccurrences(now)})
	}
	return overviews, s.attachPublishedBaskets(ctx, overviews)
}

func (s *Service) attachPublishedBaskets(ctx context.Context, overviews []Overview) error {
	occurrencesByBasketID := map[uuid.UUID]*Occurrence{}
	for _, overview := range overviews {
		for index, occurrence := range overview.Occurrences {
			if occurrence.BasketID != nil {
				occurrencesByBasketID[*occurrence.BasketID] = &overview.Occurrences[index]
			}
		}
	}
	if len(occurrencesByBasketID) == 0 {
		return nil
	}
	baskets, err := s.Catalog.ListShopBasketsByID(ctx, slices.Collect(maps.Keys(occurrencesByBasketID)))
	for _, basket := range baskets {
		occurrencesByBasketID[basket.ID].PublishedBasket = &basket
	}
	return err
}
