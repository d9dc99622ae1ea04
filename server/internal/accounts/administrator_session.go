package accounts

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
)

const administratorSessionLifetime = 12 * time.Hour

// ActionAdministratorSignIn is the audit action of a successful back office sign-in.
const ActionAdministratorSignIn audit.Action = "administrator.signIn"

// SignInAdministrator opens a back office session and returns its token, of which only a hash is stored.
func (s *Service) SignInAdministrator(ctx context.Context, email, password string) (token string, err error) {
	email = normalizeEmail(email)
	stored, err := database.QueryOne[credentials](ctx, s.Pool,
		`SELECT id AS user_id, password_hash FROM administrators WHERE email = $1`, email)
	if err != nil && !apperror.HasCode(err, apperror.NotFound) {
		return "", fmt.Errorf("read administrator credentials: %w", err)
	}
	isCorrect, err := s.attemptPassword(ctx, "administrator:"+email, stored.PasswordHash, password)
	if err != nil {
		return "", err
	}
	if !isCorrect {
		return "", apperror.New(codeInvalidCredentials, "email or password is incorrect")
	}
	token = rand.Text()
	return token, database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		return s.insertAdministratorSession(ctx, tx, stored, token)
	})
}

// insertAdministratorSession rechecks the hash under a lock, so that a concurrent removal cannot
// miss the new session.
func (s *Service) insertAdministratorSession(ctx context.Context, tx *database.Tx, compared credentials, token string) error {
	now := s.Clock.Now()
	result, err := tx.Exec(ctx, `
		WITH expired AS (DELETE FROM administrator_sessions WHERE expires_at <= $4)
		INSERT INTO administrator_sessions (token_hash, administrator_id, expires_at)
		SELECT $1, id, $5 FROM administrators WHERE id = $2 AND password_hash = $3 FOR SHARE`,
		hashToken(token), compared.UserID, compared.PasswordHash, now, now.Add(administratorSessionLifetime))
	if err != nil {
		return fmt.Errorf("open session of administrator %s: %w", compared.UserID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.New(codeInvalidCredentials, "administrator was removed during sign-in")
	}
	return audit.Record(ctx, tx, audit.Entry{AdministratorID: compared.UserID, Action: ActionAdministratorSignIn, CreatedAt: now})
}

// AuthenticateAdministrator returns the administrator whose session token names.
func (s *Service) AuthenticateAdministrator(ctx context.Context, token string) (Administrator, error) {
	administrator, err := database.QueryOne[Administrator](ctx, s.Pool, `
		SELECT id, email FROM administrator_sessions JOIN administrators ON id = administrator_id
		WHERE token_hash = $1 AND expires_at > $2`, hashToken(token), s.Clock.Now())
	if apperror.HasCode(err, apperror.NotFound) {
		return Administrator{}, apperror.New(apperror.Unauthorized, "administrator session is missing, expired or revoked")
	}
	if err != nil {
		return Administrator{}, fmt.Errorf("read administrator session: %w", err)
	}
	return administrator, nil
}

// SignOutAdministrator revokes the session that token names.
func (s *Service) SignOutAdministrator(ctx context.Context, token string) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM administrator_sessions WHERE token_hash = $1`, hashToken(token)); err != nil {
		return fmt.Errorf("revoke administrator session: %w", err)
	}
	return nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
