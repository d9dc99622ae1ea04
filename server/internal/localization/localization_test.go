package localization

import (
	"encoding/json"
	"io/fs"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var placeholderPattern = regexp.MustCompile(`{{\.\w+}}`)

// readPlaceholders returns the placeholders of every message of a language, by message ID.
func readPlaceholders(t *testing.T, languageCode string) map[string][]string {
	paths, err := fs.Glob(messageFiles, "messages/*."+languageCode+".json")
	require.NoError(t, err)
	placeholders := map[string][]string{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var messages map[string]json.RawMessage
		require.NoError(t, json.Unmarshal(content, &messages))
		for messageID, message := range messages {
			matches := placeholderPattern.FindAllString(string(message), -1)
			placeholders[messageID] = slices.Compact(slices.Sorted(slices.Values(matches)))
		}
	}
	return placeholders
}

func TestLanguagesDefineSameMessagesAndPlaceholders(t *testing.T) {
	assert.Equal(t, readPlaceholders(t, French), readPlaceholders(t, English))
}

func TestUnsupportedLanguageFallsBackToFrench(t *testing.T) {
	assert.Equal(t, "6,50\u00a0€", New("pt").FormatPrice(650))
}

func TestFormatPrice(t *testing.T) {
	assert.Equal(t, "0,05\u00a0€", New(French).FormatPrice(5))
	assert.Equal(t, "1\u00a0034,50\u00a0€", New(French).FormatPrice(103450))
	assert.Equal(t, "1,034.50\u00a0€", New(English).FormatPrice(103450))
	assert.Equal(t, "−2.00\u00a0€", New(English).FormatPrice(-200))
}

func TestFormatQuantity(t *testing.T) {
	assert.Equal(t, "0,35\u00a0kg", New(French).FormatQuantity(350, "kg"))
	assert.Equal(t, "1.005\u00a0kg", New(English).FormatQuantity(1005, "kg"))
	assert.Equal(t, "1\u00a0pièce", New(French).FormatQuantity(1000, "piece"))
	assert.Equal(t, "10\u00a0bunches", New(English).FormatQuantity(10000, "bunch"))
}

func TestFormatDateUsesCayenneDay(t *testing.T) {
	instant := time.Date(2027, time.March, 1, 0, 30, 0, 0, time.UTC)

	assert.Equal(t, "28 février 2027", New(French).FormatDate(instant))
	assert.Equal(t, "28 February 2027, 21:30", New(English).FormatDateTime(instant))
}

func TestFirstDayOfMonthIsOrdinalOnlyInFrench(t *testing.T) {
	instant := time.Date(2027, time.March, 1, 15, 0, 0, 0, time.UTC)

	assert.Equal(t, "1er mars 2027", New(French).FormatDate(instant))
	assert.Equal(t, "1 March 2027", New(English).FormatDate(instant))
}

func TestFormatWindowNamesSingleDayOnce(t *testing.T) {
	start := time.Date(2027, time.January, 13, 0, 30, 0, 0, time.UTC)

	assert.Equal(t, "mardi 12 janvier, 21:30 – 22:30", New(French).FormatWindow(start, start.Add(time.Hour)))
}

func TestFormatWindowNamesBothDaysAcrossMidnight(t *testing.T) {
	start := time.Date(2027, time.January, 13, 2, 0, 0, 0, time.UTC)

	assert.Equal(t, "Tuesday 12 January, 23:00 – Wednesday 13 January, 01:00",
		New(English).FormatWindow(start, start.Add(2*time.Hour)))
}

func TestFrenchMillionUsesThePluralText(t *testing.T) {
	text := New(French).Translate("website.remaining", Data{"Count": 1_000_000})

	assert.Equal(t, "1000000 disponibles", text)
}
