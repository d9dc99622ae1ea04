package partners

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/photos"
)

// Business is what its owner and the administrators know about a partner, in any status.
type Business struct {
	Profile
	MaskedBankAccount
	AlertEmail      string
	RejectionReason *string
	SubmittedAt     time.Time
	OwnerName       string
	OwnerEmail      *string
	OwnerLanguage   string
}

const selectBusinesses = `
	SELECT ` + profileColumns + `, alert_email, rejection_reason, submitted_at,
		holder_name, masked_iban, bank_accounts.updated_at, owner_name, owner_email, owner_language
	FROM partners
	JOIN bank_accounts ON partner_id = id
	JOIN (SELECT id, display_name, email, language FROM users) AS owners (user_id, owner_name, owner_email, owner_language)
		USING (user_id)`

// GetBusiness returns a partner's complete record.
func GetBusiness(ctx context.Context, db database.Querier, partnerID uuid.UUID) (Business, error) {
	business, err := database.QueryOne[Business](ctx, db, selectBusinesses+` WHERE id = $1`, partnerID)
	if err != nil {
		return Business{}, fmt.Errorf("get business %s: %w", partnerID, err)
	}
	return business, nil
}

// GetOwnBusiness returns the complete record of the partner that a user owns.
func (s *Service) GetOwnBusiness(ctx context.Context, userID uuid.UUID) (Business, error) {
	business, err := database.QueryOne[Business](ctx, s.Pool, selectBusinesses+` WHERE user_id = $1`, userID)
	if err != nil {
		return Business{}, fmt.Errorf("get business of user %s: %w", userID, err)
	}
	return business, nil
}

// WriteProfile is the first step of catalog.UpdatePartnerProfile.
func WriteProfile(ctx context.Context, tx *database.Tx, partner Partner, input ProfileInput) error {
	violations := apperror.Violations{}
	input = parseProfileInput(input, violations)
	if err := violations.Err(); err != nil {
		return err
	}
	if err := photos.RequireOwner(ctx, tx, input.PhotoID, partner.UserID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE partners SET name = $2, description = $3, alert_email = $4, photo_id = $5,
			address = $6, municipality_code = $7, latitude = $8, longitude = $9
		WHERE id = $1`,
		partner.ID, input.Name, input.Description, input.AlertEmail, input.PhotoID,
		input.Address, input.MunicipalityCode, input.Latitude, input.Longitude)
	return err
}
