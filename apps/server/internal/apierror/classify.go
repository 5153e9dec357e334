package apierror

import (
	"errors"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/database"
)

var codeByAuthorityError = map[error]api.ErrorCode{
	authority.ErrUnavailable:           api.ErrorCodeAuthorityUnavailable,
	authority.ErrResidentNotFound:      api.ErrorCodeNumberNotFound,
	authority.ErrResidentDeactivated:   api.ErrorCodeNumberDeactivated,
	authority.ErrNumberLocked:          api.ErrorCodeNumberLocked,
	authority.ErrInvalidVirtualID:      api.ErrorCodeInvalidVirtualID,
	authority.ErrInvalidLockTransition: api.ErrorCodeInvalidLockTransition,
}

// From returns the error that the client receives for err, so handlers return the errors of the
// authority client and the database unchanged. An unknown error is an internal_error.
func From(err error) *Error {
	if apiError, ok := errors.AsType[*Error](err); ok {
		return apiError
	}
	for authorityError, code := range codeByAuthorityError {
		if errors.Is(err, authorityError) {
			return Wrap(code, authorityError.Error(), err)
		}
	}
	if database.IsUnavailable(err) {
		return Wrap(api.ErrorCodeServiceUnavailable, "database is unavailable", err)
	}
	return Wrap(api.ErrorCodeInternalError, "internal server error", err)
}
