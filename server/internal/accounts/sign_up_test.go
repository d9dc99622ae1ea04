package accounts_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func sendSignUp(server *testserver.Server, email string) *testserver.Response {
	input := testserver.NewSignUpInput()
	input.Email = email
	return server.NewAnonymousClient().Post("/auth/sign-up", input)
}

func TestSignUpOpensSession(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()

	assert.Equal(t, customer.User, testserver.Decode[api.User](customer.Get("/me")))
}

func TestSignUpDefaultsToFrench(t *testing.T) {
	assert.Equal(t, api.LanguageFr, testserver.New(t).CreateCustomer().User.Language)
}

func TestSignUpRecordsAcceptanceOfTerms(t *testing.T) {
	server := testserver.New(t)
	server.CreateCustomer()

	var acceptedAt time.Time
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT terms_accepted_at FROM users`).Scan(&acceptedAt))

	assert.Equal(t, testserver.StartTime, acceptedAt)
}

func TestSignUpStoresBcryptHash(t *testing.T) {
	server := testserver.New(t)
	server.CreateCustomer()

	var hash string
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT password_hash FROM users`).Scan(&hash))

	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(hash), []byte(devapp.Password)))
}

func TestSignUpRejectsTakenEmailInAnyCase(t *testing.T) {
	server := testserver.New(t)
	sendSignUp(server, "client@example.com").RequireSuccess()

	sendSignUp(server, "CLIENT@example.com").RequireError(http.StatusConflict, "email_taken")
}

func TestConcurrentSignUpsCreateOneAccount(t *testing.T) {
	server := testserver.New(t)

	statuses := testserver.CountConcurrentStatuses(4, func(int) *testserver.Response { return sendSignUp(server, "client@example.com") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, statuses)
}

func TestSignUpRejectsInvalidFieldWithoutCreatingAccount(t *testing.T) {
	client := testserver.New(t).NewAnonymousClient()
	validInput := map[string]string{
		"email": "client@example.com", "password": "12345678", "displayName": "Maëlys", "municipalityCode": "97302",
	}
	for name, test := range map[string]struct {
		field, value string
		expected     api.FieldError
	}{
		"email without at sign":       {"email", "client.example.com", api.FieldError{Reason: "invalid"}},
		"email without dot in domain": {"email", "client@example", api.FieldError{Reason: "invalid"}},
		"email with display name":     {"email", "Client <client@example.com>", api.FieldError{Reason: "invalid"}},
		"email with line break":       {"email", "client@example.com\r\nBcc: other@example.com", api.FieldError{Reason: "invalid"}},
		"password of 7 characters":    {"password", "ééééééé", api.FieldError{Reason: "too_short", Limit: new(8)}},
		"password of 74 bytes":        {"password", strings.Repeat("é", 37), api.FieldError{Reason: "too_long", Limit: new(72)}},
		"blank name":                  {"displayName", " \t", api.FieldError{Reason: "required"}},
		"name of 61 characters":       {"displayName", strings.Repeat("a", 61), api.FieldError{Reason: "too_long", Limit: new(60)}},
		"postal code of Cayenne":      {"municipalityCode", "97300", api.FieldError{Reason: "invalid"}},
	} {
		t.Run(name, func(t *testing.T) {
			input := maps.Clone(validInput)
			input[test.field] = test.value

			response := client.WithTest(t).Post("/auth/sign-up", input)

			assert.Equal(t, test.expected, response.RequireFieldError(test.field, test.expected.Reason))
		})
	}
	client.Post("/auth/sign-up", validInput).RequireSuccess()
}
