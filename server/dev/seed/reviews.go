package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/reviews"
)

type reviewableOrder struct {
	ID         uuid.UUID
	CustomerID uuid.UUID
	Category   string
	WindowEnd  time.Time
}

// createReviews leaves the last three days' orders without a review, so that some still invite one.
func createReviews(ctx context.Context, app *devapp.App) error {
	reviewableOrders, err := database.QueryAll[reviewableOrder](ctx, app.Pool, `
		SELECT id, customer_id, window_end, coalesce((SELECT category FROM baskets WHERE id = basket_id), 'farm') AS category
		FROM orders WHERE completed_at IS NOT NULL AND window_end < $1 AND id NOT IN (SELECT order_id FROM disputes)
		ORDER BY partner_name, completed_at`, app.Clock.GetBaseTime().Add(-3*clock.Day))
	if err != nil {
		return err
	}
	reviewCounts := map[string]int{}
	for _, order := range reviewableOrders {
		samples := reviewSamples[order.Category]
		if err := createReview(ctx, app, order, samples[reviewCounts[order.Category]%len(samples)]); err != nil {
			return err
		}
		reviewCounts[order.Category]++
	}
	return nil
}

func createReview(ctx context.Context, app *devapp.App, order reviewableOrder, sample reviewSample) error {
	app.Clock.Set(order.WindowEnd.Add(time.Hour))
	input := reviews.Input{OrderID: order.ID, CustomerID: order.CustomerID, StarCount: sample.starCount, Body: sample.body}
	if sample.artwork != "" {
		photoID, err := app.StoreArtwork(ctx, order.CustomerID, sample.artwork)
		if err != nil {
			return err
		}
		input.PhotoID = &photoID
	}
	review, err := app.Reviews.PublishReview(ctx, input)
	if err != nil || sample.reply == "" {
		return err
	}
	app.Clock.Advance(12 * time.Hour)
	_, err = app.Reviews.ReplyToReview(ctx, review.PartnerID, review.ID, sample.reply)
	return err
}
