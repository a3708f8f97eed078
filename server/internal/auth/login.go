// Package auth signs users in through the company's identity provider and checks their tokens.
package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/apperror"
	"crewsquare/internal/config"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

const (
	loginLifetime = 15 * time.Minute
	codeLifetime  = 60 * time.Second
)

// Service runs the sign-in flow and manages sessions.
type Service struct {
	db       *gorm.DB
	config   config.Config
	provider *providerClient
}

// NewService returns a Service.
func NewService(db *gorm.DB, config config.Config) *Service {
	return &Service{db: db, config: config, provider: &providerClient{config: config}}
}

// StartLogin records a login attempt and returns the address to send the browser to.
func (s *Service) StartLogin(ctx context.Context, params openapi.StartLoginParams) (string, error) {
	if !slices.Contains(s.config.AppRedirectURIs, params.RedirectURI) {
		return "", apperror.Invalid("redirectUri", "invalid", "redirectUri is not in APP_REDIRECT_URIS")
	}
	attempt := model.LoginAttempt{
		ID:               uuid.New(),
		RedirectURI:      params.RedirectURI,
		AppState:         params.State,
		CodeChallenge:    params.CodeChallenge,
		Nonce:            rand.Text(),
		ProviderVerifier: oauth2.GenerateVerifier(),
		ExpiresAt:        database.Now(s.db).Add(loginLifetime),
	}
	loginURL, err := s.provider.buildLoginURL(ctx, attempt, params.Prompt != nil)
	if err != nil {
		slog.ErrorContext(ctx, "start login", "error", err)
		return buildAppRedirect(attempt, "error", "provider_unavailable")
	}
	return loginURL, s.db.WithContext(ctx).Create(&attempt).Error
}

// FinishLogin takes the provider's answer and returns the address that hands the app its single-use code.
func (s *Service) FinishLogin(ctx context.Context, params openapi.FinishLoginParams) (string, error) {
	db := s.db.WithContext(ctx)
	attempt, err := takeAttempt(db.Where("id = ? AND code_hash IS NULL", params.State), "state")
	if err != nil {
		return "", err
	}
	if params.Code == nil {
		return buildAppRedirect(attempt, "error", "access_denied")
	}
	account, err := s.provider.fetchIdentity(ctx, attempt, *params.Code)
	if err != nil {
		slog.ErrorContext(ctx, "finish login", "error", err)
		return buildAppRedirect(attempt, "error", "provider_unavailable")
	}
	if err := linkByEmail(db, account); err != nil {
		return "", err
	}

	code := rand.Text()
	attempt.CodeHash = new(hashCode(code))
	attempt.AuthSubject = account.Subject
	attempt.Email = account.Email
	attempt.ExpiresAt = database.Now(db).Add(codeLifetime)
	if err := db.Create(&attempt).Error; err != nil {
		return "", err
	}
	return buildAppRedirect(attempt, "code", code)
}

// ExchangeCode consumes a single-use code and returns the token of a new session.
func (s *Service) ExchangeCode(ctx context.Context, code, codeVerifier string) (string, error) {
	attempt, err := takeAttempt(s.db.WithContext(ctx).Where("code_hash = ?", hashCode(code)), "code")
	if err != nil {
		return "", err
	}
	if oauth2.S256ChallengeFromVerifier(codeVerifier) != attempt.CodeChallenge {
		return "", apperror.Invalid("codeVerifier", "invalid", "codeVerifier does not match the login's codeChallenge")
	}
	return s.CreateSession(ctx, attempt.AuthSubject, attempt.Email)
}

// takeAttempt deletes the matching attempt as it reads it, so that each step succeeds only once.
func takeAttempt(query *gorm.DB, field string) (model.LoginAttempt, error) {
	var attempt model.LoginAttempt
	deletion := query.Where("expires_at > ?", database.Now(query)).Clauses(clause.Returning{}).Delete(&attempt)
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return attempt, apperror.Invalid(field, "invalid", "%s is unknown, expired or already used; sign in again", field)
	}
	return attempt, deletion.Error
}

// linkByEmail links an account that has no employee to the unlinked employee with its verified email.
func linkByEmail(db *gorm.DB, account identity) error {
	if !account.hasVerifiedEmail() {
		return nil
	}
	var employee model.Employee
	update := db.Model(&employee).Clauses(clause.Returning{}).
		Where("active AND auth_subject IS NULL AND lower(email) = lower(?)", account.Email).
		Where("NOT EXISTS (SELECT 1 FROM employees WHERE active AND auth_subject = ?)", account.Subject).
		Update("auth_subject", account.Subject)
	if update.Error != nil || update.RowsAffected == 0 {
		return update.Error
	}
	return live.PublishToOffice(db, employee.CompanyID, live.Employees)
}

func buildAppRedirect(attempt model.LoginAttempt, name, value string) (string, error) {
	redirect, err := url.Parse(attempt.RedirectURI)
	if err != nil {
		return "", fmt.Errorf("parse the redirect URI: %w", err)
	}
	query := redirect.Query()
	query.Set(name, value)
	query.Set("state", attempt.AppState)
	redirect.RawQuery = query.Encode()
	return redirect.String(), nil
}

func hashCode(code string) string { return fmt.Sprintf("%x", sha256.Sum256([]byte(code))) }
