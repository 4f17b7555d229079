package photo

import (
	"encoding/binary"
)

const (
	tiffHeaderBytes = 8
	tiffEntryBytes  = 12
	orientationTag  = 0x0112
	maxOrientation  = 8
)

// findOrientation reads the orientation tag from the first directory of an EXIF (TIFF) block.
func findOrientation(exif []byte) (orientation uint8, isFound bool) {
	if len(exif) < tiffHeaderBytes {
		return 0, false
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if exif[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(exif[4:]))
	if directoryOffset+2 > int64(len(exif)) {
		return 0, false
	}
	entryCount := byteOrder.Uint16(exif[directoryOffset:])
	entries := exif[directoryOffset+2:]
	for ; entryCount > 0 && len(entries) >= tiffEntryBytes; entryCount-- {
		value := byteOrder.Uint16(entries[8:])
		if byteOrder.Uint16(entries) == orientationTag && value >= 1 && value <= maxOrientation {
			return uint8(value), true
		}
		entries = entries[tiffEntryBytes:]
	}
	return 0, false
}

// encodeOrientation returns an EXIF block that has the orientation tag and nothing else.
func encodeOrientation(orientation uint8) []byte {
	return []byte{
		'M', 'M', 0, 42, 0, 0, 0, 8, // Big-endian header; the directory is at offset 8.
		0, 1, // One entry.
		0x01, 0x12, 0, 3, 0, 0, 0, 1, // Orientation tag, type SHORT, one value.
		0, orientation, 0, 0,
		0, 0, 0, 0, // No further directory.
	}
}
