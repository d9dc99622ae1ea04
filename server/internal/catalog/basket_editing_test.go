package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestUpdateBasketPublishesDraft(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	draft := shop.CreateBasket(asDraft)

	shop.UpdateBasket(draft).RequireSuccess()

	assert.Equal(t, api.BasketStatusPublished, shop.GetBasket(draft.ID).Status)
}

func TestPublicationRejectsStartedSlot(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	draft := shop.CreateBasket(asDraft)
	server.Clock.Set(testserver.BuildTime(18, 30))

	shop.UpdateBasket(draft).RequireFieldError("slotStart", "in_past")
}

func TestUpdateBasketAcceptsUnchangedStartInPast(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket()
	server.Clock.Set(testserver.BuildTime(18, 30))

	shop.UpdateBasket(basket, withTitle("Panier du soir")).RequireSuccess()

	assert.Equal(t, "Panier du soir", shop.GetBasket(basket.ID).Title)
}

func TestUpdateBasketRejectsNewStartInPast(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	shop.UpdateBasket(shop.CreateBasket(), withSlotHours(11, 19)).RequireFieldError("slotStart", "in_past")
}

func TestUpdateBasketRejectsEndInPast(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket(withSlotHours(18, 21))
	server.Clock.Set(testserver.BuildTime(20, 0))

	shop.UpdateBasket(basket, withSlotHours(18, 19)).RequireFieldError("slotEnd", "in_past")
}

func TestPublishedBasketCannotBecomeDraft(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	shop.UpdateBasket(shop.CreateBasket(), asDraft).RequireError(http.StatusConflict, "invalid_transition")
}

func TestWithdrawnBasketCannotBeEdited(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	basket := shop.CreateBasket()
	shop.WithdrawBasket(basket.ID).RequireSuccess()

	shop.UpdateBasket(basket).RequireError(http.StatusConflict, "invalid_transition")
}

func TestEndedBasketCannotBeEdited(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket()
	server.Clock.Set(testserver.BuildTime(19, 0))

	shop.UpdateBasket(basket, withSlotHours(20, 21)).RequireError(http.StatusConflict, "invalid_transition")
}

func TestActiveOrderLocksPricesAndSlot(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	heldBasket, paidBasket := shop.CreateBasket(), shop.CreateBasket()
	customer.CreateHold(heldBasket.ID)
	customer.CreatePaidOrder(paidBasket.ID)

	for name, override := range map[string]func(*api.BasketInput){
		"price":          withPrices(1000, 500),
		"original value": withPrices(1200, 600),
		"slot start":     withSlotHours(17, 19),
		"slot end":       withSlotHours(18, 20),
	} {
		t.Run(name, func(t *testing.T) {
			shop.WithTest(t).UpdateBasket(heldBasket, override).RequireError(http.StatusConflict, "basket_locked")
			shop.WithTest(t).UpdateBasket(paidBasket, override).RequireError(http.StatusConflict, "basket_locked")
		})
	}
}

func TestQuantityNeverDropsBelowHeldPlusSold(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	basket := shop.CreateBasket(withBasketQuantity(5))
	customer.CreatePaidOrder(basket.ID)
	customer.CreateHold(basket.ID)

	violation := shop.UpdateBasket(basket, withBasketQuantity(1)).RequireFieldError("quantity", "too_small")

	assert.Equal(t, 2, *violation.Limit)
}

func TestLoweringQuantityToReservedMarksBasketSoldOut(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket()
	server.CreateCustomer().CreateHold(basket.ID)

	shop.UpdateBasket(basket, withBasketQuantity(1)).RequireSuccess()

	assert.Equal(t, api.BasketStatusSoldOut, shop.GetBasket(basket.ID).Status)
}

func TestRaisingQuantityReopensSoldOutBasket(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket(withBasketQuantity(1))
	server.CreateCustomer().CreatePaidOrder(basket.ID)

	basket = testserver.Decode[api.ShopBasket](shop.UpdateBasket(basket, withBasketQuantity(4)))

	assert.Equal(t, api.BasketStatusPublished, basket.Status)
	assert.Equal(t, 3, basket.Remaining)
}

