package notifications_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// scenario is a customer who follows a shop and has a conversation with it.
type scenario struct {
	server         *testserver.Server
	customer       *testserver.Client
	shop           *testserver.Client
	conversationID uuid.UUID
}

func createScenario(t *testing.T) scenario {
	server := testserver.New(t)
	customer, shop := server.CreateCustomer(testserver.InEnglish), server.CreatePartner()
	customer.AddFavourite(shop)
	return scenario{server, customer, shop, customer.OpenConversation(shop).ID}
}

// createNotification publishes a basket one second after the previous step.
func (s scenario) createNotification() api.Notification {
	s.server.Clock.Advance(time.Second)
	s.shop.CreateBasket()
	s.server.RunJob("send-notifications")
	return s.customer.ListNotifications()[0]
}
