package pagination

import (
	"encoding/base64"
	"encoding/json"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func FuzzAcceptedCursorSurvivesEncoding(f *testing.F) {
	f.Add([]byte(`{"key":"zoë","id":"6f1c2a52-0d0e-4c0b-9f5e-0a4b8f1f7c11"}`))
	f.Add([]byte(`{"key":7}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		expected, err := decodeCursor[string](base64.RawURLEncoding.EncodeToString(content))
		if err != nil {
			return
		}

		actual, err := decodeCursor[string](base64.RawURLEncoding.EncodeToString(lo.Must(json.Marshal(expected))))

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
