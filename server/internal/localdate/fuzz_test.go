package localdate_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewsquare/internal/localdate"
)

func FuzzAcceptedDateFormatsAsItsText(f *testing.F) {
	f.Add("1969-12-31")
	f.Add("2026-02-29")
	f.Fuzz(func(t *testing.T, text string) {
		if date, err := localdate.Parse(text); err == nil {
			require.Equal(t, text, date.String())
		}
	})
}
