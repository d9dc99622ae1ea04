package catalog

import (
	"context"
	"slices"

	"github.com/google/uuid"
)

// FarmCatalog is what one farm sells, and how it hands it over.
type FarmCatalog struct {
	Products        []Product
	HandoverOptions []HandoverOption
}

// ListingRequirement is something that an approved farm needs in order to appear in the farm list.
type ListingRequirement string

// The listing requirements.
const (
	RequirementAvailableProduct ListingRequirement = "availableProduct"
	RequirementHandoverOption   ListingRequirement = "handoverOption"
)

// ListUnmetRequirements returns what keeps the farm out of the farm list.
func (c FarmCatalog) ListUnmetRequirements() []ListingRequirement {
	var requirements []ListingRequirement
	if len(c.listAvailableProducts()) == 0 {
		requirements = append(requirements, RequirementAvailableProduct)
	}
	if len(c.HandoverOptions) == 0 {
		requirements = append(requirements, RequirementHandoverOption)
	}
	return requirements
}

func (c FarmCatalog) listAvailableProducts() []Product {
	return slices.DeleteFunc(slices.Clone(c.Products), func(product Product) bool { return !product.IsAvailable })
}

// GetFarmCatalog returns a farm's products and handover options.
func (s *Service) GetFarmCatalog(ctx context.Context, farmID uuid.UUID) (FarmCatalog, error) {
	catalogsByFarmID, err := s.loadFarmCatalogs(ctx, farmID)
	if err != nil {
		return FarmCatalog{}, err
	}
	return *catalogsByFarmID[farmID], nil
}

// loadFarmCatalogs runs the same number of queries for any number of farms.
func (s *Service) loadFarmCatalogs(ctx context.Context, farmIDs ...uuid.UUID) (map[uuid.UUID]*FarmCatalog, error) {
	products, err := ListProducts(ctx, s.Pool, farmIDs...)
	if err != nil {
		return nil, err
	}
	options, err := ListHandoverOptions(ctx, s.Pool, farmIDs...)
	if err != nil {
		return nil, err
	}
	catalogsByFarmID := map[uuid.UUID]*FarmCatalog{}
	for _, farmID := range farmIDs {
		catalogsByFarmID[farmID] = &FarmCatalog{}
	}
	for _, product := range products {
		catalog := catalogsByFarmID[product.PartnerID]
		catalog.Products = append(catalog.Products, product)
	}
	for _, option := range options {
		catalog := catalogsByFarmID[option.PartnerID]
		catalog.HandoverOptions = append(catalog.HandoverOptions, option)
	}
	return catalogsByFarmID, nil
}
