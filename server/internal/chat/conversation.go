package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// parties are the two users of a locked conversation.
type parties struct {
	CustomerID    uuid.UUID
	CustomerName  string
	PartnerUserID uuid.UUID
	PartnerName   string
	// IsBlocked is set if either of them blocks the other.
	IsBlocked       bool
	HasDeletedParty bool
}

// OpenConversation returns the conversation of a customer with an approved partner, and creates it
// if needed.
func (s *Service) OpenConversation(ctx context.Context, customerID, partnerID uuid.UUID) (Conversation, error) {
	var conversationID uuid.UUID
	err := database.RunTransaction(ctx, s.pool, func(tx *database.Tx) error {
		owner, err := database.QueryOne[struct{ UserID uuid.UUID }](ctx, tx,
			`SELECT user_id FROM partners WHERE id = $1 AND status = 'approved'`, partnerID)
		if err != nil {
			return err
		}
		if owner.UserID == customerID {
			return apperror.New(apperror.Forbidden, "customer owns the partner")
		}
		conversationID, err = s.EnsureConversation(ctx, tx, customerID, partnerID)
		return err
	})
	if err != nil {
		return Conversation{}, fmt.Errorf("open conversation with partner %s: %w", partnerID, err)
	}
	return s.GetConversation(ctx, customerID, conversationID)
}

// EnsureConversation returns the ID of the one conversation of a customer and a partner. The caller
// has checked that the customer does not own the partner.
func (s *Service) EnsureConversation(ctx context.Context, tx *database.Tx, customerID, partnerID uuid.UUID) (conversationID uuid.UUID, err error) {
	_, err = tx.Exec(ctx, `
		WITH created AS (
			INSERT INTO conversations (id, customer_id, partner_id, created_at) VALUES ($1, $2, $3, $4)
			ON CONFLICT (customer_id, partner_id) DO NOTHING RETURNING id)
		INSERT INTO conversation_members (conversation_id, user_id)
		SELECT created.id, unnest(ARRAY[$2, partners.user_id]) FROM created, partners WHERE partners.id = $3`,
		database.NewID(), customerID, partnerID, s.clock.Now())
	if err != nil {
		return uuid.Nil, fmt.Errorf("create conversation of customer %s: %w", customerID, err)
	}
	err = tx.QueryRow(ctx, `SELECT id FROM conversations WHERE customer_id = $1 AND partner_id = $2`,
		customerID, partnerID).Scan(&conversationID)
	return conversationID, err
}

// lockConversation serializes the changes of a conversation. It exists only for its two parties.
func lockConversation(ctx context.Context, tx *database.Tx, userID, conversationID uuid.UUID) (parties, error) {
	return database.QueryOne[parties](ctx, tx, `
		SELECT conversations.customer_id, partners.user_id AS partner_user_id, partners.name AS partner_name,
			(SELECT display_name FROM users WHERE id = conversations.customer_id) AS customer_name,
			EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN
				((conversations.customer_id, partners.user_id), (partners.user_id, conversations.customer_id))) AS is_blocked,
			EXISTS (SELECT FROM users WHERE id IN (conversations.customer_id, partners.user_id) AND deleted_at IS NOT NULL)
				AS has_deleted_party
		FROM conversations JOIN partners ON partners.id = conversations.partner_id
		WHERE conversations.id = $1 AND $2 IN (conversations.customer_id, partners.user_id)
		FOR NO KEY UPDATE OF conversations`, conversationID, userID)
}
