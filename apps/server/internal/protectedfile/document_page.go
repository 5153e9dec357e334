package protectedfile

import (
	"bytes"
	"fmt"
)

// The sections of the page, in millimetres.
var (
	headerArea  = box{17, 15, 176, 11}
	bannerArea  = box{17, 33, 176, 62}
	detailsArea = box{17, 104, 98, 68}
	noteArea    = box{17, 174, 98, 12}
	qrArea      = box{123, 104, 70, 82}
	walletArea  = box{17, 196, 176, 72}
	footerArea  = box{17, 274, 176, 12}
)

var (
	headingStyle = textStyle{pointSize: 11.5, isBold: true, colour: colourText}
	labelStyle   = textStyle{pointSize: 8.5, colour: colourMuted}
	valueStyle   = textStyle{pointSize: 11.5, colour: colourText}
)

// renderDocument returns the unencrypted one-page PDF.
func renderDocument(content documentContent, photoJPEG, qrPNG []byte) ([]byte, error) {
	page := newCanvas(photoJPEG, qrPNG)
	if err := page.Error(); err != nil {
		return nil, fmt.Errorf("load PDF resources: %w", err)
	}
	page.SetTitle("Mohar identity document", false)
	page.SetLang("en-IN")

	drawHeader(page, content)
	drawBanner(page, content)
	drawDetails(page, content)
	drawPrivacyNote(page, content)
	drawQRPanel(page)
	drawWalletSection(page, content)
	drawFooter(page)

	var document bytes.Buffer
	if err := page.Output(&document); err != nil {
		return nil, fmt.Errorf("render PDF: %w", err)
	}
	return document.Bytes(), nil
}

func drawHeader(page canvas, content documentContent) {
	page.drawLogo(headerArea.createChild(0, 0, 11, 11))
	page.drawText(headerArea.createChild(14, 1, 60, 10), textStyle{pointSize: 19, isBold: true, colour: colourText}, "Mohar")

	titleStyle, dateStyle := headingStyle, labelStyle
	titleStyle.alignment, dateStyle.alignment = alignRight, alignRight
	page.drawText(headerArea.createChild(88, 0.5, 88, 6), titleStyle, "Identity document")
	page.drawText(headerArea.createChild(88, 6, 88, 5), dateStyle, "Issued "+content.issuedAt.Format(documentDateLayout))
}

func drawBanner(page canvas, content documentContent) {
	seal := bannerArea.createChild(143, 20, 22, 22)
	page.drawCardBackground(bannerArea, 7, seal.inset(-25))
	page.drawSeal(seal)
	page.drawPhoto(bannerArea.createChild(8, 8, 34.5, 46), 4)

	nameStyle := textStyle{pointSize: 23, isBold: true, colour: colourWhite}
	captionStyle := textStyle{pointSize: 8.5, colour: colourSoft}
	page.drawText(bannerArea.createChild(50, 8.5, 82, 5), captionStyle, "Name")
	page.drawText(bannerArea.createChild(50, 12.5, 82, 25), nameStyle, content.name)
	page.drawText(bannerArea.createChild(50, 40.5, 82, 5), captionStyle, content.numberLabel)
	page.drawText(bannerArea.createChild(50, 44.5, 82, 10), textStyle{pointSize: 20, isBold: true, colour: colourWhite}, content.number)
}

func drawDetails(page canvas, content documentContent) {
	const rowHeight, columnWidth = 16, 48
	drawField := func(area box, label, value string) {
		page.drawText(area, labelStyle, label)
		page.drawText(area.createChild(0, 4.6, area.width, area.height-4.6), valueStyle, value)
	}
	page.drawText(detailsArea, headingStyle, "Your details")
	rows := detailsArea.createChild(0, 9, detailsArea.width, detailsArea.height-9)

	drawField(rows.createChild(0, 0, columnWidth, rowHeight), content.birthDateLabel, content.birthDate)
	drawField(rows.createChild(columnWidth, 0, columnWidth, rowHeight), "Gender", content.gender)
	page.drawDivider(rows.left, rows.top+rowHeight-3, rows.width)
	drawField(rows.createChild(0, rowHeight, columnWidth, rowHeight), "Registered mobile", content.mobile)
	drawField(rows.createChild(columnWidth, rowHeight, columnWidth, rowHeight),
		"QR code valid until", content.qrExpiresAt.Format(documentDateLayout))
	page.drawDivider(rows.left, rows.top+2*rowHeight-3, rows.width)
	drawField(rows.createChild(0, 2*rowHeight, rows.width, rows.height-2*rowHeight), "Address", content.address)
}

func drawPrivacyNote(page canvas, content documentContent) {
	page.SetFillColor(colourSoft.red, colourSoft.green, colourSoft.blue)
	page.RoundedRect(noteArea.left, noteArea.top, noteArea.width, noteArea.height, 3.5, allRoundedCorners, "F")
	page.drawText(noteArea.createChild(4, 2.2, noteArea.width-8, 7.7), textStyle{pointSize: 8, colour: cardGradient[1]}, content.privacyNote)
}

func drawQRPanel(page canvas) {
	page.drawImage(qrImageName, qrArea.createChild(0, 0, qrArea.width, qrArea.width).inset(2))
	page.setStroke(colourBorder, 0.3)
	page.drawOutline(qrArea, 5)

	titleStyle := textStyle{pointSize: 10, isBold: true, colour: colourPrimary, alignment: alignCentre}
	hintStyle := textStyle{pointSize: 8, colour: colourMuted, alignment: alignCentre}
	page.drawText(qrArea.createChild(3, 69, qrArea.width-6, 5), titleStyle, "Signed QR code")
	page.drawText(qrArea.createChild(3, 74, qrArea.width-6, 5), hintStyle, "Scan with Mohar to verify, even offline.")
}

func drawFooter(page canvas) {
	const columnWidth = 80
	noteStyle := textStyle{pointSize: 7.5, colour: colourMuted}
	page.drawDivider(footerArea.left, footerArea.top, footerArea.width)
	page.drawText(footerArea.createChild(0, 3, columnWidth, 9), noteStyle,
		"Never tell anyone your OTP or app PIN. You can lock your number and biometrics in Mohar at any time.")
	page.drawText(footerArea.createChild(footerArea.width-columnWidth, 3, columnWidth, 9), noteStyle,
		"Checking this document? Scan the QR code, then compare the name and photo on your screen with the person.")
}
