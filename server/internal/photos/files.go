package photos

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

// URLPrefix is the path under which photo files are served.
const URLPrefix = "/photos/"

// Size is one of the renditions in which every photo is stored.
type Size struct {
	name          string
	maxEdgePixels int
	jpegQuality   int
	maxFileBytes  int
}

// The stored sizes.
var (
	// Home loads four cards at once, within 250 kB.
	SizeCard = Size{name: "card", maxEdgePixels: 800, jpegQuality: 75, maxFileBytes: 60_000}
	SizeFull = Size{name: "full", maxEdgePixels: 1600, jpegQuality: 85, maxFileBytes: 500_000}

	storedSizes = []Size{SizeCard, SizeFull}
)

// BuildURL returns a photo's URL, relative to the server's origin.
func BuildURL(photoID uuid.UUID, size Size) string {
	return URLPrefix + buildFileName(photoID, size)
}

func buildFileName(photoID uuid.UUID, size Size) string {
	return photoID.String() + "-" + size.name + ".jpg"
}

func writeFiles(directory string, photoID uuid.UUID, fullImage image.Image) error {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	for _, size := range storedSizes {
		filePath := filepath.Join(directory, buildFileName(photoID, size))
		if err := writeJPEG(filePath, fullImage, size); err != nil {
			return err
		}
	}
	return nil
}

// encodeJPEG lowers the dimensions and the quality in steps until the file fits in size.maxFileBytes.
func encodeJPEG(source image.Image, size Size) ([]byte, error) {
	for {
		var content bytes.Buffer
		if err := jpeg.Encode(&content, resizeImage(source, size), &jpeg.Options{Quality: size.jpegQuality}); err != nil {
			return nil, err
		}
		if content.Len() <= size.maxFileBytes {
			return content.Bytes(), nil
		}
		size.maxEdgePixels = size.maxEdgePixels * 9 / 10
		size.jpegQuality -= 10
	}
}

// writeJPEG syncs the file, so that a photo's row never outlives its content after a power loss.
func writeJPEG(filePath string, source image.Image, size Size) error {
	content, err := encodeJPEG(source, size)
	if err != nil {
		return err
	}
	file, err := os.Create(filePath)
	if err != nil {
		return err
	}
	defer file.Close()
	if _, err := file.Write(content); err != nil {
		return err
	}
	return file.Sync()
}

// ServeHTTP serves a photo file. Its content never changes, so clients may cache it for good.
func (s *Service) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	fileName := path.Base(request.URL.Path)
	if path.Ext(fileName) != ".jpg" {
		http.NotFound(writer, request)
		return
	}
	file, err := os.OpenInRoot(s.directory, fileName)
	if err != nil {
		http.NotFound(writer, request)
		return
	}
	defer file.Close()
	writer.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	http.ServeContent(writer, request, fileName, time.Time{}, file)
}
