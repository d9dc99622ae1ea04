package payouts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/clock"
	"katouri/server/internal/partners"
)

const (
	initialIBAN = "FR7630006000011234567890189"
	changedIBAN = "DE89370400440532013000"
)

func (s scenario) downloadBankFile(path string) string {
	return string(s.openPage(path + "/download").RequireSuccess().Body)
}

func (s scenario) changeBankAccount(t *testing.T) {
	account := partners.BankAccount{HolderName: "Léon Prudent", IBAN: changedIBAN}
	_, err := s.server.Partners.ChangeBankAccount(t.Context(), s.shop.User.Partner.ID, account)
	require.NoError(t, err)
}

func TestBankFileTransfersThePayoutToThePartnersAccount(t *testing.T) {
	s := newScenario(t)
	payout := s.createPayout()

	content := strings.Join(strings.Fields(s.downloadBankFile(s.createBankFile())), " ")

	assert.Contains(t, content, `<EndToEndId>`+payout.Reference+`</EndToEndId> </PmtId>`+
		` <Amt> <InstdAmt Ccy="EUR">6.00</InstdAmt> </Amt>`+
		` <Cdtr> <Nm>Fournil des Palmistes SARL</Nm> </Cdtr>`+
		` <CdtrAcct> <Id> <IBAN>FR7630006000011234567890189</IBAN> </Id> </CdtrAcct>`+
		` <RmtInf> <Ustrd>Katouri `+payout.Reference+`, ventes du 11/01/2027 au 17/01/2027</Ustrd>`)
}

func TestBankFileIsAnAttachment(t *testing.T) {
	s := newScenario(t)
	s.createPayout()

	page := s.openPage(s.createBankFile() + "/download")

	assert.Regexp(t, `^attachment; filename=katouri-2027-01-20-[0-9a-f]{4}\.xml$`, page.Header.Get("Content-Disposition"))
}

func TestPendingPayoutEntersNoSecondBankFile(t *testing.T) {
	s := newScenario(t)
	firstPayout := s.createPayout()
	s.createBankFile()
	s.createCollectedOrderOn(21)
	s.runJobOn(27)

	content := s.downloadBankFile(s.createBankFile())

	assert.Contains(t, content, listPayouts(s.shop)[0].Reference)
	assert.NotContains(t, content, firstPayout.Reference)
}

func TestConcurrentRequestsCreateOneBankFile(t *testing.T) {
	s := newScenario(t)
	s.createPayout()
	administrator := s.server.CreateAdministrator()
	statuses := make(chan int, 2)
	createBankFile := func() { statuses <- administrator.SubmitForm("/admin/bank-files/new", nil).Status }

	testserver.RunConcurrently(createBankFile, createBankFile)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{<-statuses, <-statuses})
}

func TestSecondDownloadIsIdenticalAfterAChangeOfBankDetails(t *testing.T) {
	s := newScenario(t)
	s.createPayout()
	path := s.createBankFile()
	expectedContent := s.downloadBankFile(path)

	s.server.Clock.Advance(clock.Day)
	s.changeBankAccount(t)

	assert.Equal(t, expectedContent, s.downloadBankFile(path))
}

func TestRetriedPayoutEntersANewFileWithTheCurrentIBAN(t *testing.T) {
	s := newScenario(t)
	payout := s.createFailedPayout()
	s.changeBankAccount(t)

	s.submitPayoutAction(payout, "retry").RequireSuccess()

	assert.Contains(t, s.downloadBankFile(s.createBankFile()), changedIBAN)
}

func TestBankFileWithARetriedPayoutCannotBeDownloaded(t *testing.T) {
	s := newScenario(t)
	s.createPayout()
	path := s.createBankFile()

	s.submitForm(path + "/mark-failed").RequireSuccess()
	s.submitForm(path + "/retry").RequireSuccess()

	assert.Equal(t, http.StatusConflict, s.openPage(path+"/download").Status)
}

func TestBankFileLeavesOutASuspendedPartner(t *testing.T) {
	s := newScenario(t)
	s.createPayout()
	s.submitPartnerAction("suspend")

	page := s.submitForm("/admin/bank-files/new")

	assert.Contains(t, page.GetText("[role=alert]"), "Aucun versement n’attend de fichier.")
}

func TestBankFileRequiresTheOperatorsAccount(t *testing.T) {
	s := newScenario(t, "PAYOUT_ACCOUNT_HOLDER=", "PAYOUT_ACCOUNT_IBAN=", "PAYOUT_ACCOUNT_BIC=")
	s.createPayout()

	page := s.submitForm("/admin/bank-files/new")

	assert.Contains(t, page.GetText("[role=alert]"), "PAYOUT_ACCOUNT_IBAN")
}

func TestBankFileIsEncryptedAtRest(t *testing.T) {
	s := newScenario(t)
	s.createPayout()
	s.createBankFile()

	var storedContent []byte
	require.NoError(t, s.server.Pool.QueryRow(t.Context(), `SELECT encrypted_content FROM bank_files`).Scan(&storedContent))

	assert.NotContains(t, string(storedContent), initialIBAN)
}

func TestBackOfficePagesNeverShowTheIBAN(t *testing.T) {
	s := newScenario(t)
	payoutPath := "/admin/payouts/" + s.createPayout().ID.String()

	for _, path := range []string{s.createBankFile(), payoutPath, "/admin/payouts", "/admin/bank-files"} {
		assert.NotContains(t, string(s.openPage(path).RequireSuccess().Body), initialIBAN, path)
	}
}
