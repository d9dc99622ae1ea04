package chat

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/notifications"
	"katouri/server/internal/realtime"
)

// contextMessageCount is how many messages an administrator reads on each side of a reported one.
const contextMessageCount = 5

var codeConversationBlocked = apperror.Code{Name: "conversation_blocked", HTTPStatus: http.StatusForbidden}

// ListBlockedConversations returns one conversation per user that userID has blocked, latest block first.
func (s *Service) ListBlockedConversations(ctx context.Context, userID uuid.UUID, page database.PageRequest) (database.Page[Conversation], error) {
	conversations, err := database.QueryAll[Conversation](ctx, s.pool, selectConversations+`
		AND blocks.conversation_id = conversations.id AND (blocks.created_at, conversations.id) < ($2, $3)
		ORDER BY blocks.created_at DESC, conversations.id DESC LIMIT $4`,
		userID, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Conversation]{}, fmt.Errorf("list blocks of user %s: %w", userID, err)
	}
	return database.NewPage(conversations, page, func(conversation Conversation) database.Cursor {
		return database.Cursor{Time: *conversation.BlockedAt, ID: conversation.ID}
	}), nil
}

// ListSurroundingTexts returns a reported message with the texts around it, oldest first.
func (s *Service) ListSurroundingTexts(ctx context.Context, messageID uuid.UUID) ([]Message, error) {
	messages, err := database.QueryAll[Message](ctx, s.pool, `
		WITH reported AS (SELECT conversation_id, sequence AS reported_sequence FROM messages WHERE id = $1)
		SELECT `+messageColumns+` FROM messages JOIN reported USING (conversation_id)
		WHERE kind = 'text' AND sequence BETWEEN reported_sequence - $2 AND reported_sequence + $2 ORDER BY sequence`,
		messageID, contextMessageCount)
	if err != nil {
		return nil, fmt.Errorf("list texts around message %s: %w", messageID, err)
	}
	return messages, nil
}

// RemoveMessage empties a text and deletes the notifications that may quote it. Its row stays,
// because sequence numbers have no gap.
func (s *Service) RemoveMessage(ctx context.Context, tx *database.Tx, messageID uuid.UUID) error {
	var conversationID uuid.UUID
	var memberIDs []uuid.UUID
	err := tx.QueryRow(ctx, `
		UPDATE messages SET body = '' WHERE id = $1
		RETURNING conversation_id, ARRAY(SELECT user_id FROM conversation_members WHERE conversation_id = messages.conversation_id)`,
		messageID).Scan(&conversationID, &memberIDs)
	if err != nil {
		return fmt.Errorf("remove message %s: %w", messageID, err)
	}
	s.publisher.PublishAfterCommit(tx, realtime.Event{Type: "message.removed", Data: struct{}{}}, memberIDs...)
	return notifications.DeleteMessageNotifications(ctx, tx, conversationID)
}
