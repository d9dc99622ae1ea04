package payouts_test

import (
	"testing"
	"time"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

// buildJanuaryTime returns a time in Cayenne. Tests start on Tuesday 12 January 2027, so the first
// week runs from the 11th to the 17th and is paid out on Wednesday the 20th. Days from 32 lie in February.
func buildJanuaryTime(day, hour, minute int) time.Time {
	return time.Date(2027, time.January, day, hour, minute, 0, 0, clock.Cayenne).UTC()
}

// scenario is one shop and one customer. An order totals 6.50 €, of which the shop earns 6.00 €.
type scenario struct {
	server   *testserver.Server
	shop     *testserver.Client
	customer *testserver.Client
}

func newScenario(t *testing.T, environment ...string) scenario {
	server := testserver.New(t, environment...)
	return scenario{server: server, shop: server.CreatePartner(), customer: server.CreateCustomer()}
}

func (s scenario) createPaidOrder(overrides ...func(*api.BasketInput)) api.Order {
	return s.customer.CreatePaidOrder(s.shop.CreateBasket(overrides...).ID)
}

func (s scenario) createCollectedOrder(overrides ...func(*api.BasketInput)) api.Order {
	order := s.createPaidOrder(overrides...)
	s.shop.ValidatePickup(*order.PickupCode).RequireSuccess()
	return order
}

func (s scenario) createCollectedOrderOn(day int) {
	s.server.Clock.Set(buildJanuaryTime(day, 12, 0))
	s.createCollectedOrder()
}

// createPartlyRefundedOrder returns a collected order that an administrator can refund further at any time.
func (s scenario) createPartlyRefundedOrder(amount string) api.Order {
	order := s.createCollectedOrder()
	s.customer.OpenDispute(order.ID).RequireSuccess()
	s.refundPartially(order, amount)
	return order
}

func (s scenario) refundPartially(order api.Order, amount string) {
	s.server.CreateAdministrator().RefundDisputePartially(order.ID, amount).RequireSuccess()
}

func (s scenario) runJobOn(day int) {
	s.server.Clock.Set(buildJanuaryTime(day, 0, 0))
	s.server.RunJob("create-payouts")
}

// createPayout returns a pending payout of 6.00 €.
func (s scenario) createPayout() api.Payout {
	s.createCollectedOrder()
	s.runJobOn(20)
	return listPayouts(s.shop)[0]
}

// submitForm acts as a new administrator, whose session no earlier move of the clock has expired.
func (s scenario) submitForm(path string) *testserver.Page {
	return s.server.CreateAdministrator().SubmitForm(path, testserver.Form{"reason": "Compte clôturé."})
}

func (s scenario) openPage(path string) *testserver.Page {
	return s.server.CreateAdministrator().OpenPage(path)
}

// createBankFile returns the path of the file's page.
func (s scenario) createBankFile() string {
	return s.submitForm("/admin/bank-files/new").RequireSuccess().URL
}

func (s scenario) submitPayoutAction(payout api.Payout, action string) *testserver.Page {
	return s.submitForm("/admin/payouts/" + payout.ID.String() + "/" + action)
}

func (s scenario) submitPartnerAction(action string) {
	s.submitForm("/admin/partners/" + s.shop.User.Partner.ID.String() + "/" + action).RequireSuccess()
}

func listPayouts(partner *testserver.Client) []api.Payout {
	return testserver.Decode[api.PayoutPage](partner.Get("/pro/payouts")).Items
}

// listAmountsByWeek maps the Monday of each payout's period to its amount in cents.
func listAmountsByWeek(partner *testserver.Client) map[string]int {
	amounts := map[string]int{}
	for _, payout := range listPayouts(partner) {
		amounts[payout.PeriodStart.String()] += payout.AmountCents
	}
	return amounts
}

func getSummary(partner *testserver.Client) api.PayoutSummary {
	return testserver.Decode[api.PayoutSummary](partner.Get("/pro/payout-summary"))
}
