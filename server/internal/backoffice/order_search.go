package backoffice

import (
	"katouri/server/internal/accounts"
	"katouri/server/internal/partners"
)

func buildOrderSearchForm(r *request) searchForm {
	return searchForm{ordersPath + "/search", "Reçu, client ou partenaire", r.getSearchText()}
}

// searchOrders opens the order that the text refers to. Otherwise it lists the matching partners
// and users, whose pages list their orders.
func searchOrders(r *request) error {
	search := buildOrderSearchForm(r)
	if search.Text == "" {
		return r.redirectTo(ordersPath)
	}
	order, err := r.Orders.FindOrderByReference(r.Context, search.Text)
	if err != nil {
		return err
	}
	if order != nil {
		return r.redirectTo(ordersPath + "/" + order.ID.String())
	}
	partnerPage, err := r.Partners.ListBusinesses(r.Context, partners.BusinessFilter{SearchText: search.Text}, r.Page)
	if err != nil {
		return err
	}
	userPage, err := r.Accounts.ListRecords(r.Context, accounts.RecordFilter{SearchText: search.Text}, r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("order-search", pageData{"Search": search, "Partners": partnerPage, "Users": userPage})
}
