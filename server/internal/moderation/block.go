package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// BlockCorrespondent stops the texts between a user and the other party of a conversation, in both
// directions. Order cards still pass.
func (s *Service) BlockCorrespondent(ctx context.Context, userID, conversationID uuid.UUID) error {
	conversation, err := s.Chat.GetConversation(ctx, userID, conversationID)
	if err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO blocks (blocker_id, blocked_id, conversation_id, created_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT DO NOTHING`, userID, conversation.CorrespondentID, conversationID, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("block correspondent of conversation %s: %w", conversationID, err)
	}
	return nil
}

// UnblockCorrespondent deletes the user's own block. One made by the other party stays.
func (s *Service) UnblockCorrespondent(ctx context.Context, userID, conversationID uuid.UUID) error {
	conversation, err := s.Chat.GetConversation(ctx, userID, conversationID)
	if err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, `DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2`, userID, conversation.CorrespondentID)
	if err != nil {
		return fmt.Errorf("unblock correspondent of conversation %s: %w", conversationID, err)
	}
	return nil
}
