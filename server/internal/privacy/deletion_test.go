package privacy_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/artwork"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/chat"
)

func TestDeletionRequiresIdentityProof(t *testing.T) {
	input := api.IdentityProofInput{Proof: api.IdentityProof{Password: new("wrong-password")}}

	testserver.New(t).CreateCustomer().Post("/me/deletion", input).RequireError(http.StatusForbidden, "password_incorrect")
}

func TestDeletionLeavesNoTextOfCustomer(t *testing.T) {
	s := createScenario(t)
	require.Subset(t, s.listTablesContaining(customerMarker), []string{"users", "orders", "messages", "notifications", "reviews", "disputes"})

	deleteAccount(s.customer).RequireSuccess()

	assert.Empty(t, s.listTablesContaining(customerMarker))
	assert.Empty(t, s.listTablesContaining("+594694207777"))
}

func TestDeletionLeavesNoTextOfPartner(t *testing.T) {
	s := createScenario(t)
	s.sendPayouts()

	deleteAccount(s.farm).RequireSuccess()

	assert.Empty(t, s.listTablesContaining(farmerMarker))
	assert.Empty(t, s.listTablesContaining(*s.farm.User.Email))
}

func TestDeletedPartnersLegalNameStaysOnlyOnReceipts(t *testing.T) {
	s := createScenario(t)
	s.sendPayouts()

	deleteAccount(s.farm).RequireSuccess()

	assert.Equal(t, []string{"receipts"}, s.listTablesContaining(" SARL"))
}

func TestDeletionErasesPhoneAccount(t *testing.T) {
	server := testserver.New(t)
	client := server.CreatePhoneClient(testserver.PhoneNumber)

	client.Post("/me/deletion", api.IdentityProofInput{Proof: client.CreateCodeProof(testserver.PhoneNumber)}).RequireSuccess()

	assert.NotEqual(t, client.User.ID, server.CreatePhoneClient(testserver.PhoneNumber).User.ID)
}

func TestPartnerKeepsAnonymisedOrder(t *testing.T) {
	s := createScenario(t)

	deleteAccount(s.customer).RequireSuccess()

	order := s.farm.GetOrder(s.order.ID)
	assert.Equal(t, "Compte supprimé", order.CustomerName)
	assert.Equal(t, 1070, order.Quote.TotalCents)
}

func TestOtherPartyKeepsOwnMessages(t *testing.T) {
	s := createScenario(t)

	deleteAccount(s.customer).RequireSuccess()

	assert.Contains(t, s.listTablesContaining(farmerMarker), "messages")
}

func TestMessageToDeletedAccountIsRefused(t *testing.T) {
	s := createScenario(t)
	deleteAccount(s.customer).RequireSuccess()

	err := s.server.Chat.SendMessage(t.Context(), chat.MessageInput{
		ConversationID: s.order.Farm.ConversationID, SenderID: s.farm.User.ID, ClientID: "client-1", Body: "Bonjour",
	})

	assert.ErrorContains(t, err, "deleted")
}

func TestDeletedShopsOffersDisappear(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basketID := shop.CreateBasket().ID

	deleteAccount(shop).RequireSuccess()

	for _, path := range []string{"/baskets/" + basketID.String(), "/partners/" + shop.User.Partner.ID.String()} {
		server.NewAnonymousClient().Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestDeletionRevokesSessionsAndClosesSockets(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	socket := server.OpenSocket(customer)

	deleteAccount(customer).RequireSuccess()

	socket.WaitForClose()
	customer.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeletionErasesOnlyOwnPhotoFiles(t *testing.T) {
	server := testserver.New(t)
	applicant := server.CreateApplicant()
	otherPhotoPath := filepath.Join(server.Config.PhotoDirectory, server.CreateCustomer().CreatePhoto().ID.String())

	deleteAccount(applicant).RequireSuccess()
	server.RunJob("erase-photos")

	paths, err := filepath.Glob(filepath.Join(server.Config.PhotoDirectory, "*.jpg"))
	require.NoError(t, err)
	assert.Equal(t, []string{otherPhotoPath + "-card.jpg", otherPhotoPath + "-full.jpg"}, paths)
}

func TestDeletionErasesPrivatePhotoFiles(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	file, err := artwork.Files.Open("product-lime.jpg")
	require.NoError(t, err)
	_, err = server.Photos.StorePrivatePhoto(t.Context(), customer.User.ID, file)
	require.NoError(t, err)

	deleteAccount(customer).RequireSuccess()
	server.RunJob("erase-photos")

	paths, err := filepath.Glob(filepath.Join(server.Config.PhotoDirectory, "private", "*"))
	require.NoError(t, err)
	assert.Empty(t, paths)
}

func TestDeletionIsConfirmedByMail(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	deleteAccount(customer).RequireSuccess()
	server.RunJob("send-mail")

	assert.Equal(t, "Votre compte est supprimé", server.MailSender.ListMessages(*customer.User.Email)[0].Subject)
}
