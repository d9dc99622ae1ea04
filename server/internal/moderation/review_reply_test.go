package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func createAnsweredReview(server *testserver.Server, shop *testserver.Client) uuid.UUID {
	reviewID := server.CreateCustomer().CreateReview(shop, 1).ID
	shop.Post("/pro/reviews/"+reviewID.String()+"/reply", api.ReplyInput{Body: "Client menteur"}).RequireSuccess()
	return reviewID
}

func TestReplyRemovalKeepsReview(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	reviewID := createAnsweredReview(server, shop)

	submitDecision(server, createReport(server, server.CreateCustomer(), api.ReportTargetTypeReviewReply, reviewID)+"/remove")

	reviews := testserver.Decode[api.ReviewPage](shop.Get("/pro/reviews")).Items
	require.Len(t, reviews, 1)
	assert.Nil(t, reviews[0].Reply)
}

func TestReviewAndItsReplyAreReportedSeparately(t *testing.T) {
	server := testserver.New(t)
	reporter, reviewID := server.CreateCustomer(), createAnsweredReview(server, server.CreatePartner())

	sendReport(reporter, api.ReportTargetTypeReview, reviewID).RequireSuccess()
	sendReport(reporter, api.ReportTargetTypeReviewReply, reviewID).RequireSuccess()

	assert.Len(t, openReportList(server).ListTexts("tbody tr"), 2)
}

func TestMissingReplyCannotBeReported(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	reviewID := customer.CreateReview(server.CreatePartner(), 1).ID

	sendReport(customer, api.ReportTargetTypeReviewReply, reviewID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
