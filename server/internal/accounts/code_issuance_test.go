package accounts_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

func sendFiveCodes(server *testserver.Server) {
	for range 5 {
		server.RequestSignInCode(phoneNumber).RequireSuccess()
		server.Clock.Advance(time.Minute)
	}
}

func TestRequestWithinOneMinuteSendsNoNewCode(t *testing.T) {
	server := testserver.New(t)
	server.CreateSignInCode(phoneNumber)
	server.Clock.Advance(59 * time.Second)

	delivery := testserver.Decode[api.CodeDelivery](server.RequestSignInCode(phoneNumber))

	assert.Equal(t, testserver.BuildTime(12, 1), delivery.ResendAt)
	assert.Len(t, server.SMSGateway.ListMessages(phoneNumber), 1)
}

func TestSixthCodeOfDayIsRefusedOnAnyServer(t *testing.T) {
	server := testserver.New(t)
	sendFiveCodes(server)

	body := server.NewReplica().RequestSignInCode(phoneNumber).RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyCodes)

	assert.Contains(t, body.Message, "phoneNumber exceeds the limit of 5 codes per day")
}

func TestDailyCodeLimitEndsAtMidnightInCayenne(t *testing.T) {
	server := testserver.New(t)
	sendFiveCodes(server)

	server.Clock.Set(testserver.BuildTime(23, 59))
	server.RequestSignInCode(phoneNumber).RequireError(http.StatusTooManyRequests, api.ErrorCodeTooManyCodes)
	server.Clock.Advance(time.Minute)
	server.RequestSignInCode(phoneNumber).RequireSuccess()
}

func TestConcurrentRequestsStayWithinDailySMSTotal(t *testing.T) {
	server := testserver.New(t, "SMS_DAILY_LIMIT=3")

	statusCounts := testserver.CountConcurrentStatuses(10, func(index int) *testserver.Response {
		return server.RequestSignInCode(fmt.Sprintf("069420000%d", index))
	})

	assert.Equal(t, map[int]int{http.StatusAccepted: 3, http.StatusTooManyRequests: 7}, statusCounts)
}

func TestFailedSMSCountsTowardsNoLimit(t *testing.T) {
	server := testserver.New(t, "SMS_DAILY_LIMIT=1")
	server.SMSGateway.FailNextSend()
	server.RequestSignInCode(phoneNumber).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	server.RequestSignInCode(phoneNumber).RequireSuccess()

	assert.Len(t, server.SMSGateway.ListMessages(phoneNumber), 1)
}

func TestCodeCleanupKeepsUsableCodeOfPreviousDay(t *testing.T) {
	server := testserver.New(t)
	server.CreateSignInCode(otherPhoneNumber)
	server.Clock.Set(testserver.BuildTime(23, 58))
	server.CreateSignInCode(phoneNumber)
	server.Clock.Advance(3 * time.Minute)

	server.RunJob("delete-expired-codes")

	recipients, err := database.QueryValues[string](t.Context(), server.Pool, `SELECT recipient FROM verification_codes`)
	require.NoError(t, err)
	assert.Equal(t, []string{phoneNumber}, recipients)
}
