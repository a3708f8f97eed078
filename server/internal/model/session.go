package model

import (
	"time"

	"github.com/google/uuid"
)

// LoginAttempt is a sign-in in progress. Its ID is the state sent to the identity provider.
type LoginAttempt struct {
	ID               uuid.UUID
	RedirectURI      string
	AppState         string
	CodeChallenge    string
	Nonce            string
	ProviderVerifier string
	CodeHash         *string
	AuthSubject      string
	Email            string
	ExpiresAt        time.Time
}

// Session is one signed-in device. Deleting the row revokes its tokens.
type Session struct {
	ID          uuid.UUID
	AuthSubject string
	Email       string
	ExpiresAt   time.Time
}
