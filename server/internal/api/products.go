package api

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
)

func (h *Handlers) CreateProduct(ctx context.Context, request CreateProductRequestObject) (CreateProductResponseObject, error) {
	product, err := h.Catalog.CreateProduct(ctx, getPartner(ctx), fromProductInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateProduct201JSONResponse(h.toProduct(product)), nil
}

func (h *Handlers) UpdateProduct(ctx context.Context, request UpdateProductRequestObject) (UpdateProductResponseObject, error) {
	product, err := h.Catalog.UpdateProduct(ctx, getPartner(ctx), request.ProductID, fromProductInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateProduct200JSONResponse(h.toProduct(product)), nil
}

func (h *Handlers) SetProductAvailability(ctx context.Context, request SetProductAvailabilityRequestObject) (SetProductAvailabilityResponseObject, error) {
	product, err := h.Catalog.SetProductAvailability(ctx, getPartner(ctx).ID, request.ProductID, request.Body.IsAvailable)
	if err != nil {
		return nil, err
	}
	return SetProductAvailability200JSONResponse(h.toProduct(product)), nil
}

func (h *Handlers) RemoveProduct(ctx context.Context, request RemoveProductRequestObject) (RemoveProductResponseObject, error) {
	return RemoveProduct204Response{}, h.Catalog.RemoveProduct(ctx, getPartner(ctx).ID, request.ProductID)
}

func fromProductInput(input ProductInput) catalog.ProductInput {
	productInput := catalog.ProductInput{
		Name:           input.Name,
		Unit:           catalog.Unit(input.Unit),
		UnitPriceCents: input.UnitPriceCents,
		PhotoID:        input.PhotoID,
		IsAvailable:    input.IsAvailable,
		ClientID:       input.ClientID,
	}
	if input.AvailableFrom != nil {
		productInput.AvailableFrom = new(fromCalendarDate(*input.AvailableFrom))
	}
	return productInput
}

func (h *Handlers) toProduct(product catalog.Product) Product {
	response := Product{
		ID:             product.ID,
		Name:           product.Name,
		Unit:           ProductUnit(product.Unit),
		UnitPriceCents: product.UnitPriceCents,
		Photo:          toPhoto(product.PhotoID),
		IsAvailable:    product.IsAvailable,
	}
	if product.IsPreOrderAt(h.Clock.Now()) {
		response.AvailableFrom = new(toCalendarDate(*product.AvailableFrom))
	}
	return response
}

// fromCalendarDate returns the midnight in Cayenne that begins date.
func fromCalendarDate(date types.Date) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, clock.Cayenne)
}

func toCalendarDate(instant time.Time) types.Date {
	return types.Date{Time: instant.In(clock.Cayenne)}
}
