package pdf_test

import (
	"strings"
	"testing"
	"time"
	"unicode"

	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/pdf"
)

func FuzzWrappedTextHoldsOnlyPrintableCharacters(f *testing.F) {
	// Loading the fonts is slow, so every input shares one document.
	document := pdf.New(model.Company{Currency: "USD"}, "Letter", "Welcome", time.Now())
	f.Add("Übergabe 👍🏽 (a) \\b {nb}\r\n\t厨\u202e\u0301\xff" + strings.Repeat("W", 40))
	f.Fuzz(func(t *testing.T, text string) {
		for _, line := range document.WrapText(text, pdf.BodyStyle, 30) {
			// fpdf panics on a character above U+FFFF.
			isUnprintable := func(character rune) bool { return unicode.IsControl(character) || character > 0xFFFF }
			require.False(t, strings.ContainsFunc(line, isUnprintable), "line %q", line)
		}
		require.NoError(t, document.Error())
	})
}
