package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func (s chatScenario) markRead(reader *testserver.Client, sequence int) {
	reader.Post(s.buildPath("/read"), api.ReadPosition{Sequence: sequence}).RequireSuccess()
}

func (s chatScenario) getConversation(viewer *testserver.Client) api.Conversation {
	return testserver.Decode[api.Conversation](viewer.Get(s.buildPath("")))
}

func TestHistoryReturnsNewestMessagesOfRange(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, "A", "B", "C", "D", "E")

	for query, expectedSequences := range map[string][]int{
		"limit=2":                  {4, 5},
		"limit=2&beforeSequence=4": {2, 3},
		"afterSequence=2":          {3, 4, 5},
		"afterSequence=1&limit=2":  {4, 5},
		"afterSequence=5":          nil,
	} {
		t.Run(query, func(t *testing.T) {
			list := testserver.Decode[api.MessageList](s.shop.WithTest(t).Get(s.buildPath("/messages?" + query)))

			assert.Equal(t, expectedSequences, listSequences(list.Items))
		})
	}
}

func TestMessagesAfterReadPositionStayUnread(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, "A", "B", "C")

	s.markRead(s.shop, 2)

	assert.Equal(t, 1, s.shop.CountUnreadMessages())
}

func TestReadTimeIsSetOnlyOnReceivedMessages(t *testing.T) {
	s := createChatScenario(t)
	s.shop.CreateMessages(s.conversation.ID, "A")
	s.customer.CreateMessages(s.conversation.ID, "B")

	s.markRead(s.shop, 2)

	messages := s.shop.ListMessages(s.conversation.ID)
	assert.Nil(t, messages[0].ReadAt)
	assert.Equal(t, &testserver.StartTime, messages[1].ReadAt)
}

func TestReadEventReachesSender(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, "A")
	socket := s.server.OpenSocket(s.customer)

	s.markRead(s.shop, 1)

	expected := api.ReadReceipt{ConversationID: s.conversation.ID, ReaderID: s.shop.User.ID, Sequence: 1}
	assert.Equal(t, expected, testserver.WaitForEvent[api.ReadReceipt](socket, "read"))
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, "A", "B")
	s.markRead(s.shop, 2)

	s.markRead(s.shop, 1)

	assert.Equal(t, 2, s.getConversation(s.shop).ReadSequence)
}

func TestReadPositionStopsAtLastMessage(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, "A")

	s.markRead(s.shop, 99)

	assert.Equal(t, 1, s.getConversation(s.customer).CorrespondentReadSequence)
}
