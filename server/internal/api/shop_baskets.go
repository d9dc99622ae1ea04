package api

import (
	"context"

	"katouri/server/internal/catalog"
)

func (h *Handlers) ListShopBaskets(ctx context.Context, request ListShopBasketsRequestObject) (ListShopBasketsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Catalog.ListShopBaskets(ctx, getPartner(ctx).ID, request.Params.Scope == ListScopeActive, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListShopBaskets200JSONResponse{Items: mapSlice(page.Items, h.toShopBasket), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) GetShopBasket(ctx context.Context, request GetShopBasketRequestObject) (GetShopBasketResponseObject, error) {
	basket, err := h.Catalog.GetShopBasket(ctx, getPartner(ctx).ID, request.BasketID)
	if err != nil {
		return nil, err
	}
	return GetShopBasket200JSONResponse(h.toShopBasket(basket)), nil
}

func (h *Handlers) CreateBasket(ctx context.Context, request CreateBasketRequestObject) (CreateBasketResponseObject, error) {
	basket, err := h.Catalog.CreateBasket(ctx, getPartner(ctx), fromBasketInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateBasket201JSONResponse(h.toShopBasket(basket)), nil
}

func (h *Handlers) UpdateBasket(ctx context.Context, request UpdateBasketRequestObject) (UpdateBasketResponseObject, error) {
	basket, err := h.Catalog.UpdateBasket(ctx, getPartner(ctx), request.BasketID, request.Body.ExpectedVersion, fromBasketInput(request.Body.BasketInput))
	if err != nil {
		return nil, err
	}
	return UpdateBasket200JSONResponse(h.toShopBasket(basket)), nil
}

func (h *Handlers) SetBasketQuantity(ctx context.Context, request SetBasketQuantityRequestObject) (SetBasketQuantityResponseObject, error) {
	basket, err := h.Catalog.SetBasketQuantity(ctx, getPartner(ctx), request.BasketID, request.Body.Quantity)
	if err != nil {
		return nil, err
	}
	return SetBasketQuantity200JSONResponse(h.toShopBasket(basket)), nil
}

func (h *Handlers) PublishDraftBasket(ctx context.Context, request PublishDraftBasketRequestObject) (PublishDraftBasketResponseObject, error) {
	slot := catalog.TimeWindow{Start: request.Body.SlotStart, End: request.Body.SlotEnd}
	basket, err := h.Catalog.PublishDraftBasket(ctx, getPartner(ctx), request.BasketID, slot)
	if err != nil {
		return nil, err
	}
	return PublishDraftBasket200JSONResponse(h.toShopBasket(basket)), nil
}

func (h *Handlers) DeleteDraftBasket(ctx context.Context, request DeleteDraftBasketRequestObject) (DeleteDraftBasketResponseObject, error) {
	return DeleteDraftBasket204Response{}, h.Catalog.DeleteDraft(ctx, getPartner(ctx).ID, request.BasketID)
}

func (h *Handlers) WithdrawBasket(ctx context.Context, request WithdrawBasketRequestObject) (WithdrawBasketResponseObject, error) {
	basket, err := h.Orders.WithdrawBasket(ctx, getPartner(ctx).ID, request.BasketID)
	if err != nil {
		return nil, err
	}
	return WithdrawBasket200JSONResponse(h.toShopBasket(basket)), nil
}

func (h *Handlers) CancelBasketOrders(ctx context.Context, request CancelBasketOrdersRequestObject) (CancelBasketOrdersResponseObject, error) {
	basket, err := h.Orders.CancelBasketOrders(ctx, getPartner(ctx).ID, request.BasketID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return CancelBasketOrders200JSONResponse(h.toShopBasket(basket)), nil
}

func fromBasketContentInput(input BasketContentInput) catalog.BasketContent {
	return catalog.BasketContent{
		Title:              input.Title,
		Description:        input.Description,
		Category:           string(input.Category),
		Allergens:          convertStrings[string](input.Allergens),
		PhotoID:            input.PhotoID,
		OriginalValueCents: input.OriginalValueCents,
		PriceCents:         input.PriceCents,
		Quantity:           input.Quantity,
	}
}

func fromBasketInput(input BasketInput) catalog.BasketInput {
	return catalog.BasketInput{
		BasketContent: fromBasketContentInput(input.BasketContentInput),
		SlotStart:     input.SlotStart,
		SlotEnd:       input.SlotEnd,
		IsPublished:   input.Status == BasketInputStatusPublished,
		ClientID:      input.ClientID,
	}
}

func (h *Handlers) toShopBasket(basket catalog.ShopBasket) ShopBasket {
	now := h.Clock.Now()
	republishStart, republishEnd := basket.SuggestRepublishSlot(now)
	return ShopBasket{
		Basket:           h.toBasket(basket.Basket),
		Version:          basket.Version,
		Quantity:         basket.Quantity,
		ActiveOrderCount: basket.ActiveOrderCount,
		AllowedActions:   convertStrings[ShopBasketAction](basket.ListAllowedActions(now)),
		RepublishSlot:    TimeWindow{Start: republishStart, End: republishEnd},
	}
}
