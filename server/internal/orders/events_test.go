package orders_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestPaymentReachesShopSocketWithoutPickupCode(t *testing.T) {
	s := createSurplusScenario(t)
	socket := s.server.OpenSocket(s.shop)

	order := s.customer.CreatePaidOrder(s.basket.ID)

	expected := map[string]any{"orderId": order.ID.String(), "area": "surplus", "status": "paid"}
	assert.Equal(t, expected, testserver.WaitForEvent[map[string]any](socket, "order.updated"))
}

func TestPickupReachesCustomerSocket(t *testing.T) {
	s := createSurplusScenario(t)
	socket := s.server.OpenSocket(s.customer)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	testserver.WaitForEvent[api.OrderUpdate](socket, "order.updated")

	s.shop.ValidatePickup(*order.PickupCode).RequireSuccess()

	assert.EqualValues(t, "collected", testserver.WaitForEvent[api.OrderUpdate](socket, "order.updated").Status)
}
