package notifications

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

const (
	sendBatchSize = 500
	// sendBatchTimeout is below the first retry delay, so no other server claims a batch in progress.
	sendBatchTimeout = 20 * time.Second
	// maxSendCount lets a notification outlast an outage of about an hour.
	maxSendCount = 8
)

type outboxEntry struct {
	Notification
	UserID    uuid.UUID
	SendCount int
}

// SendQueuedNotifications pushes every due notification. One that fails stays queued for a later run.
func (s *Service) SendQueuedNotifications(ctx context.Context) error {
	for {
		entries, err := s.claimDueEntries(ctx)
		if err != nil {
			return fmt.Errorf("claim notifications: %w", err)
		}
		if len(entries) == 0 {
			return nil
		}
		if err := s.sendEntries(ctx, entries); err != nil || len(entries) < sendBatchSize {
			return err
		}
	}
}

// claimDueEntries schedules the retry before the send, so a crash loses nothing and no other server
// takes the entries meanwhile. The delay doubles from 30 seconds.
func (s *Service) claimDueEntries(ctx context.Context) ([]outboxEntry, error) {
	return database.QueryAll[outboxEntry](ctx, s.pool, `
		WITH claimed AS (
			UPDATE push_outbox SET
				send_count = send_count + 1,
				next_send_at = $1::timestamptz + interval '30 seconds' * power(2, send_count)
			WHERE notification_id = ANY(ARRAY(
				SELECT notification_id FROM push_outbox WHERE next_send_at <= $1
				ORDER BY next_send_at, notification_id LIMIT $2 FOR UPDATE SKIP LOCKED))
			RETURNING notification_id, send_count)
		SELECT user_id, send_count, `+notificationColumns+fromNotifications+`
		JOIN claimed ON claimed.notification_id = notifications.id ORDER BY notifications.id`,
		s.clock.Now(), sendBatchSize)
}

// sendEntries deletes each entry unless its send is to be retried. It returns the last send error.
func (s *Service) sendEntries(ctx context.Context, entries []outboxEntry) error {
	sendCtx, cancel := context.WithTimeout(ctx, sendBatchTimeout)
	defer cancel()
	var finishedIDs []uuid.UUID
	var sendErr error
	for _, entry := range entries {
		err := s.sendEntry(sendCtx, entry)
		if err != nil {
			sendErr = fmt.Errorf("send notification %s, attempt %d: %w", entry.ID, entry.SendCount, err)
		}
		if err == nil || entry.SendCount >= maxSendCount {
			finishedIDs = append(finishedIDs, entry.ID)
		}
	}
	_, deleteErr := s.pool.Exec(ctx, `DELETE FROM push_outbox WHERE notification_id = ANY($1)`, finishedIDs)
	return errors.Join(sendErr, deleteErr)
}

// sendEntry skips a notification that the user has seen while it was queued.
func (s *Service) sendEntry(ctx context.Context, entry outboxEntry) error {
	if entry.IsSeen {
		return nil
	}
	return s.gateway.Send(ctx, entry.UserID, entry.Notification)
}
