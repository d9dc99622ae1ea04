package catalog_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func withPrices(originalValueCents, priceCents int) func(*api.BasketInput) {
	return func(input *api.BasketInput) {
		input.OriginalValueCents, input.PriceCents = originalValueCents, priceCents
	}
}

func withBasketQuantity(quantity int) func(*api.BasketInput) {
	return func(input *api.BasketInput) { input.Quantity = quantity }
}

func withTitle(title string) func(*api.BasketInput) {
	return func(input *api.BasketInput) { input.Title = title }
}

func withSlotHours(startHour, endHour int) func(*api.BasketInput) {
	return testserver.WithSlot(testserver.BuildTime(startHour, 0), testserver.BuildTime(endHour, 0))
}

func asDraft(input *api.BasketInput) {
	input.Status = api.BasketInputStatusDraft
}

func TestCreateBasketAcceptsBoundaryValues(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	for name, override := range map[string]func(*api.BasketInput){
		"discount of exactly 30 percent": withPrices(700, 490),
		"price of one cent":              withPrices(100_000, 1),
		"title of 80 code points":        withTitle(strings.Repeat("🥖", 80)),
		"slot across midnight":           withSlotHours(23, 25),
		"slot of 24 hours":               withSlotHours(13, 37),
		"slot 30 days ahead":             withSlotHours(30*24+12, 30*24+13),
	} {
		t.Run(name, func(t *testing.T) { shop.WithTest(t).CreateBasket(override) })
	}
}

func TestCreateBasketRejectsInvalidFieldWithoutSaving(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	for name, test := range map[string]struct {
		override       func(*api.BasketInput)
		field          string
		expectedReason api.FieldErrorReason
		expectedLimit  *int
	}{
		"discount below 30 percent": {withPrices(700, 491), "priceCents", "discount_too_small", new(490)},
		"zero price":                {withPrices(1000, 0), "priceCents", "too_small", new(1)},
		"zero value":                {withPrices(0, 600), "originalValueCents", "too_small", new(1)},
		"value above 1000 euros":    {withPrices(100_001, 600), "originalValueCents", "too_large", new(100_000)},
		"zero quantity":             {withBasketQuantity(0), "quantity", "too_small", new(1)},
		"blank title":               {withTitle(" \n"), "title", "required", nil},
		"title of 81 characters":    {withTitle(strings.Repeat("a", 81)), "title", "too_long", new(80)},
		"slot starting now":         {withSlotHours(12, 13), "slotStart", "in_past", nil},
		"slot over 30 days ahead":   {withSlotHours(30*24+13, 30*24+14), "slotStart", "too_large", new(30)},
		"empty slot":                {withSlotHours(18, 18), "slotEnd", "before_start", nil},
		"slot of 25 hours":          {withSlotHours(13, 38), "slotEnd", "too_large", new(24)},
		"unknown category":          {func(input *api.BasketInput) { input.Category = "toys" }, "category", "invalid", nil},
		"undeclared allergens":      {func(input *api.BasketInput) { input.Allergens = nil }, "allergens", "invalid", nil},
		"unknown allergen":          {func(input *api.BasketInput) { input.Allergens[0] = "dust" }, "allergens.0", "invalid", nil},
		"unknown photo":             {func(input *api.BasketInput) { input.PhotoID = uuid.New() }, "photoId", "invalid", nil},
	} {
		t.Run(name, func(t *testing.T) {
			response := shop.WithTest(t).Post("/pro/baskets", shop.NewBasketInput(test.override))

			assert.Equal(t, test.expectedLimit, response.RequireFieldError(test.field, test.expectedReason).Limit)
		})
	}
	assert.Empty(t, listBasketIDs(shop, "/pro/baskets?scope=active"))
}

func TestCreateBasketRejectsPhotoOfOtherUser(t *testing.T) {
	server := testserver.New(t)
	otherShopInput := server.CreatePartner().NewBasketInput()

	server.CreatePartner().Post("/pro/baskets", otherShopInput).RequireFieldError("photoId", "invalid")
}

func TestBasketCanDeclareNoAllergens(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	basket := shop.CreateBasket(func(input *api.BasketInput) { input.Allergens = api.Allergens{} })

	assert.Equal(t, api.Allergens{}, shop.GetBasket(basket.ID).Allergens)
}

func TestBasketTitleLosesOnlyExtraSpaces(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	basket := shop.CreateBasket(withTitle(` Pâté;  "créole" <b>d'ici</b> -50 % `))

	assert.Equal(t, `Pâté; "créole" <b>d'ici</b> -50 %`, basket.Title)
}

func TestDatabaseEnforcesBasketRules(t *testing.T) {
	server := testserver.New(t)
	server.CreatePartner().CreateBasket()

	for assignment, expectedConstraint := range map[string]string{
		"remaining = -1":        "baskets_remaining_in_range",
		"price_cents = 701":     "baskets_minimum_discount",
		"slot_end = slot_start": "baskets_slot_order",
	} {
		_, err := server.Pool.Exec(t.Context(), `UPDATE baskets SET `+assignment)
		assert.ErrorContains(t, err, expectedConstraint)
	}
}
