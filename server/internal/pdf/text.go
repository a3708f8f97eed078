package pdf

import (
	_ "embed" // For the fonts.
	"mime"
	"regexp"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

// Noto Sans covers Latin, Greek and Cyrillic. Its licence is fonts/OFL.txt.
var (
	//go:embed fonts/NotoSans-Regular.ttf
	regularFont []byte
	//go:embed fonts/NotoSans-SemiBold.ttf
	boldFont []byte

	glyphTable = lo.Must(sfnt.Parse(regularFont))
)

// fpdf indexes its glyph widths by code point, and has none past the Basic Multilingual Plane.
const maxPrintableRune = 0xFFFF

// cleanText returns text that the font can print. A letter or digit that the font lacks
// becomes U+FFFD, so that the gap shows; an emoji or another such symbol is left out.
func cleanText(text string) string {
	var buffer sfnt.Buffer
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n':
			return character
		case character == '\t':
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		}
		if glyphIndex, _ := glyphTable.GlyphIndex(&buffer, character); glyphIndex != 0 && character <= maxPrintableRune {
			return character
		}
		if unicode.In(character, unicode.Letter, unicode.Number) {
			return unicode.ReplacementChar
		}
		return -1
	}, norm.NFC.String(text))
}

// JoinLines joins the texts that are not empty, one per line.
func JoinLines(texts ...string) string { return strings.Join(lo.Compact(texts), "\n") }

// File is a rendered PDF.
type File struct {
	Name    string
	Content []byte
}

// FormatDisposition returns the Content-Disposition header that downloads f.
func (f File) FormatDisposition() string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": f.Name})
}

var unsafeFileNamePattern = regexp.MustCompile(`[^\pL\pN-]+`)

func formatFileName(title string) string {
	// At 4 bytes a character, this fits the 255 bytes of a file name.
	const maxLength = 60
	name := strings.TrimSpace(lo.Substring(unsafeFileNamePattern.ReplaceAllString(title, " "), 0, maxLength))
	return lo.CoalesceOrEmpty(name, "Document") + ".pdf"
}
