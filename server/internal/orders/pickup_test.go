package orders_test

import (
	"net/http"
	"testing"
	"testing/cryptotest"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

// buildWrongCode returns a six-digit code that differs from the order's.
func buildWrongCode(order api.Order) string {
	if *order.PickupCode == "000000" {
		return "000001"
	}
	return "000000"
}

func TestValidatePickupCollectsOrder(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	s.shop.ValidatePickup(*order.PickupCode).RequireSuccess()

	assert.Equal(t, api.OrderStatusCollected, s.getStatus(order))
}

func TestValidatePickupIgnoresSpaces(t *testing.T) {
	s := createSurplusScenario(t)
	code := *s.customer.CreatePaidOrder(s.basket.ID).PickupCode

	s.shop.ValidatePickup(" " + code[:3] + " " + code[3:]).RequireSuccess()
}

func TestValidatePickupRejectsWrongCode(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	s.shop.ValidatePickup(buildWrongCode(order)).RequireError(http.StatusNotFound, "code_not_found")
}

func TestValidatePickupExplainsCollectedCodeForOneDay(t *testing.T) {
	s := createSurplusScenario(t)
	code := *s.customer.CreatePaidOrder(s.basket.ID).PickupCode
	s.shop.ValidatePickup(code).RequireSuccess()

	s.server.Clock.Advance(clock.Day - time.Second)
	s.shop.ValidatePickup(code).RequireError(http.StatusConflict, "already_collected")

	s.server.Clock.Advance(time.Second)
	s.shop.ValidatePickup(code).RequireError(http.StatusNotFound, "code_not_found")
}

func TestValidatePickupRejectsRefundedOrder(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	s.shop.CancelBasketOrders(s.basket.ID, "Panne de four").RequireSuccess()

	s.shop.ValidatePickup(*order.PickupCode).RequireError(http.StatusConflict, "order_refunded")
}

func TestValidatePickupAcceptsCodeThirtyMinutesAfterSlot(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(19, 30))

	s.shop.ValidatePickup(*order.PickupCode).RequireSuccess()
}

func TestValidatePickupRejectsOverdueOrderBeforeAndAfterJob(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(19, 31))

	s.shop.ValidatePickup(*order.PickupCode).RequireError(http.StatusConflict, "pickup_time_over")
	s.server.RunJob("mark-no-shows")
	s.shop.ValidatePickup(*order.PickupCode).RequireError(http.StatusConflict, "pickup_time_over")
}

func TestConcurrentValidationsCollectOnce(t *testing.T) {
	s := createSurplusScenario(t)
	code := *s.customer.CreatePaidOrder(s.basket.ID).PickupCode

	statuses := testserver.CountConcurrentStatuses(5, func(int) *testserver.Response { return s.shop.ValidatePickup(code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, statuses)
}

func TestTwentyWrongCodesBlockValidationForThirtySeconds(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	for range 20 {
		s.shop.ValidatePickup(buildWrongCode(order)).RequireError(http.StatusNotFound, "code_not_found")
	}

	s.shop.ValidatePickup(*order.PickupCode).RequireError(http.StatusTooManyRequests, "rate_limited")
	s.server.Clock.Advance(30 * time.Second)
	s.shop.ValidatePickup(*order.PickupCode).RequireSuccess()
}

func TestPaymentReplacesCodeThatCollidesWithActiveOrder(t *testing.T) {
	s := createSurplusScenario(t)
	s.runDuringCharge(func() { cryptotest.SetGlobalRandom(t, 1) })
	firstOrder := s.customer.CreatePaidOrder(s.basket.ID)

	secondOrder := s.customer.CreatePaidOrder(s.basket.ID)

	assert.NotEqual(t, *firstOrder.PickupCode, *secondOrder.PickupCode)
}

func TestTwoShopsCanHaveSameActiveCode(t *testing.T) {
	s := createSurplusScenario(t)
	otherBasket := s.server.CreatePartner().CreateBasket()
	s.runDuringCharge(func() { cryptotest.SetGlobalRandom(t, 1) })
	firstOrder := s.customer.CreatePaidOrder(s.basket.ID)

	secondOrder := s.customer.CreatePaidOrder(otherBasket.ID)

	assert.Equal(t, *firstOrder.PickupCode, *secondOrder.PickupCode)
}
