package disputes_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/partners"
)

func TestProblemCanBeReportedFromPayment(t *testing.T) {
	s := createPaidScenario(t)

	assert.Contains(t, s.getOrder().AllowedActions, api.OrderActionReportProblem)
}

func TestUnpaidOrderCannotBeDisputed(t *testing.T) {
	s := createPaidScenario(t)
	hold := s.customer.CreateHold(s.shop.CreateBasket().ID)

	s.customer.OpenDispute(hold.ID).RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestRefundedOrderCannotBeDisputed(t *testing.T) {
	s := createPaidScenario(t)
	s.customer.CancelOrder(s.orderID).RequireSuccess()

	s.customer.OpenDispute(s.orderID).RequireError(http.StatusConflict, api.ErrorCodeOrderRefunded)
}

func TestOrderCollectedEarlyCanBeDisputed48HoursAfterItsWindow(t *testing.T) {
	s := createCollectedScenario(t)
	s.server.Clock.Set(testserver.BuildTime(19, 0).Add(48 * time.Hour))

	s.customer.OpenDispute(s.orderID).RequireSuccess()
}

func TestOrderCannotBeDisputedAfterItsDisputePeriod(t *testing.T) {
	s := createCollectedScenario(t)
	s.server.Clock.Set(testserver.BuildTime(19, 1).Add(48 * time.Hour))

	s.customer.OpenDispute(s.orderID).RequireError(http.StatusConflict, api.ErrorCodeDisputePeriodOver)
	assert.NotContains(t, s.getOrder().AllowedActions, api.OrderActionReportProblem)
}

func TestOrderCompletedLateCanBeDisputed48HoursAfterItsCompletion(t *testing.T) {
	server := testserver.New(t)
	farm, customer := server.CreateFarm(), server.CreateCustomer()
	order := customer.CreatePaidFarmOrder(farm, api.HandoverModeFarm, testserver.NewRequestLine(farm.CreateProduct(), 1500))
	server.Clock.Set(order.Window.End.Add(60 * time.Hour))
	farm.CompleteFarmOrder(order.ID).RequireSuccess()
	server.Clock.Advance(48 * time.Hour)

	customer.OpenDispute(order.ID).RequireSuccess()
}

func TestParallelReportsOpenOneDispute(t *testing.T) {
	s := createCollectedScenario(t)

	statusCounts := testserver.CountConcurrentStatuses(4, func(int) *testserver.Response { return s.customer.OpenDispute(s.orderID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, statusCounts)
}

func TestOnlyTheCustomerOpensADispute(t *testing.T) {
	s := createCollectedScenario(t)

	s.shop.OpenDispute(s.orderID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDescriptionHasFrom1To1000Characters(t *testing.T) {
	s := createCollectedScenario(t)

	for description, expectedReason := range map[string]api.FieldErrorReason{"   ": "required", strings.Repeat("é", 1001): "too_long"} {
		response := s.customer.OpenDispute(s.orderID, func(input *api.DisputeInput) { input.Description = description })
		response.RequireFieldError("description", expectedReason)
	}
}

func TestOrderShowsTheStatusOfItsDispute(t *testing.T) {
	assert.Equal(t, new(api.DisputeStatusOpen), createDisputedScenario(t).getOrder().DisputeStatus)
}

func TestThirdPartyCannotReadADispute(t *testing.T) {
	s := createDisputedScenario(t)
	otherShop := s.server.CreatePartner()

	s.requestDispute(otherShop).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, testserver.Decode[api.DisputePage](otherShop.Get("/pro/disputes")).Items)
}

func TestPartnerPagesItsDisputesNewestFirst(t *testing.T) {
	s := createDisputedScenario(t)
	s.server.Clock.Advance(time.Minute)
	newest := testserver.Decode[api.Dispute](s.customer.OpenDispute(s.customer.CreateCollectedOrder(s.shop).ID))

	firstPage := testserver.Decode[api.DisputePage](s.shop.Get("/pro/disputes?limit=1"))
	secondPage := testserver.Decode[api.DisputePage](s.shop.Get("/pro/disputes?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, newest.ID, firstPage.Items[0].ID)
	assert.Equal(t, s.orderID, secondPage.Items[0].ID)
}

func TestNewDisputeNotifiesThePartner(t *testing.T) {
	s := createDisputedScenario(t)

	assert.Contains(t, s.shop.ReceivePushTitles(), "Maëlys signale un problème")
}

func TestNewDisputeIsMailedToThePartner(t *testing.T) {
	s := createDisputedScenario(t)
	business, err := partners.GetBusiness(t.Context(), s.server.Pool, s.shop.User.Partner.ID)
	require.NoError(t, err)

	s.server.RunJob("send-mail")

	messages := s.server.MailSender.ListMessages(business.AlertEmail)
	assert.Equal(t, "Maëlys signale un problème", messages[len(messages)-1].Subject)
}
