package payouts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/payouts"
)

func TestDisputedOrderWaitsForTheDecision(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrder()
	disputedOrder := s.createCollectedOrder()
	s.customer.OpenDispute(disputedOrder.ID).RequireSuccess()

	s.runJobOn(20)
	s.server.CreateAdministrator().RejectDispute(disputedOrder.ID).RequireSuccess()
	s.runJobOn(21)
	assert.Equal(t, map[string]int{"2027-01-11": 600}, listAmountsByWeek(s.shop))

	s.runJobOn(27)
	assert.Equal(t, map[string]int{"2027-01-11": 600, "2027-01-18": 600}, listAmountsByWeek(s.shop))
}

func TestRefundBeforeThePayoutReducesTheSale(t *testing.T) {
	s := newScenario(t)
	s.createPartlyRefundedOrder("2,00")

	s.runJobOn(20)

	assert.Equal(t, map[string]int{"2027-01-11": 400}, listAmountsByWeek(s.shop))
}

func TestOrderRefundedBeforeThePayoutTakesNothingFromOtherOrders(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrder()
	s.server.CreateAdministrator().RefundDispute(s.createPartlyRefundedOrder("1,00").ID).RequireSuccess()

	s.runJobOn(20)

	assert.Equal(t, map[string]int{"2027-01-11": 600}, listAmountsByWeek(s.shop))
}

func TestLaterRefundReducesOnlyTheNextPayout(t *testing.T) {
	s := newScenario(t)
	order := s.createPartlyRefundedOrder("1,00")
	s.runJobOn(20)
	s.createCollectedOrderOn(21)
	s.createCollectedOrderOn(26)

	s.refundPartially(order, "2,00")
	s.runJobOn(27)
	s.runJobOn(34)

	assert.Equal(t, map[string]int{"2027-01-11": 500, "2027-01-18": 400, "2027-01-25": 600}, listAmountsByWeek(s.shop))
}

func TestDeductionNeverExceedsWhatWasPaidOut(t *testing.T) {
	s := newScenario(t)
	order := s.createPartlyRefundedOrder("1,00")
	s.runJobOn(20)
	s.createCollectedOrderOn(21)

	s.refundPartially(order, "5,50")
	s.runJobOn(27)

	assert.Equal(t, map[string]int{"2027-01-11": 500, "2027-01-18": 600 - 500}, listAmountsByWeek(s.shop))
}

func TestNegativeBalanceCarriesOver(t *testing.T) {
	s := newScenario(t)
	order := s.createPartlyRefundedOrder("1,00")
	s.runJobOn(20)
	s.refundPartially(order, "5,00")
	s.createCollectedOrder(func(input *api.BasketInput) { input.PriceCents = 300 })

	s.runJobOn(27)
	s.createCollectedOrderOn(28)
	s.runJobOn(34)

	assert.Equal(t, map[string]int{"2027-01-11": 500, "2027-01-25": -500 + 300 + 600}, listAmountsByWeek(s.shop))
}

func TestRefundDuringTheJobIsDeductedExactlyOnce(t *testing.T) {
	s := newScenario(t)
	order := s.createPartlyRefundedOrder("1,00")
	s.createCollectedOrderOn(20)
	administrator := s.server.CreateAdministrator()

	testserver.RunConcurrently(
		func() { administrator.RefundDisputePartially(order.ID, "2,00").RequireSuccess() },
		func() { s.server.RunJob("create-payouts") },
	)
	s.runJobOn(27)

	amounts := listAmountsByWeek(s.shop)
	assert.Equal(t, 300+600, amounts["2027-01-11"]+amounts["2027-01-18"])
}

func TestPayoutsAreOutstandingFromCompletionUntilSent(t *testing.T) {
	s := newScenario(t)
	hasOutstandingPayouts := func() bool {
		isOutstanding, err := payouts.HasOutstandingPayouts(t.Context(), s.server.Pool, s.shop.User.Partner.ID)
		require.NoError(t, err)
		return isOutstanding
	}

	s.createCollectedOrder()
	assert.True(t, hasOutstandingPayouts(), "with an unsettled order")

	s.runJobOn(20)
	assert.True(t, hasOutstandingPayouts(), "with a pending payout")

	s.submitForm(s.createBankFile() + "/mark-sent").RequireSuccess()
	assert.False(t, hasOutstandingPayouts(), "with a sent payout")
}
