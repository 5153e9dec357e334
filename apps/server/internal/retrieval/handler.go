// Package retrieval sends a lost identity number or enrolment ID to the resident's registered contact.
package retrieval

import (
	"context"
	"fmt"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/notification"
	"mohar/server/internal/otp"
)

// Handler serves /retrieve.
type Handler struct {
	Authority  *authority.Client
	Challenges *otp.Service
	Notifier   *notification.Notifier
}

// RetrieveIdentifier implements POST /retrieve. The response never holds the identifier.
func (h *Handler) RetrieveIdentifier(ctx context.Context, request api.RetrieveIdentifierRequestObject) (api.RetrieveIdentifierResponseObject, error) {
	err := h.Challenges.RedeemRetrieval(ctx, request.Body, func(grant *otp.Grant) error {
		if grant.IsReplay {
			return nil
		}
		return h.sendIdentifier(ctx, grant, request.Body)
	})
	if err != nil {
		return nil, err
	}
	return api.RetrieveIdentifier200JSONResponse{DestinationMasked: notification.MaskContact(request.Body.Contact)}, nil
}

func (h *Handler) sendIdentifier(ctx context.Context, grant *otp.Grant, body *api.RetrievalRequest) error {
	match, err := h.Authority.MatchResident(ctx, body.Name, body.Contact)
	if err != nil || !match.IsMatch {
		return err
	}
	record, err := h.Authority.GetResident(ctx, match.ResidentID)
	if err != nil {
		return err
	}
	if err := h.Challenges.RecordSuccess(ctx, grant, match.ResidentID); err != nil {
		return err
	}

	label, identifier := "identity number", record.IdentityNumber
	if body.IdentifierType == api.IdentifierTypeEnrolmentID {
		label, identifier = "enrolment ID", record.EnrolmentID
	}
	return h.Notifier.Send(ctx, notification.Message{
		Contact:        body.Contact,
		Subject:        "Your " + label,
		Text:           fmt.Sprintf("Your %s is %s. You asked for it in the Mohar app. Keep it private.", label, identifier),
		IdempotencyKey: grant.IdempotencyKey,
	})
}
