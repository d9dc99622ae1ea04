package partners

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/iban"
)

// BankAccount is where a partner is paid, with the IBAN in clear. It is never logged or shown.
type BankAccount struct {
	HolderName string
	IBAN       string
}

// MaskedBankAccount is what the app and the back office show of a bank account.
type MaskedBankAccount struct {
	HolderName string
	MaskedIBAN string
	UpdatedAt  time.Time
}

// NewIBANCipher returns AES-GCM with random nonces under a hexadecimal key.
func NewIBANCipher(hexKey string) (cipher.AEAD, error) {
	key, err := hex.DecodeString(hexKey)
	if err != nil {
		return nil, fmt.Errorf("decode IBAN key: %w", err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create IBAN cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}

// SaveBankAccount stores an account whose IBAN is already parsed. The ciphertext is bound to
// partnerID, so it does not decrypt in another partner's row.
func (s *Service) SaveBankAccount(ctx context.Context, db database.Querier, partnerID uuid.UUID, account BankAccount) error {
	encryptedIBAN := s.IBANCipher.Seal(nil, nil, []byte(account.IBAN), partnerID[:])
	_, err := db.Exec(ctx, `
		INSERT INTO bank_accounts (partner_id, holder_name, encrypted_iban, masked_iban, updated_at)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (partner_id) DO UPDATE SET holder_name = $2, encrypted_iban = $3, masked_iban = $4, updated_at = $5`,
		partnerID, account.HolderName, encryptedIBAN, iban.Mask(account.IBAN), s.Clock.Now())
	if err != nil {
		return fmt.Errorf("save bank account of partner %s: %w", partnerID, err)
	}
	return nil
}

// DecryptBankAccounts returns the accounts by partner ID. Only the bank file may call it.
func (s *Service) DecryptBankAccounts(
	ctx context.Context, db database.Querier, partnerIDs []uuid.UUID,
) (map[uuid.UUID]BankAccount, error) {
	rows, err := database.QueryAll[struct {
		PartnerID     uuid.UUID
		HolderName    string
		EncryptedIBAN []byte
	}](ctx, db, `SELECT partner_id, holder_name, encrypted_iban FROM bank_accounts WHERE partner_id = ANY($1)`, partnerIDs)
	if err != nil {
		return nil, fmt.Errorf("read bank accounts: %w", err)
	}
	accounts := make(map[uuid.UUID]BankAccount, len(rows))
	for _, row := range rows {
		number, err := s.IBANCipher.Open(nil, nil, row.EncryptedIBAN, row.PartnerID[:])
		if err != nil {
			return nil, fmt.Errorf("decrypt IBAN of partner %s with IBAN_ENCRYPTION_KEY: %w", row.PartnerID, err)
		}
		accounts[row.PartnerID] = BankAccount{HolderName: row.HolderName, IBAN: string(number)}
	}
	return accounts, nil
}
