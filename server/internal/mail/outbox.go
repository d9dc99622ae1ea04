package mail

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// maxSendCount lets a message outlast an outage of about three days.
const maxSendCount = 72

type outboxEntry struct {
	ID        uuid.UUID
	Message   Message
	SendCount int
}

// Enqueue stores messages in the caller's transaction, so that they are sent only after the commit.
// It does nothing on a server without mail settings.
func (s *Service) Enqueue(ctx context.Context, db database.Querier, messages ...Message) error {
	messagesByID := map[uuid.UUID]Message{}
	for _, message := range messages {
		// A phone account and a deleted account have no address.
		if message.To != "" {
			messagesByID[database.NewID()] = message
		}
	}
	if !s.IsAvailable() || len(messagesByID) == 0 {
		return nil
	}
	_, err := db.Exec(ctx, `INSERT INTO mail_outbox (id, message, next_send_at) SELECT key::uuid, value, $2 FROM jsonb_each($1)`,
		messagesByID, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("enqueue mail: %w", err)
	}
	return nil
}

// SendQueuedMail sends every due message. A message that fails stays stored for a later run.
func (s *Service) SendQueuedMail(ctx context.Context) error {
	if !s.IsAvailable() {
		return nil
	}
	var sendErrors error
	for {
		entry, err := s.claimDueEntry(ctx)
		if apperror.HasCode(err, apperror.NotFound) {
			return sendErrors
		}
		if err != nil {
			return errors.Join(sendErrors, fmt.Errorf("claim mail: %w", err))
		}
		if err := s.sendEntry(ctx, entry); err != nil {
			sendErrors = errors.Join(sendErrors, fmt.Errorf("send mail %s, attempt %d: %w", entry.ID, entry.SendCount, err))
		}
	}
}

// claimDueEntry schedules the retry before the send, so a crash loses nothing and no other server
// takes the entry meanwhile. The delay doubles from 1 to 64 minutes.
func (s *Service) claimDueEntry(ctx context.Context) (outboxEntry, error) {
	return database.QueryOne[outboxEntry](ctx, s.Pool, `
		UPDATE mail_outbox SET
			send_count = send_count + 1,
			next_send_at = $1::timestamptz + interval '1 minute' * power(2, least(send_count, 6))
		WHERE id = (
			SELECT id FROM mail_outbox WHERE next_send_at <= $1
			ORDER BY next_send_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING id, message, send_count`, s.Clock.Now())
}

// sendEntry deletes the entry unless its send is to be retried.
func (s *Service) sendEntry(ctx context.Context, entry outboxEntry) error {
	sendErr := s.SendNow(ctx, entry.Message)
	if sendErr != nil && !errors.Is(sendErr, ErrRecipientRejected) && entry.SendCount < maxSendCount {
		return sendErr
	}
	_, deleteErr := s.Pool.Exec(ctx, `DELETE FROM mail_outbox WHERE id = $1`, entry.ID)
	return errors.Join(sendErr, deleteErr)
}
