package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func sendSignIn(server *testserver.Server, email, password string) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/sign-in", api.SignInInput{Email: email, Password: password})
}

func sendFailedSignIns(server *testserver.Server, email string, attemptCount int) {
	for range attemptCount {
		sendSignIn(server, email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestSignInIgnoresCaseAndSurroundingSpacesOfEmail(t *testing.T) {
	server := testserver.New(t)
	account := testserver.Decode[api.Session](sendSignUp(server, "Client@Example.com "))

	for _, email := range []string{"client@example.com", " CLIENT@example.com"} {
		assert.Equal(t, account.User.ID, testserver.Decode[api.Session](sendSignIn(server, email, devapp.Password)).User.ID)
	}
}

func TestSignInDoesNotRevealWhetherAccountExists(t *testing.T) {
	server := testserver.New(t)
	sendSignUp(server, "client@example.com").RequireSuccess()

	wrongPassword := sendSignIn(server, "client@example.com", "wrong password")
	unknownEmail := sendSignIn(server, "unknown@example.com", "wrong password")

	wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestSignInDoesNotTruncatePasswordAtSeventyTwoBytes(t *testing.T) {
	server, password := testserver.New(t), strings.Repeat("é", 36)
	email := *server.CreateCustomer(func(input *api.SignUpInput) { input.Password = password }).User.Email

	sendSignIn(server, email, password).RequireSuccess()
	sendSignIn(server, email, password+"x").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestTenFailedSignInsBlockAccountForFifteenMinutes(t *testing.T) {
	server := testserver.New(t)
	email := *server.CreateCustomer().User.Email
	sendFailedSignIns(server, strings.ToUpper(email), 10)

	sendSignIn(server, email, devapp.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.Clock.Advance(15 * time.Minute)
	sendSignIn(server, email, devapp.Password).RequireSuccess()
}

func TestFailedSignInsDoNotBlockOtherAccountAtSameAddress(t *testing.T) {
	server := testserver.New(t)
	sendFailedSignIns(server, *server.CreateCustomer().User.Email, 10)

	sendSignIn(server, *server.CreateCustomer().User.Email, devapp.Password).RequireSuccess()
}

func TestSuccessfulSignInResetsFailureCount(t *testing.T) {
	server := testserver.New(t)
	email := *server.CreateCustomer().User.Email

	for range 2 {
		sendFailedSignIns(server, email, 9)
		sendSignIn(server, email, devapp.Password).RequireSuccess()
	}
}
