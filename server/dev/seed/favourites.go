package seed

import (
	"context"
	"time"

	"katouri/server/dev/devapp"
)

// favouriteOwnerEmails are the owners of the partners that the first customer follows.
var favouriteOwnerEmails = []string{"traiteur@example.test", "farm@example.test", "shop@example.test"}

func createFavourites(ctx context.Context, app *devapp.App) error {
	customerID, err := findUserID(ctx, app, customers[0].email)
	if err != nil {
		return err
	}
	for _, ownerEmail := range favouriteOwnerEmails {
		partner, err := findApprovedPartner(ctx, app, ownerEmail)
		if err != nil {
			return err
		}
		if err := app.Favourites.AddFavourite(ctx, customerID, partner.ID); err != nil {
			return err
		}
	}
	return nil
}

// skipPastNotifications keeps weeks of sample baskets, orders, disputes and reviews from being notified as news.
func skipPastNotifications(ctx context.Context, app *devapp.App) error {
	_, err := app.Pool.Exec(ctx, `
		WITH seen AS (UPDATE notifications SET is_seen = true WHERE kind IN ('dispute', 'payout', 'review') AND created_at < $1),
			skipped AS (DELETE FROM basket_publications)
		UPDATE order_history SET is_notified = true WHERE NOT is_notified AND created_at < $1`,
		app.Clock.Now().Add(-2*time.Hour))
	return err
}
