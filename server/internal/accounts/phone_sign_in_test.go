package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

const (
	phoneNumber      = testserver.PhoneNumber
	otherPhoneNumber = "+594694205678"
	// incorrectCode is never generated, because it is not numeric.
	incorrectCode = "abcdef"
)

func omitProfile(input *api.PhoneSignInInput) {
	input.Profile = nil
}

func TestPhoneSignUpCreatesAccountWithoutEmail(t *testing.T) {
	client := testserver.New(t).CreatePhoneClient(phoneNumber)

	user := testserver.Decode[api.User](client.Get("/me"))

	assert.Equal(t, new("+594 694 20 12 34"), user.PhoneNumber)
	assert.Nil(t, user.Email)
}

func TestPhoneSignInFindsAccountInAnyNotation(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreatePhoneClient(phoneNumber)
	server.RequestSignInCode("06 94 20 12 34").RequireSuccess()

	response := server.SignInByPhone("+33 6 94 20 12 34", server.ReadSMSCode(phoneNumber), omitProfile)

	assert.Equal(t, customer.User.ID, testserver.Decode[api.Session](response).User.ID)
}

func TestNewNumberWithoutProfileKeepsItsCode(t *testing.T) {
	server := testserver.New(t)
	code := server.CreateSignInCode(phoneNumber)

	server.SignInByPhone(phoneNumber, code, omitProfile).RequireError(http.StatusConflict, api.ErrorCodeProfileRequired)

	server.SignInByPhone(phoneNumber, code).RequireSuccess()
}

func TestPhoneSignUpRejectsBlankName(t *testing.T) {
	server := testserver.New(t)

	response := server.SignInByPhone(phoneNumber, server.CreateSignInCode(phoneNumber),
		func(input *api.PhoneSignInInput) { input.Profile.DisplayName = "  " })

	response.RequireFieldError("displayName", api.FieldErrorReasonRequired)
}

func TestSignInCodeRequestRejectsLandline(t *testing.T) {
	testserver.New(t).RequestSignInCode("05 94 30 12 34").RequireFieldError("phoneNumber", api.FieldErrorReasonNotMobileNumber)
}

func TestSignInCodeRequestDoesNotRevealWhetherAccountExists(t *testing.T) {
	server := testserver.New(t)
	responseWithoutAccount := server.RequestSignInCode(phoneNumber)
	server.CreatePhoneClient(phoneNumber)

	assert.Equal(t, responseWithoutAccount, server.RequestSignInCode(phoneNumber))
}

func TestSignInCodeIsSentInRequestedLanguage(t *testing.T) {
	server := testserver.New(t)

	server.NewAnonymousClient().Post("/auth/phone-codes", api.SignInCodeInput{PhoneNumber: phoneNumber, Language: new(api.LanguageEn)})

	assert.Contains(t, server.SMSGateway.ListMessages(phoneNumber)[0], "is your Katouri sign-in code")
}

func TestServerWithoutSMSGatewayHasNoPhoneSignIn(t *testing.T) {
	server := testserver.New(t)
	server.Accounts.SMSGateway = nil

	assert.False(t, testserver.Decode[api.Capabilities](server.NewAnonymousClient().Get("/capabilities")).PhoneSignInAvailable)
	server.RequestSignInCode(phoneNumber).RequireError(http.StatusConflict, api.ErrorCodeSmsUnavailable)
}
