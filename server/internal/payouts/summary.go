package payouts

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/clock"
)

// Summary is a partner's position between two payouts.
type Summary struct {
	// NextAmountCents is what the job creates at NextPayoutAt if no order changes until then.
	NextPayoutAt    time.Time
	NextAmountCents int
	// DisputedCents waits for the outcome of open disputes.
	DisputedCents int
	// DebtCents is by how much the deductions exceed the sales.
	DebtCents int

	WeekStart         time.Time
	WeekEarningsCents int
	// DailyEarningsCents starts on the Monday of the current week.
	DailyEarningsCents [7]int
}

// GetSummary reads only the partner's unsettled orders, which include all those of the current week.
func (s *Service) GetSummary(ctx context.Context, partnerID uuid.UUID) (Summary, error) {
	balance, err := readBalance(ctx, s.Pool, partnerID)
	if err != nil {
		return Summary{}, err
	}
	now := s.Clock.Now()
	summary := Summary{
		DisputedCents: sumAmountCents(balance.disputedEntries),
		DebtCents:     max(0, -sumAmountCents(balance.payableEntries)),
		WeekStart:     clock.GetWeekStart(now),
	}
	summary.NextPayoutAt, summary.NextAmountCents = balance.forecastNextPayout(now)
	for _, entry := range slices.Concat(balance.payableEntries, balance.disputedEntries) {
		if entry.Kind == KindSale && clock.GetWeekStart(entry.OccurredAt).Equal(summary.WeekStart) {
			summary.DailyEarningsCents[entry.OccurredAt.Sub(summary.WeekStart)/clock.Day] += entry.CalculateAmountCents()
			summary.WeekEarningsCents += entry.CalculateAmountCents()
		}
	}
	return summary, nil
}

// forecastNextPayout returns the coming Wednesday if a payout is due then, and otherwise the
// Wednesday of the current week's payout. The two differ on Monday and Tuesday.
func (b balance) forecastNextPayout(now time.Time) (createdAt time.Time, amountCents int) {
	createdAt = getLastDuePeriodStart(now).Add(clock.Week + creationDelay)
	if len(b.planPayouts(createdAt)) == 0 {
		createdAt = clock.GetWeekStart(now).Add(creationDelay)
	}
	for _, draft := range b.planPayouts(createdAt) {
		amountCents += sumAmountCents(draft.entries)
	}
	return createdAt, amountCents
}
