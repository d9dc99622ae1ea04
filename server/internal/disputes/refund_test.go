package disputes_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// createPartlyRefundedScenario has refunded 2.00 € of 6.50 €.
func createPartlyRefundedScenario(t *testing.T) (scenario, *testserver.Browser) {
	s := createDisputedScenario(t)
	administrator := s.server.CreateAdministrator()
	administrator.RefundDisputePartially(s.orderID, "2,00 €").RequireSuccess()
	return s, administrator
}

func TestRetriedPartialRefundIsAppliedOnce(t *testing.T) {
	s := createDisputedScenario(t)
	administrator, path := s.server.CreateAdministrator(), s.getBackOfficePath()+"/partial-refund"
	refundID := administrator.OpenPage(path).Document.Find("[name=refundId]").AttrOr("value", "")
	form := testserver.Form{"refundId": refundID, "amountCents": "2,00", "reason": "Pain rassis"}

	administrator.SubmitForm(path, form).RequireSuccess()
	administrator.SubmitForm(path, form).RequireSuccess()

	assert.Equal(t, 200, s.sendRefunds())
	assert.Equal(t, []string{"Remboursement de 2,00\u00a0€"}, s.customer.ReceivePushTitles())
}

func TestRefundIDCannotBeReusedForAnotherAmount(t *testing.T) {
	s := createDisputedScenario(t)
	administrator, path := s.server.CreateAdministrator(), s.getBackOfficePath()+"/partial-refund"
	form := testserver.Form{"refundId": uuid.NewString(), "amountCents": "2", "reason": "Pain rassis"}
	administrator.SubmitForm(path, form).RequireSuccess()
	form["amountCents"] = "3"

	assert.Equal(t, http.StatusConflict, administrator.SubmitForm(path, form).Status)
}

func TestPartialRefundCannotExceedTheRemainder(t *testing.T) {
	s, administrator := createPartlyRefundedScenario(t)

	page := administrator.RefundDisputePartially(s.orderID, "5,00")

	assert.Regexp(t, `^4,50.€ au maximum\.$`, page.GetText("#amountCents-error"))
	assert.Equal(t, 200, s.sendRefunds())
}

func TestPartialRefundOfZeroIsRefused(t *testing.T) {
	s := createDisputedScenario(t)

	page := s.server.CreateAdministrator().RefundDisputePartially(s.orderID, "0")

	assert.Regexp(t, `^0,01.€ au minimum\.$`, page.GetText("#amountCents-error"))
}

func TestParallelPartialRefundsNeverExceedTheCharge(t *testing.T) {
	s := createDisputedScenario(t)
	administrator := s.server.CreateAdministrator()
	refundFourEuros := func() { administrator.RefundDisputePartially(s.orderID, "4") }

	testserver.RunConcurrently(refundFourEuros, refundFourEuros, refundFourEuros)

	assert.Equal(t, new(400), s.getOrder().RefundedCents)
}

func TestPartialRefundKeepsTheOrderStatus(t *testing.T) {
	s, _ := createPartlyRefundedScenario(t)

	assert.Equal(t, api.OrderStatusCollected, s.getOrder().Status)
	assert.Equal(t, api.DisputeStatusPartiallyRefunded, s.getDispute().Status)
}

func TestPartialRefundShowsOnTheReceipt(t *testing.T) {
	s, _ := createPartlyRefundedScenario(t)

	refunds := testserver.Decode[api.Receipt](s.customer.Get("/orders/" + s.orderID.String() + "/receipt")).Refunds

	require.Len(t, refunds, 1)
	assert.Equal(t, 200, refunds[0].AmountCents)
}

func TestPartialRefundOfTheWholeRemainderRefundsTheOrder(t *testing.T) {
	s, administrator := createPartlyRefundedScenario(t)

	administrator.RefundDisputePartially(s.orderID, "4,50").RequireSuccess()

	assert.Equal(t, api.OrderStatusRefunded, s.getOrder().Status)
	assert.Equal(t, api.DisputeStatusRefunded, s.getDispute().Status)
}

func TestRefundAfterAPartialRefundReturnsOnlyTheRemainder(t *testing.T) {
	s, administrator := createPartlyRefundedScenario(t)

	administrator.RefundDispute(s.orderID).RequireSuccess()

	assert.Equal(t, 650, s.sendRefunds())
	assert.Equal(t, 650, s.getDispute().RefundedCents)
}

func TestCancellationAfterAPartialRefundReturnsOnlyTheRemainder(t *testing.T) {
	s := createPaidScenario(t)
	s.customer.OpenDispute(s.orderID).RequireSuccess()
	s.server.CreateAdministrator().RefundDisputePartially(s.orderID, "2").RequireSuccess()

	s.customer.CancelOrder(s.orderID).RequireSuccess()

	assert.Equal(t, 650, s.sendRefunds())
}

func TestHandedOverFarmOrderCanBeRefunded(t *testing.T) {
	server := testserver.New(t)
	farm, customer := server.CreateFarm(), server.CreateCustomer()
	order := customer.CreatePaidFarmOrder(farm, api.HandoverModeFarm, testserver.NewRequestLine(farm.CreateProduct(), 1500))
	farm.CompleteFarmOrder(order.ID).RequireSuccess()
	customer.OpenDispute(order.ID).RequireSuccess()

	server.CreateAdministrator().RefundDispute(order.ID).RequireSuccess()

	assert.Equal(t, api.OrderStatusRefunded, customer.GetOrder(order.ID).Status)
}
