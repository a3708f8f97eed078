package csvfile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestEncodeWritesAByteOrderMarkAndQuotesCells(t *testing.T) {
	actual, err := Encode([][]string{{"Name", "Company"}, {"Zoë", `Müller, "Söhne"`}})

	require.NoError(t, err)
	assert.Equal(t, "\uFEFFName,Company\r\nZoë,\"Müller, \"\"Söhne\"\"\"\r\n", string(actual))
}

func TestEncodeKeepsFormulasAsText(t *testing.T) {
	for _, cell := range []string{"=1+1", "+44 20 7946 0011", "-1+1", "@SUM(A1)", " =1+1", "\t=1+1"} {
		actual, err := Encode([][]string{{cell}})

		require.NoError(t, err)
		assert.Equal(t, "\uFEFF'"+cell+"\r\n", string(actual))
	}
}

func TestEncodeKeepsANegativeNumberNumeric(t *testing.T) {
	actual, err := Encode([][]string{{"-12.50"}})

	require.NoError(t, err)
	assert.Equal(t, "\uFEFF-12.50\r\n", string(actual))
}

func TestUnescapeCellRestoresAnyText(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.StringOf(rapid.RuneFrom([]rune("'=+-@ \t1a"))).Draw(t, "cell")

		assert.Equal(t, expected, UnescapeCell(escapeCell(expected)))
	})
}
