// Package moderation handles reports of content, blocks between users, and suspensions.
package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/accounts"
	"katouri/server/internal/audit"
	"katouri/server/internal/catalog"
	"katouri/server/internal/chat"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/notifications"
	"katouri/server/internal/orders"
	"katouri/server/internal/partners"
	"katouri/server/internal/photos"
	"katouri/server/internal/ratelimit"
	"katouri/server/internal/reviews"
)

// Service provides the moderation operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Accounts      *accounts.Service
	Catalog       *catalog.Service
	Chat          *chat.Service
	Notifications *notifications.Service
	Orders        *orders.Service
	Partners      *partners.Service
	Photos        *photos.Service
	Reviews       *reviews.Service

	ReportLimiter *ratelimit.Limiter
}

// NewReportLimiter keeps one account from flooding the administrators' queue.
func NewReportLimiter() *ratelimit.Limiter {
	return ratelimit.New("reporting content", 20, time.Hour)
}

// Decision is an administrator's action on one partner, user or report.
type Decision struct {
	AdministratorID uuid.UUID
	SubjectID       uuid.UUID
	Reason          string
}

// applyDecision runs change and writes its audit entry in one transaction.
func (s *Service) applyDecision(ctx context.Context, action audit.Action, decision Decision, change func(tx *database.Tx) (subjectName string, err error)) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		subjectName, err := change(tx)
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			AdministratorID: decision.AdministratorID,
			Action:          action,
			SubjectID:       decision.SubjectID,
			SubjectName:     subjectName,
			Detail:          decision.Reason,
			CreatedAt:       s.Clock.Now(),
		})
	})
	if err != nil {
		return fmt.Errorf("apply %s to %s: %w", action, decision.SubjectID, err)
	}
	return nil
}
