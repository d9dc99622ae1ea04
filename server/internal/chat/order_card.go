package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// AppendOrderCard adds the card of a new order to a conversation.
func (s *Service) AppendOrderCard(ctx context.Context, tx *database.Tx, conversationID, senderID, orderID uuid.UUID) error {
	return s.appendMessage(ctx, tx, Message{ConversationID: conversationID, SenderID: senderID, Kind: KindOrderCard, OrderID: &orderID})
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

// AppendText adds a text that accompanies an order operation, such as the note of a request.
func (s *Service) AppendText(ctx context.Context, tx *database.Tx, conversationID, senderID uuid.UUID, body string) error {
	return s.appendMessage(ctx, tx, Message{ConversationID: conversationID, SenderID: senderID, Kind: KindText, Body: body})
}

func (s *Service) appendMessage(ctx context.Context, tx *database.Tx, draft Message) error {
	parties, err := lockConversation(ctx, tx, draft.SenderID, draft.ConversationID)
	if err != nil {
		return fmt.Errorf("lock conversation %s: %w", draft.ConversationID, err)
	}
	draft.ClientID = uuid.NewString()
	return s.insertMessage(ctx, tx, parties, draft)
}
