// Package audit keeps the log of what administrators do.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Action is "<subject>.<verb>". The package of the operation declares it.
type Action string

// Entry describes one action. SubjectID is uuid.Nil for a subject without a back office page.
// Entries are never erased, so SubjectName and Detail hold no customer's name or text.
type Entry struct {
	AdministratorID uuid.UUID
	Action          Action
	SubjectID       uuid.UUID
	SubjectName     string
	Detail          string
	CreatedAt       time.Time
}

// StoredEntry is an entry as the log lists it.
type StoredEntry struct {
	Entry
	ID                 uuid.UUID
	AdministratorEmail string
}

// Record writes entry in the transaction of its action, so that neither commits without the other.
func Record(ctx context.Context, tx *database.Tx, entry Entry) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO audit_entries (id, administrator_id, action, subject_id, subject_name, detail, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		database.NewID(), entry.AdministratorID, entry.Action, entry.SubjectID, entry.SubjectName, entry.Detail, entry.CreatedAt)
	if err != nil {
		return fmt.Errorf("record action %s of administrator %s: %w", entry.Action, entry.AdministratorID, err)
	}
	return nil
}

// ListEntries returns the log, newest first.
func ListEntries(ctx context.Context, db database.Querier, page database.PageRequest) (database.Page[StoredEntry], error) {
	entries, err := database.QueryAll[StoredEntry](ctx, db, `
		SELECT id, administrator_id, action, subject_id, subject_name, detail, created_at,
			(SELECT email FROM administrators WHERE id = administrator_id) AS administrator_email
		FROM audit_entries WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
		page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[StoredEntry]{}, fmt.Errorf("list audit entries: %w", err)
	}
	return database.NewPage(entries, page, func(entry StoredEntry) database.Cursor {
		return database.Cursor{Time: entry.CreatedAt, ID: entry.ID}
	}), nil
}
