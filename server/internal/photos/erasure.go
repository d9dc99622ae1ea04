package photos

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

const erasureBatchSize = 200

type erasure struct {
	ID         uuid.UUID
	Visibility visibility
}

// EraseQueuedFiles removes the files of the photos in photo_erasures.
func (s *Service) EraseQueuedFiles(ctx context.Context) error {
	return database.RunBatches(ctx, s.pool, erasureBatchSize, claimErasures, s.removeFiles)
}

func claimErasures(ctx context.Context, tx *database.Tx, batchSize int) ([]erasure, error) {
	return database.QueryAll[erasure](ctx, tx, `
		DELETE FROM photo_erasures USING photos
		WHERE id = photo_id AND photo_id = ANY(ARRAY(SELECT photo_id FROM photo_erasures LIMIT $1 FOR UPDATE SKIP LOCKED))
		RETURNING id, visibility`, batchSize)
}

func (s *Service) removeFiles(_ context.Context, _ *database.Tx, erasures []erasure) error {
	for _, photo := range erasures {
		for _, size := range []Size{SizeCard, SizeFull} {
			err := os.Remove(filepath.Join(s.getDirectory(photo.Visibility), buildFileName(photo.ID, size)))
			if err != nil && !errors.Is(err, fs.ErrNotExist) {
				return fmt.Errorf("erase photo %s: %w", photo.ID, err)
			}
		}
	}
	return nil
}
