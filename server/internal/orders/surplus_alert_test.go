package orders_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/mail"
)

func receiveLastPush(t *testing.T, client *testserver.Client) api.Notification {
	t.Helper()
	pushes := client.ReceivePushes()
	require.NotEmpty(t, pushes)
	return pushes[len(pushes)-1]
}

func receiveAlertMail(t *testing.T, server *testserver.Server) []mail.RenderedMessage {
	_, err := server.Pool.Exec(t.Context(), `UPDATE partners SET alert_email = 'alerts@example.test'`)
	require.NoError(t, err)
	server.RunJob("send-notifications")
	server.RunJob("send-mail")
	return server.MailSender.ListMessages("alerts@example.test")
}

func TestPaymentNotifiesShop(t *testing.T) {
	s := createSurplusScenario(t)

	s.customer.CreatePaidOrder(s.basket.ID)

	push := receiveLastPush(t, s.shop)
	assert.Equal(t, "Maëlys a payé sa commande", push.Title)
	assert.Equal(t, "1 × Panier boulangerie. À remettre\u00a0: mardi 12 janvier, 18:00 – 19:00.", push.Body)
	assert.Equal(t, "/pro", push.Path)
}

func TestCustomerIsNotNotifiedOfOwnPayment(t *testing.T) {
	s := createSurplusScenario(t)

	s.customer.CreatePaidOrder(s.basket.ID)

	assert.Empty(t, s.customer.ReceivePushes())
}

func TestPaymentConfirmedAfterTimeoutNotifiesCustomer(t *testing.T) {
	s := createSurplusScenario(t)
	s.createChargedHold()
	s.server.Clock.Advance(staleAttemptDelay)

	s.server.RunJob("reconcile-payments")

	assert.Equal(t, []string{"Paiement confirmé"}, s.customer.ReceivePushTitles())
}

func TestExpiredHoldNotifiesNobody(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreateHold(s.basket.ID)
	s.server.Clock.Advance(10 * time.Minute)

	s.server.RunJob("expire-unpaid-orders")

	assert.Empty(t, s.customer.ReceivePushes())
	assert.Empty(t, s.shop.ReceivePushes())
}

func TestWithdrawalNotifiesCustomerWithHold(t *testing.T) {
	s := createSurplusScenario(t)
	s.customer.CreateHold(s.basket.ID)

	s.shop.WithdrawBasket(s.basket.ID).RequireSuccess()

	assert.Equal(t, "Fournil des Palmistes\u00a0: votre commande est annulée. Rien n’a été débité.", receiveLastPush(t, s.customer).Body)
}

func TestShopCancellationNotifiesRefundWithReason(t *testing.T) {
	s := createSurplusScenario(t)
	order := s.customer.CreatePaidOrder(s.basket.ID)

	s.shop.CancelBasketOrders(s.basket.ID, "Panne de four").RequireSuccess()

	push := receiveLastPush(t, s.customer)
	assert.Equal(t, "Remboursement de 6,50\u00a0€", push.Title)
	assert.Contains(t, push.Body, "Motif\u00a0: Panne de four")
	assert.Equal(t, "/orders/"+order.ID.String(), push.Path)
}

func TestCustomerCancellationNotifiesShop(t *testing.T) {
	s := createSurplusScenario(t)

	s.customer.CancelOrder(s.customer.CreatePaidOrder(s.basket.ID).ID).RequireSuccess()

	assert.Equal(t, []string{"Maëlys a payé sa commande", "Commande payée annulée\u00a0: Maëlys"}, s.shop.ReceivePushTitles())
}

func TestTwoServersStoreEachOrderEventOnce(t *testing.T) {
	s := createSurplusScenario(t)
	replica := s.server.NewReplica()
	s.customer.CreatePaidOrder(s.basket.ID)

	testserver.RunConcurrently(
		func() { s.server.RunJob("send-notifications") },
		func() { replica.RunJob("send-notifications") },
	)

	assert.Len(t, s.shop.ListNotifications(), 1)
}

func TestPaymentIsMailedToAlertAddressEvenWhenMuted(t *testing.T) {
	s := createSurplusScenario(t)
	s.shop.Patch("/notifications/settings", api.NotificationSettingInput{Kind: api.NotificationKindPayment, IsMuted: true}).RequireSuccess()

	s.customer.CreatePaidOrder(s.basket.ID)

	messages := receiveAlertMail(t, s.server)
	require.Len(t, messages, 1)
	assert.Equal(t, "Maëlys a payé sa commande", messages[0].Subject)
}

func TestAlertMailHoldsNoPickupCode(t *testing.T) {
	s := createSurplusScenario(t)

	order := s.customer.CreatePaidOrder(s.basket.ID)

	assert.NotContains(t, receiveAlertMail(t, s.server)[0].Text, *order.PickupCode)
}
