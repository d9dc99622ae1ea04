package accounts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

const newPassword = "a brand new password"

var incorrectProof = api.IdentityProof{Password: new("incorrect password")}

func changePassword(client *testserver.Client, proof api.IdentityProof) *testserver.Response {
	return client.Put("/me/password", api.PasswordChangeInput{NewPassword: newPassword, Proof: proof})
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	changePassword(customer, testserver.PasswordProof).RequireSuccess()

	sendSignIn(server, *customer.User.Email, newPassword).RequireSuccess()
	sendSignIn(server, *customer.User.Email, devapp.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestChangePasswordRevokesOnlyOtherSessions(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	otherPhone := server.NewSessionClient(sendSignIn(server, *customer.User.Email, devapp.Password))

	changePassword(customer, testserver.PasswordProof).RequireSuccess()

	customer.Get("/me").RequireSuccess()
	otherPhone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestChangePasswordClosesSocketOfOtherSession(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	socket := server.OpenSocket(server.NewSessionClient(sendSignIn(server, *customer.User.Email, devapp.Password)))

	changePassword(customer, testserver.PasswordProof).RequireSuccess()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestChangePasswordTellsUserByMail(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	changePassword(customer, testserver.PasswordProof).RequireSuccess()
	server.RunJob("send-mail")

	assert.Contains(t, server.MailSender.ListMessages(*customer.User.Email)[0].Text, "modifié le 12 janvier 2027, 12:00")
}

func TestChangePasswordRejectsMoreThanSeventyTwoBytes(t *testing.T) {
	input := api.PasswordChangeInput{NewPassword: strings.Repeat("é", 37), Proof: testserver.PasswordProof}

	testserver.New(t).CreateCustomer().Put("/me/password", input).RequireFieldError("newPassword", api.FieldErrorReasonTooLong)
}

func TestPhoneCodeProvesIdentityOnce(t *testing.T) {
	customer := createLinkedCustomer(testserver.New(t))
	proof := customer.CreateCodeProof(phoneNumber)

	changePassword(customer, proof).RequireSuccess()

	changePassword(customer, proof).RequireError(http.StatusForbidden, api.ErrorCodeCodeExpired)
}

func TestIncorrectProofKeepsSession(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()

	changePassword(customer, incorrectProof).RequireError(http.StatusForbidden, api.ErrorCodePasswordIncorrect)

	customer.Get("/me").RequireSuccess()
}

func TestTenIncorrectProofsBlockConfirmation(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()

	statusCounts := testserver.CountConcurrentStatuses(12, func(int) *testserver.Response {
		return changePassword(customer, incorrectProof)
	})

	assert.Equal(t, map[int]int{http.StatusForbidden: 10, http.StatusTooManyRequests: 2}, statusCounts)
}

func TestFailedSignInsDoNotBlockConfirmation(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	sendFailedSignIns(server, *customer.User.Email, 10)

	changePassword(customer, testserver.PasswordProof).RequireSuccess()
}
