package digitcode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/digitcode"
)

func TestGenerateKeepsLeadingZeros(t *testing.T) {
	firstDigits := map[byte]bool{}
	for range 1000 {
		code := digitcode.Generate()
		require.Len(t, code, 6)
		firstDigits[code[0]] = true
	}

	assert.True(t, firstDigits['0'])
}

func TestNormalizeRemovesEveryKindOfSpace(t *testing.T) {
	assert.Equal(t, "048213", digitcode.Normalize(" 04\u202f8\u00a0213\n"))
}
