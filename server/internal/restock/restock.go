// Package restock tells customers that a sold-out basket is on sale again.
package restock

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/notifications"
	"katouri/server/internal/realtime"
)

// Service provides the restock alert operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Catalog       *catalog.Service
	Notifications *notifications.Service
	Publisher     *realtime.Publisher
}

// AddAlert subscribes a user to a live basket. Repeating it changes nothing. If the stock has
// returned since the user's page was loaded, the next run of NotifySubscribers says so.
func (s *Service) AddAlert(ctx context.Context, userID, basketID uuid.UUID) error {
	basket, err := s.Catalog.GetBasket(ctx, basketID)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	if err := basket.RequireLive(now); err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx,
		`INSERT INTO restock_alerts (basket_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		basketID, userID, now)
	if err != nil {
		return fmt.Errorf("add restock alert of user %s for basket %s: %w", userID, basketID, err)
	}
	return nil
}

// RemoveAlert unsubscribes a user. Repeating it changes nothing.
func (s *Service) RemoveAlert(ctx context.Context, userID, basketID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM restock_alerts WHERE basket_id = $1 AND user_id = $2`, basketID, userID); err != nil {
		return fmt.Errorf("remove restock alert of user %s for basket %s: %w", userID, basketID, err)
	}
	return nil
}

// ListBasketIDs returns the baskets that a user is subscribed to.
func (s *Service) ListBasketIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	basketIDs, err := database.QueryValues[uuid.UUID](ctx, s.Pool,
		`SELECT basket_id FROM restock_alerts WHERE user_id = $1 ORDER BY basket_id`, userID)
	if err != nil {
		return nil, fmt.Errorf("list restock alerts of user %s: %w", userID, err)
	}
	return basketIDs, nil
}

// DeleteExpiredAlerts removes the alerts of baskets whose slot has ended.
func (s *Service) DeleteExpiredAlerts(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		DELETE FROM restock_alerts WHERE (SELECT slot_end FROM baskets WHERE id = basket_id) <= $1`, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("delete expired restock alerts: %w", err)
	}
	return nil
}
