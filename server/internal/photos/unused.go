package photos

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

// minUnusedPhotoAge leaves time to submit a partner application whose draft holds a photo.
const minUnusedPhotoAge = 30 * clock.Day

// DeleteUnusedPhotos deletes the old photos that no row references, with their files.
func (s *Service) DeleteUnusedPhotos(ctx context.Context) error {
	unusedCondition, err := s.buildUnusedCondition(ctx)
	if err != nil {
		return fmt.Errorf("list foreign keys to photos: %w", err)
	}
	photoIDs, err := database.QueryValues[uuid.UUID](ctx, s.pool,
		`SELECT id FROM photos WHERE created_at < $1 AND `+unusedCondition, s.clock.Now().Add(-minUnusedPhotoAge))
	if err != nil {
		return fmt.Errorf("list unused photos: %w", err)
	}
	for _, photoID := range photoIDs {
		if err := s.deleteUnusedPhoto(ctx, photoID, unusedCondition); err != nil {
			return fmt.Errorf("delete photo %s: %w", photoID, err)
		}
	}
	return nil
}

// buildUnusedCondition reads the foreign keys from the schema, so that a new table needs no entry
// here. Those with ON DELETE SET NULL would not refuse the deletion themselves.
func (s *Service) buildUnusedCondition(ctx context.Context) (string, error) {
	conditions, err := database.QueryValues[string](ctx, s.pool, `
		SELECT format('NOT EXISTS (SELECT FROM %s AS referrer WHERE referrer.%I = photos.id)', conrelid::regclass, attname)
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
		WHERE contype = 'f' AND confrelid = 'photos'::regclass`)
	return strings.Join(conditions, " AND "), err
}

// deleteUnusedPhoto checks again in a second statement, whose snapshot includes a reference that
// was committed while the first one waited for the lock.
func (s *Service) deleteUnusedPhoto(ctx context.Context, photoID uuid.UUID, unusedCondition string) error {
	return database.RunTransaction(ctx, s.pool, func(tx *database.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT FROM photos WHERE id = $1 FOR UPDATE`, photoID); err != nil {
			return err
		}
		deletedIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
			`DELETE FROM photos WHERE id = $1 AND `+unusedCondition+` RETURNING id`, photoID)
		if err != nil {
			return err
		}
		return s.removeFiles(ctx, tx, deletedIDs)
	})
}
