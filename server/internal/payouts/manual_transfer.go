package payouts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
	"katouri/server/internal/iban"
)

// AuditActionRecordManualTransfer is the audit action of RecordManualTransfer.
const AuditActionRecordManualTransfer audit.Action = "payout.recordManualTransfer"

const manualTransferCondition = `payouts.status = 'failed' AND partners.status = 'deleted'`

// Payee is the business that a payout is owed to.
type Payee struct {
	LegalName        string
	SIRET            string
	Address          string
	MunicipalityCode string
}

// GetPayee reads the latest receipt of a payout's orders, because receipts outlive the partner's account.
func (s *Service) GetPayee(ctx context.Context, payoutID uuid.UUID) (Payee, error) {
	payee, err := database.QueryOne[Payee](ctx, s.Pool, `
		SELECT seller_legal_name AS legal_name, seller_siret AS siret, seller_address AS address,
			seller_municipality_code AS municipality_code
		FROM payout_items JOIN receipts USING (order_id) WHERE payout_id = $1 ORDER BY sequence_number DESC LIMIT 1`, payoutID)
	if err != nil {
		return Payee{}, fmt.Errorf("get payee of payout %s: %w", payoutID, err)
	}
	return payee, nil
}

// RecordManualTransfer marks the failed payout of a deleted partner as sent to creditedIBAN, outside
// any bank file. Only the masked IBAN is stored.
func (s *Service) RecordManualTransfer(ctx context.Context, administratorID, payoutID uuid.UUID, creditedIBAN string) error {
	number, err := iban.Parse(creditedIBAN)
	if err != nil {
		return apperror.NewFieldError("iban", apperror.Invalid)
	}
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		payouts, err := lockPayouts(ctx, tx, `WHERE payouts.id = $1 AND `+manualTransferCondition, payoutID)
		if err != nil {
			return err
		}
		tx.QueueStatement(`UPDATE payouts SET masked_iban = $2 WHERE id = $1`, payoutID, iban.Mask(number))
		entry := s.buildPayoutAuditEntry(administratorID, AuditActionRecordManualTransfer, payouts[0])
		return s.applyStatusChange(ctx, tx, payouts, StatusChange{AdministratorID: administratorID, Status: StatusSent}, entry)
	})
	if err != nil {
		return fmt.Errorf("record manual transfer of payout %s: %w", payoutID, err)
	}
	return nil
}
