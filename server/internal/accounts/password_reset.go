package accounts

import (
	"context"
	"log/slog"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/mail"
)

// RequestPasswordReset mails a code if emailText belongs to an account. It issues a code for any
// address and reads the account in the background, so that neither its result, its limits nor its
// duration reveal whether the account exists.
func (s *Service) RequestPasswordReset(ctx context.Context, emailText string) (CodeDelivery, error) {
	if !s.Mail.IsAvailable() {
		return CodeDelivery{}, apperror.New(codeMailUnavailable, "the server has no mail settings")
	}
	violations := apperror.Violations{}
	email := parseEmail(emailText, violations)
	if err := violations.Err(); err != nil {
		return CodeDelivery{}, err
	}
	code, err := s.issueCode(ctx, codeScope{purpose: purposePasswordReset, recipient: email})
	if err != nil {
		return CodeDelivery{}, err
	}
	if code.isNew {
		s.resetMailGroup.Go(func() {
			if err := s.mailResetCode(context.WithoutCancel(ctx), email, code.digits); err != nil {
				slog.Error("mail password reset code", "codeId", code.id, "error", err)
			}
		})
	}
	return CodeDelivery{Recipient: email, ResendAt: code.resendAt}, nil
}

// WaitForResetMail returns once the background work of every RequestPasswordReset call has ended.
func (s *Service) WaitForResetMail() {
	s.resetMailGroup.Wait()
}

// mailResetCode bypasses the outbox, which would store the code in clear.
func (s *Service) mailResetCode(ctx context.Context, email, code string) error {
	user, err := readUserByEmail(ctx, s.Pool, email)
	if apperror.HasCode(err, apperror.NotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	localizer := localization.New(user.Language)
	return s.Mail.SendNow(ctx, mail.Message{
		To:         email,
		Language:   user.Language,
		Subject:    localizer.Translate("accounts.passwordReset.subject", nil),
		Paragraphs: []string{localizer.Translate("accounts.passwordReset.instructions", nil)},
		Code:       code,
		Footnotes:  []string{localizer.Translate("accounts.passwordReset.warning", nil)},
	})
}

// ResetPassword replaces a forgotten password, revokes every session and opens a new one.
func (s *Service) ResetPassword(ctx context.Context, email, code, newPassword string) (SignedSession, error) {
	if err := validateNewPassword(newPassword); err != nil {
		return SignedSession{}, err
	}
	email = normalizeEmail(email)
	var user User
	err := s.redeemCode(ctx, codeScope{purpose: purposePasswordReset, recipient: email}, code, func(tx *database.Tx) (err error) {
		if user, err = readUserByEmail(ctx, tx, email); err != nil {
			return err
		}
		if err := s.setPassword(ctx, tx, user, newPassword); err != nil {
			return err
		}
		return s.RevokeAllSessions(ctx, tx, user.ID)
	})
	if err != nil {
		return SignedSession{}, err
	}
	return s.openSession(ctx, user.ID)
}

func readUserByEmail(ctx context.Context, db database.Querier, email string) (User, error) {
	return database.QueryOne[User](ctx, db, `SELECT `+userColumns+` FROM users WHERE email = $1`, email)
}
