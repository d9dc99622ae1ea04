package disputes_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/api"
)

func TestRejectionGivesItsReasonAndRefundsNothing(t *testing.T) {
	s := createDisputedScenario(t)

	s.server.CreateAdministrator().RejectDispute(s.orderID).RequireSuccess()

	assert.Equal(t, new("Le panier était conforme."), s.getDispute().DecisionNote)
	assert.Zero(t, s.sendRefunds())
}

func TestRejectedDisputeCannotBeRefunded(t *testing.T) {
	s := createDisputedScenario(t)
	administrator := s.server.CreateAdministrator()
	administrator.RejectDispute(s.orderID).RequireSuccess()

	assert.Equal(t, http.StatusConflict, administrator.RefundDispute(s.orderID).Status)
	assert.Zero(t, s.sendRefunds())
}

func TestRefundedDisputeCannotBeRejected(t *testing.T) {
	s, administrator := createPartlyRefundedScenario(t)

	assert.Equal(t, http.StatusConflict, administrator.RejectDispute(s.orderID).Status)
}

func TestRefundNotifiesEachPartyOnce(t *testing.T) {
	s := createDisputedScenario(t)
	previousPushCount := len(s.shop.ReceivePushes())

	s.server.CreateAdministrator().RefundDispute(s.orderID).RequireSuccess()

	assert.Equal(t, []string{"Remboursement de 6,50\u00a0€"}, s.customer.ReceivePushTitles())
	assert.Equal(t, []string{"Problème signalé\u00a0: 6,50\u00a0€ de remboursement"}, s.shop.ReceivePushTitles()[previousPushCount:])
}

func TestDecisionIsAuditedWithItsAmount(t *testing.T) {
	_, administrator := createPartlyRefundedScenario(t)

	assert.Regexp(t, `Litige remboursé en partie.*2,00.€ · Une baguette était rassise`, administrator.OpenPage("/admin/audit").GetText("tbody tr"))
}

func TestCancellationClosesTheOpenDispute(t *testing.T) {
	s := createPaidScenario(t)
	s.customer.OpenDispute(s.orderID).RequireSuccess()
	s.customer.CancelOrder(s.orderID).RequireSuccess()

	s.server.RunJob("close-refunded-disputes")

	assert.Equal(t, api.DisputeStatusRefunded, s.getDispute().Status)
}

func TestDisputeOfACollectedOrderStaysOpenUntilItsDecision(t *testing.T) {
	s := createDisputedScenario(t)

	s.server.RunJob("close-refunded-disputes")

	assert.Equal(t, api.DisputeStatusOpen, s.getDispute().Status)
}
