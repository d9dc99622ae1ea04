package accounts

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
)

// SignUpInput describes a new email account.
type SignUpInput struct {
	Email            string
	Password         string
	DisplayName      string
	MunicipalityCode string
	Language         string
}

// NewProfile is what every new account states about its user.
type NewProfile struct {
	DisplayName      string
	MunicipalityCode string
	Language         string
}

type newUser struct {
	NewProfile
	email        *string
	passwordHash *string
	phoneNumber  *string
}

// SignUp creates an account, records that it accepted the terms and opens its first session.
func (s *Service) SignUp(ctx context.Context, input SignUpInput) (SignedSession, error) {
	violations := apperror.Violations{}
	email := parseEmail(input.Email, violations)
	profile := parseNewProfile(NewProfile{input.DisplayName, input.MunicipalityCode, input.Language}, violations)
	validatePassword("password", input.Password, violations)
	if err := violations.Err(); err != nil {
		return SignedSession{}, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return SignedSession{}, err
	}
	userID, err := s.insertUser(ctx, s.Pool, newUser{NewProfile: profile, email: &email, passwordHash: &passwordHash})
	if database.IsConstraintViolation(err, "users_email_key") {
		return SignedSession{}, apperror.New(codeEmailTaken, "email already belongs to an account")
	}
	if err != nil {
		return SignedSession{}, err
	}
	return s.openSession(ctx, userID)
}

func parseNewProfile(profile NewProfile, violations apperror.Violations) NewProfile {
	profile.DisplayName = violations.ParseRequiredLine("displayName", profile.DisplayName)
	profile.Language = cmp.Or(profile.Language, localization.French)
	validateMunicipality(profile.MunicipalityCode, violations)
	return profile
}

func (s *Service) insertUser(ctx context.Context, db database.Querier, user newUser) (uuid.UUID, error) {
	userID := database.NewID()
	_, err := db.Exec(ctx, `
		INSERT INTO users (id, email, password_hash, phone_number, display_name, municipality_code, language,
			terms_accepted_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)`,
		userID, user.email, user.passwordHash, user.phoneNumber, user.DisplayName, user.MunicipalityCode,
		user.Language, s.Clock.Now())
	if err != nil {
		return uuid.Nil, fmt.Errorf("create user %s: %w", userID, err)
	}
	return userID, nil
}
