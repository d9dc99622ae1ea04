package orders_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

func getCustomerImpact(customer *testserver.Client) api.CustomerImpact {
	return testserver.Decode[api.CustomerImpact](customer.Get("/me/impact"))
}

func getShopImpact(shop *testserver.Client) api.ShopImpact {
	return testserver.Decode[api.ShopImpact](shop.Get("/pro/impact"))
}

// collectThreeBaskets collects one order of 6.50 € and one of 12.60 €, together worth 30.00 €.
func (s surplusScenario) collectThreeBaskets() {
	s.createCollectedOrder()
	hold := testserver.Decode[api.Order](s.customer.ReserveBasket(s.basket.ID, 2))
	s.shop.ValidatePickup(*s.payOrder(hold, testserver.ApprovedCard).Order.PickupCode).RequireSuccess()
}

func (s surplusScenario) createDisputedOrder() api.Order {
	order := s.createCollectedOrder()
	s.customer.OpenDispute(order.ID).RequireSuccess()
	return order
}

func TestCustomerImpactIsTheOriginalValueMinusTheTotalsPaid(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(3))

	s.collectThreeBaskets()

	assert.Equal(t, api.CustomerImpact{BasketCount: 3, SavedCents: 1090}, getCustomerImpact(s.customer))
}

func TestShopImpactExcludesServiceFees(t *testing.T) {
	s := createSurplusScenario(t, withQuantity(3))

	s.collectThreeBaskets()

	assert.Equal(t, api.ShopImpact{BasketCount: 3, RecoveredCents: 1800}, getShopImpact(s.shop))
}

func TestCustomerImpactIsNeverNegative(t *testing.T) {
	s := createSurplusScenario(t, func(input *api.BasketInput) { input.OriginalValueCents, input.PriceCents = 100, 70 })

	s.createCollectedOrder()

	assert.Equal(t, api.CustomerImpact{BasketCount: 1, SavedCents: 0}, getCustomerImpact(s.customer))
}

func TestImpactExcludesAnOrderThatIs(t *testing.T) {
	for name, createOrder := range map[string]func(surplusScenario){
		"held": func(s surplusScenario) { s.customer.CreateHold(s.basket.ID) },
		"paid": func(s surplusScenario) { s.customer.CreatePaidOrder(s.basket.ID) },
		"a no-show": func(s surplusScenario) {
			s.customer.CreatePaidOrder(s.basket.ID)
			s.server.Clock.Advance(clock.Day)
			s.server.RunJob("mark-no-shows")
		},
		"refunded after its pickup": func(s surplusScenario) {
			s.server.CreateAdministrator().RefundDispute(s.createDisputedOrder().ID).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			s := createSurplusScenario(t)

			createOrder(s)

			assert.Zero(t, getCustomerImpact(s.customer))
			assert.Zero(t, getShopImpact(s.shop))
		})
	}
}

func TestImpactExcludesTheOrdersOfOtherAccounts(t *testing.T) {
	s := createSurplusScenario(t)

	s.createCollectedOrder()

	assert.Zero(t, getCustomerImpact(s.server.CreateCustomer()))
	assert.Zero(t, getShopImpact(s.server.CreatePartner()))
}

func TestShopImpactDeductsAPartialRefundDownToZero(t *testing.T) {
	for refundAmount, expectedCents := range map[string]int{"2,00": 400, "6,20": 0} {
		t.Run(refundAmount, func(t *testing.T) {
			s := createSurplusScenario(t)

			s.server.CreateAdministrator().RefundDisputePartially(s.createDisputedOrder().ID, refundAmount).RequireSuccess()

			assert.Equal(t, api.ShopImpact{BasketCount: 1, RecoveredCents: expectedCents}, getShopImpact(s.shop))
		})
	}
}

func TestCustomerImpactDoesNotCountAPartialRefundAsASaving(t *testing.T) {
	s := createSurplusScenario(t)

	s.server.CreateAdministrator().RefundDisputePartially(s.createDisputedOrder().ID, "2,00").RequireSuccess()

	assert.Equal(t, api.CustomerImpact{BasketCount: 1, SavedCents: 350}, getCustomerImpact(s.customer))
}
