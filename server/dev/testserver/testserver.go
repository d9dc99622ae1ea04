// Package testserver runs the application for one test, on its own database and a frozen clock.
package testserver

import (
	"context"
	"crypto/rand"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/devdb"
	"katouri/server/dev/fakes"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

// StartTime is the clock's time at the start of every test: Tuesday 12 January 2027, noon in Cayenne.
var StartTime = time.Date(2027, time.January, 12, 12, 0, 0, 0, clock.Cayenne).UTC()

var ensureTemplate = sync.OnceValues(func() (string, error) { return devdb.EnsureTemplate(context.Background()) })

// Server is the application under test. Its jobs run only through RunJob.
type Server struct {
	*devapp.App
	t testing.TB
}

// New returns a server on an empty database. environment overrides settings, as "NAME=value".
func New(t testing.TB, environment ...string) *Server {
	t.Helper()
	environment = append([]string{"DATABASE_URL=" + createDatabase(t), "PHOTO_DIRECTORY=" + t.TempDir()}, environment...)
	settings, err := devapp.ParseConfig(environment)
	require.NoError(t, err)
	pool, err := database.Connect(t.Context(), settings.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	app, err := devapp.New(t.Context(), settings, pool, fakes.NewFrozenClock(StartTime))
	require.NoError(t, err)
	return &Server{App: app, t: t}
}

func createDatabase(t testing.TB) (databaseURL string) {
	ctx := context.Background() // The test's own context ends before its cleanup.
	templateName, err := ensureTemplate()
	require.NoError(t, err)
	cluster, err := devdb.ConnectCluster(ctx)
	require.NoError(t, err)
	name := "katouri_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() {
		defer cluster.Close(ctx)
		require.NoError(t, cluster.DropDatabase(ctx, name))
	})
	require.NoError(t, cluster.EnsureDatabase(ctx, name, templateName))
	return cluster.BuildURL(name)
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
