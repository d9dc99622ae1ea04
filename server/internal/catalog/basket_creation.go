package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/partners"
)

const initialBasketVersion = 1

// CreateBasket saves a new draft, and publishes it if the input says so. A repeated ClientID updates
// the basket that it created, because the shop can edit the form before it retries. That update
// expects initialBasketVersion, so it overwrites no later edit.
func (s *Service) CreateBasket(ctx context.Context, shop partners.Partner, input BasketInput) (ShopBasket, error) {
	basketID := database.NewID()
	var existingID *uuid.UUID
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) (err error) {
		if existingID, err = findBasketByClientID(ctx, tx, shop.ID, input.ClientID); err != nil || existingID != nil {
			return err
		}
		return s.InsertBasket(ctx, tx, shop, basketID, input)
	})
	if err != nil {
		return ShopBasket{}, fmt.Errorf("create basket: %w", err)
	}
	if existingID != nil {
		return s.UpdateBasket(ctx, shop, *existingID, initialBasketVersion, input)
	}
	return s.GetShopBasket(ctx, shop.ID, basketID)
}

// findBasketByClientID waits for the shop's other creations, since a retry can overtake its original.
func findBasketByClientID(ctx context.Context, tx *database.Tx, shopID uuid.UUID, clientID *uuid.UUID) (basketID *uuid.UUID, err error) {
	tx.AcquireAdvisoryLock(shopID)
	err = tx.QueryRow(ctx, `SELECT (SELECT id FROM baskets WHERE partner_id = $1 AND client_id = $2)`,
		shopID, clientID).Scan(&basketID)
	return basketID, err
}

// InsertBasket saves a new basket in the caller's transaction.
func (s *Service) InsertBasket(ctx context.Context, tx *database.Tx, shop partners.Partner, basketID uuid.UUID, input BasketInput) error {
	input, err := s.ParseBasketInput(ctx, tx, shop, input, true)
	if err != nil {
		return err
	}
	// The lock orders this insert with a concurrent UpdatePartnerProfile.
	_, err = tx.Exec(ctx, `
		INSERT INTO baskets (id, partner_id, municipality_code, status, title, description, category, allergens,
			photo_id, original_value_cents, price_cents, quantity, remaining, slot_start, slot_end, created_at, client_id)
		VALUES ($1, $2, (SELECT municipality_code FROM partners WHERE id = $2 FOR SHARE),
			'draft', $3, $4, $5, $6, $7, $8, $9, $10, $10, $11, $12, $13, $14)`,
		basketID, shop.ID, input.Title, input.Description, input.Category, input.Allergens,
		input.PhotoID, input.OriginalValueCents, input.PriceCents, input.Quantity, input.SlotStart, input.SlotEnd,
		s.Clock.Now(), input.ClientID)
	if err != nil || !input.IsPublished {
		return err
	}
	return s.publishDraft(ctx, tx, basketID)
}
