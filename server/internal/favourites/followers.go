package favourites

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/catalog"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/notifications"
)

const publicationBatchSize = 10

// NotifyFollowers tells the followers of each shop about its newly published baskets. A publication
// is removed in the transaction that stores its notifications, so they are stored exactly once.
func (s *Service) NotifyFollowers(ctx context.Context) error {
	err := database.RunBatches(ctx, s.Pool, publicationBatchSize, catalog.ClaimPublications, s.notifyPublications)
	if err != nil {
		return fmt.Errorf("notify followers: %w", err)
	}
	return nil
}

func (s *Service) notifyPublications(ctx context.Context, tx *database.Tx, publications []catalog.Publication) error {
	var drafts []notifications.Draft
	for _, publication := range publications {
		if publication.GetStatusAt(s.Clock.Now()) != catalog.BasketPublished {
			continue
		}
		followerIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
			`SELECT user_id FROM favourites WHERE partner_id = $1 AND user_id <> $2 AND created_at <= $3`,
			publication.PartnerID, publication.PartnerUserID, publication.PublishedAt)
		if err != nil {
			return fmt.Errorf("list followers of partner %s: %w", publication.PartnerID, err)
		}
		drafts = append(drafts, buildBasketDraft(publication.Basket, followerIDs))
	}
	return s.Notifications.NotifyUsers(ctx, tx, drafts...)
}

func buildBasketDraft(basket catalog.Basket, followerIDs []uuid.UUID) notifications.Draft {
	return notifications.Draft{
		RecipientIDs: followerIDs,
		Kind:         notifications.KindNewBasket,
		MessageID:    "notifications.newBasket",
		Target:       notifications.Target{Path: "/baskets/" + basket.ID.String()},
		BuildData: func(localizer localization.Localizer) localization.Data {
			return localization.Data{
				"PartnerName":   basket.PartnerName,
				"Title":         basket.Title,
				"Price":         localizer.FormatPrice(basket.PriceCents),
				"OriginalValue": localizer.FormatPrice(basket.OriginalValueCents),
				"Window":        localizer.FormatWindow(basket.SlotStart, basket.SlotEnd),
			}
		},
	}
}
