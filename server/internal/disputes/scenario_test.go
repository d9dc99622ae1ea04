package disputes_test

import (
	"testing"

	"github.com/google/uuid"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// scenario is an order of 6.50 €, whose slot ends at 19:00 on the first day.
type scenario struct {
	server   *testserver.Server
	shop     *testserver.Client
	customer *testserver.Client
	orderID  uuid.UUID
}

func createPaidScenario(t *testing.T) scenario {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	return scenario{server, shop, customer, customer.CreatePaidOrder(shop.CreateBasket().ID).ID}
}

func createCollectedScenario(t *testing.T) scenario {
	s := createPaidScenario(t)
	s.shop.ValidatePickup(*s.getOrder().PickupCode).RequireSuccess()
	s.server.RunJob("send-notifications")
	return s
}

func createDisputedScenario(t *testing.T) scenario {
	s := createCollectedScenario(t)
	s.customer.OpenDispute(s.orderID).RequireSuccess()
	return s
}

func (s scenario) getOrder() api.Order {
	return s.customer.GetOrder(s.orderID)
}

func (s scenario) requestDispute(client *testserver.Client) *testserver.Response {
	return client.Get("/orders/" + s.orderID.String() + "/dispute")
}

func (s scenario) getDispute() api.Dispute {
	return testserver.Decode[api.Dispute](s.requestDispute(s.customer))
}

func (s scenario) sendReply(partner *testserver.Client, body string) *testserver.Response {
	return partner.Post("/pro/disputes/"+s.orderID.String()+"/reply", api.ReplyInput{Body: body})
}

func (s scenario) getBackOfficePath() string {
	return "/admin/disputes/" + s.orderID.String()
}

// sendRefunds returns what the gateway has refunded.
func (s scenario) sendRefunds() (refundedCents int) {
	s.server.RunJob("send-refunds")
	return s.server.GetLedger().RefundedCents
}
