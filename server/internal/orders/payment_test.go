package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/fakes"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

func TestApprovedPaymentReturnsSixDigitCode(t *testing.T) {
	s := createSurplusScenario(t)

	result := s.payOrder(s.customer.CreateHold(s.basket.ID), testserver.ApprovedCard)

	require.Equal(t, api.PaymentStatusPaid, result.Status)
	assert.Regexp(t, `^\d{6}$`, *result.PickupCode)
}

func TestPaymentChargesQuotedTotal(t *testing.T) {
	s := createSurplusScenario(t)

	s.customer.CreatePaidOrder(s.basket.ID)

	assert.Equal(t, fakes.Ledger{ChargeCount: 1, ChargedCents: 650}, s.server.GetLedger())
}

func TestRepeatedPaymentReturnsSameCodeWithoutCharge(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	result := s.payOrder(order, testserver.ApprovedCard)

	assert.Equal(t, *order.PickupCode, *result.PickupCode)
	assert.Equal(t, 1, s.server.GetLedger().ChargeCount)
}

func TestConcurrentPaymentsProduceOneChargeAndOneCode(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	responses := make([]*testserver.Response, 2)

	testserver.RunConcurrently(
		func() { responses[0] = s.customer.PayOrder(hold, testserver.ApprovedCard) },
		func() { responses[1] = s.customer.PayOrder(hold, testserver.ApprovedCard) },
	)

	assert.Equal(t, 1, s.server.GetLedger().ChargeCount)
	for _, response := range responses {
		if response.Status != http.StatusOK {
			response.RequireError(http.StatusConflict, "payment_pending")
			continue
		}
		assert.Equal(t, *s.customer.GetOrder(hold.ID).PickupCode, *testserver.Decode[api.PaymentResult](response).PickupCode)
	}
}

func TestPaymentCommitsAttemptBeforeCallingGateway(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	var wasPending bool
	s.runDuringCharge(func() { wasPending = s.customer.GetOrder(hold.ID).IsPaymentPending })

	s.payOrder(hold, testserver.ApprovedCard)

	assert.True(t, wasPending)
}

func TestPaymentCallsGatewayOutsideAnyTransaction(t *testing.T) {
	s := createSurplusScenario(t)
	var transactionCounts []int
	s.server.PaymentGateway.AfterCharge = func() (err error) {
		transactionCounts, err = database.QueryValues[int](t.Context(), s.server.Pool,
			`SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'`)
		return err
	}

	s.customer.CreatePaidOrder(s.basket.ID)

	assert.Equal(t, []int{0}, transactionCounts)
}

func TestPaymentOfOutdatedTotalReturnsQuoteWithoutCharge(t *testing.T) {
	s := createSurplusScenario(t)
	outdatedHold := s.customer.CreateHold(s.basket.ID)
	s.customer.ReserveBasket(s.basket.ID, 2).RequireSuccess()

	body := s.customer.PayOrder(outdatedHold, testserver.ApprovedCard).RequireError(http.StatusConflict, "total_mismatch")

	assert.Equal(t, 1260, body.Quote.TotalCents)
	assert.Zero(t, s.server.GetLedger())
}

func TestPaymentRejectsExpiredHoldBeforeJobRuns(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Advance(10 * time.Minute)

	s.customer.PayOrder(hold, testserver.ApprovedCard).RequireError(http.StatusConflict, "order_expired")
}

func TestPaymentAfterSlotEndIsRejectedWithoutCharge(t *testing.T) {
	s := createSurplusScenario(t)
	s.server.Clock.Set(testserver.BuildTime(18, 55))
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(19, 1))

	s.customer.PayOrder(hold, testserver.ApprovedCard).RequireError(http.StatusConflict, "order_expired")

	assert.Zero(t, s.server.GetLedger())
}

func TestPaymentRejectsRefundedOrder(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)
	s.customer.CancelOrder(order.ID).RequireSuccess()

	s.customer.PayOrder(order, testserver.ApprovedCard).RequireError(http.StatusConflict, "invalid_transition")
}

func TestServerWithoutGatewayRejectsReservation(t *testing.T) {
	s := createSurplusScenario(t)
	s.server.Payments.Gateway = nil

	s.customer.ReserveBasket(s.basket.ID, 1).RequireError(http.StatusConflict, "payments_unavailable")

	assert.Equal(t, 2, s.getBasket().Remaining)
}

func TestServerWithoutGatewayRejectsPayment(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Payments.Gateway = nil

	s.customer.PayOrder(hold, testserver.ApprovedCard).RequireError(http.StatusConflict, "payments_unavailable")
}
