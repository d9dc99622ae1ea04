package backoffice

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
		{"Candidatures à examiner", "document-text-outline", applicationsPath, r.Partners.CountPendingApplications},
		{"Litiges à trancher", "alert-circle-outline", disputesPath, r.Disputes.CountOpenDisputes},
		{"Signalements à examiner", "flag-outline", reportsPath, r.Moderation.CountOpenReports},
		{"Points relais à approuver", "location-outline", relayPointsPath, r.Catalog.CountPendingRelayPoints},
		{"Versements à traiter", "wallet-outline", payoutsPath, r.Payouts.CountUnsentPayouts},
		{"Paiements en suspens", "card-outline", ordersPath + "?tab=unresolved", r.Orders.CountUnresolvedOrders},
		{"Commandes de ferme en retard", "leaf-outline", ordersPath + "?tab=overdue", r.Orders.CountOverdueFarmOrders},
		{"Paniers non retirés en 7 jours", "bag-handle-outline", ordersPath + "?tab=noShow", r.Orders.CountRecentNoShows},
	}
}
