package photos

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"io/fs"
	"os"

	"katouri/server/internal/apperror"
)

const (
	// MaxFileBytes is the size limit of an uploaded file.
	MaxFileBytes = 15 << 20
	// maxLoadedFileCount is how many uploaded files are in memory at once.
	maxLoadedFileCount = 4
)

// readUpload receives the file on disk, so that slow or waiting uploads hold no memory and delay no other.
func (s *Service) readUpload(ctx context.Context, file io.Reader) (image.Image, error) {
	temporaryFile, err := os.CreateTemp("", "katouri-upload-")
	if err != nil {
		return nil, fmt.Errorf("receive upload: %w", err)
	}
	defer temporaryFile.Close()
	// Without a name, the original and its metadata cannot outlive a killed process.
	if err := os.Remove(temporaryFile.Name()); err != nil {
		return nil, fmt.Errorf("receive upload: %w", err)
	}
	byteCount, err := copyUpload(temporaryFile, file)
	if err != nil {
		return nil, err
	}

	if err := s.fileSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.fileSemaphore.Release(1)
	content := make([]byte, byteCount)
	if _, err := temporaryFile.ReadAt(content, 0); err != nil {
		return nil, fmt.Errorf("load upload: %w", err)
	}
	return s.decodeImage(ctx, content)
}

func copyUpload(target *os.File, file io.Reader) (int64, error) {
	byteCount, err := io.Copy(target, io.LimitReader(file, MaxFileBytes+1))
	_, isDiskError := errors.AsType[*fs.PathError](err)
	switch {
	case isDiskError:
		return 0, fmt.Errorf("receive upload: %w", err)
	case err != nil:
		return 0, apperror.NewFieldError("file", apperror.Invalid)
	case byteCount > MaxFileBytes:
		return 0, apperror.NewSizeError("file", MaxFileBytes)
	default:
		return byteCount, nil
	}
}
