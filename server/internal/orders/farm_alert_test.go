package orders_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
)

func TestRequestNotifiesFarmerAndOpensItsCard(t *testing.T) {
	s := createFarmScenario(t)

	order := s.createRequest()

	push := receiveLastPush(t, s.farm)
	assert.Equal(t, "Maëlys vous envoie une demande", push.Title)
	assert.Equal(t, "/messages/"+order.Farm.ConversationID.String()+"?orderId="+order.ID.String(), push.Path)
}

func TestRequestMailListsQuantities(t *testing.T) {
	s := createFarmScenario(t)

	s.createRequest()

	assert.Contains(t, receiveAlertMail(t, s.server)[0].Text, "Aubergine (3\u00a0kg × 3,60\u00a0€)")
}

func TestEachAnswerNotifiesCustomer(t *testing.T) {
	s := createFarmScenario(t)

	for _, acceptedThousandths := range []int{3000, 2000, 0} {
		s.createAnsweredOrder(withAcceptedQuantities(acceptedThousandths))
	}

	assert.Equal(t, []string{"Demande acceptée", "Demande acceptée en partie", "Pas cette fois"}, s.customer.ReceivePushTitles())
}

func TestUnansweredRequestNotifiesCustomer(t *testing.T) {
	s := createFarmScenario(t)
	s.createRequest()
	s.server.Clock.Advance(48 * time.Hour)

	s.server.RunJob("expire-unpaid-orders")

	assert.Equal(t, []string{"Sans réponse"}, s.customer.ReceivePushTitles())
}

func TestFarmerIsRemindedOnceAfterTwentyFourHours(t *testing.T) {
	s := createFarmScenario(t)
	s.createRequest()
	s.server.Clock.Advance(24*time.Hour - time.Second)
	s.server.RunJob("remind-farmers")
	require.Len(t, s.farm.ReceivePushes(), 1)

	s.server.Clock.Advance(time.Second)
	s.server.RunJob("remind-farmers")
	s.server.RunJob("remind-farmers")

	assert.Equal(t, []string{"Maëlys vous envoie une demande", "Maëlys attend votre réponse"}, s.farm.ReceivePushTitles())
}

func TestAnsweredRequestCausesNoReminder(t *testing.T) {
	s := createFarmScenario(t)
	s.createAnsweredOrder()
	s.server.Clock.Advance(25 * time.Hour)

	s.server.RunJob("remind-farmers")

	assert.Equal(t, []string{"Maëlys vous envoie une demande"}, s.farm.ReceivePushTitles())
}

func TestPaymentOnMondayForSaturdayNotifiesFarmerOnMonday(t *testing.T) {
	s := createFarmScenario(t)
	monday := newJanuaryTime(18, 9)
	s.server.Clock.Set(monday)

	s.createPaidOrder(api.HandoverModeFarm)

	push := receiveLastPush(t, s.farm)
	assert.Equal(t, "Aubergine. À remettre\u00a0: samedi 23 janvier, 08:00 – 12:00.", push.Body)
	assert.Equal(t, monday, push.CreatedAt)
}

func TestUnpaidAnswerNotifiesBothPartiesOnExpiry(t *testing.T) {
	s := createFarmScenario(t)
	s.createAnsweredOrder()
	s.server.Clock.Advance(48 * time.Hour)

	s.server.RunJob("expire-unpaid-orders")

	assert.Contains(t, receiveLastPush(t, s.customer).Body, "le délai de paiement est passé")
	assert.Equal(t, "Commande non payée\u00a0: Maëlys", receiveLastPush(t, s.farm).Title)
}

func TestCancelledRequestNotifiesOnlyFarmer(t *testing.T) {
	s := createFarmScenario(t)

	s.customer.CancelOrder(s.createRequest().ID).RequireSuccess()

	assert.Equal(t, "Demande annulée\u00a0: Maëlys", receiveLastPush(t, s.farm).Title)
	assert.Empty(t, s.customer.ReceivePushes())
}

func TestRelayDropOffNotifiesCustomerAndOpensCode(t *testing.T) {
	s := createFarmScenario(t)

	order := s.createCompletedOrder(api.HandoverModeRelay)

	push := receiveLastPush(t, s.customer)
	assert.Contains(t, push.Body, "commande déposée (Relais du Marché)")
	assert.Equal(t, "/orders/"+order.ID.String(), push.Path)
}

func TestHandoverInPersonIsNotNotified(t *testing.T) {
	s := createFarmScenario(t)

	s.createCompletedOrder(api.HandoverModeFarm)

	assert.Equal(t, []string{"Demande acceptée"}, s.customer.ReceivePushTitles())
}
