package api

import "context"

func (h *Handlers) GetCustomerImpact(ctx context.Context, _ GetCustomerImpactRequestObject) (GetCustomerImpactResponseObject, error) {
	impact, err := h.Orders.GetCustomerImpact(ctx, getSession(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return GetCustomerImpact200JSONResponse(impact), nil
}

func (h *Handlers) GetShopImpact(ctx context.Context, _ GetShopImpactRequestObject) (GetShopImpactResponseObject, error) {
	impact, err := h.Orders.GetShopImpact(ctx, getPartner(ctx).ID)
	if err != nil {
		return nil, err
	}
	return GetShopImpact200JSONResponse(impact), nil
}
