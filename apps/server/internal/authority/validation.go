package authority

import (
	"bytes"
	"image/jpeg"
	"math"
	"regexp"
	"slices"

	"mohar/server/internal/calendar"
)

const (
	maxResidentIDLength = 128
	maxPhotoSide        = 2000
	// MaxAuthenticationCount is the contract's limit on the length of a history.
	MaxAuthenticationCount = 50
)

var (
	optionalMobilePattern = regexp.MustCompile(`^([6-9][0-9]{9})?$`)
	pinCodePattern        = regexp.MustCompile(`^[1-9][0-9]{5}$`)
	ageBandPattern        = regexp.MustCompile(`^[0-9]{1,3}-[0-9]{1,3}$`)
	requestNumberPattern  = regexp.MustCompile(`^[A-Z2-7]{16}$`)
)

// IsValidRequestNumber reports whether requestNumber has 16 Base32 characters.
func IsValidRequestNumber(requestNumber string) bool {
	return requestNumberPattern.MatchString(requestNumber)
}

// IsValidPinCode reports whether pinCode has 6 digits, of which the first is not 0.
func IsValidPinCode(pinCode string) bool {
	return pinCodePattern.MatchString(pinCode)
}

// areAllValid is false for a nil slice, which means that a required array is absent.
func areAllValid[T response](items []T) bool {
	return items != nil && !slices.ContainsFunc(items, func(item T) bool { return !item.isValid() })
}

func isValidResidentID(residentID string) bool {
	return residentID != "" && len(residentID) <= maxResidentIDLength
}

func isValidBirthDate(dob string) bool {
	_, err := calendar.ParseBirthDate(dob)
	return err == nil
}

func isValidPhoto(photo []byte) bool {
	config, err := jpeg.DecodeConfig(bytes.NewReader(photo))
	return err == nil && min(config.Width, config.Height) > 0 && max(config.Width, config.Height) <= maxPhotoSide
}

func (l Locks) isValid() bool {
	return l.NumberLock.Valid() && l.BioLock.Valid() && (l.BioLock == BioLockTempUnlocked) == (l.BioTempUntil != nil)
}

func (s ResidentSummary) isValid() bool {
	return isValidResidentID(s.ResidentID) && s.IdentifierKind.Valid() && s.Status.Valid() &&
		optionalMobilePattern.MatchString(s.Mobile) && ageBandPattern.MatchString(s.AgeBand) && s.Locks.isValid()
}

// matchResponse is a MatchResult that tells an absent isMatch from false.
type matchResponse struct {
	IsMatch    *bool  `json:"isMatch"`
	ResidentID string `json:"residentId"`
}

func (m matchResponse) isValid() bool {
	return m.IsMatch != nil && *m.IsMatch == isValidResidentID(m.ResidentID)
}

func (r Resident) isValid() bool {
	return isValidResidentID(r.ResidentID) && identityNumberPattern.MatchString(r.IdentityNumber) &&
		enrolmentIDPattern.MatchString(r.EnrolmentID) && r.Name != "" && isValidBirthDate(r.Dob) &&
		r.Gender.Valid() && IsValidPinCode(r.Address.PinCode) && isValidPhoto(r.Photo) &&
		optionalMobilePattern.MatchString(r.Mobile) && r.Locks.isValid()
}

func (c StatusChange) isValid() bool {
	return c.Status.Valid() && !c.ChangedAt.IsZero()
}

func (r StatusReport) isValid() bool {
	return IsValidRequestNumber(r.RequestNumber) && r.Type.Valid() && r.Status.Valid() &&
		len(r.History) > 0 && areAllValid(r.History) && (r.RejectionReason == "" || r.RejectionReason.Valid())
}

func (l StatusList) isValid() bool {
	return areAllValid(l.Reports)
}

func (r VirtualIDResult) isValid() bool {
	return virtualIDPattern.MatchString(r.VirtualID)
}

func (a Authentication) isValid() bool {
	return a.ID != "" && !a.OccurredAt.IsZero() && a.Agency != "" && a.Method.Valid() && a.Result.Valid()
}

func (l AuthenticationList) isValid() bool {
	return len(l.Authentications) <= MaxAuthenticationCount && areAllValid(l.Authentications)
}

func (s CentreService) isValid() bool {
	return s.Valid()
}

func (c Centre) isValid() bool {
	return c.ID != "" && c.Name != "" && math.Abs(c.Lat) <= 90 && math.Abs(c.Lon) <= 180 &&
		IsValidPinCode(c.Pin) && areAllValid(c.Services)
}

func (p CentrePage) isValid() bool {
	return areAllValid(p.Centres)
}
