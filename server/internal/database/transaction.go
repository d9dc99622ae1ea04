package database

import (
	"context"

	"github.com/google/uuid"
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

// AcquireAdvisoryLock serializes the transactions that pass the same id, without locking any row.
func (tx *Tx) AcquireAdvisoryLock(ctx context.Context, id uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))`, id)
	return err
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
