package orders

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

const (
	// pendingPaymentGracePeriod is how long a pending attempt delays the expiry of its order.
	pendingPaymentGracePeriod = 2 * time.Minute
	// noShowGracePeriod is how long after the slot a surplus order can still be collected.
	noShowGracePeriod = 30 * time.Minute
)

var expiryTermination = termination{actor: ActorSystem, reason: ReasonPaymentExpired, shouldRestock: true}

func (o Order) isExpired(now time.Time) bool {
	if o.ExpiresAt == nil {
		return false
	}
	if !o.IsPaymentPending {
		return !now.Before(*o.ExpiresAt)
	}
	// The window that a farm order is being charged for can end before the order's deadline.
	now = now.Add(-pendingPaymentGracePeriod)
	return !now.Before(*o.ExpiresAt) || !now.Before(*o.WindowEnd)
}

func (o Order) isPickupOverdue(now time.Time) bool {
	return o.Area == AreaSurplus && o.Status == StatusPaid && now.After(o.WindowEnd.Add(noShowGracePeriod))
}

// ExpireUnpaidOrders cancels the orders that are past their payment deadline, and returns their stock.
// It declines the farm requests that are past their answer deadline.
func (s *Service) ExpireUnpaidOrders(ctx context.Context) error {
	return s.processDueOrders(ctx, s.expireOrder, `expires_at <= $1`, s.Clock.Now())
}

func (s *Service) expireOrder(ctx context.Context, orderID uuid.UUID) error {
	return database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		order, err := lockOrderWithBasket(ctx, tx, orderID)
		if err != nil || !order.isExpired(s.Clock.Now()) {
			return err
		}
		if order.Status == StatusRequested {
			return s.applyTransition(ctx, tx, &order, transition{status: StatusDeclined, actor: ActorSystem, reason: new(ReasonNoAnswer)})
		}
		return s.closeOrder(ctx, tx, &order, expiryTermination)
	})
}

// MarkNoShows closes the paid surplus orders that nobody collected. They are not refunded.
func (s *Service) MarkNoShows(ctx context.Context) error {
	return s.processDueOrders(ctx, s.markNoShow,
		`status = 'paid' AND area = 'surplus' AND window_end < $1`, s.Clock.Now().Add(-noShowGracePeriod))
}

func (s *Service) markNoShow(ctx context.Context, orderID uuid.UUID) error {
	return database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		order, err := lockOrder(ctx, tx, orderID)
		if err != nil || !order.isPickupOverdue(s.Clock.Now()) {
			return err
		}
		return s.applyTransition(ctx, tx, &order, transition{status: StatusNoShow, actor: ActorSystem})
	})
}

// processDueOrders selects candidates without locks, so process must check the deadline again under
// its own. One order's failure does not stop the others.
func (s *Service) processDueOrders(ctx context.Context, process func(context.Context, uuid.UUID) error, condition string, deadline time.Time) error {
	orderIDs, err := database.QueryValues[uuid.UUID](ctx, s.Pool, `SELECT id FROM orders WHERE `+condition, deadline)
	if err != nil {
		return fmt.Errorf("list due orders: %w", err)
	}
	var failures []error
	for _, orderID := range orderIDs {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		if err := process(ctx, orderID); err != nil {
			failures = append(failures, fmt.Errorf("process order %s: %w", orderID, err))
		}
	}
	return errors.Join(failures...)
}
