package partners

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

var codeOwnerSuspended = apperror.NewConflictCode("account_suspended")

// MarkSuspended suspends an approved partner. Its owner reads reason.
func MarkSuspended(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, reason string) (Business, error) {
	return writeSuspension(ctx, tx, partnerID, StatusApproved, StatusSuspended, &reason)
}

// ClearSuspension approves a suspended partner again.
func ClearSuspension(ctx context.Context, tx *database.Tx, partnerID uuid.UUID) (Business, error) {
	if err := requireActiveOwner(ctx, tx, partnerID); err != nil {
		return Business{}, err
	}
	return writeSuspension(ctx, tx, partnerID, StatusSuspended, StatusApproved, nil)
}

// requireActiveOwner keeps a partner from selling while its owner cannot sign in.
func requireActiveOwner(ctx context.Context, tx *database.Tx, partnerID uuid.UUID) error {
	owner, err := database.QueryOne[struct{ IsSuspended bool }](ctx, tx, `
		SELECT suspension_reason IS NOT NULL AS is_suspended FROM users
		WHERE id = (SELECT user_id FROM partners WHERE id = $1) FOR SHARE`, partnerID)
	if err == nil && owner.IsSuspended {
		return apperror.New(codeOwnerSuspended, "the owner of partner %s is suspended", partnerID)
	}
	return err
}

func writeSuspension(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, oldStatus, newStatus Status, reason *string) (Business, error) {
	result, err := tx.Exec(ctx, `UPDATE partners SET status = $3, suspension_reason = $4 WHERE id = $1 AND status = $2`,
		partnerID, oldStatus, newStatus, reason)
	if err != nil {
		return Business{}, err
	}
	if result.RowsAffected() == 0 {
		return Business{}, apperror.New(apperror.InvalidTransition, "partner does not have status %s", oldStatus)
	}
	return GetBusiness(ctx, tx, partnerID)
}
