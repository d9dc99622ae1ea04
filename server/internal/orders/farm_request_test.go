package orders_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestRequestFarmOrderPostsACardInTheConversation(t *testing.T) {
	s := createFarmScenario(t)

	order := s.createRequest()

	messages := s.farm.ListMessages(order.Farm.ConversationID)
	require.Len(t, messages, 1)
	assert.Equal(t, &order.ID, messages[0].OrderID)
}

func TestRequestFarmOrderReusesTheConversation(t *testing.T) {
	s := createFarmScenario(t)

	firstOrder, secondOrder := s.createRequest(), s.createRequest()

	assert.Equal(t, firstOrder.Farm.ConversationID, secondOrder.Farm.ConversationID)
}

func TestRequestFarmOrderReturnsTheSameOrderForARepeatedClientID(t *testing.T) {
	s := createFarmScenario(t)
	input := testserver.NewFarmRequestInput(s.farm, testserver.NewRequestLine(s.product, 1000))
	order := testserver.Decode[api.Order](s.customer.Post("/farm-orders", input))
	s.farm.RemoveProduct(s.product.ID).RequireSuccess()

	repeatedOrder := testserver.Decode[api.Order](s.customer.Post("/farm-orders", input))

	assert.Equal(t, order.ID, repeatedOrder.ID)
}

func TestRequestFarmOrderPostsOneCardForConcurrentRetries(t *testing.T) {
	s := createFarmScenario(t)
	input := testserver.NewFarmRequestInput(s.farm, testserver.NewRequestLine(s.product, 1000))

	statusCounts := testserver.CountConcurrentStatuses(8, func(int) *testserver.Response { return s.customer.Post("/farm-orders", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	assert.Equal(t, 1, s.farm.CountUnreadMessages())
}

func TestRequestFarmOrderRoundsALineHalfUp(t *testing.T) {
	s := createFarmScenario(t)

	order := s.customer.CreateFarmRequest(s.farm, testserver.NewRequestLine(s.farm.CreateProduct(withUnitPrice(330)), 350))

	assert.Equal(t, 116, order.Farm.Lines[0].TotalCents)
}

func TestRequestFarmOrderNamesThreeProductsInTheTitle(t *testing.T) {
	s := createFarmScenario(t)
	lines := []api.FarmRequestLine{testserver.NewRequestLine(s.product, 1000)}
	for range 4 {
		lines = append(lines, testserver.NewRequestLine(s.farm.CreateProduct(asPineapple), 1000))
	}

	order := s.customer.CreateFarmRequest(s.farm, lines...)

	assert.Equal(t, "Aubergine, Ananas, Ananas, +2", order.Title)
}

func TestRequestFarmOrderRejectsHalfAPiece(t *testing.T) {
	s := createFarmScenario(t)

	response := s.customer.RequestFarmOrder(s.farm, testserver.NewRequestLine(s.farm.CreateProduct(asPineapple), 1500))

	response.RequireFieldError("lines.0.quantityThousandths", api.FieldErrorReasonInvalid)
}

func TestRequestFarmOrderRejectsARepeatedProduct(t *testing.T) {
	s := createFarmScenario(t)
	line := testserver.NewRequestLine(s.product, 1000)

	response := s.customer.RequestFarmOrder(s.farm, line, line)

	response.RequireFieldError("lines.1.productId", api.FieldErrorReasonInvalid)
}

func TestRequestFarmOrderRejectsAnUnavailableProduct(t *testing.T) {
	s := createFarmScenario(t)
	product := s.farm.CreateProduct(func(input *api.ProductInput) { input.IsAvailable = false })

	response := s.customer.RequestFarmOrder(s.farm, testserver.NewRequestLine(product, 1000))

	response.RequireError(http.StatusConflict, api.ErrorCodeProductUnavailable)
}

func TestRequestFarmOrderRejectsAProductOfAnotherFarm(t *testing.T) {
	s := createFarmScenario(t)

	response := s.customer.RequestFarmOrder(s.server.CreateFarm(), testserver.NewRequestLine(s.product, 1000))

	response.RequireError(http.StatusConflict, api.ErrorCodeProductUnavailable)
}

func TestRequestFarmOrderRejectsAFarmWithoutHandoverOption(t *testing.T) {
	s := createFarmScenario(t)
	farm := s.server.CreatePartner(testserver.AsFarm)

	response := s.customer.RequestFarmOrder(farm, testserver.NewRequestLine(farm.CreateProduct(), 1000))

	response.RequireError(http.StatusConflict, api.ErrorCodeFarmUnavailable)
}

func TestRequestFarmOrderRejectsASuspendedFarm(t *testing.T) {
	s := createFarmScenario(t)
	_, err := s.server.Pool.Exec(t.Context(), `UPDATE partners SET status = 'suspended'`)
	require.NoError(t, err)

	response := s.customer.RequestFarmOrder(s.farm, testserver.NewRequestLine(s.product, 1000))

	response.RequireError(http.StatusConflict, api.ErrorCodeFarmUnavailable)
}

func TestRequestFarmOrderRejectsTheFarmsOwner(t *testing.T) {
	s := createFarmScenario(t)

	response := s.farm.RequestFarmOrder(s.farm, testserver.NewRequestLine(s.product, 1000))

	response.RequireError(http.StatusConflict, api.ErrorCodeOwnOffer)
}

func TestRequestFarmOrderRejectsMoreThanTenThousandEuros(t *testing.T) {
	s := createFarmScenario(t)

	response := s.customer.RequestFarmOrder(s.farm, testserver.NewRequestLine(s.farm.CreateProduct(withUnitPrice(1001)), 1_000_000))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeSubtotalTooLarge)
}

func TestRequestFarmOrderRejectsASixthUnansweredRequest(t *testing.T) {
	s := createFarmScenario(t)
	for range 5 {
		s.createRequest()
	}

	response := s.customer.RequestFarmOrder(s.farm, testserver.NewRequestLine(s.product, 1000))

	response.RequireError(http.StatusConflict, api.ErrorCodeTooManyFarmRequests)
}

func TestFarmRequestAndSurplusOrderAreListedInTheirOwnAreas(t *testing.T) {
	s := createFarmScenario(t)
	farmOrder := s.createRequest()

	surplusOrder := s.customer.CreatePaidOrder(s.server.CreatePartner().CreateBasket().ID)

	assert.Equal(t, []uuid.UUID{farmOrder.ID}, s.listCustomerOrderIDs("scope=active&area=farm"))
	assert.Equal(t, []uuid.UUID{surplusOrder.ID}, s.listCustomerOrderIDs("scope=active&area=surplus"))
}
