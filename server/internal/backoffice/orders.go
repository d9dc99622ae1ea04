package backoffice

import (
	"katouri/server/internal/orders"
)

const ordersPath = "/admin/orders"

var orderSection = section{
	Path: ordersPath, Label: "Commandes", Icon: "receipt-outline",
	Routes: []route{
		newPageRoute("", listOrders),
		newPageRoute("/search", searchOrders),
		newPageRoute("/:id", showOrder),
		newFormRoute("/:id/complete", buildOrderCompletionForm),
		newFormRoute("/:id/refund", buildOrderRefundForm),
	},
	AuditLabels: auditLabels{
		orders.AuditActionComplete: "Commande marquée comme remise",
		orders.AuditActionRefund:   "Commande remboursée",
	},
	Labels: orderLabels,
	Badges: orderBadges,
}

var orderTabs = []option{
	{string(orders.ViewPaid), "Toutes"},
	{string(orders.ViewNoShow), "Non retirées"},
	{string(orders.ViewOverdue), "Ferme en retard"},
	{string(orders.ViewUnresolved), "Paiements en suspens"},
}

func listOrders(r *request) error {
	tabs := r.selectTab(orderTabs)
	page, err := r.Orders.ListOrdersInView(r.Context, orders.View(tabs.Selected), r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("orders", pageData{
		"Search": buildOrderSearchForm(r), "Tabs": tabs, "Orders": page.Items, "Pagination": r.buildPagination(page.NextCursor),
	})
}

func showOrder(r *request) error {
	record, err := r.Orders.GetOrderRecord(r.Context, r.ID)
	if err != nil {
		return err
	}
	return r.renderPage("order", pageData{"Order": record, "Now": r.Clock.Now()})
}

func listOrderFacts(order orders.Order) []fact {
	return []fact{
		{"Commande", order.Title},
		{"Client", order.CustomerName},
		{"Partenaire", order.PartnerName},
		{"Total payé", french.FormatPrice(order.TotalCents)},
	}
}

func buildOrderCompletionForm(r *request) (*form, error) {
	record, err := r.Orders.GetOrderRecord(r.Context, r.ID)
	var reason string
	return &form{
		Title:          "Marquer comme remise au client\u00a0?",
		Message:        "La commande entrera dans un prochain versement au partenaire. Cette action est définitive.",
		Facts:          listOrderFacts(record.Order),
		Fields:         []*field{newReasonField(&reason, "Noté dans le journal. Ni le client ni le partenaire ne le voient.")},
		SubmitLabel:    "Confirmer la remise",
		ReturnPath:     ordersPath + "/" + r.ID.String(),
		SuccessMessage: "La commande est marquée comme remise.",
		ErrorMessages:  map[string]string{"partner_deleted": "Ce partenaire a supprimé son compte et ne peut plus être payé."},
		Submit:         func() error { return r.Orders.CompleteOverdueOrder(r.Context, r.Administrator.ID, r.ID, reason) },
	}, err
}

func buildOrderRefundForm(r *request) (*form, error) {
	record, err := r.Orders.GetOrderRecord(r.Context, r.ID)
	var reason string
	return &form{
		Title:          "Rembourser la commande\u00a0?",
		Message:        "Le client récupère tout ce qu’il a payé et le partenaire ne reçoit rien. Cette action est définitive.",
		Facts:          listOrderFacts(record.Order),
		Fields:         []*field{newReasonField(&reason, "Le client le lit sur sa commande.")},
		SubmitLabel:    "Rembourser",
		IsDestructive:  true,
		ReturnPath:     ordersPath + "/" + r.ID.String(),
		SuccessMessage: "Le remboursement est enregistré.",
		Submit:         func() error { return r.Orders.RefundUncollectedOrder(r.Context, r.Administrator.ID, r.ID, reason) },
	}, err
}
