package pdf

import (
	_ "embed" // For the fonts.
	"strings"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
	"github.com/samber/lo"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

// The licence of Noto Sans is fonts/OFL.txt.
var (
	//go:embed fonts/NotoSans-Regular.ttf
	regularFont []byte
	//go:embed fonts/NotoSans-SemiBold.ttf
	boldFont []byte

	glyphTable = lo.Must(sfnt.Parse(regularFont))
)

const (
	// fpdf indexes its glyph widths by code point, and has none past the Basic Multilingual Plane.
	maxPrintableRune     = 0xFFFF
	replacementMark      = string(unicode.ReplacementChar)
	originalTextFileName = "Original text.txt"
)

// cleanText returns text that the font can print. A character that it cannot
// becomes U+FFFD, so that the gap shows; only a pictograph such as an emoji is left out.
func cleanText(text string) string {
	var buffer sfnt.Buffer
	return strings.Map(func(character rune) rune {
		glyphIndex, _ := glyphTable.GlyphIndex(&buffer, character)
		switch {
		case character == '\n':
			return character
		case unicode.In(character, unicode.Cf, unicode.Variation_Selector), character > maxPrintableRune && unicode.IsSymbol(character):
			return -1
		case unicode.IsControl(character):
			return lo.Ternary(character == '\t', ' ', -1)
		// The font has Devanagari, but fpdf does not shape text, and would misspell it.
		case glyphIndex != 0 && character <= maxPrintableRune && !unicode.Is(unicode.Devanagari, character):
			return character
		case unicode.IsSpace(character):
			return ' '
		}
		return unicode.ReplacementChar
	}, norm.NFC.String(text))
}

// prepareText is cleanText that also keeps the original of a text with a replaced character.
func (d *Document) prepareText(text string) string {
	cleaned := cleanText(text)
	if strings.Count(cleaned, replacementMark) > strings.Count(text, replacementMark) {
		d.originalTexts = append(d.originalTexts, text)
	}
	return cleaned
}

// attachOriginalTexts embeds what prepareText kept, and says so below the content.
func (d *Document) attachOriginalTexts() {
	if len(d.originalTexts) == 0 {
		return
	}
	content := strings.Join(lo.Uniq(d.originalTexts), "\n\n") + "\n"
	d.SetAttachments([]fpdf.Attachment{{Filename: originalTextFileName, Content: []byte(content)}})
	d.AddSpace(CaptionStyle.LineHeight)
	d.WriteText(replacementMark+" stands for a character that cannot be printed here. The exact wording is in the file “"+
		originalTextFileName+"” attached to this PDF.", CaptionStyle, d.GetContentColumn())
}

// JoinLines joins the texts that are not empty, one per line.
func JoinLines(texts ...string) string { return strings.Join(lo.Compact(texts), "\n") }
