package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func collectOfferModes(offers []api.HandoverOffer) (modes []api.HandoverMode) {
	for _, offer := range offers {
		modes = append(modes, offer.Mode)
	}
	return modes
}

// createPreOrder requests aubergines and a product that is available from Wednesday 20 January.
func (s farmScenario) createPreOrder() api.Order {
	product := s.farm.CreateProduct(func(input *api.ProductInput) {
		input.AvailableFrom = &types.Date{Time: newJanuaryTime(20, 0)}
	})
	return s.customer.CreateFarmRequest(s.farm, testserver.NewRequestLine(s.product, 1000), testserver.NewRequestLine(product, 1000))
}

func TestHandoverProposalPrefillsTheNextWeeklyWindow(t *testing.T) {
	s := createFarmScenario(t)

	offers := s.farm.GetHandoverProposal(s.createRequest().ID)

	assert.Equal(t, api.TimeWindow{Start: newJanuaryTime(16, 8), End: newJanuaryTime(16, 12)}, offers[0].Window)
}

func TestHandoverProposalSkipsAWindowThatStartsWithinTwoHours(t *testing.T) {
	s := createFarmScenario(t)
	s.server.Clock.Set(newJanuaryTime(16, 7))

	offers := s.farm.GetHandoverProposal(s.createRequest().ID)

	assert.Equal(t, newJanuaryTime(23, 8), offers[0].Window.Start)
}

func TestHandoverProposalWaitsForAPreOrderedProduct(t *testing.T) {
	s := createFarmScenario(t)

	offers := s.farm.GetHandoverProposal(s.createPreOrder().ID)

	assert.Equal(t, newJanuaryTime(23, 8), offers[0].Window.Start)
}

func TestHandoverProposalOffersDeliveryInAServedMunicipality(t *testing.T) {
	s := createFarmScenario(t)

	offers := s.farm.GetHandoverProposal(s.createRequest().ID)

	assert.Equal(t, []api.HandoverMode{"farm", "relay", "delivery"}, collectOfferModes(offers))
}

func TestHandoverProposalOffersNoDeliveryInAnotherMunicipality(t *testing.T) {
	s := createFarmScenario(t)
	s.moveCustomerToKourou()

	offers := s.farm.GetHandoverProposal(s.createRequest().ID)

	assert.Equal(t, []api.HandoverMode{"farm", "relay"}, collectOfferModes(offers))
}

func TestHandoverProposalHidesTheOrderOfAnotherFarm(t *testing.T) {
	s := createFarmScenario(t)

	response := s.server.CreateFarm().Get("/pro/farm-orders/" + s.createRequest().ID.String() + "/handover-proposal")

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAnswerFarmRequestStoresAnEditedWindow(t *testing.T) {
	s := createFarmScenario(t)

	order := s.createAnsweredOrder(withFarmWindow(newJanuaryTime(13, 16), 2*time.Hour))

	assert.Equal(t, api.TimeWindow{Start: newJanuaryTime(13, 16), End: newJanuaryTime(13, 18)}, order.Farm.Offers[0].Window)
}

func TestAnswerFarmRequestRejectsAWindowBeforeAProductIsAvailable(t *testing.T) {
	s := createFarmScenario(t)

	response := s.farm.AnswerFarmRequest(s.createPreOrder(), withFarmWindow(newJanuaryTime(19, 23), time.Hour))

	response.RequireFieldError("offers.0.window.start", api.FieldErrorReasonBeforeAvailability)
}

func TestAnswerFarmRequestIgnoresTheAvailabilityOfARefusedProduct(t *testing.T) {
	s := createFarmScenario(t)

	response := s.farm.AnswerFarmRequest(s.createPreOrder(), withAcceptedQuantities(1000, 0), withFarmWindow(newJanuaryTime(16, 8), time.Hour))

	response.RequireSuccess()
}

func TestAnswerFarmRequestRejectsAnUnknownOption(t *testing.T) {
	s := createFarmScenario(t)

	response := s.farm.AnswerFarmRequest(s.createRequest(), func(input *api.FarmAnswerInput) { input.Offers[0].OptionID = uuid.New() })

	response.RequireError(http.StatusConflict, api.ErrorCodeHandoverUnavailable)
}
