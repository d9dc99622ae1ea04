package orders_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// surplusScenario is a shop with a published basket, and a customer.
type surplusScenario struct {
	server   *testserver.Server
	shop     *testserver.Client
	customer *testserver.Client
	basket   api.ShopBasket
}

func createSurplusScenario(t *testing.T, overrides ...func(*api.BasketInput)) surplusScenario {
	server := testserver.New(t)
	shop := server.CreatePartner()
	return surplusScenario{server, shop, server.CreateCustomer(), shop.CreateBasket(overrides...)}
}

func withQuantity(quantity int) func(*api.BasketInput) {
	return func(input *api.BasketInput) { input.Quantity = quantity }
}

func TestReserveBasketDecrementsStock(t *testing.T) {
	s := createSurplusScenario(t)

	s.customer.CreateHold(s.basket.ID)

	assert.Equal(t, 1, s.customer.GetBasket(s.basket.ID).Remaining)
}

func TestReserveBasketQuotesEveryFee(t *testing.T) {
	s := createSurplusScenario(t)

	order := s.customer.CreateHold(s.basket.ID)

	assert.Equal(t, api.Quote{SubtotalCents: 600, ServiceFeeCents: 50, TotalCents: 650}, order.Quote)
}

func TestReserveBasketHoldsForTenMinutes(t *testing.T) {
	s := createSurplusScenario(t)

	order := s.customer.CreateHold(s.basket.ID)

	assert.Equal(t, testserver.StartTime.Add(10*time.Minute), *order.ExpiresAt)
}

func TestReserveBasketRejectsSoldOutBasket(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(1))
	s.server.CreateCustomer().CreateHold(s.basket.ID)

	s.customer.ReserveBasket(s.basket.ID, 1).RequireError(http.StatusConflict, "sold_out")
}

func TestReserveBasketRejectsMoreThanFiveBaskets(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(10))

	violation := s.customer.ReserveBasket(s.basket.ID, 6).RequireFieldError("quantity", "too_large")

	assert.Equal(t, 5, *violation.Limit)
}

func TestConcurrentCheckoutsNeverOversell(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(5))
	var customers []*testserver.Client
	for range 50 {
		customers = append(customers, s.server.CreateCustomer())
	}

	var soldOutCount atomic.Int32
	var group sync.WaitGroup
	for _, customer := range customers {
		group.Go(func() {
			response := customer.ReserveBasket(s.basket.ID, 1)
			if response.Status != http.StatusCreated {
				response.RequireError(http.StatusConflict, "sold_out")
				soldOutCount.Add(1)
				return
			}
			customer.PayOrder(testserver.Decode[api.Order](response), testserver.ApprovedCard).RequireSuccess()
		})
	}
	group.Wait()

	assert.EqualValues(t, 45, soldOutCount.Load())
	assert.Equal(t, 5, s.server.GetLedger().ChargeCount)
	assert.Equal(t, 5, testserver.Decode[api.ShopDashboard](s.shop.Get("/pro/shop-dashboard")).ToHandOverCount)
}
