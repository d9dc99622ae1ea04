package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
)

func TestCustomerHasOneConversationPerPartner(t *testing.T) {
	s := createChatScenario(t)

	assert.Equal(t, s.conversation.ID, s.customer.OpenConversation(s.shop).ID)
}

func TestOpenConversationRejectsOwnPartner(t *testing.T) {
	s := createChatScenario(t)

	response := s.shop.Post("/conversations", api.ConversationInput{PartnerID: s.shop.User.Partner.ID})

	response.RequireError(http.StatusForbidden, "forbidden")
}

func TestOpenConversationRejectsUnapprovedPartner(t *testing.T) {
	s := createChatScenario(t)
	_, err := s.server.Pool.Exec(t.Context(), `UPDATE partners SET status = 'pending'`)
	require.NoError(t, err)

	response := s.server.CreateCustomer().Post("/conversations", api.ConversationInput{PartnerID: s.shop.User.Partner.ID})

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestConversationDoesNotExistForThirdUser(t *testing.T) {
	s := createChatScenario(t)
	s.customer.CreateMessages(s.conversation.ID, "Bonjour")
	thirdUser := s.server.CreatePartner()

	thirdUser.Get(s.buildPath("")).RequireError(http.StatusNotFound, "not_found")
	thirdUser.Get(s.buildPath("/messages")).RequireError(http.StatusNotFound, "not_found")
	thirdUser.Post(s.buildPath("/read"), api.ReadPosition{Sequence: 1}).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, thirdUser.ListConversations())
}
