package photo

import (
	"encoding/binary"
	"errors"
	"fmt"
	"hash/crc32"
)

const (
	pngSignature = "\x89PNG\r\n\x1a\n"

	// A chunk is a 4-byte length, a 4-byte type, the payload and a 4-byte CRC.
	chunkHeaderBytes   = 8
	chunkOverheadBytes = 12
)

type pngChunk struct {
	chunkType string
	payload   []byte
}

// stripPNGMetadata keeps the chunks that decoding depends on, and the orientation.
func stripPNGMetadata(data []byte) ([]byte, error) {
	output := append(make([]byte, 0, len(data)), pngSignature...)
	rest := data[len(pngSignature):]
	hasPixelData := false
	for {
		chunk, afterChunk, err := readPNGChunk(rest)
		if err != nil {
			return nil, err
		}
		rest = afterChunk
		switch chunk.chunkType {
		case "IHDR", "PLTE", "tRNS":
			output = appendPNGChunk(output, chunk)
		case "IDAT":
			output = appendPNGChunk(output, chunk)
			hasPixelData = true
		case "eXIf":
			if orientation, isFound := findOrientation(chunk.payload); isFound {
				output = appendPNGChunk(output, pngChunk{"eXIf", encodeOrientation(orientation)})
			}
		case "IEND":
			if !hasPixelData {
				return nil, errors.New("PNG has no IDAT chunk")
			}
			return appendPNGChunk(output, pngChunk{chunkType: "IEND"}), nil
		}
	}
}

func readPNGChunk(data []byte) (chunk pngChunk, rest []byte, err error) {
	if len(data) < chunkOverheadBytes {
		return pngChunk{}, nil, errors.New("PNG ends before its IEND chunk")
	}
	length := int64(binary.BigEndian.Uint32(data))
	if length > int64(len(data)-chunkOverheadBytes) {
		return pngChunk{}, nil, fmt.Errorf("PNG chunk has invalid length=%d", length)
	}
	payloadEnd := chunkHeaderBytes + length
	chunk = pngChunk{chunkType: string(data[4:chunkHeaderBytes]), payload: data[chunkHeaderBytes:payloadEnd]}
	if crc32.ChecksumIEEE(data[4:payloadEnd]) != binary.BigEndian.Uint32(data[payloadEnd:]) {
		return pngChunk{}, nil, fmt.Errorf("PNG chunk type=%q has an invalid CRC", chunk.chunkType)
	}
	return chunk, data[length+chunkOverheadBytes:], nil
}

func appendPNGChunk(output []byte, chunk pngChunk) []byte {
	output = binary.BigEndian.AppendUint32(output, uint32(len(chunk.payload)))
	typeOffset := len(output)
	output = append(append(output, chunk.chunkType...), chunk.payload...)
	return binary.BigEndian.AppendUint32(output, crc32.ChecksumIEEE(output[typeOffset:]))
}
