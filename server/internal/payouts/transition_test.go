package payouts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/api"
)

func (s scenario) createExportedPayout() api.Payout {
	payout := s.createPayout()
	s.createBankFile()
	return payout
}

func (s scenario) createFailedPayout() api.Payout {
	s.submitPayoutAction(s.createExportedPayout(), "mark-failed").RequireSuccess()
	return listPayouts(s.shop)[0]
}

func (s scenario) createSentPayout() api.Payout {
	s.submitPayoutAction(s.createExportedPayout(), "mark-sent").RequireSuccess()
	return listPayouts(s.shop)[0]
}

func TestSentPayoutNamesTheCreditedAccount(t *testing.T) {
	payout := newScenario(t).createSentPayout()

	assert.Equal(t, api.PayoutStatusSent, payout.Status)
	assert.Equal(t, new("FR•• •••• 0189"), payout.MaskedIban)
}

func TestFailedPayoutShowsItsReason(t *testing.T) {
	payout := newScenario(t).createFailedPayout()

	assert.Equal(t, api.PayoutStatusFailed, payout.Status)
	assert.Equal(t, new("Compte clôturé."), payout.FailureReason)
}

func TestFailureRequiresAReason(t *testing.T) {
	s := newScenario(t)
	path := "/admin/payouts/" + s.createExportedPayout().ID.String() + "/mark-failed"

	page := s.server.CreateAdministrator().SubmitForm(path, nil)

	assert.Equal(t, "Ce champ est obligatoire.", page.GetText("#reason-error"))
}

func TestRetryClearsTheFailure(t *testing.T) {
	s := newScenario(t)

	s.submitPayoutAction(s.createFailedPayout(), "retry").RequireSuccess()

	payout := listPayouts(s.shop)[0]
	assert.Equal(t, api.PayoutStatusPending, payout.Status)
	assert.Nil(t, payout.FailureReason)
}

func TestSentPayoutFailsWhenTheBankReturnsIt(t *testing.T) {
	s := newScenario(t)

	s.submitPayoutAction(s.createSentPayout(), "mark-failed").RequireSuccess()

	assert.Equal(t, api.PayoutStatusFailed, listPayouts(s.shop)[0].Status)
}

func TestInvalidTransitionIsRefused(t *testing.T) {
	for name, testCase := range map[string]struct {
		createPayout func(scenario) api.Payout
		action       string
	}{
		"sending without a bank file": {scenario.createPayout, "mark-sent"},
		"sending twice":               {scenario.createSentPayout, "mark-sent"},
		"sending a failed payout":     {scenario.createFailedPayout, "mark-sent"},
		"retrying a pending payout":   {scenario.createExportedPayout, "retry"},
		"retrying a sent payout":      {scenario.createSentPayout, "retry"},
	} {
		t.Run(name, func(t *testing.T) {
			s := newScenario(t)

			page := s.submitPayoutAction(testCase.createPayout(s), testCase.action)

			assert.Equal(t, http.StatusConflict, page.Status)
		})
	}
}

func TestBankFileOutcomeAppliesOnlyToItsPendingPayouts(t *testing.T) {
	s := newScenario(t)
	firstPayout := s.createPayout()
	s.createCollectedOrderOn(21)
	s.runJobOn(27)
	path := s.createBankFile()
	s.submitPayoutAction(firstPayout, "mark-sent").RequireSuccess()

	s.submitForm(path + "/mark-failed").RequireSuccess()

	payouts := listPayouts(s.shop)
	assert.Equal(t, []api.PayoutStatus{"failed", "sent"}, []api.PayoutStatus{payouts[0].Status, payouts[1].Status})
}

func TestPartnerIsNotifiedOfEachStatus(t *testing.T) {
	s := newScenario(t)
	payout := s.createSentPayout()
	s.submitPayoutAction(payout, "mark-failed").RequireSuccess()

	var texts []string
	for _, notification := range s.shop.ReceivePushes() {
		if notification.Path == "/pro/payouts/"+payout.ID.String() {
			texts = append(texts, notification.Title+". "+notification.Body)
		}
	}

	assert.ElementsMatch(t, []string{
		"Versement de 6,00\u00a0€ en préparation. Il couvre vos ventes de la semaine du 11 janvier 2027.",
		"Versement de 6,00\u00a0€ envoyé. Le virement est parti vers votre compte FR•• •••• 0189.",
		"Le versement de 6,00\u00a0€ a échoué. Cette somme vous reste due. Motif\u00a0: Compte clôturé.",
	}, texts)
}

func TestEveryPayoutActionIsAudited(t *testing.T) {
	s := newScenario(t)
	payout := s.createPayout()
	s.submitForm("/admin/payouts/run").RequireSuccess()
	s.downloadBankFile(s.createBankFile())
	for _, action := range []string{"mark-sent", "mark-failed", "retry"} {
		s.submitPayoutAction(payout, action).RequireSuccess()
	}

	log := s.openPage("/admin/audit").GetText("tbody")

	for _, label := range []string{
		"Calcul des versements lancé", "Fichier SEPA créé", "Fichier SEPA téléchargé",
		"Versement marqué comme envoyé", "Versement marqué comme échoué", "Versement relancé",
	} {
		assert.Contains(t, log, label)
	}
}
