package partners

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

var codeOwnerSuspended = apperror.NewConflictCode("account_suspended")

// MarkSuspended suspends an approved partner. Its owner reads reason.
func MarkSuspended(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, reason string) (Partner, error) {
	return writeSuspension(ctx, tx, partnerID, StatusApproved, StatusSuspended, &reason)
}

// ClearSuspension approves a suspended partner again.
func ClearSuspension(ctx context.Context, tx *database.Tx, partnerID uuid.UUID) (Partner, error) {
	if err := requireActiveOwner(ctx, tx, partnerID); err != nil {
		return Partner{}, err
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

func writeSuspension(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, oldStatus, newStatus Status, reason *string) (Partner, error) {
	partner, err := database.QueryOne[Partner](ctx, tx, `
		UPDATE partners SET status = $3, suspension_reason = $4 WHERE id = $1 AND status = $2
		RETURNING `+partnerColumns, partnerID, oldStatus, newStatus, reason)
	if apperror.HasCode(err, apperror.NotFound) {
		return Partner{}, apperror.New(apperror.InvalidTransition, "partner does not have status %s", oldStatus)
	}
	return partner, err
}
