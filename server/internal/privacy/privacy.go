// Package privacy exports and erases the data of an account. It is the one package that reads and
// writes the tables of every subject, so that a single list shows what happens to each.
package privacy

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/mail"
	"katouri/server/internal/ratelimit"
	"katouri/server/internal/realtime"
)

// Service provides the privacy operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Publisher     *realtime.Publisher
	Mail          *mail.Service
	PublicURL     string
	ExportLimiter *ratelimit.Limiter
}

// NewExportLimiter returns the limit of exports per account.
func NewExportLimiter() *ratelimit.Limiter {
	return ratelimit.New("data export", 10, time.Hour)
}

// TableRule says what an export and a deletion do with one table. Its SQL can use the named
// arguments of subject.buildArguments.
type TableRule struct {
	Table string
	// Export selects the account's rows, without secrets or other people's data. It is empty for a
	// table that holds only technical state.
	Export string
	// Erasures run in order, in the deletion's transaction.
	Erasures []string
	// KeptReason is required for a table without Erasures.
	KeptReason string
}

// TableRules covers every table that refers to users or partners, directly or not. A test enforces that.
var TableRules = slices.Concat(activityRules, orderRules, partnerRules, accountRules)

// subject is the person whose data is exported or erased.
type subject struct {
	UserID uuid.UUID
	// PartnerID is uuid.Nil for a user who never applied, so it matches no row.
	PartnerID  uuid.UUID
	Email      string
	AlertEmail string
	Language   string
}

func readSubject(ctx context.Context, db database.Querier, userID uuid.UUID) (subject, error) {
	return database.QueryOne[subject](ctx, db, `
		SELECT users.id AS user_id, coalesce(partners.id, $2) AS partner_id,
			coalesce(email, '') AS email, coalesce(alert_email, '') AS alert_email, language
		FROM users LEFT JOIN partners ON user_id = users.id WHERE users.id = $1 AND deleted_at IS NULL`, userID, uuid.Nil)
}

// listRules leaves out the tables in which a user without a business has no row.
func (s subject) listRules() []TableRule {
	if s.PartnerID == uuid.Nil {
		return slices.Concat(activityRules, orderRules, accountRules)
	}
	return TableRules
}

func (s subject) buildArguments(now time.Time) pgx.NamedArgs {
	return pgx.NamedArgs{
		"userID":      s.UserID,
		"partnerID":   s.PartnerID,
		"addresses":   []string{s.Email, s.AlertEmail},
		"deletedName": "Compte supprimé",
		// The app looks up every municipality code, so an erased one becomes Cayenne's.
		"defaultMunicipalityCode": "97302",
		"now":                     now,
	}
}
