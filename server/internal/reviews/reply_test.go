package reviews_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func sendReply(partner *testserver.Client, review api.Review, body string) *testserver.Response {
	return partner.Post("/pro/reviews/"+review.ID.String()+"/reply", api.ReplyInput{Body: body})
}

func TestPartnerRepliesOnce(t *testing.T) {
	s := createScenario(t)
	review := s.customer.CreateReview(s.shop, 5)
	sendReply(s.shop, review, " Merci ! ").RequireSuccess()

	sendReply(s.shop, review, "Encore merci").RequireError(http.StatusConflict, api.ErrorCodeAlreadyReplied)

	assert.Equal(t, "Merci !", s.listReviews("").Items[0].Reply.Body)
}

func TestReplyNotifiesTheAuthor(t *testing.T) {
	s := createScenario(t)

	sendReply(s.shop, s.customer.CreateReview(s.shop, 5), "Merci !").RequireSuccess()

	assert.Equal(t, []string{"Réponse à votre avis"}, s.customer.ReceivePushTitles())
}

func TestBlankReplyIsRefused(t *testing.T) {
	s := createScenario(t)

	sendReply(s.shop, s.customer.CreateReview(s.shop, 5), "\n").RequireFieldError("body", "required")
}

func TestAnotherPartnerCannotReply(t *testing.T) {
	s := createScenario(t)

	sendReply(s.server.CreatePartner(), s.customer.CreateReview(s.shop, 5), "Merci !").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
