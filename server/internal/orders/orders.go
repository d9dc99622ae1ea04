// Package orders takes an order from its reservation through payment to its handover.
// Locks are always taken in one sequence: basket, order, payment attempt.
package orders

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/catalog"
	"katouri/server/internal/chat"
	"katouri/server/internal/clock"
	"katouri/server/internal/mail"
	"katouri/server/internal/notifications"
	"katouri/server/internal/payments"
	"katouri/server/internal/ratelimit"
	"katouri/server/internal/realtime"
)

// Service provides the order operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Catalog       *catalog.Service
	Payments      *payments.Service
	Chat          *chat.Service
	Mail          *mail.Service
	Notifications *notifications.Service
	Publisher     *realtime.Publisher

	PickupCodeLimiter *ratelimit.Limiter
	ReceiptLegalLine  string
}
