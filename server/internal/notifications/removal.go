package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// DeleteMessageNotifications deletes the notifications that quote a text of a conversation.
func DeleteMessageNotifications(ctx context.Context, tx *database.Tx, conversationID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM notifications WHERE kind = 'message' AND conversation_id = $1`, conversationID); err != nil {
		return fmt.Errorf("delete message notifications of conversation %s: %w", conversationID, err)
	}
	return nil
}
