package payouts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

// failPayoutAfterDeletion returns the payout's page.
func (s scenario) failPayoutAfterDeletion() *testserver.Page {
	payout := s.createSentPayout()
	s.shop.Post("/me/deletion", api.IdentityProofInput{Proof: testserver.PasswordProof}).RequireSuccess()
	return s.submitPayoutAction(payout, "mark-failed").RequireSuccess()
}

func (s scenario) recordManualTransfer(payoutPath, iban string) *testserver.Page {
	return s.server.CreateAdministrator().SubmitForm(payoutPath+"/manual-transfer", testserver.Form{"iban": iban})
}

func TestFailedPayoutOfDeletedPartnerIsListed(t *testing.T) {
	s := newScenario(t)

	path := s.failPayoutAfterDeletion().URL

	assert.Equal(t, path, s.openPage("/admin/payouts?tab=failed").Document.Find(".row-link").AttrOr("href", ""))
}

func TestPayoutOfDeletedPartnerNamesPayee(t *testing.T) {
	page := newScenario(t).failPayoutAfterDeletion()

	assert.Subset(t, page.ListTexts("dd"), []string{"Fournil des Palmistes SARL", "73282932000074"})
}

func TestPayoutOfDeletedPartnerCannotBeRetried(t *testing.T) {
	s := newScenario(t)

	page := s.submitForm(s.failPayoutAfterDeletion().URL + "/retry")

	assert.Equal(t, http.StatusConflict, page.Status)
}

func TestBankFileRetrySkipsDeletedPartner(t *testing.T) {
	s := newScenario(t)
	bankFilePath := s.failPayoutAfterDeletion().Document.Find("dd a").AttrOr("href", "")

	assert.Equal(t, http.StatusConflict, s.submitForm(bankFilePath+"/retry").Status)
}

func TestDeletedPartnerIsNotNotifiedOfFailure(t *testing.T) {
	s := newScenario(t)

	s.failPayoutAfterDeletion()

	kinds, err := database.QueryValues[string](t.Context(), s.server.Pool, `SELECT kind FROM notifications WHERE user_id = $1`, s.shop.User.ID)
	require.NoError(t, err)
	assert.Empty(t, kinds)
}

func TestManualTransferMarksPayoutAsSentToCreditedAccount(t *testing.T) {
	s := newScenario(t)

	page := s.recordManualTransfer(s.failPayoutAfterDeletion().URL, "fr14 2004 1010 0505 0001 3m02 606")

	assert.Equal(t, "Envoyé", page.GetText("hgroup .badge"))
	assert.Contains(t, page.GetText("dd"), "FR•• •••• 2606")
}

func TestManualTransferIsAudited(t *testing.T) {
	s := newScenario(t)

	s.recordManualTransfer(s.failPayoutAfterDeletion().URL, changedIBAN).RequireSuccess()

	assert.Contains(t, s.openPage("/admin/audit").GetText("tbody"), "Virement manuel enregistré")
}

func TestManualTransferRequiresValidIBAN(t *testing.T) {
	s := newScenario(t)

	page := s.recordManualTransfer(s.failPayoutAfterDeletion().URL, "FR00")

	assert.Equal(t, "Cette valeur est incorrecte.", page.GetText("#iban-error"))
}

func TestManualTransferIsRecordedOnce(t *testing.T) {
	s := newScenario(t)
	path := s.failPayoutAfterDeletion().URL
	s.recordManualTransfer(path, changedIBAN).RequireSuccess()

	assert.Equal(t, http.StatusConflict, s.recordManualTransfer(path, changedIBAN).Status)
}

func TestManualTransferIsRefusedWhilePartnerHasAccount(t *testing.T) {
	s := newScenario(t)

	page := s.recordManualTransfer("/admin/payouts/"+s.createFailedPayout().ID.String(), changedIBAN)

	assert.Equal(t, http.StatusConflict, page.Status)
}
