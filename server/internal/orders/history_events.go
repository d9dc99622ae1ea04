package orders

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/payments"
)

const notificationBatchSize = 200

// historyEvent is one row of an order's history.
type historyEvent struct {
	OrderID uuid.UUID
	Status  Status
	Reason  Reason
	Actor   Actor
	// IsLatePayment is set if the charge was confirmed after the customer's request had timed out.
	IsLatePayment bool
}

// NotifyOrderEvents derives the notifications, the partners' mail and the receipt mail from the
// history, once per row. The transaction that changes an order therefore does none of that work.
func (s *Service) NotifyOrderEvents(ctx context.Context) error {
	if err := database.RunBatches(ctx, s.Pool, notificationBatchSize, claimHistoryEvents, s.notifyHistoryEvents); err != nil {
		return fmt.Errorf("notify order events: %w", err)
	}
	return nil
}

func claimHistoryEvents(ctx context.Context, tx *database.Tx, batchSize int) ([]historyEvent, error) {
	return database.QueryAll[historyEvent](ctx, tx, `
		WITH due AS MATERIALIZED (
			SELECT order_id, id FROM order_history WHERE NOT is_notified AND status <> 'held'
			ORDER BY id LIMIT $1 FOR NO KEY UPDATE SKIP LOCKED
		), claimed AS (
			UPDATE order_history SET is_notified = true
			WHERE order_id = ANY(ARRAY(SELECT order_id FROM due)) AND id = ANY(ARRAY(SELECT id FROM due))
			RETURNING *)
		SELECT order_id, status, coalesce(reason, '') AS reason, actor,
			status = 'paid' AND EXISTS (
				SELECT FROM payment_attempts AS attempts
				WHERE attempts.order_id = claimed.order_id AND attempts.status = 'succeeded'
					AND claimed.created_at - attempts.created_at >= $2) AS is_late_payment
		FROM claimed ORDER BY id`, batchSize, payments.StaleAttemptAge)
}

func (s *Service) notifyHistoryEvents(ctx context.Context, tx *database.Tx, events []historyEvent) error {
	var orderIDs, paidOrderIDs []uuid.UUID
	for _, event := range events {
		orderIDs = append(orderIDs, event.OrderID)
		if event.Status == StatusPaid {
			paidOrderIDs = append(paidOrderIDs, event.OrderID)
		}
	}
	ordersByID, err := readOrdersByID(ctx, tx, orderIDs)
	if err != nil {
		return err
	}
	var alerts []alert
	for _, event := range events {
		alerts = append(alerts, listAlerts(event, ordersByID[event.OrderID])...)
	}
	if err := s.storeAlerts(ctx, tx, alerts); err != nil || len(paidOrderIDs) == 0 {
		return err
	}
	return s.enqueueReceipts(ctx, tx, paidOrderIDs)
}

func readOrdersByID(ctx context.Context, db database.Querier, orderIDs []uuid.UUID) (map[uuid.UUID]Order, error) {
	orders, err := queryOrders(ctx, db, `WHERE orders.id = ANY($1)`, orderIDs)
	ordersByID := map[uuid.UUID]Order{}
	for _, order := range orders {
		ordersByID[order.ID] = order
	}
	return ordersByID, err
}
