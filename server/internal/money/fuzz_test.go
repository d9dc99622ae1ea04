package money_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/money"
)

func FuzzParsedAmountSurvivesFormatting(f *testing.F) {
	for _, text := range []string{"6", "6,5", "1 234,50 €", "999999.99", "1,2,3", "-1"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if cents, ok := money.ParseCents(text); ok {
			reparsedCents, _ := money.ParseCents(fmt.Sprintf("%d,%02d", cents/100, cents%100))
			assert.Equal(t, cents, reparsedCents)
		}
	})
}
