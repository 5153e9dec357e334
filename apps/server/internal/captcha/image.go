package captcha

import (
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"math"
	"math/rand/v2"
	"slices"
	"sync"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"

	"mohar/server/internal/typeface"
)

// Lengths are in pixels.
const (
	imageWidth   = 240
	imageHeight  = 80
	sideMargin   = 14
	fontSize     = 46
	curveCount   = 2
	curveWidth   = 1.6
	curveStep    = 6
	maxRotation  = 0.24 // radians; with more, a 1 reads as a 7
	maxShear     = 0.1
	maxDigitRise = 7
)

// Four shades from white to violet smooth the edges, and compress well.
var shades = color.Palette{
	color.RGBA{0xff, 0xff, 0xff, 0xff},
	color.RGBA{0xbe, 0xb4, 0xe0, 0xff},
	color.RGBA{0x7e, 0x6a, 0xc2, 0xff},
	color.RGBA{0x3d, 0x1f, 0xa3, 0xff},
}

// With more than 16 entries, the PNG encoder copies whole rows instead of packing bits, in a third of the time.
var palette = slices.Repeat(shades, 5)

var digitOutlines = mustLoadDigitOutlines()

var rasterizerPool = sync.Pool{New: func() any { return &vector.Rasterizer{} }}

// transform maps a point of a digit's outline to the image.
type transform func(point fixed.Point26_6) (x, y float32)

// drawImage draws digits large and solid, for readers with little schooling or poor sight. Each outline
// gets its own continuous distortion, so that no two images share a bitmap, and curves join the digits.
func drawImage(digits []byte) *image.Paletted {
	rasterizer, _ := rasterizerPool.Get().(*vector.Rasterizer)
	defer rasterizerPool.Put(rasterizer)
	rasterizer.Reset(imageWidth, imageHeight)
	rasterizer.DrawOp = draw.Src

	digitWidth := float64(imageWidth-2*sideMargin) / float64(len(digits))
	for index, digit := range digits {
		outline := digitOutlines[digit]
		addOutline(rasterizer, outline, newRandomTransform(outline, sideMargin+(float64(index)+0.5)*digitWidth))
	}
	for range curveCount {
		addRandomCurve(rasterizer)
	}

	coverage := image.NewAlpha(rasterizer.Bounds())
	rasterizer.Draw(coverage, coverage.Rect, image.Opaque, image.Point{})
	for index, alpha := range coverage.Pix {
		coverage.Pix[index] = alpha >> 6
	}
	return &image.Paletted{Pix: coverage.Pix, Stride: coverage.Stride, Rect: coverage.Rect, Palette: palette}
}

// newRandomTransform scales, shears, rotates and bends outline about its centre, and moves it near centreX.
func newRandomTransform(outline sfnt.Segments, centreX float64) transform {
	bounds := outline.Bounds()
	centre := bounds.Min.Add(bounds.Max).Div(fixed.I(2))
	scaleX, scaleY := 1+getRandomOffset(0.12), 1+getRandomOffset(0.15)
	shear := getRandomOffset(maxShear)
	sine, cosine := math.Sincos(getRandomOffset(maxRotation))
	bend := getRandomOffset(0.012)
	centreX += getRandomOffset(2)
	centreY := imageHeight/2 + getRandomOffset(maxDigitRise)

	return func(point fixed.Point26_6) (float32, float32) {
		y := scaleY * float64(point.Y-centre.Y) / 64
		x := scaleX*float64(point.X-centre.X)/64 + shear*y + bend*y*y
		return float32(centreX + cosine*x - sine*y), float32(centreY + sine*x + cosine*y)
	}
}

// addOutline handles the segments of a TrueType outline, which has no cubic curve.
func addOutline(rasterizer *vector.Rasterizer, outline sfnt.Segments, apply transform) {
	for _, segment := range outline {
		x, y := apply(segment.Args[0])
		switch segment.Op {
		case sfnt.SegmentOpMoveTo:
			rasterizer.MoveTo(x, y)
		case sfnt.SegmentOpQuadTo:
			endX, endY := apply(segment.Args[1])
			rasterizer.QuadTo(x, y, endX, endY)
		default:
			rasterizer.LineTo(x, y)
		}
	}
}

// addRandomCurve adds a thin sine wave across the image, wound like the digits so that it does not erase them.
func addRandomCurve(rasterizer *vector.Rasterizer) {
	centreY, amplitude := imageHeight/2+getRandomOffset(9), 11+getRandomOffset(5)
	frequency, phase := 0.04+getRandomOffset(0.02), getRandomOffset(math.Pi)
	getY := func(x int) float32 { return float32(centreY + amplitude*math.Sin(frequency*float64(x)+phase)) }

	rasterizer.MoveTo(0, getY(0))
	for x := curveStep; x <= imageWidth; x += curveStep {
		rasterizer.LineTo(float32(x), getY(x))
	}
	for x := imageWidth; x >= 0; x -= curveStep {
		rasterizer.LineTo(float32(x), getY(x)+curveWidth)
	}
	rasterizer.ClosePath()
}

// getRandomOffset returns a value between -limit and limit.
func getRandomOffset(limit float64) float64 {
	return limit * (2*rand.Float64() - 1) //nolint:gosec // It shapes the image; the digits come from the store.
}

// mustLoadDigitOutlines panics on an error, because the font is embedded.
func mustLoadDigitOutlines() (outlines [10]sfnt.Segments) {
	font, err := sfnt.Parse(typeface.InterBold)
	if err != nil {
		panic(fmt.Errorf("parse the embedded font: %w", err))
	}
	for index, digit := range "0123456789" {
		glyphIndex, err := font.GlyphIndex(nil, digit)
		if err != nil {
			panic(fmt.Errorf("find the glyph of digit=%c: %w", digit, err))
		}
		segments, err := font.LoadGlyph(nil, glyphIndex, fixed.I(fontSize), nil)
		if err != nil {
			panic(fmt.Errorf("load the outline of digit=%c: %w", digit, err))
		}
		outlines[index] = segments
	}
	return outlines
}
