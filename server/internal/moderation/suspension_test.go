package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func submitDecision(server *testserver.Server, path string) *testserver.Page {
	return server.CreateAdministrator().SubmitForm(path, testserver.Form{"reason": "Contraire aux conditions"})
}

func decideOnPartner(server *testserver.Server, owner *testserver.Client, action string) *testserver.Page {
	return submitDecision(server, "/admin/partners/"+owner.User.Partner.ID.String()+"/"+action)
}

func decideOnUser(server *testserver.Server, client *testserver.Client, action string) {
	submitDecision(server, "/admin/users/"+client.User.ID.String()+"/"+action).RequireSuccess()
}

func listLiveBaskets(server *testserver.Server) []api.Basket {
	return testserver.Decode[api.BasketPage](server.NewAnonymousClient().Get("/baskets")).Items
}

func signIn(client *testserver.Client, password string) *testserver.Response {
	return client.Post("/auth/sign-in", api.SignInInput{Email: *client.User.Email, Password: password})
}

func TestSuspensionHidesOffersUntilReinstatement(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	shop.CreateBasket()

	decideOnPartner(server, shop, "suspend").RequireSuccess()
	assert.Empty(t, listLiveBaskets(server))

	decideOnPartner(server, shop, "reinstate").RequireSuccess()
	assert.Len(t, listLiveBaskets(server), 1)
}

func TestSuspensionCancelsHoldAndReturnsItsStock(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	hold := customer.CreateHold(shop.CreateBasket().ID)

	decideOnPartner(server, shop, "suspend")
	decideOnPartner(server, shop, "reinstate")

	assert.Equal(t, api.OrderStatusCancelled, customer.GetOrder(hold.ID).Status)
	assert.Equal(t, 2, listLiveBaskets(server)[0].Remaining)
}

func TestSuspensionCancelsFarmRequest(t *testing.T) {
	server := testserver.New(t)
	farm, customer := server.CreateFarm(), server.CreateCustomer()
	request := customer.CreateFarmRequest(farm, testserver.NewRequestLine(farm.CreateProduct(), 1000))

	decideOnPartner(server, farm, "suspend")

	assert.Equal(t, new(api.OrderStatusReasonPartnerUnavailable), customer.GetOrder(request.ID).StatusReason)
}

func TestSuspensionKeepsHoldAtAnotherShop(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	hold := customer.CreateHold(server.CreatePartner().CreateBasket().ID)

	decideOnPartner(server, server.CreatePartner(), "suspend").RequireSuccess()

	assert.Equal(t, api.OrderStatusHeld, customer.GetOrder(hold.ID).Status)
}

func TestSuspendedPartnerHandsOverPaidOrder(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	order := server.CreateCustomer().CreatePaidOrder(shop.CreateBasket().ID)

	decideOnPartner(server, shop, "suspend").RequireSuccess()

	shop.ValidatePickup(*order.PickupCode).RequireSuccess()
}

func TestSuspensionDuringPaymentRefundsCharge(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	server.PaymentGateway.AfterCharge = func() error {
		decideOnPartner(server, shop, "suspend")
		return nil
	}

	customer.PayOrder(customer.CreateHold(shop.CreateBasket().ID), testserver.ApprovedCard)
	server.RunJob("send-refunds")

	assert.Equal(t, 650, server.GetLedger().RefundedCents)
}

func TestSuspendedPartnerReadsReason(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()

	decideOnPartner(server, shop, "suspend")

	assert.Equal(t, new("Contraire aux conditions"), testserver.Decode[api.User](shop.Get("/me")).Partner.SuspensionReason)
}

func TestPartnerIsSuspendedOnlyOnce(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	decideOnPartner(server, shop, "suspend")

	assert.Equal(t, http.StatusConflict, decideOnPartner(server, shop, "suspend").Status)
}

func TestUserSuspensionRevokesSessionAndSocket(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	socket := server.OpenSocket(customer)

	decideOnUser(server, customer, "suspend")

	socket.WaitForClose()
	customer.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSuspendedUserCannotSignInUntilReinstatement(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	decideOnUser(server, customer, "suspend")
	signIn(customer, devapp.Password).RequireError(http.StatusForbidden, api.ErrorCodeAccountSuspended)

	decideOnUser(server, customer, "reinstate")
	signIn(customer, devapp.Password).RequireSuccess()
}

func TestSuspendedUserCannotSignInByPhone(t *testing.T) {
	const phoneNumber = "+594694201234"
	server := testserver.New(t)
	decideOnUser(server, server.CreatePhoneClient(phoneNumber), "suspend")

	response := server.SignInByPhone(phoneNumber, server.CreateSignInCode(phoneNumber))

	response.RequireError(http.StatusForbidden, api.ErrorCodeAccountSuspended)
}

func TestIncorrectPasswordDoesNotRevealSuspension(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	decideOnUser(server, customer, "suspend")

	signIn(customer, "incorrect-password").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestUserSuspensionSuspendsTheirPartner(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	shop.CreateBasket()

	decideOnUser(server, shop, "suspend")

	assert.Empty(t, listLiveBaskets(server))
}

func TestPartnerOfSuspendedUserCannotBeReinstated(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	decideOnUser(server, shop, "suspend")

	page := decideOnPartner(server, shop, "reinstate")

	assert.Equal(t, "Le compte du responsable est suspendu. Rétablissez-le d’abord.", page.GetText("[role=alert]"))
}

func TestApplicationOfSuspendedUserCannotBeApproved(t *testing.T) {
	server := testserver.New(t)
	applicant := server.CreateApplicant()
	decideOnUser(server, applicant, "suspend")

	page := submitDecision(server, "/admin/applications/"+applicant.User.Partner.ID.String()+"/approve")

	assert.Equal(t, "Le compte du responsable est suspendu. Rétablissez-le d’abord.", page.GetText("[role=alert]"))
}
