package photos

import "encoding/binary"

// maxJPEGScanCount bounds the decoding time: each scan of a progressive JPEG, however short, is one
// pass over the whole image. Encoders write about 10.
const maxJPEGScanCount = 32

// The bytes of JPEG's markers.
const (
	markerPrefix       = 0xFF
	markerFirstRestart = 0xD0
	markerStartOfImage = 0xD8
	markerEndOfImage   = 0xD9
	markerStartOfScan  = 0xDA
)

// countJPEGScans ignores what a decoder ignores: a thumbnail in the metadata, and data after the image.
func countJPEGScans(content []byte) (scanCount int) {
	for index := 0; index+3 < len(content); index++ {
		marker := content[index+1]
		isMarker := content[index] == markerPrefix && marker != 0 && marker != markerPrefix
		hasNoSegment := marker >= markerFirstRestart && marker <= markerStartOfImage
		if !isMarker || hasNoSegment {
			continue
		}
		if marker == markerEndOfImage {
			break
		}
		if marker == markerStartOfScan {
			scanCount++
		}
		index += 1 + int(binary.BigEndian.Uint16(content[index+2:]))
	}
	return scanCount
}
