package payouts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
	"katouri/server/internal/iban"
	"katouri/server/internal/sepa"
)

// whereExportable selects the payouts that the next bank file takes.
const whereExportable = `WHERE bank_file_id IS NULL AND partners.status = 'approved' `

// ExportPreview describes the bank file that CreateBankFile would create now.
type ExportPreview struct {
	PayoutCount int
	TotalCents  int
}

// HasAccount reports whether the operator's bank account is configured.
func (s *Service) HasAccount() bool {
	return s.Account.IBAN != ""
}

// GetExportPreview adds up the exportable payouts.
func (s *Service) GetExportPreview(ctx context.Context) (ExportPreview, error) {
	preview, err := database.QueryOne[ExportPreview](ctx, s.Pool, `
		SELECT count(*) AS payout_count, coalesce(sum(amount_cents), 0)::bigint AS total_cents
		FROM (`+selectPayouts+whereExportable+`) AS exportable`)
	if err != nil {
		return ExportPreview{}, fmt.Errorf("sum exportable payouts: %w", err)
	}
	return preview, nil
}

// CreateBankFile stores a SEPA file of the pending payouts that are in no file yet.
func (s *Service) CreateBankFile(ctx context.Context, administratorID uuid.UUID) (bankFileID uuid.UUID, err error) {
	if !s.HasAccount() {
		return uuid.Nil, apperror.New(apperror.InvalidTransition, "create bank file: PAYOUT_ACCOUNT_IBAN is not set")
	}
	file := BankFile{ID: database.NewID(), CreatedAt: s.Clock.Now()}
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		// A concurrent call waits for these locks, and then finds that the payouts have a file.
		payouts, err := lockPayouts(ctx, tx, whereExportable)
		if err != nil {
			return err
		}
		batch, err := s.buildBatch(ctx, tx, file, payouts)
		if err != nil {
			return err
		}
		if err := s.storeBankFile(ctx, tx, file, batch, payouts); err != nil {
			return err
		}
		return audit.Record(ctx, tx, s.buildBankFileAuditEntry(administratorID, AuditActionCreateBankFile, file))
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create bank file: %w", err)
	}
	return file.ID, nil
}

// buildBatch returns one transfer per payout, in the same order.
func (s *Service) buildBatch(ctx context.Context, db database.Querier, file BankFile, payouts []Payout) (sepa.Batch, error) {
	var partnerIDs []uuid.UUID
	for _, payout := range payouts {
		partnerIDs = append(partnerIDs, payout.PartnerID)
	}
	accounts, err := s.Partners.DecryptBankAccounts(ctx, db, partnerIDs)
	if err != nil {
		return sepa.Batch{}, err
	}
	batch := sepa.Batch{
		MessageID: file.FormatMessageID(), CreatedAt: file.CreatedAt,
		DebtorName: s.Account.HolderName, DebtorIBAN: s.Account.IBAN, DebtorBIC: s.Account.BIC,
	}
	for _, payout := range payouts {
		account, exists := accounts[payout.PartnerID]
		if !exists {
			return sepa.Batch{}, fmt.Errorf("partner %s has no bank account", payout.PartnerID)
		}
		batch.Transfers = append(batch.Transfers, sepa.Transfer{
			EndToEndID:   payout.FormatReference(),
			AmountCents:  payout.AmountCents,
			CreditorName: account.HolderName,
			CreditorIBAN: account.IBAN,
			RemittanceText: fmt.Sprintf("Katouri %s, ventes du %s au %s",
				payout.FormatReference(), formatNumericDate(payout.PeriodStart), formatNumericDate(payout.GetLastDay())),
		})
	}
	return batch, nil
}

func (s *Service) storeBankFile(ctx context.Context, tx *database.Tx, file BankFile, batch sepa.Batch, payouts []Payout) error {
	content, err := batch.EncodeXML()
	if err != nil {
		return err
	}
	var maskedIBANs []string
	for _, transfer := range batch.Transfers {
		maskedIBANs = append(maskedIBANs, iban.Mask(transfer.CreditorIBAN))
	}
	_, err = tx.Exec(ctx, `
		WITH stored AS (
			INSERT INTO bank_files (id, encrypted_content, payout_count, total_cents, created_at) VALUES ($1, $2, $3, $4, $5))
		UPDATE payouts SET bank_file_id = $1, masked_iban = exported.masked_iban
		FROM unnest($6::uuid[], $7::text[]) AS exported (id, masked_iban) WHERE payouts.id = exported.id`,
		file.ID, s.BankFileCipher.Seal(nil, nil, content, file.ID[:]), len(payouts), batch.CalculateTotalCents(), file.CreatedAt,
		listPayoutIDs(payouts), maskedIBANs)
	return err
}
