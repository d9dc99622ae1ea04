package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func withAvailableFrom(year int, month time.Month, day int) func(*api.ProductInput) {
	return func(input *api.ProductInput) {
		input.AvailableFrom = &types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
	}
}

func withProductName(name string) func(*api.ProductInput) {
	return func(input *api.ProductInput) { input.Name = name }
}

func asUnavailable(input *api.ProductInput) {
	input.IsAvailable = false
}

func suspendFarm(t *testing.T, server *testserver.Server, farm *testserver.Client) {
	_, err := server.Pool.Exec(t.Context(), `UPDATE partners SET status = 'suspended' WHERE id = $1`, farm.User.Partner.ID)
	require.NoError(t, err)
}

func TestCreateProductAddsItToTheCatalog(t *testing.T) {
	farm := testserver.New(t).CreateFarm()

	product := farm.CreateProduct()

	assert.Equal(t, []api.Product{product}, farm.GetFarmCatalog().Products)
}

func TestCreateProductCollapsesWhitespaceInName(t *testing.T) {
	farm := testserver.New(t).CreateFarm()

	product := farm.CreateProduct(withProductName("  Citron \n vert "))

	assert.Equal(t, "Citron vert", product.Name)
}

func TestCreateProductNamesTheInvalidField(t *testing.T) {
	server := testserver.New(t)
	farm, otherFarm := server.CreateFarm(), server.CreateFarm()
	tests := map[string]struct {
		override       func(*api.ProductInput)
		expectedField  string
		expectedReason api.FieldErrorReason
	}{
		"blank name":           {withProductName("  "), "name", api.FieldErrorReasonRequired},
		"zero price":           {func(input *api.ProductInput) { input.UnitPriceCents = 0 }, "unitPriceCents", api.FieldErrorReasonTooSmall},
		"unknown unit":         {func(input *api.ProductInput) { input.Unit = "litre" }, "unit", api.FieldErrorReasonInvalid},
		"another user's photo": {func(input *api.ProductInput) { input.PhotoID = otherFarm.PhotoID }, "photoId", api.FieldErrorReasonInvalid},
		"date of yesterday":    {withAvailableFrom(2027, time.January, 11), "availableFrom", api.FieldErrorReasonInPast},
		"date in 366 days":     {withAvailableFrom(2028, time.January, 13), "availableFrom", api.FieldErrorReasonTooLarge},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			farm.WithTest(t).Post("/pro/products", farm.NewProductInput(test.override)).RequireFieldError(test.expectedField, test.expectedReason)
		})
	}
}

func TestCreateProductRejectsProductBeyondTheLimit(t *testing.T) {
	farm := testserver.New(t).CreateFarm()
	for range 200 {
		farm.CreateProduct()
	}

	farm.Post("/pro/products", farm.NewProductInput()).RequireError(http.StatusConflict, api.ErrorCodeTooManyProducts)
}

func TestCreateProductRejectsShop(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	shop.Post("/pro/products", shop.NewProductInput()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestCreateProductRejectsSuspendedFarm(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	suspendFarm(t, server, farm)

	farm.Post("/pro/products", farm.NewProductInput()).RequireError(http.StatusForbidden, api.ErrorCodePartnerSuspended)
}

func TestPreOrderEndsAtMidnightInCayenne(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	farm.CreateProduct(withAvailableFrom(2027, time.January, 13))

	server.Clock.Advance(12*time.Hour - time.Second)
	assert.Equal(t, "2027-01-13", farm.GetFarmCatalog().Products[0].AvailableFrom.String())

	server.Clock.Advance(time.Second)
	assert.Nil(t, farm.GetFarmCatalog().Products[0].AvailableFrom)
}

func TestUpdateProductReplacesEveryField(t *testing.T) {
	farm := testserver.New(t).CreateFarm()
	product := farm.CreateProduct(withAvailableFrom(2027, time.February, 1))
	photo := farm.CreatePhoto()

	farm.UpdateProduct(product.ID, func(input *api.ProductInput) {
		*input = api.ProductInput{Name: "Ananas", Unit: api.ProductUnitPiece, UnitPriceCents: 350, PhotoID: photo.ID}
	}).RequireSuccess()

	expected := api.Product{ID: product.ID, Name: "Ananas", Unit: api.ProductUnitPiece, UnitPriceCents: 350, Photo: photo}
	assert.Equal(t, []api.Product{expected}, farm.GetFarmCatalog().Products)
}

func TestSetProductAvailabilityChangesNoOtherField(t *testing.T) {
	farm := testserver.New(t).CreateFarm()
	product := farm.CreateProduct(withAvailableFrom(2027, time.February, 1))

	farm.Put("/pro/products/"+product.ID.String()+"/availability", api.AvailabilityInput{IsAvailable: false}).RequireSuccess()

	product.IsAvailable = false
	assert.Equal(t, []api.Product{product}, farm.GetFarmCatalog().Products)
}

func TestRemoveProductTakesItOutOfTheCatalog(t *testing.T) {
	farm := testserver.New(t).CreateFarm()

	farm.RemoveProduct(farm.CreateProduct().ID).RequireSuccess()

	assert.Empty(t, farm.GetFarmCatalog().Products)
}

func TestUpdateProductRejectsRemovedProduct(t *testing.T) {
	farm := testserver.New(t).CreateFarm()
	product := farm.CreateProduct()
	farm.RemoveProduct(product.ID).RequireSuccess()

	farm.UpdateProduct(product.ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFarmCannotChangeAnotherFarmsProduct(t *testing.T) {
	server := testserver.New(t)
	product := server.CreateFarm().CreateProduct()
	otherFarm := server.CreateFarm()

	otherFarm.UpdateProduct(product.ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	otherFarm.RemoveProduct(product.ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
