package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestCancelledHoldCarriesReason(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)

	order := testserver.Decode[api.Order](s.customer.CancelOrder(hold.ID))

	require.Equal(t, api.OrderStatusCancelled, order.Status)
	assert.Equal(t, api.OrderStatusReasonCustomerCancelled, *order.StatusReason)
}

func TestHoldCanBeCancelledDuringSlot(t *testing.T) {
	s := createSurplusScenario(t)
	s.server.Clock.Set(testserver.BuildTime(18, 30))
	hold := s.customer.CreateHold(s.basket.ID)

	s.customer.CancelOrder(hold.ID).RequireSuccess()
}

func TestReturnedStockReopensSoldOutBasket(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(1))
	hold := s.customer.CreateHold(s.basket.ID)

	s.customer.CancelOrder(hold.ID).RequireSuccess()

	assert.Equal(t, api.BasketStatusPublished, s.getBasket().Status)
}

func TestReturnedStockNeverReopensWithdrawnBasket(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(1))
	order := s.customer.CreatePaidOrder(s.basket.ID)
	s.shop.WithdrawBasket(s.basket.ID).RequireSuccess()

	s.customer.CancelOrder(order.ID).RequireSuccess()

	assert.Equal(t, api.BasketStatusWithdrawn, s.getBasket().Status)
}

func TestReturnedStockNeverReopensExpiredBasket(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(1))
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(19, 0))
	s.server.RunJob("expire-baskets")

	s.customer.CancelOrder(hold.ID).RequireSuccess()

	assert.Equal(t, api.BasketStatusExpired, s.getBasket().Status)
}

func TestCancellationTwoHoursBeforeSlotRefundsInFull(t *testing.T) {
	s := createSurplusScenario(t)
	paidOrder := s.customer.CreatePaidOrder(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(16, 0))

	order := testserver.Decode[api.Order](s.customer.CancelOrder(paidOrder.ID))

	require.Equal(t, api.OrderStatusRefunded, order.Status)
	assert.Equal(t, api.OrderStatusReasonCustomerCancelled, *order.StatusReason)
	assert.Equal(t, 650, s.sendRefunds().RefundedCents)
}

func TestCancellationWithinTwoHoursOfSlotIsRejected(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(16, 0).Add(time.Second))

	s.customer.CancelOrder(order.ID).RequireError(http.StatusConflict, "cancellation_closed")
}

func TestCollectedOrderCannotBeCancelled(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.createCollectedOrder()

	s.customer.CancelOrder(order.ID).RequireError(http.StatusConflict, "invalid_transition")
}

func TestConcurrentCancellationsRefundAndRestockOnce(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	statuses := testserver.CountConcurrentStatuses(4, func(int) *testserver.Response { return s.customer.CancelOrder(order.ID) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, statuses)
	assert.Equal(t, 650, s.sendRefunds().RefundedCents)
	assert.Equal(t, 2, s.getBasket().Remaining)
}

func TestConcurrentCancellationAndPickupHaveOneWinner(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	statuses := make([]int, 2)

	testserver.RunConcurrently(
		func() { statuses[0] = s.customer.CancelOrder(order.ID).Status },
		func() { statuses[1] = s.shop.ValidatePickup(*order.PickupCode).Status },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}
