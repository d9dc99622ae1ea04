package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/mail"
)

func FuzzParsedAddressIsSafeInHeader(f *testing.F) {
	for _, text := range []string{"Client@Example.com ", "Aline <a@example.com>", `"a b"@example.com`, "a@example.com\r\nBcc: b@example.com"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if address, ok := mail.ParseAddress(text); ok {
			assert.Regexp(t, `^[^\x00-\x20<>,@]+@[^\x00-\x20<>,@]+$`, address)
		}
	})
}
