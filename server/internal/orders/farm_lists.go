package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

// FarmStage names one of a farmer's order lists.
type FarmStage string

// The stages. StageCompleted also holds the orders that ended without a handover.
const (
	StageToAnswer        FarmStage = "toAnswer"
	StageAwaitingPayment FarmStage = "awaitingPayment"
	StageToHandOver      FarmStage = "toHandOver"
	StageCompleted       FarmStage = "completed"
)

const (
	toAnswerCondition        = `status = 'requested'`
	awaitingPaymentCondition = `status IN ('accepted', 'partial')`
	toHandOverCondition      = `area = 'farm' AND status = 'paid'`
	completedCondition       = `status IN ('handedOver', 'declined', 'cancelled', 'refunded')`
)

type farmList struct {
	condition    string
	sortColumn   string
	getSortTime  func(Order) time.Time
	isDescending bool
}

var farmLists = map[FarmStage]farmList{
	StageToAnswer:        {toAnswerCondition, "expires_at", func(o Order) time.Time { return *o.ExpiresAt }, false},
	StageAwaitingPayment: {awaitingPaymentCondition, "expires_at", func(o Order) time.Time { return *o.ExpiresAt }, false},
	StageToHandOver:      {toHandOverCondition, "window_start", func(o Order) time.Time { return *o.WindowStart }, false},
	StageCompleted:       {completedCondition, "status_changed_at", func(o Order) time.Time { return o.StatusChangedAt }, true},
}

// ListFarmOrders returns a farm's open orders, the most urgent first, or its completed ones, the latest first.
func (s *Service) ListFarmOrders(ctx context.Context, farmID uuid.UUID, stage FarmStage, page database.PageRequest) (database.Page[Order], error) {
	list := farmLists[stage]
	cursor, comparison, direction := page.After, ">", "ASC"
	if list.isDescending {
		cursor, comparison, direction = page.Before, "<", "DESC"
	}
	clauses := fmt.Sprintf(`WHERE partner_id = $1 AND %[1]s AND (%[2]s, id) %[3]s ($2, $3) ORDER BY %[2]s %[4]s, id %[4]s LIMIT $4`,
		list.condition, list.sortColumn, comparison, direction)
	orders, err := queryOrders(ctx, s.Pool, clauses, farmID, cursor.Time, cursor.ID, page.RowLimit)
	if err != nil {
		return database.Page[Order]{}, fmt.Errorf("list %s orders of farm %s: %w", stage, farmID, err)
	}
	return database.NewPage(orders, page, func(order Order) database.Cursor {
		return database.Cursor{Time: list.getSortTime(order), ID: order.ID}
	}), nil
}

// FarmDashboard is a farmer's current day. The counts are numbers of orders, whatever their day.
type FarmDashboard struct {
	ToAnswerCount        int
	AwaitingPaymentCount int
	ToHandOverCount      int
	// Requests are the three that expire first.
	Requests []Order
	// Handovers are those due today or overdue, then those done today.
	Handovers []Order
}

// GetFarmDashboard returns the farm's open requests and its handovers of the current day in Cayenne.
func (s *Service) GetFarmDashboard(ctx context.Context, farmID uuid.UUID) (dashboard FarmDashboard, err error) {
	const countOrders = `SELECT count(*) FROM orders WHERE partner_id = $1 AND `
	err = s.Pool.QueryRow(ctx, `SELECT (`+countOrders+toAnswerCondition+`), (`+countOrders+awaitingPaymentCondition+`),
		(`+countOrders+toHandOverCondition+`)`, farmID).
		Scan(&dashboard.ToAnswerCount, &dashboard.AwaitingPaymentCount, &dashboard.ToHandOverCount)
	if err != nil {
		return FarmDashboard{}, fmt.Errorf("count orders of farm %s: %w", farmID, err)
	}
	dashboard.Requests, err = queryOrders(ctx, s.Pool,
		`WHERE partner_id = $1 AND `+toAnswerCondition+` ORDER BY expires_at, id LIMIT 3`, farmID)
	if err != nil {
		return FarmDashboard{}, fmt.Errorf("list requests of farm %s: %w", farmID, err)
	}
	dayStart := clock.GetDayStart(s.Clock.Now())
	dashboard.Handovers, err = queryOrders(ctx, s.Pool, `
		WHERE partner_id = $1
			AND ((`+toHandOverCondition+` AND window_start < $3) OR (status = 'handedOver' AND status_changed_at >= $2))
		ORDER BY status <> 'paid', window_start, id LIMIT 100`, farmID, dayStart, dayStart.Add(clock.Day))
	if err != nil {
		return FarmDashboard{}, fmt.Errorf("list handovers of farm %s: %w", farmID, err)
	}
	return dashboard, nil
}
