package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/catalog"
)

// buildEveningBasket returns an unsaved basket with a slot from 18:00 to 19:00.
func buildEveningBasket(status catalog.BasketStatus, activeOrderCount int) catalog.ShopBasket {
	return catalog.ShopBasket{
		Basket:           catalog.Basket{Status: status, SlotStart: testserver.BuildTime(18, 0), SlotEnd: testserver.BuildTime(19, 0)},
		ActiveOrderCount: activeOrderCount,
	}
}

func TestBasketActionsFollowStatusAndOrders(t *testing.T) {
	for name, test := range map[string]struct {
		basket   catalog.ShopBasket
		hour     int
		expected []catalog.BasketAction
	}{
		"draft":                 {buildEveningBasket("draft", 0), 20, []catalog.BasketAction{"publish", "edit", "delete"}},
		"published":             {buildEveningBasket("published", 0), 12, []catalog.BasketAction{"republish", "changeQuantity", "edit", "withdraw"}},
		"ended":                 {buildEveningBasket("published", 0), 19, []catalog.BasketAction{"republish"}},
		"withdrawn with orders": {buildEveningBasket("withdrawn", 1), 12, []catalog.BasketAction{"republish", "cancelOrders"}},
	} {
		assert.ElementsMatch(t, test.expected, test.basket.ListAllowedActions(testserver.BuildTime(test.hour, 0)), name)
	}
}

func TestRepublishSlotIsNextOneAtSameTimeOfDay(t *testing.T) {
	for name, test := range map[string]struct {
		status            catalog.BasketStatus
		now               time.Time
		expectedDayOffset int
	}{
		"still on sale":             {"published", testserver.BuildTime(12, 0), 1},
		"withdrawn before its slot": {"withdrawn", testserver.BuildTime(12, 0), 0},
		"three days later":          {"expired", testserver.BuildTime(3*24+12, 0), 3},
		"a minute before the start": {"expired", testserver.BuildTime(24+17, 59), 2},
	} {
		start, end := buildEveningBasket(test.status, 0).SuggestRepublishSlot(test.now)

		assert.Equal(t, testserver.BuildTime(test.expectedDayOffset*24+18, 0), start, name)
		assert.Equal(t, time.Hour, end.Sub(start), name)
	}
}

func TestListShopBasketsSeparatesActiveFromPast(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	published, draft := shop.CreateBasket(), shop.CreateBasket(withSlotHours(13, 14), asDraft)
	withdrawn, ended := shop.CreateBasket(), shop.CreateBasket(withSlotHours(13, 14))
	shop.WithdrawBasket(withdrawn.ID).RequireSuccess()
	server.Clock.Set(testserver.BuildTime(14, 0))

	assert.Equal(t, []uuid.UUID{published.ID, draft.ID}, listBasketIDs(shop, "/pro/baskets?scope=active&limit=1"))
	assert.Equal(t, []uuid.UUID{withdrawn.ID, ended.ID}, listBasketIDs(shop, "/pro/baskets?scope=past&limit=1"))
}

func TestShopCannotAccessBasketOfOtherShop(t *testing.T) {
	server := testserver.New(t)
	owner, otherShop := server.CreatePartner(), server.CreatePartner()
	basket, draft := owner.CreateBasket(), owner.CreateBasket(asDraft)

	otherShop.Get("/pro/baskets/"+basket.ID.String()).RequireError(http.StatusNotFound, "not_found")
	otherShop.UpdateBasket(basket).RequireError(http.StatusNotFound, "not_found")
	otherShop.SetBasketQuantity(basket.ID, 5).RequireError(http.StatusNotFound, "not_found")
	otherShop.PublishDraft(draft.ID, draft.SlotStart, draft.SlotEnd).RequireError(http.StatusNotFound, "not_found")
	otherShop.WithdrawBasket(basket.ID).RequireError(http.StatusNotFound, "not_found")
	otherShop.CancelBasketOrders(basket.ID, "Panne de four").RequireError(http.StatusNotFound, "not_found")
	otherShop.Delete("/pro/baskets/"+draft.ID.String()).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listBasketIDs(otherShop, "/pro/baskets?scope=active"))
}
