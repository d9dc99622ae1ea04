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

func TestHoldHasNoPickupCode(t *testing.T) {
	s := createSurplusScenario(t)

	assert.Nil(t, s.customer.CreateHold(s.basket.ID).PickupCode)
}

func TestHoldOfLastBasketMarksItSoldOut(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(1))

	s.customer.CreateHold(s.basket.ID)

	assert.Equal(t, api.BasketStatusSoldOut, s.getBasket().Status)
}

func TestHoldNeverOutlastsSlot(t *testing.T) {
	s := createSurplusScenario(t)
	s.server.Clock.Set(testserver.BuildTime(18, 55))

	order := s.customer.CreateHold(s.basket.ID)

	assert.Equal(t, testserver.BuildTime(19, 0), *order.ExpiresAt)
}

func TestReserveBasketRejectsEndedSlot(t *testing.T) {
	s := createSurplusScenario(t)
	s.server.Clock.Set(testserver.BuildTime(19, 0))

	s.customer.ReserveBasket(s.basket.ID, 1).RequireError(http.StatusConflict, "basket_unavailable")
}

func TestReserveBasketRejectsDraft(t *testing.T) {
	s := createSurplusScenario(t, func(input *api.BasketInput) { input.Status = api.BasketInputStatusDraft })

	s.customer.ReserveBasket(s.basket.ID, 1).RequireError(http.StatusNotFound, "not_found")
}

func TestReserveBasketRejectsZeroQuantity(t *testing.T) {
	s := createSurplusScenario(t)

	s.customer.ReserveBasket(s.basket.ID, 0).RequireFieldError("quantity", "too_small")
}

func TestReserveBasketRejectsQuantityAboveStock(t *testing.T) {
	s := createSurplusScenario(t)

	s.customer.ReserveBasket(s.basket.ID, 3).RequireError(http.StatusConflict, "sold_out")

	assert.Equal(t, 2, s.getBasket().Remaining)
}

func TestReserveBasketRejectsOwnBasket(t *testing.T) {
	s := createSurplusScenario(t)

	s.shop.ReserveBasket(s.basket.ID, 1).RequireError(http.StatusConflict, "own_offer")

	assert.Equal(t, 2, s.getBasket().Remaining)
}

func TestReservingAgainUpdatesSameHold(t *testing.T) {
	s := createSurplusScenario(t)
	hold := s.customer.CreateHold(s.basket.ID)

	order := testserver.Decode[api.Order](s.customer.ReserveBasket(s.basket.ID, 2))

	assert.Equal(t, hold.ID, order.ID)
	assert.Equal(t, api.Quote{SubtotalCents: 1200, ServiceFeeCents: 60, TotalCents: 1260}, order.Quote)
	assert.Equal(t, 0, s.getBasket().Remaining)
}

func TestReservingSmallerQuantityReturnsStock(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.ReserveBasket(s.basket.ID, 2).RequireSuccess()

	s.customer.ReserveBasket(s.basket.ID, 1).RequireSuccess()

	assert.Equal(t, 1, s.getBasket().Remaining)
}

func TestReservingAgainNeverExtendsHold(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Advance(9 * time.Minute)

	order := testserver.Decode[api.Order](s.customer.ReserveBasket(s.basket.ID, 2))

	assert.Equal(t, testserver.BuildTime(12, 10), *order.ExpiresAt)
}

func TestReservingAgainReplacesExpiredHoldBeforeJobRuns(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(1))
	expiredHold := s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Advance(10 * time.Minute)

	order := s.customer.CreateHold(s.basket.ID)

	assert.Equal(t, api.OrderStatusHeld, order.Status)
	assert.Equal(t, api.OrderStatusCancelled, s.getStatus(expiredHold))
}

func TestConcurrentReservationsOfOneCustomerCreateOneHold(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(10))

	statuses := testserver.CountConcurrentStatuses(8, func(int) *testserver.Response {
		return s.customer.ReserveBasket(s.basket.ID, 1)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statuses)
	assert.Equal(t, 9, s.getBasket().Remaining)
}

func (s surplusScenario) holdOtherBaskets(holdCount int) {
	for range holdCount {
		s.customer.CreateHold(s.shop.CreateBasket().ID)
	}
}

func TestReserveBasketRejectsFourthHold(t *testing.T) {
	s := createSurplusScenario(t)
	s.holdOtherBaskets(3)

	s.customer.ReserveBasket(s.basket.ID, 1).RequireError(http.StatusConflict, "too_many_holds")
}

func TestHoldLimitAllowsChangingThirdHold(t *testing.T) {
	s := createSurplusScenario(t)
	s.holdOtherBaskets(2)
	s.customer.CreateHold(s.basket.ID)

	s.customer.ReserveBasket(s.basket.ID, 2).RequireSuccess()
}

func TestHoldLimitIgnoresExpiredHolds(t *testing.T) {
	s := createSurplusScenario(t)
	s.holdOtherBaskets(3)
	s.server.Clock.Advance(10 * time.Minute)

	s.customer.ReserveBasket(s.basket.ID, 1).RequireSuccess()
}

func TestConcurrentReservationsNeverExceedHoldLimit(t *testing.T) {
	s := createSurplusScenario(t)
	var basketIDs []uuid.UUID
	for range 8 {
		basketIDs = append(basketIDs, s.shop.CreateBasket().ID)
	}

	statuses := testserver.CountConcurrentStatuses(8, func(index int) *testserver.Response {
		return s.customer.ReserveBasket(basketIDs[index], 1)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 5}, statuses)
}
