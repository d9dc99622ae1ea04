package testserver

import (
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/api"
)

// WithSlot overrides a basket's pickup slot.
func WithSlot(start, end time.Time) func(*api.BasketInput) {
	return func(input *api.BasketInput) { input.SlotStart, input.SlotEnd = start, end }
}

// GetShopBasket reads a basket as its shop.
func (c *Client) GetShopBasket(basketID uuid.UUID) api.ShopBasket {
	c.server.t.Helper()
	return Decode[api.ShopBasket](c.Get("/pro/baskets/" + basketID.String()))
}

// UpdateBasket sends the basket's own version and fields with the status published, changed by overrides.
func (c *Client) UpdateBasket(basket api.ShopBasket, overrides ...func(*api.BasketInput)) *Response {
	input := applyOverrides(api.BasketInput{
		BasketContentInput: api.BasketContentInput{
			Title:              basket.Title,
			Description:        basket.Description,
			Category:           basket.Category,
			Allergens:          basket.Allergens,
			PhotoID:            basket.Photo.ID,
			OriginalValueCents: basket.OriginalValueCents,
			PriceCents:         basket.PriceCents,
			Quantity:           basket.Quantity,
		},
		SlotStart: basket.SlotStart,
		SlotEnd:   basket.SlotEnd,
		Status:    api.BasketInputStatusPublished,
	}, overrides)
	return c.Put("/pro/baskets/"+basket.ID.String(), api.BasketUpdateInput{BasketInput: input, ExpectedVersion: basket.Version})
}

// SetBasketQuantity requests "Change the quantity".
func (c *Client) SetBasketQuantity(basketID uuid.UUID, quantity int) *Response {
	return c.Put("/pro/baskets/"+basketID.String()+"/quantity", api.BasketQuantityInput{Quantity: quantity})
}

// PublishDraft requests "Publish" from the list of offers.
func (c *Client) PublishDraft(basketID uuid.UUID, start, end time.Time) *Response {
	return c.Post("/pro/baskets/"+basketID.String()+"/publish", api.BasketSlotInput{SlotStart: start, SlotEnd: end})
}

// WithdrawBasket requests "Stop selling".
func (c *Client) WithdrawBasket(basketID uuid.UUID) *Response {
	return c.Post("/pro/baskets/"+basketID.String()+"/withdraw", nil)
}

// CancelBasketOrders requests "Cancel orders".
func (c *Client) CancelBasketOrders(basketID uuid.UUID, reason string) *Response {
	return c.Post("/pro/baskets/"+basketID.String()+"/cancel-orders", api.CancellationInput{Reason: reason})
}
