package orders_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestValidatePickupHandsOverAFarmOrder(t *testing.T) {
	s := createFarmScenario(t)

	order := testserver.Decode[api.Order](s.farm.ValidatePickup(*s.createPaidOrder(api.HandoverModeFarm).PickupCode))

	assert.Equal(t, api.OrderStatusHandedOver, order.Status)
}

func TestValidatePickupRecognizesAFarmOrderMarkedAsDone(t *testing.T) {
	s := createFarmScenario(t)

	response := s.farm.ValidatePickup(*s.createCompletedOrder(api.HandoverModeFarm).PickupCode)

	response.RequireError(http.StatusConflict, api.ErrorCodeAlreadyCollected)
}

func TestCompleteFarmOrderRejectsAnUnpaidOrder(t *testing.T) {
	s := createFarmScenario(t)

	response := s.farm.CompleteFarmOrder(s.createPayableOrder(api.HandoverModeFarm).ID)

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestCompleteFarmOrderHidesTheOrderOfAnotherFarm(t *testing.T) {
	s := createFarmScenario(t)

	response := s.server.CreateFarm().CompleteFarmOrder(s.createPaidOrder(api.HandoverModeFarm).ID)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCompleteFarmOrderKeepsARenamedAndRemovedProduct(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createPaidOrder(api.HandoverModeFarm)
	s.farm.UpdateProduct(s.product.ID, asPineapple, func(input *api.ProductInput) { input.PhotoID = s.farm.CreatePhoto().ID }).RequireSuccess()
	s.farm.RemoveProduct(s.product.ID).RequireSuccess()

	order = testserver.Decode[api.Order](s.farm.CompleteFarmOrder(order.ID))

	assert.Equal(t, "Aubergine", order.Farm.Lines[0].Name)
	assert.Equal(t, s.farm.PhotoID, order.Farm.Lines[0].Photo.ID)
}

func TestCompletedFarmPickupIsAPastOrderAtOnce(t *testing.T) {
	s := createFarmScenario(t)

	order := s.createCompletedOrder(api.HandoverModeFarm)

	assert.Equal(t, []uuid.UUID{order.ID}, s.listCustomerOrderIDs("scope=past"))
}

func TestRelayOrderStaysActiveWithItsCodeAfterDropOff(t *testing.T) {
	s := createFarmScenario(t)

	order := s.createCompletedOrder(api.HandoverModeRelay)

	assert.Equal(t, []uuid.UUID{order.ID}, s.listCustomerOrderIDs("scope=active"))
	assert.Equal(t, order.PickupCode, s.customer.GetOrder(order.ID).PickupCode)
}

func TestRelayOrderEndsWithItsWindow(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createCompletedOrder(api.HandoverModeRelay)

	s.server.Clock.Set(newJanuaryTime(16, 13))

	assert.Equal(t, []uuid.UUID{order.ID}, s.listCustomerOrderIDs("scope=past"))
	assert.Nil(t, s.customer.GetOrder(order.ID).PickupCode)
}

func TestCancelOrderEndsAnAnsweredFarmOrder(t *testing.T) {
	s := createFarmScenario(t)

	order := testserver.Decode[api.Order](s.customer.CancelOrder(s.createAnsweredOrder().ID))

	assert.Equal(t, api.OrderStatusCancelled, order.Status)
}

func TestCancelOrderRejectsAPaidFarmOrder(t *testing.T) {
	s := createFarmScenario(t)

	response := s.customer.CancelOrder(s.createPaidOrder(api.HandoverModeFarm).ID)

	response.RequireError(http.StatusConflict, api.ErrorCodeCancellationClosed)
}

func TestCancelFarmOrderRefundsEveryFee(t *testing.T) {
	s := createFarmScenario(t)

	s.farm.CancelFarmOrder(s.createPaidOrder(api.HandoverModeDelivery).ID, "Route coupée").RequireSuccess()

	s.server.RunJob("send-refunds")
	assert.Equal(t, 1634, s.server.GetLedger().RefundedCents)
}

func TestCancelFarmOrderGivesTheCustomerTheReason(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createAnsweredOrder()

	s.farm.CancelFarmOrder(order.ID, " Route coupée ").RequireSuccess()

	assert.Equal(t, new("Route coupée"), s.customer.GetOrder(order.ID).StatusNote)
}

func TestCancelFarmOrderRefundsAChargeInProgress(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createPayableOrder(api.HandoverModeFarm)
	s.server.PaymentGateway.AfterCharge = func() error {
		s.farm.CancelFarmOrder(order.ID, "Route coupée").RequireSuccess()
		return nil
	}

	result := testserver.Decode[api.PaymentResult](s.customer.PayOrder(order, testserver.ApprovedCard))

	assert.Equal(t, api.OrderStatusRefunded, result.Order.Status)
}

func TestCancelFarmOrderRejectsACompletedOrder(t *testing.T) {
	s := createFarmScenario(t)

	response := s.farm.CancelFarmOrder(s.createCompletedOrder(api.HandoverModeFarm).ID, "Route coupée")

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestFarmOrderListsTheActionsOfEachParty(t *testing.T) {
	type actions = []api.OrderAction
	s := createFarmScenario(t)
	for name, testCase := range map[string]struct {
		order                                          api.Order
		expectedCustomerActions, expectedFarmerActions actions
	}{
		"requested":       {s.createRequest(), actions{"cancel"}, actions{"answer"}},
		"answered":        {s.createAnsweredOrder(), actions{"chooseHandover", "cancel"}, actions{"cancelSale"}},
		"handover chosen": {s.createPayableOrder("farm"), actions{"chooseHandover", "pay", "cancel"}, actions{"cancelSale"}},
		"paid":            {s.createPaidOrder("farm"), actions{"reportProblem"}, actions{"complete", "cancelSale"}},
	} {
		assert.Equal(t, testCase.expectedCustomerActions, s.customer.GetOrder(testCase.order.ID).AllowedActions, name)
		assert.Equal(t, testCase.expectedFarmerActions, s.farm.GetOrder(testCase.order.ID).AllowedActions, name)
	}
}
