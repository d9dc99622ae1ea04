package notifications_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
	"katouri/server/internal/chat"
)

func TestMessageNotifiesOnlyOtherParty(t *testing.T) {
	s := createScenario(t)

	s.customer.CreateMessages(s.conversationID, "Bonjour")

	assert.Equal(t, []string{"Maëlys"}, s.shop.ReceivePushTitles())
	assert.Empty(t, s.customer.ReceivePushes())
}

func TestMessageFromPartnerIsTitledWithBusinessName(t *testing.T) {
	s := createScenario(t)

	s.shop.CreateMessages(s.conversationID, "Bonjour")

	assert.Equal(t, []string{"Fournil des Palmistes"}, s.customer.ReceivePushTitles())
}

func TestMessageTextIsNotInterpreted(t *testing.T) {
	s := createScenario(t)

	s.shop.CreateMessages(s.conversationID, `{{.SenderName}} <b>"l'été"</b>`)

	assert.Equal(t, `{{.SenderName}} <b>"l'été"</b>`, s.customer.ListNotifications()[0].Body)
}

func TestLongMessageIsShortenedByCodePoint(t *testing.T) {
	s := createScenario(t)

	s.shop.CreateMessages(s.conversationID, strings.Repeat("🍍", 1000))

	assert.Equal(t, strings.Repeat("🍍", 199)+"…", s.customer.ListNotifications()[0].Body)
}

func TestLatestMessageReplacesEarlierOnesInList(t *testing.T) {
	s := createScenario(t)

	s.shop.CreateMessages(s.conversationID, "Bonjour", "À ce soir")

	listed := s.customer.ListNotifications()
	require.Len(t, listed, 1)
	assert.Equal(t, "À ce soir", listed[0].Body)
}

func TestResentMessageIsNotifiedOnce(t *testing.T) {
	s := createScenario(t)
	input := chat.MessageInput{ConversationID: s.conversationID, SenderID: s.shop.User.ID, ClientID: "client-1", Body: "Bonjour"}
	require.NoError(t, s.server.Chat.SendMessage(t.Context(), input))
	s.server.RunJob("send-notifications")

	require.NoError(t, s.server.Chat.SendMessage(t.Context(), input))

	assert.Len(t, s.customer.ReceivePushes(), 1)
}

func TestReadingConversationMarksOnlyItsNotificationsSeen(t *testing.T) {
	s := createScenario(t)
	s.createNotification()
	s.shop.CreateMessages(s.conversationID, "Bonjour")

	s.customer.Post("/conversations/"+s.conversationID.String()+"/read", api.ReadPosition{Sequence: 1}).RequireSuccess()

	assert.Equal(t, 1, s.customer.CountUnseenNotifications())
}
