package orders

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/notifications"
)

// alert is a notification to one party of an order. A partner also receives it by mail.
type alert struct {
	alertType
	recipient Actor
	order     Order
}

func (s *Service) storeAlerts(ctx context.Context, tx *database.Tx, alerts []alert) error {
	var drafts []notifications.Draft
	var partnerAlerts []alert
	for _, alert := range alerts {
		drafts = append(drafts, alert.buildDraft())
		if alert.recipient == ActorPartner {
			partnerAlerts = append(partnerAlerts, alert)
		}
	}
	if err := s.Notifications.NotifyUsers(ctx, tx, drafts...); err != nil || len(partnerAlerts) == 0 {
		return err
	}
	return s.enqueueAlertMail(ctx, tx, partnerAlerts)
}

func (a alert) buildDraft() notifications.Draft {
	recipientID := a.order.CustomerID
	if a.recipient == ActorPartner {
		recipientID = a.order.PartnerUserID
	}
	return notifications.Draft{
		RecipientIDs: []uuid.UUID{recipientID},
		QuotedUserID: &a.order.CustomerID,
		Kind:         a.kind,
		MessageID:    fmt.Sprintf("notifications.%s.%s", a.recipient, a.name),
		BuildData:    a.order.buildAlertData,
		Target:       a.getTarget(),
	}
}

// getTarget opens a farm order in its conversation, except when the customer needs its code.
func (a alert) getTarget() notifications.Target {
	switch {
	case a.order.Area == AreaFarm && a.kind != notifications.KindRelayDropOff:
		target := notifications.NewConversationTarget(a.order.Farm.ConversationID)
		target.Path += "?orderId=" + a.order.ID.String()
		return target
	case a.recipient == ActorPartner:
		return notifications.Target{Path: "/pro"}
	default:
		return notifications.Target{Path: "/orders/" + a.order.ID.String()}
	}
}

// buildAlertData must never hold the pickup code: a lock screen shows the text, and partners read it.
func (o Order) buildAlertData(localizer localization.Localizer) localization.Data {
	data := localization.Data{
		"CustomerName": o.CustomerName,
		"PartnerName":  o.PartnerName,
		"Items":        o.Title,
		"Total":        localizer.FormatPrice(o.TotalCents),
		"Note":         o.StatusNote,
	}
	if o.Area == AreaSurplus {
		data["Items"] = fmt.Sprintf("%d × %s", o.Quantity, o.Title)
	}
	if o.WindowStart != nil {
		data["Window"] = localizer.FormatWindow(*o.WindowStart, *o.WindowEnd)
	}
	if offer := o.FindChosenOffer(); offer != nil {
		data["RelayName"] = offer.RelayName
	}
	return data
}
