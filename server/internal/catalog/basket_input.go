package catalog

import (
	"context"
	"reflect"
	"strings"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/money"
	"katouri/server/internal/partners"
	"katouri/server/internal/photos"
)

const (
	maxSlotHours     = 24
	maxSlotDaysAhead = 30
)

// BasketContent holds the fields that a basket and a recurring basket share.
type BasketContent struct {
	Title              string
	Description        string
	Category           string
	Allergens          []string
	PhotoID            uuid.UUID
	OriginalValueCents int
	PriceCents         int
	Quantity           int
}

// BasketInput holds the fields that a shop edits.
type BasketInput struct {
	BasketContent
	SlotStart   time.Time
	SlotEnd     time.Time
	IsPublished bool
	// ClientID is optional, and identifies a creation across retries.
	ClientID *uuid.UUID
}

func (b ShopBasket) toInput() BasketInput {
	return BasketInput{
		BasketContent: BasketContent{
			Title:              b.Title,
			Description:        b.Description,
			Category:           b.Category,
			Allergens:          b.Allergens,
			PhotoID:            b.PhotoID,
			OriginalValueCents: b.OriginalValueCents,
			PriceCents:         b.PriceCents,
			Quantity:           b.Quantity,
		},
		SlotStart:   b.SlotStart,
		SlotEnd:     b.SlotEnd,
		IsPublished: b.Status != BasketDraft,
	}
}

// hasFields reports whether saving input would leave the basket as it is.
func (b ShopBasket) hasFields(input BasketInput) bool {
	stored := b.toInput()
	return reflect.DeepEqual(stored.BasketContent, input.BasketContent) && stored.IsPublished == input.IsPublished &&
		stored.SlotStart.Equal(input.SlotStart) && stored.SlotEnd.Equal(input.SlotEnd)
}

// ParseBasketInput checks the rules that the contract's schema cannot express, and trims the texts.
// A start in the past is accepted only if isStartNew is false.
func (s *Service) ParseBasketInput(ctx context.Context, tx *database.Tx, shop partners.Partner, input BasketInput, isStartNew bool) (BasketInput, error) {
	if err := shop.RequireApproved(); err != nil {
		return BasketInput{}, err
	}
	input.Description = strings.TrimSpace(input.Description)

	now := s.Clock.Now()
	violations := apperror.Violations{}
	input.Title = violations.ParseRequiredLine("title", input.Title)
	if maxPriceCents := money.CalculateMaxPriceCents(input.OriginalValueCents); input.PriceCents > maxPriceCents {
		violations.AddLimit("priceCents", reasonDiscountTooSmall, maxPriceCents)
	}
	if isStartNew && !input.SlotStart.After(now) {
		violations.Add("slotStart", apperror.InPast)
	}
	if input.SlotStart.Sub(now) > maxSlotDaysAhead*clock.Day {
		violations.AddLimit("slotStart", apperror.TooLarge, maxSlotDaysAhead)
	}
	if !input.SlotEnd.Truncate(time.Second).After(input.SlotStart) {
		violations.Add("slotEnd", apperror.BeforeStart)
	}
	if input.SlotEnd.Sub(input.SlotStart) > maxSlotHours*time.Hour {
		violations.AddLimit("slotEnd", apperror.TooLarge, maxSlotHours)
	}
	if err := violations.Err(); err != nil {
		return BasketInput{}, err
	}
	return input, photos.RequireOwner(ctx, tx, input.PhotoID, shop.UserID)
}
