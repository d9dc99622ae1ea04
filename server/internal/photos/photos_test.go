package photos_test

import (
	"bytes"
	"image"
	"image/gif"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
)

func TestUploadRejectsUnsupportedContentWithoutStoringIt(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, image.NewGray(image.Rect(0, 0, 4, 4)), nil))

	for name, content := range map[string][]byte{
		"HEIC":          []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"),
		"GIF":           gifContent.Bytes(),
		"SVG":           []byte(`<svg width="4" height="4"/>`),
		"truncated PNG": encodePNGHeader(4, 4),
		"empty file":    nil,
	} {
		t.Run(name, func(t *testing.T) {
			customer.WithTest(t).UploadFile("/photos", content).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
		})
	}

	storedFiles, err := os.ReadDir(server.Config.PhotoDirectory)
	require.NoError(t, err)
	assert.Empty(t, storedFiles)
}

func TestUploadAcceptsFifteenMebibytes(t *testing.T) {
	content := make([]byte, 15<<20)
	copy(content, encodeTransparentPNG(t, 4, 4))

	testserver.New(t).CreateCustomer().UploadFile("/photos", content).RequireSuccess()
}

func TestUploadRejectsMoreThanFifteenMebibytes(t *testing.T) {
	response := testserver.New(t).CreateCustomer().UploadFile("/photos", make([]byte, 15<<20+1))

	body := response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
	assert.Equal(t, 15_728_640, *(*body.Fields)["file"].Limit)
}

func TestUploadRejectsMoreThanFiftyMegapixelsBeforeDecoding(t *testing.T) {
	response := testserver.New(t).CreateCustomer().UploadFile("/photos", encodePNGHeader(10_000, 5_001))

	assert.Equal(t, 50_000_000, *response.RequireFieldError("file", "too_large").Limit)
}

func TestUploadRejectsOverlongEdgeBeforeDecoding(t *testing.T) {
	response := testserver.New(t).CreateCustomer().UploadFile("/photos", encodePNGHeader(65_536, 1))

	assert.Equal(t, 65_535, *response.RequireFieldError("file", "too_large").Limit)
}

func TestUploadAcceptsImageOfOneRow(t *testing.T) {
	server := testserver.New(t)

	photo := uploadPhoto(server, encodeTransparentPNG(t, 4000, 1))

	assert.Equal(t, image.Pt(800, 1), downloadImage(t, server, photo.CardURL).Bounds().Size())
}

func TestUploadRequiresFileField(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()

	customer.SendRequest(http.MethodPost, "/photos", "multipart/form-data; boundary=b", strings.NewReader("--b--")).
		RequireFieldError("file", "required")
}

func TestUploadsAreLimitedToSixtyPerAccount(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	for range 60 {
		customer.UploadFile("/photos", nil).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
	}

	customer.UploadFile("/photos", []byte(redWebP)).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.CreateCustomer().UploadFile("/photos", []byte(redWebP)).RequireSuccess()
}
