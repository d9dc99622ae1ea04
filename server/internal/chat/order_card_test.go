package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// requestScenario is an unanswered farm request.
type requestScenario struct {
	server   *testserver.Server
	farm     *testserver.Client
	customer *testserver.Client
	order    api.Order
}

func createRequestScenario(t *testing.T) requestScenario {
	server := testserver.New(t)
	farm, customer := server.CreateFarm(), server.CreateCustomer()
	order := customer.CreateFarmRequest(farm, testserver.NewRequestLine(farm.CreateProduct(), 3000))
	return requestScenario{server, farm, customer, order}
}

func TestRequestIsUnreadForFarmer(t *testing.T) {
	s := createRequestScenario(t)

	assert.Equal(t, 1, s.farm.CountUnreadMessages())
	assert.Equal(t, 0, s.customer.CountUnreadMessages())
}

func TestAnswerAppendsOrderCardAgain(t *testing.T) {
	s := createRequestScenario(t)

	s.farm.AnswerFarmRequest(s.order).RequireSuccess()

	messages := s.customer.ListMessages(s.order.Farm.ConversationID)
	require.Len(t, messages, 2)
	assert.Equal(t, &s.order.ID, messages[1].OrderID)
}

func TestAnswerIsUnreadForCustomer(t *testing.T) {
	s := createRequestScenario(t)

	s.farm.AnswerFarmRequest(s.order).RequireSuccess()

	assert.Equal(t, 1, s.customer.CountUnreadMessages())
}

func TestCancellationByCustomerIsUnreadForFarmer(t *testing.T) {
	s := createRequestScenario(t)

	s.customer.CancelOrder(s.order.ID).RequireSuccess()

	assert.Equal(t, 2, s.farm.CountUnreadMessages())
	assert.Equal(t, 0, s.customer.CountUnreadMessages())
}

func TestAutomaticDeclineIsUnreadForCustomer(t *testing.T) {
	s := createRequestScenario(t)
	s.server.Clock.Advance(48 * time.Hour)

	s.server.RunJob("expire-unpaid-orders")

	assert.Equal(t, 1, s.customer.CountUnreadMessages())
}

func TestInboxShowsStatusOfLastOrderCard(t *testing.T) {
	s := createRequestScenario(t)

	s.farm.AnswerFarmRequest(s.order).RequireSuccess()

	assert.EqualValues(t, "accepted", *s.customer.ListConversations()[0].LastMessage.OrderStatus)
}
