package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/notifications"
)

// answerReminderLeadTime is how long before a request is declined its farmer is reminded.
const answerReminderLeadTime = 24 * time.Hour

var answerReminder = alertType{notifications.KindRequestReminder, "reminder"}

// RemindFarmers alerts the farmer of each request that has waited 24 hours for an answer, once.
func (s *Service) RemindFarmers(ctx context.Context) error {
	if err := database.RunBatches(ctx, s.Pool, notificationBatchSize, s.claimWaitingRequests, s.storeReminders); err != nil {
		return fmt.Errorf("remind farmers: %w", err)
	}
	return nil
}

func (s *Service) claimWaitingRequests(ctx context.Context, tx *database.Tx, batchSize int) ([]uuid.UUID, error) {
	now := s.Clock.Now()
	return database.QueryValues[uuid.UUID](ctx, tx, `
		UPDATE orders SET is_farmer_reminded = true WHERE id = ANY(ARRAY(
			SELECT id FROM orders
			WHERE status = 'requested' AND NOT is_farmer_reminded AND expires_at > $1 AND expires_at <= $2
			LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED))
		RETURNING id`, now, now.Add(answerReminderLeadTime), batchSize)
}

func (s *Service) storeReminders(ctx context.Context, tx *database.Tx, orderIDs []uuid.UUID) error {
	ordersByID, err := readOrdersByID(ctx, tx, orderIDs)
	if err != nil {
		return err
	}
	var alerts []alert
	for _, orderID := range orderIDs {
		alerts = append(alerts, alert{alertType: answerReminder, recipient: ActorPartner, order: ordersByID[orderID]})
	}
	return s.storeAlerts(ctx, tx, alerts)
}
