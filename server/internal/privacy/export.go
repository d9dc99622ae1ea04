package privacy

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"katouri/server/internal/database"
	"katouri/server/internal/photos"
)

// Export is the data of one account.
type Export struct {
	ExportedAt time.Time
	PhotoURLs  []string
	// Tables maps the name of a table to a JSON array of its rows.
	Tables map[string]any
}

// ExportData returns what the server holds about a user and their business.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (export Export, err error) {
	export.ExportedAt = s.Clock.Now()
	if err := s.ExportLimiter.Consume(userID.String(), export.ExportedAt); err != nil {
		return Export{}, err
	}
	if export.Tables, err = s.readTables(ctx, userID); err != nil {
		return Export{}, fmt.Errorf("export data of user %s: %w", userID, err)
	}
	if export.PhotoURLs, err = s.listPhotoURLs(ctx, userID); err != nil {
		return Export{}, fmt.Errorf("export photos of user %s: %w", userID, err)
	}
	return export, nil
}

func (s *Service) readTables(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	subject, err := readSubject(ctx, s.Pool, userID)
	if err != nil {
		return nil, err
	}
	tables, arguments := map[string]any{}, subject.buildArguments(s.Clock.Now())
	var batch pgx.Batch
	for _, rule := range subject.listRules() {
		if rule.Export == "" {
			continue
		}
		batch.Queue(`SELECT json_agg(exported) FROM (`+rule.Export+`) AS exported`, arguments).QueryRow(func(row pgx.Row) error {
			var rows []byte
			if err := row.Scan(&rows); err != nil {
				return fmt.Errorf("read %s: %w", rule.Table, err)
			}
			if rows != nil {
				tables[rule.Table] = json.RawMessage(rows)
			}
			return nil
		})
	}
	return tables, s.Pool.SendBatch(ctx, &batch).Close()
}

func (s *Service) listPhotoURLs(ctx context.Context, userID uuid.UUID) ([]string, error) {
	photoIDs, err := database.QueryValues[uuid.UUID](ctx, s.Pool,
		`SELECT id FROM photos WHERE owner_id = $1 AND visibility = 'public' ORDER BY created_at`, userID)
	urls := make([]string, len(photoIDs))
	for index, photoID := range photoIDs {
		urls[index] = s.PublicURL + photos.BuildURL(photoID, photos.SizeFull)
	}
	return urls, err
}
