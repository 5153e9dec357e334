package dashboard

import (
	"bytes"
	"context"

	"mohar/server/api"
	"mohar/server/internal/optional"
)

// CreateShareFile implements POST /share.
func (h *Handler) CreateShareFile(ctx context.Context, request api.CreateShareFileRequestObject) (api.CreateShareFileResponseObject, error) {
	body := request.Body
	holder, err := h.Residents.ResolveHolder(ctx, body.ResidentIdentifier)
	if err != nil {
		return nil, err
	}
	if err := holder.CheckUnlocked(); err != nil {
		return nil, err
	}
	fileRequest, err := h.newFileRequest(ctx, holder, body.ShareCode)
	if err != nil {
		return nil, err
	}

	var file []byte
	if body.Kind == api.ShareKindEkyc {
		file, err = h.Files.BuildEkycZIP(fileRequest)
	} else {
		file, err = h.Files.BuildQRZIP(fileRequest, optional.GetOrDefault(body.DisclosurePreset, api.DisclosurePresetNameAndPhoto))
	}
	if err != nil {
		return nil, err
	}
	return api.CreateShareFile200ApplicationZipResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, nil
}
