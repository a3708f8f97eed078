package storage_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/storage"
)

func TestCleanFileName(t *testing.T) {
	for name, expected := range map[string]string{
		"Elevations.pdf":                  "Elevations.pdf",
		`C:\Plans\Küche.pdf`:              "Küche.pdf",
		"../../etc/passwd":                "passwd",
		"a\r\nSet-Cookie: b\x00.txt":      "aSet-Cookie: b.txt",
		"plan\u202efdp.exe":               "planfdp.exe",
		"..":                              "file",
		"\xff.pdf":                        "\ufffd.pdf",
		strings.Repeat("é", 300) + ".pdf": strings.Repeat("é", 196) + ".pdf",
	} {
		assert.Equal(t, expected, storage.CleanFileName(name))
	}
}
