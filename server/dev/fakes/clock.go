// Package fakes holds the stand-ins that the dev entry point and the tests hand to the application.
package fakes

import (
	"sync/atomic"
	"time"

	"katouri/server/internal/clock"
)

// FakeClock is a clock that can be moved.
type FakeClock struct {
	getBaseTime       func() time.Time
	offsetNanoseconds atomic.Int64
}

// NewRunningClock returns a clock that follows the system's at baseOffset until it is moved.
func NewRunningClock(baseOffset time.Duration) *FakeClock {
	return &FakeClock{getBaseTime: func() time.Time { return clock.System{}.Now().Add(baseOffset) }}
}

// NewFrozenClock returns a clock that stays at instant until it is moved.
func NewFrozenClock(instant time.Time) *FakeClock {
	return &FakeClock{getBaseTime: instant.UTC}
}

// Now returns the clock's time.
func (c *FakeClock) Now() time.Time {
	return c.getBaseTime().Add(time.Duration(c.offsetNanoseconds.Load()))
}

// GetBaseTime returns the time that the clock would show if it had not been moved.
func (c *FakeClock) GetBaseTime() time.Time {
	return c.getBaseTime()
}

// Set moves the clock to instant.
func (c *FakeClock) Set(instant time.Time) {
	c.offsetNanoseconds.Store(int64(instant.Sub(c.getBaseTime())))
}

// Advance moves the clock forward by duration.
func (c *FakeClock) Advance(duration time.Duration) {
	c.offsetNanoseconds.Add(int64(duration))
}

// Reset undoes every move.
func (c *FakeClock) Reset() {
	c.offsetNanoseconds.Store(0)
}
