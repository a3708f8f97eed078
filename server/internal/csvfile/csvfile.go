// Package csvfile writes CSV that spreadsheets open as UTF-8 and never evaluate.
package csvfile

import (
	"bytes"
	"encoding/csv"
	"regexp"
	"strings"
)

const (
	byteOrderMark = "\uFEFF"
	textPrefix    = "'"
)

var (
	// Leading apostrophes count too, so that UnescapeCell restores any text exactly.
	formulaPattern        = regexp.MustCompile(`^'*([\t\r\n]|\s*[=+\-@])`)
	negativeNumberPattern = regexp.MustCompile(`^-\d+(\.\d+)?$`)
)

// Encode returns rows as CSV with a byte order mark. A cell that a spreadsheet would
// evaluate as a formula gets a leading apostrophe; a negative number stays a number.
func Encode(rows [][]string) ([]byte, error) {
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = escapeCell(cell)
		}
		if err := writer.Write(cells); err != nil {
			return nil, err
		}
	}
	writer.Flush()
	return buffer.Bytes(), writer.Error()
}

func escapeCell(cell string) string {
	if formulaPattern.MatchString(cell) && !negativeNumberPattern.MatchString(cell) {
		return textPrefix + cell
	}
	return cell
}

// UnescapeCell removes the apostrophe that Encode puts before a formula character.
func UnescapeCell(cell string) string {
	if strings.HasPrefix(cell, textPrefix) && formulaPattern.MatchString(cell) {
		return cell[len(textPrefix):]
	}
	return cell
}
