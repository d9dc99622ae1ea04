package website_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func buildPartnerPath(partner *testserver.Client) string {
	return "/partners/" + partner.User.Partner.ID.String()
}

func buildBasketPath(basket api.ShopBasket) string {
	return "/baskets/" + basket.ID.String()
}

func TestBasketPageAllowsNoLineBreakInsideTimeRange(t *testing.T) {
	server := testserver.New(t)
	basket := server.CreatePartner().CreateBasket()

	page := requestPageInLanguage(server, buildBasketPath(basket), "").Body.String()

	assert.Contains(t, page, "<dd>mardi 12 janvier, 18:00\u00a0–\u2060\u00a019:00</dd>")
}

func TestBasketPageHasLinkPreviewWithAbsoluteURLs(t *testing.T) {
	server := testserver.New(t, "PUBLIC_URL=https://katouri.example/")
	basket := server.CreatePartner().CreateBasket()

	page := requestPageInLanguage(server, buildBasketPath(basket), "").Body.String()

	assert.Contains(t, page, `"og:title" content="Panier boulangerie · Fournil des Palmistes"`)
	assert.Contains(t, page, "\"og:description\" content=\"6,00\u00a0€ au lieu de 10,00\u00a0€ · Cayenne · mardi 12 janvier, 18:00 – 19:00\"")
	assert.Contains(t, page, `"og:image" content="https://katouri.example`+basket.Photo.CardURL+`"`)
	assert.Contains(t, page, `"og:url" content="https://katouri.example`+buildBasketPath(basket)+`"`)
}

func TestSharedPagesOpenTheSamePathInTheApp(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()

	for _, path := range []string{buildPartnerPath(shop), buildBasketPath(shop.CreateBasket())} {
		assert.Contains(t, requestPage(server, path).Body.String(), `href="katouri:/`+path+`"`)
	}
}

func TestBasketPageNamesEveryAllergen(t *testing.T) {
	server := testserver.New(t)
	basket := server.CreatePartner().CreateBasket(func(input *api.BasketInput) {
		input.Allergens = api.Allergens{
			"gluten", "crustaceans", "eggs", "fish", "peanuts", "soy", "milk",
			"treeNuts", "celery", "mustard", "sesame", "sulphites", "lupin", "molluscs",
		}
	})

	assert.Contains(t, requestPage(server, buildBasketPath(basket)).Body.String(), "milk, tree nuts, celery")
}

func TestBasketTitleStaysText(t *testing.T) {
	server := testserver.New(t)
	basket := server.CreatePartner().CreateBasket(func(input *api.BasketInput) { input.Title = `"><b>Pâté` })

	page := requestPage(server, buildBasketPath(basket)).Body.String()

	assert.Contains(t, page, "<h1>&#34;&gt;&lt;b&gt;Pâté</h1>")
	assert.NotContains(t, page, "<b>")
}

func TestSoldOutBasketKeepsItsPage(t *testing.T) {
	server := testserver.New(t)
	basket := server.CreatePartner().CreateBasket()
	server.CreateCustomer().ReserveBasket(basket.ID, 2).RequireSuccess()

	assert.Contains(t, requestPage(server, buildBasketPath(basket)).Body.String(), "Sold out")
}

func TestExpiredBasketLeadsToItsShop(t *testing.T) {
	server := testserver.New(t)
	basket := server.CreatePartner().CreateBasket()
	server.Clock.Advance(7 * time.Hour)

	location := requestPage(server, buildBasketPath(basket)).Header().Get("Location")

	page := requestPage(server, location).Body.String()
	assert.Contains(t, page, "<h1>Fournil des Palmistes</h1>")
	assert.Contains(t, page, "This basket is no longer on sale.")
}

func TestWithdrawnBasketLeadsToItsShop(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket()
	shop.WithdrawBasket(basket.ID).RequireSuccess()

	response := requestPage(server, buildBasketPath(basket))

	assert.Equal(t, buildPartnerPath(shop)+"?basket=ended", response.Header().Get("Location"))
}

func TestDraftBasketIsNotFound(t *testing.T) {
	server := testserver.New(t)
	basket := server.CreatePartner().CreateBasket(func(input *api.BasketInput) { input.Status = api.BasketInputStatusDraft })

	assert.Equal(t, http.StatusNotFound, requestPage(server, buildBasketPath(basket)).Code)
}

func TestPagesOfSuspendedShopAreNotFound(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket()
	_, err := server.Pool.Exec(t.Context(), `UPDATE partners SET status = 'suspended'`)
	require.NoError(t, err)

	for _, path := range []string{buildPartnerPath(shop), buildBasketPath(basket)} {
		assert.Equal(t, http.StatusNotFound, requestPage(server, path).Code, path)
	}
}

func TestShopPageLinksToItsLiveBaskets(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket()

	assert.Contains(t, requestPage(server, buildPartnerPath(shop)).Body.String(), `href="`+buildBasketPath(basket)+`"`)
}

func TestFarmPageListsProductsWithPrices(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	farm.CreateProduct()

	assert.Regexp(t, "(?s)Aubergine.*1\u00a0kg.*3.60\u00a0€", requestPage(server, buildPartnerPath(farm)).Body.String())
}

func TestPartnerPageShowsLegalIdentity(t *testing.T) {
	server := testserver.New(t)

	page := requestPage(server, buildPartnerPath(server.CreatePartner())).Body.String()

	assert.Contains(t, page, "Sold by Fournil des Palmistes SARL · SIRET 73282932000074")
}
