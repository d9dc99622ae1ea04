package photos

import (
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
}

// The stored sizes.
var (
	SizeCard = Size{name: "card", maxEdgePixels: 800, jpegQuality: 75}
	SizeFull = Size{name: "full", maxEdgePixels: 1600, jpegQuality: 85}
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
	for _, size := range []Size{SizeCard, SizeFull} {
		filePath := filepath.Join(directory, buildFileName(photoID, size))
		if err := writeJPEG(filePath, resizeImage(fullImage, size), size.jpegQuality); err != nil {
			return err
		}
	}
	return nil
}

// writeJPEG syncs the file, so that a photo's row never outlives its content after a power loss.
func writeJPEG(filePath string, source image.Image, quality int) error {
	file, err := os.Create(filePath)
	if err != nil {
		return err
	}
	defer file.Close()
	if err := jpeg.Encode(file, source, &jpeg.Options{Quality: quality}); err != nil {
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
