package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Unit is what a product's price applies to.
type Unit string

// The product units.
const (
	UnitKilogram Unit = "kg"
	UnitPiece    Unit = "piece"
	UnitBunch    Unit = "bunch"
)

// Product is something that a farm sells.
type Product struct {
	ID             uuid.UUID
	PartnerID      uuid.UUID
	Name           string
	Unit           Unit
	UnitPriceCents int
	PhotoID        uuid.UUID
	IsAvailable    bool
	// AvailableFrom is the midnight in Cayenne before which a pre-order is not handed over.
	// It can lie in the past.
	AvailableFrom *time.Time
}

const productColumns = `id, partner_id, name, unit, unit_price_cents, photo_id, is_available, available_from`

// IsPreOrderAt reports whether the product's first handover day is still to come.
func (p Product) IsPreOrderAt(now time.Time) bool {
	return p.AvailableFrom != nil && p.AvailableFrom.After(now)
}

// GetEarliestHandover returns the time from which the product can be handed over.
func (p Product) GetEarliestHandover(now time.Time) time.Time {
	if p.IsPreOrderAt(now) {
		return *p.AvailableFrom
	}
	return now
}

// ListProducts returns the products that the farms have not removed, oldest first.
func ListProducts(ctx context.Context, db database.Querier, farmIDs ...uuid.UUID) ([]Product, error) {
	products, err := database.QueryAll[Product](ctx, db, `
		SELECT `+productColumns+` FROM products
		WHERE partner_id = ANY($1) AND removed_at IS NULL ORDER BY created_at, id`, farmIDs)
	if err != nil {
		return nil, fmt.Errorf("list products of farms %v: %w", farmIDs, err)
	}
	return products, nil
}
