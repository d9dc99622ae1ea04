package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/clock"
	"katouri/server/internal/orders"
)

// createSurplusHistory sells the first offer on every past day, and each other offer once a week.
func createSurplusHistory(ctx context.Context, app *devapp.App) error {
	offers, err := listOffers(ctx, app)
	if err != nil {
		return err
	}
	firstDay := clock.GetDayStart(app.Clock.Now()).Add(clock.Day)
	for dayIndex := range historyDayCount {
		for offerIndex, offer := range offers {
			if offerIndex > 0 && (dayIndex+offerIndex)%7 != 0 {
				continue
			}
			slotStart := firstDay.AddDate(0, 0, dayIndex).Add(offer.startTime)
			orderCount := min(1+dayIndex%3, offer.quantity)
			if err := sellPastBasket(ctx, app, offer, slotStart, pickCustomers(dayIndex+2*offerIndex, orderCount)); err != nil {
				return err
			}
		}
	}
	return nil
}

func pickCustomers(firstIndex, count int) []account {
	picked := make([]account, count)
	for index := range picked {
		picked[index] = customers[(firstIndex+index)%len(customers)]
	}
	return picked
}

func sellPastBasket(ctx context.Context, app *devapp.App, offer offer, slotStart time.Time, buyers []account) error {
	app.Clock.Set(slotStart.Add(-4 * time.Hour))
	basket, err := publishOffer(ctx, app, offer, slotStart)
	if err != nil {
		return err
	}
	for _, buyer := range buyers {
		app.Clock.Set(slotStart.Add(-3 * time.Hour))
		order, err := buyBasket(ctx, app, buyer, basket.ID)
		if err != nil {
			return err
		}
		app.Clock.Set(slotStart.Add(15 * time.Minute))
		if _, err := app.Orders.ValidatePickup(ctx, offer.shop.ID, *order.PickupCode); err != nil {
			return err
		}
	}
	return nil
}

// createRepublishableBasket gives the test shop a basket that ended yesterday, for its dashboard to suggest.
func createRepublishableBasket(ctx context.Context, app *devapp.App) error {
	offers, err := listOffers(ctx, app)
	if err != nil {
		return err
	}
	offer := offers[0]
	offer.title, offer.quantity = "Viennoiseries du soir", 4
	app.Clock.Reset()
	yesterday := clock.GetDayStart(app.Clock.Now()).Add(-clock.Day)
	return sellPastBasket(ctx, app, offer, yesterday.Add(19*time.Hour), nil)
}

// seedLiveBaskets publishes each offer for its next slot, unless it is still on sale, and sells one.
func seedLiveBaskets(ctx context.Context, app *devapp.App) error {
	offers, err := listOffers(ctx, app)
	if err != nil {
		return err
	}
	for offerIndex, offer := range offers {
		// The first customer is the test login, whose active orders are left to the developer.
		buyer := customers[1+offerIndex%(len(customers)-1)]
		if err := ensureLiveBasket(ctx, app, offer, buyer); err != nil {
			return err
		}
	}
	return app.Catalog.ExpireBaskets(ctx)
}

func ensureLiveBasket(ctx context.Context, app *devapp.App, offer offer, buyer account) error {
	now := app.Clock.Now()
	var isLive bool
	err := app.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM baskets WHERE partner_id = $1 AND title = $2 AND slot_end > $3)`,
		offer.shop.ID, offer.title, now).Scan(&isLive)
	if err != nil || isLive {
		return err
	}
	slotStart := clock.GetDayStart(now).Add(offer.startTime)
	if slotStart.Before(now.Add(time.Minute)) {
		slotStart = slotStart.Add(clock.Day)
	}
	basket, err := publishOffer(ctx, app, offer, slotStart)
	if err != nil {
		return err
	}
	_, err = buyBasket(ctx, app, buyer, basket.ID)
	return err
}

func buyBasket(ctx context.Context, app *devapp.App, buyer account, basketID uuid.UUID) (orders.Order, error) {
	customerID, err := findUserID(ctx, app, buyer.email)
	if err != nil {
		return orders.Order{}, err
	}
	order, err := app.Orders.ReserveBasket(ctx, orders.Reservation{CustomerID: customerID, BasketID: basketID, Quantity: 1})
	if err != nil {
		return orders.Order{}, err
	}
	return payOrder(ctx, app, order)
}

func payOrder(ctx context.Context, app *devapp.App, order orders.Order) (orders.Order, error) {
	result, err := app.Orders.PayOrder(ctx, orders.Payment{
		CustomerID: order.CustomerID, OrderID: order.ID, PaymentToken: "dev_4242", ExpectedTotalCents: order.TotalCents,
	})
	return result.Order, err
}
