// Package testserver runs the application for one test, on its own database and a frozen clock.
package testserver

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/devdb"
	"katouri/server/dev/fakes"
	"katouri/server/internal/clock"
)

// StartTime is the clock's time at the start of every test: Tuesday 12 January 2027, noon in Cayenne.
var StartTime = time.Date(2027, time.January, 12, 12, 0, 0, 0, clock.Cayenne).UTC()

var loadAllocator = sync.OnceValues(func() (*devdb.Allocator, error) { return devdb.NewAllocator(context.Background()) })

// Server is the application under test. Its jobs run only through RunJob.
type Server struct {
	*devapp.App
	t testing.TB
	// DialSocket sets the two fields below.
	socketURL    string
	StopRealtime func()
}

// New returns a server on an empty database. environment overrides settings, as "NAME=value".
// Later tests reuse the database, so a test must not change its schema.
func New(t testing.TB, environment ...string) *Server {
	t.Helper()
	pool := acquirePool(t)
	defaults := []string{"DATABASE_URL=" + pool.Config().ConnString(), "PHOTO_DIRECTORY=" + t.TempDir()}
	settings, err := devapp.ParseConfig(append(defaults, environment...))
	require.NoError(t, err)
	slog.SetLogLoggerLevel(settings.LogLevel)
	app, err := devapp.New(t.Context(), settings, pool, fakes.NewFrozenClock(StartTime))
	require.NoError(t, err)
	return &Server{App: app, t: t}
}

// NewReplica returns a second server that shares only the database, the settings and the clock.
func (s *Server) NewReplica() *Server {
	s.t.Helper()
	app, err := devapp.New(s.t.Context(), s.Config, s.Pool, s.Clock)
	require.NoError(s.t, err)
	return &Server{App: app, t: s.t}
}

func acquirePool(t testing.TB) *pgxpool.Pool {
	allocator, err := loadAllocator()
	require.NoError(t, err)
	pool, err := allocator.AcquirePool(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { allocator.ReleasePool(context.Background(), pool) }) // t.Context ends before the cleanup.
	return pool
}

// RunJob runs a scheduled job and requires it to succeed.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.RunJob(s.t.Context(), name))
}

// GetLedger returns the money that the payment gateway has moved.
func (s *Server) GetLedger() fakes.Ledger {
	s.t.Helper()
	ledger, err := s.PaymentGateway.GetLedger(s.t.Context())
	require.NoError(s.t, err)
	return ledger
}
