package payroll

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"os"
	"strconv"

	"crewsquare/internal/csvfile"
	"crewsquare/internal/localdate"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
)

// File is an export. The response closes its body.
type File = openapi.PayrollFileTextCsvResponse

// spoolCSV sends rows through a temporary file. Memory then does not grow with the rows, a slow
// phone holds no database connection, and a failure cannot pass for a complete export:
// it is either an error response or a body shorter than its Content-Length.
func spoolCSV(name string, dates localdate.Range, writeRows func(writer *csvfile.Writer) error) (File, error) {
	file, err := os.CreateTemp("", "crewsquare-export-")
	if err != nil {
		return File{}, fmt.Errorf("create the export's temporary file: %w", err)
	}
	// The file stays readable until it is closed, and no copy outlives the process.
	byteCount, err := int64(0), os.Remove(file.Name())
	if err == nil {
		byteCount, err = writeAndRewind(file, writeRows)
	}
	if err != nil {
		return File{}, errors.Join(err, file.Close())
	}

	fileName := fmt.Sprintf("%s-%s-to-%s.csv", name, dates.From, dates.To)
	return File{
		Body: file, ContentLength: byteCount,
		Headers: openapi.PayrollFileResponseHeaders{
			ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": fileName}),
		},
	}, nil
}

func writeAndRewind(file *os.File, writeRows func(writer *csvfile.Writer) error) (byteCount int64, err error) {
	writer, err := csvfile.NewWriter(file)
	if err != nil {
		return 0, err
	}
	if err := writeRows(writer); err != nil {
		return 0, err
	}
	if err := writer.Flush(); err != nil {
		return 0, err
	}
	if byteCount, err = file.Seek(0, io.SeekCurrent); err != nil {
		return 0, err
	}
	_, err = file.Seek(0, io.SeekStart)
	return byteCount, err
}

// formatHours gives 4 decimals. Whole seconds never fall halfway between two of them, so a float rounds correctly.
func formatHours(seconds int64) string {
	return strconv.FormatFloat(float64(seconds)/overtime.SecondsPerHour, 'f', 4, 64)
}
