package chat

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

var codeCorrespondentDeleted = apperror.NewConflictCode("correspondent_deleted")

// MessageInput is a text that a user sends. ClientID identifies it across resends.
type MessageInput struct {
	ConversationID uuid.UUID
	SenderID       uuid.UUID
	ClientID       string
	Body           string
}

// SendMessage stores a text once and publishes it to both parties. A resend publishes the stored
// message again, since the first event may have been lost.
func (s *Service) SendMessage(ctx context.Context, input MessageInput) error {
	input.Body = strings.TrimSpace(input.Body)
	if input.Body == "" {
		return apperror.NewFieldError("body", apperror.Required)
	}
	err := database.RunTransaction(ctx, s.pool, func(tx *database.Tx) error { return s.saveMessage(ctx, tx, input) })
	if err != nil {
		return fmt.Errorf("send message to conversation %s: %w", input.ConversationID, err)
	}
	return nil
}

func (s *Service) saveMessage(ctx context.Context, tx *database.Tx, input MessageInput) error {
	parties, err := lockConversation(ctx, tx, input.SenderID, input.ConversationID)
	if err != nil {
		return err
	}
	stored, err := database.QueryOne[Message](ctx, tx,
		`SELECT `+messageColumns+` FROM messages WHERE sender_id = $1 AND conversation_id = $2 AND client_id = $3`,
		input.SenderID, input.ConversationID, input.ClientID)
	if err == nil {
		s.publishMessage(tx, parties, stored)
		return nil
	}
	if !apperror.HasCode(err, apperror.NotFound) {
		return err
	}
	if parties.HasDeletedParty {
		return apperror.New(codeCorrespondentDeleted, "the correspondent's account is deleted")
	}
	if parties.IsBlocked {
		return apperror.New(codeConversationBlocked, "a party of the conversation blocks the other")
	}
	if err := s.messageLimiter.Consume(input.SenderID.String(), s.clock.Now()); err != nil {
		return err
	}
	if err := s.notifyRecipient(ctx, tx, parties, input); err != nil {
		return err
	}
	return s.insertMessage(ctx, tx, parties, Message{
		ConversationID: input.ConversationID,
		SenderID:       input.SenderID,
		ClientID:       input.ClientID,
		Kind:           KindText,
		Body:           input.Body,
	})
}
