package api_test

import (
	"log"
	"log/slog"
	"os"
	"regexp"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/application"
)

var secretVariables = []string{
	"password", "paymentToken", "iban", "messageText", "pickupCode", "signInCode", "resetCode", "linkCode", "whatsAppCode",
}

// captureLog redirects every level of the log to a file, and returns a function that reads it.
func captureLog(t *testing.T) (readLog func() string) {
	file, err := os.CreateTemp(t.TempDir(), "log")
	require.NoError(t, err)
	log.SetOutput(file)
	previousLevel := slog.SetLogLoggerLevel(slog.LevelDebug)
	t.Cleanup(func() {
		slog.SetLogLoggerLevel(previousLevel)
		log.SetOutput(os.Stderr)
		file.Close()
	})
	return func() string {
		content, err := os.ReadFile(file.Name())
		require.NoError(t, err)
		return string(content)
	}
}

func (m *marketplace) sendEveryExample(t *testing.T) {
	for _, request := range loadExampleRequests(t) {
		m.sendExample(t, request.Owner, request)
	}
}

func (m *marketplace) sendMessage() *testserver.Socket {
	socket := m.OpenSocket(m.clients["customer"])
	socket.SendEvent("message.send", object{"conversationId": m.variables["conversationId"], "clientId": "1", "body": messageText})
	return socket
}

// failDatabaseWrites replaces the application with one whose connections are read-only.
func (m *marketplace) failDatabaseWrites(t *testing.T) {
	config := m.Pool.Config()
	config.ConnConfig.RuntimeParams["default_transaction_read_only"] = "on"
	pool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	dependencies := m.Dependencies
	dependencies.Pool = pool
	m.Application, err = application.New(dependencies)
	require.NoError(t, err)
}

func (m *marketplace) assertNoSecrets(t *testing.T, logContent string) {
	secrets := []string{m.clients["customer"].Token, m.clients["shop"].Token, m.clients["farm"].Token}
	for _, name := range secretVariables {
		secrets = append(secrets, m.expandText(t, "$"+name))
	}
	// Six digits also occur by chance in a duration or an ID.
	logContent = regexp.MustCompile(`duration=\S+|[0-9a-f-]{36}`).ReplaceAllString(logContent, "")
	for _, secret := range secrets {
		assert.NotContains(t, logContent, secret)
	}
}

func TestLogOfSuccessfulRequestsHoldsNoSecret(t *testing.T) {
	marketplace := newMarketplace(t)
	readLog := captureLog(t)

	testserver.WaitForEvent[api.Message](marketplace.sendMessage(), "message.new")
	marketplace.sendEveryExample(t)
	marketplace.CreateAdministrator()

	require.Contains(t, readLog(), "route=/api/v1/auth/sign-in status=200")
	marketplace.assertNoSecrets(t, readLog())
}

func TestLogOfFailedRequestsHoldsNoSecret(t *testing.T) {
	marketplace := newMarketplace(t)
	marketplace.failDatabaseWrites(t)
	readLog := captureLog(t)

	marketplace.sendEveryExample(t)
	marketplace.sendMessage().WaitForClose()

	require.Contains(t, readLog(), "route=/api/v1/pro/pickups status=500")
	marketplace.assertNoSecrets(t, readLog())
}
