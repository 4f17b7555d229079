package photo

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	locationText = "GPS 48.8566 2.3522"
	// The PNG signature and the IHDR chunk.
	pngHeaderBytes = 33
)

// A little-endian EXIF block with a description and orientation 6 (rotate by 90 degrees).
var cameraEXIF = append([]byte{
	'I', 'I', 42, 0, 8, 0, 0, 0,
	2, 0,
	0x0e, 0x01, 2, 0, 18, 0, 0, 0, 38, 0, 0, 0,
	0x12, 0x01, 3, 0, 1, 0, 0, 0, 6, 0, 0, 0,
	0, 0, 0, 0,
}, locationText...)

func createImage() image.Image {
	pattern := image.NewGray(image.Rect(0, 0, 64, 48))
	for index := range pattern.Pix {
		pattern.Pix[index] = uint8(index * 37)
	}
	return pattern
}

func encodeJPEG(t testing.TB, segments ...jpegSegment) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, createImage(), nil))
	output := []byte(jpegSignature)
	for _, segment := range segments {
		output = appendJPEGSegment(output, segment)
	}
	return append(output, encoded.Bytes()[len(jpegSignature):]...)
}

func encodePNG(t testing.TB, chunks ...pngChunk) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, createImage()))
	output := slices.Clone(encoded.Bytes()[:pngHeaderBytes])
	for _, chunk := range chunks {
		output = appendPNGChunk(output, chunk)
	}
	return append(output, encoded.Bytes()[pngHeaderBytes:]...)
}

func encodePNGWithDimensions(t testing.TB, width, height uint32) []byte {
	header := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	output := appendPNGChunk([]byte(pngSignature), pngChunk{"IHDR", append(header, 8, 0, 0, 0, 0)})
	return append(output, encodePNG(t)[pngHeaderBytes:]...)
}

func createEXIFSegment(exif []byte) jpegSegment {
	return jpegSegment{markerEXIF, append([]byte(jpegEXIFHeader), exif...)}
}

func TestSanitize_RemovesJPEGCommentsAndTrailingData(t *testing.T) {
	const markerComment = 0xfe
	upload := append(encodeJPEG(t, jpegSegment{markerComment, []byte(locationText)}), locationText...)

	sanitized, err := Sanitize(upload)

	require.NoError(t, err)
	assert.Equal(t, Photo{ContentType: "image/jpeg", Data: encodeJPEG(t)}, sanitized)
}

func TestSanitize_KeepsOnlyOrientationOfJPEGEXIF(t *testing.T) {
	sanitized, err := Sanitize(encodeJPEG(t, createEXIFSegment(cameraEXIF)))

	require.NoError(t, err)
	assert.Equal(t, encodeJPEG(t, createEXIFSegment(encodeOrientation(6))), sanitized.Data)
}

func TestSanitize_RemovesPNGTextAndTrailingData(t *testing.T) {
	upload := append(encodePNG(t, pngChunk{"tEXt", []byte("Comment\x00" + locationText)}), locationText...)

	sanitized, err := Sanitize(upload)

	require.NoError(t, err)
	assert.Equal(t, Photo{ContentType: "image/png", Data: encodePNG(t)}, sanitized)
}

func TestSanitize_KeepsOnlyOrientationOfPNGEXIF(t *testing.T) {
	sanitized, err := Sanitize(encodePNG(t, pngChunk{"eXIf", cameraEXIF}))

	require.NoError(t, err)
	assert.Equal(t, encodePNG(t, pngChunk{"eXIf", encodeOrientation(6)}), sanitized.Data)
}

func TestEncodeOrientation_IsReadableAsEXIF(t *testing.T) {
	orientation, isFound := findOrientation(encodeOrientation(8))

	assert.True(t, isFound)
	assert.Equal(t, uint8(8), orientation)
}

func TestSanitize_RejectsMalformedFiles(t *testing.T) {
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, createImage(), nil))
	jpegFile, pngFile := encodeJPEG(t), encodePNG(t)
	corruptPNG := slices.Clone(pngFile)
	corruptPNG[pngHeaderBytes+chunkHeaderBytes] ^= 1

	for name, upload := range map[string][]byte{
		"empty":             nil,
		"GIF":               gifFile.Bytes(),
		"HEIC":              []byte("\x00\x00\x00\x18ftypheic"),
		"JPEG without scan": []byte("\xff\xd8\xff\xd9"),
		"truncated JPEG":    jpegFile[:len(jpegFile)-10],
		"truncated PNG":     pngFile[:len(pngFile)-20],
		"PNG with bad CRC":  corruptPNG,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := Sanitize(upload)

			assert.ErrorIs(t, err, ErrInvalid)
		})
	}
}

func TestSanitize_LimitsPixelCountTo50Million(t *testing.T) {
	_, errAtLimit := Sanitize(encodePNGWithDimensions(t, 10_000, 5_000))
	_, errAboveLimit := Sanitize(encodePNGWithDimensions(t, 10_000, 5_001))

	assert.NoError(t, errAtLimit)
	assert.ErrorIs(t, errAboveLimit, ErrTooLarge)
}

func TestSanitize_LimitsFileSizeTo10MB(t *testing.T) {
	upload := make([]byte, 10<<20+1)
	copy(upload, encodeJPEG(t))

	_, errAtLimit := Sanitize(upload[:10<<20])
	_, errAboveLimit := Sanitize(upload)

	assert.NoError(t, errAtLimit)
	assert.ErrorIs(t, errAboveLimit, ErrTooLarge)
}

func FuzzSanitize_IsIdempotent(f *testing.F) {
	f.Add(encodeJPEG(f, createEXIFSegment(cameraEXIF)))
	f.Add(encodePNG(f, pngChunk{"eXIf", cameraEXIF}))
	f.Fuzz(func(t *testing.T, upload []byte) {
		first, err := Sanitize(upload)
		if err != nil {
			return
		}

		second, err := Sanitize(first.Data)

		require.NoError(t, err)
		assert.Equal(t, first, second)
	})
}
