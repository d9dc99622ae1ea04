package orders

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
)

// ShopDashboard is a shop's current day. The counts are numbers of baskets.
type ShopDashboard struct {
	ToHandOverCount     int
	CollectedCount      int
	OnSaleCount         int
	Reservations        []Order
	RepublishSuggestion *catalog.ShopBasket
}

// dayReservationsCondition selects the orders of partner $1 whose slot overlaps the day from $2 to
// $3, and those of the previous evening that can still be collected.
const dayReservationsCondition = `
	partner_id = $1 AND paid_at IS NOT NULL AND status <> 'refunded' AND window_start < $3
	AND window_end > $2::timestamptz - interval '1 hour' AND (window_end > $2 OR status = 'paid')`

// GetShopDashboard returns the shop's reservations and stock for the current day in Cayenne.
func (s *Service) GetShopDashboard(ctx context.Context, shopID uuid.UUID) (dashboard ShopDashboard, err error) {
	dayStart := clock.GetDayStart(s.Clock.Now())
	dayEnd := dayStart.Add(clock.Day)
	err = s.Pool.QueryRow(ctx, `
		SELECT coalesce(sum(quantity) FILTER (WHERE status = 'paid'), 0),
			coalesce(sum(quantity) FILTER (WHERE status = 'collected'), 0)
		FROM orders WHERE`+dayReservationsCondition, shopID, dayStart, dayEnd).
		Scan(&dashboard.ToHandOverCount, &dashboard.CollectedCount)
	if err != nil {
		return ShopDashboard{}, fmt.Errorf("count reservations of shop %s: %w", shopID, err)
	}
	dashboard.Reservations, err = queryOrders(ctx, s.Pool, `WHERE`+dayReservationsCondition+`
		ORDER BY status <> 'paid', window_start, id LIMIT 100`, shopID, dayStart, dayEnd)
	if err != nil {
		return ShopDashboard{}, fmt.Errorf("list reservations of shop %s: %w", shopID, err)
	}
	if dashboard.OnSaleCount, err = s.Catalog.CountBasketsOnSale(ctx, shopID); err != nil {
		return ShopDashboard{}, err
	}
	dashboard.RepublishSuggestion, err = s.Catalog.FindRepublishSuggestion(ctx, shopID)
	return dashboard, err
}
