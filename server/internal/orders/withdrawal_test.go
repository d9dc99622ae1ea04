package orders_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestWithdrawnBasketCannotBeReserved(t *testing.T) {
	s := createSurplusScenario(t)
	s.shop.WithdrawBasket(s.basket.ID).RequireSuccess()

	s.customer.ReserveBasket(s.basket.ID, 1).RequireError(http.StatusConflict, "basket_unavailable")

	assert.Empty(t, s.listOrders("scope=active").Items)
}

func TestWithdrawBasketKeepsPaidOrders(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	s.shop.WithdrawBasket(s.basket.ID).RequireSuccess()

	s.shop.ValidatePickup(*order.PickupCode).RequireSuccess()
}

func TestWithdrawBasketCancelsHolds(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)

	s.shop.WithdrawBasket(s.basket.ID).RequireSuccess()

	order := s.customer.GetOrder(hold.ID)
	require.Equal(t, api.OrderStatusCancelled, order.Status)
	assert.Equal(t, api.OrderStatusReasonOfferWithdrawn, *order.StatusReason)
}

func TestWithdrawalDuringChargeRefundsIt(t *testing.T) {
	s := createSurplusScenario(t)
	s.runDuringCharge(func() { s.shop.WithdrawBasket(s.basket.ID).RequireSuccess() })

	result := s.payOrder(s.customer.CreateHold(s.basket.ID), testserver.ApprovedCard)

	require.Equal(t, api.PaymentStatusFailed, result.Status)
	assert.Equal(t, api.PaymentFailureCodeOrderUnavailable, *result.FailureCode)
	assert.Equal(t, 650, s.sendRefunds().RefundedCents)
}

func TestWithdrawBasketRejectsWithdrawnBasket(t *testing.T) {
	s := createSurplusScenario(t)
	s.shop.WithdrawBasket(s.basket.ID).RequireSuccess()

	s.shop.WithdrawBasket(s.basket.ID).RequireError(http.StatusConflict, "invalid_transition")
}

func TestCancelBasketOrdersGivesCustomerTheReason(t *testing.T) {
	s := createSurplusScenario(t)
	paidOrder := s.customer.CreatePaidOrder(s.basket.ID)

	s.shop.CancelBasketOrders(s.basket.ID, " Panne de four ").RequireSuccess()

	order := s.customer.GetOrder(paidOrder.ID)
	require.Equal(t, api.OrderStatusRefunded, order.Status)
	assert.Equal(t, api.OrderStatusReasonPartnerCancelled, *order.StatusReason)
	assert.Equal(t, "Panne de four", *order.StatusNote)
}

func TestCancelBasketOrdersRequiresReason(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreatePaidOrder(s.basket.ID)

	s.shop.CancelBasketOrders(s.basket.ID, "  ").RequireFieldError("reason", "required")
}

func TestCancelBasketOrdersStopsSaleWithoutRestock(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreatePaidOrder(s.basket.ID)

	basket := testserver.Decode[api.ShopBasket](s.shop.CancelBasketOrders(s.basket.ID, "Panne de four"))

	assert.Equal(t, api.BasketStatusWithdrawn, basket.Status)
	assert.Equal(t, 1, basket.Remaining)
}

func TestCancelBasketOrdersRefundsOnlyPaidOrders(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(3))
	collectedOrder := s.createCollectedOrder()
	s.customer.CreatePaidOrder(s.basket.ID)
	hold := s.customer.CreateHold(s.basket.ID)

	s.shop.CancelBasketOrders(s.basket.ID, "Panne de four").RequireSuccess()

	assert.Equal(t, 650, s.sendRefunds().RefundedCents)
	assert.Equal(t, api.OrderStatusCollected, s.getStatus(collectedOrder))
	assert.Equal(t, api.OrderStatusCancelled, s.getStatus(hold))
}

func TestCancelBasketOrdersKeepsEndedBasketExpired(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreatePaidOrder(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(19, 0))

	s.shop.CancelBasketOrders(s.basket.ID, "Panne de four").RequireSuccess()

	assert.Equal(t, api.BasketStatusExpired, s.getBasket().Status)
}
