package api

import (
	"context"

	"katouri/server/internal/catalog"
)

func (h *Handlers) ListFarms(ctx context.Context, request ListFarmsRequestObject) (ListFarmsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return h.shareResponse(ctx, func(ctx context.Context) (any, error) {
		page, err := h.Catalog.ListFarms(ctx, getValueOrZero(request.Params.MunicipalityCode), pageRequest)
		return ListFarms200JSONResponse{Items: mapSlice(page.Items, toFarmSummary), NextCursor: page.NextCursor}, err
	})
}

func (h *Handlers) GetFarmCatalog(ctx context.Context, _ GetFarmCatalogRequestObject) (GetFarmCatalogResponseObject, error) {
	farmCatalog, err := h.Catalog.GetFarmCatalog(ctx, getPartner(ctx).ID)
	if err != nil {
		return nil, err
	}
	return GetFarmCatalog200JSONResponse(h.toFarmCatalog(farmCatalog)), nil
}

func toFarmSummary(farm catalog.FarmSummary) FarmSummary {
	return FarmSummary{
		ID:               farm.ID,
		Name:             farm.Name,
		Photo:            toPhoto(farm.PhotoID),
		Location:         toLocation(farm.Location),
		Rating:           toRating(farm.Rating),
		ProductNames:     farm.ProductNames,
		LowestPriceCents: farm.CheapestProduct.UnitPriceCents,
		LowestPriceUnit:  ProductUnit(farm.CheapestProduct.Unit),
		HandoverModes:    convertStrings[HandoverMode](farm.HandoverModes),
		HandoverDays:     mapSlice(farm.HandoverDays, toHandoverDay),
		NextHandover:     TimeWindow{Start: farm.NextHandover.Start, End: farm.NextHandover.End},
	}
}

func toHandoverDay(day catalog.HandoverDay) HandoverDay {
	return HandoverDay{Mode: HandoverMode(day.Mode), Weekday: day.Weekday}
}

func (h *Handlers) toFarmCatalog(farmCatalog catalog.FarmCatalog) FarmCatalog {
	return FarmCatalog{
		Products:          mapSlice(farmCatalog.Products, h.toProduct),
		HandoverOptions:   mapSlice(farmCatalog.HandoverOptions, toHandoverOption),
		UnmetRequirements: convertStrings[ListingRequirement](farmCatalog.ListUnmetRequirements()),
	}
}
