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
