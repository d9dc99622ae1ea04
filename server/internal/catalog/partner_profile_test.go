package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func moveToKourou(input *api.BusinessProfileInput) {
	input.Address, input.MunicipalityCode, input.Latitude, input.Longitude = "24 avenue des Roches", "97304", 5.1571, -52.6352
}

func TestLiveBasketsFollowChangeOfMunicipality(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	shop.CreateBasket()

	shop.UpdateBusinessProfile(moveToKourou).RequireSuccess()

	assert.Len(t, testserver.Decode[api.BasketPage](shop.Get("/baskets?municipalityCode=97304")).Items, 1)
	assert.Empty(t, testserver.Decode[api.BasketPage](shop.Get("/baskets?municipalityCode=97302")).Items)
}

func TestOrderKeepsItsCopyOfPartnerProfile(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	orderID := customer.CreatePaidOrder(shop.CreateBasket().ID).ID

	shop.UpdateBusinessProfile(moveToKourou).RequireSuccess()

	assert.Equal(t, "12 place des Palmistes", customer.GetOrder(orderID).Location.Address)
}

func TestPartnerProfileRejectsAnotherUsersPhoto(t *testing.T) {
	server := testserver.New(t)
	photoID := server.CreateCustomer().CreatePhoto().ID

	response := server.CreatePartner().UpdateBusinessProfile(func(input *api.BusinessProfileInput) { input.PhotoID = photoID })

	response.RequireFieldError("photoId", "invalid")
}
