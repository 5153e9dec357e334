// Package history shows the holder when, by whom and how their identity was used.
package history

import (
	"context"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/resident"
)

// Handler serves /authentication-history.
type Handler struct {
	Authority *authority.Client
	Residents *resident.Resolver
}

// ListAuthentications implements POST /authentication-history.
func (h *Handler) ListAuthentications(ctx context.Context, request api.ListAuthenticationsRequestObject) (api.ListAuthenticationsResponseObject, error) {
	holder, err := h.Residents.ResolveHolder(ctx, request.Body.ResidentIdentifier)
	if err != nil {
		return nil, err
	}
	authentications, err := h.Authority.ListAuthentications(ctx, holder.ResidentID)
	if err != nil {
		return nil, err
	}
	response := make(api.ListAuthentications200JSONResponse, len(authentications))
	for index, authentication := range authentications {
		response[index] = api.Authentication{
			ID:         authentication.ID,
			OccurredAt: authentication.OccurredAt,
			Agency:     authentication.Agency,
			Method:     api.AuthenticationMethod(authentication.Method),
			Result:     api.AuthenticationResult(authentication.Result),
		}
	}
	return response, nil
}
