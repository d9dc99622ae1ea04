package keyrotation_test

import (
	"crypto/cipher"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/keyrotation"
	"katouri/server/internal/partners"
)

// scenario is one bank account and one bank file under the previous key, on a server with a new key.
type scenario struct {
	keyrotation.Rotation
	server          *testserver.Server
	partnerID       uuid.UUID
	downloadPath    string
	bankFileContent []byte
}

func createCipher(t *testing.T, hexByte string) cipher.AEAD {
	aead, err := partners.NewIBANCipher(strings.Repeat(hexByte, 32))
	require.NoError(t, err)
	return aead
}

func createScenario(t *testing.T) scenario {
	server := testserver.New(t)
	shop := server.CreatePartner()
	server.CreateCustomer().CreateCollectedOrder(shop)
	server.Clock.Advance(9 * clock.Day)
	server.RunJob("create-payouts")
	administrator := server.CreateAdministrator()
	downloadPath := administrator.SubmitForm("/admin/bank-files/new", nil).RequireSuccess().URL + "/download"
	content := administrator.OpenPage(downloadPath).RequireSuccess().Body

	rotation := keyrotation.Rotation{PreviousCipher: server.Partners.IBANCipher, CurrentCipher: createCipher(t, "01")}
	server.Partners.IBANCipher, server.Payouts.BankFileCipher = rotation.CurrentCipher, rotation.CurrentCipher
	return scenario{rotation, server, shop.User.Partner.ID, downloadPath, content}
}

func (s scenario) rotateKey(t *testing.T) (changedCount int) {
	changedCount, err := s.ReencryptColumns(t.Context(), s.server.Pool)
	require.NoError(t, err)
	return changedCount
}

func TestIBANDecryptsUnderNewKey(t *testing.T) {
	s := createScenario(t)

	s.rotateKey(t)

	accounts, err := s.server.Partners.DecryptBankAccounts(t.Context(), s.server.Pool, []uuid.UUID{s.partnerID})
	require.NoError(t, err)
	assert.Equal(t, "FR7630006000011234567890189", accounts[s.partnerID].IBAN)
}

func TestBankFileKeepsItsContentUnderNewKey(t *testing.T) {
	s := createScenario(t)

	s.rotateKey(t)

	assert.Equal(t, s.bankFileContent, s.server.CreateAdministrator().OpenPage(s.downloadPath).Body)
}

func TestRepeatedRotationChangesNothing(t *testing.T) {
	s := createScenario(t)

	assert.Equal(t, []int{2, 0}, []int{s.rotateKey(t), s.rotateKey(t)})
}

func TestIncorrectPreviousKeyIsRefused(t *testing.T) {
	s := createScenario(t)
	s.PreviousCipher = createCipher(t, "02")

	_, err := s.ReencryptColumns(t.Context(), s.server.Pool)

	assert.ErrorContains(t, err, "neither the previous key nor IBAN_ENCRYPTION_KEY decrypts the value")
}

func TestUndecryptableValueRollsBackWholeRotation(t *testing.T) {
	s := createScenario(t)
	_, err := s.server.Pool.Exec(t.Context(), `UPDATE bank_files SET encrypted_content = 'corrupt'`)
	require.NoError(t, err)
	expectedTables := s.server.TakeSnapshot().Tables

	_, err = s.ReencryptColumns(t.Context(), s.server.Pool)

	require.ErrorContains(t, err, "bank_files.encrypted_content")
	assert.Equal(t, expectedTables, s.server.TakeSnapshot().Tables)
}

func TestEveryEncryptedColumnIsListed(t *testing.T) {
	expectedNames, err := database.QueryValues[string](t.Context(), testserver.New(t).Pool, `
		SELECT table_name || '.' || column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name LIKE 'encrypted%'`)
	require.NoError(t, err)

	var names []string
	for _, column := range keyrotation.Columns {
		names = append(names, column.Table+"."+column.Name)
	}

	assert.ElementsMatch(t, expectedNames, names)
}
