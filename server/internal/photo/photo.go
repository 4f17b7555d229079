// Package photo validates uploaded JPEG and PNG files and removes their metadata.
//
// It rewrites the container and never decodes pixels, so its memory use is
// proportional to the file size and the image keeps its original quality.
package photo

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"
)

// Limits of one photo.
const (
	MaxSizeBytes  = 10 << 20
	MaxPixelCount = 50_000_000
)

// Errors that Sanitize wraps.
var (
	ErrInvalid  = errors.New("photo is not a well-formed JPEG or PNG file")
	ErrTooLarge = errors.New("photo exceeds a size limit")
)

// Photo is an image file whose only metadata is its orientation.
type Photo struct {
	ContentType string
	Data        []byte
}

type format struct {
	contentType   string
	signature     string
	decodeConfig  func(io.Reader) (image.Config, error)
	stripMetadata func([]byte) ([]byte, error)
}

var formats = []format{
	{"image/jpeg", jpegSignature, jpeg.DecodeConfig, stripJPEGMetadata},
	{"image/png", pngSignature, png.DecodeConfig, stripPNGMetadata},
}

// Sanitize detects the format of data from its bytes and returns a copy without metadata.
func Sanitize(data []byte) (Photo, error) {
	if len(data) > MaxSizeBytes {
		return Photo{}, fmt.Errorf("%w: max_size_bytes=%d", ErrTooLarge, MaxSizeBytes)
	}
	for _, candidate := range formats {
		if bytes.HasPrefix(data, []byte(candidate.signature)) {
			return candidate.sanitize(data)
		}
	}
	return Photo{}, fmt.Errorf("%w: unknown file signature", ErrInvalid)
}

func (f format) sanitize(data []byte) (Photo, error) {
	stripped, err := f.stripMetadata(data)
	if err != nil {
		return Photo{}, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	config, err := f.decodeConfig(bytes.NewReader(stripped))
	if err != nil {
		return Photo{}, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount == 0 {
		return Photo{}, fmt.Errorf("%w: width=%d height=%d", ErrInvalid, config.Width, config.Height)
	}
	if pixelCount > MaxPixelCount {
		return Photo{}, fmt.Errorf("%w: pixel_count=%d max_pixel_count=%d", ErrTooLarge, pixelCount, MaxPixelCount)
	}
	return Photo{ContentType: f.contentType, Data: stripped}, nil
}
