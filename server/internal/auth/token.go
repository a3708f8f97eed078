package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

const (
	tokenLifetime = 30 * 24 * time.Hour
	renewalAge    = 24 * time.Hour
	tokenIssuer   = "crewsquare"
	tokenAudience = "crewsquare-app"
)

// RenewToken returns a token that lasts from now, or "" while the account's token is still recent.
func (s *Service) RenewToken(ctx context.Context, account Account) (string, error) {
	now := database.Now(s.db)
	if now.Sub(account.issuedAt) < renewalAge {
		return "", nil
	}
	err := s.db.WithContext(ctx).Model(&model.Session{ID: account.SessionID}).Update("expires_at", now.Add(tokenLifetime)).Error
	if err != nil {
		return "", fmt.Errorf("extend the session: %w", err)
	}
	return s.signToken(account.SessionID, now)
}

func (s *Service) signToken(sessionID uuid.UUID, now time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		Subject:   sessionID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString([]byte(s.config.JWTSecret))
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, issuedAt time.Time, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.config.JWTSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.db.NowFunc),
	)
	if err != nil {
		return uuid.Nil, time.Time{}, err
	}
	sessionID, err = uuid.Parse(claims.Subject)
	return sessionID, claims.ExpiresAt.Add(-tokenLifetime), err
}
