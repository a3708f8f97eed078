package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

const day = 24 * time.Hour

func TestTokenExpiresAfterThirtyDays(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field

	server.AdvanceTime(30 * day)

	user.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenInUseIsRenewed(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	server.AdvanceTime(20 * day)
	renewedToken := user.Get("/me").Header.Get("X-Renewed-Token")

	server.AdvanceTime(20 * day)
	server.RunScans()

	server.NewClient(renewedToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestRecentTokenIsNotRenewed(t *testing.T) {
	response := testserver.New(t).CreateCompany().Field.Get("/me")

	assert.NotContains(t, response.Header, "X-Renewed-Token")
}

func TestTokenNotSignedWithTheServersSecretIsRefused(t *testing.T) {
	server := testserver.New(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.CreateCompany().Admin.Token, claims)
	assert.NoError(t, err)

	for _, token := range []string{
		lo.Must(jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another-secret"))),
		lo.Must(jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)),
	} {
		server.NewClient(token).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestSignOutRevokesTheToken(t *testing.T) {
	user := testserver.New(t).CreateCompany().Field

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutClosesTheSocket(t *testing.T) {
	user := testserver.New(t).CreateCompany().Field
	socket := user.Connect()

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestSignOutLeavesOtherDevicesSignedIn(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	tablet := server.SignIn(*user.AuthSubject)

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutClearsThePushToken(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	user.Put("/me/push-token", testserver.JSON{"pushToken": "device-1"}).RequireStatus(http.StatusNoContent)

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Nil(t, testserver.Reload[model.Employee](server, user.ID).PushToken)
}

func TestScanDeletesExpiredSessions(t *testing.T) {
	server := testserver.New(t)
	server.SignIn("subject")
	server.AdvanceTime(31 * day)

	server.RunScans()

	assert.Zero(t, server.CountRows("sessions"))
}
