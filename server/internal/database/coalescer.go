package database

import (
	"context"
	"sync/atomic"
	"time"

	"golang.org/x/sync/singleflight"
)

// sharedReadTimeout bounds a shared read, which none of its callers can cancel.
const sharedReadTimeout = 10 * time.Second

// Coalescer lets concurrent identical requests share one read. It is not a cache: a caller only
// receives the result of a read that started after its own call, so it sees every earlier commit.
type Coalescer[Result any] struct {
	group     singleflight.Group
	readCount atomic.Uint64
}

type numberedResult[Result any] struct {
	readNumber uint64
	result     Result
}

// ShareRead returns the result of read, or of another caller's read with the same key. Callers must
// not modify it.
func (c *Coalescer[Result]) ShareRead(ctx context.Context, key string, read func(context.Context) (Result, error)) (Result, error) {
	earlierReadCount := c.readCount.Load()
	// Only the first iteration can join a read that started before this call.
	for {
		value, err, _ := c.group.Do(key, func() (any, error) {
			ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), sharedReadTimeout)
			defer cancel()
			readNumber := c.readCount.Add(1)
			result, err := read(ctx)
			return numberedResult[Result]{readNumber, result}, err
		})
		if shared := value.(numberedResult[Result]); shared.readNumber > earlierReadCount {
			return shared.result, err
		}
	}
}
