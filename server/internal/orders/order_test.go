package orders_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

func TestOrderKeepsItsCopyOfBasket(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.createCollectedOrder()

	s.shop.UpdateBasket(s.basket, func(input *api.BasketInput) {
		input.Title, input.PriceCents, input.Allergens = "Panier du soir", 300, api.Allergens{}
		input.PhotoID, input.SlotEnd = s.shop.CreatePhoto().ID, testserver.BuildTime(21, 0)
	}).RequireSuccess()

	assert.Equal(t, order, s.customer.GetOrder(order.ID))
}

func TestOrderHistoryRecordsEveryTransition(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.createCollectedOrder()

	history, err := database.QueryValues[string](t.Context(), s.server.Pool,
		`SELECT status || ' by ' || actor FROM order_history WHERE order_id = $1 ORDER BY id`, order.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{"held by customer", "paid by customer", "collected by partner"}, history)
}

func TestHoldAllowsPaymentAndCancellation(t *testing.T) {
	s := createSurplusScenario(t)

	assert.Equal(t, []api.OrderAction{"pay", "cancel"}, s.customer.CreateHold(s.basket.ID).AllowedActions)
}

func TestHoldWithPendingAttemptAllowsNoAction(t *testing.T) {
	s := createSurplusScenario(t)

	assert.Empty(t, s.createTimedOutHold().AllowedActions)
}

func TestPaidOrderAllowsCancellationUntilDeadline(t *testing.T) {
	s := createSurplusScenario(t)

	order := s.customer.CreatePaidOrder(s.basket.ID)

	assert.Equal(t, testserver.BuildTime(16, 0), *order.CancellableUntil)
	assert.Contains(t, order.AllowedActions, api.OrderActionCancel)
}

func TestPaidOrderOffersNoCancellationAfterDeadline(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	s.server.Clock.Set(testserver.BuildTime(16, 1))

	assert.NotContains(t, s.customer.GetOrder(order.ID).AllowedActions, api.OrderActionCancel)
}

func TestListOrdersSeparatesActiveFromPast(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(3))
	collectedOrder := s.createCollectedOrder()
	paidOrder := s.customer.CreatePaidOrder(s.basket.ID)
	hold := s.customer.CreateHold(s.basket.ID)

	assert.Equal(t, []uuid.UUID{hold.ID, paidOrder.ID}, collectOrderIDs(s.listOrders("scope=active").Items))
	assert.Equal(t, []uuid.UUID{collectedOrder.ID}, collectOrderIDs(s.listOrders("scope=past").Items))
}

func TestListOrdersIncludesPickupCodes(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	assert.Equal(t, *order.PickupCode, *s.listOrders("scope=active").Items[0].PickupCode)
}

func TestListOrdersOmitsCancelledHolds(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CancelOrder(s.customer.CreateHold(s.basket.ID).ID).RequireSuccess()

	assert.Empty(t, s.listOrders("scope=past").Items)
}

func TestListOrdersKeepsSurplusOrderOutOfFarmArea(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreatePaidOrder(s.basket.ID)

	assert.Len(t, s.listOrders("scope=active&area=surplus").Items, 1)
	assert.Empty(t, s.listOrders("scope=active&area=farm").Items)
}

func TestListOrdersPagesThroughEqualCreationTimes(t *testing.T) {
	s := createSurplusScenario(t)
	olderOrder := s.customer.CreatePaidOrder(s.basket.ID)
	newerOrder := s.customer.CreatePaidOrder(s.basket.ID)

	firstPage := s.listOrders("scope=active&limit=1")
	lastPage := s.listOrders("scope=active&limit=1&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{newerOrder.ID}, collectOrderIDs(firstPage.Items))
	assert.Equal(t, []uuid.UUID{olderOrder.ID}, collectOrderIDs(lastPage.Items))
	assert.Nil(t, lastPage.NextCursor)
}
