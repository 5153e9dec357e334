package apierror_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/internal/apierror"
)

func TestEveryCodeOfTheContractHasAStatus(t *testing.T) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)

	for _, value := range specification.Components.Schemas["ErrorCode"].Value.Enum {
		code := api.ErrorCode(value.(string))

		assert.Equal(t, code == api.ErrorCodeInternalError, apierror.New(code, "").Status() == http.StatusInternalServerError, code)
	}
}

func TestUnknownErrorKeepsItsTextOutOfTheMessage(t *testing.T) {
	apiError := apierror.From(errors.New("internal detail"))

	assert.Equal(t, api.ErrorCodeInternalError, apiError.Code)
	assert.NotContains(t, apiError.Message, "internal detail")
}
