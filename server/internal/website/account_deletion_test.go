package website_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/moderation"
)

func submitPassword(server *testserver.Server, email, password string) *testserver.Page {
	return server.NewBrowser().SubmitForm("/delete-account", testserver.Form{"email": email, "password": password})
}

func requestCode(server *testserver.Server, phoneNumber string) *testserver.Page {
	return server.NewBrowser().SubmitForm("/delete-account", testserver.Form{"action": "sendCode", "phoneNumber": phoneNumber})
}

func submitCode(server *testserver.Server, code string) *testserver.Page {
	form := testserver.Form{"action": "verifyCode", "phoneNumber": testserver.PhoneNumber, "code": code}
	return server.NewBrowser().SubmitForm("/delete-account", form)
}

func TestDeletionPageDeletesEmailAccount(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	submitPassword(server, *customer.User.Email, devapp.Password).RequireSuccess()

	customer.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeletionPageDeletesPhoneAccount(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreatePhoneClient(testserver.PhoneNumber)
	requestCode(server, testserver.PhoneNumber).RequireSuccess()

	submitCode(server, server.ReadSMSCode(testserver.PhoneNumber)).RequireSuccess()

	customer.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeletionPageServesSuspendedUser(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	decision := moderation.Decision{AdministratorID: server.CreateAdministrator().ID, SubjectID: customer.User.ID, Reason: "Insultes"}
	require.NoError(t, server.Moderation.SuspendUser(t.Context(), decision))

	assert.Equal(t, "Votre compte est supprimé", submitPassword(server, *customer.User.Email, devapp.Password).GetText("h1"))
}

func TestDeletionPageRejectsWrongPassword(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	page := submitPassword(server, *customer.User.Email, "wrong-password")

	assert.Equal(t, "Adresse e-mail ou mot de passe incorrect.", page.GetText("[role=alert]"))
	customer.Get("/me").RequireSuccess()
}

func TestDeletionPageRejectsSignInCode(t *testing.T) {
	server := testserver.New(t)
	server.CreatePhoneClient(testserver.PhoneNumber)

	assert.Equal(t, http.StatusForbidden, submitCode(server, server.CreateSignInCode(testserver.PhoneNumber)).Status)
}

func TestDeletionPageRevealsMissingAccountOnlyAfterCode(t *testing.T) {
	server := testserver.New(t)
	requestCode(server, testserver.PhoneNumber).RequireSuccess()

	page := submitCode(server, server.ReadSMSCode(testserver.PhoneNumber))

	assert.Equal(t, "Aucun compte n’utilise ce numéro.", page.GetText("[role=alert]"))
}

func TestDeletionPageExplainsInvalidNumber(t *testing.T) {
	assert.Contains(t, requestCode(testserver.New(t), "123").GetText("[role=alert]"), "Saisissez un numéro de mobile")
}

func TestDeletionPageRejectsNULCharacter(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, submitPassword(testserver.New(t), "a\x00@example.test", "password").Status)
}

func TestDeletionPageListsBlockers(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	customer.CreatePaidOrder(server.CreatePartner().CreateBasket().ID)

	page := submitPassword(server, *customer.User.Email, devapp.Password)

	assert.Equal(t, []string{"1 commande en cours"}, page.ListTexts("[role=alert] li"))
}

func TestDeletionPageListsPartnersBlockers(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	customer.OpenDispute(customer.CreateCollectedOrder(shop).ID).RequireSuccess()
	customer.CreateHold(shop.CreateBasket().ID)

	page := submitPassword(server, *shop.User.Email, devapp.Password)

	assert.Equal(t, []string{"1 commande de client à traiter", "1 problème signalé en cours d’examen", "Des ventes à vous verser"},
		page.ListTexts("[role=alert] li"))
}
