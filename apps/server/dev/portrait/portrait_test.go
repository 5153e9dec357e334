package portrait_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/fixture"
	"mohar/server/dev/portrait"
)

func TestEachFictionalResidentHasADistinct240By300JPEG(t *testing.T) {
	distinctFiles := map[string]bool{}
	for _, resident := range (fixture.Population{}).ListResidents() {
		file, err := portrait.GetJPEG(resident.Portrait)
		require.NoError(t, err)
		picture, err := jpeg.Decode(bytes.NewReader(file))
		require.NoError(t, err)

		assert.Equal(t, image.Rect(0, 0, 240, 300), picture.Bounds())
		distinctFiles[string(file)] = true
	}
	assert.Len(t, distinctFiles, fixture.Population{}.Count())
}
