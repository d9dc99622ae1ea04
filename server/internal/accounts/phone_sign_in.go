package accounts

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

// RequestSignInCode sends a code to a phone. It reads no account, so neither its result nor its
// duration reveals whether the number has one.
func (s *Service) RequestSignInCode(ctx context.Context, phoneNumber, language string) (CodeDelivery, error) {
	e164, err := parsePhoneNumber(phoneNumber)
	if err != nil {
		return CodeDelivery{}, err
	}
	return s.sendPhoneCode(ctx, codeScope{purpose: purposePhoneSignIn, recipient: e164}, language)
}

// SignInByPhone opens a session for the account of a phone number. A number without an account gets
// one with profile. If profile is nil then, the call fails and the code stays usable.
func (s *Service) SignInByPhone(ctx context.Context, phoneNumber, code string, profile *NewProfile) (SignedSession, error) {
	e164, err := parsePhoneNumber(phoneNumber)
	if err != nil {
		return SignedSession{}, err
	}
	var userID uuid.UUID
	err = s.redeemCode(ctx, codeScope{purpose: purposePhoneSignIn, recipient: e164}, code, func(tx *database.Tx) error {
		err := tx.QueryRow(ctx, `SELECT id FROM users WHERE phone_number = $1`, e164).Scan(&userID)
		if errors.Is(err, pgx.ErrNoRows) {
			userID, err = s.createPhoneUser(ctx, tx, e164, profile)
		}
		return err
	})
	if err != nil {
		return SignedSession{}, err
	}
	return s.openSession(ctx, userID)
}

func (s *Service) createPhoneUser(ctx context.Context, tx *database.Tx, e164 string, profile *NewProfile) (uuid.UUID, error) {
	if profile == nil {
		return uuid.Nil, apperror.New(codeProfileRequired, "phoneNumber has no account, so profile is required")
	}
	violations := apperror.Violations{}
	user := newUser{NewProfile: parseNewProfile(*profile, violations), phoneNumber: &e164}
	if err := violations.Err(); err != nil {
		return uuid.Nil, err
	}
	return s.insertUser(ctx, tx, user)
}
