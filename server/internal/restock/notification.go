package restock

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/notifications"
	"katouri/server/internal/realtime"
)

type restockedBasket struct {
	ID            uuid.UUID
	Title         string
	PartnerName   string
	SlotStart     time.Time
	SlotEnd       time.Time
	SubscriberIDs []uuid.UUID
}

// NotifySubscribers notifies the subscribers of every basket that is on sale. It reads the stock
// itself, so the operations that change stock run no statement for it. An alert is removed in the
// transaction that stores its notification, so that is stored exactly once.
func (s *Service) NotifySubscribers(ctx context.Context) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		baskets, err := claimDueAlerts(ctx, tx, s.Clock.Now())
		if err != nil {
			return err
		}
		var drafts []notifications.Draft
		for _, basket := range baskets {
			drafts = append(drafts, basket.buildDraft())
			// Unlike the notification, the event also reaches a user who has muted the kind.
			event := realtime.Event{Type: "basket.restocked", Data: map[string]uuid.UUID{"basketId": basket.ID}}
			s.Publisher.PublishAfterCommit(tx, event, basket.SubscriberIDs...)
		}
		return s.Notifications.NotifyUsers(ctx, tx, drafts...)
	})
	if err != nil {
		return fmt.Errorf("notify restock subscribers: %w", err)
	}
	return nil
}

func claimDueAlerts(ctx context.Context, tx *database.Tx, now time.Time) ([]restockedBasket, error) {
	return database.QueryAll[restockedBasket](ctx, tx, `
		WITH due AS (
			SELECT baskets.id, title, partners.name AS partner_name, slot_start, slot_end, restock_alerts.user_id
			FROM restock_alerts JOIN baskets ON baskets.id = basket_id JOIN partners ON partners.id = partner_id
			WHERE baskets.status = 'published' AND slot_end > $1 AND partners.status = 'approved'
			FOR UPDATE OF restock_alerts SKIP LOCKED),
		claimed AS (DELETE FROM restock_alerts WHERE (basket_id, user_id) IN (SELECT id, user_id FROM due))
		SELECT id, title, partner_name, slot_start, slot_end, array_agg(user_id) AS subscriber_ids
		FROM due GROUP BY id, title, partner_name, slot_start, slot_end`, now)
}

func (b restockedBasket) buildDraft() notifications.Draft {
	return notifications.Draft{
		RecipientIDs: b.SubscriberIDs,
		Kind:         notifications.KindRestock,
		MessageID:    "restock",
		Target:       notifications.Target{Path: "/baskets/" + b.ID.String()},
		BuildData: func(localizer localization.Localizer) localization.Data {
			return localization.Data{
				"Title":       b.Title,
				"PartnerName": b.PartnerName,
				"Window":      localizer.FormatWindow(b.SlotStart, b.SlotEnd),
			}
		},
	}
}
