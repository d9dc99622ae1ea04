package reviews_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

// removeReview has the shop report a review, and an administrator remove it.
func (s scenario) removeReview(review api.Review) {
	target := api.ReportTarget{Type: api.ReportTargetTypeReview, ID: review.ID}
	s.shop.Post("/reports", api.ReportInput{Target: target, Reason: api.ReportReasonOffensive}).RequireSuccess()
	administrator := s.server.CreateAdministrator()
	reportPath := administrator.OpenPage("/admin/reports").Document.Find(".row-link").AttrOr("href", "")
	administrator.SubmitForm(reportPath+"/remove", testserver.Form{"reason": "Propos injurieux"}).RequireSuccess()
}

func TestRemovedReviewLeavesTheRating(t *testing.T) {
	s := createScenario(t)
	s.customer.CreateReview(s.shop, 5)

	s.removeReview(s.customer.CreateReview(s.shop, 1))

	assert.Equal(t, &api.Rating{AverageTenths: 50, ReviewCount: 1}, s.getRating())
}

func TestRemovedReviewLeavesTheList(t *testing.T) {
	s := createScenario(t)

	s.removeReview(s.customer.CreateReview(s.shop, 1))

	assert.Empty(t, s.listReviews("").Items)
}

func TestRepeatedRemovalChangesTheRatingOnce(t *testing.T) {
	s := createScenario(t)
	s.customer.CreateReview(s.shop, 5)
	review := s.customer.CreateReview(s.shop, 5)
	s.removeReview(review)

	require.NoError(t, database.RunTransaction(t.Context(), s.server.Pool, func(tx *database.Tx) error {
		return s.server.Reviews.RemoveReview(t.Context(), tx, review.ID)
	}))

	assert.Equal(t, &api.Rating{AverageTenths: 50, ReviewCount: 1}, s.getRating())
}

func TestOrderOfARemovedReviewCannotBeReviewedAgain(t *testing.T) {
	s := createScenario(t)
	orderID := s.customer.CreateCollectedOrder(s.shop).ID
	s.removeReview(testserver.Decode[api.Review](s.customer.PublishReview(orderID, 1)))

	s.customer.PublishReview(orderID, 1).RequireError(http.StatusConflict, api.ErrorCodeAlreadyReviewed)
}

func TestOnlyASuspendedPartnerItselfReadsItsReviews(t *testing.T) {
	s := createScenario(t)
	s.customer.CreateReview(s.shop, 5)
	path := "/admin/partners/" + s.shop.User.Partner.ID.String() + "/suspend"

	s.server.CreateAdministrator().SubmitForm(path, testserver.Form{"reason": "Contrôle sanitaire"}).RequireSuccess()

	s.requestShopPage("/reviews").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Len(t, testserver.Decode[api.ReviewPage](s.shop.Get("/pro/reviews")).Items, 1)
}
