package protectedfile

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/png"

	"github.com/boombuler/barcode/qr"
)

const (
	quietZoneModuleCount = 4
	pixelsPerModule      = 8
)

// encodeQRImage returns payload as a 1-bit PNG, black on white, with its quiet zone.
func encodeQRImage(payload string) ([]byte, error) {
	symbol, err := qr.Encode(payload, qr.L, qr.AlphaNumeric)
	if err != nil {
		return nil, fmt.Errorf("encode QR symbol: %w", err)
	}
	moduleCount := symbol.Bounds().Dx()
	sideLength := (moduleCount + 2*quietZoneModuleCount) * pixelsPerModule
	bitmap := image.NewPaletted(image.Rect(0, 0, sideLength, sideLength), color.Palette{color.White, color.Black})
	darkPixels := bytes.Repeat([]byte{1}, pixelsPerModule)
	for row := range moduleCount {
		for column := range moduleCount {
			if symbol.At(column, row) != color.Black {
				continue
			}
			origin := image.Pt(column+quietZoneModuleCount, row+quietZoneModuleCount).Mul(pixelsPerModule)
			for line := range pixelsPerModule {
				copy(bitmap.Pix[bitmap.PixOffset(origin.X, origin.Y+line):], darkPixels)
			}
		}
	}
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&encoded, bitmap); err != nil {
		return nil, fmt.Errorf("encode QR image: %w", err)
	}
	return encoded.Bytes(), nil
}
