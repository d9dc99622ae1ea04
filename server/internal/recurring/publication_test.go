package recurring_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestJobPublishesTemplateAtPublicationTime(t *testing.T) {
	s := createScenario(t)

	s.runJobAt(15, 0)

	baskets := s.listBaskets()
	require.Len(t, baskets, 1)
	assert.Equal(t, api.BasketStatusPublished, baskets[0].Status)
	assert.Equal(t, "Panier du soir", baskets[0].Title)
	assert.Equal(t, 4, baskets[0].Remaining)
	assert.Equal(t, testserver.BuildTime(18, 0), baskets[0].SlotStart)
	assert.Equal(t, testserver.BuildTime(19, 0), baskets[0].SlotEnd)
}

func TestJobPublishesNothingBeforePublicationTime(t *testing.T) {
	s := createScenario(t)

	s.runJobAt(14, 59)

	assert.Empty(t, s.listBaskets())
}

func TestJobPublishesOnceADay(t *testing.T) {
	s := createScenario(t)

	for _, hour := range []int{15, 16, 24 + 15, 24 + 16} {
		s.runJobAt(hour, 0)
	}

	assert.Len(t, s.listBaskets(), 2)
}

func TestConcurrentJobRunsPublishOnce(t *testing.T) {
	s := createScenario(t)
	replica := s.server.NewReplica()

	for dayIndex := range 10 {
		s.server.Clock.Set(testserver.BuildTime(24*dayIndex+15, 0))
		testserver.RunConcurrently(
			func() { s.server.RunJob(publicationJob) },
			func() { replica.RunJob(publicationJob) },
		)
	}

	assert.Len(t, s.listBaskets(), 10)
}

func TestJobPublishesOnlyCurrentDayAfterDowntime(t *testing.T) {
	s := createScenario(t)

	s.runJobAt(3*24+17, 59)

	baskets := s.listBaskets()
	require.Len(t, baskets, 1)
	assert.Equal(t, testserver.BuildTime(3*24+18, 0), baskets[0].SlotStart)
}

func TestJobPublishesNothingOnceSlotHasBegun(t *testing.T) {
	s := createScenario(t)

	s.runJobAt(18, 0)

	assert.Empty(t, s.listBaskets())
}

func TestJobPublishesOnChosenWeekdaysOnly(t *testing.T) {
	s := createScenario(t, withWeekdays(7))

	for dayIndex := range 7 {
		s.runJobAt(24*dayIndex+15, 0)
	}

	baskets := s.listBaskets()
	require.Len(t, baskets, 1)
	assert.Equal(t, "Sunday 17", baskets[0].SlotStart.Format("Monday 2"))
}

func TestWeekdayIsThatOfCayenne(t *testing.T) {
	s := createScenario(t, withWeekdays(2), withStartHour(23))

	s.runJobAt(22, 0) // Wednesday in UTC.

	assert.Len(t, s.listBaskets(), 1)
}

func TestJobPublishesOnPreviousEvening(t *testing.T) {
	s := createScenario(t, withWeekdays(3), withStartHour(7), func(input *api.RecurringBasketInput) {
		input.Schedule.LeadMinutes = 12 * 60
	})

	s.runJobAt(19, 0)

	assert.Equal(t, testserver.BuildTime(24+7, 0), s.listBaskets()[0].SlotStart)
}

func TestJobDoesNotReplaceWithdrawnBasket(t *testing.T) {
	s := createScenario(t)
	s.runJobAt(15, 0)
	s.shop.WithdrawBasket(s.listBaskets()[0].ID).RequireSuccess()

	s.runJobAt(15, 1)

	assert.Len(t, s.listBaskets(), 1)
}

func TestSuspendedShopPublishesNothing(t *testing.T) {
	s := createScenario(t)
	s.suspendShop()

	s.runJobAt(15, 0)

	assert.Empty(t, s.listBaskets())
}

func TestClosedDayIsNotPublished(t *testing.T) {
	s := createScenario(t)
	s.shop.AddClosure(12, 12)

	s.runJobAt(15, 0)

	assert.Empty(t, s.listBaskets())
}

func TestSlotThatEndsInClosureIsNotPublished(t *testing.T) {
	s := createScenario(t, withStartHour(23), func(input *api.RecurringBasketInput) { input.Schedule.DurationMinutes = 61 })
	s.shop.AddClosure(13, 13)

	s.runJobAt(20, 0)

	assert.Empty(t, s.listBaskets())
}

func TestSlotThatEndsAtStartOfClosureIsPublished(t *testing.T) {
	s := createScenario(t, withStartHour(23))
	s.shop.AddClosure(13, 13)

	s.runJobAt(20, 0)

	assert.Len(t, s.listBaskets(), 1)
}

func TestPublicationNotifiesFollowerOnce(t *testing.T) {
	s := createScenario(t)
	follower := s.server.CreateCustomer(testserver.InEnglish)
	follower.AddFavourite(s.shop)

	s.runJobAt(15, 0)
	s.runJobAt(15, 1)

	assert.Equal(t, []string{"New basket at Fournil des Palmistes"}, follower.ReceivePushTitles())
}

func TestPublicationSendsEventToShop(t *testing.T) {
	s := createScenario(t)
	socket := s.server.OpenSocket(s.shop)

	s.runJobAt(15, 0)

	testserver.WaitForEvent[struct{}](socket, "recurringBasket.published")
}

func TestDashboardHoldsPublishedBasketDuringItsSlot(t *testing.T) {
	s := createScenario(t)
	s.runJobAt(15, 0)

	s.server.Clock.Set(testserver.BuildTime(18, 30))

	assert.Equal(t, &s.listBaskets()[0], s.getDashboard().RecurringBaskets[0].Occurrences[0].Basket)
}

func TestDashboardDoesNotSuggestRepublishingRecurringBasket(t *testing.T) {
	s := createScenario(t)
	s.runJobAt(15, 0)

	s.server.Clock.Set(testserver.BuildTime(24+9, 0))

	assert.Nil(t, s.getDashboard().RepublishSuggestion)
}

func TestShopPageShowsEarliestPublication(t *testing.T) {
	s := createScenario(t)
	s.shop.CreateRecurringBasket(withStartHour(7))

	assert.Equal(t, testserver.BuildTime(15, 0), s.shop.GetOwnPublicProfile().NextBasket.PublishesAt)
}

func TestShopPageOmitsPublishedSkippedAndClosedDays(t *testing.T) {
	s := createScenario(t)
	s.runJobAt(15, 0)
	s.skipDay(13).RequireSuccess()
	s.shop.AddClosure(14, 29)

	assert.Equal(t, 30, s.shop.GetOwnPublicProfile().NextBasket.PublishesAt.Day())
}

func TestShopPageShowsNoNextBasketDuringPause(t *testing.T) {
	s := createScenario(t)

	s.setPaused(true)

	assert.Nil(t, s.shop.GetOwnPublicProfile().NextBasket)
}
