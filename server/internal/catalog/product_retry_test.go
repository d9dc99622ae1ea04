package catalog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func withSameProductClientID(input *api.ProductInput) {
	input.ClientID = new(uuid.MustParse("7c9e6679-7425-40de-944b-e07fc1f90ae7"))
}

func TestConcurrentRetriesCreateOneProduct(t *testing.T) {
	farm := testserver.New(t).CreateFarm()
	createProduct := func() { farm.CreateProduct(withSameProductClientID) }

	testserver.RunConcurrently(createProduct, createProduct, createProduct)

	assert.Len(t, farm.GetFarmCatalog().Products, 1)
}

func TestRetriedProductCreationSavesEditedFields(t *testing.T) {
	farm := testserver.New(t).CreateFarm()
	farm.CreateProduct(withSameProductClientID)

	product := farm.CreateProduct(withSameProductClientID, withProductName("Ananas"))

	assert.Equal(t, "Ananas", product.Name)
}

func TestClientIDOfOtherFarmCreatesNewProduct(t *testing.T) {
	server := testserver.New(t)
	otherProduct := server.CreateFarm().CreateProduct(withSameProductClientID)

	product := server.CreateFarm().CreateProduct(withSameProductClientID)

	assert.NotEqual(t, otherProduct.ID, product.ID)
}
