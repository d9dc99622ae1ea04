package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestCodeIsUsableOnce(t *testing.T) {
	server := testserver.New(t)
	code := server.CreateSignInCode(phoneNumber)

	statusCounts := testserver.CountConcurrentStatuses(8, func(int) *testserver.Response {
		return server.SignInByPhone(phoneNumber, code)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusForbidden: 7}, statusCounts)
}

func TestCodeIgnoresSpaces(t *testing.T) {
	server := testserver.New(t)
	code := server.CreateSignInCode(phoneNumber)

	server.SignInByPhone(phoneNumber, code[:3]+" "+code[3:]).RequireSuccess()
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := testserver.New(t)
	code, otherCode := server.CreateSignInCode(phoneNumber), server.CreateSignInCode(otherPhoneNumber)

	server.Clock.Advance(10*time.Minute - time.Second)
	server.SignInByPhone(phoneNumber, code).RequireSuccess()
	server.Clock.Advance(time.Second)
	server.SignInByPhone(otherPhoneNumber, otherCode).RequireError(http.StatusForbidden, api.ErrorCodeCodeExpired)
}

func TestCodeAcceptsFifthAttempt(t *testing.T) {
	server := testserver.New(t)
	code := server.CreateSignInCode(phoneNumber)
	for range 4 {
		server.SignInByPhone(phoneNumber, incorrectCode).RequireError(http.StatusForbidden, api.ErrorCodeCodeIncorrect)
	}

	server.SignInByPhone(phoneNumber, code).RequireSuccess()
}

func TestCodeRefusesSixthAttemptOnAnyServer(t *testing.T) {
	server := testserver.New(t)
	code := server.CreateSignInCode(phoneNumber)
	testserver.CountConcurrentStatuses(5, func(int) *testserver.Response { return server.SignInByPhone(phoneNumber, incorrectCode) })

	server.NewReplica().SignInByPhone(phoneNumber, code).RequireError(http.StatusForbidden, api.ErrorCodeCodeExpired)
}

func TestNewCodeInvalidatesPreviousOne(t *testing.T) {
	server := testserver.New(t)
	previousCode := server.CreateSignInCode(phoneNumber)
	server.Clock.Advance(time.Minute)
	server.CreatePhoneClient(phoneNumber)

	server.SignInByPhone(phoneNumber, previousCode).RequireError(http.StatusForbidden, api.ErrorCodeCodeExpired)
}

func TestCodeIsValidForItsPurposeOnly(t *testing.T) {
	server := testserver.New(t)
	proof := server.CreatePhoneClient(phoneNumber).CreateCodeProof(phoneNumber)

	server.SignInByPhone(phoneNumber, *proof.Code).RequireError(http.StatusForbidden, api.ErrorCodeCodeExpired)
}

func TestStoredCodeCannotBeVerifiedWithoutServerSecret(t *testing.T) {
	server := testserver.New(t)
	code := server.CreateSignInCode(phoneNumber)

	server.Accounts.TokenSecret = []byte("another secret")

	server.SignInByPhone(phoneNumber, code).RequireError(http.StatusForbidden, api.ErrorCodeCodeIncorrect)
}
