package seed

import (
	"context"
	"errors"
	"time"

	"katouri/server/dev/devapp"
	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/orders"
)

func rewindClock(app *devapp.App, age time.Duration) {
	app.Clock.Reset()
	app.Clock.Advance(-age)
}

// createNoShows leaves one no-show open. The administrator has refunded a second and completed a third.
func createNoShows(ctx context.Context, app *devapp.App) error {
	administratorID, err := findAdministratorID(ctx, app)
	if err != nil {
		return err
	}
	offers, err := listOffers(ctx, app)
	if err != nil {
		return err
	}
	var noShows [3]orders.Order
	for index := range noShows {
		rewindClock(app, time.Duration(2+index)*clock.Day)
		if noShows[index], err = buyBasketOfDay(ctx, app, offers[2+index], customers[1+index]); err != nil {
			return err
		}
	}
	rewindClock(app, 20*time.Hour)
	return errors.Join(
		app.Orders.MarkNoShows(ctx),
		app.Orders.RefundUncollectedOrder(ctx, administratorID, noShows[1].ID, "Le commerce était fermé pendant le créneau."),
		app.Orders.CompleteOverdueOrder(ctx, administratorID, noShows[2].ID, "Panne de réseau au comptoir, retrait confirmé par téléphone."),
		app.Payments.SendRefunds(ctx),
	)
}

// buyBasketOfDay publishes offer for the day that the clock shows, and sells one basket.
func buyBasketOfDay(ctx context.Context, app *devapp.App, offer offer, buyer account) (orders.Order, error) {
	slotStart := clock.GetDayStart(app.Clock.Now()).Add(offer.startTime)
	app.Clock.Set(slotStart.Add(-2 * time.Hour))
	basket, err := publishOffer(ctx, app, offer, slotStart)
	if err != nil {
		return orders.Order{}, err
	}
	return buyBasket(ctx, app, buyer, basket.ID)
}

func createOverdueFarmOrder(ctx context.Context, app *devapp.App) error {
	return createFarmOrder(ctx, app, farms[1].email, farmOrderSample{
		customer: customers[4], age: 13 * clock.Day, status: orders.StatusPaid, requestedQuantities: []int{2000, 1000},
	})
}

func createDeactivatedRelayPoint(ctx context.Context, app *devapp.App) error {
	administratorID, err := findAdministratorID(ctx, app)
	if err != nil {
		return err
	}
	rewindClock(app, 6*clock.Day)
	relayPointID, err := app.Catalog.CreateRelayPoint(ctx, administratorID, catalog.RelayPoint{
		Name: "Libre-service de Cogneau", Hours: "Du lundi au samedi, de 7 h à 21 h", FeeCents: 150,
		Location: newLocation("3 rue des Ananas", matoury, 4.8891, -52.3386),
	})
	if err != nil {
		return err
	}
	rewindClock(app, 2*clock.Day)
	return app.Catalog.DeactivateRelayPoint(ctx, administratorID, relayPointID)
}
