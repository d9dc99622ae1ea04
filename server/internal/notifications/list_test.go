package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

func TestNotificationsArePagedNewestFirst(t *testing.T) {
	s := createScenario(t)
	older, newer := s.createNotification(), s.createNotification()

	firstPage := testserver.Decode[api.NotificationPage](s.customer.Get("/notifications?limit=1"))
	secondPage := testserver.Decode[api.NotificationPage](s.customer.Get("/notifications?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.Notification{newer, older}, append(firstPage.Items, secondPage.Items...))
}

func TestListFollowsCurrentLanguage(t *testing.T) {
	s := createScenario(t)
	s.createNotification()

	s.customer.Patch("/me", api.ProfileInput{Language: new(api.LanguageFr)}).RequireSuccess()

	assert.Equal(t, "Fournil des Palmistes\u00a0: nouveau panier", s.customer.ListNotifications()[0].Title)
}

func TestMarkingListSeenLeavesLaterNotifications(t *testing.T) {
	s := createScenario(t)
	s.createNotification()
	lastDisplayed := s.createNotification()
	s.createNotification()

	s.customer.Post("/notifications/seen", api.SeenPosition{CreatedUntil: lastDisplayed.CreatedAt}).RequireSuccess()

	assert.Equal(t, 1, s.customer.CountUnseenNotifications())
}

func TestOtherUserCannotMarkNotificationSeen(t *testing.T) {
	s := createScenario(t)
	notification := s.createNotification()

	s.shop.Post("/notifications/"+notification.ID.String()+"/seen", nil).RequireSuccess()

	assert.Equal(t, 1, s.customer.CountUnseenNotifications())
}

func TestNotificationsAreDeletedAfterSixtyDays(t *testing.T) {
	s := createScenario(t)
	s.createNotification()
	s.createNotification()
	s.server.Clock.Advance(60 * clock.Day)

	s.server.RunJob("delete-expired-notifications")

	remainingCount, err := s.server.Notifications.CountUnseenNotifications(t.Context(), s.customer.User.ID)
	require.NoError(t, err)
	assert.Equal(t, 1, remainingCount)
}
