package faults_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/testserver"
)

func TestLogHoldsNoCodeOrToken(t *testing.T) {
	server := newDeployment(t).startInstance()

	client := server.signIn()
	client.Get("/me").RequireStatus(http.StatusNotFound)

	testserver.WaitUntil(t, "the last request is logged", func() bool { return strings.Contains(server.readLog(), "path=/me") })
	for _, secret := range []string{"code=", "state=", codeVerifier, client.Token} {
		assert.NotContains(t, server.readLog(), secret)
	}
}
