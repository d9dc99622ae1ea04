package backoffice

import (
	"katouri/server/internal/catalog"
	"katouri/server/internal/orders"
	"katouri/server/internal/payments"
)

var orderBadges = map[any]badge{
	orders.StatusHeld:       {"Réservée", "hourglass-outline", toneWarning},
	orders.StatusRequested:  {"Demandée", "hourglass-outline", toneWarning},
	orders.StatusAccepted:   {"Acceptée", "card-outline", toneWarning},
	orders.StatusPartial:    {"Acceptée en partie", "card-outline", toneWarning},
	orders.StatusDeclined:   {"Refusée", "close-circle-outline", toneNeutral},
	orders.StatusPaid:       {"Payée", "time-outline", toneWarning},
	orders.StatusCollected:  {"Retirée", "checkmark-circle", toneSuccess},
	orders.StatusHandedOver: {"Remise", "checkmark-circle", toneSuccess},
	orders.StatusNoShow:     {"Non retirée", "alert-circle-outline", toneDanger},
	orders.StatusCancelled:  {"Annulée", "close-circle-outline", toneNeutral},
	orders.StatusRefunded:   {"Remboursée", "arrow-undo-outline", toneNeutral},

	payments.ChargePending:   {"En suspens", "hourglass-outline", toneWarning},
	payments.ChargeSucceeded: {"Débité", "checkmark-circle", toneSuccess},
	payments.ChargeFailed:    {"Échoué", "close-circle-outline", toneDanger},
}

var orderLabels = map[any]string{
	orders.AreaSurplus: "Invendus",
	orders.AreaFarm:    "Ferme",

	catalog.HandoverFarm:     "Retrait à la ferme",
	catalog.HandoverRelay:    "Point relais",
	catalog.HandoverDelivery: "Livraison",

	orders.ActorCustomer:      "Client",
	orders.ActorPartner:       "Partenaire",
	orders.ActorSystem:        "Automatique",
	orders.ActorAdministrator: "Administrateur",

	orders.ReasonCustomerCancelled:  "Annulation du client",
	orders.ReasonPartnerCancelled:   "Annulation du partenaire",
	orders.ReasonPaymentExpired:     "Délai de paiement dépassé",
	orders.ReasonOfferWithdrawn:     "Offre retirée de la vente",
	orders.ReasonNoAnswer:           "Sans réponse en 48\u00a0heures",
	orders.ReasonPartnerUnavailable: "Partenaire suspendu",
	orders.ReasonSupportRefund:      "Décision de Katouri",
	orders.ReasonDisputeRefund:      "Litige",
}
