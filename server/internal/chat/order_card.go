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

// RecordOrderChange moves the conversation that holds an order's card to the top of both inboxes.
// The change is unread for every party but actorID, which is uuid.Nil if neither party caused it.
func (s *Service) RecordOrderChange(ctx context.Context, tx *database.Tx, orderID, actorID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH conversation AS (
			UPDATE conversations SET last_order_id = $1
			WHERE id = (SELECT conversation_id FROM messages WHERE order_id = $1) RETURNING id)
		UPDATE conversation_members SET last_activity_at = $3, unread_count = unread_count + (user_id <> $2)::int
		WHERE conversation_id = (SELECT id FROM conversation)`, orderID, actorID, s.clock.Now())
	if err != nil {
		return fmt.Errorf("record change of order %s in its conversation: %w", orderID, err)
	}
	return nil
}
