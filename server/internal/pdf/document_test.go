package pdf_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/pdf"
	"crewsquare/internal/pdf/pdftest"
)

func renderFile(t *testing.T, title, body string) pdf.File {
	company := model.Company{Name: "Cedar Installations", Address: "1420 Water Ave", Currency: "USD"}
	document := pdf.New(company, "Letter", title, time.Now())
	document.WriteText(body, pdf.BodyStyle, document.GetContentColumn())
	file, err := document.Render()
	require.NoError(t, err)
	return file
}

func renderText(t *testing.T, body string) string {
	return pdftest.ExtractText(t, renderFile(t, "Welcome", body).Content)
}

func TestLetterheadShowsTheCompany(t *testing.T) {
	assert.Regexp(t, `(?s)Cedar Installations.*1420 Water Ave`, renderText(t, ""))
}

func TestTextIsPrinted(t *testing.T) {
	for text, expected := range map[string]string{
		"Zoë Łukasz Nguyễn":  "Zoë Łukasz Nguyễn",
		"Ντουλάπια κουζίνας": "Ντουλάπια κουζίνας",
		"Установка кухни":    "Установка кухни",
		"Zoe\u0308":          "Zoë",
		`(a) \b {nb} %s <b>`: `(a) \b {nb} %s <b>`,
		"Tap👍🏽\uFE0F fitted": "Tap fitted",
	} {
		assert.Contains(t, renderText(t, text), expected)
	}
}

func TestUnprintableCharacterLeavesAMark(t *testing.T) {
	for text, expected := range map[string]string{
		"Signed 王\u3000芳.": "Signed \uFFFD \uFFFD.",
		"Signed علي.":      "Signed \uFFFD\uFFFD\uFFFD.",
		"Signed रवि.":      "Signed \uFFFD\uFFFD\uFFFD.",
		"Gap ≤ 3 mm ✓":     "Gap \uFFFD 3 mm \uFFFD",
	} {
		assert.Contains(t, renderText(t, text), expected)
	}
}

func TestTextWithAnUnprintableCharacterIsAttached(t *testing.T) {
	content := renderFile(t, "Welcome", "Signed by 王芳").Content

	assert.Equal(t, "Signed by 王芳\n", pdftest.ExtractAttachment(t, content, "Original text.txt"))
	assert.Contains(t, pdftest.ExtractText(t, content), "“Original text.txt”")
}

func TestPrintableTextHasNoNoteAboutAnAttachment(t *testing.T) {
	assert.NotContains(t, renderText(t, "Zoë"), "Original text.txt")
}

func TestLongTextContinuesOnNumberedPages(t *testing.T) {
	actual := renderText(t, strings.Repeat("Clause\n", 60))

	assert.Equal(t, 60, strings.Count(actual, "Clause"))
	assert.Regexp(t, `(?s)Page 1 of 2.*Page 2 of 2`, actual)
}

func TestFileNameHasNoPathOrHeaderSyntax(t *testing.T) {
	assert.Equal(t, "Übergabe a b.pdf", renderFile(t, "../Übergabe \"a\"\r\n/b", "").Name)
}
