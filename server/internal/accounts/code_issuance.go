package accounts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/digitcode"
)

const (
	codeResendDelay           = time.Minute
	maxDailyCodesPerRecipient = 5
)

type codePurpose string

const (
	purposePhoneSignIn     codePurpose = "phoneSignIn"
	purposePhoneLink       codePurpose = "phoneLink"
	purposeIdentityProof   codePurpose = "identityProof"
	purposePasswordReset   codePurpose = "passwordReset"
	purposeAccountDeletion codePurpose = "accountDeletion"
)

// codeScope is all that a code is valid for. userID is zero for a code requested without a session.
type codeScope struct {
	purpose   codePurpose
	recipient string
	userID    uuid.UUID
}

func (scope codeScope) isSMS() bool {
	return scope.purpose != purposePasswordReset
}

// CodeDelivery says where a code was sent, in display format, and from when a new one can be sent.
type CodeDelivery struct {
	Recipient string
	ResendAt  time.Time
}

// issuedCode has an id and digits only if isNew.
type issuedCode struct {
	isNew    bool
	id       int64
	digits   string
	resendAt time.Time
}

// issueCode replaces the code of scope, unless a usable one is younger than codeResendDelay.
func (s *Service) issueCode(ctx context.Context, scope codeScope) (code issuedCode, err error) {
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		// The lock keeps two concurrent requests from both sending a code.
		tx.AcquireNamedLock("verification_codes:" + scope.recipient)
		now := s.Clock.Now()
		previous, err := s.lockUsableCode(ctx, tx, scope)
		if err != nil && !apperror.HasCode(err, codeExpired) {
			return err
		}
		if resendAt := previous.CreatedAt.Add(codeResendDelay); now.Before(resendAt) {
			code.resendAt = resendAt
			return nil
		}
		if err := s.checkDailyLimits(ctx, tx, scope); err != nil {
			return err
		}
		code = issuedCode{isNew: true, digits: digitcode.Generate(), resendAt: now.Add(codeResendDelay)}
		return tx.QueryRow(ctx, `
			INSERT INTO verification_codes (purpose, recipient, user_id, is_sms, code_hash, created_at)
			VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
			scope.purpose, scope.recipient, scope.userID, scope.isSMS(), s.hashCode(scope, code.digits), now).Scan(&code.id)
	})
	if err != nil {
		return issuedCode{}, fmt.Errorf("issue %s code: %w", scope.purpose, err)
	}
	return code, nil
}

func (s *Service) checkDailyLimits(ctx context.Context, tx *database.Tx, scope codeScope) error {
	// The lock makes counting and inserting atomic across recipients and servers.
	tx.AcquireNamedLock("verification_codes")
	var recipientCount, smsCount int
	err := tx.QueryRow(ctx, `
		SELECT (SELECT count(*) FROM verification_codes WHERE recipient = $1 AND created_at >= $2),
			(SELECT count(*) FROM verification_codes WHERE is_sms AND created_at >= $2)`,
		scope.recipient, clock.GetDayStart(s.Clock.Now())).Scan(&recipientCount, &smsCount)
	switch {
	case err != nil:
		return err
	case recipientCount >= maxDailyCodesPerRecipient:
		return newTooManyCodesError(scope)
	case scope.isSMS() && smsCount >= s.SMSDailyLimit:
		return apperror.New(codeSMSLimitReached, "text messages exceed the server's limit of %d per day", s.SMSDailyLimit)
	default:
		return nil
	}
}

func newTooManyCodesError(scope codeScope) error {
	field := "email"
	if scope.isSMS() {
		field = "phoneNumber"
	}
	return apperror.New(codeTooManyCodes, "%s exceeds the limit of %d codes per day", field, maxDailyCodesPerRecipient)
}

// DeleteExpiredCodes removes the codes that are neither usable nor counted by a daily limit.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	cutoff := clock.GetDayStart(s.Clock.Now()).Add(-codeLifetime)
	if _, err := s.Pool.Exec(ctx, `DELETE FROM verification_codes WHERE created_at < $1`, cutoff); err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	return nil
}
