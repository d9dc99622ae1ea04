package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

const retentionPeriod = 60 * clock.Day

// ListNotifications returns a user's notifications in the user's current language, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, page database.PageRequest) (database.Page[Notification], error) {
	rows, err := database.QueryAll[Notification](ctx, s.pool, `SELECT `+notificationColumns+fromNotifications+`
		WHERE user_id = $1 AND (notifications.created_at, notifications.id) < ($2, $3)
		ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT $4`,
		userID, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Notification]{}, fmt.Errorf("list notifications of user %s: %w", userID, err)
	}
	return database.NewPage(rows, page, func(notification Notification) database.Cursor {
		return database.Cursor{Time: notification.CreatedAt, ID: notification.ID}
	}), nil
}

// CountUnseenNotifications returns how many notifications a user has not seen.
func (s *Service) CountUnseenNotifications(ctx context.Context, userID uuid.UUID) (unseenCount int, err error) {
	err = s.pool.QueryRow(ctx, `SELECT count(*) FROM notifications WHERE user_id = $1 AND NOT is_seen`, userID).Scan(&unseenCount)
	if err != nil {
		return 0, fmt.Errorf("count unseen notifications of user %s: %w", userID, err)
	}
	return unseenCount, nil
}

// MarkNotificationSeen ignores an ID that is not among the user's notifications, since a later
// message can have replaced it.
func (s *Service) MarkNotificationSeen(ctx context.Context, userID, notificationID uuid.UUID) error {
	return markSeen(ctx, s.pool, userID, `id = $2`, notificationID)
}

// MarkNotificationsSeen marks the notifications that were created up to createdUntil, inclusive.
func (s *Service) MarkNotificationsSeen(ctx context.Context, userID uuid.UUID, createdUntil time.Time) error {
	return markSeen(ctx, s.pool, userID, `created_at <= $2`, createdUntil)
}

// MarkConversationSeen marks the user's notifications that open a conversation.
func MarkConversationSeen(ctx context.Context, tx *database.Tx, userID, conversationID uuid.UUID) error {
	return markSeen(ctx, tx, userID, `conversation_id = $2`, conversationID)
}

// markSeen skips a locked row, which another transaction is marking or replacing.
func markSeen(ctx context.Context, db database.Querier, userID uuid.UUID, condition string, argument any) error {
	_, err := db.Exec(ctx, `
		UPDATE notifications SET is_seen = true WHERE id = ANY(ARRAY(
			SELECT id FROM notifications WHERE user_id = $1 AND NOT is_seen AND `+condition+`
			FOR NO KEY UPDATE SKIP LOCKED))`, userID, argument)
	if err != nil {
		return fmt.Errorf("mark notifications of user %s as seen: %w", userID, err)
	}
	return nil
}

// DeleteExpiredNotifications removes the notifications that are older than retentionPeriod.
func (s *Service) DeleteExpiredNotifications(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM notifications WHERE created_at < $1`, s.clock.Now().Add(-retentionPeriod)); err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
