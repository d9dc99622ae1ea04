package application_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
)

func serveRequest(server *testserver.Server, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	server.Router.ServeHTTP(recorder, request)
	return recorder
}

// sendSignInFrom sends an empty sign-in through a proxy at 192.0.2.1, and returns the HTTP status.
func sendSignInFrom(server *testserver.Server, forwardedAddress string) int {
	request := httptest.NewRequest(http.MethodPost, "/api/v1/auth/sign-in", nil)
	request.Header.Set("X-Forwarded-For", forwardedAddress)
	return serveRequest(server, request).Code
}

// exhaustAddressLimit uses up the limit with requests forwarded for 203.0.113.1.
func exhaustAddressLimit(t *testing.T, server *testserver.Server) {
	for range 600 {
		require.Equal(t, http.StatusBadRequest, sendSignInFrom(server, "203.0.113.1"))
	}
}

func TestAddressLimitIgnoresForwardedAddressByDefault(t *testing.T) {
	server := testserver.New(t)
	exhaustAddressLimit(t, server)

	assert.Equal(t, http.StatusTooManyRequests, sendSignInFrom(server, "203.0.113.2"))
}

func TestAddressLimitSeparatesClientsOfTrustedProxy(t *testing.T) {
	server := testserver.New(t, "TRUSTED_PROXIES=192.0.2.0/24")
	exhaustAddressLimit(t, server)

	assert.Equal(t, http.StatusTooManyRequests, sendSignInFrom(server, "203.0.113.1"))
	assert.Equal(t, http.StatusBadRequest, sendSignInFrom(server, "203.0.113.2"))
}

func TestAddressLimitIgnoresForwardedAddressOfUnlistedProxy(t *testing.T) {
	server := testserver.New(t, "TRUSTED_PROXIES=198.51.100.1")
	exhaustAddressLimit(t, server)

	assert.Equal(t, http.StatusTooManyRequests, sendSignInFrom(server, "203.0.113.2"))
}

func TestAddressLimitIgnoresAddressThatClientPrepends(t *testing.T) {
	server := testserver.New(t, "TRUSTED_PROXIES=192.0.2.0/24")
	exhaustAddressLimit(t, server)

	assert.Equal(t, http.StatusTooManyRequests, sendSignInFrom(server, "203.0.113.2, 203.0.113.1"))
}

func TestUnknownAPIRouteAnswersErrorCode(t *testing.T) {
	response := serveRequest(testserver.New(t), httptest.NewRequest(http.MethodGet, "/api/v1/unknown", nil))

	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.Contains(t, response.Body.String(), `"code":"not_found"`)
}

func TestPanicAnswersPlainServerError(t *testing.T) {
	server := testserver.New(t)
	server.Router.GET("/panic", func(*gin.Context) { panic("internal detail") })

	response := serveRequest(server, httptest.NewRequest(http.MethodGet, "/panic", nil))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.JSONEq(t, `{"code": "internal_error", "message": "internal error"}`, response.Body.String())
}
