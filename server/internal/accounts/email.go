package accounts

import (
	"net/mail"
	"strings"

	"katouri/server/internal/apperror"
)

func normalizeEmail(text string) string {
	return strings.ToLower(strings.TrimSpace(text))
}

func parseEmail(text string, violations apperror.Violations) string {
	email := normalizeEmail(text)
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		violations.Add("email", apperror.Invalid)
	}
	return email
}
