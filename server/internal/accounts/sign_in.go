package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

type credentials struct {
	UserID       uuid.UUID
	PasswordHash *string
}

// SignIn opens a session for the account with this email address and password.
func (s *Service) SignIn(ctx context.Context, email, password string) (SignedSession, error) {
	email = normalizeEmail(email)
	if err := s.signInLimiter.Consume(email, s.Clock.Now()); err != nil {
		return SignedSession{}, err
	}
	stored, err := database.QueryOne[credentials](ctx, s.Pool,
		`SELECT id AS user_id, password_hash FROM users WHERE email = $1`, email)
	if err != nil && !apperror.HasCode(err, apperror.NotFound) {
		return SignedSession{}, fmt.Errorf("read credentials: %w", err)
	}
	if !s.isPasswordCorrect(stored.PasswordHash, password) {
		return SignedSession{}, apperror.New(codeInvalidCredentials, "email or password is incorrect")
	}
	s.signInLimiter.Reset(email)
	return s.openSession(ctx, stored.UserID)
}
