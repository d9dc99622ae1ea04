package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
)

// NewFarmRequestInput returns a request to farm with a new client ID.
func NewFarmRequestInput(farm *Client, lines ...api.FarmRequestLine) api.FarmRequestInput {
	return api.FarmRequestInput{ClientID: uuid.New(), FarmID: farm.User.Partner.ID, Lines: lines}
}

// NewRequestLine returns one line of a request.
func NewRequestLine(product api.Product, quantityThousandths int) api.FarmRequestLine {
	return api.FarmRequestLine{ProductID: product.ID, QuantityThousandths: quantityThousandths}
}

// RequestFarmOrder sends a request to farm as this customer.
func (c *Client) RequestFarmOrder(farm *Client, lines ...api.FarmRequestLine) *Response {
	return c.Post("/farm-orders", NewFarmRequestInput(farm, lines...))
}

// CreateFarmRequest requires RequestFarmOrder to succeed.
func (c *Client) CreateFarmRequest(farm *Client, lines ...api.FarmRequestLine) api.Order {
	c.server.t.Helper()
	return Decode[api.Order](c.RequestFarmOrder(farm, lines...))
}

// GetHandoverProposal reads the prefilled offers of an answer as this farm.
func (c *Client) GetHandoverProposal(orderID uuid.UUID) []api.HandoverOffer {
	c.server.t.Helper()
	return Decode[api.HandoverProposal](c.Get("/pro/farm-orders/" + orderID.String() + "/handover-proposal")).Offers
}

// AnswerFarmRequest answers as this farm: with the requested quantities and the prefilled offers,
// unless overridden.
func (c *Client) AnswerFarmRequest(order api.Order, overrides ...func(*api.FarmAnswerInput)) *Response {
	c.server.t.Helper()
	input := api.FarmAnswerInput{ClientID: uuid.New(), Offers: []api.HandoverOfferInput{}}
	for _, line := range order.Farm.Lines {
		input.Lines = append(input.Lines, api.FarmAnswerLine{ProductID: line.ProductID, QuantityThousandths: line.RequestedThousandths})
	}
	for _, offer := range c.GetHandoverProposal(order.ID) {
		input.Offers = append(input.Offers, api.HandoverOfferInput{OptionID: offer.OptionID, Window: offer.Window})
	}
	return c.Post("/pro/farm-orders/"+order.ID.String()+"/answer", applyOverrides(input, overrides))
}

// ChooseHandover requests the order's first offer of mode, with a valid delivery address.
func (c *Client) ChooseHandover(order api.Order, mode api.HandoverMode, overrides ...func(*api.HandoverChoiceInput)) *Response {
	c.server.t.Helper()
	for _, offer := range order.Farm.Offers {
		if offer.Mode == mode {
			return c.Put("/farm-orders/"+order.ID.String()+"/handover", applyOverrides(api.HandoverChoiceInput{
				OptionID: offer.OptionID,
				Delivery: &api.DeliveryInput{Address: "8 rue Lalouette", Landmark: "Portail bleu", PhoneNumber: "06 94 20 12 34"},
			}, overrides))
		}
	}
	require.FailNow(c.server.t, "order has no offer of mode "+string(mode))
	return nil
}

// CreatePaidFarmOrder requests lines, has farm accept them, chooses mode and pays.
func (c *Client) CreatePaidFarmOrder(farm *Client, mode api.HandoverMode, lines ...api.FarmRequestLine) api.Order {
	c.server.t.Helper()
	order := Decode[api.Order](farm.AnswerFarmRequest(c.CreateFarmRequest(farm, lines...)))
	order = Decode[api.Order](c.ChooseHandover(order, mode))
	return Decode[api.PaymentResult](c.PayOrder(order, ApprovedCard)).Order
}

// CompleteFarmOrder marks an order as done as this farm.
func (c *Client) CompleteFarmOrder(orderID uuid.UUID) *Response {
	return c.Post("/pro/farm-orders/"+orderID.String()+"/complete", api.FarmCompletionInput{ClientID: uuid.New()})
}

// CancelFarmOrder requests a cancellation as this farm.
func (c *Client) CancelFarmOrder(orderID uuid.UUID, reason string) *Response {
	return c.Post("/pro/farm-orders/"+orderID.String()+"/cancel", api.CancellationInput{Reason: reason})
}
