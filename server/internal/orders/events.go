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

// publishOrderUpdate tells the apps of both parties to fetch the order again.
func (s *Service) publishOrderUpdate(tx *database.Tx, order Order) {
	event := realtime.Event{Type: "order.updated", Data: orderUpdate{order.ID, order.Area, order.Status}}
	s.Publisher.PublishAfterCommit(tx, event, order.CustomerID, order.PartnerUserID)
}

// announceTransition publishes a new status, and records it in the conversation of a farm order.
func (s *Service) announceTransition(ctx context.Context, tx *database.Tx, order Order, actor Actor) error {
	s.publishOrderUpdate(tx, order)
	if order.Area == AreaSurplus {
		return nil
	}
	userIDsByActor := map[Actor]uuid.UUID{ActorCustomer: order.CustomerID, ActorPartner: order.PartnerUserID}
	return s.Chat.RecordOrderChange(ctx, tx, order.ID, userIDsByActor[actor])
}
