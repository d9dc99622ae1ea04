package catalog_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

// listBasketIDs follows the cursors of a list of baskets to its end. path must have a query string.
func listBasketIDs(client *testserver.Client, path string) []uuid.UUID {
	var basketIDs []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[api.BasketPage](client.Get(path + "&cursor=" + *cursor))
		for _, basket := range page.Items {
			basketIDs = append(basketIDs, basket.ID)
		}
		cursor = page.NextCursor
	}
	return basketIDs
}

func TestListBasketsPagesBySlotStartThroughEqualStarts(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	late := shop.CreateBasket(withSlotHours(20, 21))
	first, second := shop.CreateBasket(), shop.CreateBasket()
	early := shop.CreateBasket(withSlotHours(14, 15))

	basketIDs := listBasketIDs(server.NewAnonymousClient(), "/baskets?limit=2")

	assert.Equal(t, []uuid.UUID{early.ID, first.ID, second.ID, late.ID}, basketIDs)
}

func TestListBasketsDefaultsToTwentyItems(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	for range 21 {
		shop.CreateBasket()
	}

	assert.Len(t, testserver.Decode[api.BasketPage](shop.Get("/baskets")).Items, 20)
}

func TestListBasketsFiltersByMunicipality(t *testing.T) {
	server := testserver.New(t)
	server.CreatePartner().CreateBasket()
	kourouBasket := server.CreatePartner(func(shop *devapp.PartnerFixture) { shop.MunicipalityCode = "97304" }).CreateBasket()

	basketIDs := listBasketIDs(server.NewAnonymousClient(), "/baskets?municipalityCode=97304")

	assert.Equal(t, []uuid.UUID{kourouBasket.ID}, basketIDs)
}

func TestListBasketsIncludesSoldOutBasket(t *testing.T) {
	server := testserver.New(t)
	basket := server.CreatePartner().CreateBasket(withBasketQuantity(1))
	server.CreateCustomer().CreateHold(basket.ID)

	assert.Equal(t, []uuid.UUID{basket.ID}, listBasketIDs(server.NewAnonymousClient(), "/baskets?limit=100"))
}

func TestListBasketsOmitsDraftWithdrawnAndEndedBaskets(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	shop.CreateBasket(asDraft)
	shop.WithdrawBasket(shop.CreateBasket().ID).RequireSuccess()
	shop.CreateBasket(withSlotHours(13, 14))
	server.Clock.Set(testserver.BuildTime(14, 0))

	assert.JSONEq(t, `{"items": [], "nextCursor": null}`, string(shop.Get("/baskets").Body))
}

func TestGetBasketQuotesRequestedQuantity(t *testing.T) {
	server := testserver.New(t)
	path := "/baskets/" + server.CreatePartner().CreateBasket().ID.String()

	basket := testserver.Decode[api.BasketDetail](server.NewAnonymousClient().Get(path + "?quantity=2"))

	assert.Equal(t, api.Quote{SubtotalCents: 1200, ServiceFeeCents: 60, TotalCents: 1260}, basket.Quote)
}

func TestGetBasketQuotesOneBasketByDefault(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	assert.Equal(t, 650, shop.GetBasket(shop.CreateBasket().ID).Quote.TotalCents)
}

func TestGetBasketHidesDraft(t *testing.T) {
	server := testserver.New(t)
	draft := server.CreatePartner().CreateBasket(asDraft)

	server.NewAnonymousClient().Get("/baskets/"+draft.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestExpireBasketsClosesOnlyEndedLiveBaskets(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	shop.CreateBasket(withSlotHours(13, 14))
	shop.CreateBasket(withSlotHours(13, 14), asDraft)
	shop.CreateBasket(withSlotHours(13, 15))
	server.Clock.Set(testserver.BuildTime(14, 0))

	server.RunJob("expire-baskets")

	statuses, err := database.QueryValues[string](t.Context(), server.Pool, `SELECT status FROM baskets ORDER BY id`)
	require.NoError(t, err)
	assert.Equal(t, []string{"expired", "draft", "published"}, statuses)
}
