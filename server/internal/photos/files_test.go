package photos_test

import (
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func uploadPhoto(server *testserver.Server, content []byte) api.Photo {
	return testserver.Decode[api.Photo](server.CreateCustomer().UploadFile("/photos", content))
}

func downloadFile(server *testserver.Server, url string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	server.Router.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, url, nil))
	return recorder
}

func downloadImage(t *testing.T, server *testserver.Server, url string) image.Image {
	decoded, err := jpeg.Decode(downloadFile(server, url).Body)
	require.NoError(t, err)
	return decoded
}

func getLuminance(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

func TestPhotoIsStoredInCardAndFullSize(t *testing.T) {
	server := testserver.New(t)

	photo := uploadPhoto(server, encodeTransparentPNG(t, 2000, 100))

	assert.Equal(t, image.Pt(1600, 80), downloadImage(t, server, photo.URL).Bounds().Size())
	assert.Equal(t, image.Pt(800, 40), downloadImage(t, server, photo.CardURL).Bounds().Size())
}

func TestDetailedPhotoIsStoredWithinItsByteLimits(t *testing.T) {
	server := testserver.New(t)

	photo := uploadPhoto(server, encodeNoisePNG(t, 1000, 1000))

	assert.LessOrEqual(t, downloadFile(server, photo.CardURL).Body.Len(), 60_000)
	assert.LessOrEqual(t, downloadFile(server, photo.URL).Body.Len(), 500_000)
}

func TestSmallWebPIsConvertedWithoutEnlargement(t *testing.T) {
	server := testserver.New(t)

	photo := uploadPhoto(server, []byte(redWebP))

	assert.Equal(t, image.Pt(4, 2), downloadImage(t, server, photo.URL).Bounds().Size())
}

func TestPhotoIsStoredUpright(t *testing.T) {
	server := testserver.New(t)

	stored := downloadImage(t, server, uploadPhoto(server, encodeCameraJPEG(t)).URL)

	assert.Equal(t, image.Pt(16, 32), stored.Bounds().Size())
	assert.InDelta(t, 255, getLuminance(stored, 8, 4), 5)
	assert.InDelta(t, 0, getLuminance(stored, 8, 28), 5)
}

func TestPhotoIsStoredWithoutMetadata(t *testing.T) {
	server := testserver.New(t)

	photo := uploadPhoto(server, encodeCameraJPEG(t))

	for _, url := range []string{photo.URL, photo.CardURL} {
		response := downloadFile(server, url)
		require.Equal(t, http.StatusOK, response.Code)
		assert.NotRegexp(t, "Exif|WGS-84", response.Body.String())
	}
}

func TestTransparencyBecomesWhite(t *testing.T) {
	server := testserver.New(t)

	stored := downloadImage(t, server, uploadPhoto(server, encodeTransparentPNG(t, 8, 8)).URL)

	assert.EqualValues(t, 255, getLuminance(stored, 4, 4))
}

func TestPhotoIsServedAsImmutableJPEG(t *testing.T) {
	server := testserver.New(t)

	header := downloadFile(server, server.CreateCustomer().CreatePhoto().URL).Header()

	assert.Equal(t, "image/jpeg", header.Get("Content-Type"))
	assert.Equal(t, "public, max-age=31536000, immutable", header.Get("Cache-Control"))
}

func TestMissingPhotoIsNotCached(t *testing.T) {
	response := downloadFile(testserver.New(t), "/photos/"+uuid.NewString()+"-full.jpg")

	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.NotContains(t, response.Header().Get("Cache-Control"), "max-age")
}

func TestFileOutsidePhotoDirectoryIsNotServed(t *testing.T) {
	parentDirectory := t.TempDir()
	require.NoError(t, os.WriteFile(parentDirectory+"/outside.jpg", []byte("private"), 0o600))
	server := testserver.New(t, "PHOTO_DIRECTORY="+parentDirectory+"/photos")

	for _, url := range []string{"/photos/../outside.jpg", "/photos/..%2Foutside.jpg", "/photos/..", "/photos/"} {
		assert.Equal(t, http.StatusNotFound, downloadFile(server, url).Code, url)
	}
}
