package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

func TestExpiryKeepsHoldBeforeTenMinutes(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Advance(10*time.Minute - time.Second)

	s.server.RunJob("expire-unpaid-orders")

	assert.Equal(t, api.OrderStatusHeld, s.getStatus(hold))
}

func TestExpiryCancelsHoldAndReturnsStock(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Advance(10 * time.Minute)

	s.server.RunJob("expire-unpaid-orders")

	order := s.customer.GetOrder(hold.ID)
	require.Equal(t, api.OrderStatusCancelled, order.Status)
	assert.Equal(t, api.OrderStatusReasonPaymentExpired, *order.StatusReason)
	assert.Equal(t, 2, s.getBasket().Remaining)
}

func TestExpiryKeepsPaidSurplusOrder(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	s.server.Clock.Advance(time.Hour)

	s.server.RunJob("expire-unpaid-orders")

	assert.Equal(t, api.OrderStatusPaid, s.getStatus(order))
}

func TestConcurrentCancellationAndExpiryReturnStockOnce(t *testing.T) {
	s := createSurplusScenario(t)
	for range 10 {
		hold := s.customer.CreateHold(s.basket.ID)
		s.server.Clock.Advance(10 * time.Minute)

		testserver.RunConcurrently(
			func() {
				assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, s.customer.CancelOrder(hold.ID).Status)
			},
			func() { s.server.RunJob("expire-unpaid-orders") },
		)

		require.Equal(t, 2, s.getBasket().Remaining)
	}
}

func TestExpiryDuringChargeKeepsStockForPayment(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(1))
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Advance(9*time.Minute + 58*time.Second)
	s.runDuringCharge(func() {
		s.server.Clock.Advance(2 * time.Second)
		s.server.RunJob("expire-unpaid-orders")
		assert.Equal(t, 0, s.getBasket().Remaining)
		s.server.Clock.Advance(3 * time.Second)
	})

	assert.Equal(t, api.PaymentStatusPaid, s.payOrder(hold, testserver.ApprovedCard).Status)
}

func TestPendingAttemptDelaysExpiryByTwoMinutes(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createTimedOutHold()

	s.server.Clock.Advance(12*time.Minute - time.Second)
	s.server.RunJob("expire-unpaid-orders")
	assert.Equal(t, api.OrderStatusHeld, s.getStatus(hold))

	s.server.Clock.Advance(time.Second)
	s.server.RunJob("expire-unpaid-orders")
	assert.Equal(t, api.OrderStatusCancelled, s.getStatus(hold))
}

func TestOrderBecomesNoShowThirtyMinutesAfterSlot(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	s.server.Clock.Set(testserver.BuildTime(19, 30))
	s.server.RunJob("mark-no-shows")
	assert.Equal(t, api.OrderStatusPaid, s.getStatus(order))

	s.server.Clock.Advance(time.Second)
	s.server.RunJob("mark-no-shows")
	assert.Equal(t, api.OrderStatusNoShow, s.getStatus(order))
}

func TestNoShowIsNotRefunded(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreatePaidOrder(s.basket.ID)
	s.server.Clock.Advance(clock.Day)

	s.server.RunJob("mark-no-shows")

	assert.Equal(t, 0, s.sendRefunds().RefundedCents)
}

func TestCollectedOrderNeverBecomesNoShow(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.createCollectedOrder()
	s.server.Clock.Advance(clock.Day)

	s.server.RunJob("mark-no-shows")

	assert.Equal(t, api.OrderStatusCollected, s.getStatus(order))
}
