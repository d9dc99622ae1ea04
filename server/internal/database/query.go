package database

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"katouri/server/internal/apperror"
)

// Querier is a connection pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// QueryOne scans the first row into the fields of Row by column name. No row is a NotFound error.
func QueryOne[Row any](ctx context.Context, db Querier, sql string, args ...any) (Row, error) {
	rows, _ := db.Query(ctx, sql, args...) // pgx reports a query error through rows.
	row, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[Row])
	if errors.Is(err, pgx.ErrNoRows) {
		return row, apperror.New(apperror.NotFound, "not found")
	}
	return row, err
}

// QueryAll scans every row into the fields of Row by column name.
func QueryAll[Row any](ctx context.Context, db Querier, sql string, args ...any) ([]Row, error) {
	rows, _ := db.Query(ctx, sql, args...)
	return pgx.CollectRows(rows, newStructScanner[Row]())
}

// QueryValues scans the single column of every row.
func QueryValues[Value any](ctx context.Context, db Querier, sql string, args ...any) ([]Value, error) {
	rows, _ := db.Query(ctx, sql, args...)
	return pgx.CollectRows(rows, pgx.RowTo[Value])
}

// IsConstraintViolation reports whether err is a violation of the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresErr.ConstraintName == constraintName
}
