// Package importer reads contacts from the CSV exports of other products and from spreadsheets.
package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"crewsquare/internal/apperror"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// The limits of a file.
const (
	MaxFileBytes = 10 << 20
	MaxRowCount  = 20_000

	// The API's Name, ShortText and LongText.
	maxShortTextLength = 200
	maxLongTextLength  = 20_000
)

var (
	// A report ends with the time that it was run: "Monday, Jun 15, 2026 09:30:00 AM GMT-7".
	timestampPattern = regexp.MustCompile(`\d{4}.*\d:\d\d`)
	// A row such as "-----" divides a list; it names no one.
	alphanumericPattern = regexp.MustCompile(`[\pL\pN]`)
)

// Row is one contact of a file. Refusal is empty unless it cannot be imported.
type Row struct {
	Number  int
	Contact model.Contact
	Refusal openapi.ImportRefusal
}

// File is a parsed file.
type File struct {
	Rows []Row
	// IgnoredHeaders names the columns that have values but no place in a contact.
	IgnoredHeaders []string
	// IsEncodingAssumed is true for a file that is not Unicode, and was read as Windows-1252.
	IsEncodingAssumed bool
}

// Parse reads content. It fails only where no row can be trusted, with an error that names the cause.
func Parse(content []byte) (File, error) {
	if len(content) > MaxFileBytes {
		return File{}, apperror.OverLimit("file", "too_large", MaxFileBytes)
	}
	if len(content) == 0 {
		return File{}, apperror.Invalid("file", "file_empty", "file has no content")
	}
	text, isEncodingAssumed, err := decodeText(content)
	if err != nil {
		return File{}, err
	}
	separator, headerIndex, err := findHeader(text)
	if err != nil {
		return File{}, err
	}
	if err := checkQuotes(text, separator); err != nil {
		return File{}, err
	}

	// Reading past the header, the limit and a timestamp shows whether there are too many rows.
	records := readRecords(text, separator, headerIndex+MaxRowCount+3)[headerIndex:]
	header := parseHeader(records[0])
	records = records[1:]
	if last, ok := lo.Last(records); ok && header.isTimestamp(last) {
		records = records[:len(records)-1]
	}
	if len(records) > MaxRowCount {
		return File{}, apperror.OverLimit("file", "too_many", MaxRowCount)
	}
	// Joined exports repeat their header.
	records = slices.DeleteFunc(records, func(record record) bool { return slices.Equal(record.cells, header.cells) })
	return File{
		Rows:              lo.Map(records, func(record record, _ int) Row { return header.parseRow(record) }),
		IgnoredHeaders:    header.listIgnoredHeaders(records),
		IsEncodingAssumed: isEncodingAssumed,
	}, nil
}

// isTimestamp reports whether record has a date and time in place of a name, or nothing else.
func (h header) isTimestamp(record record) bool {
	cells := lo.Compact(record.cells)
	return timestampPattern.MatchString(h.parseRow(record).Contact.Name) || len(cells) == 1 && timestampPattern.MatchString(cells[0])
}

func (h header) listIgnoredHeaders(records []record) []string {
	hasValue := make([]bool, len(h.cells))
	for _, record := range records {
		for index, cell := range record.cells[:min(len(record.cells), len(h.cells))] {
			hasValue[index] = hasValue[index] || cell != ""
		}
	}
	return lo.Uniq(lo.Filter(h.cells, func(cell string, index int) bool {
		return cell != "" && hasValue[index] && !isKnownHeader(cell)
	}))
}

// getValues returns the cells of columns that are not empty.
func (r record) getValues(columns []int) (values []string) {
	for _, index := range columns {
		if index < len(r.cells) && r.cells[index] != "" {
			values = append(values, r.cells[index])
		}
	}
	return values
}

func (h header) getCell(record record, name attribute) string {
	return collapseSpaces(lo.FirstOrEmpty(record.getValues(h.columns[name])))
}

func (h header) parseName(record record) string {
	name, firstName, lastName := h.getCell(record, "name"), h.getCell(record, "firstName"), h.getCell(record, "lastName")
	// In "Name, Surname" and in "First Name, Name", the name is whichever part has no column.
	isPartial := h.hasPlainName && (len(h.columns["firstName"]) == 0) != (len(h.columns["lastName"]) == 0)
	switch {
	case name == "":
		name = h.getCell(record, "middleName")
	case !isPartial || containsWords(name, firstName+lastName):
		return name
	}
	return collapseSpaces(firstName + " " + name + " " + lastName)
}

func containsWords(text, words string) bool {
	splitWords := func(text string) []string { return strings.Fields(strings.ToLower(strings.ReplaceAll(text, ",", " "))) }
	return lo.Every(splitWords(text), splitWords(words))
}

func (h header) parseRow(record record) Row {
	companyName := takeFirstValue(h.getCell(record, "company"))
	name := lo.CoalesceOrEmpty(h.parseName(record), companyName)
	phoneCell := lo.FirstOrEmpty(record.getValues(h.columns["phone"]))
	addresses := lo.Map(h.addressColumns, func(columns []int, _ int) string { return joinAddress(record.getValues(columns)) })
	contact := model.Contact{
		Name:        name,
		CompanyName: lo.Ternary(companyName == name, "", companyName),
		Phone:       parsePhone(phoneCell),
		Email:       findEmail(record.getValues(h.columns["email"])),
		Address:     lo.CoalesceOrEmpty(addresses...),
		Type:        parseType(h.getCell(record, "type")),
	}

	row := Row{Number: record.number, Contact: contact}
	switch {
	case len(record.cells) > h.columnCount:
		row.Refusal = openapi.ImportRefusalExtraCells
	case !alphanumericPattern.MatchString(name):
		row.Refusal = openapi.ImportRefusalNameMissing
	case contact.Email == "" && h.getCell(record, "email") != "":
		row.Refusal, row.Contact.Email = openapi.ImportRefusalEmailInvalid, h.getCell(record, "email")
	case scientificNumberPattern.MatchString(phoneCell):
		row.Refusal, row.Contact.Phone = openapi.ImportRefusalPhoneRounded, phoneCell
	case isTooLong(contact):
		row.Refusal = openapi.ImportRefusalTooLong
	}
	return row
}

func isTooLong(contact model.Contact) bool {
	shortTexts := []string{contact.Name, contact.CompanyName, contact.Phone, contact.Email}
	return utf8.RuneCountInString(contact.Address) > maxLongTextLength ||
		lo.SomeBy(shortTexts, func(text string) bool { return utf8.RuneCountInString(text) > maxShortTextLength })
}
