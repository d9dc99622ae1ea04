package disputes_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestOnlyThePartnerIsOfferedAReply(t *testing.T) {
	s := createDisputedScenario(t)

	assert.True(t, testserver.Decode[api.Dispute](s.requestDispute(s.shop)).CanReply)
	assert.False(t, s.getDispute().CanReply)
}

func TestPartnerRepliesOnce(t *testing.T) {
	s := createDisputedScenario(t)
	s.sendReply(s.shop, " Toutes nos excuses. ").RequireSuccess()

	s.sendReply(s.shop, "Finalement non.").RequireError(http.StatusConflict, api.ErrorCodeAlreadyReplied)

	assert.Equal(t, "Toutes nos excuses.", s.getDispute().Reply.Body)
}

func TestReplyNotifiesTheCustomer(t *testing.T) {
	s := createDisputedScenario(t)

	s.sendReply(s.shop, "Toutes nos excuses.").RequireSuccess()

	assert.Equal(t, []string{"Réponse à votre signalement"}, s.customer.ReceivePushTitles())
}

func TestBlankReplyIsRefused(t *testing.T) {
	s := createDisputedScenario(t)

	s.sendReply(s.shop, "  ").RequireFieldError("body", "required")
}

func TestAnotherPartnerCannotReply(t *testing.T) {
	s := createDisputedScenario(t)

	s.sendReply(s.server.CreatePartner(), "Bonjour").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDecidedDisputeTakesNoReply(t *testing.T) {
	s := createDisputedScenario(t)
	s.server.CreateAdministrator().RejectDispute(s.orderID).RequireSuccess()

	s.sendReply(s.shop, "Bonjour").RequireError(http.StatusConflict, api.ErrorCodeDisputeDecided)
}
