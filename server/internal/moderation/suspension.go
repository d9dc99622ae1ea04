package moderation

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/audit"
	"katouri/server/internal/database"
	"katouri/server/internal/partners"
)

// The audit actions on partners and users.
const (
	AuditActionSuspendPartner   audit.Action = "partner.suspend"
	AuditActionReinstatePartner audit.Action = "partner.reinstate"
	AuditActionSuspendUser      audit.Action = "user.suspend"
	AuditActionReinstateUser    audit.Action = "user.reinstate"
)

// SuspendPartner cancels a partner's unpaid orders. Its status hides its offers and pauses its payouts.
func (s *Service) SuspendPartner(ctx context.Context, decision Decision) error {
	return s.applyDecision(ctx, AuditActionSuspendPartner, decision, func(tx *database.Tx) (string, error) {
		return s.suspendPartner(ctx, tx, decision.SubjectID, decision.Reason)
	})
}

func (s *Service) suspendPartner(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, reason string) (partnerName string, err error) {
	business, err := partners.MarkSuspended(ctx, tx, partnerID, reason)
	if err != nil {
		return "", err
	}
	if err := s.Orders.CancelUnpaidOrdersOfPartner(ctx, tx, partnerID); err != nil {
		return "", err
	}
	return business.Name, s.Partners.NotifyOwner(ctx, tx, business, "moderation.suspended", reason)
}

// ReinstatePartner ends a suspension. The offers that have not ended meanwhile show again.
func (s *Service) ReinstatePartner(ctx context.Context, decision Decision) error {
	return s.applyDecision(ctx, AuditActionReinstatePartner, decision, func(tx *database.Tx) (string, error) {
		business, err := partners.ClearSuspension(ctx, tx, decision.SubjectID)
		if err != nil {
			return "", err
		}
		return business.Name, s.Partners.NotifyOwner(ctx, tx, business, "moderation.reinstated", "")
	})
}

// SuspendUser signs a user out and refuses their sign-in. It also suspends their partner, whose
// orders nobody could hand over.
func (s *Service) SuspendUser(ctx context.Context, decision Decision) error {
	return s.applyDecision(ctx, AuditActionSuspendUser, decision, func(tx *database.Tx) (string, error) {
		if err := s.Accounts.MarkSuspended(ctx, tx, decision.SubjectID, decision.Reason); err != nil {
			return "", err
		}
		partnerIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
			`SELECT id FROM partners WHERE user_id = $1 AND status = 'approved'`, decision.SubjectID)
		if err != nil || len(partnerIDs) == 0 {
			return "", err
		}
		return s.suspendPartner(ctx, tx, partnerIDs[0], decision.Reason)
	})
}

// ReinstateUser lets a user sign in again. Their partner stays suspended.
func (s *Service) ReinstateUser(ctx context.Context, decision Decision) error {
	return s.applyDecision(ctx, AuditActionReinstateUser, decision, func(tx *database.Tx) (string, error) {
		return "", s.Accounts.ClearSuspension(ctx, tx, decision.SubjectID)
	})
}
