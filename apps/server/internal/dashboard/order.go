package dashboard

import (
	"strconv"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/optional"
	"mohar/server/internal/otp"
)

// order is a service request reduced to the fields that its type uses.
type order struct {
	attempt    otp.Attempt
	submission authority.Submission
	// shareCode is set for the types that return a file.
	shareCode string
}

// parseOrder runs before the code is compared, so an incomplete request costs no attempt.
func parseOrder(request api.RunServiceRequestObject) (order, error) {
	body := request.Body
	parsed := order{
		attempt:    otp.Attempt{Purpose: api.Purpose(request.Type), Identifier: body.ResidentIdentifier, ChallengeID: body.ChallengeID, Code: body.Otp},
		submission: authority.Submission{Type: authority.ServiceType(request.Type), Identifier: body.ResidentIdentifier},
	}
	switch request.Type {
	case api.ServiceTypeDocument, api.ServiceTypeEkyc:
		if body.ShareCode == nil {
			return order{}, apierror.New(api.ErrorCodeInvalidRequest, "types document and ekyc need shareCode")
		}
		parsed.shareCode = *body.ShareCode
		parsed.attempt.RevealsNumber = request.Type == api.ServiceTypeDocument && !optional.GetOrDefault(body.IsMasked, true)
		parsed.attempt.Parameters = []string{parsed.shareCode, strconv.FormatBool(parsed.attempt.RevealsNumber)}
	case api.ServiceTypeAddressUpdate:
		if body.AddressLines == nil || body.PinCode == nil {
			return order{}, apierror.New(api.ErrorCodeInvalidRequest, "type addressUpdate needs addressLines and pinCode")
		}
		parsed.submission.AddressLines, parsed.submission.PinCode = *body.AddressLines, *body.PinCode
		parsed.attempt.Parameters = append([]string{*body.PinCode}, *body.AddressLines...)
	case api.ServiceTypeReprint, api.ServiceTypeAddressLetter:
	}
	return parsed, nil
}
