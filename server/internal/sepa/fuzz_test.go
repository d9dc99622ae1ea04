package sepa

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzConvertedTextFitsBankCharacterSet(f *testing.F) {
	for _, text := range []string{"Œufs & Pâté d’Awara", "<Nm>", "🥭", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		assert.Regexp(t, `^[A-Za-z0-9/?:().,'+ -]{1,70}$`, convertText(text, 70))
	})
}
