package claim169

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"golang.org/x/image/draw"
)

const (
	thumbnailWidth  = 48
	thumbnailHeight = 64

	biometricFormatImage   = 0
	biometricSubFormatJPEG = 1
)

// createThumbnail crops the centre of a JPEG photo to 3:4 and scales it to 48×64 greyscale.
func createThumbnail(photoJPEG []byte) (*image.Gray, error) {
	photo, err := jpeg.Decode(bytes.NewReader(photoJPEG))
	if err != nil {
		return nil, fmt.Errorf("decode resident photo: %w", err)
	}
	// The luma plane is the greyscale image; scaling it alone skips the colour conversion.
	if colourPhoto, isYCbCr := photo.(*image.YCbCr); isYCbCr {
		photo = &image.Gray{Pix: colourPhoto.Y, Stride: colourPhoto.YStride, Rect: colourPhoto.Rect}
	}
	thumbnail := image.NewGray(image.Rect(0, 0, thumbnailWidth, thumbnailHeight))
	draw.BiLinear.Scale(thumbnail, thumbnail.Rect, photo, getCropBounds(photo.Bounds()), draw.Src, nil)
	return thumbnail, nil
}

func getCropBounds(bounds image.Rectangle) image.Rectangle {
	excessWidth := max(0, bounds.Dx()-bounds.Dy()*thumbnailWidth/thumbnailHeight)
	excessHeight := max(0, bounds.Dy()-bounds.Dx()*thumbnailHeight/thumbnailWidth)
	margin := image.Pt(excessWidth, excessHeight).Div(2)
	return image.Rectangle{Min: bounds.Min.Add(margin), Max: bounds.Max.Sub(margin)}
}

func encodeFace(thumbnail *image.Gray, quality int) (biometric, error) {
	var data bytes.Buffer
	if err := jpeg.Encode(&data, thumbnail, &jpeg.Options{Quality: quality}); err != nil {
		return biometric{}, fmt.Errorf("encode thumbnail at quality %d: %w", quality, err)
	}
	return biometric{Data: data.Bytes(), Format: biometricFormatImage, SubFormat: biometricSubFormatJPEG}, nil
}
