// Package portrait draws the flat portraits of fictional residents.
package portrait

import (
	"bytes"
	"fmt"
	"image/color"
	"image/jpeg"
	"sync"
)

// Size of a portrait in pixels.
const (
	Width  = 240
	Height = 300
)

const jpegQuality = 90

// Style describes one portrait. Colours are 0xRRGGBB.
type Style struct {
	Background, Skin, Hair, Clothing uint32
	Hairstyle                        Hairstyle
	HasBeard, HasMoustache           bool
	HasGlasses, HasBindi             bool
	HasEarrings, HasCollar           bool
}

var (
	inkColor    = parseRGB(0x231a2b)
	whiteColor  = parseRGB(0xffffff)
	goldColor   = parseRGB(0xf6cf7a)
	lipColor    = parseRGB(0x8a2f35)
	shadowColor = withAlpha(parseRGB(0x5a2410), 0x38)
	blushColor  = withAlpha(parseRGB(0xe0524d), 0x26)
)

// jpegByStyle maps a Style to its []byte. The fixtures use a few dozen styles.
var jpegByStyle sync.Map

// GetJPEG returns the portrait for style as a JPEG file, which is drawn on first use and shared:
// the caller must not modify it.
func GetJPEG(style Style) ([]byte, error) {
	cached, _ := jpegByStyle.Load(style)
	if file, isCached := cached.([]byte); isCached {
		return file, nil
	}
	file, err := drawJPEG(style)
	if err == nil {
		jpegByStyle.Store(style, file)
	}
	return file, err
}

func drawJPEG(style Style) ([]byte, error) {
	c := newCanvas(parseRGB(style.Background))
	hair := hairShapes[style.Hairstyle]
	drawHair(c, hair.back, parseRGB(style.Hair))
	drawBody(c, style)
	drawHead(c, style)
	drawFace(c, style)
	drawHair(c, hair.front, parseRGB(style.Hair))
	drawAccessories(c, style)

	var file bytes.Buffer
	if err := jpeg.Encode(&file, c.image, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode portrait: %w", err)
	}
	return file.Bytes(), nil
}

func drawHair(c *canvas, paths []path, hairColor color.NRGBA) {
	for _, p := range paths {
		c.fill(hairColor, p)
	}
}

func drawBody(c *canvas, style Style) {
	shoulders := path{0, 226, 30, 226, 62, 232, 82, 246, 98, 258, 104, 280, 106, 300, 70, 300, 30, 300, 0, 300}
	neck := path{0, 180, 8, 180, 16, 180, 21, 180, 21, 206, 19, 220, 29, 229, 26, 246, 12, 254, 0, 254}
	chinShadow := path{0, 180, 8, 180, 16, 180, 21, 180, 21, 190, 21, 198, 21, 206, 16, 215, 8, 218, 0, 218}
	c.fill(parseRGB(style.Clothing), shoulders.completeSymmetric())
	c.fill(parseRGB(style.Skin), neck.completeSymmetric())
	c.fill(shadowColor, chinShadow.completeSymmetric())
	if style.HasCollar {
		c.fillPair(whiteColor, path{1, 252, 10, 244, 20, 232, 23, 217, 30, 222, 36, 227, 40, 232, 36, 246, 30, 258, 22, 267})
	}
}

func drawHead(c *canvas, style Style) {
	ear := newEllipse(51, 148, 9, 13)
	c.fillPair(parseRGB(style.Skin), ear)
	c.fillPair(shadowColor, ear)
	c.fill(parseRGB(style.Skin), path{0, 70, 32, 70, 51, 94, 51, 134, 51, 178, 28, 204, 0, 204}.completeSymmetric())
}

func drawFace(c *canvas, style Style) {
	facialHairColor := parseRGB(style.Hair)
	if style.Hairstyle == Turban {
		facialHairColor = inkColor
	}
	c.fillPair(blushColor, newEllipse(31, 162, 10, 7))
	if style.HasBeard {
		beard := path{0, 193, 14, 193, 20, 184, 23, 174, 38, 172, 47, 160, 51, 140, 56, 188, 32, 216, 0, 216}
		c.fill(facialHairColor, beard.completeSymmetric())
	}
	c.fillPair(facialHairColor, path{11, 127, 17, 120, 28, 120, 35, 128, 27, 125, 19, 126, 11, 129})
	c.fillPair(inkColor, newEllipse(21, 141, 5, 5.8))
	c.fill(whiteColor, newEllipse(22.6, 139, 1.5, 1.5), newEllipse(-19.4, 139, 1.5, 1.5))
	c.fill(shadowColor, path{0, 163, 3, 163, 6, 161, 8, 160, 8, 166, 4, 168, 0, 168}.completeSymmetric())
	c.fill(lipColor, path{0, 180, 6, 180, 11, 179, 16, 176, 13, 185, 6, 188, 0, 188}.completeSymmetric())
	c.fill(whiteColor, path{0, 180.5, 5, 180.5, 9, 180, 12, 178.5, 10, 182.5, 5, 183.5, 0, 183.5}.completeSymmetric())
	if style.HasMoustache || style.HasBeard {
		c.fill(facialHairColor, path{0, 170, 8, 166, 20, 168, 25, 179, 16, 177, 8, 178, 0, 177}.completeSymmetric())
	}
}

func drawAccessories(c *canvas, style Style) {
	if style.Hairstyle == Turban {
		c.fillPair(shadowColor, path{0, 74, 30, 88, 54, 108, 63, 134, 52, 112, 28, 93, 0, 78})
		c.fillPair(shadowColor, path{0, 54, 34, 66, 58, 84, 68, 108, 56, 88, 32, 71, 0, 58})
	}
	if style.HasBindi {
		c.fill(parseRGB(0xb3202f), newEllipse(0, 121, 3.2, 3.2))
	}
	if style.HasEarrings {
		c.fillPair(goldColor, newEllipse(53, 165, 4.5, 4.5))
	}
	if style.HasGlasses {
		rim, lens := newEllipse(22, 142, 17, 15), newEllipse(-22, 142, 14.6, 12.6).mirror()
		c.fill(inkColor, rim, lens, rim.mirror(), lens.mirror())
		c.fill(inkColor, newEllipse(0, 139, 7, 1.4))
		c.fillPair(inkColor, newEllipse(45, 138, 8, 1.3))
	}
}
