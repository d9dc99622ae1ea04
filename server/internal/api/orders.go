package api

import (
	"context"

	"katouri/server/internal/orders"
)

func (h *Handlers) ReserveBasket(ctx context.Context, request ReserveBasketRequestObject) (ReserveBasketResponseObject, error) {
	order, err := h.Orders.ReserveBasket(ctx, orders.Reservation{
		CustomerID: getSession(ctx).UserID,
		BasketID:   request.Body.BasketID,
		Quantity:   request.Body.Quantity,
	})
	if err != nil {
		return nil, err
	}
	return ReserveBasket201JSONResponse(h.toOrder(ctx, order)), nil
}

func (h *Handlers) ListOrders(ctx context.Context, request ListOrdersRequestObject) (ListOrdersResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	filter := orders.ListFilter{Area: (*orders.Area)(request.Params.Area), IsActive: request.Params.Scope == ListScopeActive}
	page, err := h.Orders.ListCustomerOrders(ctx, getSession(ctx).UserID, filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListOrders200JSONResponse{Items: h.toOrders(ctx, page.Items), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) GetOrder(ctx context.Context, request GetOrderRequestObject) (GetOrderResponseObject, error) {
	order, err := h.Orders.GetOrder(ctx, getSession(ctx).UserID, request.OrderID)
	if err != nil {
		return nil, err
	}
	return GetOrder200JSONResponse(h.toOrder(ctx, order)), nil
}

func (h *Handlers) CancelOrder(ctx context.Context, request CancelOrderRequestObject) (CancelOrderResponseObject, error) {
	order, err := h.Orders.CancelOrder(ctx, getSession(ctx).UserID, request.OrderID)
	if err != nil {
		return nil, err
	}
	return CancelOrder200JSONResponse(h.toOrder(ctx, order)), nil
}

func (h *Handlers) PayOrder(ctx context.Context, request PayOrderRequestObject) (PayOrderResponseObject, error) {
	result, err := h.Orders.PayOrder(ctx, orders.Payment{
		CustomerID:         getSession(ctx).UserID,
		OrderID:            request.Body.OrderID,
		PaymentToken:       request.Body.PaymentToken,
		ExpectedTotalCents: request.Body.ExpectedTotalCents,
	})
	if err != nil {
		return nil, err
	}
	order := h.toOrder(ctx, result.Order)
	if result.Failure != nil {
		return PayOrder200JSONResponse{Status: PaymentStatusFailed, FailureCode: (*PaymentFailureCode)(result.Failure), Order: order}, nil
	}
	return PayOrder200JSONResponse{Status: PaymentStatusPaid, PickupCode: order.PickupCode, Order: order}, nil
}

func (h *Handlers) ValidatePickup(ctx context.Context, request ValidatePickupRequestObject) (ValidatePickupResponseObject, error) {
	order, err := h.Orders.ValidatePickup(ctx, getPartner(ctx).ID, request.Body.PickupCode)
	if err != nil {
		return nil, err
	}
	return ValidatePickup200JSONResponse(h.toOrder(ctx, order)), nil
}
