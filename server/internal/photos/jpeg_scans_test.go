package photos_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
)

func TestUploadAcceptsJPEGOfThirtyTwoScans(t *testing.T) {
	response := testserver.New(t).CreateCustomer().UploadFile("/photos", encodeProgressiveJPEG(32))

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestUploadRejectsJPEGOfMoreScans(t *testing.T) {
	response := testserver.New(t).CreateCustomer().UploadFile("/photos", encodeProgressiveJPEG(33))

	assert.Equal(t, http.StatusUnsupportedMediaType, response.Status)
	assert.Contains(t, string(response.Body), "more than 32 scans")
}

func TestUploadIgnoresScansAfterTheEndOfTheImage(t *testing.T) {
	content := slices.Concat(encodeProgressiveJPEG(1), encodeProgressiveJPEG(33))

	assert.Equal(t, http.StatusCreated, testserver.New(t).CreateCustomer().UploadFile("/photos", content).Status)
}
