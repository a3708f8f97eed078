// Package csvfile writes CSV that spreadsheets open as UTF-8 and never evaluate.
package csvfile

import (
	"bytes"
	"encoding/csv"
	"io"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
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

// Writer writes CSV one row at a time. A cell that a spreadsheet would evaluate as
// a formula gets a leading apostrophe; a negative number stays a number.
type Writer struct {
	writer *csv.Writer
}

// NewWriter writes a byte order mark to output and returns a Writer for the rows.
func NewWriter(output io.Writer) (*Writer, error) {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	_, err := io.WriteString(output, byteOrderMark)
	return &Writer{writer: writer}, err
}

// WriteRow buffers one row.
func (w *Writer) WriteRow(row []string) error {
	cells := make([]string, len(row))
	for index, cell := range row {
		cells[index] = escapeCell(cell)
	}
	return w.writer.Write(cells)
}

// Flush writes the buffered rows.
func (w *Writer) Flush() error {
	w.writer.Flush()
	return w.writer.Error()
}

// Encode returns rows as a Writer writes them.
func Encode(rows [][]string) ([]byte, error) {
	var buffer bytes.Buffer
	writer, err := NewWriter(&buffer)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		if err := writer.WriteRow(row); err != nil {
			return nil, err
		}
	}
	err = writer.Flush()
	return buffer.Bytes(), err
}

func escapeCell(cell string) string {
	// This spares nearly every cell of a large export the patterns.
	if first, _ := utf8.DecodeRuneInString(cell); unicode.IsLetter(first) || unicode.IsDigit(first) {
		return cell
	}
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
