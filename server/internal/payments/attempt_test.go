package payments_test

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/payments"
)

// unresponsiveGateway never answers a charge.
type unresponsiveGateway struct{ payments.PaymentGateway }

func (unresponsiveGateway) CreateCharge(ctx context.Context, _ payments.ChargeRequest) (payments.Charge, error) {
	<-ctx.Done()
	return payments.Charge{}, ctx.Err()
}

func TestChargeStaysPendingAfterTenSecondTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := payments.Service{Gateway: unresponsiveGateway{}}
		startedAt := time.Now()

		charge := service.ChargeAttempt(t.Context(), payments.Attempt{}, "token")

		assert.Equal(t, payments.ChargePending, charge.Status)
		assert.Equal(t, 10*time.Second, time.Since(startedAt))
	})
}

func TestAttemptStaysPendingOnServerWithoutGateway(t *testing.T) {
	var service payments.Service

	assert.Equal(t, payments.ChargePending, service.ResolveAttempt(t.Context(), payments.Attempt{}).Status)
}
