package accounts

import (
	"cmp"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/digitcode"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

type storedCode struct {
	ID        int64
	CodeHash  []byte
	CreatedAt time.Time
}

// hashCode is keyed with a secret, because an unkeyed hash of six digits is reversed by enumeration.
func (s *Service) hashCode(scope codeScope, digits string) []byte {
	mac := hmac.New(sha256.New, s.TokenSecret)
	fmt.Fprintln(mac, "verification code", scope.purpose, scope.recipient, scope.userID, digits)
	return mac.Sum(nil)
}

// lockUsableCode considers only the newest code of scope, so a new code invalidates the older ones.
func (s *Service) lockUsableCode(ctx context.Context, tx *database.Tx, scope codeScope) (storedCode, error) {
	code, err := database.QueryOne[storedCode](ctx, tx, `
		SELECT id, code_hash, created_at FROM verification_codes
		WHERE id = (SELECT max(id) FROM verification_codes WHERE recipient = $1 AND purpose = $2 AND user_id = $3)
			AND NOT is_used AND failure_count < $4 AND created_at > $5
		FOR UPDATE`,
		scope.recipient, scope.purpose, scope.userID, maxCodeAttempts, s.Clock.Now().Add(-codeLifetime))
	if apperror.HasCode(err, apperror.NotFound) {
		return storedCode{}, apperror.New(codeExpired,
			"code is used, older than %s or past its limit of %d attempts", codeLifetime, maxCodeAttempts)
	}
	return code, err
}

// redeemCode runs operation in the transaction that marks the code as used, so the code stays
// usable if operation fails. Incorrect digits cost one attempt.
func (s *Service) redeemCode(ctx context.Context, scope codeScope, digits string, operation func(tx *database.Tx) error) error {
	// A mismatch is reported after the transaction, whose rollback would undo the count.
	var mismatchErr error
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		code, err := s.lockUsableCode(ctx, tx, scope)
		if err != nil {
			return err
		}
		if !hmac.Equal(code.CodeHash, s.hashCode(scope, digitcode.Normalize(digits))) {
			mismatchErr = apperror.New(codeIncorrect, "code is incorrect")
			_, err := tx.Exec(ctx, `UPDATE verification_codes SET failure_count = failure_count + 1 WHERE id = $1`, code.ID)
			return err
		}
		tx.QueueStatement(`UPDATE verification_codes SET is_used = true WHERE id = $1`, code.ID)
		return operation(tx)
	})
	if err := cmp.Or(err, mismatchErr); err != nil {
		return fmt.Errorf("redeem %s code: %w", scope.purpose, err)
	}
	return nil
}
