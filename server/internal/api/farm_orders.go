package api

import (
	"context"

	"katouri/server/internal/catalog"
	"katouri/server/internal/orders"
)

func (h *Handlers) RequestFarmOrder(ctx context.Context, request RequestFarmOrderRequestObject) (RequestFarmOrderResponseObject, error) {
	order, err := h.Orders.RequestFarmOrder(ctx, orders.FarmRequest{
		CustomerID: getSession(ctx).UserID,
		ClientID:   request.Body.ClientID,
		FarmID:     request.Body.FarmID,
		Lines:      mapSlice(request.Body.Lines, func(line FarmRequestLine) orders.ProductQuantity { return orders.ProductQuantity(line) }),
	})
	if err != nil {
		return nil, err
	}
	return RequestFarmOrder201JSONResponse(h.toOrder(ctx, order)), nil
}

func (h *Handlers) ChooseHandover(ctx context.Context, request ChooseHandoverRequestObject) (ChooseHandoverResponseObject, error) {
	order, err := h.Orders.ChooseHandover(ctx, getSession(ctx).UserID, request.OrderID, orders.HandoverChoice{
		OptionID: request.Body.OptionID,
		Delivery: orders.Delivery(getValueOrZero(request.Body.Delivery)),
	})
	if err != nil {
		return nil, err
	}
	return ChooseHandover200JSONResponse(h.toOrder(ctx, order)), nil
}

func (h *Handlers) GetFarmDashboard(ctx context.Context, _ GetFarmDashboardRequestObject) (GetFarmDashboardResponseObject, error) {
	dashboard, err := h.Orders.GetFarmDashboard(ctx, getPartner(ctx).ID)
	if err != nil {
		return nil, err
	}
	return GetFarmDashboard200JSONResponse{
		ToAnswerCount:        dashboard.ToAnswerCount,
		AwaitingPaymentCount: dashboard.AwaitingPaymentCount,
		ToHandOverCount:      dashboard.ToHandOverCount,
		Requests:             h.toOrders(ctx, dashboard.Requests),
		Handovers:            h.toOrders(ctx, dashboard.Handovers),
	}, nil
}

func (h *Handlers) ListFarmOrders(ctx context.Context, request ListFarmOrdersRequestObject) (ListFarmOrdersResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Orders.ListFarmOrders(ctx, getPartner(ctx).ID, orders.FarmStage(request.Params.Stage), pageRequest)
	if err != nil {
		return nil, err
	}
	return ListFarmOrders200JSONResponse{Items: h.toOrders(ctx, page.Items), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) GetHandoverProposal(ctx context.Context, request GetHandoverProposalRequestObject) (GetHandoverProposalResponseObject, error) {
	offers, err := h.Orders.ProposeHandoverOffers(ctx, getPartner(ctx), request.OrderID)
	if err != nil {
		return nil, err
	}
	return GetHandoverProposal200JSONResponse(toHandoverProposal(orders.HandoverProposal{OrderID: request.OrderID, Offers: offers})), nil
}

func (h *Handlers) ListHandoverProposals(ctx context.Context, request ListHandoverProposalsRequestObject) (ListHandoverProposalsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Orders.ListHandoverProposals(ctx, getPartner(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return ListHandoverProposals200JSONResponse{Items: mapSlice(page.Items, toHandoverProposal), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) AnswerFarmRequest(ctx context.Context, request AnswerFarmRequestRequestObject) (AnswerFarmRequestResponseObject, error) {
	order, err := h.Orders.AnswerFarmRequest(ctx, getPartner(ctx), request.OrderID, orders.FarmAnswer{
		ClientID: request.Body.ClientID,
		Lines:    mapSlice(request.Body.Lines, func(line FarmAnswerLine) orders.ProductQuantity { return orders.ProductQuantity(line) }),
		Offers: mapSlice(request.Body.Offers, func(offer HandoverOfferInput) orders.OptionWindow {
			return orders.OptionWindow{OptionID: offer.OptionID, Window: catalog.TimeWindow{Start: offer.Window.Start, End: offer.Window.End}}
		}),
	})
	if err != nil {
		return nil, err
	}
	return AnswerFarmRequest200JSONResponse(h.toOrder(ctx, order)), nil
}

func (h *Handlers) CompleteFarmOrder(ctx context.Context, request CompleteFarmOrderRequestObject) (CompleteFarmOrderResponseObject, error) {
	order, err := h.Orders.CompleteFarmOrder(ctx, getPartner(ctx).ID, request.OrderID, request.Body.ClientID)
	if err != nil {
		return nil, err
	}
	return CompleteFarmOrder200JSONResponse(h.toOrder(ctx, order)), nil
}

func (h *Handlers) CancelFarmOrder(ctx context.Context, request CancelFarmOrderRequestObject) (CancelFarmOrderResponseObject, error) {
	order, err := h.Orders.CancelFarmOrder(ctx, getPartner(ctx).ID, request.OrderID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return CancelFarmOrder200JSONResponse(h.toOrder(ctx, order)), nil
}
