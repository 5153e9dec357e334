package centre

import (
	"cmp"
	"context"
	"slices"
	"strconv"
)

// findByPinCode returns centres that share at least the first digit of pinCode: the longest shared prefix
// first, then the numerically closest code. Both measures worsen with each step away from pinCode in
// sorted order, so the results are among its neighbours on either side.
func (d *Directory) findByPinCode(ctx context.Context, pinCode, searchName string) ([]record, error) {
	records, err := d.store.findPinNeighbours(ctx, d.index.generation, pinCode, searchName)
	if err != nil {
		return nil, err
	}
	slices.SortStableFunc(records, func(first, second record) int {
		return cmp.Or(
			cmp.Compare(getSharedPrefixLength(second.Pin, pinCode), getSharedPrefixLength(first.Pin, pinCode)),
			cmp.Compare(getPinDifference(first.Pin, pinCode), getPinDifference(second.Pin, pinCode)),
		)
	})
	return records[:min(len(records), maxResultCount)], nil
}

func getSharedPrefixLength(first, second string) int {
	length := 0
	for length < min(len(first), len(second)) && first[length] == second[length] {
		length++
	}
	return length
}

// getPinDifference takes codes that the request validator or the authority client has checked to be digits.
func getPinDifference(first, second string) int {
	firstNumber, _ := strconv.Atoi(first)
	secondNumber, _ := strconv.Atoi(second)
	return max(firstNumber-secondNumber, secondNumber-firstNumber)
}