func TestConcurrentQuantityChangeLosesNoReservation(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket(withBasketQuantity(10))
	var operations []func()
	for range 6 {
		customer := server.CreateCustomer()
		operations = append(operations,
			func() { customer.CreateHold(basket.ID) },
			func() { shop.UpdateBasket(basket, withBasketQuantity(20)).RequireSuccess() },
		)
	}

	testserver.RunConcurrently(operations...)

	assert.Equal(t, 14, shop.GetBasket(basket.ID).Remaining)
}

func TestUpdateRejectsVersionFromBeforeAnotherEdit(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	basket := shop.CreateBasket()
	shop.UpdateBasket(basket, withTitle("Panier du soir")).RequireSuccess()

	shop.UpdateBasket(basket, withBasketQuantity(5)).RequireError(http.StatusConflict, "basket_changed")
}

func TestOutdatedUpdateDoesNotRestoreLoweredQuantity(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	basket := shop.CreateBasket(withBasketQuantity(5))
	shop.SetBasketQuantity(basket.ID, 1).RequireSuccess()

	shop.UpdateBasket(basket, withTitle("Panier du soir")).RequireError(http.StatusConflict, "basket_changed")

	assert.Equal(t, 1, shop.GetBasket(basket.ID).Remaining)
}

func TestUpdateRejectsVersionFromBeforePublication(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	draft := shop.CreateBasket(asDraft)
	shop.PublishDraft(draft.ID, draft.SlotStart, draft.SlotEnd).RequireSuccess()

	shop.UpdateBasket(draft, asDraft).RequireError(http.StatusConflict, "basket_changed")
}

func TestOneOfTwoConcurrentUpdatesIsSaved(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	basket := shop.CreateBasket()
	statuses := make([]int, 2)

	testserver.RunConcurrently(
		func() { statuses[0] = shop.UpdateBasket(basket, withTitle("Panier du soir")).Status },
		func() { statuses[1] = shop.UpdateBasket(basket, withBasketQuantity(5)).Status },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestReservationCausesNoVersionConflict(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket()
	server.CreateCustomer().ReserveBasket(basket.ID, 2).RequireSuccess()

	shop.UpdateBasket(basket, withTitle("Panier du soir")).RequireSuccess()
}

func TestRepeatedUpdateCausesNoVersionConflict(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	basket := shop.CreateBasket()
	shop.UpdateBasket(basket, withTitle("Panier du soir")).RequireSuccess()

	shop.UpdateBasket(basket, withTitle("Panier du soir")).RequireSuccess()
}

func TestSetBasketQuantityKeepsEditFromAnotherPhone(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	basket := shop.CreateBasket()
	shop.UpdateBasket(basket, withTitle("Panier du soir")).RequireSuccess()

	basket = testserver.Decode[api.ShopBasket](shop.SetBasketQuantity(basket.ID, 5))

	assert.Equal(t, "Panier du soir", basket.Title)
	assert.Equal(t, 5, basket.Remaining)
}

func TestSetBasketQuantityRejectsLessThanReserved(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	basket := shop.CreateBasket()
	server.CreateCustomer().ReserveBasket(basket.ID, 2).RequireSuccess()

	shop.SetBasketQuantity(basket.ID, 1).RequireFieldError("quantity", "too_small")
}

func TestPublishDraftChangesOnlySlotAndStatus(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	draft := shop.CreateBasket(asDraft, withTitle("Panier du soir"))

	shop.PublishDraft(draft.ID, testserver.BuildTime(20, 0), testserver.BuildTime(21, 0)).RequireSuccess()

	basket := shop.GetBasket(draft.ID)
	assert.Equal(t, api.BasketStatusPublished, basket.Status)
	assert.Equal(t, testserver.BuildTime(20, 0), basket.SlotStart)
	assert.Equal(t, "Panier du soir", basket.Title)
}

func TestPublishDraftRejectsPublishedBasket(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	basket := shop.CreateBasket()

	shop.PublishDraft(basket.ID, basket.SlotStart, basket.SlotEnd).RequireError(http.StatusConflict, "invalid_transition")
}

func TestDeleteRemovesDraft(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	path := "/pro/baskets/" + shop.CreateBasket(asDraft).ID.String()

	shop.Delete(path).RequireSuccess()

	shop.Get(path).RequireError(http.StatusNotFound, "not_found")
}

func TestDeleteRejectsPublishedBasket(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	shop.Delete("/pro/baskets/"+shop.CreateBasket().ID.String()).RequireError(http.StatusConflict, "invalid_transition")
}
