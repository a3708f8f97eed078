package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/config"
)

func setValidEnvironment(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL": "postgres://localhost/crewsquare", "REDIS_URL": "redis://localhost", "PUBLIC_URL": "https://api.example.com/",
		"JWT_SECRET": "0123456789abcdef0123456789abcdef", "OIDC_ISSUER_URL": "https://login.example.com",
		"OIDC_CLIENT_ID": "client", "OIDC_CLIENT_SECRET": "secret", "STORAGE_DIRECTORY": "files",
		"APP_REDIRECT_URIS": "", "SMTP_URL": "", "MAIL_FROM": "",
	} {
		t.Setenv(name, value)
	}
}

func TestLoadAppliesTheDefaultRedirectURI(t *testing.T) {
	setValidEnvironment(t)

	actual, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, []string{"crewsquare://auth/callback"}, actual.AppRedirectURIs)
}

func TestLoadNamesTheInvalidSetting(t *testing.T) {
	for _, test := range []struct{ name, value, expected string }{
		{"JWT_SECRET", "", "JWT_SECRET"},
		{"JWT_SECRET", "too short", "JWT_SECRET has 9 bytes, expected at least 32"},
		{"PUBLIC_URL", "api.example.com", "PUBLIC_URL"},
		{"SMTP_URL", "smtp://localhost", "MAIL_FROM is required"},
	} {
		setValidEnvironment(t)
		t.Setenv(test.name, test.value)

		_, err := config.Load()

		assert.ErrorContains(t, err, test.expected)
	}
}
