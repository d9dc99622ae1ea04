package partners

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/mail"
	"katouri/server/internal/notifications"
	"katouri/server/internal/realtime"
)

// UserUpdatedEvent makes the app reload the user and their business.
var UserUpdatedEvent = realtime.Event{Type: "user.updated", Data: struct{}{}}

// NotifyOwner announces a change to a business by socket, notification and mail. messageID names the
// texts "<messageID>.title", ".body" and ".footnote", which can use {{.Name}} and {{.Detail}}.
func (s *Service) NotifyOwner(ctx context.Context, tx *database.Tx, business Business, messageID, detail string) error {
	data := localization.Data{"Name": business.Name, "Detail": detail}
	if err := s.enqueueOwnerMail(ctx, tx, business, messageID, data); err != nil {
		return err
	}
	s.Publisher.PublishAfterCommit(tx, UserUpdatedEvent, business.UserID)
	return s.Notifications.NotifyUsers(ctx, tx, notifications.Draft{
		RecipientIDs: []uuid.UUID{business.UserID},
		Kind:         notifications.KindPartnerAccount,
		MessageID:    messageID,
		BuildData:    func(localization.Localizer) localization.Data { return data },
		Target:       notifications.Target{Path: "/account/partner"},
	})
}

// enqueueOwnerMail also writes to the account's address, because a session alone can change AlertEmail.
func (s *Service) enqueueOwnerMail(ctx context.Context, tx *database.Tx, business Business, messageID string, data localization.Data) error {
	addresses := []string{business.AlertEmail}
	if business.OwnerEmail != nil && *business.OwnerEmail != business.AlertEmail {
		addresses = append(addresses, *business.OwnerEmail)
	}
	localizer := localization.New(business.OwnerLanguage)
	for _, address := range addresses {
		err := s.Mail.Enqueue(ctx, tx, mail.Message{
			To:         address,
			Language:   business.OwnerLanguage,
			Subject:    localizer.Translate(messageID+".title", data),
			Paragraphs: []string{localizer.Translate(messageID+".body", data)},
			Footnotes:  []string{localizer.Translate(messageID+".footnote", data)},
		})
		if err != nil {
			return err
		}
	}
	return nil
}
