package storage_test

import (
	"mime"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"crewsquare/internal/storage"
)

func FuzzCleanFileNameIsSafeInAPathAndAHeader(f *testing.F) {
	f.Add(`C:\Plans\Küche.pdf`)
	f.Add("../a\r\n\"b\x00\xff. .")
	f.Fuzz(func(t *testing.T, name string) {
		actual := storage.CleanFileName(name)

		require.NotContains(t, []string{"", ".", ".."}, actual)
		require.False(t, strings.ContainsAny(actual, `/\`) || strings.ContainsFunc(actual, unicode.IsControl), "name %q", actual)
		require.LessOrEqual(t, utf8.RuneCountInString(actual), 200)
		_, parameters, err := mime.ParseMediaType(mime.FormatMediaType("attachment", map[string]string{"filename": actual}))
		require.NoError(t, err)
		require.Equal(t, actual, parameters["filename"])
	})
}
