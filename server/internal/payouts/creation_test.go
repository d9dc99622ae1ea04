package payouts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestWeekEndsAtMondayMidnightInCayenneAndIsPaidOutOnce(t *testing.T) {
	s := newScenario(t)
	s.customer.CancelOrder(s.createPaidOrder().ID).RequireSuccess()
	s.server.Clock.Set(buildJanuaryTime(17, 23, 30))
	s.createCollectedOrder()
	s.server.Clock.Set(buildJanuaryTime(18, 0, 0))
	s.createCollectedOrder()

	s.runJobOn(20)
	s.runJobOn(20)

	assert.Equal(t, map[string]int{"2027-01-11": 600}, listAmountsByWeek(s.shop))
}

func TestNoPayoutIsCreatedBeforeWednesday(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrder()
	s.server.Clock.Set(buildJanuaryTime(19, 23, 59))

	s.server.RunJob("create-payouts")

	assert.Empty(t, listPayouts(s.shop))
}

func TestOrderIsNotPaidOutAgainInALaterWeek(t *testing.T) {
	s := newScenario(t)
	s.createPayout()
	s.createCollectedOrderOn(21)

	s.runJobOn(27)

	assert.Equal(t, map[string]int{"2027-01-11": 600, "2027-01-18": 600}, listAmountsByWeek(s.shop))
}

func TestJobCreatesOnePayoutPerWeekMissedDuringDowntime(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrderOn(12)
	s.createCollectedOrderOn(26)
	s.createCollectedOrderOn(27)

	s.runJobOn(36)

	assert.Equal(t, map[string]int{"2027-01-11": 600, "2027-01-25": 1200}, listAmountsByWeek(s.shop))
}

func TestConcurrentJobsOnTwoServersCreateOnePayout(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrder()
	s.server.Clock.Set(buildJanuaryTime(20, 0, 0))
	replica := s.server.NewReplica()
	runOnServer := func() { s.server.RunJob("create-payouts") }
	runOnReplica := func() { replica.RunJob("create-payouts") }

	testserver.RunConcurrently(runOnServer, runOnReplica, runOnServer, runOnReplica)

	assert.Equal(t, map[string]int{"2027-01-11": 600}, listAmountsByWeek(s.shop))
}

func TestFarmPayoutIncludesTheHandoverFee(t *testing.T) {
	s := newScenario(t)
	farm := s.server.CreateFarm()
	farm.OfferRelay(s.server.CreateRelayPoint())
	order := s.customer.CreatePaidFarmOrder(farm, api.HandoverModeRelay, testserver.NewRequestLine(farm.CreateProduct(), 2000))
	farm.CompleteFarmOrder(order.ID).RequireSuccess()

	s.runJobOn(20)

	assert.Equal(t, map[string]int{"2027-01-11": 720 + 200}, listAmountsByWeek(farm))
}

func TestNoShowIsNotPaidOut(t *testing.T) {
	s := newScenario(t)
	s.createPaidOrder()
	s.server.Clock.Set(buildJanuaryTime(13, 0, 0))
	s.server.RunJob("mark-no-shows")

	s.runJobOn(20)

	assert.Empty(t, listPayouts(s.shop))
}

func TestNoShowMarkedCollectedIsPaidOutInTheWeekOfTheDecision(t *testing.T) {
	s := newScenario(t)
	order := s.createPaidOrder()
	s.server.Clock.Set(buildJanuaryTime(21, 9, 0))
	s.server.RunJob("mark-no-shows")
	s.submitForm("/admin/orders/" + order.ID.String() + "/complete").RequireSuccess()

	s.runJobOn(27)

	assert.Equal(t, map[string]int{"2027-01-18": 600}, listAmountsByWeek(s.shop))
}

func TestSuspensionPausesPayoutsUntilReinstatement(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrder()

	s.submitPartnerAction("suspend")
	s.runJobOn(20)
	assert.Empty(t, listPayouts(s.shop))

	s.submitPartnerAction("reinstate")
	s.runJobOn(27)
	assert.Equal(t, map[string]int{"2027-01-11": 600}, listAmountsByWeek(s.shop))
}

func TestAdministratorRunsTheJob(t *testing.T) {
	s := newScenario(t)
	s.createCollectedOrder()
	s.server.Clock.Set(buildJanuaryTime(20, 9, 0))

	page := s.submitForm("/admin/payouts/run").RequireSuccess()

	assert.Contains(t, page.GetText("main"), "Versements créés : 1.")
	assert.Contains(t, page.GetText("tbody"), "Du 11/01 au 17/01/2027 Attend un fichier SEPA 6,00 € En attente")
}
