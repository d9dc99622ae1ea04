package restock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// scenario is a basket whose only unit the buyer holds, and a subscriber who waits for it.
type scenario struct {
	server     *testserver.Server
	shop       *testserver.Client
	buyer      *testserver.Client
	subscriber *testserver.Client
	basket     api.ShopBasket
	hold       api.Order
}

func createScenario(t *testing.T) scenario {
	server := testserver.New(t)
	shop, buyer, subscriber := server.CreatePartner(), server.CreateCustomer(), server.CreateCustomer(testserver.InEnglish)
	basket := shop.CreateBasket(func(input *api.BasketInput) { input.Quantity = 1 })
	hold := buyer.CreateHold(basket.ID)
	subscriber.AddRestockAlert(basket.ID).RequireSuccess()
	return scenario{server, shop, buyer, subscriber, basket, hold}
}

func (s scenario) cancelOrder() {
	s.buyer.CancelOrder(s.hold.ID).RequireSuccess()
}

func (s scenario) listAlertBasketIDs() []uuid.UUID {
	return testserver.Decode[api.RestockAlertIndex](s.subscriber.Get("/restock-alerts")).BasketIDs
}

func TestExpiredHoldNotifiesSubscriber(t *testing.T) {
	s := createScenario(t)

	s.server.Clock.Advance(10 * time.Minute)
	s.server.RunJob("expire-unpaid-orders")

	pushes := s.subscriber.ReceivePushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, "Back in stock: Panier boulangerie", pushes[0].Title)
	assert.Equal(t, "Reserve it at Fournil des Palmistes while it lasts. Pickup: Tuesday 12 January, 18:00 – 19:00.", pushes[0].Body)
	assert.Equal(t, "/baskets/"+s.basket.ID.String(), pushes[0].Path)
}

func TestCancelledPaidOrderNotifiesSubscriber(t *testing.T) {
	s := createScenario(t)
	s.buyer.PayOrder(s.hold, testserver.ApprovedCard).RequireSuccess()

	s.cancelOrder()

	assert.Len(t, s.subscriber.ReceivePushes(), 1)
}

func TestRaisedQuantityNotifiesSubscriber(t *testing.T) {
	s := createScenario(t)

	s.shop.UpdateBasket(s.basket, func(input *api.BasketInput) { input.Quantity = 2 }).RequireSuccess()

	assert.Len(t, s.subscriber.ReceivePushes(), 1)
}

func TestSoldOutBasketNotifiesNobody(t *testing.T) {
	assert.Empty(t, createScenario(t).subscriber.ReceivePushes())
}

func TestSecondRestockDoesNotNotifyAgain(t *testing.T) {
	s := createScenario(t)
	s.cancelOrder()
	s.server.RunJob("send-notifications")

	s.buyer.CancelOrder(s.buyer.CreateHold(s.basket.ID).ID).RequireSuccess()

	assert.Len(t, s.subscriber.ReceivePushes(), 1)
}

func TestTwoServersNotifyEachSubscriberOnce(t *testing.T) {
	s := createScenario(t)
	replica, otherSubscriber := s.server.NewReplica(), s.server.CreateCustomer()
	otherSubscriber.AddRestockAlert(s.basket.ID).RequireSuccess()
	s.cancelOrder()

	testserver.RunConcurrently(
		func() { assert.NoError(t, s.server.Restock.NotifySubscribers(t.Context())) },
		func() { assert.NoError(t, replica.Restock.NotifySubscribers(t.Context())) },
	)

	assert.Len(t, s.subscriber.ListNotifications(), 1)
	assert.Len(t, otherSubscriber.ListNotifications(), 1)
}

func TestAlertIsKeptWhenStockIsReservedBeforeJobRuns(t *testing.T) {
	s := createScenario(t)
	s.cancelOrder()
	s.buyer.CreateHold(s.basket.ID)

	s.server.RunJob("send-notifications")

	assert.Equal(t, []uuid.UUID{s.basket.ID}, s.listAlertBasketIDs())
}

func TestRestockSendsEventDespiteMutedKind(t *testing.T) {
	s := createScenario(t)
	require.NoError(t, s.server.Notifications.SetKindMuted(t.Context(), s.subscriber.User.ID, "restock", true))
	socket := s.server.OpenSocket(s.subscriber)
	s.cancelOrder()

	s.server.RunJob("send-notifications")

	assert.Equal(t, s.basket.ID, testserver.WaitForEvent[api.BasketRestock](socket, "basket.restocked").BasketID)
}

func TestRepeatedSubscriptionNotifiesOnce(t *testing.T) {
	s := createScenario(t)
	s.subscriber.AddRestockAlert(s.basket.ID).RequireSuccess()

	s.cancelOrder()

	assert.Len(t, s.subscriber.ReceivePushes(), 1)
}

func TestRemovedAlertIsNotNotified(t *testing.T) {
	s := createScenario(t)
	s.subscriber.Delete("/restock-alerts/" + s.basket.ID.String()).RequireSuccess()

	s.cancelOrder()

	assert.Empty(t, s.subscriber.ReceivePushes())
}

func TestStockReturnedByWithdrawalIsNotNotified(t *testing.T) {
	s := createScenario(t)

	s.shop.WithdrawBasket(s.basket.ID).RequireSuccess()

	assert.Empty(t, s.subscriber.ReceivePushes())
}

func TestStockReturnedAfterSlotIsNotNotified(t *testing.T) {
	s := createScenario(t)

	s.server.Clock.Set(s.basket.SlotEnd)
	s.server.RunJob("expire-unpaid-orders")

	assert.Empty(t, s.subscriber.ReceivePushes())
}

func TestRestockOfSuspendedShopIsNotNotified(t *testing.T) {
	s := createScenario(t)
	s.cancelOrder()

	_, err := s.server.Pool.Exec(t.Context(), `UPDATE partners SET status = 'suspended'`)

	require.NoError(t, err)
	assert.Empty(t, s.subscriber.ReceivePushes())
}

func TestAddAlertRejectsEndedBasket(t *testing.T) {
	s := createScenario(t)
	s.server.Clock.Set(s.basket.SlotEnd)

	s.buyer.AddRestockAlert(s.basket.ID).RequireError(http.StatusConflict, "basket_unavailable")
}

func TestAlertOfEndedBasketIsDeleted(t *testing.T) {
	s := createScenario(t)
	s.server.Clock.Set(s.basket.SlotEnd)

	s.server.RunJob("delete-expired-restock-alerts")

	assert.Empty(t, s.listAlertBasketIDs())
}
