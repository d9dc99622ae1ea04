package phonenumber_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/phonenumber"
)

// Two spellings of one number must not name two accounts.
func FuzzParsedNumberIsCanonical(f *testing.F) {
	for _, text := range []string{"06 94 20 12 34", "+33 694 20 12 34", "0612345678", "00597 741 2345", "tel:+5511961234567;ext=1"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if number, ok := phonenumber.Parse(text); ok {
			reparsedNumber, _ := phonenumber.Parse(phonenumber.Format(number))
			assert.Equal(t, number, reparsedNumber)
			assert.Regexp(t, `^\+\d+$`, number)
		}
	})
}
