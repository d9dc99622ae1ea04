package orders_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/fakes"
	"katouri/server/internal/clock"
	"katouri/server/internal/payments"
)

// lostRefundResponseGateway makes every refund and then reports a failure.
type lostRefundResponseGateway struct{ payments.PaymentGateway }

func (g lostRefundResponseGateway) RefundCharge(ctx context.Context, request payments.RefundRequest) error {
	return errors.Join(g.PaymentGateway.RefundCharge(ctx, request), errors.New("response lost"))
}

// createRefundScenario stores one refund of 650 cents that has not been sent.
func createRefundScenario(t *testing.T) surplusScenario {
	s := createSurplusScenario(t)
	s.customer.CreatePaidOrder(s.basket.ID)
	s.shop.CancelBasketOrders(s.basket.ID, "Panne de four").RequireSuccess()
	return s
}

func TestFailedRefundIsRetried(t *testing.T) {
	s := createRefundScenario(t)
	s.server.PaymentGateway.BeforeRefund = func() error { return errors.New("gateway unreachable") }
	require.ErrorContains(t, s.server.Payments.SendRefunds(t.Context()), "gateway unreachable")
	s.server.PaymentGateway.BeforeRefund = nil
	s.server.Clock.Advance(time.Minute)

	assert.Equal(t, fakes.Ledger{ChargeCount: 1, ChargedCents: 650, RefundCount: 1, RefundedCents: 650}, s.sendRefunds())
}

func TestRefundRetryAfterLostResponseRefundsOnce(t *testing.T) {
	s := createRefundScenario(t)
	s.server.Payments.Gateway = lostRefundResponseGateway{s.server.PaymentGateway}
	require.ErrorContains(t, s.server.Payments.SendRefunds(t.Context()), "response lost")
	s.server.Payments.Gateway = s.server.PaymentGateway
	s.server.Clock.Advance(time.Minute)

	assert.Equal(t, 650, s.sendRefunds().RefundedCents)
}

func TestRefundRetryDelayDoubles(t *testing.T) {
	s := createRefundScenario(t)
	var sendMinutes []int
	s.server.PaymentGateway.BeforeRefund = func() error {
		sendMinutes = append(sendMinutes, s.server.Clock.Now().Minute())
		return errors.New("gateway unreachable")
	}

	for range 20 {
		_ = s.server.Payments.SendRefunds(t.Context()) // Fails whenever the refund is due.
		s.server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, []int{0, 1, 3, 7, 15}, sendMinutes)
}

func TestConfirmedRefundIsNotSentAgain(t *testing.T) {
	s := createRefundScenario(t)
	s.sendRefunds()
	s.server.PaymentGateway.BeforeRefund = func() error { return errors.New("unexpected refund call") }
	s.server.Clock.Advance(clock.Day)

	assert.NoError(t, s.server.Payments.SendRefunds(t.Context()))
}

func TestRefundInProgressIsSkippedByOtherServer(t *testing.T) {
	s := createRefundScenario(t)
	replica := s.server.NewReplica()
	replica.PaymentGateway.BeforeRefund = func() error { return errors.New("unexpected refund call") }
	s.server.PaymentGateway.BeforeRefund = func() error { return replica.Payments.SendRefunds(t.Context()) }

	assert.Equal(t, 650, s.sendRefunds().RefundedCents)
}
