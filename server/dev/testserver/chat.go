package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
	"katouri/server/internal/chat"
)

// OpenConversation opens this customer's conversation with the partner that owner owns.
func (c *Client) OpenConversation(owner *Client) api.Conversation {
	c.server.t.Helper()
	return Decode[api.Conversation](c.Post("/conversations", api.ConversationInput{PartnerID: owner.User.Partner.ID}))
}

// CreateMessages stores one text of this user per body, without a socket.
func (c *Client) CreateMessages(conversationID uuid.UUID, bodies ...string) {
	c.server.t.Helper()
	for _, body := range bodies {
		require.NoError(c.server.t, c.server.Chat.SendMessage(c.server.t.Context(), chat.MessageInput{
			ConversationID: conversationID, SenderID: c.User.ID, ClientID: uuid.NewString(), Body: body,
		}))
	}
}

// ListMessages reads the latest messages of a conversation, oldest first.
func (c *Client) ListMessages(conversationID uuid.UUID) []api.Message {
	c.server.t.Helper()
	return Decode[api.MessageList](c.Get("/conversations/" + conversationID.String() + "/messages")).Items
}

// ListConversations reads the first page of the inbox.
func (c *Client) ListConversations() []api.Conversation {
	c.server.t.Helper()
	return Decode[api.ConversationPage](c.Get("/conversations")).Items
}

// CountUnreadMessages reads the count of the Messages bubble.
func (c *Client) CountUnreadMessages() int {
	c.server.t.Helper()
	return Decode[api.UnreadMessageCount](c.Get("/messages/unread-count")).UnreadCount
}
