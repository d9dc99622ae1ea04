package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/realtime"
)

// Kind says what a message holds.
type Kind string

// The message kinds.
const (
	KindText      Kind = "text"
	KindOrderCard Kind = "orderCard"
)

// Message encodes to the schema of that name in openapi.yaml, for the socket and for HTTP alike.
type Message struct {
	ID             uuid.UUID  `json:"id"`
	ConversationID uuid.UUID  `json:"conversationId"`
	Sequence       int        `json:"sequence"`
	SenderID       uuid.UUID  `json:"senderId"`
	ClientID       string     `json:"clientId"`
	Kind           Kind       `json:"kind"`
	Body           string     `json:"body"`
	OrderID        *uuid.UUID `json:"orderId,omitempty"`
	SentAt         time.Time  `json:"sentAt"`
	ReadAt         *time.Time `json:"readAt,omitempty"`
}

const messageColumns = `id, conversation_id, sequence, sender_id, client_id, kind, body, order_id, sent_at, read_at`

// insertMessage gives draft the next sequence number of its locked conversation. The counter is a
// column, so a rollback leaves no gap.
func (s *Service) insertMessage(ctx context.Context, tx *database.Tx, parties parties, draft Message) error {
	message, err := database.QueryOne[Message](ctx, tx, `
		WITH conversation AS (
			UPDATE conversations SET last_sequence = last_sequence + 1 WHERE id = $2 RETURNING last_sequence
		), members AS (
			UPDATE conversation_members SET last_message_at = $8, unread_count = unread_count + (user_id <> $3)::int
			WHERE conversation_id = $2)
		INSERT INTO messages (id, conversation_id, sequence, sender_id, client_id, kind, body, order_id, sent_at)
		SELECT $1, $2, last_sequence, $3, $4, $5, $6, $7, $8 FROM conversation
		RETURNING `+messageColumns,
		database.NewID(), draft.ConversationID, draft.SenderID, draft.ClientID, draft.Kind, draft.Body, draft.OrderID,
		s.clock.Now())
	if err != nil {
		return fmt.Errorf("insert message: %w", err)
	}
	s.publishMessage(tx, parties, message)
	return nil
}

func (s *Service) publishMessage(tx *database.Tx, parties parties, message Message) {
	s.publisher.PublishAfterCommit(tx, realtime.Event{Type: "message.new", Data: message},
		parties.CustomerID, parties.PartnerUserID)
}
