package protectedfile

import (
	"bytes"
	"strings"
	"unicode"

	"codeberg.org/go-pdf/fpdf"

	"mohar/server/internal/typeface"
)

const (
	fontFamily        = "Inter"
	millimetresPerPt  = 25.4 / 72
	lineHeightRatio   = 1.35
	capHeightRatio    = 0.727
	fontShrinkFactor  = 0.95
	maxFontCodePoint  = 0xFFFF
	photoImageName    = "photo"
	qrImageName       = "qr"
	allRoundedCorners = "1234"
)

type rgb struct{ red, green, blue int }

// The app's light theme.
var (
	colourText    = rgb{0x14, 0x1f, 0x33}
	colourMuted   = rgb{0x5a, 0x64, 0x77}
	colourBorder  = rgb{0xdf, 0xe3, 0xec}
	colourPrimary = rgb{0x5b, 0x34, 0xd6}
	colourSoft    = rgb{0xeb, 0xe6, 0xfb}
	colourSeal    = rgb{0xf6, 0xcf, 0x7a}
	colourWhite   = rgb{0xff, 0xff, 0xff}
	cardGradient  = [3]rgb{{0x15, 0x0d, 0x3b}, {0x3d, 0x1f, 0xa3}, {0x6a, 0x45, 0xdd}}
)

// box is a rectangle in millimetres, measured from the top left of the page.
type box struct{ left, top, width, height float64 }

func (b box) right() float64  { return b.left + b.width }
func (b box) bottom() float64 { return b.top + b.height }

// createChild returns a box whose left and top are relative to b.
func (b box) createChild(left, top, width, height float64) box {
	return box{b.left + left, b.top + top, width, height}
}

// inset returns b without a margin on each side. A negative margin enlarges it.
func (b box) inset(margin float64) box {
	return b.createChild(margin, margin, b.width-2*margin, b.height-2*margin)
}

type alignment float64

// An alignment is the fraction of the unused width that precedes a line.
const (
	alignCentre alignment = 0.5
	alignRight  alignment = 1
)

type textStyle struct {
	pointSize float64
	isBold    bool
	colour    rgb
	alignment alignment
}

func (s textStyle) getLineHeight() float64 {
	return s.pointSize * millimetresPerPt * lineHeightRatio
}

// canvas is one A4 page. fpdf records the first error of any call and returns it from Output.
type canvas struct{ *fpdf.Fpdf }

func newCanvas(photoJPEG, qrPNG []byte) canvas {
	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	// fpdf writes into the font data while it subsets, so each document needs a copy.
	pdf.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(typeface.InterRegular))
	pdf.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(typeface.InterBold))
	pdf.RegisterImageOptionsReader(photoImageName, fpdf.ImageOptions{ImageType: "JPEG"}, bytes.NewReader(photoJPEG))
	pdf.RegisterImageOptionsReader(qrImageName, fpdf.ImageOptions{ImageType: "PNG"}, bytes.NewReader(qrPNG))
	pdf.SetCellMargin(0)
	pdf.AddPage()
	return canvas{pdf}
}

// textBlock is wrapped text at the size that fits its box.
type textBlock struct {
	lines []string
	style textStyle
}

func (t textBlock) getHeight() float64 {
	return float64(len(t.lines)) * t.style.getLineHeight()
}

// fitText wraps text to area.width, and lowers the font size until all of it fits area.height.
func (c canvas) fitText(area box, style textStyle, text string) textBlock {
	text = normalizeText(text)
	for {
		c.selectFont(style)
		block := textBlock{lines: c.SplitText(text, area.width), style: style}
		if block.getHeight() <= area.height {
			return block
		}
		style.pointSize *= fontShrinkFactor
	}
}

// drawText draws all of text inside area.
func (c canvas) drawText(area box, style textStyle, text string) {
	c.drawTextBlock(area, c.fitText(area, style, text))
}

func (c canvas) drawTextBlock(area box, block textBlock) {
	style := block.style
	c.selectFont(style)
	c.SetTextColor(style.colour.red, style.colour.green, style.colour.blue)
	baseline := area.top + (style.getLineHeight()+style.pointSize*millimetresPerPt*capHeightRatio)/2
	for _, line := range block.lines {
		c.Text(area.left+(area.width-c.GetStringWidth(line))*float64(style.alignment), baseline, line)
		baseline += style.getLineHeight()
	}
}

func (c canvas) selectFont(style textStyle) {
	if style.isBold {
		c.SetFont(fontFamily, "B", style.pointSize)
	} else {
		c.SetFont(fontFamily, "", style.pointSize)
	}
}

// normalizeText collapses white space, and replaces the code points that fpdf cannot encode.
func normalizeText(text string) string {
	return strings.Map(func(character rune) rune {
		if character >= maxFontCodePoint || unicode.IsControl(character) {
			return '?'
		}
		return character
	}, strings.Join(strings.Fields(text), " "))
}

func (c canvas) setStroke(colour rgb, width float64) {
	c.SetDrawColor(colour.red, colour.green, colour.blue)
	c.SetLineWidth(width)
}

func (c canvas) drawDivider(left, top, width float64) {
	c.setStroke(colourBorder, 0.25)
	c.Line(left, top, left+width, top)
}

func (c canvas) drawOutline(area box, radius float64) {
	c.RoundedRect(area.left, area.top, area.width, area.height, radius, allRoundedCorners, "D")
}

// drawPhoto covers area with the photo, cropped about its centre.
func (c canvas) drawPhoto(area box, radius float64) {
	photo := c.GetImageInfo(photoImageName)
	scale := max(area.width/photo.Width(), area.height/photo.Height())
	width, height := photo.Width()*scale, photo.Height()*scale
	c.ClipRoundedRect(area.left, area.top, area.width, area.height, radius, false)
	c.drawImage(photoImageName, area.createChild((area.width-width)/2, (area.height-height)/2, width, height))
	c.ClipEnd()
}

func (c canvas) drawImage(name string, area box) {
	options := fpdf.ImageOptions{AllowNegativePosition: true}
	c.ImageOptions(name, area.left, area.top, area.width, area.height, false, options, 0, "")
}
