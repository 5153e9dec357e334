package captcha

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image/png"
	"sync"

	"github.com/dchest/captcha"
)

// The library has no recording in an Indian language.
const audioLanguage = "en"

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

func renderImageURI(answer string) (string, error) {
	var encoded bytes.Buffer
	if err := pngEncoder.Encode(&encoded, drawImage(parseDigits(answer))); err != nil {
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
