package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

func TestUnusedSessionExpiresAfterThirtyDays(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	server.Clock.Advance(30 * clock.Day)

	customer.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSessionIsRenewedOnUse(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	for range 2 {
		server.Clock.Advance(30*clock.Day - time.Second)
		customer.Get("/me").RequireSuccess()
	}
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	server := testserver.New(t)
	customer, secondDevice := server.CreateCustomer(), server.NewAnonymousClient()
	secondDevice.Token = testserver.Decode[api.Session](sendSignIn(server, *customer.User.Email, devapp.Password)).Token

	customer.Post("/auth/sign-out", nil).RequireSuccess()

	customer.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	secondDevice.Get("/me").RequireSuccess()
}

func TestTokenRequiresServerSignature(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()
	validToken, _, err := jwt.NewParser().ParseUnverified(customer.Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		customer.Token, err = jwt.NewWithClaims(method, validToken.Claims).SignedString(key)
		require.NoError(t, err)
		customer.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestSessionCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	server := testserver.New(t)
	server.CreateCustomer()
	server.Clock.Advance(30 * clock.Day)
	activeCustomer := server.CreateCustomer()

	server.RunJob("delete-expired-sessions")

	userIDs, err := database.QueryValues[uuid.UUID](t.Context(), server.Pool, `SELECT user_id FROM sessions`)
	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{activeCustomer.User.ID}, userIDs)
}
