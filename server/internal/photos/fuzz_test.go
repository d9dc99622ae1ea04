package photos

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzScanCountNeverExceedsScanMarkers(f *testing.F) {
	f.Add([]byte("\xff\xd8\xff\xda\x00\x02\xff\x00\xff\xd0\xff\xff\xda\x00\x02\xff\xd9"))
	f.Add([]byte("\xff\xd8\xff\xe1\xff\xff"))
	f.Fuzz(func(t *testing.T, content []byte) {
		assert.LessOrEqual(t, countJPEGScans(content), bytes.Count(content, []byte("\xff\xda")))
	})
}
