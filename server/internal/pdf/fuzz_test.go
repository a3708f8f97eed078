package pdf_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzAnyTextRenders(f *testing.F) {
	f.Add("Übergabe 👍🏽", "(a) \\b {nb}\r\n\t厨\u202e\u0301\xff")
	f.Fuzz(func(t *testing.T, title, body string) {
		file := renderFile(t, title, body)

		require.True(t, bytes.HasPrefix(file.Content, []byte("%PDF-")))
		require.LessOrEqual(t, len(file.Name), 255)
	})
}
