package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// recurringScenario is a daily recurring basket whose first basket is reported.
type recurringScenario struct {
	server              *testserver.Server
	shop                *testserver.Client
	recurringBasketPath string
	reportPath          string
}

func createRecurringScenario(t *testing.T) recurringScenario {
	server := testserver.New(t)
	shop := server.CreatePartner()
	recurringBasketPath := "/pro/recurring-baskets/" + shop.CreateRecurringBasket().String()
	server.Clock.Set(testserver.BuildTime(15, 0))
	server.RunJob("publish-recurring-baskets")
	reportPath := createReport(server, server.CreateCustomer(), api.ReportTargetTypeBasket, listLiveBaskets(server)[0].ID)
	return recurringScenario{server, shop, recurringBasketPath, reportPath}
}

func (s recurringScenario) publishNextDay() {
	s.server.Clock.Set(testserver.BuildTime(24+15, 0))
	s.server.RunJob("publish-recurring-baskets")
}

func (s recurringScenario) removeReportedBasket() {
	submitDecision(s.server, s.reportPath+"/remove").RequireSuccess()
}

func TestRemovedRecurringBasketIsNotPublishedAgain(t *testing.T) {
	s := createRecurringScenario(t)
	s.removeReportedBasket()

	s.publishNextDay()

	assert.Empty(t, listLiveBaskets(s.server))
}

func TestRemovalCoversCopyPublishedAfterReport(t *testing.T) {
	s := createRecurringScenario(t)
	s.publishNextDay()

	s.removeReportedBasket()

	assert.Empty(t, listLiveBaskets(s.server))
}

func TestRemovalKeepsBasketPublishedAfterCorrection(t *testing.T) {
	s := createRecurringScenario(t)
	input := s.shop.NewRecurringBasketInput(func(input *api.RecurringBasketInput) { input.Title = "Panier corrigé" })
	s.shop.Put(s.recurringBasketPath, input).RequireSuccess()
	s.publishNextDay()

	s.removeReportedBasket()

	assert.Len(t, listLiveBaskets(s.server), 1)
}

func TestShopIsToldThatRemovalPausedRecurringBasket(t *testing.T) {
	s := createRecurringScenario(t)

	s.removeReportedBasket()

	assert.Contains(t, s.shop.ReceivePushTitles(), "Votre panier récurrent est en pause")
}
