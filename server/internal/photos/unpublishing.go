package photos

import (
	"errors"
	"fmt"
	"io/fs"
	"os"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
)

// fileLocations lists where a photo's files can be. In this order, a concurrent UnpublishPhoto
// cannot move a file past the caller.
var fileLocations = []visibility{visibilityPublic, visibilityPrivate}

// UnpublishPhoto moves a photo's files to the private directory, so that its URLs answer 404. It is
// idempotent. The row keeps its visibility, so that other offers with this photo can still be saved.
func (s *Service) UnpublishPhoto(photoID uuid.UUID) error {
	if err := os.MkdirAll(s.getDirectory(visibilityPrivate), 0o750); err != nil {
		return fmt.Errorf("create private photo directory: %w", err)
	}
	for _, size := range storedSizes {
		err := os.Rename(s.buildFilePath(visibilityPublic, photoID, size), s.buildFilePath(visibilityPrivate, photoID, size))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("unpublish photo %s: %w", photoID, err)
		}
	}
	return nil
}

// ReadPhoto returns the JPEG content, also of an unpublished photo. The caller has checked that the
// reader may see it.
func (s *Service) ReadPhoto(photoID uuid.UUID, size Size) ([]byte, error) {
	for _, location := range fileLocations {
		content, err := os.ReadFile(s.buildFilePath(location, photoID, size))
		if !errors.Is(err, fs.ErrNotExist) {
			return content, err
		}
	}
	return nil, apperror.New(apperror.NotFound, "photo %s has no file", photoID)
}
