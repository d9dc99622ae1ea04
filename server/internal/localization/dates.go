package localization

import (
	"strings"
	"time"

	"katouri/server/internal/clock"
)

var frenchCalendarNames = strings.NewReplacer(
	"Monday", "lundi", "Tuesday", "mardi", "Wednesday", "mercredi", "Thursday", "jeudi",
	"Friday", "vendredi", "Saturday", "samedi", "Sunday", "dimanche",
	"January", "janvier", "February", "février", "March", "mars", "April", "avril",
	"May", "mai", "June", "juin", "July", "juillet", "August", "août",
	"September", "septembre", "October", "octobre", "November", "novembre", "December", "décembre",
)

// FormatDate returns "12 janvier 2027".
func (l Localizer) FormatDate(instant time.Time) string {
	return l.formatInCayenne(instant, "2 January 2006")
}

// FormatDateTime returns "12 janvier 2027, 18:00".
func (l Localizer) FormatDateTime(instant time.Time) string {
	return l.formatInCayenne(instant, "2 January 2006, 15:04")
}

// FormatWindow returns "mardi 12 janvier, 18:00 – 19:00", and names both days across midnight.
// It never says "today", because the text can be read on a later day.
func (l Localizer) FormatWindow(start, end time.Time) string {
	const dayAndTimeLayout = "Monday 2 January, 15:04"
	endLayout := dayAndTimeLayout
	if clock.GetDayStart(start).Equal(clock.GetDayStart(end)) {
		endLayout = "15:04"
	}
	return l.formatInCayenne(start, dayAndTimeLayout) + " – " + l.formatInCayenne(end, endLayout)
}

func (l Localizer) formatInCayenne(instant time.Time, layout string) string {
	localTime := instant.In(clock.Cayenne)
	if l.Language != French {
		return localTime.Format(layout)
	}
	// French writes only the first day of a month as an ordinal: "1er janvier", "2 janvier".
	if localTime.Day() == 1 {
		layout = strings.Replace(layout, "2 January", "2er January", 1)
	}
	return frenchCalendarNames.Replace(localTime.Format(layout))
}
