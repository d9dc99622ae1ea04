package orders_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func requestReceipt(client *testserver.Client, order api.Order) *testserver.Response {
	return client.Get("/orders/" + order.ID.String() + "/receipt")
}

func getReceipt(client *testserver.Client, order api.Order) api.Receipt {
	return testserver.Decode[api.Receipt](requestReceipt(client, order))
}

func deliverReceipts(server *testserver.Server) {
	server.RunJob("send-notifications")
	server.RunJob("send-mail")
}

func TestSurplusReceiptListsBasketsAndFee(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	order := testserver.Decode[api.Order](customer.ReserveBasket(server.CreatePartner().CreateBasket().ID, 2))
	customer.PayOrder(order, testserver.ApprovedCard).RequireSuccess()

	receipt := getReceipt(customer, order)

	assert.Equal(t, []api.ReceiptLine{{Name: "Panier boulangerie", QuantityThousandths: 2000, UnitPriceCents: 600, TotalCents: 1200}}, receipt.Lines)
	assert.Equal(t, api.Quote{SubtotalCents: 1200, ServiceFeeCents: 60, TotalCents: 1260}, receipt.Quote)
}

func TestReceiptKeepsSellerIdentityAsAtPayment(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	order := customer.CreatePaidOrder(server.CreatePartner().CreateBasket().ID)
	_, err := server.Pool.Exec(t.Context(), `UPDATE partners SET legal_name = 'Autre SAS', siret = '00000000000000'`)
	require.NoError(t, err)

	seller := getReceipt(customer, order).Seller

	assert.Equal(t, "Fournil des Palmistes SARL", seller.LegalName)
	assert.Equal(t, "73282932000074", seller.Siret)
}

func TestReceiptShowsRefundAsPendingUntilConfirmed(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	order := customer.CreatePaidOrder(server.CreatePartner().CreateBasket().ID)
	customer.CancelOrder(order.ID).RequireSuccess()

	assert.Equal(t, []api.ReceiptRefund{{AmountCents: 650, CreatedAt: testserver.StartTime, IsPending: true}}, getReceipt(customer, order).Refunds)
	server.RunJob("send-refunds")
	assert.False(t, getReceipt(customer, order).Refunds[0].IsPending)
}

func TestReceiptIsVisibleToItsCustomerOnly(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	order := server.CreateCustomer().CreatePaidOrder(shop.CreateBasket().ID)

	requestReceipt(shop, order).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	requestReceipt(server.CreateCustomer(), order).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeclinedPaymentHasNoReceipt(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	order := customer.CreateHold(server.CreatePartner().CreateBasket().ID)
	customer.PayOrder(order, testserver.DeclinedCard)

	requestReceipt(customer, order).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReceiptIsMailedOnce(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	order := customer.CreatePaidOrder(server.CreatePartner().CreateBasket().ID)

	deliverReceipts(server)
	customer.PayOrder(order, testserver.ApprovedCard).RequireSuccess()
	deliverReceipts(server)

	assert.Len(t, server.MailSender.ListMessages(*customer.User.Email), 1)
}

func TestCustomerWithoutEmailDelaysNoOtherReceipt(t *testing.T) {
	server := testserver.New(t)
	basket, customer := server.CreatePartner().CreateBasket(), server.CreateCustomer()
	server.CreatePhoneClient(testserver.PhoneNumber).CreatePaidOrder(basket.ID)
	customer.CreatePaidOrder(basket.ID)

	deliverReceipts(server)

	assert.Len(t, server.MailSender.ListMessages(*customer.User.Email), 1)
}

func TestFarmReceiptMailShowsEveryAmountInCustomerLanguage(t *testing.T) {
	server := testserver.New(t, "RECEIPT_LEGAL_LINE=No VAT applies.")
	customer := server.CreateCustomer(func(input *api.SignUpInput) { input.Language = new(api.LanguageEn) })
	farm := server.CreateFarm()
	farm.OfferRelay(server.CreateRelayPoint())
	customer.CreatePaidFarmOrder(farm, api.HandoverModeRelay, testserver.NewRequestLine(farm.CreateProduct(), 1250))

	deliverReceipts(server)

	text := strings.ReplaceAll(server.MailSender.ListMessages(*customer.User.Email)[0].Text, "\u00a0", " ")
	assert.Contains(t, text, "Aubergine (1.25 kg × 3.60 €) … 4.50 €\nRelay point … 2.00 €\nService fee … 0.50 €\nTotal paid … 7.00 €\n")
	assert.Contains(t, text, "SIRET 73282932000074.\nNo VAT applies.\n")
}
