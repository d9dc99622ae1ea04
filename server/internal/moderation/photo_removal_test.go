package moderation_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// photoScenario is a reported basket whose photo nothing else uses.
type photoScenario struct {
	server     *testserver.Server
	shop       *testserver.Client
	basket     api.ShopBasket
	reportPath string
}

func withPhoto(photoID uuid.UUID) func(*api.BasketInput) {
	return func(input *api.BasketInput) { input.PhotoID = photoID }
}

func createPhotoScenario(t *testing.T) photoScenario {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket(withPhoto(shop.CreatePhoto().ID))
	return photoScenario{server, shop, basket, createReport(server, server.CreateCustomer(), api.ReportTargetTypeBasket, basket.ID)}
}

func (s photoScenario) removeBasket() {
	submitDecision(s.server, s.reportPath+"/remove").RequireSuccess()
}

func removeContent(server *testserver.Server, targetType api.ReportTargetType, targetID uuid.UUID) {
	submitDecision(server, createReport(server, server.CreateCustomer(), targetType, targetID)+"/remove").RequireSuccess()
}

func createReviewWithPhoto(server *testserver.Server, shop *testserver.Client) api.Review {
	customer := server.CreateCustomer()
	return testserver.Decode[api.Review](customer.PublishReview(customer.CreateCollectedOrder(shop).ID, 1, func(input *api.ReviewInput) {
		input.PhotoID = new(customer.CreatePhoto().ID)
	}))
}

func getPublicStatus(server *testserver.Server, url string) int {
	return server.NewBrowser().OpenPage(url).Status
}

func TestPhotoOfRemovedBasketLoadsInNoSize(t *testing.T) {
	s := createPhotoScenario(t)

	s.removeBasket()

	assert.Equal(t, http.StatusNotFound, getPublicStatus(s.server, s.basket.Photo.URL))
	assert.Equal(t, http.StatusNotFound, getPublicStatus(s.server, s.basket.Photo.CardURL))
}

func TestPhotoOfRemovedProductDoesNotLoad(t *testing.T) {
	server := testserver.New(t)
	product := server.CreateFarm().CreateProduct()

	removeContent(server, api.ReportTargetTypeProduct, product.ID)

	assert.Equal(t, http.StatusNotFound, getPublicStatus(server, product.Photo.URL))
}

func TestPhotoOfRemovedReviewDoesNotLoad(t *testing.T) {
	server := testserver.New(t)
	review := createReviewWithPhoto(server, server.CreatePartner())

	removeContent(server, api.ReportTargetTypeReview, review.ID)

	assert.Equal(t, http.StatusNotFound, getPublicStatus(server, review.Photo.URL))
}

func TestRemovalOfReplyKeepsPhotoOfReview(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	review := createReviewWithPhoto(server, shop)
	shop.Post("/pro/reviews/"+review.ID.String()+"/reply", api.ReplyInput{Body: "Client menteur"}).RequireSuccess()

	removeContent(server, api.ReportTargetTypeReviewReply, review.ID)

	assert.Equal(t, http.StatusOK, getPublicStatus(server, review.Photo.URL))
}

func TestRemovalCoversPhotosBeforeAndAfterEdit(t *testing.T) {
	s := createPhotoScenario(t)
	newPhoto := s.shop.CreatePhoto()
	s.shop.UpdateBasket(s.basket, withPhoto(newPhoto.ID)).RequireSuccess()

	s.removeBasket()

	assert.Equal(t, http.StatusNotFound, getPublicStatus(s.server, s.basket.Photo.URL))
	assert.Equal(t, http.StatusNotFound, getPublicStatus(s.server, newPhoto.URL))
}

func TestRemovalKeepsOtherPhotosOfAuthor(t *testing.T) {
	s := createPhotoScenario(t)
	otherBasket := s.shop.CreateBasket()

	s.removeBasket()

	assert.Equal(t, http.StatusOK, getPublicStatus(s.server, otherBasket.Photo.URL))
}

func TestOtherOfferAndItsOrderDoNotKeepRemovedPhotoPublic(t *testing.T) {
	s := createPhotoScenario(t)
	order := s.server.CreateCustomer().CreatePaidOrder(s.shop.CreateBasket(withPhoto(s.basket.Photo.ID)).ID)

	s.removeBasket()

	assert.Equal(t, http.StatusNotFound, getPublicStatus(s.server, order.Photo.URL))
}

func TestOtherBasketWithRemovedPhotoStaysEditable(t *testing.T) {
	s := createPhotoScenario(t)
	otherBasket := s.shop.CreateBasket(withPhoto(s.basket.Photo.ID))

	s.removeBasket()

	s.shop.SetBasketQuantity(otherBasket.ID, 5).RequireSuccess()
}

func TestContentWithAlreadyRemovedPhotoCanBeRemoved(t *testing.T) {
	s := createPhotoScenario(t)
	otherBasket := s.shop.CreateBasket(withPhoto(s.basket.Photo.ID))
	s.removeBasket()

	removeContent(s.server, api.ReportTargetTypeBasket, otherBasket.ID)

	assert.Empty(t, listLiveBaskets(s.server))
}

func TestPartnerIsToldToReplaceRemovedPhoto(t *testing.T) {
	s := createPhotoScenario(t)

	s.removeBasket()

	assert.Contains(t, listNotificationBodies(s.shop), "Si une autre offre ou votre profil l’utilise, remplacez-la.")
}

func TestAdministratorStillSeesRemovedPhoto(t *testing.T) {
	s := createPhotoScenario(t)
	administrator := s.server.CreateAdministrator()
	expectedContents := map[string][]byte{
		s.reportPath:                 administrator.OpenPage(s.basket.Photo.URL).RequireSuccess().Body,
		"/admin/reports?tab=removed": administrator.OpenPage(s.basket.Photo.CardURL).RequireSuccess().Body,
	}

	s.removeBasket()

	for path, expectedContent := range expectedContents {
		photoURL := administrator.OpenPage(path).Document.Find("main img").AttrOr("src", "")
		assert.Equal(t, expectedContent, administrator.OpenPage(photoURL).Body, path)
	}
}

func TestAccountDeletionErasesRemovedPhoto(t *testing.T) {
	s := createPhotoScenario(t)
	s.removeBasket()

	require.NoError(t, s.server.Privacy.DeleteAccount(t.Context(), s.shop.User.ID))
	s.server.RunJob("erase-photos")

	paths, err := filepath.Glob(filepath.Join(s.server.Config.PhotoDirectory, "private", "*"))
	require.NoError(t, err)
	assert.Empty(t, paths)
}
