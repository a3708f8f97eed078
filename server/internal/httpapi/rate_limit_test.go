package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/config"
	"crewsquare/internal/testserver"
)

const maxSignInRequestCount = 5000

// isSignInLimited sends one sign-in request with forwardedAddress as its X-Forwarded-For.
func isSignInLimited(t *testing.T, server *testserver.Server, forwardedAddress string) bool {
	request := lo.Must(http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/auth/login", nil))
	request.Header.Set("X-Forwarded-For", forwardedAddress)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode == http.StatusTooManyRequests
}

func countRequestsUntilLimited(t *testing.T, server *testserver.Server, forwardedAddress string) (requestCount int) {
	for !isSignInLimited(t, server, forwardedAddress) {
		requestCount++
		require.Less(t, requestCount, maxSignInRequestCount)
	}
	return requestCount
}

func TestEachAddressBehindATrustedProxyHasItsOwnSignInLimit(t *testing.T) {
	server := testserver.New(t, func(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} })
	countRequestsUntilLimited(t, server, "192.0.2.1")

	assert.GreaterOrEqual(t, countRequestsUntilLimited(t, server, "192.0.2.2"), 600)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server := testserver.New(t)
	countRequestsUntilLimited(t, server, "192.0.2.1")

	assert.Less(t, countRequestsUntilLimited(t, server, "192.0.2.2"), 600)
}
