package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestHealthSucceedsWhileDatabaseAnswers(t *testing.T) {
	testserver.New(t).NewAnonymousClient().Get("/health").RequireSuccess()
}

func TestHealthFailsWithoutRevealingCause(t *testing.T) {
	server := testserver.New(t)
	server.Pool.Close()

	body := server.NewAnonymousClient().Get("/health").RequireError(http.StatusInternalServerError, "internal_error")

	assert.Equal(t, "internal error", body.Message)
}

func TestCapabilitiesReportWhetherPaymentGatewayExists(t *testing.T) {
	server := testserver.New(t)
	client := server.NewAnonymousClient()

	assert.True(t, testserver.Decode[api.Capabilities](client.Get("/capabilities")).PaymentsAvailable)
	server.Payments.Gateway = nil
	assert.False(t, testserver.Decode[api.Capabilities](client.Get("/capabilities")).PaymentsAvailable)
}

func TestDateHeaderCarriesServerClock(t *testing.T) {
	response := testserver.New(t).NewAnonymousClient().Get("/health")

	assert.Equal(t, "Tue, 12 Jan 2027 15:00:00 GMT", response.Header.Get("Date"))
}

func TestAPIResponseIsNeverCached(t *testing.T) {
	response := testserver.New(t).CreateCustomer().Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}
