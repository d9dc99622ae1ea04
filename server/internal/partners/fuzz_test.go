package partners

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzSIRETCheckDetectsOneWrongCharacter(f *testing.F) {
	f.Add("73282932000074", uint(13), byte('9'))
	f.Fuzz(func(t *testing.T, siret string, index uint, character byte) {
		if isValidSIRET(siret) {
			changedSIRET := []byte(siret)
			changedSIRET[index%14] = character
			assert.Equal(t, string(changedSIRET) == siret, isValidSIRET(string(changedSIRET)))
		}
	})
}
