package database_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/database"
)

const insertKey = `INSERT INTO password_attempts VALUES ($1, 1, now())`

func listKeys(t *testing.T, db database.Querier) []string {
	keys, err := database.QueryValues[string](t.Context(), db, `SELECT account_key FROM password_attempts ORDER BY 1`)
	require.NoError(t, err)
	return keys
}

// runWithQueuedKey runs operation in a transaction that has queued the insertion of the key "queued".
func runWithQueuedKey(t *testing.T, operation func(tx *database.Tx) error) (*pgxpool.Pool, error) {
	pool := testserver.New(t).Pool
	return pool, database.RunTransaction(t.Context(), pool, func(tx *database.Tx) error {
		tx.QueueStatement(insertKey, "queued")
		return operation(tx)
	})
}

func TestQueuedStatementIsCommitted(t *testing.T) {
	pool, err := runWithQueuedKey(t, func(*database.Tx) error { return nil })

	require.NoError(t, err)
	assert.Equal(t, []string{"queued"}, listKeys(t, pool))
}

func TestQueuedStatementRunsBeforeTheNextQuery(t *testing.T) {
	_, err := runWithQueuedKey(t, func(tx *database.Tx) error {
		assert.Equal(t, []string{"queued"}, listKeys(t, tx))
		return nil
	})

	require.NoError(t, err)
}

func TestFailedOperationRollsBackSentStatements(t *testing.T) {
	pool, err := runWithQueuedKey(t, func(tx *database.Tx) error {
		require.NoError(t, tx.SendQueuedStatements(t.Context()))
		return errors.New("operation failed")
	})

	require.EqualError(t, err, "operation failed")
	assert.Empty(t, listKeys(t, pool))
}

func TestFailedQueuedStatementFailsTheCommit(t *testing.T) {
	pool, err := runWithQueuedKey(t, func(tx *database.Tx) error {
		tx.QueueStatement(insertKey, "queued")
		tx.AfterCommit(func() { t.Error("callback ran without a commit") })
		return nil
	})

	assert.True(t, database.IsConstraintViolation(err, "password_attempts_pkey"))
	assert.Empty(t, listKeys(t, pool))
}

func TestIgnoredStatementErrorFailsTheCommit(t *testing.T) {
	_, err := runWithQueuedKey(t, func(tx *database.Tx) error {
		_, _ = tx.Exec(t.Context(), insertKey, "queued")
		return nil
	})

	assert.ErrorIs(t, err, pgx.ErrTxCommitRollback)
}

func TestIgnoredErrorBeforeBeginCommitsNothing(t *testing.T) {
	pool, err := runWithQueuedKey(t, func(tx *database.Tx) error {
		_, _ = tx.Exec(t.Context(), `SELECT FROM missing_table`)
		_, err := tx.Exec(t.Context(), insertKey, "later")
		return err
	})

	assert.ErrorContains(t, err, "missing_table")
	assert.Empty(t, listKeys(t, pool))
}

func TestCancellationBeforeTheCommitRollsBack(t *testing.T) {
	pool := testserver.New(t).Pool
	ctx, cancel := context.WithCancel(t.Context())

	err := database.RunTransaction(ctx, pool, func(tx *database.Tx) error {
		_, err := tx.Exec(ctx, insertKey, "sent")
		cancel()
		return err
	})

	assert.ErrorIs(t, err, context.Canceled)
	assert.Empty(t, listKeys(t, pool))
}

func TestCancellationDuringTheCommitStillRunsItsCallbacks(t *testing.T) {
	pool, lockID := testserver.New(t).Pool, database.NewID()
	ctx, cancel := context.WithCancel(t.Context())
	result, hasCallbackRun := make(chan error, 1), false

	err := database.RunTransaction(t.Context(), pool, func(blockingTx *database.Tx) error {
		blockingTx.AcquireAdvisoryLock(lockID)
		require.NoError(t, blockingTx.SendQueuedStatements(t.Context()))
		go func() {
			result <- database.RunTransaction(ctx, pool, func(tx *database.Tx) error {
				tx.AcquireAdvisoryLock(lockID)
				tx.AfterCommit(func() { hasCallbackRun = true })
				return nil
			})
		}()
		waitUntilLockIsAwaited(t, pool)
		cancel()
		return nil
	})

	require.NoError(t, err)
	require.NoError(t, <-result)
	assert.True(t, hasCallbackRun)
}

func waitUntilLockIsAwaited(t *testing.T, pool *pgxpool.Pool) {
	require.Eventually(t, func() bool {
		processIDs, err := database.QueryValues[int](t.Context(), pool,
			`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`)
		return err == nil && len(processIDs) > 0
	}, 10*time.Second, time.Millisecond)
}

func TestReadingTheLastRowFreesTheConnection(t *testing.T) {
	_, err := runWithQueuedKey(t, func(tx *database.Tx) error {
		rows, err := tx.Query(t.Context(), `SELECT WHERE false`)
		assert.False(t, rows.Next())
		return err
	})

	assert.NoError(t, err)
}
