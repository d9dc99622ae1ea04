package api

import "context"

func (h *Handlers) GetShopDashboard(ctx context.Context, _ GetShopDashboardRequestObject) (GetShopDashboardResponseObject, error) {
	dashboard, err := h.Orders.GetShopDashboard(ctx, getPartner(ctx).ID)
	if err != nil {
		return nil, err
	}
	overviews, err := h.Recurring.ListOverviews(ctx, getPartner(ctx).ID)
	if err != nil {
		return nil, err
	}
	response := GetShopDashboard200JSONResponse{
		ToHandOverCount:  dashboard.ToHandOverCount,
		CollectedCount:   dashboard.CollectedCount,
		OnSaleCount:      dashboard.OnSaleCount,
		Reservations:     h.toOrders(ctx, dashboard.Reservations),
		RecurringBaskets: mapSlice(overviews, h.toRecurringBasket),
	}
	if dashboard.RepublishSuggestion != nil {
		response.RepublishSuggestion = new(h.toShopBasket(*dashboard.RepublishSuggestion))
	}
	return response, nil
}
