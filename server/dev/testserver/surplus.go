package testserver

import (
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/api"
)

// The payment tokens that the fake gateway approves, declines and times out on.
const (
	ApprovedCard = "dev_4242"
	DeclinedCard = "dev_0002"
	TimeoutCard  = "dev_0003"
)

// NewBasketInput returns two baskets worth 10.00 € at 6.00 €, for pickup six to seven hours from
// now: 18:00 to 19:00 in Cayenne at StartTime.
func (c *Client) NewBasketInput(overrides ...func(*api.BasketInput)) api.BasketInput {
	now := c.server.Clock.Now()
	return applyOverrides(api.BasketInput{
		BasketContentInput: api.BasketContentInput{
			Title:              "Panier boulangerie",
			Category:           api.BasketCategoryBakery,
			Allergens:          api.Allergens{api.AllergenGluten},
			PhotoID:            c.PhotoID,
			OriginalValueCents: 1000,
			PriceCents:         600,
			Quantity:           2,
		},
		SlotStart: now.Add(6 * time.Hour),
		SlotEnd:   now.Add(7 * time.Hour),
		Status:    api.BasketInputStatusPublished,
	}, overrides)
}

// CreateBasket creates the basket of NewBasketInput as this shop.
func (c *Client) CreateBasket(overrides ...func(*api.BasketInput)) api.ShopBasket {
	c.server.t.Helper()
	return Decode[api.ShopBasket](c.Post("/pro/baskets", c.NewBasketInput(overrides...)))
}

// GetBasket reads a basket's public page.
func (c *Client) GetBasket(basketID uuid.UUID) api.BasketDetail {
	c.server.t.Helper()
	return Decode[api.BasketDetail](c.Get("/baskets/" + basketID.String()))
}

// ReserveBasket requests a hold.
func (c *Client) ReserveBasket(basketID uuid.UUID, quantity int) *Response {
	return c.Post("/surplus-orders", api.ReservationInput{BasketID: basketID, Quantity: quantity})
}

// CreateHold reserves one basket.
func (c *Client) CreateHold(basketID uuid.UUID) api.Order {
	c.server.t.Helper()
	return Decode[api.Order](c.ReserveBasket(basketID, 1))
}

// PayOrder requests a payment of the order's total.
func (c *Client) PayOrder(order api.Order, paymentToken string) *Response {
	return c.Post("/payments", api.PaymentInput{
		OrderID: order.ID, PaymentToken: paymentToken, ExpectedTotalCents: order.Quote.TotalCents,
	})
}

// CreatePaidOrder reserves and pays one basket.
func (c *Client) CreatePaidOrder(basketID uuid.UUID) api.Order {
	c.server.t.Helper()
	return Decode[api.PaymentResult](c.PayOrder(c.CreateHold(basketID), ApprovedCard)).Order
}

// GetOrder reads an order.
func (c *Client) GetOrder(orderID uuid.UUID) api.Order {
	c.server.t.Helper()
	return Decode[api.Order](c.Get("/orders/" + orderID.String()))
}

// CancelOrder requests a cancellation as the customer.
func (c *Client) CancelOrder(orderID uuid.UUID) *Response {
	return c.Post("/orders/"+orderID.String()+"/cancel", nil)
}

// ValidatePickup submits a pickup code as this partner.
func (c *Client) ValidatePickup(pickupCode string) *Response {
	return c.Post("/pro/pickups", api.PickupInput{PickupCode: pickupCode})
}

// CreateCollectedOrder buys a new basket of shop, and has its code validated at once.
func (c *Client) CreateCollectedOrder(shop *Client) api.Order {
	c.server.t.Helper()
	return Decode[api.Order](shop.ValidatePickup(*c.CreatePaidOrder(shop.CreateBasket().ID).PickupCode))
}
