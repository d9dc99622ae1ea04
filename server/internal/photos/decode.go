package photos

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"net/http"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"katouri/server/internal/apperror"
)

const (
	maxPixelCount = 50_000_000
	// maxSourceEdgePixels is JPEG's own limit. Resizing allocates per pixel of the longer edge, so a
	// one-row image within maxPixelCount would take gigabytes.
	maxSourceEdgePixels = 65_535
)

var (
	supportedFormats = []string{"jpeg", "png", "webp"}

	errUnsupportedFormat = &apperror.Error{
		Code:    apperror.Code{Name: "unsupported_media_type", HTTPStatus: http.StatusUnsupportedMediaType},
		Message: "file is not a valid JPEG, PNG or WebP image",
		Fields:  apperror.Violations{"file": {Reason: apperror.Invalid}},
	}
	errTooManyScans = &apperror.Error{
		Code:    errUnsupportedFormat.Code,
		Message: fmt.Sprintf("file is a JPEG of more than %d scans", maxJPEGScanCount),
		Fields:  errUnsupportedFormat.Fields,
	}
)

// decodeImage returns the image upright, opaque and no larger than the full size.
// It checks the dimensions in the header before it allocates any pixel.
func (s *Service) decodeImage(ctx context.Context, content []byte) (image.Image, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || !slices.Contains(supportedFormats, format) || pixelCount == 0 {
		return nil, errUnsupportedFormat
	}
	if pixelCount > maxPixelCount {
		return nil, apperror.Violations{"file": {Reason: apperror.TooLarge, Limit: new(maxPixelCount)}}.Err()
	}
	if max(header.Width, header.Height) > maxSourceEdgePixels {
		return nil, apperror.Violations{"file": {Reason: apperror.TooLarge, Limit: new(maxSourceEdgePixels)}}.Err()
	}
	if format == "jpeg" && countJPEGScans(content) > maxJPEGScanCount {
		return nil, errTooManyScans
	}

	if err := s.pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer s.pixelSemaphore.Release(pixelCount)
	original, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, errUnsupportedFormat
	}
	resized := resizeImage(original, SizeFull)
	background := imaging.New(resized.Bounds().Dx(), resized.Bounds().Dy(), color.White)
	return imaging.Overlay(background, resized, image.Point{}, 1), nil
}

func resizeImage(source image.Image, size Size) image.Image {
	return imaging.Fit(source, size.maxEdgePixels, size.maxEdgePixels, imaging.CatmullRom)
}
