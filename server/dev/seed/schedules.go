package seed

import (
	"context"

	"katouri/server/dev/devapp"
	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/recurring"
)

// createRecurringBasket gives the test shop a morning basket that goes on sale the evening before.
func createRecurringBasket(ctx context.Context, app *devapp.App) error {
	shop, err := findApprovedPartner(ctx, app, shops[0].email)
	if err != nil {
		return err
	}
	photoID, err := app.StoreArtwork(ctx, shop.UserID, "basket-pastry")
	if err != nil {
		return err
	}
	_, err = app.Recurring.CreateBasket(ctx, *shop, nil, recurring.Template{
		BasketContent: catalog.BasketContent{
			Title:              "Douceurs de la veille",
			Description:        "Viennoiseries et pâtisseries de la veille, pour le petit-déjeuner.",
			Category:           "bakery",
			Allergens:          []string{"gluten", "milk", "eggs"},
			PhotoID:            photoID,
			OriginalValueCents: 900,
			PriceCents:         350,
			Quantity:           4,
		},
		Schedule: recurring.Schedule{
			Weekdays: []int{1, 2, 3, 4, 5, 6}, StartMinute: 7 * 60, DurationMinutes: 90, LeadMinutes: 12 * 60,
		},
	})
	return err
}

// createClosure closes the greengrocer for a week that starts in five days.
func createClosure(ctx context.Context, app *devapp.App) error {
	shop, err := findApprovedPartner(ctx, app, "primeur@example.test")
	if err != nil {
		return err
	}
	app.Clock.Reset()
	firstDay := clock.GetDayStart(app.Clock.Now()).Add(5 * clock.Day)
	return app.Catalog.AddClosure(ctx, shop.ID, firstDay, firstDay.Add(6*clock.Day))
}
