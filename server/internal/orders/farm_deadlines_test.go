package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// runExpiryAt runs the expiry job at a time, and returns the order afterwards.
func (s farmScenario) runExpiryAt(now time.Time, order api.Order) api.Order {
	s.server.Clock.Set(now)
	s.server.RunJob("expire-unpaid-orders")
	return s.customer.GetOrder(order.ID)
}

func TestFarmRequestStaysOpenUntil48Hours(t *testing.T) {
	s := createFarmScenario(t)

	order := s.runExpiryAt(newJanuaryTime(14, 12).Add(-time.Second), s.createRequest())

	assert.Equal(t, api.OrderStatusRequested, order.Status)
}

func TestFarmRequestIsDeclinedAfter48HoursWithoutAnswer(t *testing.T) {
	s := createFarmScenario(t)

	order := s.runExpiryAt(newJanuaryTime(14, 12), s.createRequest())

	assert.Equal(t, api.OrderStatusDeclined, order.Status)
	assert.Equal(t, new(api.OrderStatusReasonNoAnswer), order.StatusReason)
}

func TestOverdueFarmRequestCannotBeAnsweredBeforeTheJobRuns(t *testing.T) {
	s := createFarmScenario(t)
	request := s.createRequest()
	s.server.Clock.Advance(48 * time.Hour)

	response := s.farm.AnswerFarmRequest(request)

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestFarmPaymentDeadlineIs48HoursAfterTheAnswer(t *testing.T) {
	s := createFarmScenario(t)
	request := s.createRequest()
	s.server.Clock.Set(newJanuaryTime(13, 9))

	order := testserver.Decode[api.Order](s.farm.AnswerFarmRequest(request))

	assert.Equal(t, newJanuaryTime(15, 9), *order.ExpiresAt)
}

func TestFarmPaymentDeadlineIsAtMostTheStartOfTheLastWindow(t *testing.T) {
	s := createFarmScenario(t)
	s.server.Clock.Set(newJanuaryTime(15, 12))

	order := s.createAnsweredOrder()

	assert.Equal(t, newJanuaryTime(16, 14), *order.ExpiresAt)
}

func TestUnpaidFarmOrderIsCancelledAtItsDeadline(t *testing.T) {
	s := createFarmScenario(t)

	order := s.runExpiryAt(newJanuaryTime(14, 12), s.createAnsweredOrder())

	assert.Equal(t, api.OrderStatusCancelled, order.Status)
	assert.Equal(t, new(api.OrderStatusReasonPaymentExpired), order.StatusReason)
}

func TestPaidFarmOrderStaysOpenAfterItsWindow(t *testing.T) {
	s := createFarmScenario(t)
	order := s.runExpiryAt(newJanuaryTime(25, 12), s.createPaidOrder(api.HandoverModeFarm))

	s.server.RunJob("mark-no-shows")

	assert.Equal(t, api.OrderStatusPaid, s.customer.GetOrder(order.ID).Status)
}
