package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

func listClosedDays(partner *testserver.Client) (ranges []api.ClosedDays) {
	for _, closure := range partner.ListClosures() {
		ranges = append(ranges, closure.ClosedDays)
	}
	return ranges
}

func TestAddClosureRejectsInvalidDays(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	for expectedReason, testCase := range map[api.FieldErrorReason]struct {
		days  api.ClosedDays
		field string
	}{
		"in_past":       {testserver.NewClosedDays(11, 13), "firstDay"},
		"before_start":  {testserver.NewClosedDays(14, 13), "lastDay"},
		"too_far_ahead": {testserver.NewClosedDays(14, 12+366), "lastDay"},
	} {
		t.Run(string(expectedReason), func(t *testing.T) {
			shop.WithTest(t).Post("/pro/closures", testCase.days).RequireFieldError(testCase.field, expectedReason)
		})
	}
}

func TestAddClosureMergesOverlappingAndAdjacentClosures(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	shop.AddClosure(13, 15)
	shop.AddClosure(18, 19)
	shop.AddClosure(21, 21)

	shop.AddClosure(15, 17)

	assert.Equal(t, []api.ClosedDays{testserver.NewClosedDays(13, 19), testserver.NewClosedDays(21, 21)}, listClosedDays(shop))
}

func TestConcurrentAdditionsStoreOneClosure(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	testserver.RunConcurrently(func() { shop.AddClosure(13, 15) }, func() { shop.AddClosure(14, 16) })

	assert.Equal(t, []api.ClosedDays{testserver.NewClosedDays(13, 16)}, listClosedDays(shop))
}

func TestRemoveClosureReopensItsDays(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	shop.AddClosure(12, 15)

	shop.Delete("/pro/closures/" + shop.ListClosures()[0].ID.String()).RequireSuccess()

	assert.Nil(t, shop.GetOwnPublicProfile().Closure)
}

func TestClosureOfAnotherPartnerIsNotFound(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	shop.AddClosure(12, 15)

	response := server.CreateFarm().Delete("/pro/closures/" + shop.ListClosures()[0].ID.String())

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestPartnerPageShowsClosureFromFourteenDaysBeforeUntilItsEnd(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	farm.AddClosure(27, 28)
	closedDays := testserver.NewClosedDays(27, 28)

	for day, expectedClosure := range map[int]*api.ClosedDays{12: nil, 13: &closedDays, 28: &closedDays, 29: nil} {
		server.Clock.Set(testserver.BuildTime((day-12)*24, 0))

		assert.Equal(t, expectedClosure, farm.GetOwnPublicProfile().Closure, "on %d January", day)
	}
}

func TestCleanupKeepsCurrentClosure(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	shop.AddClosure(12, 13)
	server.Clock.Advance(clock.Day)

	server.RunJob("delete-expired-closures")

	assert.Len(t, shop.ListClosures(), 1)
}

func TestClosureCountsBasketsAndOrdersInItsDays(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	onWednesday := testserver.WithSlot(testserver.BuildTime(24+18, 0), testserver.BuildTime(24+19, 0))
	customer.CreatePaidOrder(shop.CreateBasket().ID)
	customer.CreatePaidOrder(shop.CreateBasket(onWednesday).ID)
	shop.CreateBasket(onWednesday)

	shop.AddClosure(13, 13)

	closure := shop.ListClosures()[0]
	assert.Equal(t, 2, closure.BasketCount)
	assert.Equal(t, 1, closure.OrderCount)
}

func TestNextHandoverOfFarmCardFollowsClosure(t *testing.T) {
	farm := testserver.New(t).CreateFarm()
	farm.CreateProduct()

	farm.AddClosure(16, 23)

	assert.Equal(t, 30, testserver.Decode[api.FarmPage](farm.Get("/farms")).Items[0].NextHandover.Start.Day())
}
