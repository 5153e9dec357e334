// Package trustedkeys publishes the public keys with which the app verifies QR codes offline.
package trustedkeys

import (
	"context"
	"encoding/json"
	"fmt"

	"mohar/server/api"
	"mohar/server/internal/signing"
)

// Handler serves /keys.
type Handler struct {
	keySet api.JwkSet
}

// NewHandler returns a Handler for the trusted keys of keyRing.
func NewHandler(keyRing *signing.KeyRing) (*Handler, error) {
	encoded, err := json.Marshal(keyRing.TrustedKeys)
	if err != nil {
		return nil, fmt.Errorf("encode trusted keys: %w", err)
	}
	// api.Jwk has public members only, so no private member can reach the response.
	var keySet api.JwkSet
	if err := json.Unmarshal(encoded, &keySet); err != nil {
		return nil, fmt.Errorf("decode trusted keys: %w", err)
	}
	return &Handler{keySet: keySet}, nil
}

// GetTrustedKeys implements GET /keys.
func (h *Handler) GetTrustedKeys(context.Context, api.GetTrustedKeysRequestObject) (api.GetTrustedKeysResponseObject, error) {
	return api.GetTrustedKeys200JSONResponse(h.keySet), nil
}
