package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestAnswerFarmRequestDerivesTheStatusFromTheQuantities(t *testing.T) {
	for expectedStatus, quantities := range map[api.OrderStatus][]int{
		api.OrderStatusAccepted: {3000, 2000},
		api.OrderStatusPartial:  {3000, 0},
		api.OrderStatusDeclined: {0, 0},
	} {
		t.Run(string(expectedStatus), func(t *testing.T) {
			s := createFarmScenario(t)

			order := testserver.Decode[api.Order](s.farm.AnswerFarmRequest(s.createTwoLineRequest(), withAcceptedQuantities(quantities...)))

			assert.Equal(t, expectedStatus, order.Status)
		})
	}
}

func TestAnswerFarmRequestQuotesAnyAcceptedWeight(t *testing.T) {
	s := createFarmScenario(t)

	order := s.createAnsweredOrder(withAcceptedQuantities(2345))

	assert.Equal(t, api.Quote{SubtotalCents: 844, ServiceFeeCents: 50, TotalCents: 894}, order.Quote)
}

func TestAnswerFarmRequestKeepsThePriceOfTheRequest(t *testing.T) {
	s := createFarmScenario(t)
	product := s.farm.CreateProduct(withUnitPrice(350))
	request := s.customer.CreateFarmRequest(s.farm, testserver.NewRequestLine(product, 2000))
	s.farm.UpdateProduct(product.ID, withUnitPrice(500)).RequireSuccess()

	order := testserver.Decode[api.Order](s.farm.AnswerFarmRequest(request))

	assert.Equal(t, 700, order.Farm.Lines[0].TotalCents)
}

func TestAnswerFarmRequestDropsARefusedProductFromTheTitle(t *testing.T) {
	s := createFarmScenario(t)

	order := testserver.Decode[api.Order](s.farm.AnswerFarmRequest(s.createTwoLineRequest(), withAcceptedQuantities(0, 2000)))

	assert.Equal(t, "Ananas", order.Title)
}

func TestAnswerFarmRequestRejectsInvalidInput(t *testing.T) {
	for name, testCase := range map[string]struct {
		override       func(*api.FarmAnswerInput)
		expectedField  string
		expectedReason api.FieldErrorReason
	}{
		"more than requested": {withAcceptedQuantities(3001), "lines.0.quantityThousandths", "too_large"},
		"half a piece":        {withAcceptedQuantities(3000, 1500), "lines.1.quantityThousandths", "invalid"},
		"missing line":        {func(input *api.FarmAnswerInput) { input.Lines = input.Lines[:1] }, "lines", "too_small"},
		"repeated line":       {func(input *api.FarmAnswerInput) { input.Lines[1] = input.Lines[0] }, "lines.1.productId", "invalid"},
		"no offer":            {func(input *api.FarmAnswerInput) { input.Offers = input.Offers[:0] }, "offers", "required"},
		"repeated offer":      {func(input *api.FarmAnswerInput) { input.Offers[1] = input.Offers[0] }, "offers.1.optionId", "invalid"},
		"started window":      {withFarmWindow(newJanuaryTime(12, 12), time.Hour), "offers.0.window.start", "in_past"},
		"distant window":      {withFarmWindow(newJanuaryTime(12+61, 12), time.Hour), "offers.0.window.start", "too_far_ahead"},
		"empty window":        {withFarmWindow(newJanuaryTime(16, 8), 0), "offers.0.window.end", "before_start"},
		"25-hour window":      {withFarmWindow(newJanuaryTime(16, 8), 25*time.Hour), "offers.0.window.end", "too_large"},
	} {
		t.Run(name, func(t *testing.T) {
			s := createFarmScenario(t)
			request := s.createTwoLineRequest()

			s.farm.AnswerFarmRequest(request, testCase.override).RequireFieldError(testCase.expectedField, testCase.expectedReason)

			assert.Equal(t, request, s.customer.GetOrder(request.ID))
		})
	}
}

func TestAnswerFarmRequestAppliesOneOfConcurrentAnswers(t *testing.T) {
	s := createFarmScenario(t)
	request := s.createRequest()

	statusCounts := testserver.CountConcurrentStatuses(4, func(int) *testserver.Response { return s.farm.AnswerFarmRequest(request) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, statusCounts)
}

func TestAnswerFarmRequestRejectsACancelledRequest(t *testing.T) {
	s := createFarmScenario(t)
	request := s.createRequest()
	s.customer.CancelOrder(request.ID).RequireSuccess()

	response := s.farm.AnswerFarmRequest(request)

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestAnswerFarmRequestPreselectsNoneOfSeveralOffers(t *testing.T) {
	s := createFarmScenario(t)

	assert.Nil(t, s.createAnsweredOrder().Handover)
}

func TestAnswerFarmRequestDoesNotPreselectALoneRelayPoint(t *testing.T) {
	s := createFarmScenario(t)

	assert.Nil(t, s.createAnsweredOrder(withOnlyOffer(1)).Handover)
}

func TestAnswerFarmRequestPreselectsALoneFarmPickup(t *testing.T) {
	s := createFarmScenario(t)

	assert.Equal(t, api.HandoverModeFarm, s.createAnsweredOrder(withOnlyOffer(0)).Handover.Mode)
}
