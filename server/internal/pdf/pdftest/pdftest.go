// Package pdftest reads rendered PDFs in tests.
package pdftest

import (
	"bytes"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

// ExtractText returns the text of a PDF, laid out as on its pages, with a form feed after each page.
func ExtractText(t testing.TB, content []byte) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), "pdftotext", "-layout", "-", "-")
	command.Stdin = bytes.NewReader(content)
	text, err := command.Output()
	require.NoError(t, err, "pdftotext, from poppler-utils, must be on PATH")
	return string(text)
}
