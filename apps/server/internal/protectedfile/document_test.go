package protectedfile_test

import (
	"encoding/xml"
	"fmt"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/protectedfile"
)

func writeDocument(t *testing.T, request protectedfile.Request, isMasked bool) string {
	t.Helper()
	document, err := newBuilder(t).BuildDocumentPDF(t.Context(), request, isMasked)
	require.NoError(t, err)
	return writeTemporaryFile(t, "document.pdf", document)
}

// extractText returns the text in drawing order, with single spaces.
func extractText(t *testing.T, documentPath string) string {
	t.Helper()
	return strings.Join(strings.Fields(runTool(t, "pdftotext", "-raw", "-upw", shareCode, documentPath, "-")), " ")
}

func newLongRequest(t *testing.T) protectedfile.Request {
	t.Helper()
	request := newRequest(t)
	request.Resident.Name = strings.Repeat("Rajarajeswari ", 7) + "W."
	request.Resident.Address.Street = strings.Repeat("Old Grand Northern Trunk Road ", 8) + "West"
	return request
}

func TestDocumentIsAWellFormedAES256PDFThatScreenReadersMayRead(t *testing.T) {
	path := writeDocument(t, newRequest(t), true)

	report := runTool(t, "qpdf", "--password="+shareCode, "--check", path)

	assert.Contains(t, report, "R = 6")
	assert.Contains(t, report, "stream encryption method: AESv3")
	assert.Contains(t, report, "extract for accessibility: allowed")
	assert.Contains(t, report, "No syntax or stream encoding errors")
}

func TestDocumentRejectsOtherPasswords(t *testing.T) {
	path := writeDocument(t, newRequest(t), true)

	for _, password := range []string{wrongShareCode, ""} {
		assert.Contains(t, runFailingTool(t, "qpdf", "--password="+password, "--check", path), "invalid password")
	}
}

func TestDocumentIsOneA4Page(t *testing.T) {
	report := runTool(t, "pdfinfo", "-upw", shareCode, writeDocument(t, newLongRequest(t), true))

	assert.Regexp(t, `Pages: +1\n`, report)
	assert.Contains(t, report, "(A4)")
}

func TestDocumentPrintsTheRecordWithIndianDates(t *testing.T) {
	text := extractText(t, writeDocument(t, newRequest(t), true))

	for _, expected := range []string{
		"Meera Krishnan", "14 March 1991", "Female", "XXXXXX3210", "Karnataka 560038", "Issued 11 January 2027", "11 January 2028",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestMaskedDocumentHoldsOnlyTheLastFourDigits(t *testing.T) {
	text := extractText(t, writeDocument(t, newRequest(t), true))

	assert.Contains(t, text, "XXXX XXXX 4823")
	assert.NotContains(t, text, "9999")
}

func TestUnmaskedDocumentPrintsTheFullNumber(t *testing.T) {
	assert.Contains(t, extractText(t, writeDocument(t, newRequest(t), false)), "9999 0118 4823")
}

func TestDocumentPrintsYearOnlyBirthDateAsAYear(t *testing.T) {
	request := newRequest(t)
	request.Resident.Dob = "1952"

	assert.Contains(t, extractText(t, writeDocument(t, request, true)), "Year of birth 1952")
}

func TestLongNameAndAddressAreWholeOnPageAndWalletCard(t *testing.T) {
	request := newLongRequest(t)

	text := extractText(t, writeDocument(t, request, true))

	assert.Equal(t, 2, strings.Count(text, request.Resident.Name))
	assert.Equal(t, 2, strings.Count(text, request.Resident.Address.FormatLine()))
}

func TestLongNameAndAddressOverlapNoOtherText(t *testing.T) {
	var layout struct {
		Words []struct {
			Left   float64 `xml:"xMin,attr"`
			Right  float64 `xml:"xMax,attr"`
			Top    float64 `xml:"yMin,attr"`
			Bottom float64 `xml:"yMax,attr"`
		} `xml:"body>doc>page>word"`
	}
	boxes := runTool(t, "pdftotext", "-bbox", "-upw", shareCode, writeDocument(t, newLongRequest(t), true), "-")
	require.NoError(t, xml.Unmarshal([]byte(boxes), &layout))
	require.NotEmpty(t, layout.Words)

	for index, first := range layout.Words {
		for _, second := range layout.Words[:index] {
			overlaps := first.Left < second.Right && second.Left < first.Right && first.Top < second.Bottom && second.Top < first.Bottom
			require.False(t, overlaps, "%v overlaps %v", first, second)
		}
	}
}

func TestMarkupInANameStaysText(t *testing.T) {
	request := newRequest(t)
	request.Resident.Name = markupText

	assert.Contains(t, extractText(t, writeDocument(t, request, true)), markupText)
}

func TestCharactersThatTheFontLacksDoNotBreakTheDocument(t *testing.T) {
	request := newRequest(t)
	request.Resident.Name = "Meera\x00\r\n\U0001F600 मीरा Krishnan"

	assert.Regexp(t, `Meera\? \? .*Krishnan`, extractText(t, writeDocument(t, request, true)))
}

func TestConcurrentDocumentsKeepTheirOwnResidents(t *testing.T) {
	builder, template := newBuilder(t), newRequest(t)
	documents := make([][]byte, 4)
	var group sync.WaitGroup
	for index := range documents {
		group.Go(func() {
			request := template
			request.Resident.Name = fmt.Sprintf("Resident %d", index)
			var err error
			documents[index], err = builder.BuildDocumentPDF(t.Context(), request, true)
			assert.NoError(t, err)
		})
	}
	group.Wait()

	for index, document := range documents {
		assert.Contains(t, extractText(t, writeTemporaryFile(t, "document.pdf", document)), fmt.Sprintf("Resident %d", index))
	}
}
