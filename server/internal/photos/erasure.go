package photos

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

const erasureBatchSize = 200

// EraseQueuedFiles removes the files of the photos in photo_erasures.
func (s *Service) EraseQueuedFiles(ctx context.Context) error {
	return database.RunBatches(ctx, s.pool, erasureBatchSize, claimErasures, s.removeFiles)
}

func claimErasures(ctx context.Context, tx *database.Tx, batchSize int) ([]uuid.UUID, error) {
	return database.QueryValues[uuid.UUID](ctx, tx, `
		DELETE FROM photo_erasures
		WHERE photo_id = ANY(ARRAY(SELECT photo_id FROM photo_erasures LIMIT $1 FOR UPDATE SKIP LOCKED))
		RETURNING photo_id`, batchSize)
}

func (s *Service) removeFiles(_ context.Context, _ *database.Tx, photoIDs []uuid.UUID) error {
	for _, photoID := range photoIDs {
		for _, location := range fileLocations {
			for _, size := range storedSizes {
				if err := os.Remove(s.buildFilePath(location, photoID, size)); err != nil && !errors.Is(err, fs.ErrNotExist) {
					return fmt.Errorf("erase photo %s: %w", photoID, err)
				}
			}
		}
	}
	return nil
}
