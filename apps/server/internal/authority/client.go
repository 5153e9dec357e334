package authority

import (
	"context"
	"net/http"
	"slices"
)

// MaxStatusBatchSize is the contract's limit on request numbers in one status query.
const MaxStatusBatchSize = 500

// ResolveResident resolves an identity number, virtual ID or enrolment ID. A locked or deactivated
// resident resolves too.
func (c *Client) ResolveResident(ctx context.Context, identifier string) (ResidentSummary, error) {
	return fetch[ResidentSummary](ctx, c, "/residents/resolve", "", IdentifierQuery{Identifier: identifier})
}

// MatchResident finds the active resident with name and contact. No match is not an error.
func (c *Client) MatchResident(ctx context.Context, name, contact string) (MatchResult, error) {
	result, err := fetch[matchResponse](ctx, c, "/residents/match", "", MatchQuery{Name: name, Contact: contact})
	if err != nil {
		return MatchResult{}, err
	}
	return MatchResult{IsMatch: *result.IsMatch, ResidentID: result.ResidentID}, nil
}

// GetResident returns the full record of an active resident, whatever the number lock.
func (c *Client) GetResident(ctx context.Context, residentID string) (Resident, error) {
	return fetch[Resident](ctx, c, "/residents/record", "", ResidentQuery{ResidentID: residentID})
}

// SendSMS sends a message to any mobile number, registered or not.
func (c *Client) SendSMS(ctx context.Context, idempotencyKey string, message SMS) error {
	_, err := c.post(ctx, "/messages/send", idempotencyKey, message, http.StatusNoContent)
	return err
}

// SubmitRequest submits a service request. The authority enforces the number lock. A repeated
// idempotencyKey returns the first request with its current status.
func (c *Client) SubmitRequest(ctx context.Context, idempotencyKey string, submission Submission) (StatusReport, error) {
	return fetch[StatusReport](ctx, c, "/requests/submit", idempotencyKey, submission)
}

// GetRequestStatuses returns a report for each known number of requestNumbers, which it sends in
// batches of MaxStatusBatchSize.
func (c *Client) GetRequestStatuses(ctx context.Context, requestNumbers []string) ([]StatusReport, error) {
	var reports []StatusReport
	for batch := range slices.Chunk(requestNumbers, MaxStatusBatchSize) {
		list, err := fetch[StatusList](ctx, c, "/requests/statuses", "", StatusQuery{RequestNumbers: batch})
		if err != nil {
			return nil, err
		}
		reports = append(reports, list.Reports...)
	}
	return reports, nil
}

// GetVirtualID returns the current virtual ID.
func (c *Client) GetVirtualID(ctx context.Context, residentID string) (string, error) {
	result, err := fetch[VirtualIDResult](ctx, c, "/virtual-ids/current", "", ResidentQuery{ResidentID: residentID})
	return result.VirtualID, err
}

// RegenerateVirtualID replaces the virtual ID and returns the new one.
func (c *Client) RegenerateVirtualID(ctx context.Context, idempotencyKey string, change VirtualIDChange) (string, error) {
	result, err := fetch[VirtualIDResult](ctx, c, "/virtual-ids/regenerate", idempotencyKey, change)
	return result.VirtualID, err
}

// ChangeNumberLock locks or unlocks the identity number. A repeated idempotencyKey returns the
// current locks.
func (c *Client) ChangeNumberLock(ctx context.Context, idempotencyKey string, change NumberLockChange) (Locks, error) {
	return fetch[Locks](ctx, c, "/locks/number", idempotencyKey, change)
}

// ChangeBiometricLock applies an action to the biometric lock. A repeated idempotencyKey returns
// the current locks.
func (c *Client) ChangeBiometricLock(ctx context.Context, idempotencyKey string, change BiometricLockChange) (Locks, error) {
	return fetch[Locks](ctx, c, "/locks/biometric", idempotencyKey, change)
}

// RecordAuthentication adds an entry to the resident's history. A mutation with an
// AuthenticationMethod records its own entry and needs no such call.
func (c *Client) RecordAuthentication(ctx context.Context, idempotencyKey string, attempt AuthenticationAttempt) error {
	_, err := c.post(ctx, "/authentications/record", idempotencyKey, attempt, http.StatusNoContent)
	return err
}

// ListAuthentications returns at most 50 authentications, newest first.
func (c *Client) ListAuthentications(ctx context.Context, residentID string) ([]Authentication, error) {
	list, err := fetch[AuthenticationList](ctx, c, "/authentications/list", "", ResidentQuery{ResidentID: residentID})
	return list.Authentications, err
}

// ListCentres returns the page at cursor. The first cursor and the last NextCursor are empty.
func (c *Client) ListCentres(ctx context.Context, cursor string) (CentrePage, error) {
	return fetch[CentrePage](ctx, c, "/centres/list", "", CentreQuery{Cursor: cursor})
}
