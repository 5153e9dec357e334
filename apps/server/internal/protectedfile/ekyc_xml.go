package protectedfile

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"strings"

	"github.com/beevik/etree"
	dsig "github.com/russellhaering/goxmldsig"

	"mohar/server/internal/authority"
	"mohar/server/internal/calendar"
	"mohar/server/internal/signing"
)

const (
	ekycBirthDateLayout = "02-01-2006"
	referenceTimeLayout = "20060102150405.000"
	referenceDigitCount = 4
)

// buildEkycXML returns the OfflinePaperlessKyc document with an enveloped RSA-SHA256 signature.
func buildEkycXML(request Request, key signing.EkycKey) ([]byte, error) {
	root, err := createEkycElement(request)
	if err != nil {
		return nil, err
	}
	signer, err := dsig.NewSigningContext(key.PrivateKey, [][]byte{key.Certificate.Raw})
	if err != nil {
		return nil, fmt.Errorf("create XML signer: %w", err)
	}
	signer.Prefix = ""
	signer.Canonicalizer = dsig.MakeC14N10RecCanonicalizer()
	signedRoot, err := signer.SignEnveloped(root)
	if err != nil {
		return nil, fmt.Errorf("sign eKYC XML: %w", err)
	}

	document := etree.NewDocument()
	// A parser turns an unescaped line break in an attribute into a space, which invalidates the signature.
	document.WriteSettings.CanonicalAttrVal = true
	document.CreateProcInst("xml", `version="1.0" encoding="UTF-8" standalone="yes"`)
	document.AddChild(signedRoot)
	return document.WriteToBytes()
}

func createEkycElement(request Request) (*etree.Element, error) {
	resident := request.Resident
	birthDate, err := calendar.ParseBirthDate(resident.Dob)
	if err != nil {
		return nil, err
	}
	lastDigits := resident.IdentityNumber[len(resident.IdentityNumber)-referenceDigitCount:]
	timestamp := strings.ReplaceAll(request.IssuedAt.In(calendar.India).Format(referenceTimeLayout), ".", "")

	root := etree.NewElement("OfflinePaperlessKyc")
	root.CreateAttr("referenceId", lastDigits+timestamp)
	residentData := root.CreateElement("UidData")

	identity := residentData.CreateElement("Poi")
	identity.CreateAttr("dob", birthDate.Format(ekycBirthDateLayout))
	identity.CreateAttr("e", hashContact(resident.Email, request))
	identity.CreateAttr("gender", string(resident.Gender))
	identity.CreateAttr("m", hashContact(resident.Mobile, request))
	identity.CreateAttr("name", resident.Name)

	addAddressAttributes(residentData.CreateElement("Poa"), resident.Address)
	residentData.CreateElement("Pht").SetText(base64.StdEncoding.EncodeToString(resident.Photo))
	return root, nil
}

func addAddressAttributes(element *etree.Element, address authority.Address) {
	element.CreateAttr("careof", address.CareOf)
	element.CreateAttr("country", "India")
	element.CreateAttr("dist", address.District)
	element.CreateAttr("house", address.House)
	element.CreateAttr("landmark", address.Landmark)
	element.CreateAttr("loc", address.Locality)
	element.CreateAttr("pc", address.PinCode)
	element.CreateAttr("po", address.PostOffice)
	element.CreateAttr("state", address.State)
	element.CreateAttr("street", address.Street)
	element.CreateAttr("subdist", address.SubDistrict)
	element.CreateAttr("vtc", address.Town)
}

// hashContact applies hexadecimal SHA-256 to contact + share code as many times as the last digit of the
// identity number says, and at least once. An absent contact gives an empty string.
func hashContact(contact string, request Request) string {
	if contact == "" {
		return ""
	}
	identityNumber := request.Resident.IdentityNumber
	lastDigit := int(identityNumber[len(identityNumber)-1] - '0')
	value := contact + request.ShareCode
	for range max(lastDigit, 1) {
		digest := sha256.Sum256([]byte(value))
		value = hex.EncodeToString(digest[:])
	}
	return value
}
