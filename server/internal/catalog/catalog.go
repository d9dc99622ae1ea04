// Package catalog manages what partners offer.
package catalog

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/notifications"
)

// Service provides the catalog operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Notifications *notifications.Service
}
