package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func sendReport(reporter *testserver.Client, targetType api.ReportTargetType, targetID uuid.UUID) *testserver.Response {
	return reporter.Post("/reports", api.ReportInput{Target: api.ReportTarget{Type: targetType, ID: targetID}, Reason: api.ReportReasonSpam})
}

func openReportList(server *testserver.Server) *testserver.Page {
	return server.CreateAdministrator().OpenPage("/admin/reports").RequireSuccess()
}

// createReport returns the report's path in the back office.
func createReport(server *testserver.Server, reporter *testserver.Client, targetType api.ReportTargetType, targetID uuid.UUID) string {
	sendReport(reporter, targetType, targetID).RequireSuccess()
	return openReportList(server).Document.Find(".row-link").AttrOr("href", "")
}

func (s conversationScenario) createCustomerText() uuid.UUID {
	s.customer.CreateMessages(s.conversationID, "Gagnez 500 euros")
	return s.farm.ListMessages(s.conversationID)[0].ID
}

func listNotificationBodies(client *testserver.Client) (bodies []string) {
	for _, notification := range testserver.Decode[api.NotificationPage](client.Get("/notifications")).Items {
		bodies = append(bodies, notification.Body)
	}
	return bodies
}

func TestReportKeepsContentAsItWasReported(t *testing.T) {
	s := createConversationScenario(t)
	product := s.farm.CreateProduct()
	path := createReport(s.server, s.customer, api.ReportTargetTypeProduct, product.ID)

	s.farm.UpdateProduct(product.ID, func(input *api.ProductInput) { input.Name = "Ananas" }).RequireSuccess()

	assert.Equal(t, "Aubergine", s.server.CreateAdministrator().OpenPage(path).GetText("blockquote"))
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	s := createConversationScenario(t)
	productID := s.farm.CreateProduct().ID

	sendReport(s.customer, api.ReportTargetTypeProduct, productID).RequireSuccess()
	sendReport(s.customer, api.ReportTargetTypeProduct, productID).RequireSuccess()

	assert.Len(t, openReportList(s.server).ListTexts("tbody tr"), 1)
}

func TestAuthorCannotReportOwnContent(t *testing.T) {
	s := createConversationScenario(t)

	sendReport(s.customer, api.ReportTargetTypeMessage, s.createCustomerText()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestThirdPartyCannotReportMessage(t *testing.T) {
	s := createConversationScenario(t)

	response := sendReport(s.server.CreateCustomer(), api.ReportTargetTypeMessage, s.createCustomerText())

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReportsAreLimitedTo20PerHour(t *testing.T) {
	s := createConversationScenario(t)
	productID := s.farm.CreateProduct().ID
	for range 20 {
		sendReport(s.customer, api.ReportTargetTypeProduct, productID).RequireSuccess()
	}

	sendReport(s.customer, api.ReportTargetTypeProduct, productID).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestDismissalClosesEveryReportOfTarget(t *testing.T) {
	s := createConversationScenario(t)
	productID := s.farm.CreateProduct().ID
	createReport(s.server, s.server.CreateCustomer(), api.ReportTargetTypeProduct, productID)

	submitDecision(s.server, createReport(s.server, s.customer, api.ReportTargetTypeProduct, productID)+"/dismiss")

	assert.Empty(t, openReportList(s.server).ListTexts("tbody tr"))
}

func TestDismissedReportCannotRemoveContent(t *testing.T) {
	s := createConversationScenario(t)
	path := createReport(s.server, s.customer, api.ReportTargetTypeProduct, s.farm.CreateProduct().ID)
	submitDecision(s.server, path+"/dismiss")

	assert.Equal(t, http.StatusConflict, submitDecision(s.server, path+"/remove").Status)
	assert.Len(t, s.farm.GetFarmCatalog().Products, 1)
}

func TestRemovedProductLeavesCatalog(t *testing.T) {
	s := createConversationScenario(t)

	submitDecision(s.server, createReport(s.server, s.customer, api.ReportTargetTypeProduct, s.farm.CreateProduct().ID)+"/remove")

	assert.Empty(t, s.farm.GetFarmCatalog().Products)
}

func TestAuthorIsToldWhyContentWasRemoved(t *testing.T) {
	s := createConversationScenario(t)

	submitDecision(s.server, createReport(s.server, s.customer, api.ReportTargetTypeProduct, s.farm.CreateProduct().ID)+"/remove")

	assert.Contains(t, listNotificationBodies(s.farm), "Motif\u00a0: Contraire aux conditions")
}

func TestRemovedBasketIsNeitherListedNorShown(t *testing.T) {
	server := testserver.New(t)
	customer, basketID := server.CreateCustomer(), server.CreatePartner().CreateBasket().ID

	submitDecision(server, createReport(server, customer, api.ReportTargetTypeBasket, basketID)+"/remove")

	assert.Empty(t, listLiveBaskets(server))
	customer.Get("/baskets/"+basketID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBasketRemovalCancelsOnlyUnpaidOrders(t *testing.T) {
	server := testserver.New(t)
	customer, basketID := server.CreateCustomer(), server.CreatePartner().CreateBasket().ID
	paidOrder, hold := customer.CreatePaidOrder(basketID), customer.CreateHold(basketID)

	submitDecision(server, createReport(server, customer, api.ReportTargetTypeBasket, basketID)+"/remove")

	assert.Equal(t, api.OrderStatusPaid, customer.GetOrder(paidOrder.ID).Status)
	assert.Equal(t, api.OrderStatusCancelled, customer.GetOrder(hold.ID).Status)
}

func TestRemovedMessageLosesItsTextEverywhere(t *testing.T) {
	s := createConversationScenario(t)

	submitDecision(s.server, createReport(s.server, s.farm, api.ReportTargetTypeMessage, s.createCustomerText())+"/remove")

	assert.Empty(t, s.farm.ListMessages(s.conversationID)[0].Body)
	assert.Empty(t, listNotificationBodies(s.farm))
	assert.Equal(t, []int{1}, testserver.Decode[api.Conversation](s.farm.Get(s.path)).RemovedSequences)
}

func TestMessageReportShowsOnlyFiveFollowingTexts(t *testing.T) {
	s := createConversationScenario(t)
	path := createReport(s.server, s.farm, api.ReportTargetTypeMessage, s.createCustomerText())
	s.farm.CreateMessages(s.conversationID, "1", "2", "3", "4", "5", "6")

	texts := s.server.CreateAdministrator().OpenPage(path).ListTexts(".rows p:last-child")

	assert.Equal(t, []string{"Gagnez 500 euros", "1", "2", "3", "4", "5"}, texts)
}
