package database

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// completionTimeout bounds a commit or a rollback, neither of which the caller can cancel.
const completionTimeout = 30 * time.Second

// Tx is an open transaction. The function named after an operation owns it and passes it down.
type Tx struct {
	connection  *pgx.Conn
	queued      pgx.Batch
	queueErr    error
	afterCommit []func()
}

// RunTransaction commits if operation returns nil, and rolls back otherwise.
func RunTransaction(ctx context.Context, pool *pgxpool.Pool, operation func(tx *Tx) error) error {
	var tx Tx
	err := pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) error {
		tx.connection = connection.Conn()
		defer tx.rollBackIfOpen(ctx)
		tx.QueueStatement(`BEGIN`)
		if err := operation(&tx); err != nil {
			return err
		}
		return tx.commit(ctx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

// commit waits for its result even if ctx ends meanwhile. PostgreSQL may commit anyway, and the
// AfterCommit callbacks must then run.
func (tx *Tx) commit(ctx context.Context) error {
	if err := cmp.Or(tx.queueErr, ctx.Err()); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), completionTimeout)
	defer cancel()
	result, err := tx.Exec(ctx, `COMMIT`)
	if err == nil && result.String() != "COMMIT" {
		return pgx.ErrTxCommitRollback
	}
	return err
}

func (tx *Tx) rollBackIfOpen(ctx context.Context) {
	const idleStatus = 'I'
	if tx.connection.PgConn().TxStatus() == idleStatus {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), completionTimeout)
	defer cancel()
	_, _ = tx.connection.Exec(ctx, `ROLLBACK`) // The pool closes a connection that stays in a transaction.
}

// AfterCommit defers callback until the transaction has committed. A rollback drops it.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// QueueStatement saves the round trip of a statement whose result is not needed. It runs just
// before the next statement or the commit, which also returns its error.
func (tx *Tx) QueueStatement(sql string, args ...any) {
	tx.queued.Queue(sql, args...)
}

// AcquireAdvisoryLock serializes the following statements of the transactions that pass the same
// id, without locking any row.
func (tx *Tx) AcquireAdvisoryLock(id uuid.UUID) {
	tx.QueueStatement(`SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))`, id)
}

// AcquireNamedLock is AcquireAdvisoryLock for a subject that has no ID.
func (tx *Tx) AcquireNamedLock(name string) {
	tx.QueueStatement(`SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, name)
}
