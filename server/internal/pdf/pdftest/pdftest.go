// Package pdftest reads rendered PDFs in tests.
package pdftest

import (
	"bytes"
	"os"
	"os/exec"
	"path/filepath"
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

// ExtractAttachment returns the content of the file that a PDF embeds as name.
func ExtractAttachment(t testing.TB, content []byte, name string) string {
	t.Helper()
	directory := t.TempDir()
	pdfPath := filepath.Join(directory, "document.pdf")
	require.NoError(t, os.WriteFile(pdfPath, content, 0o600))
	output, err := exec.CommandContext(t.Context(), "pdfdetach", "-saveall", "-o", directory, pdfPath).CombinedOutput()
	require.NoError(t, err, "pdfdetach, from poppler-utils, must be on PATH: %s", output)
	attachment, err := os.ReadFile(filepath.Join(directory, name))
	require.NoError(t, err)
	return string(attachment)
}
