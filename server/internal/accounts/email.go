package accounts

import (
	"katouri/server/internal/apperror"
	"katouri/server/internal/mail"
)

// normalizeEmail suits a lookup, where an invalid address simply matches no account.
func normalizeEmail(text string) string {
	email, _ := mail.ParseAddress(text)
	return email
}

func parseEmail(text string, violations apperror.Violations) string {
	email, ok := mail.ParseAddress(text)
	if !ok {
		violations.Add("email", apperror.Invalid)
	}
	return email
}
