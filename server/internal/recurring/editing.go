package recurring

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/partners"
)

var codeAlreadyPublished = apperror.NewConflictCode("already_published")

// OccurrenceChange sets one day apart from its template.
type OccurrenceChange struct {
	DayStart  time.Time
	IsSkipped bool
	Quantity  int
}

// parseTemplate applies the rules of any basket, so that a saved template can always be published.
func (s *Service) parseTemplate(ctx context.Context, tx *database.Tx, shop partners.Partner, template Template) (Template, error) {
	slot := template.buildSlot(clock.GetDayStart(s.Clock.Now()))
	input, err := s.Catalog.ParseBasketInput(ctx, tx, shop, template.buildBasketInput(slot, template.Quantity), false)
	template.Title, template.Description = input.Title, input.Description
	template.Weekdays = slices.Sorted(slices.Values(template.Weekdays))
	return template, err
}

// UpdateBasket replaces the template. Baskets that are already published do not change.
func (s *Service) UpdateBasket(ctx context.Context, shop partners.Partner, recurringBasketID uuid.UUID, input Template) error {
	return s.changeBasket(ctx, shop.ID, recurringBasketID, func(tx *database.Tx, _ Basket) error {
		template, err := s.parseTemplate(ctx, tx, shop, input)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			UPDATE recurring_baskets SET title = $2, description = $3, category = $4, allergens = $5, photo_id = $6,
				original_value_cents = $7, price_cents = $8, quantity = $9,
				weekdays = $10, start_minute = $11, duration_minutes = $12, lead_minutes = $13
			WHERE id = $1`,
			recurringBasketID, template.Title, template.Description, template.Category, template.Allergens,
			template.PhotoID, template.OriginalValueCents, template.PriceCents, template.Quantity,
			template.Weekdays, template.StartMinute, template.DurationMinutes, template.LeadMinutes)
		return err
	})
}

// SetPaused stops or resumes the publications.
func (s *Service) SetPaused(ctx context.Context, shopID, recurringBasketID uuid.UUID, isPaused bool) error {
	return s.changeBasket(ctx, shopID, recurringBasketID, func(tx *database.Tx, _ Basket) error {
		_, err := tx.Exec(ctx, `UPDATE recurring_baskets SET is_paused = $2 WHERE id = $1`, recurringBasketID, isPaused)
		return err
	})
}

// DeleteBasket removes a recurring basket. Its published baskets stay on sale.
func (s *Service) DeleteBasket(ctx context.Context, shopID, recurringBasketID uuid.UUID) error {
	return s.changeBasket(ctx, shopID, recurringBasketID, func(tx *database.Tx, _ Basket) error {
		_, err := tx.Exec(ctx, `DELETE FROM recurring_baskets WHERE id = $1`, recurringBasketID)
		return err
	})
}

// ChangeOccurrence skips or restores a listed occurrence and sets its quantity, until it is published.
func (s *Service) ChangeOccurrence(ctx context.Context, shopID, recurringBasketID uuid.UUID, change OccurrenceChange) error {
	return s.changeBasket(ctx, shopID, recurringBasketID, func(tx *database.Tx, basket Basket) error {
		if basketID := basket.getDayRecord(change.DayStart).BasketID; basketID != nil {
			return apperror.New(codeAlreadyPublished, "day is already published as basket %s", basketID)
		}
		isListed := slices.ContainsFunc(basket.listNextOccurrences(s.Clock.Now()), func(occurrence Occurrence) bool {
			return occurrence.DayStart.Equal(change.DayStart)
		})
		if !isListed {
			return apperror.NewFieldError("day", apperror.Invalid)
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO recurring_basket_days (recurring_basket_id, day_start, is_skipped, quantity)
			VALUES ($1, $2, $3, nullif($4::integer, $5))
			ON CONFLICT (recurring_basket_id, day_start) DO UPDATE SET is_skipped = $3, quantity = excluded.quantity`,
			recurringBasketID, change.DayStart, change.IsSkipped, change.Quantity, basket.Quantity)
		return err
	})
}

// changeBasket runs change on a locked recurring basket of the shop.
func (s *Service) changeBasket(ctx context.Context, shopID, recurringBasketID uuid.UUID, change func(*database.Tx, Basket) error) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		basket, err := s.lockBasket(ctx, tx, shopID, recurringBasketID)
		if err != nil {
			return err
		}
		return change(tx, basket)
	})
	if err != nil {
		return fmt.Errorf("change recurring basket %s: %w", recurringBasketID, err)
	}
	return nil
}
