// Package apierror defines the one error type that reaches clients, and the HTTP status of each code.
package apierror

import (
	"fmt"
	"net/http"
	"time"

	"mohar/server/api"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:        http.StatusBadRequest,
	api.ErrorCodeInvalidNumber:         http.StatusBadRequest,
	api.ErrorCodeInvalidCaptcha:        http.StatusBadRequest,
	api.ErrorCodeInvalidOtp:            http.StatusBadRequest,
	api.ErrorCodeOtpExpired:            http.StatusBadRequest,
	api.ErrorCodeInvalidVirtualID:      http.StatusBadRequest,
	api.ErrorCodeInvalidToken:          http.StatusUnauthorized,
	api.ErrorCodeRegistrationRevoked:   http.StatusUnauthorized,
	api.ErrorCodeNumberDeactivated:     http.StatusForbidden,
	api.ErrorCodeNumberLocked:          http.StatusForbidden,
	api.ErrorCodeTotpNotAllowed:        http.StatusForbidden,
	api.ErrorCodeNotFound:              http.StatusNotFound,
	api.ErrorCodeNumberNotFound:        http.StatusNotFound,
	api.ErrorCodeRequestNotFound:       http.StatusNotFound,
	api.ErrorCodeNoRegisteredMobile:    http.StatusConflict,
	api.ErrorCodeTotpConsumed:          http.StatusConflict,
	api.ErrorCodeMobileMismatch:        http.StatusConflict,
	api.ErrorCodeInvalidLockTransition: http.StatusConflict,
	api.ErrorCodePresetUnavailable:     http.StatusConflict,
	api.ErrorCodeRequestTooLarge:       http.StatusRequestEntityTooLarge,
	api.ErrorCodeOtpBlocked:            http.StatusTooManyRequests,
	api.ErrorCodeRateLimited:           http.StatusTooManyRequests,
	api.ErrorCodeInternalError:         http.StatusInternalServerError,
	api.ErrorCodeAuthorityUnavailable:  http.StatusServiceUnavailable,
	api.ErrorCodeMailUnavailable:       http.StatusServiceUnavailable,
	api.ErrorCodeServiceUnavailable:    http.StatusServiceUnavailable,
}

// Error is a failure with a code that the client can act on.
type Error struct {
	Code api.ErrorCode
	// Message is sent to the client. It names parameters, never their values.
	Message string
	// RetryAfter is sent as the Retry-After header when it is positive.
	RetryAfter time.Duration
	// Cause is logged and never sent. It must hold no personal data.
	Cause error
}

// New returns an error with the given code.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// Wrap returns an error with the given code, whose cause appears in the log only.
func Wrap(code api.ErrorCode, message string, cause error) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// NewRetryable returns an error that tells the client when the request can succeed.
func NewRetryable(code api.ErrorCode, message string, retryAfter time.Duration) *Error {
	return &Error{Code: code, Message: message, RetryAfter: retryAfter}
}

// HasCode reports whether err reaches the client with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	return err != nil && From(err).Code == code
}

// Status returns the HTTP status of the error's code.
func (e *Error) Status() int {
	if status, ok := statusByCode[e.Code]; ok {
		return status
	}
	return http.StatusInternalServerError
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Message)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
}

func (e *Error) Unwrap() error {
	return e.Cause
}
