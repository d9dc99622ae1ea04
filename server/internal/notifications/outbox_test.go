package notifications_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

func (s scenario) failOneSend(t *testing.T) {
	s.server.PushGateway.FailNextSend()
	require.Error(t, s.server.App.RunJob(t.Context(), "send-notifications"))
}

func TestFailedPushIsRetriedAfterThirtySeconds(t *testing.T) {
	s := createScenario(t)
	s.shop.CreateMessages(s.conversationID, "Bonjour")
	s.failOneSend(t)
	s.server.Clock.Advance(29 * time.Second)
	require.Empty(t, s.customer.ReceivePushes())

	s.server.Clock.Advance(time.Second)

	assert.Len(t, s.customer.ReceivePushes(), 1)
}

func TestPushIsGivenUpAfterEightFailures(t *testing.T) {
	s := createScenario(t)
	s.shop.CreateMessages(s.conversationID, "Bonjour")

	for range 8 {
		s.failOneSend(t)
		s.server.Clock.Advance(clock.Day)
	}

	assert.Empty(t, s.customer.ReceivePushes())
}

func TestSentNotificationIsNotPushedAgain(t *testing.T) {
	s := createScenario(t)
	s.createNotification()

	s.server.Clock.Advance(clock.Day)

	assert.Len(t, s.customer.ReceivePushes(), 1)
}

func TestNotificationSeenWhileQueuedIsNotPushed(t *testing.T) {
	s := createScenario(t)
	s.shop.CreateMessages(s.conversationID, "Bonjour")

	s.customer.Post("/notifications/seen", api.SeenPosition{CreatedUntil: testserver.StartTime}).RequireSuccess()

	assert.Empty(t, s.customer.ReceivePushes())
}

func TestCommitRequestsDispatch(t *testing.T) {
	s := createScenario(t)

	s.shop.CreateMessages(s.conversationID, "Bonjour")

	assert.Len(t, s.server.Notifications.GetDispatchRequests(), 1)
}
