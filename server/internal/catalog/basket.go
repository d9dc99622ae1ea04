package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/partners"
)

// BasketStatus is the state of a basket.
type BasketStatus string

// The basket statuses.
const (
	BasketDraft     BasketStatus = "draft"
	BasketPublished BasketStatus = "published"
	BasketSoldOut   BasketStatus = "soldOut"
	BasketExpired   BasketStatus = "expired"
	BasketWithdrawn BasketStatus = "withdrawn"
)

func (s BasketStatus) isLive() bool {
	return s == BasketPublished || s == BasketSoldOut
}

// Basket is a shop's surplus offer, with the shop's name, location and rating.
type Basket struct {
	ID                 uuid.UUID
	Status             BasketStatus
	Title              string
	Description        string
	Category           string
	Allergens          []string
	PhotoID            uuid.UUID
	OriginalValueCents int
	PriceCents         int
	Remaining          int
	SlotStart          time.Time
	SlotEnd            time.Time
	PartnerID          uuid.UUID
	PartnerUserID      uuid.UUID
	PartnerName        string
	municipalities.Location
	partners.Rating
}

const (
	basketColumns = `
		baskets.id, baskets.status, baskets.title, baskets.description, baskets.category, baskets.allergens,
		baskets.photo_id, baskets.original_value_cents, baskets.price_cents, baskets.remaining,
		baskets.slot_start, baskets.slot_end, baskets.partner_id,
		partners.user_id AS partner_user_id, partners.name AS partner_name, partners.review_count, partners.star_total,
		partners.address, partners.municipality_code, partners.latitude, partners.longitude`
	fromBaskets = ` FROM baskets JOIN partners ON partners.id = baskets.partner_id `
)

// GetStatusAt counts a live basket as expired from the end of its slot, without waiting for the job.
func (b Basket) GetStatusAt(now time.Time) BasketStatus {
	if b.Status.isLive() && !now.Before(b.SlotEnd) {
		return BasketExpired
	}
	return b.Status
}

func (b Basket) getCursor() database.Cursor {
	return database.Cursor{Time: b.SlotStart, ID: b.ID}
}

// GetBasket returns a basket that customers may see: no draft, and none of a suspended shop.
func (s *Service) GetBasket(ctx context.Context, basketID uuid.UUID) (Basket, error) {
	return getVisibleBasket(ctx, s.Pool, basketID)
}

func getVisibleBasket(ctx context.Context, db database.Querier, basketID uuid.UUID) (Basket, error) {
	basket, err := database.QueryOne[Basket](ctx, db, `SELECT `+basketColumns+fromBaskets+`
		WHERE baskets.id = $1 AND baskets.status <> 'draft' AND NOT baskets.is_removed AND partners.status = 'approved'`, basketID)
	if err != nil {
		return Basket{}, fmt.Errorf("get basket %s: %w", basketID, err)
	}
	return basket, nil
}

// ListBaskets returns the live baskets by slot start. An empty municipalityCode selects all.
func (s *Service) ListBaskets(ctx context.Context, municipalityCode string, page database.PageRequest) (database.Page[Basket], error) {
	query := `SELECT ` + basketColumns + fromBaskets + `
		WHERE baskets.status IN ('published', 'soldOut') AND partners.status = 'approved'
			-- The subquery hides the time from the planner, which would expect no rows and skip the index.
			AND baskets.slot_end > (SELECT $1::timestamptz)
			AND (baskets.slot_start, baskets.id) > ($2, $3)`
	args := []any{s.Clock.Now(), page.After.Time, page.After.ID, page.RowLimit}
	if municipalityCode != "" {
		query += ` AND baskets.municipality_code = $5`
		args = append(args, municipalityCode)
	}
	baskets, err := database.QueryAll[Basket](ctx, s.Pool, query+` ORDER BY baskets.slot_start, baskets.id LIMIT $4`, args...)
	if err != nil {
		return database.Page[Basket]{}, fmt.Errorf("list baskets in municipality %q: %w", municipalityCode, err)
	}
	return database.NewPage(baskets, page, Basket.getCursor), nil
}

// ExpireBaskets closes the live baskets whose slot has ended.
func (s *Service) ExpireBaskets(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE baskets SET status = 'expired' WHERE id IN (
			SELECT id FROM baskets WHERE status IN ('published', 'soldOut') AND slot_end <= $1
			FOR NO KEY UPDATE SKIP LOCKED)`, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("expire baskets: %w", err)
	}
	return nil
}
