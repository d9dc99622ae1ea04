package accounts

import (
	"net/http"

	"katouri/server/internal/apperror"
)

var (
	codeEmailTaken         = apperror.NewConflictCode("email_taken")
	codeInvalidCredentials = apperror.Code{Name: "invalid_credentials", HTTPStatus: http.StatusUnauthorized}
)
