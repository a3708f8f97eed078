package storage

import (
	"strings"
	"unicode"

	"github.com/samber/lo"
)

const maxFileNameLength = 200

// CleanFileName returns name without directories, control characters or the formatting
// characters that can disguise an extension. Of a long name it keeps the end, with the extension.
func CleanFileName(name string) string {
	baseName := name[strings.LastIndexAny(name, `/\`)+1:]
	characters := lo.Reject([]rune(baseName), func(character rune, _ int) bool {
		return unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character)
	})
	characters = characters[max(0, len(characters)-maxFileNameLength):]
	return lo.CoalesceOrEmpty(strings.Trim(string(characters), ". "), "file")
}
