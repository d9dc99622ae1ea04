package payouts

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/notifications"
)

// notifyPartners announces each payout's current status.
func (s *Service) notifyPartners(ctx context.Context, tx *database.Tx, payouts ...Payout) error {
	var drafts []notifications.Draft
	for _, payout := range payouts {
		if payout.IsPartnerDeleted {
			continue
		}
		drafts = append(drafts, notifications.Draft{
			RecipientIDs: []uuid.UUID{payout.PartnerUserID},
			Kind:         notifications.KindPayout,
			MessageID:    "payouts." + string(payout.Status),
			BuildData:    payout.buildMessageData,
			Target:       notifications.Target{Path: "/pro/payouts/" + payout.ID.String()},
		})
	}
	return s.Notifications.NotifyUsers(ctx, tx, drafts...)
}

func (p Payout) buildMessageData(localizer localization.Localizer) localization.Data {
	return localization.Data{
		"Amount":   localizer.FormatPrice(p.AmountCents),
		"FirstDay": localizer.FormatDate(p.PeriodStart),
		"Account":  p.MaskedIBAN,
		"Reason":   p.FailureReason,
	}
}
