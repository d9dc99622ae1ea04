package payouts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

// Status is the state of a payout's bank transfer.
type Status string

// The payout statuses.
const (
	StatusPending Status = "pending"
	StatusSent    Status = "sent"
	StatusFailed  Status = "failed"
)

// Payout is what a partner is paid for one week. Its amounts never change.
type Payout struct {
	ID                 uuid.UUID
	SequenceNumber     int64
	PartnerID          uuid.UUID
	PartnerUserID      uuid.UUID
	PartnerName        string
	IsPartnerSuspended bool
	IsPartnerDeleted   bool
	PeriodStart        time.Time
	OrderCount         int
	SaleCents          int
	RefundCents        int
	AmountCents        int
	Status             Status
	FailureReason      *string
	// BankFileID and MaskedIBAN are nil while the payout waits for a bank file.
	BankFileID      *uuid.UUID
	MaskedIBAN      *string
	StatusChangedAt time.Time
	CreatedAt       time.Time
}

const selectPayouts = `
	SELECT payouts.id, sequence_number, partner_id, partners.user_id AS partner_user_id, partners.name AS partner_name,
		partners.status = 'suspended' AS is_partner_suspended, partners.status = 'deleted' AS is_partner_deleted,
		period_start, order_count, sale_cents, refund_cents, amount_cents,
		payouts.status, failure_reason, bank_file_id, masked_iban, status_changed_at, payouts.created_at
	FROM payouts JOIN partners ON partners.id = partner_id `

// FormatReference returns the reference that the partner and the bank see, such as "KAT-000042".
func (p Payout) FormatReference() string {
	return fmt.Sprintf("KAT-%06d", p.SequenceNumber)
}

// GetLastDay returns the start of the period's Sunday.
func (p Payout) GetLastDay() time.Time {
	return p.PeriodStart.Add(clock.Week - clock.Day)
}

// GetPayout returns any partner's payout.
func (s *Service) GetPayout(ctx context.Context, payoutID uuid.UUID) (Payout, error) {
	payout, err := database.QueryOne[Payout](ctx, s.Pool, selectPayouts+`WHERE payouts.id = $1`, payoutID)
	if err != nil {
		return Payout{}, fmt.Errorf("get payout %s: %w", payoutID, err)
	}
	return payout, nil
}

// GetPartnerPayout returns a payout to its partner. For any other partner it does not exist.
func (s *Service) GetPartnerPayout(ctx context.Context, partnerID, payoutID uuid.UUID) (Payout, error) {
	payout, err := database.QueryOne[Payout](ctx, s.Pool, selectPayouts+`WHERE payouts.id = $1 AND partner_id = $2`, payoutID, partnerID)
	if err != nil {
		return Payout{}, fmt.Errorf("get payout %s of partner %s: %w", payoutID, partnerID, err)
	}
	return payout, nil
}

// ListPartnerPayouts returns a partner's payouts, latest period first.
func (s *Service) ListPartnerPayouts(ctx context.Context, partnerID uuid.UUID, page database.PageRequest) (database.Page[Payout], error) {
	return s.listPayouts(ctx, "partner_id", partnerID, page)
}

// ListPayoutsByStatus returns the payouts of all partners, latest period first.
func (s *Service) ListPayoutsByStatus(ctx context.Context, status Status, page database.PageRequest) (database.Page[Payout], error) {
	return s.listPayouts(ctx, "payouts.status", status, page)
}

// ListBankFilePayouts returns the payouts of a bank file, except those that were retried since.
func (s *Service) ListBankFilePayouts(ctx context.Context, bankFileID uuid.UUID, page database.PageRequest) (database.Page[Payout], error) {
	return s.listPayouts(ctx, "bank_file_id", bankFileID, page)
}

func (s *Service) listPayouts(ctx context.Context, column string, value any, page database.PageRequest) (database.Page[Payout], error) {
	payouts, err := database.QueryAll[Payout](ctx, s.Pool, selectPayouts+`
		WHERE `+column+` = $1 AND (period_start, payouts.id) < ($2, $3)
		ORDER BY period_start DESC, payouts.id DESC LIMIT $4`, value, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Payout]{}, fmt.Errorf("list payouts with %s %v: %w", column, value, err)
	}
	return database.NewPage(payouts, page, func(payout Payout) database.Cursor {
		return database.Cursor{Time: payout.PeriodStart, ID: payout.ID}
	}), nil
}

// UnsentPayouts are the pending and the failed ones.
var UnsentPayouts = database.RowSet{Table: "payouts", Condition: `status IN ('pending', 'failed')`}
