package authority

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzParseError(f *testing.F) {
	f.Add(http.StatusNotFound, []byte(`{"code":"resident_not_found"}`))
	f.Add(http.StatusBadGateway, []byte(`{"code":"number_locked"}`))
	f.Add(http.StatusBadRequest, []byte(`{"code":"Meera Krishnan"}`))
	f.Add(http.StatusFound, []byte(`<html>`))
	f.Fuzz(func(t *testing.T, status int, content []byte) {
		err := parseError("/path", status, content)

		require.Error(t, err)
		if status/100 != 4 {
			require.ErrorIs(t, err, ErrUnavailable)
		}
		assert.Regexp(t, `^([A-Za-z ]+|authority is unavailable: /path returned status -?\d+( with code [a-z_]+)?)$`, err.Error())
	})
}

func FuzzDecodeStatusList(f *testing.F) {
	const report = `{"requestNumber":"AAAAAAAAAAAAAAAA","type":"reprint","status":"submitted","history":[{"status":"submitted","changedAt":"2027-03-01T09:00:00Z"}]}`
	for _, seed := range []string{`{"reports":[` + report + `]}`, `{"reports":[null]}`, `{"reports":[]}`, `{}`, `null`, `[`} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		list, err := decodeResponse[StatusList]("/path", content)
		if err != nil {
			require.EqualError(t, err, "authority is unavailable: response of /path violates the contract")
			return
		}
		for _, decoded := range list.Reports {
			assert.Len(t, decoded.RequestNumber, 16)
			assert.NotEmpty(t, decoded.History)
		}
	})
}
