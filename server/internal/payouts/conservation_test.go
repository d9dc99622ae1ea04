package payouts_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/clock"
)

const (
	seedCount = 3
	stepCount = 45
)

func runSeededSimulations(t *testing.T, firstSeed uint64, runSimulation func(*testing.T, *simulation)) {
	for seed := firstSeed; seed < firstSeed+seedCount; seed++ {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) { runSimulation(t, newSimulation(t, seed)) })
	}
}

func sumPayoutCents(partner *testserver.Client) (totalCents int) {
	for _, payout := range listPayouts(partner) {
		totalCents += payout.AmountCents
	}
	return totalCents
}

// getOwedCents is valid from Wednesday to Sunday, when the next payout includes the current week.
func getOwedCents(partner *testserver.Client) int {
	summary := getSummary(partner)
	return summary.NextAmountCents + summary.DisputedCents - summary.DebtCents
}

func TestGatewayBalanceEqualsPayoutsPlusOwedPlusPlatformShare(t *testing.T) {
	runSeededSimulations(t, 1, func(t *testing.T, s *simulation) {
		for stepIndex := range stepCount {
			s.runStep()
			if weekday := s.server.Clock.Now().In(clock.Cayenne).Weekday(); weekday == time.Monday || weekday == time.Tuesday {
				continue
			}
			s.server.RunJob("send-refunds")

			ledger := s.server.GetLedger()
			payoutCents := sumPayoutCents(s.shop) + sumPayoutCents(s.farm)
			owedCents := getOwedCents(s.shop) + getOwedCents(s.farm)
			platformCents := 0
			for _, order := range s.orders {
				platformCents += order.calculatePlatformCents()
			}

			require.Equal(t, ledger.ChargedCents-ledger.RefundedCents, payoutCents+owedCents+platformCents, "after step %d", stepIndex)
		}
	})
}

func TestEachPartnerIsEventuallyPaidWhatItsOrdersEarned(t *testing.T) {
	runSeededSimulations(t, 101, func(t *testing.T, s *simulation) {
		for range stepCount {
			s.runStep()
		}

		s.settleAllOrders()

		earnedCents := map[*testserver.Client]int{}
		for _, order := range s.orders {
			earnedCents[order.partner] += order.calculateEarnedCents()
		}
		for partner, expectedCents := range earnedCents {
			require.Equal(t, expectedCents, sumPayoutCents(partner)-getSummary(partner).DebtCents)
		}
	})
}
