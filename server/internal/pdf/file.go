package pdf

import (
	"mime"
	"regexp"
	"strings"

	"github.com/samber/lo"
)

// File is a rendered PDF.
type File struct {
	Name    string
	Content []byte
}

// FormatDisposition returns the Content-Disposition header that downloads f.
func (f File) FormatDisposition() string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": f.Name})
}

var unsafeFileNamePattern = regexp.MustCompile(`[^\pL\pM\pN-]+`)

func formatFileName(title string) string {
	// At 4 bytes a character, this fits the 255 bytes of a file name.
	const maxLength = 60
	name := strings.TrimSpace(lo.Substring(unsafeFileNamePattern.ReplaceAllString(title, " "), 0, maxLength))
	return lo.CoalesceOrEmpty(name, "Document") + ".pdf"
}
