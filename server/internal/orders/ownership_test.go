package orders_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestSurplusOrderIsHiddenFromOtherUsers(t *testing.T) {
	s := createSurplusScenario(t)
	path := "/orders/" + s.customer.CreatePaidOrder(s.basket.ID).ID.String()

	s.server.CreateCustomer().Get(path).RequireError(http.StatusNotFound, "not_found")
	s.server.CreatePartner().Get(path).RequireError(http.StatusNotFound, "not_found")
}

func TestListOrdersOmitsOtherCustomers(t *testing.T) {
	s := createSurplusScenario(t)
	s.server.CreateCustomer().CreatePaidOrder(s.basket.ID)

	assert.Empty(t, s.listOrders("scope=active").Items)
}

func TestOnlyItsCustomerPaysSurplusOrder(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)

	s.server.CreateCustomer().PayOrder(hold, testserver.ApprovedCard).RequireError(http.StatusNotFound, "not_found")
}

func TestOnlyItsCustomerCancelsSurplusOrder(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	s.server.CreateCustomer().CancelOrder(order.ID).RequireError(http.StatusNotFound, "not_found")
	s.shop.CancelOrder(order.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestOtherShopCannotValidateCode(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	s.server.CreatePartner().ValidatePickup(*order.PickupCode).RequireError(http.StatusNotFound, "code_not_found")
}

func TestOtherShopLearnsNothingOfCollectedCode(t *testing.T) {
	s := createSurplusScenario(t)
	code := *s.customer.CreatePaidOrder(s.basket.ID).PickupCode
	s.shop.ValidatePickup(code).RequireSuccess()

	s.server.CreatePartner().ValidatePickup(code).RequireError(http.StatusNotFound, "code_not_found")
}

func TestShopNeverReceivesPickupCode(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	assert.Nil(t, s.shop.GetOrder(order.ID).PickupCode)
	assert.Nil(t, s.getDashboard().Reservations[0].PickupCode)
	s.shop.PayOrder(order, testserver.ApprovedCard).RequireError(http.StatusNotFound, "not_found")
	assert.Nil(t, testserver.Decode[api.Order](s.shop.ValidatePickup(*order.PickupCode)).PickupCode)
}
