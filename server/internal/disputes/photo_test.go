package disputes_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/artwork"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func uploadPrivatePhoto(t *testing.T, owner *testserver.Client) api.Photo {
	content, err := artwork.Files.ReadFile("product-lime.jpg")
	require.NoError(t, err)
	return testserver.Decode[api.Photo](owner.UploadFile("/dispute-photos", content))
}

func withPhoto(photo api.Photo) func(*api.DisputeInput) {
	return func(input *api.DisputeInput) { input.PhotoID = &photo.ID }
}

func createPhotoScenario(t *testing.T) (scenario, api.Photo) {
	s := createCollectedScenario(t)
	response := s.customer.OpenDispute(s.orderID, withPhoto(uploadPrivatePhoto(t, s.customer)))
	return s, *testserver.Decode[api.Dispute](response).Photo
}

func requestPhoto(client *testserver.Client, url string) *testserver.Response {
	return client.Get(strings.TrimPrefix(url, api.BasePath))
}

func TestBothPartiesLoadTheDisputePhoto(t *testing.T) {
	s, photo := createPhotoScenario(t)

	assert.Equal(t, "image/jpeg", http.DetectContentType(requestPhoto(s.customer, photo.URL).Body))
	assert.Equal(t, "image/jpeg", http.DetectContentType(requestPhoto(s.shop, photo.CardURL).Body))
}

func TestThirdPartyCannotLoadTheDisputePhoto(t *testing.T) {
	s, photo := createPhotoScenario(t)

	requestPhoto(s.server.CreatePartner(), photo.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDisputePhotoIsNotCacheable(t *testing.T) {
	s, photo := createPhotoScenario(t)

	assert.Equal(t, "no-store", requestPhoto(s.customer, photo.URL).Header.Get("Cache-Control"))
}

func TestDisputePhotoIsNotUnderThePublicPath(t *testing.T) {
	s, photo := createPhotoScenario(t)

	for _, prefix := range []string{"/photos/", "/photos/private/", "/photos/private%2F"} {
		assert.Equal(t, http.StatusNotFound, s.server.NewBrowser().OpenPage(prefix+photo.ID.String()+"-full.jpg").Status, prefix)
	}
}

func TestBackOfficeServesTheDisputePhotoOnlyAfterSignIn(t *testing.T) {
	s, _ := createPhotoScenario(t)
	path := s.getBackOfficePath() + "/photo"

	assert.Equal(t, "image/jpeg", http.DetectContentType(s.server.CreateAdministrator().OpenPage(path).Body))
	assert.Contains(t, s.server.NewBrowser().OpenPage(path).URL, "/admin/sign-in")
}

func TestDisputeRefusesAPublicPhoto(t *testing.T) {
	s := createCollectedScenario(t)

	s.customer.OpenDispute(s.orderID, withPhoto(s.customer.CreatePhoto())).RequireFieldError("photoId", "invalid")
}

func TestDisputeRefusesThePhotoOfAnotherUser(t *testing.T) {
	s := createCollectedScenario(t)

	s.customer.OpenDispute(s.orderID, withPhoto(uploadPrivatePhoto(t, s.shop))).RequireFieldError("photoId", "invalid")
}

func TestReviewRefusesAPrivatePhoto(t *testing.T) {
	s, photo := createPhotoScenario(t)

	response := s.customer.PublishReview(s.orderID, 1, func(input *api.ReviewInput) { input.PhotoID = &photo.ID })

	response.RequireFieldError("photoId", "invalid")
}
