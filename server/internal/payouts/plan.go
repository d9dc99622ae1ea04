package payouts

import (
	"time"

	"katouri/server/internal/clock"
)

// creationDelay runs from a period's Monday to the Wednesday after its end. The two extra days are
// the time that a customer has to report a problem.
const creationDelay = clock.Week + 2*clock.Day

// draft is a payout before it is stored.
type draft struct {
	periodStart time.Time
	entries     []Entry
}

// getLastDuePeriodStart returns the latest period whose Wednesday has begun at instant.
func getLastDuePeriodStart(instant time.Time) time.Time {
	return clock.GetWeekStart(instant.Add(-creationDelay))
}

// planPayouts returns the payouts that are due at instant, one per week. A week whose total is not
// positive has none, and its entries carry over to the next week.
func (b balance) planPayouts(instant time.Time) (drafts []draft) {
	remaining := b.payableEntries
	if len(remaining) == 0 {
		return nil
	}
	for start := b.getFirstPeriodStart(); !start.After(getLastDuePeriodStart(instant)); start = start.Add(clock.Week) {
		due, later := splitEntries(remaining, start.Add(clock.Week))
		if sumAmountCents(due) > 0 {
			drafts, remaining = append(drafts, draft{periodStart: start, entries: due}), later
		}
	}
	return drafts
}

// getFirstPeriodStart returns the week of the oldest entry, or else the first week after the last payout.
func (b balance) getFirstPeriodStart() time.Time {
	start := clock.GetWeekStart(b.payableEntries[0].OccurredAt)
	if b.lastPeriodStart != nil && !start.After(*b.lastPeriodStart) {
		return b.lastPeriodStart.Add(clock.Week)
	}
	return start
}

// splitEntries treats every deduction as due, so that it reduces the very next payout.
func splitEntries(entries []Entry, periodEnd time.Time) (due, later []Entry) {
	for _, entry := range entries {
		if entry.Kind == KindDeduction || entry.OccurredAt.Before(periodEnd) {
			due = append(due, entry)
		} else {
			later = append(later, entry)
		}
	}
	return due, later
}
