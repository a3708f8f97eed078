package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestHasVerifiedEmail(t *testing.T) {
	for name, test := range map[string]struct {
		account  identity
		expected bool
	}{
		"verified":                   {identity{Email: "a@firm.example", IsEmailVerified: true}, true},
		"not verified":               {identity{Email: "a@firm.example", IsEmailVerified: false}, false},
		"claim absent":               {identity{Email: "a@firm.example"}, false},
		"Google Workspace":           {identity{Issuer: googleIssuer, Email: "a@firm.example", IsEmailVerified: true, HostedDomain: "firm.example"}, true},
		"Gmail":                      {identity{Issuer: googleIssuer, Email: "a@gmail.com", IsEmailVerified: true}, true},
		"Google consumer with alias": {identity{Issuer: googleIssuer, Email: "a@firm.example", IsEmailVerified: true}, false},
	} {
		assert.Equal(t, test.expected, test.account.hasVerifiedEmail(), name)
	}
}
