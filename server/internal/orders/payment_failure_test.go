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

func TestDeclinedPaymentKeepsHold(t *testing.T) {
	s := createSurplusScenario(t)

	result := s.payOrder(s.customer.CreateHold(s.basket.ID), testserver.DeclinedCard)

	require.Equal(t, api.PaymentStatusFailed, result.Status)
	assert.Equal(t, api.PaymentFailureCodeCardDeclined, *result.FailureCode)
	assert.Equal(t, api.OrderStatusHeld, result.Order.Status)
	assert.Nil(t, result.PickupCode)
}

func TestDeclinedPaymentCanBeRetried(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	s.payOrder(hold, testserver.DeclinedCard)

	assert.Equal(t, api.PaymentStatusPaid, s.payOrder(hold, testserver.ApprovedCard).Status)
}

func TestOnlyFirstFailedPaymentRestartsHold(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)

	s.server.Clock.Set(testserver.BuildTime(12, 8))
	firstResult := s.payOrder(hold, testserver.DeclinedCard)
	s.server.Clock.Set(testserver.BuildTime(12, 15))
	secondResult := s.payOrder(hold, testserver.DeclinedCard)

	assert.Equal(t, testserver.BuildTime(12, 18), *firstResult.Order.ExpiresAt)
	assert.Equal(t, testserver.BuildTime(12, 18), *secondResult.Order.ExpiresAt)
}

func TestRestartedHoldNeverOutlastsSlot(t *testing.T) {
	s := createSurplusScenario(t)
	s.server.Clock.Set(testserver.BuildTime(18, 45))
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(18, 54))

	result := s.payOrder(hold, testserver.DeclinedCard)

	assert.Equal(t, testserver.BuildTime(19, 0), *result.Order.ExpiresAt)
}

func TestGatewayTimeoutLeavesAttemptPending(t *testing.T) {
	s := createSurplusScenario(t)

	result := s.payOrder(s.customer.CreateHold(s.basket.ID), testserver.TimeoutCard)

	require.Equal(t, api.PaymentStatusFailed, result.Status)
	assert.Equal(t, api.PaymentFailureCodeGatewayTimeout, *result.FailureCode)
	assert.True(t, result.Order.IsPaymentPending)
}

func TestPendingAttemptBlocksAnotherPayment(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createTimedOutHold()
	s.server.Clock.Advance(15 * time.Second)

	s.customer.PayOrder(hold, testserver.ApprovedCard).RequireError(http.StatusConflict, "payment_pending")
}

func TestPendingAttemptBlocksCancellation(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createTimedOutHold()

	s.customer.CancelOrder(hold.ID).RequireError(http.StatusConflict, "payment_pending")
}

func TestPendingAttemptBlocksQuantityChange(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(5))
	hold := s.createTimedOutHold()

	s.customer.ReserveBasket(s.basket.ID, 5).RequireError(http.StatusConflict, "payment_pending")

	assert.Equal(t, 1, s.customer.GetOrder(hold.ID).Surplus.Quantity)
}
