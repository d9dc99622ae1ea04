package payouts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestPayoutPeriodEndsOnSunday(t *testing.T) {
	payout := newScenario(t).createPayout()

	assert.Equal(t, "2027-01-17", payout.PeriodEnd.String())
}

func TestPayoutsArePagedFromTheLatestPeriod(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrderOn(12)
	s.createCollectedOrderOn(19)
	s.runJobOn(27)

	firstPage := testserver.Decode[api.PayoutPage](s.shop.Get("/pro/payouts?limit=1"))
	secondPage := testserver.Decode[api.PayoutPage](s.shop.Get("/pro/payouts?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "2027-01-18", firstPage.Items[0].PeriodStart.String())
	assert.Equal(t, "2027-01-11", secondPage.Items[0].PeriodStart.String())
	assert.Nil(t, secondPage.NextCursor)
}

func TestPayoutListsItsSalesAndDeductions(t *testing.T) {
	s := newScenario(t)
	order := s.createPartlyRefundedOrder("1,00")
	s.runJobOn(20)
	s.refundPartially(order, "2,00")
	s.createCollectedOrderOn(21)
	s.runJobOn(27)

	page := testserver.Decode[api.PayoutItemPage](s.shop.Get("/pro/payouts/" + listPayouts(s.shop)[0].ID.String() + "/items"))

	amountsByKind := map[api.PayoutItemKind]int{}
	for _, item := range page.Items {
		amountsByKind[item.Kind] += item.AmountCents
	}
	assert.Equal(t, map[api.PayoutItemKind]int{"deduction": -200, "sale": 600}, amountsByKind)
}

func TestPayoutDoesNotExistForAnotherPartner(t *testing.T) {
	s := newScenario(t)
	path := "/pro/payouts/" + s.createPayout().ID.String()
	otherShop := s.server.CreatePartner()

	for _, suffix := range []string{"", "/items", "/statement"} {
		otherShop.Get(path+suffix).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
	assert.Empty(t, listPayouts(otherShop))
}

func TestBackOfficeShowsThePayoutsOrders(t *testing.T) {
	s := newScenario(t)

	page := s.openPage("/admin/payouts/" + s.createPayout().ID.String()).RequireSuccess()

	assert.Equal(t, []string{"1 × Panier boulangerie"}, page.ListTexts("tbody .row-link"))
}

func TestOverviewCountsUnsentPayouts(t *testing.T) {
	s := newScenario(t)
	s.createPayout()

	page := s.openPage("/admin").RequireSuccess()

	assert.Regexp(t, `^1 ?Versements`, page.GetText(`main a[href="/admin/payouts"]`))
}
