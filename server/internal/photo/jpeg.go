package photo

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"
)

const (
	jpegSignature  = "\xff\xd8"
	jpegEXIFHeader = "Exif\x00\x00"

	markerPrefix       = 0xff
	markerFirstRestart = 0xd0
	markerLastRestart  = 0xd7
	markerEndOfImage   = 0xd9
	markerStartOfScan  = 0xda
	markerFirstApp     = 0xe0
	markerEXIF         = 0xe1
	markerAdobe        = 0xee

	// The Adobe segment selects the colour transform, so decoding depends on it.
	adobePayloadBytes = 12
)

type jpegSegment struct {
	marker  byte
	payload []byte
}

// stripJPEGMetadata drops the application segments, the comments and whatever follows the image.
func stripJPEGMetadata(data []byte) ([]byte, error) {
	output := append(make([]byte, 0, len(data)), jpegSignature...)
	rest := data[len(jpegSignature):]
	hasScan := false
	for {
		segment, afterSegment, err := readJPEGSegment(rest)
		if err != nil {
			return nil, err
		}
		rest = afterSegment
		switch {
		case segment.marker == markerEndOfImage && hasScan:
			return append(output, markerPrefix, markerEndOfImage), nil
		case segment.marker == markerEndOfImage:
			return nil, errors.New("JPEG has no scan")
		case segment.marker == markerStartOfScan:
			scanBytes := measureJPEGScan(rest)
			output = append(appendJPEGSegment(output, segment), rest[:scanBytes]...)
			rest = rest[scanBytes:]
			hasScan = hasScan || scanBytes > 0
		case segment.marker == markerEXIF:
			output = appendJPEGOrientation(output, segment.payload)
		case segment.marker < markerFirstApp,
			segment.marker == markerAdobe && len(segment.payload) == adobePayloadBytes:
			output = appendJPEGSegment(output, segment)
		}
	}
}

func readJPEGSegment(data []byte) (segment jpegSegment, rest []byte, err error) {
	// Any number of fill bytes may precede a marker.
	for len(data) > 1 && data[0] == markerPrefix && data[1] == markerPrefix {
		data = data[1:]
	}
	if len(data) < 2 || data[0] != markerPrefix {
		return jpegSegment{}, nil, errors.New("JPEG marker is missing")
	}
	marker := data[1]
	data = data[2:]
	if marker == markerEndOfImage {
		return jpegSegment{marker: marker}, data, nil
	}
	if len(data) < 2 {
		return jpegSegment{}, nil, fmt.Errorf("JPEG segment marker=%#x has no length", marker)
	}
	length := int(binary.BigEndian.Uint16(data))
	if length < 2 || length > len(data) {
		return jpegSegment{}, nil, fmt.Errorf("JPEG segment marker=%#x has invalid length=%d", marker, length)
	}
	return jpegSegment{marker: marker, payload: data[2:length]}, data[length:], nil
}

// measureJPEGScan returns the number of entropy-coded bytes before the next segment.
func measureJPEGScan(data []byte) int {
	for index := 0; index+1 < len(data); index++ {
		next := data[index+1]
		isRestart := next >= markerFirstRestart && next <= markerLastRestart
		if data[index] == markerPrefix && next != 0 && next != markerPrefix && !isRestart {
			return index
		}
	}
	return len(data)
}

func appendJPEGSegment(output []byte, segment jpegSegment) []byte {
	output = append(output, markerPrefix, segment.marker)
	output = binary.BigEndian.AppendUint16(output, uint16(len(segment.payload)+2))
	return append(output, segment.payload...)
}

func appendJPEGOrientation(output, payload []byte) []byte {
	exif, isEXIF := bytes.CutPrefix(payload, []byte(jpegEXIFHeader))
	orientation, isFound := findOrientation(exif)
	if !isEXIF || !isFound {
		return output
	}
	return appendJPEGSegment(output, jpegSegment{
		marker:  markerEXIF,
		payload: slices.Concat([]byte(jpegEXIFHeader), encodeOrientation(orientation)),
	})
}
