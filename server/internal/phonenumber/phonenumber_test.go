package phonenumber_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/phonenumber"
)

func TestParseAcceptsOnlyMobileNumbers(t *testing.T) {
	content, err := os.ReadFile("testdata/phone-numbers.json")
	require.NoError(t, err)
	// Expected is null, and so decodes as "", for a number that is refused.
	var testCases []struct{ Input, Expected string }
	require.NoError(t, json.Unmarshal(content, &testCases))

	for _, testCase := range testCases {
		t.Run(testCase.Input, func(t *testing.T) {
			e164, ok := phonenumber.Parse(testCase.Input)

			assert.Equal(t, testCase.Expected, e164)
			assert.Equal(t, testCase.Expected != "", ok)
		})
	}
}

func TestFormatGroupsDigits(t *testing.T) {
	assert.Equal(t, "+594 694 20 12 34", phonenumber.Format("+594694201234"))
}
