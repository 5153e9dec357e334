package protectedfile

// The size of a bank card (ISO/IEC 7810 ID-1), in millimetres.
const (
	cardWidth        = 85.6
	cardHeight       = 53.98
	cardCornerRadius = 3.18
)

// drawWalletSection draws the front and the back side by side, so that one fold joins them.
func drawWalletSection(page canvas, content documentContent) {
	const cutMargin = 2.4
	hintStyle := labelStyle
	hintStyle.alignment = alignRight
	page.drawText(walletArea, headingStyle, "Wallet card")
	page.drawText(walletArea.createChild(0, 1, walletArea.width, 5), hintStyle,
		"Print at actual size, cut along the edge of the card and fold in half.")

	bothSides := walletArea.createChild(cutMargin, 11, 2*cardWidth, cardHeight)
	page.setStroke(colourMuted, 0.2)
	page.SetDashPattern([]float64{1.2, 1.2}, 0)
	page.drawOutline(bothSides.inset(-cutMargin), cardCornerRadius+cutMargin)
	foldLeft := bothSides.left + cardWidth
	page.Line(foldLeft, bothSides.top-cutMargin, foldLeft, bothSides.top)
	page.Line(foldLeft, bothSides.bottom(), foldLeft, bothSides.bottom()+cutMargin)
	page.SetDashPattern(nil, 0)

	drawCardFront(page, bothSides.createChild(0, 0, cardWidth, cardHeight), content)
	drawCardBack(page, bothSides.createChild(cardWidth, 0, cardWidth, cardHeight), content)
}

func drawCardFront(page canvas, card box, content documentContent) {
	page.drawCardBackground(card, cardCornerRadius, card.createChild(50, -4, 62, 62))
	page.drawSeal(card.createChild(5, 4.5, 6, 6))
	page.drawText(card.createChild(12.6, 5.3, 30, 5), textStyle{pointSize: 9, isBold: true, colour: colourWhite}, "Mohar")
	photo := card.createChild(5, 14, 18, 24)
	page.drawPhoto(photo, 2.5)

	// The name and the line below it are centred on the photo together.
	const summaryHeight = 4.5
	nameArea := card.createChild(26.5, 14, 54, photo.height-summaryHeight)
	name := page.fitText(nameArea, textStyle{pointSize: 11.5, isBold: true, colour: colourWhite}, content.name)
	nameArea.top += (nameArea.height - name.getHeight()) / 2
	page.drawTextBlock(nameArea, name)
	page.drawText(nameArea.createChild(0, name.getHeight()+0.5, nameArea.width, summaryHeight),
		textStyle{pointSize: 7.5, colour: colourSoft}, content.birthDate+" · "+content.gender)

	page.drawText(card.createChild(5, 42, 75, 8), textStyle{pointSize: 14.5, isBold: true, colour: colourWhite}, content.number)
}

func drawCardBack(page canvas, card box, content documentContent) {
	const qrSide, textWidth = 50, 28.5
	page.drawImage(qrImageName, card.createChild(cardWidth-qrSide-2, (cardHeight-qrSide)/2, qrSide, qrSide))
	page.setStroke(colourBorder, 0.3)
	page.drawOutline(card, cardCornerRadius)

	captionStyle := textStyle{pointSize: 6, colour: colourMuted}
	page.drawText(card.createChild(4, 3.5, textWidth, 3), captionStyle, "Address")
	page.drawText(card.createChild(4, 6.8, textWidth, 36), textStyle{pointSize: 7.5, colour: colourText}, content.address)
	page.drawText(card.createChild(4, 44.4, textWidth, 3), captionStyle, "QR code valid until")
	page.drawText(card.createChild(4, 47.2, textWidth, 3.6),
		textStyle{pointSize: 7, isBold: true, colour: colourText}, content.qrExpiresAt.Format(documentDateLayout))
}
