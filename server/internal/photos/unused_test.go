package photos_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

func deleteUnusedPhotosAfterDays(server *testserver.Server, dayCount int) {
	server.Clock.Set(testserver.StartTime.AddDate(0, 0, dayCount))
	server.RunJob("delete-unused-photos")
}

func TestUnusedPhotoIsDeletedAfterThirtyDays(t *testing.T) {
	server := testserver.New(t)
	photo := server.CreateCustomer().CreatePhoto()

	deleteUnusedPhotosAfterDays(server, 31)

	assert.Equal(t, http.StatusNotFound, downloadFile(server, photo.URL).Code)
	assert.Equal(t, http.StatusNotFound, downloadFile(server, photo.CardURL).Code)
}

func TestRecentUnusedPhotoIsKept(t *testing.T) {
	server := testserver.New(t)
	photo := server.CreateCustomer().CreatePhoto()

	deleteUnusedPhotosAfterDays(server, 29)

	assert.Equal(t, http.StatusOK, downloadFile(server, photo.URL).Code)
}

func TestPhotoOfBasketIsKept(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	photo := shop.CreatePhoto()
	shop.CreateBasket(func(input *api.BasketInput) { input.PhotoID = photo.ID })

	deleteUnusedPhotosAfterDays(server, 31)

	assert.Equal(t, http.StatusOK, downloadFile(server, photo.URL).Code)
}

func TestPhotoWithNullableReferenceIsKept(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	photo, order := customer.CreatePhoto(), customer.CreateCollectedOrder(server.CreatePartner())
	customer.PublishReview(order.ID, 5, func(input *api.ReviewInput) { input.PhotoID = &photo.ID }).RequireSuccess()

	deleteUnusedPhotosAfterDays(server, 31)

	assert.Equal(t, http.StatusOK, downloadFile(server, photo.URL).Code)
}

// DeleteUnusedPhotos sees a reference only through its foreign key.
func TestEveryPhotoColumnHasForeignKey(t *testing.T) {
	columnNames, err := database.QueryValues[string](t.Context(), testserver.New(t).Pool, `
		SELECT relname || '.' || attname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE relkind = 'r' AND attname LIKE '%photo_id%' AND NOT EXISTS (
			SELECT FROM pg_constraint WHERE conrelid = attrelid AND attnum = ANY(conkey) AND confrelid = 'photos'::regclass)`)

	require.NoError(t, err)
	assert.Empty(t, columnNames)
}
