package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// unpublishPhotos covers the photo of the removed content, and each one that it had when it was
// reported. The files move before the commit, and a rollback does not move them back: a failure may
// hide a photo too early, but never leaves a removed one public.
func (s *Service) unpublishPhotos(ctx context.Context, tx *database.Tx, report Report) error {
	photoIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		SELECT content_photo_id FROM reports
		WHERE target_type = $1 AND target_id = $2 AND author_id = $3 AND status = 'removed' AND content_photo_id IS NOT NULL
		UNION SELECT photo_id FROM baskets WHERE $1 = 'basket' AND id = $2
		UNION SELECT photo_id FROM products WHERE $1 = 'product' AND id = $2
		UNION SELECT photo_id FROM reviews WHERE $1 = 'review' AND id = $2 AND photo_id IS NOT NULL`,
		report.TargetType, report.TargetID, report.AuthorID)
	if err != nil {
		return fmt.Errorf("list photos of %s %s: %w", report.TargetType, report.TargetID, err)
	}
	for _, photoID := range photoIDs {
		if err := s.Photos.UnpublishPhoto(photoID); err != nil {
			return err
		}
	}
	return nil
}
