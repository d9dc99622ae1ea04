package chat_test

import (
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// chatScenario is a conversation between a customer and a shop, without messages.
type chatScenario struct {
	server       *testserver.Server
	shop         *testserver.Client
	customer     *testserver.Client
	conversation api.Conversation
}

func createChatScenario(t *testing.T) chatScenario {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	return chatScenario{server, shop, customer, customer.OpenConversation(shop)}
}

func (s chatScenario) buildPath(suffix string) string {
	return "/conversations/" + s.conversation.ID.String() + suffix
}

// sendOnNewSocket always uses the client ID "message-1".
func (s chatScenario) sendOnNewSocket(sender *testserver.Client, body string) *testserver.Socket {
	socket := s.server.OpenSocket(sender)
	socket.SendEvent("message.send", api.MessageInput{ConversationID: s.conversation.ID, ClientID: "message-1", Body: body})
	return socket
}

func waitForMessage(socket *testserver.Socket) api.Message {
	return testserver.WaitForEvent[api.Message](socket, "message.new")
}

func waitForRejection(socket *testserver.Socket) api.MessageRejection {
	return testserver.WaitForEvent[api.MessageRejection](socket, "message.rejected")
}

func listSequences(messages []api.Message) (sequences []int) {
	for _, message := range messages {
		sequences = append(sequences, message.Sequence)
	}
	return sequences
}

func TestMessageReachesRecipient(t *testing.T) {
	s := createChatScenario(t)
	shopSocket := s.server.OpenSocket(s.shop)

	s.sendOnNewSocket(s.customer, "Bonjour")

	assert.Equal(t, "Bonjour", waitForMessage(shopSocket).Body)
}

func TestMessageIsAcknowledgedWithItsClientID(t *testing.T) {
	s := createChatScenario(t)

	socket := s.sendOnNewSocket(s.customer, "Bonjour")

	assert.Equal(t, "message-1", waitForMessage(socket).ClientID)
}

func TestMessageIsTrimmed(t *testing.T) {
	s := createChatScenario(t)

	socket := s.sendOnNewSocket(s.customer, " Bonjour\nMerci \n")

	assert.Equal(t, "Bonjour\nMerci", waitForMessage(socket).Body)
}

func TestResentMessageIsStoredOnce(t *testing.T) {
	s := createChatScenario(t)
	first := waitForMessage(s.sendOnNewSocket(s.customer, "Bonjour"))

	second := waitForMessage(s.sendOnNewSocket(s.customer, "Bonjour"))

	assert.Equal(t, first, second)
	assert.Len(t, s.shop.ListMessages(s.conversation.ID), 1)
	assert.Equal(t, 1, s.shop.CountUnreadMessages())
}

func TestConcurrentMessagesAreNumberedWithoutGaps(t *testing.T) {
	s := createChatScenario(t)

	var group sync.WaitGroup
	for _, sender := range []*testserver.Client{s.customer, s.shop, s.customer, s.shop} {
		group.Go(func() { sender.CreateMessages(s.conversation.ID, "A", "B") })
	}
	group.Wait()

	assert.Equal(t, []int{1, 2, 3, 4, 5, 6, 7, 8}, listSequences(s.shop.ListMessages(s.conversation.ID)))
}

func TestMessageOfThousandCodePointsIsDelivered(t *testing.T) {
	for name, character := range map[string]string{"four bytes in UTF-8": "🥭", "six bytes in JSON": "<"} {
		t.Run(name, func(t *testing.T) {
			s := createChatScenario(t)
			body := strings.Repeat(character, 1000)

			assert.Equal(t, body, waitForMessage(s.sendOnNewSocket(s.customer, body)).Body)
		})
	}
}

func TestInvalidMessageIsRejectedWithItsViolation(t *testing.T) {
	testCases := map[string]struct {
		body     string
		expected api.FieldError
	}{
		"1001 code points": {strings.Repeat("é", 1001), api.FieldError{Reason: "too_long", Limit: new(1000)}},
		"only white space": {" \n", api.FieldError{Reason: "required"}},
		"NUL character":    {"a\x00b", api.FieldError{Reason: "invalid"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := createChatScenario(t)

			rejection := waitForRejection(s.sendOnNewSocket(s.customer, testCase.body))

			assert.Equal(t, "message-1", rejection.ClientID)
			assert.Equal(t, &map[string]api.FieldError{"body": testCase.expected}, rejection.Error.Fields)
			assert.Empty(t, s.shop.ListMessages(s.conversation.ID))
		})
	}
}

func TestMessageOfThirdUserIsRejected(t *testing.T) {
	s := createChatScenario(t)

	rejection := waitForRejection(s.sendOnNewSocket(s.server.CreateCustomer(), "Bonjour"))

	assert.EqualValues(t, "not_found", rejection.Error.Code)
}

func TestSixtyFirstMessageInOneMinuteIsRejected(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, slices.Repeat([]string{"A"}, 60)...)

	rejection := waitForRejection(s.sendOnNewSocket(s.customer, "Bonjour"))

	assert.EqualValues(t, "rate_limited", rejection.Error.Code)
}

func TestMessageRateLimitRecovers(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, slices.Repeat([]string{"A"}, 60)...)
	s.server.Clock.Advance(time.Second)

	s.customer.CreateMessages(s.conversation.ID, "Bonjour")

	assert.Equal(t, 61, s.shop.CountUnreadMessages())
}
