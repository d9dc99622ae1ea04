package recurring_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestCreateRecurringBasketRejectsInvalidInput(t *testing.T) {
	server := testserver.New(t)
	shop, otherShop := server.CreatePartner(), server.CreatePartner()
	for field, testCase := range map[string]struct {
		override       func(*api.RecurringBasketInput)
		expectedReason api.FieldErrorReason
	}{
		"title":                {func(input *api.RecurringBasketInput) { input.Title = "  " }, "required"},
		"priceCents":           {func(input *api.RecurringBasketInput) { input.PriceCents = 701 }, "discount_too_small"},
		"photoId":              {func(input *api.RecurringBasketInput) { input.PhotoID = otherShop.PhotoID }, "invalid"},
		"schedule.leadMinutes": {func(input *api.RecurringBasketInput) { input.Schedule.LeadMinutes = 4 }, "too_small"},
		"schedule.weekdays":    {withWeekdays(), "too_small"},
		"schedule.weekdays.0":  {withWeekdays(8), "too_large"},
	} {
		t.Run(field, func(t *testing.T) {
			response := shop.WithTest(t).Post("/pro/recurring-baskets", shop.NewRecurringBasketInput(testCase.override))

			response.RequireFieldError(field, testCase.expectedReason)
		})
	}
}

func TestRetriedCreationUpdatesFirstRecurringBasket(t *testing.T) {
	withClientID := func(input *api.RecurringBasketInput) {
		input.ClientID = new(uuid.MustParse("0b0e7a52-5c1d-4c57-9a53-3f6f0f6d2c11"))
	}
	s := createScenario(t, withClientID)
	s.shop.CreateRecurringBasket(withClientID, func(input *api.RecurringBasketInput) { input.Quantity = 6 })

	s.runJobAt(15, 0)

	baskets := s.listBaskets()
	require.Len(t, baskets, 1)
	assert.Equal(t, 6, baskets[0].Quantity)
}

func TestShopHasAtMostTenRecurringBaskets(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	for range 10 {
		shop.CreateRecurringBasket()
	}

	response := shop.Post("/pro/recurring-baskets", shop.NewRecurringBasketInput())

	response.RequireError(http.StatusConflict, "too_many_recurring_baskets")
}

func TestSuspendedShopCannotCreateRecurringBasket(t *testing.T) {
	s := createScenario(t)
	s.suspendShop()

	response := s.shop.Post("/pro/recurring-baskets", s.shop.NewRecurringBasketInput())

	response.RequireError(http.StatusForbidden, "partner_suspended")
}

func TestRecurringBasketOfAnotherShopIsNotFound(t *testing.T) {
	s := createScenario(t)
	s.shop = s.server.CreatePartner()

	for _, response := range []*testserver.Response{
		s.shop.Put(s.path, s.shop.NewRecurringBasketInput()),
		s.shop.Put(s.path+"/pause", api.PauseInput{IsPaused: true}),
		s.skipDay(12),
		s.shop.Delete(s.path),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

func TestSkippedDayIsNotPublished(t *testing.T) {
	s := createScenario(t)
	s.skipDay(12).RequireSuccess()

	s.runJobAt(15, 0)

	assert.Empty(t, s.listBaskets())
}

func TestRestoredDayIsPublished(t *testing.T) {
	s := createScenario(t)
	s.skipDay(12).RequireSuccess()
	s.setDayQuantity(12, 4)

	s.runJobAt(15, 0)

	assert.Len(t, s.listBaskets(), 1)
}

func TestChangedQuantityAppliesToItsDayOnly(t *testing.T) {
	s := createScenario(t)
	s.setDayQuantity(12, 9)

	s.runJobAt(15, 0)
	s.runJobAt(24+15, 0)

	baskets := s.listBaskets()
	assert.Equal(t, []int{4, 9}, []int{baskets[0].Quantity, baskets[1].Quantity})
}

func TestUnchangedDayQuantityFollowsTemplate(t *testing.T) {
	s := createScenario(t)
	s.setDayQuantity(12, 4)

	s.updateTemplate(func(input *api.RecurringBasketInput) { input.Quantity = 6 })

	assert.Equal(t, 6, s.listOccurrences()[0].Quantity)
}

func TestPublishedDayCannotBeSkipped(t *testing.T) {
	s := createScenario(t)
	s.runJobAt(15, 0)

	s.skipDay(12).RequireError(http.StatusConflict, "already_published")
}

func TestDayOutsideScheduleCannotBeSkipped(t *testing.T) {
	s := createScenario(t, withWeekdays(2))

	s.skipDay(13).RequireFieldError("day", "invalid")
}

func TestPausedBasketIsNotPublished(t *testing.T) {
	s := createScenario(t)
	s.setPaused(true)

	s.runJobAt(15, 0)

	assert.Empty(t, s.listBaskets())
}

func TestResumedBasketIsPublishedBeforeItsSlot(t *testing.T) {
	s := createScenario(t)
	s.setPaused(true)
	s.runJobAt(15, 0)
	s.setPaused(false)

	s.runJobAt(16, 0)

	assert.Len(t, s.listBaskets(), 1)
}

func TestMovingSlotDoesNotPublishDayAgain(t *testing.T) {
	s := createScenario(t)
	s.runJobAt(15, 0)
	s.updateTemplate(withStartHour(22))

	s.runJobAt(20, 0)

	assert.Len(t, s.listBaskets(), 1)
}

func TestDeletionKeepsPublishedBasketOnSale(t *testing.T) {
	s := createScenario(t)
	s.runJobAt(15, 0)

	s.shop.Delete(s.path).RequireSuccess()

	assert.Equal(t, api.BasketStatusPublished, s.listBaskets()[0].Status)
}

func TestDeletedRecurringBasketIsNotPublished(t *testing.T) {
	s := createScenario(t)
	s.shop.Delete(s.path).RequireSuccess()

	s.runJobAt(15, 0)

	assert.Empty(t, s.listBaskets())
}

func TestListGivesStatusOfNextSevenOccurrences(t *testing.T) {
	s := createScenario(t)
	s.runJobAt(15, 0)
	s.skipDay(13).RequireSuccess()
	s.shop.AddClosure(15, 17)

	var statuses []api.OccurrenceStatus
	for _, occurrence := range s.listOccurrences() {
		statuses = append(statuses, occurrence.Status)
	}

	assert.Equal(t, []api.OccurrenceStatus{"published", "skipped", "scheduled", "closed", "closed", "closed", "scheduled"}, statuses)
}
