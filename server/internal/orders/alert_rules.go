package orders

import (
	"katouri/server/internal/catalog"
	"katouri/server/internal/notifications"
)

// alertType is one thing that a party is told about an order. Its texts are the localization
// messages "notifications.<party>.<name>".
type alertType struct {
	kind notifications.Kind
	name string
}

func listAlerts(event historyEvent, order Order) (alerts []alert) {
	if event.Reason == ReasonDisputeRefund {
		return nil // The decision of the dispute notifies both parties.
	}
	if selected := selectCustomerAlert(event, order); selected != nil {
		alerts = append(alerts, alert{alertType: *selected, recipient: ActorCustomer, order: order})
	}
	if selected := selectPartnerAlert(event, order); selected != nil {
		alerts = append(alerts, alert{alertType: *selected, recipient: ActorPartner, order: order})
	}
	return alerts
}

// selectCustomerAlert returns nil for what the customer has just done, unless money comes back.
func selectCustomerAlert(event historyEvent, order Order) *alertType {
	switch {
	case event.Status == StatusRefunded:
		return &alertType{notifications.KindRefund, "refunded"}
	case event.IsLatePayment:
		return &alertType{notifications.KindPayment, "paid"}
	case event.Actor == ActorCustomer:
		return nil
	case event.Reason == ReasonNoAnswer:
		return &alertType{notifications.KindFarmAnswer, "noAnswer"}
	case event.Status == StatusAccepted, event.Status == StatusPartial, event.Status == StatusDeclined:
		return &alertType{notifications.KindFarmAnswer, string(event.Status)}
	case event.Reason == ReasonPaymentExpired && order.Area == AreaSurplus:
		return nil // Checkout counts the hold down.
	case event.Reason == ReasonPaymentExpired:
		return &alertType{notifications.KindCancellation, "expired"}
	case event.Status == StatusCancelled:
		return &alertType{notifications.KindCancellation, "cancelled"}
	case event.Status == StatusHandedOver && order.FindChosenOffer().Mode == catalog.HandoverRelay:
		return &alertType{notifications.KindRelayDropOff, "droppedOff"}
	default:
		return nil
	}
}

// selectPartnerAlert returns nil for what the partner has done, and for holds, which no shop prepares.
func selectPartnerAlert(event historyEvent, order Order) *alertType {
	switch {
	case event.Actor == ActorPartner, order.Area == AreaSurplus && order.PaidAt == nil:
		return nil
	case event.Status == StatusRequested:
		return &alertType{notifications.KindFarmRequest, "requested"}
	case event.Status == StatusPaid:
		return &alertType{notifications.KindPayment, "paid"}
	case event.Status == StatusRefunded && order.PaidAt != nil:
		return &alertType{notifications.KindCancellation, "refunded"}
	case event.Status == StatusCancelled && event.Reason == ReasonPaymentExpired:
		return &alertType{notifications.KindCancellation, "expired"}
	case event.Status == StatusCancelled:
		return &alertType{notifications.KindCancellation, "cancelled"}
	default:
		return nil
	}
}
