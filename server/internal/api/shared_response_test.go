package api_test

import (
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
)

func TestSharedBasketListShowsEveryEarlierChangeOfStock(t *testing.T) {
	server := testserver.New(t)
	shop, visitor := server.CreatePartner(), server.NewAnonymousClient()
	basket := shop.CreateBasket()
	var isFinished atomic.Bool
	requestListRepeatedly := func() {
		for !isFinished.Load() {
			visitor.Get("/baskets")
		}
	}

	testserver.RunConcurrently(requestListRepeatedly, requestListRepeatedly, func() {
		defer isFinished.Store(true)
		for quantity := 3; quantity <= 50; quantity++ {
			shop.SetBasketQuantity(basket.ID, quantity).RequireSuccess()
			assert.Equal(t, strconv.Itoa(quantity), readField(visitor.Get("/baskets"), "items.0.remaining"))
		}
	})
}
