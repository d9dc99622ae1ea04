package database

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
)

// RunBatches drains a queue of rows. Each transaction claims up to batchSize rows and processes
// them, so a failure returns its rows to the queue.
func RunBatches[Row any](
	ctx context.Context,
	pool *pgxpool.Pool,
	batchSize int,
	claimRows func(ctx context.Context, tx *Tx, batchSize int) ([]Row, error),
	processRows func(ctx context.Context, tx *Tx, rows []Row) error,
) (err error) {
	for rowCount := batchSize; rowCount == batchSize && err == nil; {
		err = RunTransaction(ctx, pool, func(tx *Tx) error {
			rows, err := claimRows(ctx, tx, batchSize)
			if rowCount = len(rows); err != nil || rowCount == 0 {
				return err
			}
			return processRows(ctx, tx, rows)
		})
	}
	return err
}
