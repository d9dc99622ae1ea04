package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func createListedFarm(server *testserver.Server) *testserver.Client {
	farm := server.CreateFarm()
	farm.CreateProduct()
	return farm
}

func listFarms(server *testserver.Server, query string) api.FarmPage {
	return testserver.Decode[api.FarmPage](server.NewAnonymousClient().Get("/farms?" + query))
}

func requestProfile(server *testserver.Server, partner *testserver.Client) *testserver.Response {
	return server.NewAnonymousClient().Get("/partners/" + partner.User.Partner.ID.String())
}

func TestFarmWithoutHandoverOptionIsNotListed(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreatePartner(testserver.AsFarm)
	farm.CreateProduct()

	assert.Empty(t, listFarms(server, "").Items)
	assert.Equal(t, []api.ListingRequirement{"handoverOption"}, farm.GetFarmCatalog().UnmetRequirements)
}

func TestFarmWithoutAvailableProductIsNotListed(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	farm.CreateProduct(asUnavailable)

	assert.Empty(t, listFarms(server, "").Items)
	assert.Equal(t, []api.ListingRequirement{"availableProduct"}, farm.GetFarmCatalog().UnmetRequirements)
}

func TestSuspendedFarmIsNotListed(t *testing.T) {
	server := testserver.New(t)

	suspendFarm(t, server, createListedFarm(server))

	assert.Empty(t, listFarms(server, "").Items)
}

func TestListFarmsFiltersByMunicipality(t *testing.T) {
	server := testserver.New(t)
	farm := createListedFarm(server)
	farm.OfferRelay(server.CreateRelayPoint())
	farm.OfferRelay(server.CreateRelayPoint())
	farm.OfferDelivery(500, "97307")
	tests := map[string]struct {
		municipalityCode string
		expectedCount    int
	}{
		"where the farm is":             {"97310", 1},
		"where it has two relay points": {"97302", 1},
		"where it delivers":             {"97307", 1},
		"elsewhere":                     {"97304", 0},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, listFarms(server, "municipalityCode="+test.municipalityCode).Items, test.expectedCount)
		})
	}
}

func TestRevokedRelayPointMatchesNoMunicipality(t *testing.T) {
	server := testserver.New(t)
	relayPointID := server.CreateRelayPoint()
	createListedFarm(server).OfferRelay(relayPointID)

	revokeRelayPoint(t, server, relayPointID)

	assert.Empty(t, listFarms(server, "municipalityCode=97302").Items)
}

func TestFarmSummaryCountsOnlyAvailableProducts(t *testing.T) {
	server := testserver.New(t)
	farm := createListedFarm(server)
	farm.CreateProduct(withProductName("Ananas"), func(input *api.ProductInput) {
		input.Unit, input.UnitPriceCents = api.ProductUnitPiece, 350
	})
	farm.CreateProduct(withProductName("Coriandre"), asUnavailable, func(input *api.ProductInput) { input.UnitPriceCents = 150 })

	summary := listFarms(server, "").Items[0]

	assert.Equal(t, []string{"Aubergine", "Ananas"}, summary.ProductNames)
	assert.Equal(t, 350, summary.LowestPriceCents)
	assert.Equal(t, api.ProductUnitPiece, summary.LowestPriceUnit)
}

func TestFarmSummaryNamesEachHandoverModeOnce(t *testing.T) {
	server := testserver.New(t)
	farm := createListedFarm(server)
	farm.OfferRelay(server.CreateRelayPoint())
	farm.OfferRelay(server.CreateRelayPoint())

	assert.Equal(t, []api.HandoverMode{"farm", "relay"}, listFarms(server, "").Items[0].HandoverModes)
}

func TestFarmSummaryNamesEachWeekdayOfAModeOnce(t *testing.T) {
	server := testserver.New(t)
	farm := createListedFarm(server)
	farm.OfferRelay(server.CreateRelayPoint())
	farm.OfferRelay(server.CreateRelayPoint())

	expectedDays := []api.HandoverDay{{Mode: "farm", Weekday: 6}, {Mode: "relay", Weekday: 6}}
	assert.Equal(t, expectedDays, listFarms(server, "").Items[0].HandoverDays)
}

func TestNextHandoverIsTheEarliestOfAllOptions(t *testing.T) {
	server := testserver.New(t)
	createListedFarm(server).OfferRelay(server.CreateRelayPoint())

	nextHandover := listFarms(server, "").Items[0].NextHandover

	assert.Equal(t, "2027-01-16T10:00:00Z", nextHandover.Start.Format(time.RFC3339))
}

func TestNextHandoverWaitsForTheFirstHarvest(t *testing.T) {
	server := testserver.New(t)
	server.CreateFarm().CreateProduct(withAvailableFrom(2027, time.January, 20))

	nextHandover := listFarms(server, "").Items[0].NextHandover

	assert.Equal(t, "2027-01-23T11:00:00Z", nextHandover.Start.Format(time.RFC3339))
}

func TestListFarmsContinuesAfterTheCursor(t *testing.T) {
	server := testserver.New(t)
	createListedFarm(server)
	secondFarm := createListedFarm(server)

	secondPage := listFarms(server, "limit=1&cursor="+*listFarms(server, "limit=1").NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, secondFarm.User.Partner.ID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestFarmProfileCarriesItsCatalog(t *testing.T) {
	server := testserver.New(t)
	farm := createListedFarm(server)
	createListedFarm(server)

	profile := testserver.Decode[api.PartnerProfile](requestProfile(server, farm))

	assert.Len(t, profile.Farm.Products, 1)
	assert.Len(t, profile.Farm.HandoverOptions, 1)
}

func TestProfileCarriesTheLegalIdentity(t *testing.T) {
	server := testserver.New(t)

	profile := testserver.Decode[api.PartnerProfile](requestProfile(server, server.CreatePartner()))

	assert.Equal(t, "Fournil des Palmistes SARL", profile.LegalName)
	assert.Equal(t, "73282932000074", profile.Siret)
}

func TestSuspendedPartnerHasNoProfile(t *testing.T) {
	server := testserver.New(t)
	farm := createListedFarm(server)
	suspendFarm(t, server, farm)

	requestProfile(server, farm).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestShopProfileListsOnlyItsOwnLiveBaskets(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	liveBasket := shop.CreateBasket()
	shop.WithdrawBasket(shop.CreateBasket().ID).RequireSuccess()
	server.CreatePartner().CreateBasket()

	baskets := *testserver.Decode[api.PartnerProfile](requestProfile(server, shop)).Baskets

	require.Len(t, baskets, 1)
	assert.Equal(t, liveBasket.ID, baskets[0].ID)
}
