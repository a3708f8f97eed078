package auth

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"crewsquare/internal/config"
	"crewsquare/internal/model"
)

const (
	providerTimeout = 10 * time.Second
	googleIssuer    = "https://accounts.google.com"
)

// identity is the account that the identity provider authenticated.
type identity struct {
	Subject         string `json:"sub"`
	Issuer          string `json:"iss"`
	Email           string `json:"email"`
	IsEmailVerified any    `json:"email_verified"`
	HostedDomain    string `json:"hd"`
}

// hasVerifiedEmail reports whether the provider vouches that the account owns Email.
func (i identity) hasVerifiedEmail() bool {
	// Google also verifies a consumer account that was once registered with a company's address.
	isGoogleConsumerAlias := i.Issuer == googleIssuer && i.HostedDomain == "" && !strings.HasSuffix(i.Email, "@gmail.com")
	return i.IsEmailVerified == true && !isGoogleConsumerAlias
}

// providerClient is the OpenID Connect client of the company login.
type providerClient struct {
	config   config.Config
	provider atomic.Pointer[oidc.Provider]
}

// discover reads the provider's metadata on first use, so that the server
// starts, and signed-in users work, while the provider is down.
func (c *providerClient) discover(ctx context.Context) (*oidc.Provider, *oauth2.Config, error) {
	provider := c.provider.Load()
	if provider == nil {
		var err error
		if provider, err = oidc.NewProvider(withProviderTimeout(ctx), c.config.OIDCIssuerURL); err != nil {
			return nil, nil, fmt.Errorf("discover OIDC_ISSUER_URL: %w", err)
		}
		c.provider.Store(provider)
	}
	return provider, &oauth2.Config{
		ClientID:     c.config.OIDCClientID,
		ClientSecret: c.config.OIDCClientSecret,
		Endpoint:     provider.Endpoint(),
		RedirectURL:  c.config.PublicURL + "/auth/callback",
		Scopes:       []string{oidc.ScopeOpenID, "email", "profile"},
	}, nil
}

func (c *providerClient) buildLoginURL(ctx context.Context, attempt model.LoginAttempt, shouldPrompt bool) (string, error) {
	_, client, err := c.discover(ctx)
	if err != nil {
		return "", err
	}
	options := []oauth2.AuthCodeOption{oidc.Nonce(attempt.Nonce), oauth2.S256ChallengeOption(attempt.ProviderVerifier)}
	if shouldPrompt {
		// Google rejects prompt=login.
		prompt := "login"
		if c.config.OIDCIssuerURL == googleIssuer {
			prompt = "select_account"
		}
		options = append(options, oauth2.SetAuthURLParam("prompt", prompt))
	}
	return client.AuthCodeURL(attempt.ID.String(), options...), nil
}

func (c *providerClient) fetchIdentity(ctx context.Context, attempt model.LoginAttempt, code string) (identity, error) {
	provider, client, err := c.discover(ctx)
	if err != nil {
		return identity{}, err
	}
	token, err := client.Exchange(withProviderTimeout(ctx), code, oauth2.VerifierOption(attempt.ProviderVerifier))
	if err != nil {
		return identity{}, fmt.Errorf("exchange the provider's code: %w", err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := provider.Verifier(&oidc.Config{ClientID: client.ClientID}).Verify(ctx, rawIDToken)
	if err != nil {
		return identity{}, fmt.Errorf("verify the ID token: %w", err)
	}
	if idToken.Nonce != attempt.Nonce || idToken.Subject == "" {
		return identity{}, errors.New("the ID token has another nonce or no subject")
	}
	var account identity
	if err := idToken.Claims(&account); err != nil || account.Email != "" || provider.UserInfoEndpoint() == "" {
		return account, err
	}
	return addUserInfoEmail(ctx, provider, token, account), nil
}

// addUserInfoEmail serves the providers that leave the email out of the ID token, as OpenID Connect allows.
func addUserInfoEmail(ctx context.Context, provider *oidc.Provider, token *oauth2.Token, account identity) identity {
	userInfo, err := provider.UserInfo(withProviderTimeout(ctx), oauth2.StaticTokenSource(token))
	if err != nil {
		// Only the first sign-in needs the email.
		slog.WarnContext(ctx, "read the provider's UserInfo", "error", err)
		return account
	}
	if userInfo.Subject == account.Subject {
		account.Email, account.IsEmailVerified = userInfo.Email, userInfo.EmailVerified
	}
	return account
}

func withProviderTimeout(ctx context.Context) context.Context {
	return oidc.ClientContext(ctx, &http.Client{Timeout: providerTimeout})
}
