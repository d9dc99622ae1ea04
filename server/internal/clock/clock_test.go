package clock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/clock"
)

func TestDayStartsAtMidnightInCayenne(t *testing.T) {
	tuesdayStart := time.Date(2027, time.January, 12, 3, 0, 0, 0, time.UTC)
	wednesdayStart := time.Date(2027, time.January, 13, 3, 0, 0, 0, time.UTC)

	assert.Equal(t, tuesdayStart, clock.GetDayStart(wednesdayStart.Add(-time.Second)).UTC())
	assert.Equal(t, wednesdayStart, clock.GetDayStart(wednesdayStart).UTC())
}
