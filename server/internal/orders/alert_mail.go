package orders

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/mail"
)

type alertAddress struct {
	PartnerID  uuid.UUID
	AlertEmail string
	Language   string
}

func (s *Service) enqueueAlertMail(ctx context.Context, tx *database.Tx, alerts []alert) error {
	var partnerIDs []uuid.UUID
	for _, alert := range alerts {
		partnerIDs = append(partnerIDs, alert.order.PartnerID)
	}
	addresses, err := database.QueryAll[alertAddress](ctx, tx, `
		SELECT partners.id AS partner_id, alert_email, language
		FROM partners JOIN users ON users.id = user_id WHERE partners.id = ANY($1)`, partnerIDs)
	if err != nil {
		return fmt.Errorf("list alert addresses: %w", err)
	}
	var messages []mail.Message
	for _, alert := range alerts {
		index := slices.IndexFunc(addresses, func(address alertAddress) bool { return address.PartnerID == alert.order.PartnerID })
		messages = append(messages, alert.buildMail(addresses[index]))
	}
	return s.Mail.Enqueue(ctx, tx, messages...)
}

func (a alert) buildMail(address alertAddress) mail.Message {
	localizer := localization.New(address.Language)
	text := a.buildDraft().RenderText(localizer)
	return mail.Message{
		To:         address.AlertEmail,
		Language:   address.Language,
		Subject:    text.Title,
		Paragraphs: []string{text.Body},
		Rows:       a.order.buildLineRows(localizer),
		Footnotes:  []string{localizer.Translate("notifications.partner.mailFootnote", localization.Data{"PartnerName": a.order.PartnerName})},
	}
}
