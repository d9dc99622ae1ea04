package recurring

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/partners"
)

const maxBasketsPerShop = 10

var codeTooManyBaskets = apperror.NewConflictCode("too_many_recurring_baskets")

// CreateBasket saves a recurring basket and returns its ID. A repeated clientID updates the one that
// it created, because the shop can edit the form before it retries.
func (s *Service) CreateBasket(ctx context.Context, shop partners.Partner, clientID *uuid.UUID, input Template) (uuid.UUID, error) {
	recurringBasketID := database.NewID()
	var existingID *uuid.UUID
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		tx.AcquireAdvisoryLock(shop.ID)
		err := tx.QueryRow(ctx, `SELECT (SELECT id FROM recurring_baskets WHERE partner_id = $1 AND client_id = $2)`,
			shop.ID, clientID).Scan(&existingID)
		if err != nil || existingID != nil {
			return err
		}
		return s.insertBasket(ctx, tx, shop, recurringBasketID, clientID, input)
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create recurring basket of shop %s: %w", shop.ID, err)
	}
	if existingID != nil {
		return *existingID, s.UpdateBasket(ctx, shop, *existingID, input)
	}
	return recurringBasketID, nil
}

func (s *Service) insertBasket(ctx context.Context, tx *database.Tx, shop partners.Partner, recurringBasketID uuid.UUID, clientID *uuid.UUID, input Template) error {
	template, err := s.parseTemplate(ctx, tx, shop, input)
	if err != nil {
		return err
	}
	result, err := tx.Exec(ctx, `
		INSERT INTO recurring_baskets (id, partner_id, title, description, category, allergens, photo_id,
			original_value_cents, price_cents, quantity, weekdays, start_minute, duration_minutes, lead_minutes, created_at,
			client_id)
		SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16
		WHERE (SELECT count(*) FROM recurring_baskets WHERE partner_id = $2) < $17`,
		recurringBasketID, shop.ID, template.Title, template.Description, template.Category, template.Allergens,
		template.PhotoID, template.OriginalValueCents, template.PriceCents, template.Quantity,
		template.Weekdays, template.StartMinute, template.DurationMinutes, template.LeadMinutes,
		s.Clock.Now(), clientID, maxBasketsPerShop)
	if err == nil && result.RowsAffected() == 0 {
		return apperror.New(codeTooManyBaskets, "shop already has the limit of %d recurring baskets", maxBasketsPerShop)
	}
	return err
}
