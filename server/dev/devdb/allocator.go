package devdb

import (
	"context"
	"fmt"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/database"
)

// testPoolSize limits a test process to 5 connections, the maintenance one included, so that 16
// parallel packages stay below PostgreSQL's default max_connections of 100.
const testPoolSize = 4

// Allocator gives each test of one process an empty, migrated database. It reuses databases,
// because deleting the rows costs a small fraction of CREATE DATABASE and DROP DATABASE.
type Allocator struct {
	cluster      *Cluster
	templateName string

	mutex     sync.Mutex
	lastIndex int
	idlePools []*pgxpool.Pool
}

// NewAllocator opens a maintenance connection that lasts until the process exits.
func NewAllocator(ctx context.Context) (*Allocator, error) {
	templateName, err := EnsureTemplate(ctx)
	if err != nil {
		return nil, err
	}
	cluster, err := ConnectCluster(ctx)
	if err != nil {
		return nil, err
	}
	return &Allocator{cluster: cluster, templateName: templateName}, nil
}

// AcquirePool returns the connection pool of an empty database that no other test uses.
func (a *Allocator) AcquirePool(ctx context.Context) (*pgxpool.Pool, error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if len(a.idlePools) == 0 {
		return a.createPool(ctx)
	}
	pool := a.idlePools[0]
	a.idlePools = a.idlePools[1:]
	return pool, nil
}

// ReleasePool empties the pool's database for the next test. If that fails, for example because the
// test closed the pool, the next test gets a new database.
func (a *Allocator) ReleasePool(ctx context.Context, pool *pgxpool.Pool) {
	if err := deleteAllRows(ctx, pool); err != nil {
		pool.Close()
		return
	}
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.idlePools = append(a.idlePools, pool)
}

// createPool replaces the database that an earlier run left under the same name.
func (a *Allocator) createPool(ctx context.Context) (*pgxpool.Pool, error) {
	name, err := a.lockUnusedName(ctx)
	if err != nil {
		return nil, err
	}
	if err := a.cluster.DropDatabase(ctx, name); err != nil {
		return nil, err
	}
	if err := a.cluster.EnsureDatabase(ctx, name, a.templateName); err != nil {
		return nil, err
	}
	return database.Connect(ctx, a.cluster.BuildURL(name, "synchronous_commit=off"), testPoolSize)
}

// lockUnusedName reserves a database name against the other test processes until this one exits.
func (a *Allocator) lockUnusedName(ctx context.Context) (string, error) {
	for {
		a.lastIndex++
		name := fmt.Sprintf("katouri_test_%d", a.lastIndex)
		var isLocked bool
		err := a.cluster.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtext($1))`, name).Scan(&isLocked)
		if err != nil || isLocked {
			return name, err
		}
	}
}

// deleteAllRows uses one statement for all tables, so that the foreign keys impose no order.
func deleteAllRows(ctx context.Context, pool *pgxpool.Pool) error {
	var statement string
	err := pool.QueryRow(ctx, `
		SELECT 'WITH ' || string_agg(format('%1$I AS (DELETE FROM %1$I)', tablename), ', ') || ' SELECT'
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'`).Scan(&statement)
	if err != nil {
		return err
	}
	_, err = pool.Exec(ctx, statement)
	return err
}
