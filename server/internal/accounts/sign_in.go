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
	stored, err := s.verifyCredentials(ctx, email, password)
	if err != nil {
		return SignedSession{}, err
	}
	return s.openPasswordSession(ctx, stored)
}

func (s *Service) verifyCredentials(ctx context.Context, email, password string) (credentials, error) {
	email = normalizeEmail(email)
	stored, err := database.QueryOne[credentials](ctx, s.Pool,
		`SELECT id AS user_id, password_hash FROM users WHERE email = $1`, email)
	if err != nil && !apperror.HasCode(err, apperror.NotFound) {
		return credentials{}, fmt.Errorf("read credentials: %w", err)
	}
	isCorrect, err := s.attemptPassword(ctx, buildSignInKey(email), stored.PasswordHash, password)
	if err != nil {
		return credentials{}, err
	}
	if !isCorrect {
		return credentials{}, apperror.New(codeInvalidCredentials, "email or password is incorrect")
	}
	return stored, nil
}

// openPasswordSession withholds the token if the password changed while it was being compared,
// because that change's revocation may have missed the new session.
func (s *Service) openPasswordSession(ctx context.Context, compared credentials) (SignedSession, error) {
	session, err := s.openSession(ctx, compared.UserID)
	if err != nil {
		return SignedSession{}, err
	}
	result, err := s.Pool.Exec(ctx, `SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE`,
		compared.UserID, compared.PasswordHash)
	if err != nil {
		return SignedSession{}, fmt.Errorf("recheck password of user %s: %w", compared.UserID, err)
	}
	if result.RowsAffected() == 0 {
		return SignedSession{}, apperror.New(codeInvalidCredentials, "password changed during sign-in")
	}
	return session, nil
}
