package backoffice

// sections is the navigation, in order.
var sections = []section{
	overviewSection,
	applicationSection,
	orderSection,
	auditSection,
}

// listQueues returns the overview's tiles, in order.
func listQueues(r *request) []queue {
	return []queue{
		{"Candidatures à examiner", "document-text-outline", applicationsPath, r.Partners.CountPendingApplications},
		{"Paiements et remboursements en suspens", "card-outline", "/admin/orders?tab=unresolved", r.Orders.CountUnresolvedOrders},
		{"Commandes de ferme en retard", "leaf-outline", "/admin/orders?tab=overdue", r.Orders.CountOverdueFarmOrders},
		{"Paniers non retirés depuis 7 jours", "bag-handle-outline", "/admin/orders?tab=noShow", r.Orders.CountRecentNoShows},
	}
}
