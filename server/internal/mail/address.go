package mail

import (
	"net/mail"
	"strings"
)

// ParseAddress normalizes text. ok is false unless it is a bare address with a dotted domain.
func ParseAddress(text string) (address string, ok bool) {
	address = strings.ToLower(strings.TrimSpace(text))
	parsed, err := mail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	return address, err == nil && parsed.Address == address && strings.Contains(domain, ".")
}
