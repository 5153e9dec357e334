package protectedfile

import (
	_ "embed"
	"math"

	"codeberg.org/go-pdf/fpdf"
)

//go:embed assets/fingerprint.svg
var fingerprintSVG []byte

const (
	guillocheEllipseCount = 24
	guillocheAxisRatio    = 46.0 / 96
	guillocheOpacity      = 0.2
	sealScallopCount      = 14
	sealScallopDepth      = 0.06
	sealPointCount        = sealScallopCount * 10
)

// drawGradient fills area with the three card colours, from the top left to the bottom right. fpdf has
// two-colour gradients only, so the second half is clipped to the triangle below the other diagonal.
func (c canvas) drawGradient(area box) {
	drawHalf := func(from, to rgb, start, end float64) {
		c.LinearGradient(area.left, area.top, area.width, area.height,
			from.red, from.green, from.blue, to.red, to.green, to.blue, start, 1-start, end, 1-end)
	}
	drawHalf(cardGradient[0], cardGradient[1], 0, 0.5)
	c.ClipPolygon([]fpdf.PointType{
		{X: area.right(), Y: area.top}, {X: area.right(), Y: area.bottom()}, {X: area.left, Y: area.bottom()},
	}, false)
	drawHalf(cardGradient[1], cardGradient[2], 0.5, 1)
	c.ClipEnd()
}

// drawCardBackground draws the gradient, and a guilloche that is centred on rosette.
func (c canvas) drawCardBackground(area box, cornerRadius float64, rosette box) {
	c.ClipRoundedRect(area.left, area.top, area.width, area.height, cornerRadius, false)
	c.drawGradient(area)
	c.setStroke(colourWhite, rosette.width/600)
	c.SetAlpha(guillocheOpacity, "Normal")
	radius := rosette.width / 2
	for index := range guillocheEllipseCount {
		degrees := 180 * float64(index) / guillocheEllipseCount
		c.Ellipse(rosette.left+radius, rosette.top+radius, radius, radius*guillocheAxisRatio, degrees, "D")
	}
	c.SetAlpha(1, "Normal")
	c.ClipEnd()
}

// drawSeal draws the gold scalloped seal with its fingerprint in the square area.
func (c canvas) drawSeal(area box) {
	radius := area.width / 2
	outline := make([]fpdf.PointType, sealPointCount)
	for index := range outline {
		angle := 2 * math.Pi * float64(index) / sealPointCount
		distance := radius * (1 - sealScallopDepth + sealScallopDepth*math.Cos(sealScallopCount*angle))
		outline[index] = fpdf.PointType{
			X: area.left + radius + distance*math.Sin(angle),
			Y: area.top + radius - distance*math.Cos(angle),
		}
	}
	c.SetFillColor(colourSeal.red, colourSeal.green, colourSeal.blue)
	c.Polygon(outline, "F")
	c.drawFingerprint(area.inset(area.width * 0.21))
}

func (c canvas) drawFingerprint(area box) {
	fingerprint, err := fpdf.SVGBasicParse(fingerprintSVG)
	if err != nil {
		c.SetError(err)
		return
	}
	c.setStroke(cardGradient[0], area.width/14)
	c.SetLineCapStyle("round")
	c.SetXY(area.left, area.top)
	c.SVGBasicWrite(&fingerprint, area.width/fingerprint.Wd)
	c.SetLineCapStyle("butt")
}

// drawLogo draws the seal on a violet tile.
func (c canvas) drawLogo(area box) {
	c.ClipRoundedRect(area.left, area.top, area.width, area.height, area.width*0.28, false)
	c.drawGradient(area)
	c.ClipEnd()
	c.drawSeal(area.inset(area.width * 0.13))
}
