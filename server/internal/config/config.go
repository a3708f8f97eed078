// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database holds the one setting that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of the serve command.
type Config struct {
	Database
	RedisURL         string   `env:"REDIS_URL,notEmpty"`
	ListenAddress    string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL        string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies   []string `env:"TRUSTED_PROXIES"`
	JWTSecret        string   `env:"JWT_SECRET,notEmpty"`
	OIDCIssuerURL    string   `env:"OIDC_ISSUER_URL,notEmpty"`
	OIDCClientID     string   `env:"OIDC_CLIENT_ID,notEmpty"`
	OIDCClientSecret string   `env:"OIDC_CLIENT_SECRET,notEmpty"`
	AppRedirectURIs  []string `env:"APP_REDIRECT_URIS" envDefault:"crewsquare://auth/callback"`
	StorageDirectory string   `env:"STORAGE_DIRECTORY,notEmpty"`
	SMTPURL          string   `env:"SMTP_URL"`
	MailFrom         string   `env:"MAIL_FROM"`
}

// LoadDatabase reads DATABASE_URL.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// Load reads and validates every setting.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	if publicURL, err := url.Parse(config.PublicURL); err != nil || publicURL.Host == "" {
		return Config{}, fmt.Errorf("PUBLIC_URL %q is not an absolute URL", config.PublicURL)
	}
	if config.IsEmailConfigured() && config.MailFrom == "" {
		return Config{}, fmt.Errorf("MAIL_FROM is required when SMTP_URL is set")
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	for index, redirectURI := range config.AppRedirectURIs {
		config.AppRedirectURIs[index] = strings.TrimSpace(redirectURI)
	}
	return config, nil
}

// IsEmailConfigured reports whether the server can send mail.
func (c Config) IsEmailConfigured() bool { return c.SMTPURL != "" }
