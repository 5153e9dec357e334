package requeststatus

import (
	"context"

	"mohar/server/api"
	"mohar/server/internal/authority"
)

// reportsByNumber has a key for each queried request number. The value is nil for an unknown one.
type reportsByNumber map[string]*api.StatusReport

func (h *Handler) fetchReports(ctx context.Context, requestNumbers []string) (reportsByNumber, error) {
	authorityReports, err := h.authority.GetRequestStatuses(ctx, requestNumbers)
	if err != nil {
		return nil, err
	}
	reports := make(reportsByNumber, len(requestNumbers))
	for _, requestNumber := range requestNumbers {
		reports[requestNumber] = nil
	}
	for _, report := range authorityReports {
		reports[report.RequestNumber] = convertReport(report)
	}
	return reports, nil
}

func convertReport(source authority.StatusReport) *api.StatusReport {
	report := &api.StatusReport{
		RequestNumber: source.RequestNumber,
		Type:          api.ServiceType(source.Type),
		Status:        api.RequestStatus(source.Status),
		History:       make([]api.StatusChange, len(source.History)),
	}
	for index, change := range source.History {
		report.History[index] = api.StatusChange{Status: api.RequestStatus(change.Status), ChangedAt: change.ChangedAt}
	}
	if source.RejectionReason != "" {
		report.RejectionReason = new(api.RejectionReason(source.RejectionReason))
	}
	return report
}

func isFinal(report *api.StatusReport) bool {
	return report.Status == api.RequestStatusCompleted || report.Status == api.RequestStatusRejected
}
