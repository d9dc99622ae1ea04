package orders_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

func withClientID(clientID uuid.UUID) func(*api.FarmAnswerInput) {
	return func(input *api.FarmAnswerInput) { input.ClientID = clientID }
}

func (s farmScenario) sendCompletion(orderID, clientID uuid.UUID) *testserver.Response {
	return s.farm.Post("/pro/farm-orders/"+orderID.String()+"/complete", api.FarmCompletionInput{ClientID: clientID})
}

func listProposals(farm *testserver.Client, query string) api.HandoverProposalPage {
	return testserver.Decode[api.HandoverProposalPage](farm.Get("/pro/handover-proposals" + query))
}

func TestRepeatedAnswerReturnsTheCurrentOrder(t *testing.T) {
	s := createFarmScenario(t)
	clientID := uuid.New()
	order := s.createAnsweredOrder(withClientID(clientID))
	s.customer.CancelOrder(order.ID).RequireSuccess()

	order = testserver.Decode[api.Order](s.farm.AnswerFarmRequest(order, withClientID(clientID)))

	assert.Equal(t, api.OrderStatusCancelled, order.Status)
}

func TestRepeatedAnswerSucceedsPastTheDeadline(t *testing.T) {
	s := createFarmScenario(t)
	clientID := uuid.New()
	order := s.createAnsweredOrder(withClientID(clientID))

	s.server.Clock.Advance(3 * clock.Day)

	s.farm.AnswerFarmRequest(order, withClientID(clientID)).RequireSuccess()
}

func TestRejectedCompletionIsRejectedAgainWhenRepeated(t *testing.T) {
	s := createFarmScenario(t)
	order, clientID := s.createPaidOrder(api.HandoverModeFarm), uuid.New()
	s.farm.CancelFarmOrder(order.ID, "Route coupée").RequireSuccess()
	s.sendCompletion(order.ID, clientID)

	response := s.sendCompletion(order.ID, clientID)

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestCompletionWithAnotherClientIDIsAConflict(t *testing.T) {
	s := createFarmScenario(t)

	response := s.sendCompletion(s.createCompletedOrder(api.HandoverModeFarm).ID, uuid.New())

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestParallelRepeatsOfACompletionNotifyTheCustomerOnce(t *testing.T) {
	s := createFarmScenario(t)
	order, clientID := s.createPaidOrder(api.HandoverModeRelay), uuid.New()
	previousPushCount := len(s.customer.ReceivePushes())

	responses := make([]*testserver.Response, 5)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = s.sendCompletion(order.ID, clientID) })
	}
	group.Wait()

	for _, response := range responses {
		response.RequireSuccess()
	}
	assert.Len(t, s.customer.ReceivePushes(), previousPushCount+1)
}

func TestListHandoverProposalsMatchesTheProposalOfEachRequest(t *testing.T) {
	s := createFarmScenario(t)
	kourouRequest := s.createRequest()
	s.moveCustomerToKourou()
	cayenneRequest := s.server.CreateCustomer().CreateFarmRequest(s.farm, testserver.NewRequestLine(s.product, 1000))

	assert.ElementsMatch(t, []api.HandoverProposal{
		{OrderID: kourouRequest.ID, Offers: s.farm.GetHandoverProposal(kourouRequest.ID)},
		{OrderID: cayenneRequest.ID, Offers: s.farm.GetHandoverProposal(cayenneRequest.ID)},
	}, listProposals(s.farm, "").Items)
}

func TestListHandoverProposalsContinuesFromItsCursor(t *testing.T) {
	s := createFarmScenario(t)
	expectedOrderIDs := []uuid.UUID{s.createRequest().ID, s.createRequest().ID}

	firstPage := listProposals(s.farm, "?limit=1")
	secondPage := listProposals(s.farm, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.ElementsMatch(t, expectedOrderIDs, []uuid.UUID{firstPage.Items[0].OrderID, secondPage.Items[0].OrderID})
}

func TestListHandoverProposalsHidesTheRequestsOfAnotherFarm(t *testing.T) {
	s := createFarmScenario(t)

	s.createRequest()

	assert.Empty(t, listProposals(s.server.CreateFarm(), "").Items)
}
