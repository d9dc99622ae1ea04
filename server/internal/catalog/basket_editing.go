package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/partners"
)

// UpdateBasket replaces a basket's fields, and publishes a draft if the input says so. An outdated
// expectedVersion is accepted only if input changes nothing, as in a retry after a lost response.
func (s *Service) UpdateBasket(ctx context.Context, shop partners.Partner, basketID uuid.UUID, expectedVersion int, input BasketInput) (ShopBasket, error) {
	return s.changeBasket(ctx, shop, basketID, ActionEdit, func(basket ShopBasket) (BasketInput, error) {
		if basket.Version != expectedVersion && !basket.hasFields(input) {
			return BasketInput{}, apperror.New(codeBasketChanged, "basket has version %d, expected %d", basket.Version, expectedVersion)
		}
		return input, nil
	})
}

// SetBasketQuantity changes no other field of a live basket.
func (s *Service) SetBasketQuantity(ctx context.Context, shop partners.Partner, basketID uuid.UUID, quantity int) (ShopBasket, error) {
	return s.changeBasket(ctx, shop, basketID, ActionChangeQuantity, func(basket ShopBasket) (BasketInput, error) {
		input := basket.toInput()
		input.Quantity = quantity
		return input, nil
	})
}

// PublishDraftBasket publishes a draft as it is stored, in the given slot.
func (s *Service) PublishDraftBasket(ctx context.Context, shop partners.Partner, basketID uuid.UUID, slot TimeWindow) (ShopBasket, error) {
	return s.changeBasket(ctx, shop, basketID, ActionPublish, func(basket ShopBasket) (BasketInput, error) {
		input := basket.toInput()
		input.SlotStart, input.SlotEnd, input.IsPublished = slot.Start, slot.End, true
		return input, nil
	})
}

// changeBasket passes the basket, as it is under its lock, to buildInput, then saves the result.
func (s *Service) changeBasket(ctx context.Context, shop partners.Partner, basketID uuid.UUID, action BasketAction, buildInput func(ShopBasket) (BasketInput, error)) (ShopBasket, error) {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		basket, err := s.lockShopBasket(ctx, tx, shop.ID, basketID, action)
		if err != nil {
			return err
		}
		input, err := buildInput(basket)
		if err != nil {
			return err
		}
		isPublication := basket.Status == BasketDraft && input.IsPublished
		input, err = s.ParseBasketInput(ctx, tx, shop, input, isPublication || !input.SlotStart.Equal(basket.SlotStart))
		if err != nil {
			return err
		}
		if err := checkBasketChange(basket, input, s.Clock.Now()); err != nil {
			return err
		}
		if basket.hasFields(input) {
			return nil // The version stays, so that a retry outdates no open form.
		}
		if basket.Status == BasketSoldOut {
			s.Notifications.RequestDispatch(tx) // A higher quantity makes restock alerts due.
		}
		if err := writeBasketFields(ctx, tx, basketID, input); err != nil || !isPublication {
			return err
		}
		return s.publishDraft(ctx, tx, basketID)
	})
	if err != nil {
		return ShopBasket{}, fmt.Errorf("update basket %s: %w", basketID, err)
	}
	return s.GetShopBasket(ctx, shop.ID, basketID)
}

// checkBasketChange refuses a change that would break what customers have seen or reserved.
func checkBasketChange(basket ShopBasket, input BasketInput, now time.Time) error {
	if basket.Status != BasketDraft && !input.IsPublished {
		return apperror.New(apperror.InvalidTransition, "a basket with status %s cannot become a draft", basket.Status)
	}
	hasSameTerms := input.PriceCents == basket.PriceCents && input.OriginalValueCents == basket.OriginalValueCents &&
		input.SlotStart.Equal(basket.SlotStart) && input.SlotEnd.Equal(basket.SlotEnd)
	if basket.ActiveOrderCount > 0 && !hasSameTerms {
		return apperror.New(codeBasketLocked, "prices and slot are locked by %d active orders", basket.ActiveOrderCount)
	}
	violations := apperror.Violations{}
	if basket.Status.isLive() && !input.SlotEnd.After(now) {
		violations.Add("slotEnd", apperror.InPast)
	}
	if reservedQuantity := basket.Quantity - basket.Remaining; input.Quantity < reservedQuantity {
		violations.AddLimit("quantity", apperror.TooSmall, reservedQuantity)
	}
	return violations.Err()
}

func writeBasketFields(ctx context.Context, tx *database.Tx, basketID uuid.UUID, input BasketInput) error {
	_, err := tx.Exec(ctx, `
		UPDATE baskets SET
			title = $2, description = $3, category = $4, allergens = $5, photo_id = $6,
			original_value_cents = $7, price_cents = $8, slot_start = $9, slot_end = $10,
			quantity = $11, remaining = remaining + $11 - quantity, version = version + 1,
			status = CASE
				WHEN status = 'draft' THEN status
				WHEN remaining + $11 = quantity THEN 'soldOut'
				ELSE 'published' END
		WHERE id = $1`,
		basketID, input.Title, input.Description, input.Category, input.Allergens, input.PhotoID,
		input.OriginalValueCents, input.PriceCents, input.SlotStart, input.SlotEnd, input.Quantity)
	return err
}

// DeleteDraft removes a basket that was never published.
func (s *Service) DeleteDraft(ctx context.Context, shopID, basketID uuid.UUID) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if _, err := s.lockShopBasket(ctx, tx, shopID, basketID, ActionDelete); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `DELETE FROM baskets WHERE id = $1`, basketID)
		return err
	})
	if err != nil {
		return fmt.Errorf("delete draft %s: %w", basketID, err)
	}
	return nil
}

// StopSale withdraws a live basket as the first step of action, and leaves its row locked.
func (s *Service) StopSale(ctx context.Context, tx *database.Tx, shopID, basketID uuid.UUID, action BasketAction) error {
	basket, err := s.lockShopBasket(ctx, tx, shopID, basketID, action)
	if err != nil || !basket.GetStatusAt(s.Clock.Now()).isLive() {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE baskets SET status = $2 WHERE id = $1`, basketID, BasketWithdrawn)
	return err
}
