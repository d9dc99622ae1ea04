package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// RowSet is the rows of Table that meet Condition, whose placeholders refer to Arguments.
type RowSet struct {
	Table     string
	Condition string
	Arguments pgx.NamedArgs
}

// CountRows returns the size of each set, in one round trip.
func CountRows(ctx context.Context, pool *pgxpool.Pool, sets []RowSet) ([]int, error) {
	rowCounts := make([]int, len(sets))
	var batch pgx.Batch
	for index, set := range sets {
		batch.Queue(`SELECT count(*) FROM `+set.Table+` WHERE `+set.Condition, set.Arguments).
			QueryRow(func(row pgx.Row) error { return row.Scan(&rowCounts[index]) })
	}
	if err := pool.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("count rows: %w", err)
	}
	return rowCounts, nil
}
