package favourites_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func createFollowedShop(t *testing.T) (server *testserver.Server, follower, shop *testserver.Client) {
	server = testserver.New(t)
	follower, shop = server.CreateCustomer(testserver.InEnglish), server.CreatePartner()
	follower.AddFavourite(shop)
	return server, follower, shop
}

func listPartnerIDs(client *testserver.Client) []uuid.UUID {
	return testserver.Decode[api.FavouriteIndex](client.Get("/favourites/index")).PartnerIDs
}

func listFavourites(client *testserver.Client, query string) api.FavouritePage {
	return testserver.Decode[api.FavouritePage](client.Get("/favourites" + query))
}

func TestAddingFavouriteTwiceKeepsOne(t *testing.T) {
	_, follower, shop := createFollowedShop(t)

	follower.AddFavourite(shop)

	assert.Equal(t, []uuid.UUID{shop.User.Partner.ID}, listPartnerIDs(follower))
}

func TestUnknownPartnerCannotBeFollowed(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()

	customer.Put("/favourites/"+uuid.NewString(), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRemovingFavouriteLeavesOtherFollowers(t *testing.T) {
	server, follower, shop := createFollowedShop(t)
	otherFollower := server.CreateCustomer()
	otherFollower.AddFavourite(shop)

	follower.Delete("/favourites/" + shop.User.Partner.ID.String()).RequireSuccess()

	assert.Empty(t, listPartnerIDs(follower))
	assert.Len(t, listPartnerIDs(otherFollower), 1)
}

func TestFavouriteShopListsOnlyLiveBaskets(t *testing.T) {
	server, follower, shop := createFollowedShop(t)
	shop.CreateBasket()
	server.Clock.Advance(7 * time.Hour)
	shop.CreateBasket(asDraft)
	liveBasket := shop.CreateBasket()

	baskets := listFavourites(follower, "").Items[0].Baskets

	require.Len(t, baskets, 1)
	assert.Equal(t, liveBasket.ID, baskets[0].ID)
}

func TestFavouriteFarmListsItsProducts(t *testing.T) {
	server := testserver.New(t)
	follower, farm := server.CreateCustomer(), server.CreateFarm()
	farm.CreateProduct()
	follower.AddFavourite(farm)

	assert.Equal(t, []string{"Aubergine"}, listFavourites(follower, "").Items[0].Farm.ProductNames)
}

func TestSuspendedPartnerLeavesFavouriteList(t *testing.T) {
	server, follower, _ := createFollowedShop(t)

	_, err := server.Pool.Exec(t.Context(), `UPDATE partners SET status = 'suspended'`)

	require.NoError(t, err)
	assert.Empty(t, listFavourites(follower, "").Items)
}

func TestFavouritesArePagedLatestFirst(t *testing.T) {
	server, follower, _ := createFollowedShop(t)
	server.Clock.Advance(time.Second)
	follower.AddFavourite(server.CreateFarm())

	firstPage := listFavourites(follower, "?limit=1")
	secondPage := listFavourites(follower, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, "Les Jardins de Cacao", firstPage.Items[0].Name)
	assert.Equal(t, "Fournil des Palmistes", secondPage.Items[0].Name)
}
