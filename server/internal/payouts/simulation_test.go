package payouts_test

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

// trackedOrder is the test's own record of a paid order. It uses nothing of the payout code.
type trackedOrder struct {
	api.Order
	partner       *testserver.Client
	isCompleted   bool
	refundedCents int
	// hasOpenDispute and isRefundable say which decisions an administrator can still take.
	hasOpenDispute bool
	isRefundable   bool
}

func (o trackedOrder) calculateEarnedCents() int {
	if !o.isCompleted {
		return 0
	}
	return max(0, o.Quote.SubtotalCents+o.Quote.HandoverFeeCents-o.refundedCents)
}

// calculatePlatformCents is all that remains of an order that was not completed. Of a completed one
// it is the service fee, which a refund reaches last.
func (o trackedOrder) calculatePlatformCents() int {
	remainingCents := o.Quote.TotalCents - o.refundedCents
	if !o.isCompleted {
		return remainingCents
	}
	return min(o.Quote.ServiceFeeCents, remainingCents)
}

// simulation applies random operations to a shop and a farm, through the API and the back office.
type simulation struct {
	scenario
	random  *rand.Rand
	farm    *testserver.Client
	product api.Product
	orders  []*trackedOrder
}

func newSimulation(t *testing.T, seed uint64) *simulation {
	s := newScenario(t)
	farm := s.server.CreateFarm()
	farm.OfferRelay(s.server.CreateRelayPoint())
	return &simulation{scenario: s, random: rand.New(rand.NewPCG(seed, 0)), farm: farm, product: farm.CreateProduct()}
}

func (s *simulation) drawBool(percent int) bool {
	return s.random.IntN(100) < percent
}

// runStep skips the payout job most of the time, so that runs have missed weeks to catch up on.
func (s *simulation) runStep() {
	s.server.Clock.Set(s.server.Clock.Now().AddDate(0, 0, s.random.IntN(3)))
	s.server.RunJob("mark-no-shows")
	s.applyRandomOutcome(s.createRandomOrder())
	for _, order := range s.orders {
		if order.isRefundable && s.drawBool(15) {
			s.applyRandomDecision(order)
		}
	}
	if s.drawBool(30) {
		s.server.RunJob("create-payouts")
	}
}

func (s *simulation) createRandomOrder() *trackedOrder {
	order := &trackedOrder{partner: s.shop}
	if s.drawBool(50) {
		order.Order = s.createPaidOrder(func(input *api.BasketInput) {
			input.OriginalValueCents, input.PriceCents = 5000, 100+s.random.IntN(3400)
		})
	} else {
		mode := []api.HandoverMode{api.HandoverModeFarm, api.HandoverModeRelay}[s.random.IntN(2)]
		line := testserver.NewRequestLine(s.product, 500*(1+s.random.IntN(20)))
		order.partner, order.Order = s.farm, s.customer.CreatePaidFarmOrder(s.farm, mode, line)
	}
	s.orders = append(s.orders, order)
	return order
}

func (s *simulation) applyRandomOutcome(order *trackedOrder) {
	if s.drawBool(15) {
		s.cancelOrder(order)
		return
	}
	if order.isCompleted = s.drawBool(85); order.isCompleted {
		order.partner.ValidatePickup(*order.PickupCode).RequireSuccess()
	}
	if s.drawBool(60) {
		s.customer.OpenDispute(order.ID).RequireSuccess()
		order.hasOpenDispute, order.isRefundable = true, true
	}
}

func (s *simulation) cancelOrder(order *trackedOrder) {
	if order.partner == s.farm {
		s.farm.CancelFarmOrder(order.ID, "Route coupée").RequireSuccess()
	} else {
		s.customer.CancelOrder(order.ID).RequireSuccess()
	}
	order.refundedCents = order.Quote.TotalCents
}

func (s *simulation) applyRandomDecision(order *trackedOrder) {
	switch remainingCents := order.Quote.TotalCents - order.refundedCents; {
	case order.hasOpenDispute && s.drawBool(15):
		s.rejectDispute(order)
		return
	case s.drawBool(20):
		s.server.CreateAdministrator().RefundDispute(order.ID).RequireSuccess()
		order.refundedCents += remainingCents
	default:
		amountCents := 1 + s.random.IntN(remainingCents)/2
		s.refundPartially(order.Order, fmt.Sprintf("%d,%02d", amountCents/100, amountCents%100))
		order.refundedCents += amountCents
	}
	order.hasOpenDispute, order.isRefundable = false, order.refundedCents < order.Quote.TotalCents
}

func (s *simulation) rejectDispute(order *trackedOrder) {
	s.server.CreateAdministrator().RejectDispute(order.ID).RequireSuccess()
	order.hasOpenDispute, order.isRefundable = false, false
}

// settleAllOrders closes the open disputes and runs the job once every order is due.
func (s *simulation) settleAllOrders() {
	for _, order := range s.orders {
		if order.hasOpenDispute {
			s.rejectDispute(order)
		}
	}
	s.server.Clock.Advance(2 * clock.Week)
	s.server.RunJob("create-payouts")
}
