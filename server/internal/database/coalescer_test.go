package database_test

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/database"
)

// stockReader takes its snapshot of stock when a read starts, and returns it a second later.
type stockReader struct {
	coalescer database.Coalescer[int64]
	stock     atomic.Int64
	readCount atomic.Int64
}

func (r *stockReader) readStock(ctx context.Context) (int64, error) {
	r.readCount.Add(1)
	snapshot := r.stock.Load()
	time.Sleep(time.Second)
	return snapshot, ctx.Err()
}

// startRequest returns once the request waits for a read.
func (r *stockReader) startRequest(ctx context.Context, t *testing.T, key string) <-chan int64 {
	result := make(chan int64, 1)
	go func() {
		stock, err := r.coalescer.ShareRead(ctx, key, r.readStock)
		assert.NoError(t, err)
		result <- stock
	}()
	synctest.Wait()
	return result
}

func TestCoalescerNeverReturnsAReadThatStartedBeforeTheRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var reader stockReader
		reader.stock.Store(2)
		reader.startRequest(t.Context(), t, "Cayenne")
		reader.stock.Store(1)

		assert.Equal(t, int64(1), <-reader.startRequest(t.Context(), t, "Cayenne"))
	})
}

func TestCoalescerSharesTheNextReadAmongWaitingRequests(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var reader stockReader
		for range 9 {
			reader.startRequest(t.Context(), t, "Cayenne")
		}

		<-reader.startRequest(t.Context(), t, "Cayenne")

		assert.Equal(t, int64(2), reader.readCount.Load())
	})
}

func TestCoalescerRunsDifferentKeysConcurrently(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var reader stockReader
		startedAt := time.Now()
		reader.startRequest(t.Context(), t, "Cayenne")

		<-reader.startRequest(t.Context(), t, "Kourou")

		assert.Equal(t, time.Second, time.Since(startedAt))
	})
}

func TestCoalescerFinishesAReadWhoseFirstCallerIsCancelled(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var reader stockReader
		reader.stock.Store(2)
		ctx, cancel := context.WithCancel(t.Context())
		result := reader.startRequest(ctx, t, "Cayenne")

		cancel()

		assert.Equal(t, int64(2), <-result)
	})
}
