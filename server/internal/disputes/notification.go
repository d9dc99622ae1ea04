package disputes

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/mail"
	"katouri/server/internal/notifications"
	"katouri/server/internal/partners"
)

// buildDraft uses the texts "disputes.<messageName>". They quote neither party, because a lock
// screen shows them.
func (d Dispute) buildDraft(recipientID uuid.UUID, messageName string, refundCents int) notifications.Draft {
	return notifications.Draft{
		RecipientIDs: []uuid.UUID{recipientID},
		QuotedUserID: &d.CustomerID,
		Kind:         notifications.KindDispute,
		MessageID:    "disputes." + messageName,
		Target:       notifications.Target{Path: "/disputes/" + d.OrderID.String()},
		BuildData: func(localizer localization.Localizer) localization.Data {
			return localization.Data{
				"CustomerName": d.CustomerName,
				"PartnerName":  d.PartnerName,
				"OrderTitle":   d.OrderTitle,
				"Amount":       localizer.FormatPrice(refundCents),
			}
		},
	}
}

// alertPartner also sends mail, because a closed app is notified late and the decision does not wait.
func (s *Service) alertPartner(ctx context.Context, tx *database.Tx, dispute Dispute) error {
	business, err := partners.GetBusiness(ctx, tx, dispute.PartnerID)
	if apperror.HasCode(err, apperror.NotFound) {
		return nil // The partner has deleted its account since the sale.
	}
	if err != nil {
		return err
	}
	draft := dispute.buildDraft(dispute.PartnerUserID, "partner.opened", 0)
	if err := s.Notifications.NotifyUsers(ctx, tx, draft); err != nil {
		return err
	}
	localizer := localization.New(business.OwnerLanguage)
	text := draft.RenderText(localizer)
	return s.Mail.Enqueue(ctx, tx, mail.Message{
		To:         business.AlertEmail,
		Language:   business.OwnerLanguage,
		Subject:    text.Title,
		Paragraphs: []string{text.Body},
		Footnotes:  []string{localizer.Translate("disputes.partner.opened.footnote", nil)},
	})
}
