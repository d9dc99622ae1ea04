package accounts

import (
	"net/http"

	"katouri/server/internal/apperror"
)

var (
	codeAccountSuspended   = apperror.Code{Name: "account_suspended", HTTPStatus: http.StatusForbidden}
	codeEmailTaken         = apperror.NewConflictCode("email_taken")
	codeInvalidCredentials = apperror.Code{Name: "invalid_credentials", HTTPStatus: http.StatusUnauthorized}
	codePasswordIncorrect  = apperror.Code{Name: "password_incorrect", HTTPStatus: http.StatusForbidden}
	codeIncorrect          = apperror.Code{Name: "code_incorrect", HTTPStatus: http.StatusForbidden}
	codeExpired            = apperror.Code{Name: "code_expired", HTTPStatus: http.StatusForbidden}
	codeTooManyCodes       = apperror.Code{Name: "too_many_codes", HTTPStatus: http.StatusTooManyRequests}
	codeSMSLimitReached    = apperror.Code{Name: "sms_limit_reached", HTTPStatus: http.StatusTooManyRequests}
	codeSMSUnavailable     = apperror.NewConflictCode("sms_unavailable")
	codeMailUnavailable    = apperror.NewConflictCode("mail_unavailable")
	codePhoneTaken         = apperror.NewConflictCode("phone_taken")
	codeProfileRequired    = apperror.NewConflictCode("profile_required")
)
