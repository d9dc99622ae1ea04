package orders

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/realtime"
)

// orderUpdate goes to both parties, so it must never hold the pickup code.
type orderUpdate struct {
	OrderID uuid.UUID `json:"orderId"`
	Area    Area      `json:"area"`
	Status  Status    `json:"status"`
}

// PublishOrderUpdate tells the apps of both parties to fetch the order again, and has
// NotifyOrderEvents read its new history row.
func (s *Service) PublishOrderUpdate(tx *database.Tx, order Order) {
	event := realtime.Event{Type: "order.updated", Data: orderUpdate{order.ID, order.Area, order.Status}}
	s.Publisher.PublishAfterCommit(tx, event, order.CustomerID, order.PartnerUserID)
	s.Notifications.RequestDispatch(tx)
}

// announceTransition publishes a new status, and reposts the card of a farm order. A change that
// neither party made is unread for the customer.
func (s *Service) announceTransition(ctx context.Context, tx *database.Tx, order Order, actor Actor) error {
	s.PublishOrderUpdate(tx, order)
	if order.Area == AreaSurplus {
		return nil
	}
	senderID := order.PartnerUserID
	if actor == ActorCustomer {
		senderID = order.CustomerID
	}
	return s.Chat.AppendOrderCard(ctx, tx, order.Farm.ConversationID, senderID, order.ID)
}
