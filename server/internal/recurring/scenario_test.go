package recurring_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

const publicationJob = "publish-recurring-baskets"

// scenario is a shop with four baskets a day, published at 15:00 for 18:00 to 19:00. It starts at
// noon on Tuesday 12 January.
type scenario struct {
	t      *testing.T
	server *testserver.Server
	shop   *testserver.Client
	path   string
}

func createScenario(t *testing.T, overrides ...func(*api.RecurringBasketInput)) scenario {
	server := testserver.New(t)
	shop := server.CreatePartner()
	return scenario{t, server, shop, "/pro/recurring-baskets/" + shop.CreateRecurringBasket(overrides...).String()}
}

// runJobAt takes the arguments of testserver.BuildTime.
func (s scenario) runJobAt(hour, minute int) {
	s.server.Clock.Set(testserver.BuildTime(hour, minute))
	s.server.RunJob(publicationJob)
}

// listBaskets returns every basket of the shop, the active ones first.
func (s scenario) listBaskets() []api.ShopBasket {
	activeBaskets := testserver.Decode[api.ShopBasketPage](s.shop.Get("/pro/baskets?scope=active")).Items
	return append(activeBaskets, testserver.Decode[api.ShopBasketPage](s.shop.Get("/pro/baskets?scope=past")).Items...)
}

func (s scenario) listOccurrences() []api.Occurrence {
	return testserver.Decode[api.RecurringBasketList](s.shop.Get("/pro/recurring-baskets")).Items[0].Occurrences
}

func (s scenario) getDashboard() api.ShopDashboard {
	return testserver.Decode[api.ShopDashboard](s.shop.Get("/pro/shop-dashboard"))
}

func (s scenario) updateTemplate(override func(*api.RecurringBasketInput)) {
	s.shop.Put(s.path, s.shop.NewRecurringBasketInput(override)).RequireSuccess()
}

func (s scenario) setPaused(isPaused bool) {
	s.shop.Put(s.path+"/pause", api.PauseInput{IsPaused: isPaused}).RequireSuccess()
}

func (s scenario) skipDay(day int) *testserver.Response {
	return s.shop.Put(s.path+"/occurrences", api.OccurrenceInput{Day: testserver.BuildJanuaryDate(day), IsSkipped: true, Quantity: 4})
}

func (s scenario) setDayQuantity(day, quantity int) {
	s.shop.Put(s.path+"/occurrences", api.OccurrenceInput{Day: testserver.BuildJanuaryDate(day), Quantity: quantity}).RequireSuccess()
}

func (s scenario) suspendShop() {
	_, err := s.server.Pool.Exec(s.t.Context(), `UPDATE partners SET status = 'suspended'`)
	require.NoError(s.t, err)
}

func withStartHour(hour int) func(*api.RecurringBasketInput) {
	return func(input *api.RecurringBasketInput) { input.Schedule.StartMinute = hour * 60 }
}

func withWeekdays(weekdays ...int) func(*api.RecurringBasketInput) {
	return func(input *api.RecurringBasketInput) { input.Schedule.Weekdays = append([]int{}, weekdays...) }
}
