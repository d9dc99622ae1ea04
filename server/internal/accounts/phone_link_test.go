package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func requestLinkCode(client *testserver.Client, e164 string, proof api.IdentityProof) *testserver.Response {
	return client.Post("/me/phone-codes", api.PhoneLinkCodeInput{PhoneNumber: e164, Proof: proof})
}

func submitLinkCode(server *testserver.Server, client *testserver.Client, e164 string) *testserver.Response {
	return client.Put("/me/phone", api.PhoneLinkInput{PhoneNumber: e164, Code: server.ReadSMSCode(e164)})
}

func createLinkedCustomer(server *testserver.Server) *testserver.Client {
	customer := server.CreateCustomer()
	requestLinkCode(customer, phoneNumber, testserver.PasswordProof).RequireSuccess()
	submitLinkCode(server, customer, phoneNumber).RequireSuccess()
	return customer
}

func TestLinkedNumberSignsInToEmailAccount(t *testing.T) {
	server := testserver.New(t)
	customer := createLinkedCustomer(server)

	assert.Equal(t, customer.User.ID, server.CreatePhoneClient(phoneNumber).User.ID)
}

func TestLinkCodeRequiresProofOfIdentity(t *testing.T) {
	server := testserver.New(t)

	response := requestLinkCode(server.CreateCustomer(), phoneNumber, api.IdentityProof{})

	response.RequireFieldError("proof", api.FieldErrorReasonRequired)
	assert.Empty(t, server.SMSGateway.ListMessages(phoneNumber))
}

func TestLinkCodeIsValidForRequestingAccountOnly(t *testing.T) {
	server := testserver.New(t)
	requestLinkCode(server.CreateCustomer(), phoneNumber, testserver.PasswordProof).RequireSuccess()

	submitLinkCode(server, server.CreateCustomer(), phoneNumber).RequireError(http.StatusForbidden, api.ErrorCodeCodeExpired)
}

func TestOtherAccountCannotExhaustAttemptsOfLinkCode(t *testing.T) {
	server := testserver.New(t)
	customer, otherCustomer := server.CreateCustomer(), server.CreateCustomer()
	requestLinkCode(customer, phoneNumber, testserver.PasswordProof).RequireSuccess()

	for range 5 {
		submitLinkCode(server, otherCustomer, phoneNumber)
	}

	submitLinkCode(server, customer, phoneNumber).RequireSuccess()
}

func TestOtherAccountCannotReplaceLinkCode(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	requestLinkCode(customer, phoneNumber, testserver.PasswordProof).RequireSuccess()
	code := server.ReadSMSCode(phoneNumber)
	server.Clock.Advance(time.Minute)

	requestLinkCode(server.CreateCustomer(), phoneNumber, testserver.PasswordProof).RequireSuccess()

	customer.Put("/me/phone", api.PhoneLinkInput{PhoneNumber: phoneNumber, Code: code}).RequireSuccess()
}

func TestTakenNumberIsRevealedOnlyWithItsCode(t *testing.T) {
	server := testserver.New(t)
	server.CreatePhoneClient(phoneNumber)
	customer := server.CreateCustomer()

	requestLinkCode(customer, phoneNumber, testserver.PasswordProof).RequireSuccess()

	submitLinkCode(server, customer, phoneNumber).RequireError(http.StatusConflict, api.ErrorCodePhoneTaken)
}

func TestReplacingNumberRevokesOtherSessions(t *testing.T) {
	server := testserver.New(t)
	lostPhone, newPhone := server.CreatePhoneClient(phoneNumber), server.CreatePhoneClient(phoneNumber)

	requestLinkCode(newPhone, otherPhoneNumber, newPhone.CreateCodeProof(phoneNumber)).RequireSuccess()
	submitLinkCode(server, newPhone, otherPhoneNumber).RequireSuccess()

	lostPhone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	newPhone.Get("/me").RequireSuccess()
}

func TestUnlinkedNumberNoLongerSignsInToAccount(t *testing.T) {
	server := testserver.New(t)
	customer := createLinkedCustomer(server)

	customer.Post("/me/phone/unlink", api.IdentityProofInput{Proof: testserver.PasswordProof}).RequireSuccess()

	assert.NotEqual(t, customer.User.ID, server.CreatePhoneClient(phoneNumber).User.ID)
}

func TestOnlyCredentialCannotBeUnlinked(t *testing.T) {
	client := testserver.New(t).CreatePhoneClient(phoneNumber)

	response := client.Post("/me/phone/unlink", api.IdentityProofInput{Proof: client.CreateCodeProof(phoneNumber)})

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
