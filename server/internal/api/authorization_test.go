package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func setPartnerStatus(t *testing.T, server *testserver.Server, status api.PartnerStatus) {
	_, err := server.Pool.Exec(t.Context(), `UPDATE partners SET status = $1`, status)
	require.NoError(t, err)
}

func TestFarmCannotCreateBasket(t *testing.T) {
	farm := testserver.New(t).CreateFarm()

	farm.Post("/pro/baskets", farm.NewBasketInput()).RequireError(http.StatusForbidden, "forbidden")
}

func TestOnlyApprovedShopCreatesBasket(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()

	for status, expectedCode := range map[api.PartnerStatus]api.ErrorCode{
		"pending": "forbidden", "rejected": "forbidden", "suspended": "partner_suspended",
	} {
		t.Run(string(status), func(t *testing.T) {
			setPartnerStatus(t, server, status)
			shop.WithTest(t).Post("/pro/baskets", shop.NewBasketInput()).RequireError(http.StatusForbidden, expectedCode)
		})
	}
}

func TestBasketOfSuspendedShopIsHidden(t *testing.T) {
	server := testserver.New(t)
	customer, basket := server.CreateCustomer(), server.CreatePartner().CreateBasket()

	setPartnerStatus(t, server, api.PartnerStatusSuspended)

	assert.Empty(t, testserver.Decode[api.BasketPage](customer.Get("/baskets")).Items)
	customer.Get("/baskets/"+basket.ID.String()).RequireError(http.StatusNotFound, "not_found")
	customer.ReserveBasket(basket.ID, 1).RequireError(http.StatusNotFound, "not_found")
}

func TestSuspendedShopStillValidatesPickups(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	order := server.CreateCustomer().CreatePaidOrder(shop.CreateBasket().ID)

	setPartnerStatus(t, server, api.PartnerStatusSuspended)

	shop.ValidatePickup(*order.PickupCode).RequireSuccess()
}
