package csvfile

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzEscapedCellIsNoFormulaAndIsRestored(f *testing.F) {
	f.Add("''=1+1")
	f.Add("\t-12.50")
	f.Fuzz(func(t *testing.T, cell string) {
		escaped := escapeCell(cell)

		require.NotZero(t, strings.IndexAny(escaped, "\t\r"), "cell %q", escaped)
		require.NotZero(t, strings.IndexAny(strings.TrimLeft(escaped, " \t\r\n"), "=+@"), "cell %q", escaped)
		require.Equal(t, cell, UnescapeCell(escaped))
	})
}
