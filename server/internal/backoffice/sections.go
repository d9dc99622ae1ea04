package backoffice

import (
	"katouri/server/internal/catalog"
	"katouri/server/internal/disputes"
	"katouri/server/internal/moderation"
	"katouri/server/internal/partners"
	"katouri/server/internal/payouts"
)

// sections is the navigation, in order.
var sections = []section{
	overviewSection,
	applicationSection,
	partnerSection,
	relayPointSection,
	orderSection,
	disputeSection,
	payoutSection,
	bankFileSection,
	reportSection,
	userSection,
	auditSection,
}

// listQueues returns the overview's tiles, in order.
func listQueues(r *request) []queue {
	return []queue{
		{"Candidatures à examiner", "document-text-outline", applicationsPath, partners.PendingApplications},
		{"Litiges à trancher", "alert-circle-outline", disputesPath, disputes.OpenDisputes},
		{"Signalements à examiner", "flag-outline", reportsPath, moderation.OpenReports},
		{"Points relais à approuver", "location-outline", relayPointsPath, catalog.PendingRelayPoints},
		{"Versements à traiter", "wallet-outline", payoutsPath, payouts.UnsentPayouts},
		{"Paiements en suspens", "card-outline", ordersPath + "?tab=unresolved", r.Orders.BuildUnresolvedOrderSet()},
		{"Commandes de ferme en retard", "leaf-outline", ordersPath + "?tab=overdue", r.Orders.BuildOverdueFarmOrderSet()},
		{"Paniers non retirés en 7 jours", "bag-handle-outline", ordersPath + "?tab=noShow", r.Orders.BuildRecentNoShowSet()},
	}
}
