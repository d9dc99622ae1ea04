package accounts

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// VerifyPassword returns the user with this email address and password. It opens no session, so it
// also serves a suspended user.
func (s *Service) VerifyPassword(ctx context.Context, email, password string) (userID uuid.UUID, err error) {
	stored, err := s.verifyCredentials(ctx, email, password)
	return stored.UserID, err
}

// RequestDeletionCode sends a code for RedeemDeletionCode. Like RequestSignInCode it reads no account.
func (s *Service) RequestDeletionCode(ctx context.Context, phoneNumber, language string) (CodeDelivery, error) {
	e164, err := parsePhoneNumber(phoneNumber)
	if err != nil {
		return CodeDelivery{}, err
	}
	return s.sendPhoneCode(ctx, codeScope{purpose: purposeAccountDeletion, recipient: e164}, language)
}

// RedeemDeletionCode returns the user with this phone number. A number without an account is NotFound.
func (s *Service) RedeemDeletionCode(ctx context.Context, phoneNumber, code string) (userID uuid.UUID, err error) {
	e164, err := parsePhoneNumber(phoneNumber)
	if err != nil {
		return uuid.Nil, err
	}
	var user User
	err = s.redeemCode(ctx, codeScope{purpose: purposeAccountDeletion, recipient: e164}, code, func(tx *database.Tx) (err error) {
		user, err = database.QueryOne[User](ctx, tx, `SELECT `+userColumns+` FROM users WHERE phone_number = $1`, e164)
		return err
	})
	return user.ID, err
}
