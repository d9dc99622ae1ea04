package photos_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// redWebP is a lossless WebP image of 4 x 2 red pixels.
const redWebP = "RIFF\x1c\x00\x00\x00WEBPVP8L\x0f\x00\x00\x00\x2f\x03\x40\x00\x00\x07\x10\xfd\x8f\xfe\x07\x22\xa2\xff\x01\x00"

// exifPayload is big-endian EXIF data with orientation 6 and a GPS directory.
const exifPayload = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02" + // Main directory, 2 entries.
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation: rotate 90 degrees clockwise.
	"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // Offset of the GPS directory.
	"\x00\x00\x00\x00" +
	"\x00\x01" + // GPS directory, 1 entry.
	"\x00\x12\x00\x02\x00\x00\x00\x07\x00\x00\x00\x38" + // GPSMapDatum, at the offset of the last line.
	"\x00\x00\x00\x00" +
	"WGS-84\x00"

func encodeTransparentPNG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

// encodeNoisePNG returns seeded random pixels, which JPEG compresses less than any photo.
func encodeNoisePNG(t *testing.T, width, height int) []byte {
	noise := image.NewGray(image.Rect(0, 0, width, height))
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, noise))
	return content.Bytes()
}

// encodePNGHeader returns the start of a PNG file, which declares dimensions and holds no pixel.
func encodePNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = append(binary.BigEndian.AppendUint32(chunk, height), 8, 0, 0, 0, 0)
	content := append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...)
	return binary.BigEndian.AppendUint32(content, crc32.ChecksumIEEE(chunk))
}

// encodeCameraJPEG returns 32 x 16 pixels, white on the left and black on the right, with exifPayload.
func encodeCameraJPEG(t *testing.T) []byte {
	source := image.NewGray(image.Rect(0, 0, 32, 16))
	draw.Draw(source, image.Rect(0, 0, 16, 16), image.White, image.Point{}, draw.Src)
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, source, nil))
	header := binary.BigEndian.AppendUint16([]byte("\xff\xd8\xff\xe1"), uint16(len(exifPayload)+2))
	return slices.Concat(header, []byte(exifPayload), content.Bytes()[2:])
}

// encodeProgressiveJPEG returns 8 x 8 grey pixels, in scans that hold no coefficient.
func encodeProgressiveJPEG(scanCount int) []byte {
	const (
		frame = "\xff\xc2\x00\x0b\x08\x00\x08\x00\x08\x01\x01\x11\x00"
		scan  = "\xff\xda\x00\x08\x01\x01\x00\x01\x3f\x00\x7f"
	)
	quantizationTable := "\xff\xdb\x00\x43\x00" + strings.Repeat("\x01", 64)
	huffmanTable := "\xff\xc4\x00\x14\x10\x01" + strings.Repeat("\x00", 16)
	return []byte("\xff\xd8" + quantizationTable + frame + huffmanTable + strings.Repeat(scan, scanCount) + "\xff\xd9")
}
