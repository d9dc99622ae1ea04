package orders_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/fakes"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestPayOrderChargesTheSumOfRoundedFarmLines(t *testing.T) {
	s := createFarmScenario(t)

	order := s.customer.CreatePaidFarmOrder(s.farm, api.HandoverModeFarm,
		testserver.NewRequestLine(s.farm.CreateProduct(withUnitPrice(330)), 1250),
		testserver.NewRequestLine(s.farm.CreateProduct(withUnitPrice(470)), 750))

	assert.Equal(t, api.Quote{SubtotalCents: 413 + 353, ServiceFeeCents: 50, TotalCents: 816}, order.Quote)
	assert.Equal(t, fakes.Ledger{ChargeCount: 1, ChargedCents: 816}, s.server.GetLedger())
}

func TestPayOrderGivesTheFarmCodeToTheCustomerOnly(t *testing.T) {
	s := createFarmScenario(t)

	order := s.createPaidOrder(api.HandoverModeFarm)

	assert.Regexp(t, `^\d{6}$`, *order.PickupCode)
	assert.Nil(t, s.farm.GetOrder(order.ID).PickupCode)
}

func TestPayOrderRejectsAnUnansweredFarmRequest(t *testing.T) {
	s := createFarmScenario(t)

	response := s.customer.PayOrder(s.createRequest(), testserver.ApprovedCard)

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestPayOrderRequiresAChosenHandover(t *testing.T) {
	s := createFarmScenario(t)

	response := s.customer.PayOrder(s.createAnsweredOrder(), testserver.ApprovedCard)

	response.RequireError(http.StatusConflict, api.ErrorCodeHandoverRequired)
}

func TestPayOrderRejectsTheTotalOfAPreviousHandover(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createPayableOrder(api.HandoverModeFarm)
	s.customer.ChooseHandover(order, api.HandoverModeDelivery).RequireSuccess()

	response := s.customer.PayOrder(order, testserver.ApprovedCard)

	response.RequireError(http.StatusConflict, api.ErrorCodeTotalMismatch)
}

// createOrderForWednesday chooses farm pickup on 13 January from 08:00 to 09:00, before the deadline.
func (s farmScenario) createOrderForWednesday() api.Order {
	order := s.createAnsweredOrder(withFarmWindow(newJanuaryTime(13, 8), time.Hour))
	return testserver.Decode[api.Order](s.customer.ChooseHandover(order, api.HandoverModeFarm))
}

func TestPayOrderRejectsAHandoverWindowThatHasStarted(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createOrderForWednesday()
	s.server.Clock.Set(newJanuaryTime(13, 8))

	response := s.customer.PayOrder(order, testserver.ApprovedCard)

	response.RequireError(http.StatusConflict, api.ErrorCodeHandoverUnavailable)
}

func TestReconcilePaymentsRefundsAFarmChargeFoundAfterItsWindow(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createOrderForWednesday()
	s.server.PaymentGateway.AfterCharge = func() error { return errors.New("response lost") }
	s.customer.PayOrder(order, testserver.ApprovedCard).RequireSuccess()
	s.server.Clock.Set(newJanuaryTime(13, 10))

	s.server.RunJob("reconcile-payments")

	assert.Equal(t, api.OrderStatusRefunded, s.customer.GetOrder(order.ID).Status)
}

func TestDeclinedCardLeavesAFarmOrderUnchanged(t *testing.T) {
	s := createFarmScenario(t)
	order := s.createPayableOrder(api.HandoverModeRelay)

	s.customer.PayOrder(order, testserver.DeclinedCard).RequireSuccess()

	assert.Equal(t, order, s.customer.GetOrder(order.ID))
}
