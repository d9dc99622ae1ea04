package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// AppendOrderCard adds the card of a new or changed order, which moves its conversation up and makes
// it unread for the other party. The app shows only the latest card of each order.
func (s *Service) AppendOrderCard(ctx context.Context, tx *database.Tx, conversationID, senderID, orderID uuid.UUID) error {
	parties, err := lockConversation(ctx, tx, senderID, conversationID)
	if err != nil {
		return fmt.Errorf("lock conversation %s: %w", conversationID, err)
	}
	return s.insertMessage(ctx, tx, parties, Message{
		ConversationID: conversationID,
		SenderID:       senderID,
		ClientID:       uuid.NewString(),
		Kind:           KindOrderCard,
		OrderID:        &orderID,
	})
}
