package accounts

import (
	"cmp"
	"context"
	"fmt"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

const defaultLanguage = "fr"

// SignUpInput describes a new email account.
type SignUpInput struct {
	Email            string
	Password         string
	DisplayName      string
	MunicipalityCode string
	Language         string
}

// SignUp creates an account, records that it accepted the terms and opens its first session.
func (s *Service) SignUp(ctx context.Context, input SignUpInput) (SignedSession, error) {
	violations := apperror.Violations{}
	email := parseEmail(input.Email, violations)
	displayName := parseDisplayName(input.DisplayName, violations)
	validatePassword("password", input.Password, violations)
	validateMunicipality(input.MunicipalityCode, violations)
	if err := violations.Err(); err != nil {
		return SignedSession{}, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return SignedSession{}, err
	}

	userID := database.NewID()
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO users (id, email, password_hash, display_name, municipality_code, language,
			terms_accepted_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $7)`,
		userID, email, passwordHash, displayName, input.MunicipalityCode,
		cmp.Or(input.Language, defaultLanguage), s.Clock.Now())
	if database.IsConstraintViolation(err, "users_email_key") {
		return SignedSession{}, apperror.New(codeEmailTaken, "email already belongs to an account")
	}
	if err != nil {
		return SignedSession{}, fmt.Errorf("create user %s: %w", userID, err)
	}
	return s.openSession(ctx, userID)
}
