package accounts

import (
	"context"
	"fmt"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/mail"
)

// ChangePassword replaces the password of the session's account and revokes its other sessions.
func (s *Service) ChangePassword(ctx context.Context, session Session, newPassword string, proof IdentityProof) error {
	if err := validateNewPassword(newPassword); err != nil {
		return err
	}
	user, err := s.GetUser(ctx, session.UserID)
	if err != nil {
		return err
	}
	if user.Email == nil {
		return apperror.New(apperror.Forbidden, "an account without an email address has no password")
	}
	if err := s.ConfirmIdentity(ctx, user.ID, proof); err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if err := s.setPassword(ctx, tx, user, newPassword); err != nil {
			return err
		}
		return s.revokeOtherSessions(ctx, tx, session)
	})
}

func validateNewPassword(newPassword string) error {
	violations := apperror.Violations{}
	validatePassword("newPassword", newPassword, violations)
	return violations.Err()
}

// setPassword also lifts the attempt limits and tells the user by mail.
func (s *Service) setPassword(ctx context.Context, tx *database.Tx, user User, password string) error {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE users SET password_hash = $2 WHERE id = $1`, user.ID, passwordHash); err != nil {
		return fmt.Errorf("set password of user %s: %w", user.ID, err)
	}
	if err := clearPasswordAttempts(ctx, tx, buildSignInKey(*user.Email), user.ID.String()); err != nil {
		return err
	}
	localizer := localization.New(user.Language)
	changedAt := localizer.FormatDateTime(s.Clock.Now())
	return s.Mail.Enqueue(ctx, tx, mail.Message{
		To:       *user.Email,
		Language: user.Language,
		Subject:  localizer.Translate("accounts.passwordChanged.subject", nil),
		Paragraphs: []string{
			localizer.Translate("accounts.passwordChanged.summary", localization.Data{"ChangedAt": changedAt}),
			localizer.Translate("accounts.passwordChanged.warning", nil),
		},
	})
}
