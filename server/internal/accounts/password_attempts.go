package accounts

import (
	"context"
	"fmt"
	"time"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

const (
	maxPasswordAttempts   = 10
	passwordAttemptWindow = 15 * time.Minute
)

// buildSignInKey returns the account key of sign-in attempts. Attempts within a session count under
// the user ID instead, so that a stranger's sign-in attempts cannot block them.
func buildSignInKey(email string) string {
	return "email:" + email
}

// attemptPassword compares password with hash, within the limit of accountKey.
// The attempt is counted first, so that concurrent attempts cannot exceed the limit.
func (s *Service) attemptPassword(ctx context.Context, accountKey string, hash *string, password string) (isCorrect bool, err error) {
	now := s.Clock.Now()
	var attemptCount int
	err = s.Pool.QueryRow(ctx, `
		INSERT INTO password_attempts AS attempts (account_key, attempt_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (account_key) DO UPDATE SET
			attempt_count = CASE WHEN attempts.expires_at > $2 THEN attempts.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN attempts.expires_at > $2 THEN attempts.expires_at ELSE $3 END
		RETURNING attempt_count`, accountKey, now, now.Add(passwordAttemptWindow)).Scan(&attemptCount)
	if err != nil {
		return false, fmt.Errorf("count password attempt: %w", err)
	}
	if attemptCount > maxPasswordAttempts {
		return false, apperror.New(apperror.RateLimited,
			"password exceeds the limit of %d failed attempts per %s", maxPasswordAttempts, passwordAttemptWindow)
	}
	if !s.isPasswordCorrect(hash, password) {
		return false, nil
	}
	return true, clearPasswordAttempts(ctx, s.Pool, accountKey)
}

func clearPasswordAttempts(ctx context.Context, db database.Querier, accountKeys ...string) error {
	if _, err := db.Exec(ctx, `DELETE FROM password_attempts WHERE account_key = ANY($1)`, accountKeys); err != nil {
		return fmt.Errorf("clear password attempts: %w", err)
	}
	return nil
}

// DeleteExpiredPasswordAttempts removes the counts whose window has ended.
func (s *Service) DeleteExpiredPasswordAttempts(ctx context.Context) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM password_attempts WHERE expires_at <= $1`, s.Clock.Now()); err != nil {
		return fmt.Errorf("delete expired password attempts: %w", err)
	}
	return nil
}
