package catalog

import (
	"cmp"
	"time"

	"katouri/server/internal/clock"
)

const daysPerWeek = 7

// WeeklyWindow is a time range that repeats every week. Its minutes count from midnight in Cayenne.
type WeeklyWindow struct {
	// Weekday runs from 1 for Monday to 7 for Sunday, as in ISO 8601.
	Weekday     int `json:"weekday"`
	StartMinute int `json:"startMinute"`
	EndMinute   int `json:"endMinute"`
}

// TimeWindow is one dated occurrence of a weekly window.
type TimeWindow struct {
	Start time.Time
	End   time.Time
}

func (w WeeklyWindow) findNextOccurrence(notBefore time.Time) TimeWindow {
	dayStart := clock.GetDayStart(notBefore)
	dayCount := (w.Weekday - int(dayStart.Weekday()) + daysPerWeek) % daysPerWeek
	start := dayStart.AddDate(0, 0, dayCount).Add(time.Duration(w.StartMinute) * time.Minute).UTC()
	if start.Before(notBefore) {
		start = start.AddDate(0, 0, daysPerWeek)
	}
	return TimeWindow{Start: start, End: start.Add(time.Duration(w.EndMinute-w.StartMinute) * time.Minute)}
}

func compareWeeklyWindows(a, b WeeklyWindow) int {
	return cmp.Or(a.Weekday-b.Weekday, a.StartMinute-b.StartMinute, a.EndMinute-b.EndMinute)
}

func compareWindowStarts(a, b TimeWindow) int {
	return a.Start.Compare(b.Start)
}
