package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"katouri/server/internal/api"
)

// BuildJanuaryDate returns a day of the month of StartTime. Days from 32 lie in the next months.
func BuildJanuaryDate(day int) types.Date {
	return types.Date{Time: time.Date(2027, time.January, day, 0, 0, 0, 0, time.UTC)}
}

// NewClosedDays returns a range of days of BuildJanuaryDate.
func NewClosedDays(firstDay, lastDay int) api.ClosedDays {
	return api.ClosedDays{FirstDay: BuildJanuaryDate(firstDay), LastDay: BuildJanuaryDate(lastDay)}
}

// AddClosure closes this partner on the days of NewClosedDays.
func (c *Client) AddClosure(firstDay, lastDay int) {
	c.server.t.Helper()
	c.Post("/pro/closures", NewClosedDays(firstDay, lastDay)).RequireSuccess()
}

// ListClosures reads this partner's closures.
func (c *Client) ListClosures() []api.Closure {
	c.server.t.Helper()
	return Decode[api.ClosureList](c.Get("/pro/closures")).Items
}

// GetOwnPublicProfile reads this partner's page as a visitor.
func (c *Client) GetOwnPublicProfile() api.PartnerProfile {
	c.server.t.Helper()
	return Decode[api.PartnerProfile](c.server.NewAnonymousClient().Get("/partners/" + c.User.Partner.ID.String()))
}

// NewRecurringBasketInput returns four baskets every day, published at 15:00 for 18:00 to 19:00.
func (c *Client) NewRecurringBasketInput(overrides ...func(*api.RecurringBasketInput)) api.RecurringBasketInput {
	return applyOverrides(api.RecurringBasketInput{
		BasketContentInput: api.BasketContentInput{
			Title:              "Panier du soir",
			Category:           api.BasketCategoryBakery,
			Allergens:          api.Allergens{api.AllergenGluten},
			PhotoID:            c.PhotoID,
			OriginalValueCents: 1000,
			PriceCents:         600,
			Quantity:           4,
		},
		Schedule: api.BasketSchedule{
			Weekdays: []int{1, 2, 3, 4, 5, 6, 7}, StartMinute: 18 * 60, DurationMinutes: 60, LeadMinutes: 3 * 60,
		},
	}, overrides)
}

// CreateRecurringBasket saves NewRecurringBasketInput as this shop, and returns its ID.
func (c *Client) CreateRecurringBasket(overrides ...func(*api.RecurringBasketInput)) uuid.UUID {
	c.server.t.Helper()
	return Decode[api.CreateRecurringBasket201JSONResponse](c.Post("/pro/recurring-baskets", c.NewRecurringBasketInput(overrides...))).ID
}

// AddRestockAlert requests "Notify me if it comes back".
func (c *Client) AddRestockAlert(basketID uuid.UUID) *Response {
	return c.Put("/restock-alerts/"+basketID.String(), nil)
}
