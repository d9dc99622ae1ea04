package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestChooseHandoverAddsTheFeeOfTheModeWithoutAServiceFeeOnIt(t *testing.T) {
	for mode, expectedQuote := range map[api.HandoverMode]api.Quote{
		api.HandoverModeFarm:     {SubtotalCents: 1080, HandoverFeeCents: 0, ServiceFeeCents: 54, TotalCents: 1134},
		api.HandoverModeRelay:    {SubtotalCents: 1080, HandoverFeeCents: 200, ServiceFeeCents: 54, TotalCents: 1334},
		api.HandoverModeDelivery: {SubtotalCents: 1080, HandoverFeeCents: 500, ServiceFeeCents: 54, TotalCents: 1634},
	} {
		t.Run(string(mode), func(t *testing.T) {
			assert.Equal(t, expectedQuote, createFarmScenario(t).createPayableOrder(mode).Quote)
		})
	}
}

func TestChooseHandoverKeepsTheFeeOfTheAnswer(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createAnsweredOrder()
	s.farm.OfferDelivery(900, "97302")

	order = testserver.Decode[api.Order](s.customer.ChooseHandover(order, api.HandoverModeDelivery))

	assert.Equal(t, 500, order.Quote.HandoverFeeCents)
}

func TestChooseHandoverGivesTheFarmerTheDeliveryDetails(t *testing.T) {
	s := createFarmScenario(t)

	order := s.farm.GetOrder(s.createPayableOrder(api.HandoverModeDelivery).ID)

	assert.Equal(t, "8 rue Lalouette", order.Location.Address)
	assert.Equal(t, "97302", order.Location.MunicipalityCode)
	assert.Equal(t, "Portail bleu", *order.Handover.Landmark)
	assert.Equal(t, "+594 694 20 12 34", *order.Handover.PhoneNumber)
}

func TestChooseHandoverErasesTheDeliveryDetailsForAnotherMode(t *testing.T) {
	s := createFarmScenario(t)

	order := testserver.Decode[api.Order](s.customer.ChooseHandover(s.createPayableOrder(api.HandoverModeDelivery), api.HandoverModeFarm))

	assert.Equal(t, "Bourg de Cacao", order.Location.Address)
	assert.Nil(t, order.Handover.PhoneNumber)
}

func TestChooseHandoverRequiresEveryDeliveryField(t *testing.T) {
	s := createFarmScenario(t)

	response := s.customer.ChooseHandover(s.createAnsweredOrder(), api.HandoverModeDelivery, func(input *api.HandoverChoiceInput) {
		input.Delivery = &api.DeliveryInput{Address: " ", PhoneNumber: "0694"}
	})

	response.RequireFieldError("delivery.address", api.FieldErrorReasonRequired)
	response.RequireFieldError("delivery.landmark", api.FieldErrorReasonRequired)
	response.RequireFieldError("delivery.phoneNumber", api.FieldErrorReasonNotMobileNumber)
}

func TestChooseHandoverRejectsDeliveryAfterTheCustomerMoved(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createAnsweredOrder()
	s.moveCustomerToKourou()

	response := s.customer.ChooseHandover(order, api.HandoverModeDelivery)

	response.RequireError(http.StatusConflict, api.ErrorCodeHandoverUnavailable)
}

func TestChooseHandoverRejectsAWindowThatHasStarted(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createAnsweredOrder(withFarmWindow(newJanuaryTime(13, 8), time.Hour))
	s.server.Clock.Set(newJanuaryTime(13, 8))

	response := s.customer.ChooseHandover(order, api.HandoverModeFarm)

	response.RequireError(http.StatusConflict, api.ErrorCodeHandoverUnavailable)
}

func TestChooseHandoverIsRefusedWhileAPaymentIsPending(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createPayableOrder(api.HandoverModeFarm)
	s.customer.PayOrder(order, testserver.TimeoutCard).RequireSuccess()

	response := s.customer.ChooseHandover(order, api.HandoverModeDelivery)

	response.RequireError(http.StatusConflict, api.ErrorCodePaymentPending)
}

func TestChooseHandoverIsRefusedAfterPayment(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createPayableOrder(api.HandoverModeFarm)
	s.customer.PayOrder(order, testserver.ApprovedCard).RequireSuccess()

	response := s.customer.ChooseHandover(order, api.HandoverModeDelivery)

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestChooseHandoverIsTheCustomersAlone(t *testing.T) {
	s := createFarmScenario(t)

	response := s.farm.ChooseHandover(s.createAnsweredOrder(), api.HandoverModeDelivery)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestChooseHandoverRejectsASurplusOrder(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)

	response := s.customer.Put("/farm-orders/"+hold.ID.String()+"/handover", api.HandoverChoiceInput{OptionID: uuid.New()})

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}
