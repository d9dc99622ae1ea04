package notifications_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// registerInstallation registers the same phone on every call, and returns what it has missed.
func registerInstallation(client *testserver.Client) []api.Notification {
	response := client.Put("/installations/3f0c1f6e-8a52-4c8e-9d55-0b6f6a1c2d3e", nil)
	return testserver.Decode[api.Installation](response).MissedNotifications
}

func TestNotificationReachesSocketOnAnotherServer(t *testing.T) {
	s := createScenario(t)
	s.server.OpenSocket(s.shop)
	socket := s.server.NewReplica().OpenSocket(s.customer)

	notification := s.createNotification()

	assert.Equal(t, notification, testserver.WaitForEvent[api.Notification](socket, "notification.new"))
}

func TestInstallationMissesOnlyWhatFollowsItsRegistration(t *testing.T) {
	s := createScenario(t)
	s.createNotification()
	s.server.Clock.Advance(time.Second)
	registerInstallation(s.customer)

	later := s.createNotification()
	s.server.Clock.Advance(time.Hour)

	assert.Equal(t, []api.Notification{later}, registerInstallation(s.customer))
}

func TestSeenNotificationIsNotMissed(t *testing.T) {
	s := createScenario(t)
	registerInstallation(s.customer)
	notification := s.createNotification()

	s.customer.Post("/notifications/"+notification.ID.String()+"/seen", nil).RequireSuccess()

	assert.Empty(t, registerInstallation(s.customer))
}

func TestNextUserOfInstallationReceivesNothingOfPreviousUser(t *testing.T) {
	s := createScenario(t)
	registerInstallation(s.customer)
	s.createNotification()

	assert.Empty(t, registerInstallation(s.server.CreateCustomer()))
}
