package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// RevokeAllSessions signs a user out everywhere, and closes their sockets after the commit.
func (s *Service) RevokeAllSessions(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return s.revokeOtherSessions(ctx, tx, Session{ID: uuid.Nil, UserID: userID})
}

func (s *Service) revokeOtherSessions(ctx context.Context, tx *database.Tx, kept Session) error {
	revokedIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
		`DELETE FROM sessions WHERE user_id = $1 AND id <> $2 RETURNING id`, kept.UserID, kept.ID)
	if err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", kept.UserID, err)
	}
	for _, sessionID := range revokedIDs {
		tx.AfterCommit(func() { s.Publisher.DisconnectSession(kept.UserID, sessionID) })
	}
	return nil
}
