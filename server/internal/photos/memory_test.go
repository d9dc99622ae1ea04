package photos_test

import (
	"encoding/binary"
	"runtime"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
)

func measureAllocatedBytes(operation func()) uint64 {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	operation()
	runtime.ReadMemStats(&after)
	return after.TotalAlloc - before.TotalAlloc
}

func encodeWebP(chunks string) []byte {
	return slices.Concat(binary.LittleEndian.AppendUint32([]byte("RIFF"), uint32(4+len(chunks))), []byte("WEBP"+chunks))
}

func TestSmallFileThatDeclaresHugeImageAllocatesNoPixels(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()
	const (
		hugeFrameChunk   = "VP8L\x0f\x00\x00\x00\x2f\xff\xff\xff\x0f\x07\x10\xfd\x8f\xfe\x07\x22\xa2\xff\x01\x00" // 16,384 x 16,384.
		smallCanvasChunk = "VP8X\x0a\x00\x00\x00\x00\x00\x00\x00\x03\x00\x00\x03\x00\x00"                         // 4 x 4.
	)
	for name, content := range map[string][]byte{
		"PNG":                                 encodePNGHeader(60_000, 60_000),
		"JPEG":                                []byte("\xff\xd8\xff\xc0\x00\x0b\x08\xff\xff\xff\xff\x01\x01\x11\x00\xff\xda\x00\x08\x01\x01\x00\x00\x3f\x00"),
		"WebP":                                encodeWebP(hugeFrameChunk),
		"WebP whose frame exceeds its canvas": encodeWebP(smallCanvasChunk + hugeFrameChunk),
	} {
		t.Run(name, func(t *testing.T) {
			var response *testserver.Response
			allocatedBytes := measureAllocatedBytes(func() { response = customer.WithTest(t).UploadFile("/photos", content) })

			assert.Contains(t, []int{400, 415}, response.Status)
			assert.Less(t, allocatedBytes, uint64(16<<20))
		})
	}
}
