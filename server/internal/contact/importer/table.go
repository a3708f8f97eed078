package importer

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"crewsquare/internal/apperror"
)

const (
	// The header is looked for in this many bytes, and among this many rows that are not empty.
	maxPreambleBytes    = 64 << 10
	maxPreambleRowCount = 20
)

var (
	separators        = []rune{',', ';', '\t', '|'}
	lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// record is a row that is not empty. Its number is the one that a spreadsheet shows.
type record struct {
	number int
	// cells lacks the empty cells at the row's end; columnCount includes them.
	cells       []string
	columnCount int
}

// decodeText reads the encodings that spreadsheets save: UTF-8, UTF-16 with a byte order mark, and Windows-1252.
// Nothing in a file tells Windows-1252 from another code page, so isEncodingAssumed reports its use.
func decodeText(content []byte) (text string, isEncodingAssumed bool, err error) {
	isEncodingAssumed = !utf8.Valid(content) && !bytes.HasPrefix(content, []byte("\xFF\xFE")) && !bytes.HasPrefix(content, []byte("\xFE\xFF"))
	unmarkedEncoding := lo.Ternary[encoding.Encoding](isEncodingAssumed, charmap.Windows1252, unicode.UTF8)
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unmarkedEncoding.NewDecoder()), content)
	// After a UTF-8 byte order mark, BOMOverride passes the bytes on unchecked.
	if err != nil || !utf8.Valid(decoded) || bytes.ContainsRune(decoded, 0) {
		return "", false, apperror.Invalid("file", "csv_not_text", "file has NUL or undecodable bytes; save it as CSV in UTF-8")
	}
	return lineBreakReplacer.Replace(string(decoded)), isEncodingAssumed, nil
}

func newReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// A tab is white space, so trimming would remove the empty cells of a tab-separated file.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

// readRecords returns the first maxCount rows that are not empty. It accepts a quotation mark
// inside a cell, as in `Bob "Bo" Lee`; a reader this lenient fails only at the end of text.
func readRecords(text string, separator rune, maxCount int) (records []record) {
	reader := newReader(text, separator)
	reader.LazyQuotes = true
	for embeddedBreakCount := 0; len(records) < maxCount; {
		cells, err := reader.Read()
		if err != nil {
			break
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - embeddedBreakCount
		for index, cell := range cells {
			embeddedBreakCount += strings.Count(cell, "\n")
			cells[index] = cleanCell(cell)
		}
		if usedCells := lo.DropRightWhile(cells, lo.IsEmpty); len(usedCells) > 0 {
			records = append(records, record{number: rowNumber, cells: usedCells, columnCount: len(cells)})
		}
	}
	return records
}

// checkQuotes refuses a quoted cell that is not closed, which would swallow the rows after it.
func checkQuotes(text string, separator rune) error {
	reader := newReader(text, separator)
	reader.ReuseRecord = true
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return apperror.Invalid("file", "csv_unclosed_quote", "line %d of file has a quotation mark that does not end its cell", parseError.StartLine).
				With("lineNumber", parseError.StartLine)
		}
	}
}

// findHeader returns the separator and the record, by index, that give the most known headers.
// Of equals, it takes the earliest row, and then the separator that gives it the most columns.
func findHeader(text string) (separator rune, headerIndex int, err error) {
	var bestScore []int
	for _, candidate := range separators {
		for index, record := range readRecords(text[:min(len(text), maxPreambleBytes)], candidate, maxPreambleRowCount) {
			score := []int{lo.CountBy(record.cells, isKnownHeader), -record.number, record.columnCount}
			if slices.Compare(score, bestScore) > 0 && parseHeader(record).hasNameColumn() {
				bestScore, separator, headerIndex = score, candidate, index
			}
		}
	}
	if bestScore == nil {
		err = apperror.Invalid("file", "csv_no_header", "file has no header row with a column such as Name, First Name or Company")
	}
	return separator, headerIndex, err
}
