package sepa

import (
	"cmp"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// missingText stands for a text without any supported character. An empty one would invalidate the file.
const missingText = "NOTPROVIDED"

var (
	transliterations     = strings.NewReplacer("œ", "oe", "Œ", "OE", "æ", "ae", "Æ", "AE", "ß", "ss", "’", "'", "&", "+", "–", "-")
	combiningMark        = regexp.MustCompile(`\p{Mn}`)
	unsupportedCharacter = regexp.MustCompile(`[^A-Za-z0-9/?:().,'+-]`)
)

// convertText reduces text to the character set that every SEPA bank accepts.
func convertText(text string, maxLength int) string {
	text = combiningMark.ReplaceAllString(norm.NFKD.String(transliterations.Replace(text)), "")
	text = strings.Join(strings.Fields(unsupportedCharacter.ReplaceAllString(text, " ")), " ")
	return cmp.Or(strings.TrimSpace(text[:min(len(text), maxLength)]), missingText)
}
