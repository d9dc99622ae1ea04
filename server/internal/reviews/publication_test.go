package reviews_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

type scenario struct {
	server   *testserver.Server
	shop     *testserver.Client
	customer *testserver.Client
}

func createScenario(t *testing.T) scenario {
	server := testserver.New(t)
	return scenario{server, server.CreatePartner(), server.CreateCustomer()}
}

func (s scenario) requestShopPage(suffix string) *testserver.Response {
	return s.server.NewAnonymousClient().Get("/partners/" + s.shop.User.Partner.ID.String() + suffix)
}

func (s scenario) getRating() *api.Rating {
	return testserver.Decode[api.PartnerProfile](s.requestShopPage("")).Rating
}

func (s scenario) listReviews(query string) api.ReviewPage {
	return testserver.Decode[api.ReviewPage](s.requestShopPage("/reviews" + query))
}

func TestCollectedOrderInvitesAReviewUntilItHasOne(t *testing.T) {
	s := createScenario(t)
	orderID := s.customer.CreateCollectedOrder(s.shop).ID
	assert.Contains(t, s.customer.GetOrder(orderID).AllowedActions, api.OrderActionReview)

	s.customer.PublishReview(orderID, 5).RequireSuccess()

	assert.NotContains(t, s.customer.GetOrder(orderID).AllowedActions, api.OrderActionReview)
}

func TestUncollectedOrderCannotBeReviewed(t *testing.T) {
	s := createScenario(t)
	order := s.customer.CreatePaidOrder(s.shop.CreateBasket().ID)

	s.customer.PublishReview(order.ID, 5).RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestOrderAtARelayPointCanBeReviewedOnceItsWindowEnds(t *testing.T) {
	s := createScenario(t)
	farm := s.server.CreateFarm()
	farm.OfferRelay(s.server.CreateRelayPoint())
	order := s.customer.CreatePaidFarmOrder(farm, api.HandoverModeRelay, testserver.NewRequestLine(farm.CreateProduct(), 1000))
	farm.CompleteFarmOrder(order.ID).RequireSuccess()
	s.customer.PublishReview(order.ID, 5).RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)

	s.server.Clock.Set(order.Window.End)

	s.customer.PublishReview(order.ID, 5).RequireSuccess()
}

func TestPartnerCannotReviewItsOwnSale(t *testing.T) {
	s := createScenario(t)

	s.shop.PublishReview(s.customer.CreateCollectedOrder(s.shop).ID, 5).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestParallelReviewsOfOneOrderCountOnce(t *testing.T) {
	s := createScenario(t)
	orderID := s.customer.CreateCollectedOrder(s.shop).ID

	statusCounts := testserver.CountConcurrentStatuses(4, func(int) *testserver.Response { return s.customer.PublishReview(orderID, 4) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, statusCounts)
	assert.Equal(t, &api.Rating{AverageTenths: 40, ReviewCount: 1}, s.getRating())
}

func TestStarCountIsFrom1To5(t *testing.T) {
	s := createScenario(t)
	orderID := s.customer.CreateCollectedOrder(s.shop).ID

	s.customer.PublishReview(orderID, 0).RequireFieldError("starCount", "too_small")
	s.customer.PublishReview(orderID, 6).RequireFieldError("starCount", "too_large")
}

func TestReviewShowsItsPhoto(t *testing.T) {
	s := createScenario(t)
	orderID, photo := s.customer.CreateCollectedOrder(s.shop).ID, s.customer.CreatePhoto()

	s.customer.PublishReview(orderID, 5, func(input *api.ReviewInput) { input.PhotoID = &photo.ID }).RequireSuccess()

	assert.Equal(t, &photo, s.listReviews("").Items[0].Photo)
}

func TestReviewNotifiesThePartner(t *testing.T) {
	s := createScenario(t)

	s.customer.CreateReview(s.shop, 4)

	assert.Contains(t, s.shop.ReceivePushTitles(), "Nouvel avis\u00a0: 4 sur 5")
}

func TestPartnerWithoutAReviewHasNoRating(t *testing.T) {
	assert.Nil(t, createScenario(t).getRating())
}

func TestBasketListCarriesTheShopRating(t *testing.T) {
	s := createScenario(t)
	s.customer.CreateReview(s.shop, 5)
	s.customer.CreateReview(s.shop, 4)

	basket := testserver.Decode[api.BasketPage](s.customer.Get("/baskets")).Items[0]

	assert.Equal(t, &api.Rating{AverageTenths: 45, ReviewCount: 2}, basket.Partner.Rating)
}

func TestFarmListCarriesTheFarmRating(t *testing.T) {
	s := createScenario(t)
	farm := s.server.CreateFarm()
	order := s.customer.CreatePaidFarmOrder(farm, api.HandoverModeFarm, testserver.NewRequestLine(farm.CreateProduct(), 1000))
	farm.CompleteFarmOrder(order.ID).RequireSuccess()
	s.customer.PublishReview(order.ID, 3).RequireSuccess()

	summary := testserver.Decode[api.FarmPage](s.customer.Get("/farms")).Items[0]

	assert.Equal(t, &api.Rating{AverageTenths: 30, ReviewCount: 1}, summary.Rating)
}

func TestReviewsArePagedNewestFirst(t *testing.T) {
	s := createScenario(t)
	oldest := s.customer.CreateReview(s.shop, 5)
	s.server.Clock.Advance(time.Minute)
	newest := s.customer.CreateReview(s.shop, 4)

	firstPage := s.listReviews("?limit=1")

	assert.Equal(t, []api.Review{newest}, firstPage.Items)
	assert.Equal(t, api.ReviewPage{Items: []api.Review{oldest}}, s.listReviews("?limit=1&cursor="+*firstPage.NextCursor))
}
