package payouts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
)

// previousStatuses is the state machine. A sent payout can fail, because a bank can return a transfer.
var previousStatuses = map[Status][]Status{
	StatusSent:    {StatusPending},
	StatusFailed:  {StatusPending, StatusSent},
	StatusPending: {StatusFailed},
}

// allowedChangeCondition takes the previous statuses as $2. It excludes the failed payouts of deleted
// partners: no bank file would take one after a retry, so it waits for RecordManualTransfer.
const allowedChangeCondition = `payouts.status = ANY($2) AND NOT (` + manualTransferCondition + `)`

// The audit actions of a change to each status, for one payout and for those of a bank file.
var (
	PayoutAuditActions   = map[Status]audit.Action{StatusSent: "payout.markSent", StatusFailed: "payout.markFailed", StatusPending: "payout.retry"}
	BankFileAuditActions = map[Status]audit.Action{StatusSent: "bankFile.markSent", StatusFailed: "bankFile.markFailed", StatusPending: "bankFile.retry"}
)

// StatusChange is an administrator's record of what the bank did. A change to StatusPending is a retry.
type StatusChange struct {
	AdministratorID uuid.UUID
	Status          Status
	// FailureReason goes with StatusFailed. The partner reads it.
	FailureReason string
}

// ChangePayoutStatus applies change to one payout, which must be in a bank file.
func (s *Service) ChangePayoutStatus(ctx context.Context, payoutID uuid.UUID, change StatusChange) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		payouts, err := lockPayouts(ctx, tx, `WHERE payouts.id = $1 AND bank_file_id IS NOT NULL AND `+allowedChangeCondition,
			payoutID, previousStatuses[change.Status])
		if err != nil {
			return err
		}
		entry := s.buildPayoutAuditEntry(change.AdministratorID, PayoutAuditActions[change.Status], payouts[0])
		return s.applyStatusChange(ctx, tx, payouts, change, entry)
	})
	if err != nil {
		return fmt.Errorf("change payout %s to status %s: %w", payoutID, change.Status, err)
	}
	return nil
}

// ChangeBankFileStatus applies change to every payout of a bank file that allows it, except the sent ones.
func (s *Service) ChangeBankFileStatus(ctx context.Context, bankFileID uuid.UUID, change StatusChange) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		file, err := GetBankFile(ctx, tx, bankFileID)
		if err != nil {
			return err
		}
		payouts, err := lockPayouts(ctx, tx, `WHERE bank_file_id = $1 AND payouts.status <> 'sent' AND `+allowedChangeCondition,
			bankFileID, previousStatuses[change.Status])
		if err != nil {
			return err
		}
		entry := s.buildBankFileAuditEntry(change.AdministratorID, BankFileAuditActions[change.Status], file)
		return s.applyStatusChange(ctx, tx, payouts, change, entry)
	})
	if err != nil {
		return fmt.Errorf("change payouts of bank file %s to status %s: %w", bankFileID, change.Status, err)
	}
	return nil
}

// lockPayouts locks the payouts that whereClause selects, and requires at least one.
func lockPayouts(ctx context.Context, tx *database.Tx, whereClause string, args ...any) ([]Payout, error) {
	payouts, err := database.QueryAll[Payout](ctx, tx, selectPayouts+whereClause+` ORDER BY payouts.id FOR NO KEY UPDATE OF payouts`, args...)
	if err == nil && len(payouts) == 0 {
		return nil, apperror.New(apperror.InvalidTransition, "no payout has the required status")
	}
	return payouts, err
}

// applyStatusChange is the only function that changes the status of stored payouts.
func (s *Service) applyStatusChange(ctx context.Context, tx *database.Tx, payouts []Payout, change StatusChange, entry audit.Entry) error {
	_, err := tx.Exec(ctx, `
		UPDATE payouts SET status = $2, failure_reason = nullif($3, ''), status_changed_at = $4,
			bank_file_id = CASE WHEN $2 <> 'pending' THEN bank_file_id END,
			masked_iban = CASE WHEN $2 <> 'pending' THEN masked_iban END
		WHERE id = ANY($1)`, listPayoutIDs(payouts), change.Status, change.FailureReason, s.Clock.Now())
	if err != nil {
		return err
	}
	for index := range payouts {
		payouts[index].Status, payouts[index].FailureReason = change.Status, &change.FailureReason
	}
	if err := s.notifyPartners(ctx, tx, payouts...); err != nil {
		return err
	}
	entry.Detail = change.FailureReason
	return audit.Record(ctx, tx, entry)
}

func (s *Service) buildPayoutAuditEntry(administratorID uuid.UUID, action audit.Action, payout Payout) audit.Entry {
	return audit.Entry{
		AdministratorID: administratorID,
		Action:          action,
		SubjectID:       payout.ID,
		SubjectName:     payout.FormatReference() + " · " + payout.PartnerName,
		CreatedAt:       s.Clock.Now(),
	}
}

func listPayoutIDs(payouts []Payout) (payoutIDs []uuid.UUID) {
	for _, payout := range payouts {
		payoutIDs = append(payoutIDs, payout.ID)
	}
	return payoutIDs
}
