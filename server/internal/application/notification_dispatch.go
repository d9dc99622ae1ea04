package application

import (
	"context"
	"errors"
	"time"
)

// dispatchInterval is the pause between two requested runs. Under load, their work forms a batch.
const dispatchInterval = 200 * time.Millisecond

func (a *Application) getNotificationJob() Job {
	return Job{"send-notifications", "@every 5s", func(ctx context.Context) error {
		return errors.Join(
			a.Orders.NotifyOrderEvents(ctx),
			a.Favourites.NotifyFollowers(ctx),
			a.Restock.NotifySubscribers(ctx),
			a.Notifications.SendQueuedNotifications(ctx),
		)
	}}
}

// runRequestedDispatches calls runDispatch right after a commit has queued notification work, until
// ctx ends. The schedule covers retries, and the work of a server that stopped.
func (a *Application) runRequestedDispatches(ctx context.Context, runDispatch func()) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-a.Notifications.GetDispatchRequests():
			runDispatch()
			time.Sleep(dispatchInterval)
		}
	}
}
