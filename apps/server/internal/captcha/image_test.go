package captcha

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func countSolidPixels(drawn *image.Paletted, area image.Rectangle) int {
	pixelCount := 0
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for x := area.Min.X; x < area.Max.X; x++ {
			if int(drawn.ColorIndexAt(x, y)) == len(shades)-1 {
				pixelCount++
			}
		}
	}
	return pixelCount
}

func TestEveryDigitIsDrawnInItsOwnColumn(t *testing.T) {
	const columnWidth = (imageWidth - 2*sideMargin) / 6
	// The two curves alone cover at most 120 pixels of a column.
	const minPixelCount = 130
	for _, answer := range []string{"012345", "678901"} {
		drawn := drawImage(parseDigits(answer))

		for index := range answer {
			column := image.Rect(0, 0, columnWidth, imageHeight).Add(image.Pt(sideMargin+index*columnWidth, 0))
			assert.Greater(t, countSolidPixels(drawn, column), minPixelCount, "answer=%s index=%d", answer, index)
		}
	}
}

func TestNoDigitIsCutOffAtTheTopOrBottom(t *testing.T) {
	for range 500 {
		drawn := drawImage(parseDigits("808080"))

		assert.Zero(t, countSolidPixels(drawn, image.Rect(0, 0, imageWidth, 1)))
		assert.Zero(t, countSolidPixels(drawn, image.Rect(0, imageHeight-1, imageWidth, imageHeight)))
	}
}

func BenchmarkRenderImageURI(b *testing.B) {
	for b.Loop() {
		if _, err := renderImageURI("482913"); err != nil {
			b.Fatal(err)
		}
	}
}
