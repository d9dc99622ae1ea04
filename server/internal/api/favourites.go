package api

import (
	"context"

	"katouri/server/internal/favourites"
)

func (h *Handlers) ListFavourites(ctx context.Context, request ListFavouritesRequestObject) (ListFavouritesResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Favourites.ListFavourites(ctx, getSession(ctx).UserID, pageRequest)
	return ListFavourites200JSONResponse{Items: mapSlice(page.Items, h.toFavourite), NextCursor: page.NextCursor}, err
}

func (h *Handlers) GetFavouriteIndex(ctx context.Context, _ GetFavouriteIndexRequestObject) (GetFavouriteIndexResponseObject, error) {
	partnerIDs, err := h.Favourites.ListPartnerIDs(ctx, getSession(ctx).UserID)
	return GetFavouriteIndex200JSONResponse{PartnerIDs: partnerIDs}, err
}

func (h *Handlers) AddFavourite(ctx context.Context, request AddFavouriteRequestObject) (AddFavouriteResponseObject, error) {
	return AddFavourite204Response{}, h.Favourites.AddFavourite(ctx, getSession(ctx).UserID, request.PartnerID)
}

func (h *Handlers) RemoveFavourite(ctx context.Context, request RemoveFavouriteRequestObject) (RemoveFavouriteResponseObject, error) {
	return RemoveFavourite204Response{}, h.Favourites.RemoveFavourite(ctx, getSession(ctx).UserID, request.PartnerID)
}

func (h *Handlers) toFavourite(favourite favourites.Favourite) Favourite {
	view := Favourite{
		PartnerSummary: PartnerSummary{ID: favourite.PartnerID, Name: favourite.Name, Location: toLocation(favourite.Location)},
		Type:           PartnerType(favourite.Type),
		Photo:          toPhoto(favourite.PhotoID),
		Baskets:        mapSlice(favourite.Offers.Baskets, h.toBasket),
	}
	if farm := favourite.Offers.Farm; farm != nil {
		view.Farm = new(toFarmSummary(*farm))
	}
	return view
}
