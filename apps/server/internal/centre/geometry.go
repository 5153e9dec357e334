package centre

import "math"

const hilbertGridSize = 1 << 24

// unitVector is a position on the unit sphere. The straight distance between two of them orders
// positions as the great-circle distance does, with no special case at a pole or the antimeridian.
type unitVector [3]float64

func newUnitVector(lat, lon float64) unitVector {
	latSine, latCosine := math.Sincos(lat * math.Pi / 180)
	lonSine, lonCosine := math.Sincos(lon * math.Pi / 180)
	return unitVector{latCosine * lonCosine, latCosine * lonSine, latSine}
}

type boundingBox struct{ lower, upper unitVector }

func (b *boundingBox) addPoint(point unitVector) {
	for axis, value := range point {
		b.lower[axis] = min(b.lower[axis], value)
		b.upper[axis] = max(b.upper[axis], value)
	}
}

// getSquaredDistance returns a lower bound for the squared distance from origin to any point in b.
func (b *boundingBox) getSquaredDistance(origin unitVector) float64 {
	sum := 0.0
	for axis, value := range origin {
		gap := max(b.lower[axis]-value, value-b.upper[axis], 0)
		sum += gap * gap
	}
	return sum
}

// getHilbertKey returns the offset of a position along a Hilbert curve. Close keys mean close positions.
func getHilbertKey(lat, lon float64) int64 {
	column := int64((lon + 180) / 360 * (hilbertGridSize - 1))
	row := int64((lat + 90) / 180 * (hilbertGridSize - 1))
	var key int64
	for half := int64(hilbertGridSize / 2); half > 0; half /= 2 {
		isRight, isUpper := column >= half, row >= half
		column, row = column%half, row%half
		// The curve visits the quadrants clockwise from the lower left, and is mirrored in the lower two.
		var quadrant int64
		switch {
		case !isRight && !isUpper:
			column, row = row, column
		case !isRight:
			quadrant = 1
		case isUpper:
			quadrant = 2
		default:
			quadrant = 3
			column, row = half-1-row, half-1-column
		}
		key = key*4 + quadrant
	}
	return key
}
