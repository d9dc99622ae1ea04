// Package oddvalues holds the unusual input that tests send to every route.
package oddvalues

import (
	"encoding/json"
	"flag"
	"fmt"
	"hash/crc32"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

var (
	inputSeed  = flag.Uint64("input-seed", 1, "the seed that selects the odd values")
	valueCount = flag.Int("input-count", 1, "how many ill-typed values, and how many boundary values, each field receives")
)

// Unstorable values are sent to every field, with any seed.
var Unstorable = []any{"a\x00b", json.RawMessage(`99999999999999999999`), strings.Repeat("🥭", 3000)}

// IllTyped values are drawn for every field, whatever its type.
var IllTyped = []any{
	nil, true, "text", -1, 0.5, []any{}, []any{nil}, map[string]any{}, json.RawMessage(`1e400`), json.RawMessage("\"\xff\""),
}

// UUIDs are well-formed, and no row has them.
var UUIDs = []any{uuid.Nil, uuid.Max, strings.Repeat("A", 32)}

var oddTexts = []any{
	"", " ", "\u00a0\u200b", "\u202eab", "a\r\nBcc: b", "'; --", "%_\\", "{{.}}%s<b>", "=1+1", "٠١٢٣٤٥", json.RawMessage(`"\ud800"`),
	database.Cursor{}.String(), database.Cursor{Time: time.Date(9999, 12, 31, 23, 59, 59, 0, time.UTC)}.String(),
	"97399", "0", "21474837", "2147483648", "9223372036854775807", "2027-99999999999999999999", "999.9, -999.9",
}

// ListBoundaryTexts includes characters that grow when their case changes or they are normalized.
func ListBoundaryTexts(maxLength int) []any {
	texts := slices.Clone(oddTexts)
	for _, character := range []string{"9", "<", "🥭", "Ⱥ", "\ufdfa", "\u0301", "\x01"} {
		texts = append(texts, strings.Repeat(character, maxLength))
	}
	return texts
}

// SelectValues returns Unstorable and a draw from IllTyped and boundaryValues. The draw depends only on
// the seed, the test's name and the field, so a subtest can be repeated alone.
func SelectValues(t testing.TB, field string, boundaryValues []any) (selected []any) {
	random := rand.New(rand.NewPCG(*inputSeed, uint64(crc32.ChecksumIEEE([]byte(t.Name()+field)))))
	for _, values := range [][]any{IllTyped, boundaryValues} {
		for _, index := range random.Perm(len(values))[:min(*valueCount, len(values))] {
			selected = append(selected, values[index])
		}
	}
	return append(selected, Unstorable...)
}

// FormatValue returns value as the text of a parameter or a form field.
func FormatValue(value any) string {
	if content, isRaw := value.(json.RawMessage); isRaw {
		return string(content)
	}
	return fmt.Sprint(value)
}
