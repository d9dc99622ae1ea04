package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

type conversationScenario struct {
	server         *testserver.Server
	farm           *testserver.Client
	customer       *testserver.Client
	conversationID uuid.UUID
	path           string
}

func createConversationScenario(t *testing.T) conversationScenario {
	server := testserver.New(t)
	farm, customer := server.CreateFarm(), server.CreateCustomer()
	conversationID := customer.OpenConversation(farm).ID
	return conversationScenario{server, farm, customer, conversationID, "/conversations/" + conversationID.String()}
}

func sendRejectedText(server *testserver.Server, sender *testserver.Client, conversationID uuid.UUID) api.ErrorCode {
	socket := server.OpenSocket(sender)
	socket.SendEvent("message.send", api.MessageInput{ClientID: uuid.NewString(), ConversationID: conversationID, Body: "Bonjour"})
	return testserver.WaitForEvent[api.MessageRejection](socket, "message.rejected").Error.Code
}

func listBlocks(client *testserver.Client) []api.Conversation {
	return testserver.Decode[api.ConversationPage](client.Get("/blocks")).Items
}

func TestBlockStopsTextsInBothDirections(t *testing.T) {
	s := createConversationScenario(t)

	s.farm.Put(s.path+"/block", nil).RequireSuccess()

	assert.Equal(t, api.ErrorCodeConversationBlocked, sendRejectedText(s.server, s.customer, s.conversationID))
	assert.Equal(t, api.ErrorCodeConversationBlocked, sendRejectedText(s.server, s.farm, s.conversationID))
}

func TestBlockCoversSecondConversationOfTwoPartners(t *testing.T) {
	server := testserver.New(t)
	shop, farm := server.CreatePartner(), server.CreateFarm()

	shop.Put("/conversations/"+shop.OpenConversation(farm).ID.String()+"/block", nil).RequireSuccess()

	assert.Equal(t, api.ErrorCodeConversationBlocked, sendRejectedText(server, farm, farm.OpenConversation(shop).ID))
}

func TestOrderCardPassesBlock(t *testing.T) {
	s := createConversationScenario(t)
	s.farm.Put(s.path+"/block", nil).RequireSuccess()

	s.customer.CreateFarmRequest(s.farm, testserver.NewRequestLine(s.farm.CreateProduct(), 1000))

	assert.Len(t, s.farm.ListMessages(s.conversationID), 1)
}

func TestUnblockingLetsTextsPassAgain(t *testing.T) {
	s := createConversationScenario(t)
	s.farm.Put(s.path+"/block", nil).RequireSuccess()

	s.farm.Delete(s.path + "/block").RequireSuccess()
	s.customer.CreateMessages(s.conversationID, "Bonjour")

	assert.Len(t, s.farm.ListMessages(s.conversationID), 1)
}

func TestBlockedUserCannotDeleteBlock(t *testing.T) {
	s := createConversationScenario(t)
	s.farm.Put(s.path+"/block", nil).RequireSuccess()

	s.customer.Delete(s.path + "/block").RequireSuccess()

	assert.Len(t, listBlocks(s.farm), 1)
}

func TestRepeatedBlockIsListedOnceAndOnlyToBlocker(t *testing.T) {
	s := createConversationScenario(t)

	s.farm.Put(s.path+"/block", nil).RequireSuccess()
	s.farm.Put(s.path+"/block", nil).RequireSuccess()

	blocks := listBlocks(s.farm)
	require.Len(t, blocks, 1)
	assert.Equal(t, "Maëlys", blocks[0].Correspondent.Name)
	assert.Empty(t, listBlocks(s.customer))
}

func TestThirdPartyCannotBlockInConversation(t *testing.T) {
	s := createConversationScenario(t)

	s.server.CreateCustomer().Put(s.path+"/block", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
