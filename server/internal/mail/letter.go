package mail

import (
	"strings"

	"github.com/samber/lo"

	"crewsquare/internal/access"
)

// FormatLetter returns the body of an email from caller to a client. Blank paragraphs are left out.
func FormatLetter(caller access.Caller, clientName string, paragraphs ...string) string {
	closing := lo.Compact([]string{"Kind regards,", caller.Name, caller.Company.Name, caller.Company.Phone})
	letter := []string{"Hello " + clientName + ","}
	for _, paragraph := range paragraphs {
		letter = append(letter, strings.TrimSpace(paragraph))
	}
	letter = append(letter, strings.Join(closing, "\n"))
	return strings.Join(lo.Compact(letter), "\n\n") + "\n"
}
