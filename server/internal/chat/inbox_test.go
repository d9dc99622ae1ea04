package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// writeToNewShop starts a conversation with another shop, one minute later.
func (s chatScenario) writeToNewShop(customer *testserver.Client, shopName string) {
	s.server.Clock.Advance(time.Minute)
	shop := s.server.CreatePartner(func(fixture *devapp.PartnerFixture) { fixture.Name = shopName })
	customer.CreateMessages(customer.OpenConversation(shop).ID, "Bonjour")
}

func listCorrespondentNames(conversations []api.Conversation) (names []string) {
	for _, conversation := range conversations {
		names = append(names, conversation.Correspondent.Name)
	}
	return names
}

func TestInboxOmitsConversationWithoutMessages(t *testing.T) {
	s := createChatScenario(t)

	assert.Empty(t, s.customer.ListConversations())
	assert.Empty(t, s.shop.ListConversations())
}

func TestInboxShowsLastMessage(t *testing.T) {
	s := createChatScenario(t)

	s.customer.CreateMessages(s.conversation.ID, "Bonjour", "Merci")

	expected := &api.MessagePreview{SenderID: s.customer.User.ID, Body: "Merci", SentAt: testserver.StartTime}
	assert.Equal(t, expected, s.shop.ListConversations()[0].LastMessage)
}

func TestMessagesAreUnreadOnlyForRecipient(t *testing.T) {
	s := createChatScenario(t)

	s.customer.CreateMessages(s.conversation.ID, "Bonjour", "Merci")

	assert.Equal(t, 2, s.shop.ListConversations()[0].UnreadCount)
	assert.Equal(t, 0, s.customer.ListConversations()[0].UnreadCount)
}

func TestUnreadCountCoversAllConversations(t *testing.T) {
	s := createChatScenario(t)
	secondCustomer := s.server.CreateCustomer()

	s.customer.CreateMessages(s.conversation.ID, "Bonjour", "Merci")
	secondCustomer.CreateMessages(secondCustomer.OpenConversation(s.shop).ID, "Bonsoir")

	assert.Equal(t, 3, s.shop.CountUnreadMessages())
}

func TestNewMessageMovesConversationUp(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, "Bonjour")
	s.writeToNewShop(s.customer, "Chez Lina")
	s.server.Clock.Advance(time.Minute)

	s.shop.CreateMessages(s.conversation.ID, "Bonjour")

	assert.Equal(t, []string{"Fournil des Palmistes", "Chez Lina"}, listCorrespondentNames(s.customer.ListConversations()))
}

func TestInboxOfPartnerOwnerHoldsBothSides(t *testing.T) {
	s := createChatScenario(t)

	s.customer.CreateMessages(s.conversation.ID, "Bonjour")
	s.writeToNewShop(s.shop, "Chez Lina")

	assert.Equal(t, []string{"Chez Lina", "Maëlys"}, listCorrespondentNames(s.shop.ListConversations()))
}

func TestInboxContinuesAfterCursor(t *testing.T) {
	s := createChatScenario(t)
	s.writeToNewShop(s.customer, "Chez Lina")
	s.writeToNewShop(s.customer, "Chez Paul")
	firstPage := testserver.Decode[api.ConversationPage](s.customer.Get("/conversations?limit=1"))
	require.NotNil(t, firstPage.NextCursor)

	secondPage := testserver.Decode[api.ConversationPage](s.customer.Get("/conversations?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"Chez Lina"}, listCorrespondentNames(secondPage.Items))
}
