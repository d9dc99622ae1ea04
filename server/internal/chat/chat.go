// Package chat manages the conversations between customers and partners. Every change locks its
// conversation first, and an order is locked before its conversation.
package chat

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/notifications"
	"katouri/server/internal/ratelimit"
	"katouri/server/internal/realtime"
)

// Service provides the chat operations.
type Service struct {
	pool           *pgxpool.Pool
	clock          clock.Clock
	publisher      *realtime.Publisher
	notifications  *notifications.Service
	messageLimiter *ratelimit.Limiter
}

// NewService returns the chat service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher, notifications *notifications.Service) *Service {
	return &Service{
		pool:           pool,
		clock:          clock,
		publisher:      publisher,
		notifications:  notifications,
		messageLimiter: ratelimit.New("sending messages", 60, time.Minute),
	}
}
