// Package ratelimit limits how often an account or an address may do something.
// Each server process counts on its own.
package ratelimit

import (
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"katouri/server/internal/apperror"
)

const maxKeyCount = 50_000

// Limiter keeps one token bucket per key.
type Limiter struct {
	action  string
	limit   int
	period  time.Duration
	buckets *lru.Cache[string, *rate.Limiter]
}

// New returns a limiter that allows limit occurrences of action per period and key.
func New(action string, limit int, period time.Duration) *Limiter {
	buckets, _ := lru.New[string, *rate.Limiter](maxKeyCount) // Fails only for a size below 1.
	return &Limiter{action: action, limit: limit, period: period, buckets: buckets}
}

// Consume counts one occurrence for key, or returns a RateLimited error.
func (l *Limiter) Consume(key string, now time.Time) error {
	if !l.getBucket(key).AllowN(now, 1) {
		return l.newLimitError()
	}
	return nil
}

// LimitFailures runs attempt, and counts an occurrence for key only if it fails with failureCode.
// Past the limit it returns a RateLimited error without running attempt.
func (l *Limiter) LimitFailures(key string, now time.Time, failureCode apperror.Code, attempt func() error) error {
	bucket := l.getBucket(key)
	if bucket.TokensAt(now) < 1 {
		return l.newLimitError()
	}
	err := attempt()
	if apperror.HasCode(err, failureCode) {
		bucket.ReserveN(now, 1) // The balance can become negative, so parallel failures all count.
	}
	return err
}

func (l *Limiter) newLimitError() error {
	return apperror.New(apperror.RateLimited, "%s exceeds the limit of %d per %s", l.action, l.limit, l.period)
}

// Reset discards the count of key.
func (l *Limiter) Reset(key string) {
	l.buckets.Remove(key)
}

func (l *Limiter) getBucket(key string) *rate.Limiter {
	if bucket, ok := l.buckets.Get(key); ok {
		return bucket
	}
	bucket := rate.NewLimiter(rate.Every(l.period/time.Duration(l.limit)), l.limit)
	if concurrentBucket, ok, _ := l.buckets.PeekOrAdd(key, bucket); ok {
		return concurrentBucket
	}
	return bucket
}
