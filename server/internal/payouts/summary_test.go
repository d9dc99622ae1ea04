package payouts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSummaryCutsDaysInCayenne(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrder()
	s.server.Clock.Set(buildJanuaryTime(17, 23, 30))
	s.createCollectedOrder()
	s.createCollectedOrder()

	summary := getSummary(s.shop)

	assert.Equal(t, []int{0, 600, 0, 0, 0, 0, 1200}, summary.DailyEarningsCents)
	assert.Equal(t, 1800, summary.WeekEarningsCents)
}

func TestNextPayoutOnMondayCoversOnlyThePreviousWeek(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrderOn(12)
	s.createCollectedOrderOn(18)

	summary := getSummary(s.shop)

	assert.Equal(t, buildJanuaryTime(20, 0, 0), summary.NextPayoutAt)
	assert.Equal(t, 600, summary.NextAmountCents)
}

func TestNextPayoutSkipsAWednesdayWithNothingDue(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrderOn(12)

	summary := getSummary(s.shop)

	assert.Equal(t, buildJanuaryTime(20, 0, 0), summary.NextPayoutAt)
	assert.Equal(t, 600, summary.NextAmountCents)
}

func TestSummaryKeepsADisputedOrderOutOfTheNextPayout(t *testing.T) {
	s := newScenario(t)
	s.customer.OpenDispute(s.createCollectedOrder().ID).RequireSuccess()

	summary := getSummary(s.shop)

	assert.Zero(t, summary.NextAmountCents)
	assert.Equal(t, 600, summary.DisputedCents)
}

func TestSummaryReportsANegativeBalanceAsDebt(t *testing.T) {
	s := newScenario(t)
	order := s.createPartlyRefundedOrder("1,00")
	s.runJobOn(20)
	s.refundPartially(order, "2,00")

	summary := getSummary(s.shop)

	assert.Zero(t, summary.NextAmountCents)
	assert.Equal(t, 200, summary.DebtCents)
}
