// Package notifications stores what users are told, and pushes it through an outbox.
package notifications

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

// Notification encodes to the schema of that name in openapi.yaml, for the socket and for HTTP alike.
type Notification struct {
	ID             uuid.UUID  `json:"id"`
	Kind           Kind       `json:"kind"`
	Title          string     `json:"title"`
	Body           string     `json:"body"`
	Path           string     `json:"path"`
	ConversationID *uuid.UUID `json:"conversationId,omitempty"`
	IsSeen         bool       `json:"isSeen"`
	CreatedAt      time.Time  `json:"createdAt"`
}

const (
	notificationColumns = `
		notifications.id, kind, texts -> users.language ->> 'title' AS title, texts -> users.language ->> 'body' AS body,
		path, conversation_id, is_seen, notifications.created_at`
	fromNotifications = ` FROM notifications JOIN users ON users.id = notifications.user_id `
)

// Service provides the notification operations.
type Service struct {
	pool             *pgxpool.Pool
	clock            clock.Clock
	gateway          PushGateway
	dispatchRequests chan struct{}
}

// NewService returns the notification service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, gateway PushGateway) *Service {
	return &Service{pool: pool, clock: clock, gateway: gateway, dispatchRequests: make(chan struct{}, 1)}
}

// RequestDispatch asks for the notification job to run as soon as tx has committed.
func (s *Service) RequestDispatch(tx *database.Tx) {
	tx.AfterCommit(func() {
		select {
		case s.dispatchRequests <- struct{}{}:
		default: // The pending request covers this one.
		}
	})
}

// GetDispatchRequests returns the channel that receives after RequestDispatch.
func (s *Service) GetDispatchRequests() <-chan struct{} {
	return s.dispatchRequests
}
