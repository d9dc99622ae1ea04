package accounts

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

const minAdministratorPasswordLength = 12

// Administrator is a back office account. It shares no table with the app's users.
type Administrator struct {
	ID    uuid.UUID
	Email string
}

// CreateAdministrator adds an administrator, or gives a removed one a new password.
func (s *Service) CreateAdministrator(ctx context.Context, email, password string) (Administrator, error) {
	violations := apperror.Violations{}
	email = parseEmail(email, violations)
	validatePassword("password", password, violations)
	if utf8.RuneCountInString(password) < minAdministratorPasswordLength {
		violations.AddLimit("password", apperror.TooShort, minAdministratorPasswordLength)
	}
	if err := violations.Err(); err != nil {
		return Administrator{}, err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Administrator{}, err
	}
	administrator, err := database.QueryOne[Administrator](ctx, s.Pool, `
		INSERT INTO administrators (id, email, password_hash, created_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (email) DO UPDATE SET password_hash = $3 WHERE administrators.password_hash IS NULL
		RETURNING id, email`, database.NewID(), email, passwordHash, s.Clock.Now())
	if apperror.HasCode(err, apperror.NotFound) {
		return Administrator{}, apperror.New(codeEmailTaken, "administrator %s already exists", email)
	}
	if err != nil {
		return Administrator{}, fmt.Errorf("create administrator %s: %w", email, err)
	}
	return administrator, nil
}

// RemoveAdministrator erases an administrator's password and ends their sessions.
func (s *Service) RemoveAdministrator(ctx context.Context, email string) error {
	return database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		administrator, err := database.QueryOne[Administrator](ctx, tx, `
			UPDATE administrators SET password_hash = NULL WHERE email = $1 AND password_hash IS NOT NULL
			RETURNING id, email`, normalizeEmail(email))
		if err != nil {
			return fmt.Errorf("remove administrator %s: %w", email, err)
		}
		_, err = tx.Exec(ctx, `DELETE FROM administrator_sessions WHERE administrator_id = $1`, administrator.ID)
		return err
	})
}
