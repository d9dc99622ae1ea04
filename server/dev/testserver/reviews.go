package testserver

import (
	"github.com/google/uuid"

	"katouri/server/internal/api"
)

// PublishReview reviews an order as its customer.
func (c *Client) PublishReview(orderID uuid.UUID, starCount int, overrides ...func(*api.ReviewInput)) *Response {
	input := api.ReviewInput{StarCount: starCount, Body: new("Panier généreux.")}
	return c.Post("/orders/"+orderID.String()+"/review", applyOverrides(input, overrides))
}

// CreateReview buys a new basket of shop, collects it and reviews it.
func (c *Client) CreateReview(shop *Client, starCount int) api.Review {
	c.server.t.Helper()
	return Decode[api.Review](c.PublishReview(c.CreateCollectedOrder(shop).ID, starCount))
}
