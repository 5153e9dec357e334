package portrait

import (
	"image"
	"image/color"
	"image/draw"

	"golang.org/x/image/vector"
)

// circleControlRatio is the control-point distance at which four cubic curves approximate a circle.
const circleControlRatio = 0.5523

// path is a start point followed by cubic Bézier segments: x0, y0, then six values a segment.
// x is measured from the vertical centre line, so negating it mirrors the path.
type path []float32

// mirror returns the reflection of p in the centre line.
func (p path) mirror() path {
	mirrored := make(path, len(p))
	for index := 0; index < len(p); index += 2 {
		mirrored[index], mirrored[index+1] = -p[index], p[index+1]
	}
	return mirrored
}

// completeSymmetric joins p, which starts and ends on the centre line, to its reversed reflection.
func (p path) completeSymmetric() path {
	complete := append(path{}, p...)
	for index := len(p) - 4; index >= 0; index -= 2 {
		complete = append(complete, -p[index], p[index+1])
	}
	return complete
}

func newEllipse(x, y, radiusX, radiusY float32) path {
	controlX, controlY := radiusX*circleControlRatio, radiusY*circleControlRatio
	return path{
		x, y - radiusY,
		x + controlX, y - radiusY, x + radiusX, y - controlY, x + radiusX, y,
		x + radiusX, y + controlY, x + controlX, y + radiusY, x, y + radiusY,
		x - controlX, y + radiusY, x - radiusX, y + controlY, x - radiusX, y,
		x - radiusX, y - controlY, x - controlX, y - radiusY, x, y - radiusY,
	}
}

// canvas fills anti-aliased paths on an image of Width by Height pixels.
type canvas struct {
	image      *image.RGBA
	rasterizer *vector.Rasterizer
}

func newCanvas(background color.NRGBA) *canvas {
	bounds := image.Rect(0, 0, Width, Height)
	c := &canvas{image: image.NewRGBA(bounds), rasterizer: vector.NewRasterizer(Width, Height)}
	draw.Draw(c.image, bounds, image.NewUniform(background), image.Point{}, draw.Src)
	return c
}

// fill paints the area of contours. A mirrored contour runs the other way, so it cuts a hole.
func (c *canvas) fill(fillColor color.NRGBA, contours ...path) {
	const centreX = Width / 2
	c.rasterizer.Reset(Width, Height)
	for _, p := range contours {
		c.rasterizer.MoveTo(centreX+p[0], p[1])
		for rest := p[2:]; len(rest) > 0; rest = rest[6:] {
			c.rasterizer.CubeTo(centreX+rest[0], rest[1], centreX+rest[2], rest[3], centreX+rest[4], rest[5])
		}
		c.rasterizer.ClosePath()
	}
	c.rasterizer.Draw(c.image, c.image.Bounds(), image.NewUniform(fillColor), image.Point{})
}

// fillPair paints p and its reflection, which must not overlap.
func (c *canvas) fillPair(fillColor color.NRGBA, p path) {
	c.fill(fillColor, p, p.mirror())
}

func parseRGB(rgb uint32) color.NRGBA {
	return color.NRGBA{R: uint8(rgb >> 16 & 0xff), G: uint8(rgb >> 8 & 0xff), B: uint8(rgb & 0xff), A: 0xff}
}

func withAlpha(base color.NRGBA, alpha uint8) color.NRGBA {
	base.A = alpha
	return base
}
