package simulator

import (
	"crypto/subtle"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"

	"mohar/server/internal/authority"
)

const (
	maxRequestBytes = 64 << 10
	maxKeyLength    = 128
)

// relayError is an error response of the contract.
type relayError struct {
	status int
	code   authority.ErrorCode
}

func (e relayError) Error() string {
	return string(e.code)
}

var (
	errInvalidRequest        = relayError{http.StatusBadRequest, authority.ErrorCodeInvalidRequest}
	errInvalidVirtualID      = relayError{http.StatusBadRequest, authority.ErrorCodeInvalidVirtualID}
	errInvalidCredential     = relayError{http.StatusUnauthorized, authority.ErrorCodeInvalidCredential}
	errResidentDeactivated   = relayError{http.StatusForbidden, authority.ErrorCodeResidentDeactivated}
	errNumberLocked          = relayError{http.StatusForbidden, authority.ErrorCodeNumberLocked}
	errResidentNotFound      = relayError{http.StatusNotFound, authority.ErrorCodeResidentNotFound}
	errInvalidLockTransition = relayError{http.StatusConflict, authority.ErrorCodeInvalidLockTransition}
	errInternal              = relayError{http.StatusInternalServerError, authority.ErrorCodeInternalError}
)

// noContent is the result of an operation that answers 204.
type noContent struct{}

func (s *Simulator) registerRelayRoutes() {
	registerQuery(s, "/residents/resolve", s.resolveResident)
	registerQuery(s, "/residents/match", s.matchResident)
	registerQuery(s, "/residents/record", s.getResident)
	registerQuery(s, "/requests/statuses", s.getRequestStatuses)
	registerQuery(s, "/virtual-ids/current", s.getVirtualID)
	registerQuery(s, "/authentications/list", s.listAuthentications)
	registerQuery(s, "/centres/list", s.listCentres)
	registerMutation(s, "/messages/send", s.sendSMS)
	registerMutation(s, "/requests/submit", s.submitRequest)
	registerMutation(s, "/virtual-ids/regenerate", s.regenerateVirtualID)
	registerMutation(s, "/locks/number", s.changeNumberLock)
	registerMutation(s, "/locks/biometric", s.changeBiometricLock)
	registerMutation(s, "/authentications/record", s.recordAuthentication)
}

func registerQuery[Body, Result any](s *Simulator, path string, query func(Body) (Result, error)) {
	registerOperation(s, path, func(_ string, body Body) (Result, error) { return query(body) })
}

// registerMutation requires an Idempotency-Key, which it scopes to path.
func registerMutation[Body, Result any](s *Simulator, path string, mutate func(key string, body Body) (Result, error)) {
	registerOperation(s, path, func(key string, body Body) (result Result, err error) {
		if key == "" || len(key) > maxKeyLength {
			return result, errInvalidRequest
		}
		return mutate(path+" "+key, body)
	})
}

// registerOperation checks the credential, decodes the body and calls operation under s.mutex.
func registerOperation[Body, Result any](s *Simulator, path string, operation func(key string, body Body) (Result, error)) {
	expectedAuthorization := []byte("Bearer " + s.config.Credential)
	run := func(writer http.ResponseWriter, request *http.Request) (any, error) {
		if subtle.ConstantTimeCompare([]byte(request.Header.Get("Authorization")), expectedAuthorization) != 1 {
			return nil, errInvalidCredential
		}
		var body Body
		if json.NewDecoder(http.MaxBytesReader(writer, request.Body, maxRequestBytes)).Decode(&body) != nil {
			return nil, errInvalidRequest
		}
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return operation(request.Header.Get("Idempotency-Key"), body)
	}
	s.router.HandleFunc("POST "+path, func(writer http.ResponseWriter, request *http.Request) {
		result, err := run(writer, request)
		writeResult(writer, result, err)
	})
}

func writeResult(writer http.ResponseWriter, result any, err error) {
	status := http.StatusOK
	if err != nil {
		failure, isRelayError := errors.AsType[relayError](err)
		if !isRelayError {
			slog.Error("simulator operation failed", "error", err)
			failure = errInternal
		}
		status, result = failure.status, authority.ErrorBody{Code: failure.code}
	}
	if _, isEmpty := result.(noContent); isEmpty {
		writer.WriteHeader(http.StatusNoContent)
		return
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(result)
}
