package api

import "context"

func (h *Handlers) GetRestockAlertIndex(ctx context.Context, _ GetRestockAlertIndexRequestObject) (GetRestockAlertIndexResponseObject, error) {
	basketIDs, err := h.Restock.ListBasketIDs(ctx, getSession(ctx).UserID)
	return GetRestockAlertIndex200JSONResponse{BasketIDs: basketIDs}, err
}

func (h *Handlers) AddRestockAlert(ctx context.Context, request AddRestockAlertRequestObject) (AddRestockAlertResponseObject, error) {
	return AddRestockAlert204Response{}, h.Restock.AddAlert(ctx, getSession(ctx).UserID, request.BasketID)
}

func (h *Handlers) RemoveRestockAlert(ctx context.Context, request RemoveRestockAlertRequestObject) (RemoveRestockAlertResponseObject, error) {
	return RemoveRestockAlert204Response{}, h.Restock.RemoveAlert(ctx, getSession(ctx).UserID, request.BasketID)
}
