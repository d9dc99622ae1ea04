package accounts

import (
	"context"
	"errors"
	"fmt"

	"katouri/server/internal/apperror"
	"katouri/server/internal/localization"
	"katouri/server/internal/phonenumber"
)

// IsSMSAvailable reports whether this server can send codes to phones.
func (s *Service) IsSMSAvailable() bool {
	return s.SMSGateway != nil
}

func parsePhoneNumber(text string) (e164 string, err error) {
	e164, ok := phonenumber.Parse(text)
	if !ok {
		return "", apperror.NewFieldError("phoneNumber", apperror.NotMobileNumber)
	}
	return e164, nil
}

func (s *Service) sendPhoneCode(ctx context.Context, scope codeScope, language string) (CodeDelivery, error) {
	if !s.IsSMSAvailable() {
		return CodeDelivery{}, apperror.New(codeSMSUnavailable, "the server has no SMS gateway")
	}
	code, err := s.issueCode(ctx, scope)
	if err != nil {
		return CodeDelivery{}, err
	}
	if code.isNew {
		// A client that disconnects must not turn a delivered message into an uncounted failure.
		ctx = context.WithoutCancel(ctx)
		text := localization.New(language).Translate("accounts.sms."+string(scope.purpose), localization.Data{"Code": code.digits})
		if err := s.SMSGateway.SendSMS(ctx, scope.recipient, text); err != nil {
			return CodeDelivery{}, errors.Join(fmt.Errorf("send code %d: %w", code.id, err), s.deleteUnsentCode(ctx, code.id))
		}
	}
	return CodeDelivery{Recipient: phonenumber.Format(scope.recipient), ResendAt: code.resendAt}, nil
}

// deleteUnsentCode takes a failed send out of the daily limits. A code that was already attempted
// stays counted: otherwise a gateway outage would allow unlimited attempts.
func (s *Service) deleteUnsentCode(ctx context.Context, codeID int64) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM verification_codes WHERE id = $1 AND failure_count = 0`, codeID)
	return err
}
