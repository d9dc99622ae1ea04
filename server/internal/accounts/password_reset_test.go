package accounts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

const unknownEmail = "nobody@example.test"

func resetPassword(server *testserver.Server, email, code string) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/password-reset",
		api.PasswordResetInput{Email: email, Code: code, NewPassword: newPassword})
}

func TestResetPasswordReplacesPassword(t *testing.T) {
	server := testserver.New(t)
	email := *server.CreateCustomer().User.Email

	resetPassword(server, " "+strings.ToUpper(email), server.CreateResetCode(email)).RequireSuccess()

	sendSignIn(server, email, newPassword).RequireSuccess()
}

func TestResetPasswordLeavesOnlyItsOwnSession(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	response := resetPassword(server, *customer.User.Email, server.CreateResetCode(*customer.User.Email))

	server.NewSessionClient(response).Get("/me").RequireSuccess()
	customer.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestResetPasswordLiftsSignInBlock(t *testing.T) {
	server := testserver.New(t)
	email := *server.CreateCustomer().User.Email
	sendFailedSignIns(server, email, 10)

	resetPassword(server, email, server.CreateResetCode(email)).RequireSuccess()

	sendSignIn(server, email, newPassword).RequireSuccess()
}

func TestResetCodeNeverEntersOutbox(t *testing.T) {
	server := testserver.New(t)
	server.CreateResetCode(*server.CreateCustomer().User.Email)

	messages, err := database.QueryValues[string](t.Context(), server.Pool, `SELECT message::text FROM mail_outbox`)

	require.NoError(t, err)
	assert.Empty(t, messages)
}

func TestUnknownAddressReceivesNoResetMail(t *testing.T) {
	server := testserver.New(t)

	server.RequestPasswordReset(unknownEmail).RequireSuccess()

	assert.Empty(t, server.MailSender.ListMessages(unknownEmail))
}

func TestResetResponsesDoNotRevealWhetherAccountExists(t *testing.T) {
	server := testserver.New(t)
	// Six rounds of six attempts pass both the limit per code and the limit per day.
	collectResponses := func(email string) (bodies []string) {
		for range 6 {
			bodies = append(bodies, strings.ReplaceAll(string(server.RequestPasswordReset(email).Body), email, ""))
			for range 6 {
				bodies = append(bodies, string(resetPassword(server, email, incorrectCode).Body))
			}
		}
		return bodies
	}

	assert.Equal(t, collectResponses(unknownEmail), collectResponses(*server.CreateCustomer().User.Email))
}

func TestResetRequestDoesNotWaitForAccountLookup(t *testing.T) {
	server := testserver.New(t)
	defer server.Accounts.WaitForResetMail()

	err := database.RunTransaction(t.Context(), server.Pool, func(tx *database.Tx) error {
		_, err := tx.Exec(t.Context(), `LOCK TABLE users`)
		server.NewAnonymousClient().Post("/auth/password-reset-codes", api.PasswordResetCodeInput{Email: unknownEmail}).RequireSuccess()
		return err
	})

	require.NoError(t, err)
}

func TestServerWithoutMailHasNoPasswordReset(t *testing.T) {
	server := testserver.New(t)
	server.Mail.Sender = nil

	assert.False(t, testserver.Decode[api.Capabilities](server.NewAnonymousClient().Get("/capabilities")).MailAvailable)
	server.RequestPasswordReset(unknownEmail).RequireError(http.StatusConflict, api.ErrorCodeMailUnavailable)
}
