package authority

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
)

// Errors of Client methods. Compare them with errors.Is.
var (
	// ErrUnavailable covers a timeout, a network failure and a response outside the contract.
	// A mutation may have been applied: retry it with the same idempotency key.
	ErrUnavailable           = errors.New("authority is unavailable")
	ErrResidentNotFound      = errors.New("resident does not exist")
	ErrResidentDeactivated   = errors.New("resident is deactivated")
	ErrNumberLocked          = errors.New("identity number is locked")
	ErrInvalidVirtualID      = errors.New("virtualId is not the current virtual ID")
	ErrInvalidLockTransition = errors.New("lock state does not allow the change")
)

var errorsByCode = map[ErrorCode]error{
	ErrorCodeResidentNotFound:      ErrResidentNotFound,
	ErrorCodeResidentDeactivated:   ErrResidentDeactivated,
	ErrorCodeNumberLocked:          ErrNumberLocked,
	ErrorCodeInvalidVirtualID:      ErrInvalidVirtualID,
	ErrorCodeInvalidLockTransition: ErrInvalidLockTransition,
}

func parseError(path string, status int, content []byte) error {
	var body ErrorBody
	if json.Unmarshal(content, &body) != nil || !body.Code.Valid() {
		return fmt.Errorf("%w: %s returned status %d", ErrUnavailable, path, status)
	}
	isClientError := status >= http.StatusBadRequest && status < http.StatusInternalServerError
	if err, isKnown := errorsByCode[body.Code]; isKnown && isClientError {
		return err
	}
	return fmt.Errorf("%w: %s returned status %d with code %s", ErrUnavailable, path, status, body.Code)
}
