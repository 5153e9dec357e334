package captcha

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image/color"
	"image/png"
	"sync"

	"github.com/dchest/captcha"
)

const (
	// The smallest 3:1 size at which the library draws digits with 2-pixel dots.
	imageWidth  = 216
	imageHeight = 72
	// The library has no recording in an Indian language.
	audioLanguage = "en"
)

// encoderBufferPool reuses the PNG compressor, whose allocation costs more than the encoding.
type encoderBufferPool struct {
	pool sync.Pool
}

func (p *encoderBufferPool) Get() *png.EncoderBuffer {
	buffer, _ := p.pool.Get().(*png.EncoderBuffer)
	return buffer
}

func (p *encoderBufferPool) Put(buffer *png.EncoderBuffer) {
	p.pool.Put(buffer)
}

var pngEncoder = png.Encoder{CompressionLevel: png.BestSpeed, BufferPool: &encoderBufferPool{}}

func renderImageURI(id, answer string) (string, error) {
	image := captcha.NewImage(id, parseDigits(answer), imageWidth, imageHeight).Paletted
	// The library's background is transparent, which hides the dark digits in a dark theme.
	image.Palette[0] = color.White

	var encoded bytes.Buffer
	if err := pngEncoder.Encode(&encoded, image); err != nil {
		return "", fmt.Errorf("encode captcha image: %w", err)
	}
	return "data:image/png;base64," + base64.StdEncoding.EncodeToString(encoded.Bytes()), nil
}

func renderAudio(id, answer string) (*bytes.Buffer, error) {
	var encoded bytes.Buffer
	if _, err := captcha.NewAudio(id, parseDigits(answer), audioLanguage).WriteTo(&encoded); err != nil {
		return nil, fmt.Errorf("encode captcha audio: %w", err)
	}
	return &encoded, nil
}

func parseDigits(answer string) []byte {
	digits := []byte(answer)
	for index := range digits {
		digits[index] -= '0'
	}
	return digits
}
