package photos

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

type visibility string

const (
	visibilityPublic  visibility = "public"
	visibilityPrivate visibility = "private"
)

// getDirectory puts private photos in a subdirectory. ServeHTTP opens base names only, so no URL
// under URLPrefix reaches them.
func (s *Service) getDirectory(visibility visibility) string {
	if visibility == visibilityPrivate {
		return filepath.Join(s.directory, "private")
	}
	return s.directory
}

func (s *Service) buildFilePath(visibility visibility, photoID uuid.UUID, size Size) string {
	return filepath.Join(s.getDirectory(visibility), buildFileName(photoID, size))
}

// StorePrivatePhoto is StorePhoto for an image that only ReadPrivatePhoto returns.
func (s *Service) StorePrivatePhoto(ctx context.Context, ownerID uuid.UUID, file io.Reader) (uuid.UUID, error) {
	return s.storePhoto(ctx, ownerID, visibilityPrivate, file)
}

// RequirePrivateOwner is RequireOwner for a private photo.
func RequirePrivateOwner(ctx context.Context, db database.Querier, photoID, userID uuid.UUID) error {
	return requireOwner(ctx, db, photoID, userID, visibilityPrivate)
}

// ReadPrivatePhoto returns the JPEG content. The caller has checked that the reader may see it.
func (s *Service) ReadPrivatePhoto(photoID uuid.UUID, size Size) ([]byte, error) {
	content, err := os.ReadFile(s.buildFilePath(visibilityPrivate, photoID, size))
	if err != nil {
		return nil, fmt.Errorf("read private photo %s: %w", photoID, err)
	}
	return content, nil
}
