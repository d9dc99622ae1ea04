// Package photos stores uploaded images on the server's disk.
package photos

import (
	"context"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/ratelimit"
)

// Service provides the photo operations.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	directory     string
	uploadLimiter *ratelimit.Limiter
	fileSemaphore *semaphore.Weighted
	// pixelSemaphore bounds the decoded pixels of concurrent uploads to those of one largest image.
	pixelSemaphore *semaphore.Weighted
}

// NewService returns a service that stores photos in directory, which it creates if missing.
func NewService(pool *pgxpool.Pool, clock clock.Clock, directory string) (*Service, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	return &Service{
		pool:           pool,
		clock:          clock,
		directory:      directory,
		uploadLimiter:  ratelimit.New("photo upload", 60, time.Hour),
		fileSemaphore:  semaphore.NewWeighted(maxLoadedFileCount),
		pixelSemaphore: semaphore.NewWeighted(maxPixelCount),
	}, nil
}

// StorePhoto saves an image in every size, upright and without metadata, and returns its ID.
func (s *Service) StorePhoto(ctx context.Context, ownerID uuid.UUID, file io.Reader) (uuid.UUID, error) {
	return s.storePhoto(ctx, ownerID, visibilityPublic, file)
}

func (s *Service) storePhoto(ctx context.Context, ownerID uuid.UUID, visibility visibility, file io.Reader) (uuid.UUID, error) {
	now := s.clock.Now()
	if err := s.uploadLimiter.Consume(ownerID.String(), now); err != nil {
		return uuid.Nil, err
	}
	fullImage, err := s.readUpload(ctx, file)
	if err != nil {
		return uuid.Nil, err
	}

	photoID := uuid.New()
	if err := writeFiles(s.getDirectory(visibility), photoID, fullImage); err != nil {
		return uuid.Nil, fmt.Errorf("write photo %s: %w", photoID, err)
	}
	_, err = s.pool.Exec(ctx, `INSERT INTO photos (id, owner_id, visibility, created_at) VALUES ($1, $2, $3, $4)`,
		photoID, ownerID, visibility, now)
	if err != nil {
		return uuid.Nil, fmt.Errorf("record photo %s: %w", photoID, err)
	}
	return photoID, nil
}

// RequireOwner returns an error on the field photoId unless the user uploaded that public photo.
func RequireOwner(ctx context.Context, db database.Querier, photoID, userID uuid.UUID) error {
	return requireOwner(ctx, db, photoID, userID, visibilityPublic)
}

func requireOwner(ctx context.Context, db database.Querier, photoID, userID uuid.UUID, visibility visibility) error {
	var isOwner bool
	err := db.QueryRow(ctx, `SELECT EXISTS (SELECT FROM photos WHERE id = $1 AND owner_id = $2 AND visibility = $3)`,
		photoID, userID, visibility).Scan(&isOwner)
	if err != nil {
		return fmt.Errorf("read owner of photo %s: %w", photoID, err)
	}
	if !isOwner {
		return apperror.NewFieldError("photoId", apperror.Invalid)
	}
	return nil
}
