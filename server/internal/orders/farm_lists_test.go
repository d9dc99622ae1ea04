package orders_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func (s farmScenario) listFarmOrders(query string) api.OrderPage {
	return testserver.Decode[api.OrderPage](s.farm.Get("/pro/farm-orders?" + query))
}

func (s farmScenario) getDashboard() api.FarmDashboard {
	return testserver.Decode[api.FarmDashboard](s.farm.Get("/pro/farm-dashboard"))
}

func TestListFarmOrdersPutsEachOrderInOneStage(t *testing.T) {
	s := createFarmScenario(t)

	for stage, expectedOrder := range map[string]api.Order{
		"toAnswer":        s.createRequest(),
		"awaitingPayment": s.createAnsweredOrder(withAcceptedQuantities(2000)),
		"toHandOver":      s.createPaidOrder(api.HandoverModeFarm),
		"completed":       s.createCompletedOrder(api.HandoverModeRelay),
	} {
		assert.Equal(t, []uuid.UUID{expectedOrder.ID}, collectOrderIDs(s.listFarmOrders("stage="+stage).Items), stage)
	}
}

func TestListFarmOrdersPagesHandoversByWindowStart(t *testing.T) {
	s := createFarmScenario(t)
	afternoonOrder, morningOrder := s.createPaidOrder(api.HandoverModeDelivery), s.createPaidOrder(api.HandoverModeRelay)

	firstPage := s.listFarmOrders("stage=toHandOver&limit=1")
	secondPage := s.listFarmOrders("stage=toHandOver&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{morningOrder.ID, afternoonOrder.ID}, collectOrderIDs(append(firstPage.Items, secondPage.Items...)))
}

func TestListFarmOrdersPagesCompletedOrdersLatestFirst(t *testing.T) {
	s := createFarmScenario(t)
	handedOverOrder := s.createPaidOrder(api.HandoverModeFarm)
	declinedOrder := s.createAnsweredOrder(withAcceptedQuantities(0))
	s.server.Clock.Advance(time.Hour)
	s.farm.CompleteFarmOrder(handedOverOrder.ID).RequireSuccess()

	firstPage := s.listFarmOrders("stage=completed&limit=1")
	secondPage := s.listFarmOrders("stage=completed&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{handedOverOrder.ID, declinedOrder.ID}, collectOrderIDs(append(firstPage.Items, secondPage.Items...)))
}

func TestListFarmOrdersGivesEachOrderItsOwnLines(t *testing.T) {
	s := createFarmScenario(t)
	s.createRequest()
	s.createTwoLineRequest()

	orders := s.listFarmOrders("stage=toAnswer").Items

	assert.Len(t, orders[0].Farm.Lines, 1)
	assert.Len(t, orders[1].Farm.Lines, 2)
}

func TestListFarmOrdersLeavesOutOtherFarms(t *testing.T) {
	s := createFarmScenario(t)
	s.createRequest()

	page := testserver.Decode[api.OrderPage](s.server.CreateFarm().Get("/pro/farm-orders?stage=toAnswer"))

	assert.Empty(t, page.Items)
}

func TestFarmDashboardCountsEachOpenStage(t *testing.T) {
	s := createFarmScenario(t)
	s.createRequest()
	s.createPaidOrder(api.HandoverModeFarm)
	s.createPaidOrder(api.HandoverModeRelay)

	dashboard := s.getDashboard()

	assert.Equal(t, []int{1, 0, 2}, []int{dashboard.ToAnswerCount, dashboard.AwaitingPaymentCount, dashboard.ToHandOverCount})
}

func TestFarmDashboardLeavesOutTomorrowsHandoversUntilMidnightInCayenne(t *testing.T) {
	s := createFarmScenario(t)
	s.createPaidOrder(api.HandoverModeFarm)

	s.server.Clock.Set(newJanuaryTime(15, 23))

	assert.Empty(t, s.getDashboard().Handovers)
}

func TestFarmDashboardListsOpenHandoversBeforeThoseDoneToday(t *testing.T) {
	s := createFarmScenario(t)
	doneOrder, openOrder := s.createPaidOrder(api.HandoverModeRelay), s.createPaidOrder(api.HandoverModeDelivery)
	s.server.Clock.Set(newJanuaryTime(16, 7))

	s.farm.CompleteFarmOrder(doneOrder.ID).RequireSuccess()

	assert.Equal(t, []uuid.UUID{openOrder.ID, doneOrder.ID}, collectOrderIDs(s.getDashboard().Handovers))
}

func TestFarmDashboardKeepsAnOverdueHandover(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createPaidOrder(api.HandoverModeFarm)

	s.server.Clock.Set(newJanuaryTime(18, 12))

	assert.Equal(t, []uuid.UUID{order.ID}, collectOrderIDs(s.getDashboard().Handovers))
}
