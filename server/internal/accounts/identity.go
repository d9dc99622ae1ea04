package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// IdentityProof holds either the account's password or a code from RequestIdentityCode.
type IdentityProof struct {
	Code     *string
	Password *string
}

// RequestIdentityCode sends a code for ConfirmIdentity to the user's phone.
func (s *Service) RequestIdentityCode(ctx context.Context, userID uuid.UUID) (CodeDelivery, error) {
	user, err := s.getUserWithPhone(ctx, userID)
	if err != nil {
		return CodeDelivery{}, err
	}
	return s.sendPhoneCode(ctx, codeScope{purposeIdentityProof, *user.PhoneNumber, userID}, user.Language)
}

// ConfirmIdentity guards a change for which a session alone is not enough. Call it before opening
// the change's transaction. It never returns Unauthorized, because the session stays valid.
func (s *Service) ConfirmIdentity(ctx context.Context, userID uuid.UUID, proof IdentityProof) error {
	switch {
	case proof.Password != nil:
		return s.confirmPassword(ctx, userID, *proof.Password)
	case proof.Code != nil:
		return s.confirmPhoneCode(ctx, userID, *proof.Code)
	default:
		return apperror.NewFieldError("proof", apperror.Required)
	}
}

func (s *Service) confirmPassword(ctx context.Context, userID uuid.UUID, password string) error {
	var passwordHash *string
	if err := s.Pool.QueryRow(ctx, `SELECT password_hash FROM users WHERE id = $1`, userID).Scan(&passwordHash); err != nil {
		return fmt.Errorf("read password hash of user %s: %w", userID, err)
	}
	isCorrect, err := s.attemptPassword(ctx, userID.String(), passwordHash, password)
	if err == nil && !isCorrect {
		return apperror.New(codePasswordIncorrect, "password is incorrect")
	}
	return err
}

func (s *Service) confirmPhoneCode(ctx context.Context, userID uuid.UUID, code string) error {
	user, err := s.getUserWithPhone(ctx, userID)
	if err != nil {
		return err
	}
	scope := codeScope{purposeIdentityProof, *user.PhoneNumber, userID}
	return s.redeemCode(ctx, scope, code, func(*database.Tx) error { return nil })
}

func (s *Service) getUserWithPhone(ctx context.Context, userID uuid.UUID) (User, error) {
	user, err := s.GetUser(ctx, userID)
	if err == nil && user.PhoneNumber == nil {
		return User{}, apperror.New(apperror.Forbidden, "the account has no phone number")
	}
	return user, err
}
