package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/notifications"
	"katouri/server/internal/realtime"
)

// HistoryRange selects the newest Limit messages between two exclusive sequence numbers.
type HistoryRange struct {
	AfterSequence  int
	BeforeSequence int
	Limit          int
}

// ListMessages returns messages to a party of their conversation, oldest first.
func (s *Service) ListMessages(ctx context.Context, userID, conversationID uuid.UUID, history HistoryRange) ([]Message, error) {
	if _, err := s.GetConversation(ctx, userID, conversationID); err != nil {
		return nil, err
	}
	messages, err := database.QueryAll[Message](ctx, s.pool, `
		SELECT * FROM (
			SELECT `+messageColumns+` FROM messages WHERE conversation_id = $1 AND sequence > $2 AND sequence < $3
			ORDER BY sequence DESC LIMIT $4
		) AS newest ORDER BY sequence`,
		conversationID, history.AfterSequence, history.BeforeSequence, history.Limit)
	if err != nil {
		return nil, fmt.Errorf("list messages of conversation %s: %w", conversationID, err)
	}
	return messages, nil
}

type readReceipt struct {
	ConversationID uuid.UUID `json:"conversationId"`
	ReaderID       uuid.UUID `json:"readerId"`
	Sequence       int       `json:"sequence"`
}

// MarkConversationRead records that a user has read the messages up to sequence. The read position
// never moves back.
func (s *Service) MarkConversationRead(ctx context.Context, userID, conversationID uuid.UUID, sequence int) error {
	err := database.RunTransaction(ctx, s.pool, func(tx *database.Tx) error {
		parties, err := lockConversation(ctx, tx, userID, conversationID)
		if err != nil {
			return err
		}
		receipt, err := s.saveReadPosition(ctx, tx, readReceipt{conversationID, userID, sequence})
		if err != nil {
			return err
		}
		s.publisher.PublishAfterCommit(tx, realtime.Event{Type: "read", Data: receipt}, parties.CustomerID, parties.PartnerUserID)
		return notifications.MarkConversationSeen(ctx, tx, userID, conversationID)
	})
	if err != nil {
		return fmt.Errorf("mark conversation %s as read: %w", conversationID, err)
	}
	return nil
}

func (s *Service) saveReadPosition(ctx context.Context, tx *database.Tx, requested readReceipt) (readReceipt, error) {
	return database.QueryOne[readReceipt](ctx, tx, `
		WITH bounds AS (
			SELECT read_sequence AS old_sequence, greatest(read_sequence, least($3, last_sequence)) AS new_sequence
			FROM conversation_members JOIN conversations ON conversations.id = conversation_id
			WHERE conversation_id = $1 AND user_id = $2
		), read_messages AS (
			UPDATE messages SET read_at = $4 FROM bounds
			WHERE conversation_id = $1 AND sender_id <> $2 AND sequence > old_sequence AND sequence <= new_sequence)
		UPDATE conversation_members SET read_sequence = new_sequence, unread_count = (
			SELECT count(*) FROM messages WHERE conversation_id = $1 AND sender_id <> $2 AND sequence > new_sequence)
		FROM bounds WHERE conversation_id = $1 AND user_id = $2
		RETURNING conversation_id, user_id AS reader_id, read_sequence AS sequence`,
		requested.ConversationID, requested.ReaderID, requested.Sequence, s.clock.Now())
}
