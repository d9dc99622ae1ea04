package accounts

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// MarkSuspended revokes a user's sessions, and keeps them from opening another.
func (s *Service) MarkSuspended(ctx context.Context, tx *database.Tx, userID uuid.UUID, reason string) error {
	if err := writeSuspension(ctx, tx, userID, &reason); err != nil {
		return err
	}
	return s.RevokeAllSessions(ctx, tx, userID)
}

// ClearSuspension lets a suspended user sign in again.
func (s *Service) ClearSuspension(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return writeSuspension(ctx, tx, userID, nil)
}

func writeSuspension(ctx context.Context, tx *database.Tx, userID uuid.UUID, reason *string) error {
	shouldSuspend := reason != nil
	result, err := tx.Exec(ctx, `UPDATE users SET suspension_reason = $2 WHERE id = $1 AND (suspension_reason IS NULL) = $3`,
		userID, reason, shouldSuspend)
	if err == nil && result.RowsAffected() == 0 {
		return apperror.New(apperror.InvalidTransition, "suspension of user %s is already %t", userID, shouldSuspend)
	}
	return err
}
