package database

import (
	"cmp"
	"context"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Exec implements Querier.
func (tx *Tx) Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error) {
	results := tx.sendStatement(ctx, sql, args)
	result, err := results.Exec()
	return result, cmp.Or(err, results.Close())
}

// Query implements Querier.
func (tx *Tx) Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error) {
	results := tx.sendStatement(ctx, sql, args)
	rows, err := results.Query()
	return batchRows{rows, results}, err
}

// QueryRow implements Querier.
func (tx *Tx) QueryRow(ctx context.Context, sql string, args ...any) pgx.Row {
	return batchRow{tx.sendStatement(ctx, sql, args)}
}

// SendQueuedStatements runs the queued statements now.
func (tx *Tx) SendQueuedStatements(ctx context.Context) error {
	err := tx.connection.SendBatch(ctx, &tx.queued).Close()
	tx.clearQueue(err)
	return err
}

// sendStatement sends sql behind the queued statements, and skips their results.
func (tx *Tx) sendStatement(ctx context.Context, sql string, args []any) pgx.BatchResults {
	batch := pgx.Batch{QueuedQueries: slices.Clip(tx.queued.QueuedQueries)}
	batch.Queue(sql, args...)
	results := tx.connection.SendBatch(ctx, &batch)
	var err error
	for range tx.queued.Len() {
		_, err = results.Exec() // pgx repeats the first error for every later result.
	}
	tx.clearQueue(err)
	return results
}

// clearQueue takes the error of the queued statements. After one, pgx may have sent none of them,
// so BEGIN is queued again: a caller that ignores the error must still commit nothing.
func (tx *Tx) clearQueue(err error) {
	tx.queued = pgx.Batch{}
	if err != nil {
		tx.queueErr = cmp.Or(tx.queueErr, err)
		tx.QueueStatement(`BEGIN`)
	}
}

// batchRows and batchRow close their batch once they are read, which frees the connection.
type batchRows struct {
	pgx.Rows
	results pgx.BatchResults
}

func (r batchRows) Next() bool {
	hasRow := r.Rows.Next()
	if !hasRow {
		r.Close()
	}
	return hasRow
}

func (r batchRows) Close() {
	r.Rows.Close()
	_ = r.results.Close() // A broken connection also fails the commit.
}

type batchRow struct {
	results pgx.BatchResults
}

func (r batchRow) Scan(targets ...any) error {
	err := r.results.QueryRow().Scan(targets...)
	return cmp.Or(err, r.results.Close())
}
