package favourites_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func asDraft(input *api.BasketInput) {
	input.Status = api.BasketInputStatusDraft
}

func TestPublicationNotifiesFollower(t *testing.T) {
	_, follower, shop := createFollowedShop(t)

	basket := shop.CreateBasket()

	pushes := follower.ReceivePushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, "New basket at Fournil des Palmistes", pushes[0].Title)
	assert.Equal(t, "Panier boulangerie, 6.00\u00a0€ instead of 10.00\u00a0€. Pickup: Tuesday 12 January, 18:00 – 19:00.", pushes[0].Body)
	assert.Equal(t, "/baskets/"+basket.ID.String(), pushes[0].Path)
}

func TestPublicationSkipsFollowersOfOtherShops(t *testing.T) {
	server, follower, _ := createFollowedShop(t)

	server.CreatePartner().CreateBasket()

	assert.Empty(t, follower.ReceivePushes())
}

func TestPublicationSkipsOwnerWhoFollowsOwnShop(t *testing.T) {
	_, _, shop := createFollowedShop(t)
	shop.AddFavourite(shop)

	shop.CreateBasket()

	assert.Empty(t, shop.ReceivePushes())
}

func TestPublicationSkipsLaterFollower(t *testing.T) {
	server, _, shop := createFollowedShop(t)
	laterFollower := server.CreateCustomer()
	shop.CreateBasket()
	server.Clock.Advance(time.Second)

	laterFollower.AddFavourite(shop)

	assert.Empty(t, laterFollower.ReceivePushes())
}

func TestDraftIsNotifiedOnlyOncePublished(t *testing.T) {
	_, follower, shop := createFollowedShop(t)
	draft := shop.CreateBasket(asDraft)
	require.Empty(t, follower.ReceivePushes())

	shop.UpdateBasket(draft, func(input *api.BasketInput) { input.Status = api.BasketInputStatusPublished }).RequireSuccess()

	assert.Len(t, follower.ReceivePushes(), 1)
}

func TestBasketThatEndedDuringDowntimeIsNotNotified(t *testing.T) {
	server, follower, shop := createFollowedShop(t)
	shop.CreateBasket()

	server.Clock.Advance(7 * time.Hour)

	assert.Empty(t, follower.ReceivePushes())
}

func TestEachFollowerIsNotifiedOnceDespiteFailedDeliveryAndEdit(t *testing.T) {
	server, firstFollower, shop := createFollowedShop(t)
	followers := []*testserver.Client{firstFollower, server.CreateCustomer(), server.CreateCustomer()}
	for _, follower := range followers {
		follower.AddFavourite(shop)
	}
	basket := shop.CreateBasket()
	server.PushGateway.FailNextSend()
	require.Error(t, server.App.RunJob(t.Context(), "send-notifications"))

	shop.UpdateBasket(basket, func(input *api.BasketInput) { input.Title = "Panier du soir" }).RequireSuccess()
	server.Clock.Advance(30 * time.Second)

	for _, follower := range followers {
		assert.Len(t, follower.ReceivePushes(), 1)
	}
}

func TestPublicationRequestStoresNoNotification(t *testing.T) {
	_, follower, shop := createFollowedShop(t)

	shop.CreateBasket()

	assert.Empty(t, follower.ListNotifications())
}

func TestTwoServersPushEachPublicationOnce(t *testing.T) {
	server, follower, shop := createFollowedShop(t)
	replica := server.NewReplica()
	for range 25 {
		shop.CreateBasket()
	}

	testserver.RunConcurrently(
		func() { server.RunJob("send-notifications") },
		func() { replica.RunJob("send-notifications") },
	)

	replicaPushes := replica.PushGateway.ListMessages(follower.User.ID.String())
	assert.Len(t, append(follower.ReceivePushes(), replicaPushes...), 25)
}

func TestOneJobRunReachesMoreFollowersThanOneBatch(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	_, err := server.Pool.Exec(t.Context(), `
		WITH followers AS (
			INSERT INTO users (id, display_name, municipality_code, language, terms_accepted_at, created_at)
			SELECT gen_random_uuid(), 'Follower', '97302', 'fr', $2, $2 FROM generate_series(1, 1200) RETURNING id)
		INSERT INTO favourites (user_id, partner_id, created_at) SELECT id, $1, $2 FROM followers`,
		shop.User.Partner.ID, testserver.StartTime)
	require.NoError(t, err)
	shop.CreateBasket()

	server.RunJob("send-notifications")

	var sentCount int
	require.NoError(t, server.Pool.QueryRow(t.Context(),
		`SELECT count(*) FROM notifications WHERE id NOT IN (SELECT notification_id FROM push_outbox)`).Scan(&sentCount))
	assert.Equal(t, 1200, sentCount)
}
