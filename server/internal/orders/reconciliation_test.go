package orders_test

import (
	"context"
	"errors"
	"runtime"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/payments"
)

// uncancellableGateway fails every CancelCharge call.
type uncancellableGateway struct{ payments.PaymentGateway }

func (uncancellableGateway) CancelCharge(context.Context, uuid.UUID) (payments.Charge, error) {
	return payments.Charge{}, errors.New("gateway unreachable")
}

func TestChargeApprovedBeforeCrashIsPaidAfterRestart(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	s.runDuringCharge(runtime.Goexit)
	testserver.RunConcurrently(func() { s.customer.PayOrder(hold, testserver.ApprovedCard) })
	require.Equal(t, api.OrderStatusHeld, s.getStatus(hold))
	s.server.Clock.Advance(time.Minute)

	s.server.NewReplica().RunJob("reconcile-payments")

	assert.Equal(t, api.OrderStatusPaid, s.getStatus(hold))
	assert.Equal(t, 1, s.server.GetLedger().ChargeCount)
}

func TestReconciliationFailsAttemptThatWasNeverCharged(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createTimedOutHold()
	s.server.Clock.Advance(staleAttemptDelay)

	s.server.RunJob("reconcile-payments")

	order := s.customer.GetOrder(hold.ID)
	assert.Equal(t, api.OrderStatusHeld, order.Status)
	assert.False(t, order.IsPaymentPending)
}

func TestAttemptStaysPendingUntilGatewayConfirmsCancellation(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createTimedOutHold()
	s.server.Payments.Gateway = uncancellableGateway{s.server.PaymentGateway}
	s.server.Clock.Advance(staleAttemptDelay)

	s.server.RunJob("reconcile-payments")

	assert.True(t, s.customer.GetOrder(hold.ID).IsPaymentPending)
}

func TestPaymentResolvesStaleAttemptThenCharges(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createTimedOutHold()
	s.server.Clock.Advance(staleAttemptDelay)

	assert.Equal(t, api.PaymentStatusPaid, s.payOrder(hold, testserver.ApprovedCard).Status)
}

func TestPaymentRetryAfterLostApprovalChargesOnce(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createChargedHold()
	s.server.Clock.Advance(staleAttemptDelay)

	result := s.payOrder(hold, testserver.ApprovedCard)

	assert.Equal(t, api.PaymentStatusPaid, result.Status)
	assert.Equal(t, 1, s.server.GetLedger().ChargeCount)
}

func TestCancellationAfterLostApprovalRefunds(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createChargedHold()
	s.server.Clock.Advance(staleAttemptDelay)

	s.customer.CancelOrder(hold.ID).RequireSuccess()

	assert.Equal(t, api.OrderStatusRefunded, s.getStatus(hold))
}

func TestLostApprovalNeverPaysForLargerQuantity(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(10))
	chargedHold := s.createChargedHold()
	s.server.Clock.Advance(staleAttemptDelay)

	newHold := testserver.Decode[api.Order](s.customer.ReserveBasket(s.basket.ID, 5))

	paidOrder := s.customer.GetOrder(chargedHold.ID)
	assert.Equal(t, api.OrderStatusPaid, paidOrder.Status)
	assert.Equal(t, 1, paidOrder.Surplus.Quantity)
	assert.Equal(t, api.OrderStatusHeld, newHold.Status)
}

func TestConcurrentReconciliationsApplyChargeOnce(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createChargedHold()
	s.server.Clock.Advance(staleAttemptDelay)
	reconcilePayments := func() { s.server.RunJob("reconcile-payments") }

	testserver.RunConcurrently(reconcilePayments, reconcilePayments, reconcilePayments)

	assert.Equal(t, api.OrderStatusPaid, s.getStatus(hold))
}

func TestChargeResolvedAfterHoldExpiryIsRefunded(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createChargedHold()
	s.server.Clock.Advance(12 * time.Minute)
	s.server.RunJob("expire-unpaid-orders")

	s.server.RunJob("reconcile-payments")

	assert.Equal(t, api.OrderStatusRefunded, s.getStatus(hold))
	assert.Equal(t, 650, s.sendRefunds().RefundedCents)
	assert.Equal(t, 2, s.getBasket().Remaining)
}

func TestChargeResolvedAfterSlotEndIsRefunded(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createChargedHold()
	s.server.Clock.Set(testserver.BuildTime(22, 0))

	s.server.RunJob("reconcile-payments")

	assert.Equal(t, api.OrderStatusRefunded, s.getStatus(hold))
	assert.Equal(t, 650, s.sendRefunds().RefundedCents)
}

func TestFailureResolvedAfterGracePeriodDoesNotRestartHold(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.createTimedOutHold()
	s.server.Clock.Advance(12 * time.Minute)

	s.server.RunJob("reconcile-payments")
	s.server.RunJob("expire-unpaid-orders")

	assert.Equal(t, api.OrderStatusCancelled, s.getStatus(hold))
}
