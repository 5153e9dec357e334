package centre

import (
	"context"
	"math"

	"mohar/server/api"
	"mohar/server/internal/apierror"
)

const maxResultCount = 50

// SearchCentres handles GET /centres. Coordinates take precedence over a PIN code.
func (d *Directory) SearchCentres(
	ctx context.Context, request api.SearchCentresRequestObject,
) (api.SearchCentresResponseObject, error) {
	d.indexMutex.RLock()
	defer d.indexMutex.RUnlock()

	records, err := d.findRecords(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	centres := make(api.SearchCentres200JSONResponse, len(records))
	for index, record := range records {
		centres[index] = record.toCentre()
	}
	return centres, nil
}

func (d *Directory) findRecords(ctx context.Context, parameters api.SearchCentresParams) ([]record, error) {
	// "NaN" parses as a number and compares false with both limits of the schema.
	hasCoordinates := parameters.Lat != nil && parameters.Lon != nil && !math.IsNaN(*parameters.Lat+*parameters.Lon)
	if !hasCoordinates && parameters.Pin == nil {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "lat and lon, or pin, are required")
	}
	if d.index.generation == noGeneration {
		return nil, apierror.New(api.ErrorCodeServiceUnavailable, "centres have not been synchronised yet")
	}
	searchName := ""
	if parameters.Name != nil {
		searchName = normalizeName(*parameters.Name)
	}
	if hasCoordinates {
		return d.findByPosition(ctx, newUnitVector(*parameters.Lat, *parameters.Lon), searchName)
	}
	return d.findByPinCode(ctx, parsePinCode(*parameters.Pin), searchName)
}
