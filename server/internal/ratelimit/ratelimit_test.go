package ratelimit_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/apperror"
	"katouri/server/internal/ratelimit"
)

var startTime = time.Date(2027, time.January, 12, 15, 0, 0, 0, time.UTC)

// createExhaustedLimiter allows 2 occurrences a minute, both of which key "a" has used.
func createExhaustedLimiter(t *testing.T) *ratelimit.Limiter {
	limiter := ratelimit.New("upload", 2, time.Minute)
	require.NoError(t, limiter.Consume("a", startTime))
	require.NoError(t, limiter.Consume("a", startTime))
	return limiter
}

func TestConsumePastLimitNamesLimit(t *testing.T) {
	assert.EqualError(t, createExhaustedLimiter(t).Consume("a", startTime), "upload exceeds the limit of 2 per 1m0s")
}

func TestKeysAreCountedSeparately(t *testing.T) {
	assert.NoError(t, createExhaustedLimiter(t).Consume("b", startTime))
}

func TestBucketRefillsEvenlyOverPeriod(t *testing.T) {
	limiter, now := createExhaustedLimiter(t), startTime.Add(30*time.Second)

	assert.NoError(t, limiter.Consume("a", now))
	assert.Error(t, limiter.Consume("a", now))
}

func TestLimitFailuresCountsNeitherSuccessNorOtherErrors(t *testing.T) {
	limiter := ratelimit.New("lookup", 1, time.Minute)

	for _, result := range []error{nil, errors.New("database unreachable"), nil} {
		assert.Equal(t, result, limiter.LimitFailures("a", startTime, apperror.NotFound, func() error { return result }))
	}
}

func TestLimitFailuresCountsOverlappingFailures(t *testing.T) {
	limiter := ratelimit.New("lookup", 1, time.Minute)
	_ = limiter.LimitFailures("a", startTime, apperror.NotFound, func() error {
		return limiter.LimitFailures("a", startTime, apperror.NotFound, func() error {
			return apperror.New(apperror.NotFound, "not found")
		})
	})

	assert.Error(t, limiter.Consume("a", startTime.Add(time.Minute)))
	assert.NoError(t, limiter.Consume("a", startTime.Add(2*time.Minute)))
}
