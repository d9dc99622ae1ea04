package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/partners"
	"katouri/server/internal/photos"
)

const (
	// maxProductCount bounds a farm's page, which is not paged.
	maxProductCount      = 200
	maxPreOrderDaysAhead = 365
)

const productAssignments = `name = $3, unit = $4, unit_price_cents = $5, photo_id = $6, is_available = $7, available_from = $8`

// ProductInput holds the fields that a farmer edits.
type ProductInput struct {
	Name           string
	Unit           Unit
	UnitPriceCents int
	PhotoID        uuid.UUID
	IsAvailable    bool
	AvailableFrom  *time.Time
	ClientID       *uuid.UUID
}

// CreateProduct adds a product to a farm. A repeated ClientID updates the product that it created,
// because the farmer can edit the form before retrying.
func (s *Service) CreateProduct(ctx context.Context, farm partners.Partner, input ProductInput) (Product, error) {
	input, err := s.parseProductInput(ctx, farm, input)
	if err != nil {
		return Product{}, err
	}
	product, err := database.QueryOne[Product](ctx, s.Pool, `
		INSERT INTO products (`+productColumns+`, created_at, client_id)
		SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10
		WHERE (SELECT count(*) FROM products WHERE partner_id = $2 AND removed_at IS NULL AND (client_id = $10) IS NOT TRUE) < $11
		ON CONFLICT (partner_id, client_id) WHERE removed_at IS NULL DO UPDATE SET `+productAssignments+`
		RETURNING `+productColumns,
		database.NewID(), farm.ID, input.Name, input.Unit, input.UnitPriceCents, input.PhotoID,
		input.IsAvailable, input.AvailableFrom, s.Clock.Now(), input.ClientID, maxProductCount)
	if apperror.HasCode(err, apperror.NotFound) {
		return Product{}, apperror.New(codeTooManyProducts, "farm %s has reached the limit of %d products", farm.ID, maxProductCount)
	}
	if err != nil {
		return Product{}, fmt.Errorf("create product of farm %s: %w", farm.ID, err)
	}
	return product, nil
}

// UpdateProduct replaces a product's fields. Orders keep their own copy of them.
func (s *Service) UpdateProduct(ctx context.Context, farm partners.Partner, productID uuid.UUID, input ProductInput) (Product, error) {
	input, err := s.parseProductInput(ctx, farm, input)
	if err != nil {
		return Product{}, err
	}
	return s.writeProductColumns(ctx, farm.ID, productID, productAssignments,
		input.Name, input.Unit, input.UnitPriceCents, input.PhotoID, input.IsAvailable, input.AvailableFrom)
}

// SetProductAvailability opens or closes a product to new requests.
func (s *Service) SetProductAvailability(ctx context.Context, farmID, productID uuid.UUID, isAvailable bool) (Product, error) {
	return s.writeProductColumns(ctx, farmID, productID, `is_available = $3`, isAvailable)
}

// RemoveProduct takes a product out of the farm's catalog, and leaves its orders intact.
func (s *Service) RemoveProduct(ctx context.Context, farmID, productID uuid.UUID) error {
	_, err := s.writeProductColumns(ctx, farmID, productID, `removed_at = $3`, s.Clock.Now())
	return err
}

// writeProductColumns applies the SQL assignments, whose parameters start at $3, to a farm's product.
func (s *Service) writeProductColumns(ctx context.Context, farmID, productID uuid.UUID, assignments string, values ...any) (Product, error) {
	product, err := database.QueryOne[Product](ctx, s.Pool, `
		UPDATE products SET `+assignments+`
		WHERE id = $1 AND partner_id = $2 AND removed_at IS NULL
		RETURNING `+productColumns, append([]any{productID, farmID}, values...)...)
	if err != nil {
		return Product{}, fmt.Errorf("update product %s of farm %s: %w", productID, farmID, err)
	}
	return product, nil
}

// parseProductInput checks the rules that the contract's schema cannot express, and trims the name.
func (s *Service) parseProductInput(ctx context.Context, farm partners.Partner, input ProductInput) (ProductInput, error) {
	if err := farm.RequireApproved(); err != nil {
		return ProductInput{}, err
	}

	violations := apperror.Violations{}
	input.Name = violations.ParseRequiredLine("name", input.Name)
	if input.AvailableFrom != nil {
		leadTime := input.AvailableFrom.Sub(clock.GetDayStart(s.Clock.Now()))
		if leadTime < 0 {
			violations.Add("availableFrom", apperror.InPast)
		}
		if leadTime > maxPreOrderDaysAhead*clock.Day {
			violations.AddLimit("availableFrom", apperror.TooLarge, maxPreOrderDaysAhead)
		}
	}
	if err := violations.Err(); err != nil {
		return ProductInput{}, err
	}
	return input, photos.RequireOwner(ctx, s.Pool, input.PhotoID, farm.UserID)
}
