package chat

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/notifications"
)

// notifyRecipient tells the other party about a text. Order cards are notified as order events.
func (s *Service) notifyRecipient(ctx context.Context, tx *database.Tx, parties parties, input MessageInput) error {
	recipientID, senderName := parties.CustomerID, parties.PartnerName
	if input.SenderID == parties.CustomerID {
		recipientID, senderName = parties.PartnerUserID, parties.CustomerName
	}
	return s.notifications.NotifyUsers(ctx, tx, notifications.Draft{
		RecipientIDs: []uuid.UUID{recipientID},
		QuotedUserID: &input.SenderID,
		Kind:         notifications.KindMessage,
		MessageID:    "notifications.message",
		Target:       notifications.NewConversationTarget(input.ConversationID),
		BuildData: func(localization.Localizer) localization.Data {
			return localization.Data{"SenderName": senderName, "Body": input.Body}
		},
	})
}
