package orders_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

// waitUntilLockIsAwaited returns once a statement in the server's database waits for a lock.
func waitUntilLockIsAwaited(t *testing.T, server *testserver.Server) {
	assert.Eventually(t, func() bool {
		waitingIDs, err := database.QueryValues[int](t.Context(), server.Pool,
			`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)
		return err == nil && len(waitingIDs) > 0
	}, time.Minute, time.Millisecond)
}

func TestExpirySeesAttemptCommittedWhileItWaitsForLock(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Advance(10 * time.Minute)

	var expiryJob sync.WaitGroup
	err := database.RunTransaction(t.Context(), s.server.Pool, func(tx *database.Tx) error {
		_, err := tx.Exec(t.Context(), `SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE`, hold.ID)
		require.NoError(t, err)
		expiryJob.Go(func() { s.server.RunJob("expire-unpaid-orders") })
		waitUntilLockIsAwaited(t, s.server)
		s.server.Payments.CreateAttempt(tx, hold.ID, 650)
		return nil
	})
	expiryJob.Wait()

	require.NoError(t, err)
	assert.Equal(t, api.OrderStatusHeld, s.getStatus(hold))
}

func TestShopCancellationDuringCheckoutsRefundsEveryCharge(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(100))
	assertNoFault := func(response *testserver.Response) { assert.Less(t, response.Status, http.StatusInternalServerError) }
	s.customer.CreatePaidOrder(s.basket.ID)
	var operations []func()
	for range 12 {
		customer := s.server.CreateCustomer()
		hold := customer.CreateHold(s.basket.ID)
		operations = append(operations,
			func() { assertNoFault(customer.PayOrder(hold, testserver.ApprovedCard)) },
			func() { assertNoFault(customer.ReserveBasket(s.basket.ID, 2)) },
			func() { assertNoFault(customer.CancelOrder(hold.ID)) },
		)
	}
	operations = append(operations, func() { s.shop.CancelBasketOrders(s.basket.ID, "Panne de four").RequireSuccess() })

	testserver.RunConcurrently(operations...)

	ledger := s.sendRefunds()
	assert.Equal(t, ledger.ChargedCents, ledger.RefundedCents)
	assert.Equal(t, 0, s.shop.GetShopBasket(s.basket.ID).ActiveOrderCount)
}
