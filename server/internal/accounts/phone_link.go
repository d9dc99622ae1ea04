package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// RequestPhoneLinkCode confirms the user's identity, then sends a code to the number to link.
// It does not reveal whether another account has that number.
func (s *Service) RequestPhoneLinkCode(ctx context.Context, userID uuid.UUID, phoneNumber string, proof IdentityProof) (CodeDelivery, error) {
	e164, err := parsePhoneNumber(phoneNumber)
	if err != nil {
		return CodeDelivery{}, err
	}
	if err := s.ConfirmIdentity(ctx, userID, proof); err != nil {
		return CodeDelivery{}, err
	}
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return CodeDelivery{}, err
	}
	return s.sendPhoneCode(ctx, codeScope{purposePhoneLink, e164, userID}, user.Language)
}

// LinkPhone makes phoneNumber a way to sign in to the session's account, in place of any other number.
func (s *Service) LinkPhone(ctx context.Context, session Session, phoneNumber, code string) (User, error) {
	e164, err := parsePhoneNumber(phoneNumber)
	if err != nil {
		return User{}, err
	}
	err = s.redeemCode(ctx, codeScope{purposePhoneLink, e164, session.UserID}, code, func(tx *database.Tx) error {
		return s.setPhoneNumber(ctx, tx, session, &e164)
	})
	if err != nil {
		return User{}, err
	}
	return s.GetUser(ctx, session.UserID)
}

// UnlinkPhone removes the phone number of an account that can also sign in by email.
func (s *Service) UnlinkPhone(ctx context.Context, session Session, proof IdentityProof) (User, error) {
	user, err := s.GetUser(ctx, session.UserID)
	if err != nil {
		return User{}, err
	}
	if user.Email == nil {
		return User{}, apperror.New(apperror.Forbidden, "the phone number is the account's only credential")
	}
	if err := s.ConfirmIdentity(ctx, user.ID, proof); err != nil {
		return User{}, err
	}
	user.PhoneNumber = nil
	return user, database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		return s.setPhoneNumber(ctx, tx, session, nil)
	})
}

// setPhoneNumber revokes the other sessions if a number is replaced, because its phone may be lost.
func (s *Service) setPhoneNumber(ctx context.Context, tx *database.Tx, session Session, e164 *string) error {
	var hadNumber bool
	err := tx.QueryRow(ctx, `
		WITH previous AS (SELECT phone_number FROM users WHERE id = $1)
		UPDATE users SET phone_number = $2 FROM previous WHERE id = $1
		RETURNING previous.phone_number IS NOT NULL`, session.UserID, e164).Scan(&hadNumber)
	switch {
	case database.IsConstraintViolation(err, "users_phone_number_key"):
		return apperror.New(codePhoneTaken, "phoneNumber already belongs to another account")
	case err != nil:
		return fmt.Errorf("set phone number of user %s: %w", session.UserID, err)
	case hadNumber:
		return s.revokeOtherSessions(ctx, tx, session)
	default:
		return nil
	}
}
