package orders_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

func TestShopDashboardCountsBaskets(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(10))
	s.createCollectedOrder()
	s.payOrder(testserver.Decode[api.Order](s.customer.ReserveBasket(s.basket.ID, 3)), testserver.ApprovedCard)

	dashboard := s.getDashboard()

	assert.Equal(t, 3, dashboard.ToHandOverCount)
	assert.Equal(t, 1, dashboard.CollectedCount)
	assert.Equal(t, 6, dashboard.OnSaleCount)
}

func TestShopDashboardListsOrdersToHandOverFirst(t *testing.T) {
	s := createSurplusScenario(t)
	collectedOrder := s.createCollectedOrder()
	paidOrder := s.customer.CreatePaidOrder(s.basket.ID)

	assert.Equal(t, []uuid.UUID{paidOrder.ID, collectedOrder.ID}, collectOrderIDs(s.getDashboard().Reservations))
}

func TestShopDashboardOmitsHoldsAndRefundedOrders(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CancelOrder(s.customer.CreatePaidOrder(s.basket.ID).ID).RequireSuccess()
	s.customer.CreateHold(s.basket.ID)

	assert.Empty(t, s.getDashboard().Reservations)
}

func TestShopDashboardOmitsOtherShops(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreatePaidOrder(s.server.CreatePartner().CreateBasket().ID)

	dashboard := s.getDashboard()

	assert.Empty(t, dashboard.Reservations)
	assert.Equal(t, 2, dashboard.OnSaleCount)
}

func TestShopDashboardCutsDaysInCayenne(t *testing.T) {
	tuesdayEvening := time.Date(2027, time.January, 13, 0, 30, 0, 0, time.UTC)
	s := createSurplusScenario(t, testserver.WithSlot(tuesdayEvening, tuesdayEvening.Add(time.Hour)))
	s.createCollectedOrder()

	assert.Len(t, s.getDashboard().Reservations, 1)
	s.server.Clock.Set(testserver.BuildTime(24, 0))
	assert.Empty(t, s.getDashboard().Reservations)
}

func TestShopDashboardOmitsTomorrow(t *testing.T) {
	s := createSurplusScenario(t, testserver.WithSlot(testserver.BuildTime(24, 0), testserver.BuildTime(25, 0)))
	s.customer.CreatePaidOrder(s.basket.ID)

	assert.Empty(t, s.getDashboard().Reservations)
}

func TestShopDashboardShowsSlotAcrossMidnightOnBothDays(t *testing.T) {
	s := createSurplusScenario(t, testserver.WithSlot(testserver.BuildTime(23, 0), testserver.BuildTime(25, 0)))
	s.customer.CreatePaidOrder(s.basket.ID)

	assert.Equal(t, 1, s.getDashboard().ToHandOverCount)
	s.server.Clock.Set(testserver.BuildTime(24, 30))
	assert.Equal(t, 1, s.getDashboard().ToHandOverCount)
}

func TestShopDashboardKeepsCollectableOrderAfterMidnight(t *testing.T) {
	s := createSurplusScenario(t, testserver.WithSlot(testserver.BuildTime(23, 0), testserver.BuildTime(23, 50)))
	s.customer.CreatePaidOrder(s.basket.ID)
	s.server.Clock.Set(testserver.BuildTime(24, 10))

	assert.Equal(t, 1, s.getDashboard().ToHandOverCount)
}

func TestShopDashboardSuggestsEndedBasketUntilRepublished(t *testing.T) {
	s := createSurplusScenario(t)
	s.server.Clock.Advance(clock.Day)

	assert.Equal(t, s.basket.ID, s.getDashboard().RepublishSuggestion.ID)
	s.shop.CreateBasket()
	assert.Nil(t, s.getDashboard().RepublishSuggestion)
}
