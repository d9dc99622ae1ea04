package partners_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/partners"
)

const newIBAN = "FR1420041010050500013M02606"

func changeBankAccount(shop *testserver.Client, iban, password string) *testserver.Response {
	return shop.Put("/pro/bank-account", map[string]any{
		"holderName": "Awara SAS", "iban": iban, "proof": map[string]string{"password": password},
	})
}

func decryptBankAccount(t *testing.T, server *testserver.Server, shop *testserver.Client) (partners.BankAccount, error) {
	accounts, err := server.Partners.DecryptBankAccounts(t.Context(), server.Pool, []uuid.UUID{shop.User.Partner.ID})
	return accounts[shop.User.Partner.ID], err
}

func TestIBANIsNotStoredInClear(t *testing.T) {
	server := testserver.New(t)
	server.CreateApplicant()

	var row string
	err := server.Pool.QueryRow(t.Context(), `SELECT bank_accounts::text || encode(encrypted_iban, 'escape') FROM bank_accounts`).Scan(&row)

	require.NoError(t, err)
	assert.NotContains(t, row, "30006000011234567890")
}

func TestChangedBankAccountDecrypts(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	changeBankAccount(shop, strings.ToLower(newIBAN), devapp.Password).RequireSuccess()

	account, err := decryptBankAccount(t, server, shop)

	require.NoError(t, err)
	assert.Equal(t, partners.BankAccount{HolderName: "Awara SAS", IBAN: newIBAN}, account)
}

func TestDecryptionWithAnotherKeyNamesSetting(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	otherCipher, err := partners.NewIBANCipher(strings.Repeat("01", 32))
	require.NoError(t, err)
	server.Partners.IBANCipher = otherCipher

	_, err = decryptBankAccount(t, server, shop)

	assert.ErrorContains(t, err, "IBAN_ENCRYPTION_KEY")
}

func TestCiphertextDoesNotDecryptForAnotherPartner(t *testing.T) {
	server := testserver.New(t)
	shop, otherShop := server.CreatePartner(), server.CreatePartner()
	_, err := server.Pool.Exec(t.Context(),
		`UPDATE bank_accounts SET encrypted_iban = (SELECT encrypted_iban FROM bank_accounts WHERE partner_id = $1)`, shop.User.Partner.ID)
	require.NoError(t, err)

	_, err = decryptBankAccount(t, server, otherShop)

	assert.Error(t, err)
}

func TestBankAccountChangeRequiresIdentityProof(t *testing.T) {
	shop := testserver.New(t).CreatePartner()

	changeBankAccount(shop, newIBAN, "wrong-password").RequireError(http.StatusForbidden, "password_incorrect")

	assert.Equal(t, "FR•• •••• 0189", getBusiness(shop).MaskedIban)
}

func TestBankAccountChangeChecksIBANBeforeProof(t *testing.T) {
	changeBankAccount(testserver.New(t).CreatePartner(), "FR00", "wrong-password").RequireFieldError("iban", "invalid")
}

func TestBankAccountChangeMailsMaskedIBANToBothAddresses(t *testing.T) {
	server := testserver.New(t)
	shop := server.CreatePartner()
	shop.UpdateBusinessProfile().RequireSuccess()

	changeBankAccount(shop, newIBAN, devapp.Password).RequireSuccess()
	server.RunJob("send-mail")

	for _, address := range []string{"alerts@example.test", *shop.User.Email} {
		messages := server.MailSender.ListMessages(address)
		require.Len(t, messages, 1, address)
		assert.Contains(t, messages[0].Text, "FR•• •••• 2606")
	}
}
