package orders_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/api"
)

func TestHandoverProposalSkipsClosedDays(t *testing.T) {
	s := createFarmScenario(t)
	s.farm.AddClosure(16, 16)

	offers := s.farm.GetHandoverProposal(s.createRequest().ID)

	assert.Equal(t, newJanuaryTime(23, 8), offers[0].Window.Start)
}

func TestHandoverProposalIgnoresClosureOfAnotherFarm(t *testing.T) {
	s := createFarmScenario(t)
	s.server.CreateFarm().AddClosure(16, 16)

	offers := s.farm.GetHandoverProposal(s.createRequest().ID)

	assert.Equal(t, newJanuaryTime(16, 8), offers[0].Window.Start)
}

func TestAnswerFarmRequestRejectsAWindowThatOverlapsAClosure(t *testing.T) {
	s := createFarmScenario(t)
	s.farm.AddClosure(14, 14)

	response := s.farm.AnswerFarmRequest(s.createRequest(), withFarmWindow(newJanuaryTime(13, 23), 2*time.Hour))

	response.RequireFieldError("offers.0.window.start", api.FieldErrorReasonClosed)
}

func TestAnswerFarmRequestAcceptsTheProposalAfterALongClosure(t *testing.T) {
	s := createFarmScenario(t)
	s.farm.AddClosure(13, 13+90)

	s.farm.AnswerFarmRequest(s.createRequest()).RequireSuccess()
}

func TestClosureCountsPaidAndAnsweredFarmOrders(t *testing.T) {
	s := createFarmScenario(t)
	s.createPaidOrder(api.HandoverModeFarm)
	s.createAnsweredOrder()
	s.createRequest()

	s.farm.AddClosure(16, 16)

	assert.Equal(t, 2, s.farm.ListClosures()[0].OrderCount)
}

func TestClosureKeepsAPaidOrder(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createPaidOrder(api.HandoverModeFarm)

	s.farm.AddClosure(16, 16)

	assert.Equal(t, api.OrderStatusPaid, s.customer.GetOrder(order.ID).Status)
}
