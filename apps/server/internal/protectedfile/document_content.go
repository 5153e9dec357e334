package protectedfile

import (
	"strings"
	"time"

	"mohar/server/internal/authority"
	"mohar/server/internal/calendar"
	"mohar/server/internal/claim169"
	"mohar/server/internal/mask"
)

const documentDateLayout = "2 January 2006"

var genderNames = map[authority.Gender]string{
	authority.GenderM: "Male",
	authority.GenderF: "Female",
	authority.GenderT: "Transgender",
}

// documentContent is the resident's record as the document prints it.
type documentContent struct {
	name           string
	number         string
	numberLabel    string
	birthDate      string
	birthDateLabel string
	gender         string
	address        string
	mobile         string
	privacyNote    string
	issuedAt       time.Time
	qrExpiresAt    time.Time
}

func newDocumentContent(request Request, isMasked bool) (documentContent, error) {
	resident := request.Resident
	birthDate, err := calendar.ParseBirthDate(resident.Dob)
	if err != nil {
		return documentContent{}, err
	}
	content := documentContent{
		name:           resident.Name,
		number:         groupDigits(resident.IdentityNumber),
		numberLabel:    "Identity number",
		birthDate:      birthDate.Format(documentDateLayout),
		birthDateLabel: "Date of birth",
		gender:         genderNames[resident.Gender],
		address:        resident.Address.FormatLine(),
		mobile:         "Not registered",
		privacyNote:    "This copy shows your full number. Where the last four digits are enough, share a masked copy.",
		issuedAt:       request.IssuedAt.In(calendar.India),
		qrExpiresAt:    claim169.GetExpiry(request.IssuedAt).In(calendar.India),
	}
	if isMasked {
		content.number = groupDigits(mask.HideDigits(resident.IdentityNumber))
		content.numberLabel = "Identity number (masked)"
		content.privacyNote = "This is a masked copy. It shows only the last four digits of your number, in print and in the QR code."
	}
	if birthDate.IsYearOnly {
		content.birthDateLabel = "Year of birth"
	}
	if resident.Mobile != "" {
		content.mobile = mask.HideDigits(resident.Mobile)
	}
	return content, nil
}

func groupDigits(number string) string {
	return strings.Join([]string{number[:4], number[4:8], number[8:]}, " ")
}
