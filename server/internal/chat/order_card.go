package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// AppendOrderCard adds the card of a new order to a conversation.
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

// RepostOrderCard appends the card of an order that has changed, which moves its conversation up
// and makes it unread for the other party. The app shows only the latest card of each order.
func (s *Service) RepostOrderCard(ctx context.Context, tx *database.Tx, senderID, orderID uuid.UUID) error {
	var conversationID uuid.UUID
	err := tx.QueryRow(ctx, `SELECT conversation_id FROM messages WHERE order_id = $1 LIMIT 1`, orderID).Scan(&conversationID)
	if err != nil {
		return fmt.Errorf("find the card of order %s: %w", orderID, err)
	}
	return s.AppendOrderCard(ctx, tx, conversationID, senderID, orderID)
}
