// Package health reports whether this process can serve requests. It does not call the authority,
// because restarting the server does not help while the authority is down.
package health

import (
	"context"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/database"
)

// Handler serves /healthz.
type Handler struct {
	Database *database.Database
}

// GetHealth implements GET /healthz.
func (h *Handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.Database.Reader(ctx).Exec("SELECT 1 FROM registrations LIMIT 1").Error; err != nil {
		return nil, apierror.Wrap(api.ErrorCodeServiceUnavailable, "database is not readable", err)
	}
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}
