package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestActiveOrderBlocksBothParties(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()

	customer.CreateHold(shop.CreateBasket().ID)

	assert.Equal(t, []api.DeletionBlocker{{Kind: "placedOrders", Count: 1}}, listBlockers(customer))
	assert.Equal(t, []api.DeletionBlocker{{Kind: "receivedOrders", Count: 1}}, listBlockers(shop))
}

func TestOpenDisputeBlocksBothParties(t *testing.T) {
	s := createScenario(t)

	s.customer.OpenDispute(s.deliverOrder().ID).RequireSuccess()

	assert.Equal(t, []api.DeletionBlocker{{Kind: "disputes", Count: 1}}, listBlockers(s.customer))
	assert.Contains(t, listBlockers(s.farm), api.DeletionBlocker{Kind: "disputes", Count: 1})
}

func TestEarningsWithoutPayoutBlockPartner(t *testing.T) {
	assert.Equal(t, []api.DeletionBlocker{{Kind: "payouts", Count: 1}}, listBlockers(createScenario(t).farm))
}

func TestUnsentPayoutBlocksPartner(t *testing.T) {
	s := createScenario(t)

	s.createPayouts()

	assert.Equal(t, []api.DeletionBlocker{{Kind: "payouts", Count: 1}}, listBlockers(s.farm))
}

func TestBlockedDeletionChangesNothing(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	customer.CreatePaidOrder(server.CreatePartner().CreateBasket().ID)

	deleteAccount(customer).RequireError(http.StatusConflict, "deletion_blocked")

	assert.Equal(t, customer.User, testserver.Decode[api.User](customer.Get("/me")))
}

func TestReservationAndShopDeletionNeverBothSucceed(t *testing.T) {
	server := testserver.New(t)
	for range 10 {
		shop, customer := server.CreatePartner(), server.CreateCustomer()
		basketID := shop.CreateBasket().ID
		var reservationStatus, deletionStatus int

		testserver.RunConcurrently(
			func() { reservationStatus = customer.ReserveBasket(basketID, 1).Status },
			func() { deletionStatus = deleteAccount(shop).Status },
		)

		assert.NotEqual(t, reservationStatus < 300, deletionStatus < 300, "statuses %d and %d", reservationStatus, deletionStatus)
	}
}
