package api

import (
	"context"

	"katouri/server/internal/partners"
)

func (h *Handlers) GetPartnerProfile(ctx context.Context, request GetPartnerProfileRequestObject) (GetPartnerProfileResponseObject, error) {
	profile, err := partners.GetProfile(ctx, h.Pool, request.PartnerID)
	if err != nil {
		return nil, err
	}
	response := GetPartnerProfile200JSONResponse{
		ID:          profile.ID,
		Type:        PartnerType(profile.Type),
		Name:        profile.Name,
		Description: profile.Description,
		Photo:       toPhoto(profile.PhotoID),
		Location:    toLocation(profile.Location),
		Rating:      toRating(profile.Rating),
		LegalName:   profile.LegalName,
		Siret:       profile.SIRET,
	}
	closure, err := h.Catalog.FindAnnouncedClosure(ctx, profile.ID)
	if err != nil {
		return nil, err
	}
	if closure != nil {
		response.Closure = new(toClosedDays(*closure))
	}
	if profile.Type == partners.TypeFarm {
		farmCatalog, err := h.Catalog.GetFarmCatalog(ctx, profile.ID)
		if err != nil {
			return nil, err
		}
		response.Farm = new(h.toFarmCatalog(farmCatalog))
	}
	if profile.Type == partners.TypeShop {
		offers, err := h.Catalog.ListPartnerOffers(ctx, profile.ID)
		if err != nil {
			return nil, err
		}
		response.Baskets = new(mapSlice(offers[profile.ID].Baskets, h.toBasket))
		if response.NextBasket, err = h.findNextBasket(ctx, profile.ID); err != nil {
			return nil, err
		}
	}
	return response, nil
}
