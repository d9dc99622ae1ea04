package whatsapp

import (
	"cmp"
	"context"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/partners"
)

const (
	maxAttemptsPerSender = 5
	attemptWindow        = time.Hour
	// attemptRetention is how long a repeated delivery is recognized.
	attemptRetention = 8 * clock.Day
)

// codePattern also matches a code that is typed as the app displays it, in two groups.
var codePattern = regexp.MustCompile(`\b([0-9]{3})[\p{Zs}-]?([0-9]{3})\b`)

// handleMessage ignores a message without a code, a repeated one, and one past its sender's limit.
func (s *Service) handleMessage(ctx context.Context, message message) error {
	senderID := cmp.Or(message.FromUserID, message.From)
	groups := codePattern.FindStringSubmatch(message.Text.Body)
	hasValidSender := senderID != "" && !strings.ContainsRune(senderID+message.From, 0)
	if message.Type != "text" || !hasValidSender || groups == nil {
		return nil
	}
	return database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		isRecorded, err := s.recordAttempt(ctx, tx, message.ID, senderID)
		if err != nil || !isRecorded {
			return err
		}
		return s.redeemCode(ctx, tx, groups[1]+groups[2], senderID, message.From)
	})
}

// recordAttempt stores keyed hashes, because the sender may be a stranger whose number is not ours to keep.
func (s *Service) recordAttempt(ctx context.Context, tx *database.Tx, messageID, senderID string) (isRecorded bool, err error) {
	// The lock makes counting and inserting atomic across servers.
	tx.AcquireNamedLock("whatsapp:" + senderID)
	now := s.Clock.Now()
	result, err := tx.Exec(ctx, `
		INSERT INTO whatsapp_link_attempts (message_hash, sender_hash, created_at) SELECT $1, $2, $3
		WHERE (SELECT count(*) FROM whatsapp_link_attempts WHERE sender_hash = $2 AND created_at > $4) < $5
		ON CONFLICT DO NOTHING`,
		s.calculateHMAC([]byte(messageID)), s.calculateHMAC([]byte(senderID)), now, now.Add(-attemptWindow), maxAttemptsPerSender)
	return result.RowsAffected() == 1, err
}

func (s *Service) redeemCode(ctx context.Context, tx *database.Tx, code, senderID, senderDigits string) error {
	ownerIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		WITH redeemed AS (DELETE FROM whatsapp_link_codes WHERE code = $1 AND expires_at > $4 RETURNING partner_id)
		INSERT INTO whatsapp_links (partner_id, sender_id, phone_number, linked_at)
		SELECT partner_id, $2, '+' || nullif($3, ''), $4 FROM redeemed
		ON CONFLICT (partner_id) DO UPDATE SET sender_id = $2, phone_number = excluded.phone_number, linked_at = $4
		RETURNING (SELECT user_id FROM partners WHERE id = partner_id)`,
		code, senderID, senderDigits, s.Clock.Now())
	s.Publisher.PublishAfterCommit(tx, partners.UserUpdatedEvent, ownerIDs...)
	return err
}
