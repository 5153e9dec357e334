package simulator

import (
	"crypto/sha256"
	"encoding/base32"
	"time"

	"mohar/server/dev/fixture"
	"mohar/server/internal/authority"
)

// RejectedPinCode makes an address update end as rejected, with reason addressNotVerified.
const RejectedPinCode = "999999"

const requestNumberByteCount = 10

// serviceRequest stores no status: that follows from the clock, so nothing runs in the background.
type serviceRequest struct {
	Number      string                `json:"number"`
	Type        authority.ServiceType `json:"type"`
	SubmittedAt time.Time             `json:"submittedAt"`
	// StepInterval is zero for a request that completes at once.
	StepInterval time.Duration `json:"stepInterval,omitempty"`
	IsRejected   bool          `json:"isRejected,omitempty"`
}

func (r *serviceRequest) getFinishTime() time.Time {
	return r.SubmittedAt.Add(2 * r.StepInterval)
}

func (r *serviceRequest) buildReport(currentTime time.Time) authority.StatusReport {
	finalStatus := authority.RequestStatusCompleted
	if r.IsRejected {
		finalStatus = authority.RequestStatusRejected
	}
	history := []authority.StatusChange{{Status: authority.RequestStatusSubmitted, ChangedAt: r.SubmittedAt}}
	if processTime := r.SubmittedAt.Add(r.StepInterval); r.StepInterval > 0 && !currentTime.Before(processTime) {
		history = append(history, authority.StatusChange{Status: authority.RequestStatusInProcess, ChangedAt: processTime})
	}
	if !currentTime.Before(r.getFinishTime()) {
		history = append(history, authority.StatusChange{Status: finalStatus, ChangedAt: r.getFinishTime()})
	}

	report := authority.StatusReport{RequestNumber: r.Number, Type: r.Type, Status: history[len(history)-1].Status, History: history}
	if report.Status == authority.RequestStatusRejected {
		report.RejectionReason = authority.RejectionReasonAddressNotVerified
	}
	return report
}

func (s *Simulator) submitRequest(key string, submission authority.Submission) (authority.StatusReport, error) {
	// The number derives from the random key, so the stored request is also the record of the key.
	keyHash := sha256.Sum256([]byte(key))
	requestNumber := base32.StdEncoding.EncodeToString(keyHash[:requestNumberByteCount])
	if request, isRepeated := s.store.requests.Get(requestNumber); isRepeated {
		return request.buildReport(s.now()), nil
	}

	resident, err := s.authorizeSubmission(submission)
	if err != nil {
		return authority.StatusReport{}, err
	}
	authentications, err := s.buildSuccessRecord(submission.AuthenticationMethod)
	if err != nil {
		return authority.StatusReport{}, err
	}
	request := &serviceRequest{Number: requestNumber, Type: submission.Type, SubmittedAt: s.now()}
	if submission.Type != authority.ServiceTypeDocument && submission.Type != authority.ServiceTypeEkyc {
		request.StepInterval = s.config.StepInterval
	}
	entry := change{Request: request, ResidentID: resident.ID(), Authentications: authentications}
	if submission.Type == authority.ServiceTypeAddressUpdate {
		request.IsRejected = submission.PinCode == RejectedPinCode
		if !request.IsRejected {
			entry.State = s.scheduleAddressChange(resident, submission, request.getFinishTime())
		}
	}
	return request.buildReport(request.SubmittedAt), s.store.commit(entry)
}

func (s *Simulator) authorizeSubmission(submission authority.Submission) (fixture.Resident, error) {
	lineCount := len(submission.AddressLines)
	hasValidAddress := lineCount >= 1 && lineCount <= maxAddressLineCount && authority.IsValidPinCode(submission.PinCode)
	if !submission.Type.Valid() || (submission.Type == authority.ServiceTypeAddressUpdate && !hasValidAddress) {
		return fixture.Resident{}, errInvalidRequest
	}
	resident, kind, isFound := s.findByIdentifier(submission.Identifier)
	switch {
	case !isFound:
		return fixture.Resident{}, errResidentNotFound
	case resident.IsDeactivated:
		return fixture.Resident{}, errResidentDeactivated
	case s.store.states[resident.ID()].IsNumberLocked && kind != authority.IdentifierKindVirtualID:
		return fixture.Resident{}, errNumberLocked
	}
	return resident, nil
}

func (s *Simulator) scheduleAddressChange(resident fixture.Resident, submission authority.Submission, effectiveAt time.Time) *residentState {
	state := s.store.states[resident.ID()]
	address := parseAddress(submission.AddressLines, submission.PinCode, state.getAddress(resident.Address, s.now()).State)
	state.addAddressChange(addressChange{Address: address, EffectiveAt: effectiveAt}, s.now())
	return &state
}

func (s *Simulator) getRequestStatuses(query authority.StatusQuery) (authority.StatusList, error) {
	if len(query.RequestNumbers) > authority.MaxStatusBatchSize {
		return authority.StatusList{}, errInvalidRequest
	}
	reports := make([]authority.StatusReport, 0, len(query.RequestNumbers))
	for _, requestNumber := range query.RequestNumbers {
		if request, isFound := s.store.requests.Get(requestNumber); isFound {
			reports = append(reports, request.buildReport(s.now()))
		}
	}
	return authority.StatusList{Reports: reports}, nil
}
