package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
)

// User is an account's profile.
type User struct {
	ID               uuid.UUID
	Email            *string
	PhoneNumber      *string
	DisplayName      string
	MunicipalityCode string
	Language         string
	LastArea         string
}

const userColumns = `id, email, phone_number, display_name, municipality_code, language, last_area`

// ProfileUpdate lists the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName      *string
	MunicipalityCode *string
	Language         *string
	LastArea         *string
}

// GetUser returns a user's profile.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	user, err := database.QueryOne[User](ctx, s.Pool, `SELECT `+userColumns+` FROM users WHERE id = $1`, userID)
	if err != nil {
		return User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user, nil
}

// UpdateProfile changes the given fields of a user's profile.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (User, error) {
	violations := apperror.Violations{}
	if update.DisplayName != nil {
		update.DisplayName = new(violations.ParseRequiredLine("displayName", *update.DisplayName))
	}
	if update.MunicipalityCode != nil {
		validateMunicipality(*update.MunicipalityCode, violations)
	}
	if err := violations.Err(); err != nil {
		return User{}, err
	}
	user, err := database.QueryOne[User](ctx, s.Pool, `
		UPDATE users SET
			display_name = coalesce($2, display_name),
			municipality_code = coalesce($3, municipality_code),
			language = coalesce($4, language),
			last_area = coalesce($5, last_area)
		WHERE id = $1 RETURNING `+userColumns,
		userID, update.DisplayName, update.MunicipalityCode, update.Language, update.LastArea)
	if err != nil {
		return User{}, fmt.Errorf("update profile of user %s: %w", userID, err)
	}
	return user, nil
}

func validateMunicipality(code string, violations apperror.Violations) {
	if _, ok := municipalities.Find(code); !ok {
		violations.Add("municipalityCode", apperror.Invalid)
	}
}
