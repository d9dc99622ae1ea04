package api

import (
	"context"

	"katouri/server/internal/catalog"
	"katouri/server/internal/money"
)

func (h *Handlers) ListBaskets(ctx context.Context, request ListBasketsRequestObject) (ListBasketsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return h.shareResponse(ctx, func(ctx context.Context) (any, error) {
		page, err := h.Catalog.ListBaskets(ctx, getValueOrZero(request.Params.MunicipalityCode), pageRequest)
		return ListBaskets200JSONResponse{Items: mapSlice(page.Items, h.toBasket), NextCursor: page.NextCursor}, err
	})
}

func (h *Handlers) GetBasket(ctx context.Context, request GetBasketRequestObject) (GetBasketResponseObject, error) {
	basket, err := h.Catalog.GetBasket(ctx, request.BasketID)
	if err != nil {
		return nil, err
	}
	quantity := max(getValueOrZero(request.Params.Quantity), 1)
	quote := money.CalculateQuote(quantity*basket.PriceCents, 0)
	return GetBasket200JSONResponse{Basket: h.toBasket(basket), Quote: toQuote(quote)}, nil
}

func (h *Handlers) toBasket(basket catalog.Basket) Basket {
	return Basket{
		ID: basket.ID,
		Partner: PartnerSummary{
			ID: basket.PartnerID, Name: basket.PartnerName, Location: toLocation(basket.Location), Rating: toRating(basket.Rating),
		},
		Status:             BasketStatus(basket.GetStatusAt(h.Clock.Now())),
		Title:              basket.Title,
		Description:        basket.Description,
		Category:           BasketCategory(basket.Category),
		Allergens:          convertStrings[Allergen](basket.Allergens),
		Photo:              toPhoto(basket.PhotoID),
		OriginalValueCents: basket.OriginalValueCents,
		PriceCents:         basket.PriceCents,
		DiscountPercent:    money.CalculateDiscountPercent(basket.OriginalValueCents, basket.PriceCents),
		Remaining:          basket.Remaining,
		SlotStart:          basket.SlotStart,
		SlotEnd:            basket.SlotEnd,
	}
}
