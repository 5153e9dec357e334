package authority_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mohar/server/internal/authority"
)

func TestFormatLineOmitsEmptyFieldsAndRepeatedAreas(t *testing.T) {
	address := authority.Address{
		CareOf: "S/O Harnam Singh", House: "114", Town: "Majitha", PostOffice: "Majitha", SubDistrict: "Amritsar",
		District: "Amritsar", State: "Punjab", PinCode: "143601",
	}

	assert.Equal(t, "S/O Harnam Singh, 114, Majitha, Amritsar, Punjab 143601", address.FormatLine())
}
