package servertest

import (
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
)

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireOK()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// CountErrorCodes returns how many responses have each code. A success has the empty code.
func CountErrorCodes(responses []Response) map[api.ErrorCode]int {
	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		counts[response.getErrorCode()]++
	}
	return counts
}

// RequireOK requires status 200.
func (r Response) RequireOK() {
	r.t.Helper()
	require.Equal(r.t, http.StatusOK, r.Status, "error code %q", r.getErrorCode())
}

// RequireError requires an error response with the given code.
func (r Response) RequireError(expectedCode api.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, r.getErrorCode(), "status %d", r.Status)
}

// RequireRetryAfter requires status 429 with the given code and Retry-After header.
func (r Response) RequireRetryAfter(expectedCode api.ErrorCode, expectedDelay time.Duration) {
	r.t.Helper()
	r.RequireError(expectedCode)
	require.Equal(r.t, http.StatusTooManyRequests, r.Status)
	require.Equal(r.t, strconv.Itoa(int(expectedDelay.Seconds())), r.Header.Get("Retry-After"))
}

func (r Response) getErrorCode() api.ErrorCode {
	var body api.Error
	if r.Status >= http.StatusBadRequest {
		require.NoError(r.t, json.Unmarshal(r.Body, &body))
	}
	return body.Code
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(specification)
})

func validateResponse(request *http.Request, response Response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
