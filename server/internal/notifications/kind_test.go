package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func (s scenario) setKindMuted(kind api.NotificationKind, isMuted bool) *testserver.Response {
	return s.customer.Patch("/notifications/settings", api.NotificationSettingInput{Kind: kind, IsMuted: isMuted})
}

func TestOnlyMutedKindIsNotPushed(t *testing.T) {
	s := createScenario(t)
	s.setKindMuted(api.NotificationKindNewBasket, true).RequireSuccess()

	s.createNotification()
	s.shop.CreateMessages(s.conversationID, "Bonjour")

	assert.Equal(t, []string{"Fournil des Palmistes"}, s.customer.ReceivePushTitles())
}

func TestMutedKindIsListedAsSeen(t *testing.T) {
	s := createScenario(t)
	s.setKindMuted(api.NotificationKindNewBasket, true).RequireSuccess()

	assert.True(t, s.createNotification().IsSeen)
}

func TestUnmutingKindKeepsOtherSettings(t *testing.T) {
	s := createScenario(t)
	s.setKindMuted(api.NotificationKindNewBasket, true).RequireSuccess()
	s.setKindMuted(api.NotificationKindRefund, true).RequireSuccess()

	s.setKindMuted(api.NotificationKindNewBasket, false).RequireSuccess()

	settings := testserver.Decode[api.NotificationSettings](s.customer.Get("/notifications/settings"))
	assert.Equal(t, []api.NotificationKind{api.NotificationKindRefund}, settings.MutedKinds)
}

func TestUnknownKindIsRefused(t *testing.T) {
	createScenario(t).setKindMuted("newsletter", true).RequireFieldError("kind", api.FieldErrorReasonInvalid)
}
