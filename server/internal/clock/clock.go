// Package clock provides the current time and the calendar of French Guiana.
package clock

import (
	"time"
)

// Clock is injected wherever the current time matters, so that tests control it.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time in UTC, at PostgreSQL's precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// Cayenne is the zone in which times are shown and days are cut. It has no daylight saving time.
var Cayenne = time.FixedZone("America/Cayenne", -3*60*60)

// Day is the length of every calendar day in Cayenne.
const Day = 24 * time.Hour

// GetDayStart returns the midnight in Cayenne that begins the day of instant.
func GetDayStart(instant time.Time) time.Time {
	year, month, day := instant.In(Cayenne).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Cayenne)
}

// Week is the length of every calendar week in Cayenne.
const Week = 7 * Day

// GetWeekStart returns the midnight in Cayenne that begins the Monday on or before instant.
func GetWeekStart(instant time.Time) time.Time {
	dayStart := GetDayStart(instant)
	daysSinceMonday := (int(dayStart.Weekday()) + 6) % 7
	return dayStart.AddDate(0, 0, -daysSinceMonday)
}
