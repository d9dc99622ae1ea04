package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Conversation is a conversation as one of its parties sees it. The correspondent is the other party.
type Conversation struct {
	ID                 uuid.UUID
	IsViewedByCustomer bool
	CorrespondentID    uuid.UUID
	// BlockedAt is set while this party blocks the correspondent.
	BlockedAt *time.Time

	CustomerName             string
	CustomerMunicipalityCode string
	PartnerID                uuid.UUID
	PartnerType              string
	PartnerName              string
	PartnerMunicipalityCode  string
	PartnerPhotoID           uuid.UUID

	UnreadCount               int
	ReadSequence              int
	CorrespondentReadSequence int
	RemovedSequences          []int

	// The fields of the last message are nil in a conversation without messages.
	LastMessageAt *time.Time
	LastSenderID  *uuid.UUID
	LastBody      *string
	// LastOrderStatus is set if the last message is an order card.
	LastOrderStatus *string
}

const selectConversations = `
	SELECT conversations.id, conversations.customer_id = $1 AS is_viewed_by_customer,
		users.display_name AS customer_name, users.municipality_code AS customer_municipality_code,
		partners.id AS partner_id, partners.type AS partner_type, partners.name AS partner_name,
		partners.municipality_code AS partner_municipality_code, partners.photo_id AS partner_photo_id,
		member.unread_count, member.read_sequence, member.last_message_at,
		correspondent.user_id AS correspondent_id, correspondent.read_sequence AS correspondent_read_sequence,
		blocks.created_at AS blocked_at,
		ARRAY(SELECT sequence FROM messages WHERE conversation_id = conversations.id AND kind = 'text' AND body = '')
			AS removed_sequences,
		messages.sender_id AS last_sender_id, messages.body AS last_body,
		(SELECT status FROM orders WHERE id = messages.order_id) AS last_order_status
	FROM conversation_members member
	JOIN conversations ON conversations.id = member.conversation_id
	JOIN conversation_members correspondent ON correspondent.conversation_id = conversations.id AND correspondent.user_id <> $1
	JOIN users ON users.id = conversations.customer_id
	JOIN partners ON partners.id = conversations.partner_id
	LEFT JOIN messages ON messages.conversation_id = conversations.id AND messages.sequence = conversations.last_sequence
	LEFT JOIN blocks ON blocks.blocker_id = $1 AND blocks.blocked_id = correspondent.user_id
	WHERE member.user_id = $1 `

// GetConversation returns a conversation to one of its parties. For any other user it does not exist.
func (s *Service) GetConversation(ctx context.Context, userID, conversationID uuid.UUID) (Conversation, error) {
	conversation, err := database.QueryOne[Conversation](ctx, s.pool,
		selectConversations+`AND member.conversation_id = $2`, userID, conversationID)
	if err != nil {
		return Conversation{}, fmt.Errorf("get conversation %s: %w", conversationID, err)
	}
	return conversation, nil
}

// ListConversations returns a user's conversations that have a message, latest first.
func (s *Service) ListConversations(ctx context.Context, userID uuid.UUID, page database.PageRequest) (database.Page[Conversation], error) {
	conversations, err := database.QueryAll[Conversation](ctx, s.pool, selectConversations+`
		AND (member.last_message_at, member.conversation_id) < ($2, $3)
		ORDER BY member.last_message_at DESC, member.conversation_id DESC LIMIT $4`,
		userID, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Conversation]{}, fmt.Errorf("list conversations of user %s: %w", userID, err)
	}
	return database.NewPage(conversations, page, func(conversation Conversation) database.Cursor {
		return database.Cursor{Time: *conversation.LastMessageAt, ID: conversation.ID}
	}), nil
}

// CountUnreadMessages returns the number of messages that a user has not read.
func (s *Service) CountUnreadMessages(ctx context.Context, userID uuid.UUID) (unreadCount int, err error) {
	err = s.pool.QueryRow(ctx, `
		SELECT coalesce(sum(unread_count), 0) FROM conversation_members WHERE user_id = $1 AND unread_count > 0`,
		userID).Scan(&unreadCount)
	if err != nil {
		return 0, fmt.Errorf("count unread messages of user %s: %w", userID, err)
	}
	return unreadCount, nil
}
