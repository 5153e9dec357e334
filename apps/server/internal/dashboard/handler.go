// Package dashboard serves the dashboard's requests and protected files.
package dashboard

import (
	"bytes"
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/otp"
	"mohar/server/internal/protectedfile"
	"mohar/server/internal/resident"
)

// Handler serves /service/{type} and /share.
type Handler struct {
	Authority  *authority.Client
	Residents  *resident.Resolver
	Challenges *otp.Service
	Files      *protectedfile.Builder
	Clock      clockwork.Clock
}

// RunService implements POST /service/{type}.
func (h *Handler) RunService(ctx context.Context, request api.RunServiceRequestObject) (api.RunServiceResponseObject, error) {
	parsed, err := parseOrder(request)
	if err != nil {
		return nil, err
	}
	var (
		requester resident.Resident
		report    authority.StatusReport
	)
	err = h.Challenges.Redeem(ctx, parsed.attempt, func(grant *otp.Grant) (err error) {
		requester = grant.Resident
		report, err = h.submitOnce(ctx, grant, parsed.submission)
		grant.RequestNumber = report.RequestNumber
		return err
	})
	if err != nil {
		return nil, err
	}

	headers := api.RunService200ResponseHeaders{XRequestNumber: report.RequestNumber}
	if parsed.shareCode != "" {
		return h.buildServiceFile(ctx, parsed, requester, headers)
	}
	receipt := api.ServiceReceipt{RequestNumber: report.RequestNumber, Status: api.RequestStatus(report.Status)}
	return api.RunService200JSONResponse{Body: receipt, Headers: headers}, nil
}

func (h *Handler) submitOnce(ctx context.Context, grant *otp.Grant, submission authority.Submission) (authority.StatusReport, error) {
	if !grant.IsReplay {
		submission.AuthenticationMethod = grant.Method
		return h.Authority.SubmitRequest(ctx, grant.IdempotencyKey, submission)
	}
	reports, err := h.Authority.GetRequestStatuses(ctx, []string{grant.RequestNumber})
	if err != nil {
		return authority.StatusReport{}, err
	}
	if len(reports) != 1 || reports[0].RequestNumber != grant.RequestNumber {
		return authority.StatusReport{}, fmt.Errorf("%w: no status for a request that it accepted", authority.ErrUnavailable)
	}
	return reports[0], nil
}

func (h *Handler) buildServiceFile(
	ctx context.Context, parsed order, requester resident.Resident, headers api.RunService200ResponseHeaders,
) (api.RunServiceResponseObject, error) {
	fileRequest, err := h.newFileRequest(ctx, requester, parsed.shareCode)
	if err != nil {
		return nil, err
	}
	if parsed.attempt.Purpose == api.PurposeEkyc {
		file, err := h.Files.BuildEkycZIP(fileRequest)
		if err != nil {
			return nil, err
		}
		return api.RunService200ApplicationZipResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file)), Headers: headers}, nil
	}

	isMasked := !parsed.attempt.RevealsNumber || requester.IdentifierKind == authority.IdentifierKindVirtualID
	file, err := h.Files.BuildDocumentPDF(ctx, fileRequest, isMasked)
	if err != nil {
		return nil, err
	}
	return api.RunService200ApplicationPdfResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file)), Headers: headers}, nil
}

func (h *Handler) newFileRequest(ctx context.Context, requester resident.Resident, shareCode string) (protectedfile.Request, error) {
	record, err := h.Authority.GetResident(ctx, requester.ResidentID)
	return protectedfile.Request{Resident: record, ShareCode: shareCode, IssuedAt: h.Clock.Now()}, err
}
