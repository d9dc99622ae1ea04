package api_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

const (
	messageText         = "Le portail est au fond de l’allée."
	unlinkedPhoneNumber = "+594694205678"
	signInPhoneNumber   = "+594694209012"
)

// marketplace is a server on which a customer, a shop and a farm own one resource of each kind.
// The other clients have no relation to them.
type marketplace struct {
	*testserver.Server
	clients map[string]*testserver.Client
	// variables holds the values of the placeholders in testdata/operations.
	variables map[string]any
	baseline  *testserver.Snapshot
}

func newMarketplace(t *testing.T) *marketplace {
	server := testserver.New(t)
	server.Clock.Set(testserver.StartTime.Add(-2 * clock.Week))
	m := &marketplace{Server: server, variables: map[string]any{}}
	customer, shop := server.CreateCustomer(), server.CreatePartner()
	m.variables["reviewId"] = customer.CreateReview(shop, 5).ID
	server.Clock.Set(testserver.StartTime)
	server.RunJob("create-payouts")

	farm, otherCustomer := server.CreateFarm(), server.CreateCustomer()
	customer.PhotoID, otherCustomer.PhotoID = customer.CreatePhoto().ID, otherCustomer.CreatePhoto().ID
	m.clients = map[string]*testserver.Client{
		"anonymous": server.NewAnonymousClient(), "customer": customer, "shop": shop, "farm": farm,
		"other customer": otherCustomer, "other shop": server.CreatePartner(), "other farm": server.CreateFarm(),
		"suspended shop": server.CreatePartner(), "suspended farm": server.CreateFarm(),
	}
	m.createShopResources(customer, shop)
	m.createFarmResources(customer, farm)
	m.createAccountResources(customer)
	m.suspendPartners(t, "suspended shop", "suspended farm")
	return m
}

func readField(response *testserver.Response, path string) string {
	response.RequireSuccess()
	return gjson.GetBytes(response.Body, path).String()
}

func (m *marketplace) createShopResources(customer, shop *testserver.Client) {
	m.variables["payoutId"] = readField(shop.Get("/pro/payouts"), "items.0.id")
	m.variables["reviewedOrderId"] = readField(customer.Get("/orders?scope=past"), "items.0.id")
	m.variables["shopId"] = shop.User.Partner.ID
	customer.AddFavourite(shop)

	basket := shop.CreateBasket(func(input *api.BasketInput) { input.Quantity = 9 })
	paidOrder := customer.CreatePaidOrder(basket.ID)
	m.variables["basketId"], m.variables["heldOrderId"] = basket.ID, customer.CreateHold(basket.ID).ID
	m.variables["paidOrderId"], m.variables["pickupCode"] = paidOrder.ID, *paidOrder.PickupCode
	m.variables["collectedOrderId"] = customer.CreateCollectedOrder(shop).ID
	m.variables["draftId"] = shop.CreateBasket(func(input *api.BasketInput) { input.Status = "draft" }).ID

	soldOutBasket := shop.CreateBasket(func(input *api.BasketInput) { input.Quantity = 1 })
	disputedOrder := customer.CreatePaidOrder(soldOutBasket.ID)
	photoID := uuid.MustParse(readField(customer.UploadFile("/dispute-photos", encodePhoto()), "id"))
	customer.OpenDispute(disputedOrder.ID, func(input *api.DisputeInput) { input.PhotoID = &photoID }).RequireSuccess()
	customer.AddRestockAlert(soldOutBasket.ID).RequireSuccess()
	m.variables["soldOutBasketId"] = soldOutBasket.ID
	m.variables["disputedOrderId"], m.variables["disputePhotoId"] = disputedOrder.ID, photoID

	m.variables["recurringBasketId"] = shop.CreateRecurringBasket()
	shop.AddClosure(25, 26)
	m.variables["closureId"] = shop.ListClosures()[0].ID
	m.variables["whatsAppCode"] = readField(shop.Post("/pro/whatsapp/code", nil), "pendingCode.code")

	conversationID := customer.OpenConversation(m.CreatePartner()).ID
	customer.Put(fmt.Sprintf("/conversations/%s/block", conversationID), nil).RequireSuccess()
	m.variables["blockedConversationId"] = conversationID
}

func (m *marketplace) createFarmResources(customer, farm *testserver.Client) {
	farm.OfferDelivery(300, "97302")
	product := farm.CreateProduct()
	line := testserver.NewRequestLine(product, 2000)
	m.variables["farmId"], m.variables["productId"] = farm.User.Partner.ID, product.ID
	m.variables["optionId"] = readField(farm.Get("/pro/farm-catalog"), `handoverOptions.#(mode=="delivery").id`)
	m.variables["requestedOrderId"] = customer.CreateFarmRequest(farm, line).ID
	m.variables["acceptedOrderId"] = readField(farm.AnswerFarmRequest(customer.CreateFarmRequest(farm, line)), "id")
	m.variables["paidFarmOrderId"] = customer.CreatePaidFarmOrder(farm, api.HandoverModeFarm, line).ID

	conversationID := customer.OpenConversation(farm).ID
	farm.CreateMessages(conversationID, messageText)
	m.variables["conversationId"], m.variables["messageText"] = conversationID, messageText
	m.variables["messageId"] = readField(customer.Get(fmt.Sprintf("/conversations/%s/messages", conversationID)), `items.#(kind=="text").id`)
	m.variables["notificationId"] = customer.ListNotifications()[0].ID
}

func (m *marketplace) createAccountResources(customer *testserver.Client) {
	requestLinkCode := func(phoneNumber string) string {
		customer.Post("/me/phone-codes", object{"phoneNumber": phoneNumber, "proof": testserver.PasswordProof}).RequireSuccess()
		return m.ReadSMSCode(phoneNumber)
	}
	customer.Put("/me/phone", object{"phoneNumber": testserver.PhoneNumber, "code": requestLinkCode(testserver.PhoneNumber)}).RequireSuccess()
	m.variables["phoneNumber"] = readField(customer.Get("/me"), "phoneNumber")
	m.variables["unlinkedPhoneNumber"], m.variables["linkCode"] = unlinkedPhoneNumber, requestLinkCode(unlinkedPhoneNumber)
	m.variables["signInPhoneNumber"], m.variables["signInCode"] = signInPhoneNumber, m.CreateSignInCode(signInPhoneNumber)
	m.variables["email"], m.variables["resetCode"] = *customer.User.Email, m.CreateResetCode(*customer.User.Email)
	m.variables["password"], m.variables["paymentToken"] = devapp.Password, testserver.ApprovedCard
	m.variables["iban"], m.variables["unusedId"] = "FR7630006000011234567890189", uuid.New()
}

// suspendPartners changes only the status, so that the partners keep their unpaid orders.
func (m *marketplace) suspendPartners(t *testing.T, clientNames ...string) {
	for _, name := range clientNames {
		_, err := m.Pool.Exec(t.Context(), `UPDATE partners SET status = 'suspended' WHERE user_id = $1`, m.clients[name].User.ID)
		require.NoError(t, err)
	}
	m.baseline = m.TakeSnapshot()
}
