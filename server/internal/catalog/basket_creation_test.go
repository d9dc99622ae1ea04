package catalog_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func withSameClientID(input *api.BasketInput) {
	input.ClientID = new(uuid.MustParse("3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b"))
}

func TestConcurrentRetriesCreateOneBasket(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	createBasket := func() { shop.CreateBasket(withSameClientID) }

	testserver.RunConcurrently(createBasket, createBasket, createBasket)

	assert.Len(t, listBasketIDs(shop, "/pro/baskets?scope=active"), 1)
}

func TestRetriedCreationSavesEditedFields(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	basket := shop.CreateBasket(withSameClientID)

	shop.CreateBasket(withSameClientID, withTitle("Panier du soir"))

	assert.Equal(t, "Panier du soir", shop.GetBasket(basket.ID).Title)
}

func TestUnchangedRetryKeepsTheVersion(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	shop.CreateBasket(withSameClientID)

	assert.Equal(t, 1, shop.CreateBasket(withSameClientID).Version)
}

func TestRetriedCreationDoesNotOverwriteLaterEdit(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	shop.SetBasketQuantity(shop.CreateBasket(withSameClientID).ID, 1).RequireSuccess()

	shop.Post("/pro/baskets", shop.NewBasketInput(withSameClientID)).RequireError(http.StatusConflict, "basket_changed")
}

func TestCreationsWithoutClientIDAreDistinct(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	assert.NotEqual(t, shop.CreateBasket().ID, shop.CreateBasket().ID)
}

func TestClientIDOfOtherShopCreatesNewBasket(t *testing.T) {
	server := testserver.New(t)
	otherBasket := server.CreatePartner().CreateBasket(withSameClientID)

	basket := server.CreatePartner().CreateBasket(withSameClientID)

	assert.NotEqual(t, otherBasket.ID, basket.ID)
}
