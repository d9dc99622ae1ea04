package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/database"
	"katouri/server/internal/realtime"
)

// maxMissedCount bounds the alerts that a phone shows at once after a long absence.
const maxMissedCount = 10

// Installation is one copy of the app, while a user is signed in to it. Its ID is the push token.
type Installation struct {
	ID           uuid.UUID
	SessionID    uuid.UUID
	RegisteredAt time.Time
}

// PushGateway delivers notifications to phones. Send can repeat a notification after a crash, so
// the app shows each notification ID once.
type PushGateway interface {
	Register(ctx context.Context, installation Installation) error
	Send(ctx context.Context, userID uuid.UUID, notification Notification) error
}

// SocketGateway is the PushGateway without a vendor. It reaches the apps that have an open socket;
// the others call ListMissedNotifications.
type SocketGateway struct {
	Pool      *pgxpool.Pool
	Publisher *realtime.Publisher
}

// Register takes the installation from any other session, such as one whose user signed out
// offline. Repeating it keeps the first registration time.
func (g SocketGateway) Register(ctx context.Context, installation Installation) error {
	_, err := g.Pool.Exec(ctx, `
		WITH replaced AS (DELETE FROM installations WHERE id = $1 AND session_id <> $2)
		INSERT INTO installations (id, session_id, registered_at) VALUES ($1, $2, $3)
		ON CONFLICT (session_id) DO UPDATE SET id = excluded.id WHERE installations.id <> excluded.id`,
		installation.ID, installation.SessionID, installation.RegisteredAt)
	return err
}

// Send publishes notification to the user's sockets on every server.
func (g SocketGateway) Send(_ context.Context, userID uuid.UUID, notification Notification) error {
	g.Publisher.Publish(realtime.Event{Type: "notification.new", Data: notification}, userID)
	return nil
}

// RegisterInstallation makes an installation receive the notifications of a session's user.
func (s *Service) RegisterInstallation(ctx context.Context, sessionID, installationID uuid.UUID) error {
	installation := Installation{ID: installationID, SessionID: sessionID, RegisteredAt: s.clock.Now()}
	if err := s.gateway.Register(ctx, installation); err != nil {
		return fmt.Errorf("register installation of session %s: %w", sessionID, err)
	}
	return nil
}

// ListMissedNotifications returns a user's latest unseen notifications since the installation was
// registered for that user, newest first. An installation that is not the user's has none.
func (s *Service) ListMissedNotifications(ctx context.Context, userID, installationID uuid.UUID) ([]Notification, error) {
	missed, err := database.QueryAll[Notification](ctx, s.pool, `SELECT `+notificationColumns+fromNotifications+`
		WHERE notifications.user_id = $1 AND NOT is_seen AND notifications.created_at >= (
			SELECT min(registered_at) FROM installations JOIN sessions ON sessions.id = session_id
			WHERE installations.id = $2 AND sessions.user_id = $1)
		ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT $3`,
		userID, installationID, maxMissedCount)
	if err != nil {
		return nil, fmt.Errorf("list missed notifications of user %s: %w", userID, err)
	}
	return missed, nil
}
