// Package catalog manages what partners offer.
package catalog

import (
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/notifications"
)

// Service provides the catalog operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Notifications *notifications.Service

	// Everyone in a municipality opens Home on the same pages.
	basketPages database.Coalescer[database.Page[Basket]]
	farmPages   database.Coalescer[database.Page[FarmSummary]]
}

func buildPageKey(municipalityCode string, page database.PageRequest) string {
	return fmt.Sprintf("%d %s %s", page.RowLimit, page.After, municipalityCode)
}
