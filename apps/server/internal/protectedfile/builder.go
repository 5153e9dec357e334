// Package protectedfile builds the files that a resident downloads or shares, with the share code as password.
package protectedfile

import (
	"context"
	"fmt"
	"time"

	"rsc.io/qr"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/claim169"
	"mohar/server/internal/signing"
)

// ZIP entry names are not encrypted, so they hold no personal data.
const (
	ekycEntryName = "offline-ekyc.xml"
	qrEntryName   = "identity-qr.png"
)

// Builder builds protected files in memory. It is safe for concurrent use.
type Builder struct {
	qrIssuer *claim169.Issuer
	ekycKey  signing.EkycKey
}

// Request holds the inputs that every file has.
type Request struct {
	Resident  authority.Resident
	ShareCode string
	IssuedAt  time.Time
}

// NewBuilder returns a Builder that signs QR codes with qrIssuer and XML with ekycKey.
func NewBuilder(qrIssuer *claim169.Issuer, ekycKey signing.EkycKey) *Builder {
	return &Builder{qrIssuer: qrIssuer, ekycKey: ekycKey}
}

// BuildDocumentPDF returns the identity document as an AES-256 PDF. Its QR code is masked whatever isMasked says.
func (b *Builder) BuildDocumentPDF(ctx context.Context, request Request, isMasked bool) ([]byte, error) {
	qrPNG, err := b.issueQRImage(request, api.DisclosurePresetFull)
	if err != nil {
		return nil, err
	}
	content, err := newDocumentContent(request, isMasked)
	if err != nil {
		return nil, err
	}
	document, err := renderDocument(content, request.Resident.Photo, qrPNG)
	if err != nil {
		return nil, err
	}
	return encryptPDF(ctx, document, request.ShareCode)
}

// BuildEkycZIP returns the signed offline eKYC XML in an AES-256 ZIP.
func (b *Builder) BuildEkycZIP(request Request) ([]byte, error) {
	signedXML, err := buildEkycXML(request, b.ekycKey)
	if err != nil {
		return nil, err
	}
	return buildEncryptedZIP(ekycEntryName, signedXML, request.ShareCode, request.IssuedAt)
}

// BuildQRZIP returns the QR code of preset as a PNG in an AES-256 ZIP, or claim169.ErrPresetUnavailable.
func (b *Builder) BuildQRZIP(request Request, preset api.DisclosurePreset) ([]byte, error) {
	qrPNG, err := b.issueQRImage(request, preset)
	if err != nil {
		return nil, err
	}
	return buildEncryptedZIP(qrEntryName, qrPNG, request.ShareCode, request.IssuedAt)
}

// issueQRImage returns a black-on-white PNG with 8 pixels a module and a quiet zone of 4 modules.
func (b *Builder) issueQRImage(request Request, preset api.DisclosurePreset) ([]byte, error) {
	payload, err := b.qrIssuer.IssueCode(request.Resident, preset, request.IssuedAt)
	if err != nil {
		return nil, err
	}
	symbol, err := qr.Encode(payload, qr.L)
	if err != nil {
		return nil, fmt.Errorf("encode QR symbol: %w", err)
	}
	return symbol.PNG(), nil
}
