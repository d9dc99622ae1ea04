package database

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Tx is an open transaction. The function named after an operation owns it and passes it down.
type Tx struct {
	pgx.Tx
	afterCommit []func()
}

// AfterCommit defers callback until the transaction has committed. A rollback drops it.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// RunTransaction commits if operation returns nil, and rolls back otherwise.
func RunTransaction(ctx context.Context, pool *pgxpool.Pool, operation func(tx *Tx) error) error {
	var tx Tx
	err := pgx.BeginFunc(ctx, pool, func(pgxTx pgx.Tx) error {
		tx.Tx = pgxTx
		return operation(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}
