package importer

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"crewsquare/internal/csvfile"
	"crewsquare/internal/model"
)

// Google joins a cell's values with this.
const valueSeparator = ":::"

var (
	// "Null" is missing because it is a surname.
	placeholders = []string{"-", "--", "–", "—", "?", "n/a", "N/a", "N/A", "#N/A", "none", "None", "NONE", "null", "NULL"}

	// ="0161 496 0022" is how exports keep a spreadsheet from reading text as a number.
	textFormulaPattern = regexp.MustCompile(`^="(.*)"$`)
	// The labels are QuickBooks' "Phone:" and "Mobile:".
	phoneSeparatorPattern = regexp.MustCompile(`:::|[;,\n]|\pL+:`)
	// A spreadsheet has rounded such a number, as in 4.42079E+11.
	scientificNumberPattern = regexp.MustCompile(`(?i)^\d([.,]\d+)?e\+\d+$`)
	// The API's EmailAddress, unanchored, so that it also finds the one in "Zoë <zoe@example.com>".
	emailPattern = regexp.MustCompile(`[^\s@<>(),;:"]+@[^\s@<>(),;:"]+\.[^\s@<>(),;:"]+`)

	invisibleTextReplacer = strings.NewReplacer(
		"\uFEFF", "", "\u200B", "", "\u202A", "", "\u202C", "", "\u202D", "", "\u00A0", " ", "\u202F", " ",
	)

	contactTypes = map[string]model.ContactType{
		"supplier": model.ContactSupplier, "vendor": model.ContactSupplier, "other": model.ContactOther,
	}
)

func cleanCell(cell string) string {
	cell = strings.TrimSpace(invisibleTextReplacer.Replace(norm.NFC.String(cell)))
	if match := textFormulaPattern.FindStringSubmatch(cell); match != nil {
		cell = match[1]
	}
	cell = strings.TrimSpace(csvfile.UnescapeCell(cell))
	if slices.Contains(placeholders, cell) {
		return ""
	}
	return cell
}

func takeFirstValue(cell string) string {
	value, _, _ := strings.Cut(cell, valueSeparator)
	return strings.TrimSpace(value)
}

func collapseSpaces(text string) string { return strings.Join(strings.Fields(text), " ") }

func parsePhone(cell string) string {
	phones := lo.Map(phoneSeparatorPattern.Split(cell, -1), func(phone string, _ int) string { return collapseSpaces(phone) })
	return lo.CoalesceOrEmpty(phones...)
}

// findEmail returns the first address in cells. Outlook puts apostrophes around some.
func findEmail(cells []string) string {
	return strings.Trim(emailPattern.FindString(strings.Join(cells, " ")), "'")
}

// joinAddress puts an address on one line, as the app shows it and a map searches it.
func joinAddress(parts []string) string {
	var lines []string
	for _, part := range parts {
		for line := range strings.Lines(takeFirstValue(part)) {
			lines = append(lines, strings.Trim(collapseSpaces(line), ", "))
		}
	}
	return strings.Join(lo.Compact(lines), ", ")
}

func parseType(cell string) model.ContactType {
	return lo.ValueOr(contactTypes, strings.TrimSuffix(strings.ToLower(cell), "s"), model.ContactClient)
}
