package moderation

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/notifications"
	"katouri/server/internal/recurring"
)

// removeBasket also pauses the recurring basket that would publish the same content again. The pause
// comes first: it waits for a publication in progress, whose basket is then among the copies.
func (s *Service) removeBasket(ctx context.Context, tx *database.Tx, report Report) error {
	isRecurring, err := recurring.PauseSourceOfBasket(ctx, tx, report.TargetID)
	if err != nil {
		return err
	}
	if err := s.Orders.RemoveBasket(ctx, tx, report.TargetID); err != nil || !isRecurring {
		return err
	}
	if err := s.removeLiveCopies(ctx, tx, report.TargetID); err != nil {
		return err
	}
	return s.Notifications.NotifyUsers(ctx, tx, notifications.Draft{
		RecipientIDs: []uuid.UUID{report.AuthorID},
		Kind:         notifications.KindModeration,
		MessageID:    "moderation.paused",
		Target:       notifications.Target{Path: "/pro/recurring-baskets"},
		BuildData:    func(localization.Localizer) localization.Data { return nil },
	})
}

// removeLiveCopies covers the baskets that were published between the report and the decision.
func (s *Service) removeLiveCopies(ctx context.Context, tx *database.Tx, basketID uuid.UUID) error {
	copyIDs, err := recurring.ListLiveCopyIDs(ctx, tx, basketID)
	if err != nil {
		return err
	}
	for _, copyID := range copyIDs {
		if err := s.Orders.RemoveBasket(ctx, tx, copyID); err != nil {
			return err
		}
	}
	return nil
}
