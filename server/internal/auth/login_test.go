package auth_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"crewsquare/internal/config"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

const codeVerifier = "the-code-verifier-that-only-the-phone-knows-0123456789"

// loginFixture is a server, its identity provider and an employee who has never signed in.
type loginFixture struct {
	*testserver.Server
	t        *testing.T
	provider *mockoidc.MockOIDC
	browser  *testserver.Client
	admin    *testserver.User
}

func newLoginFixture(t *testing.T) loginFixture {
	provider, err := mockoidc.Run()
	require.NoError(t, err)
	t.Cleanup(func() { _ = provider.Shutdown() })
	server := testserver.New(t, func(settings *config.Config) {
		settings.OIDCIssuerURL = provider.Issuer()
		settings.OIDCClientID = provider.ClientID
		settings.OIDCClientSecret = provider.ClientSecret
	})
	company := server.CreateCompany()
	testserver.Insert(server, model.Employee{
		Record: company.NewRecord(), Name: "Marco Ortiz", Email: "Marco@example.com", Role: model.RoleField, Active: true,
	})
	return loginFixture{Server: server, t: t, provider: provider, browser: server.NewClient(""), admin: company.Admin}
}

func buildLoginPath(redirectURI string) string {
	return "/auth/login?" + url.Values{
		"redirectUri": {redirectURI}, "state": {"app-state"}, "codeChallenge": {oauth2.S256ChallengeFromVerifier(codeVerifier)},
	}.Encode()
}

func (f loginFixture) followRedirect(path string) *url.URL {
	location, err := url.Parse(f.browser.Get(path).RequireStatus(http.StatusFound).Header.Get("Location"))
	require.NoError(f.t, err)
	return location
}

func (f loginFixture) startLogin() *url.URL {
	return f.followRedirect(buildLoginPath("crewsquare://auth/callback"))
}

// visitProvider signs account in and returns the path that the provider sends the browser back to.
func (f loginFixture) visitProvider(providerURL *url.URL, account mockoidc.User) string {
	f.provider.QueueUser(account)
	request, err := http.NewRequestWithContext(f.t.Context(), http.MethodGet, providerURL.String(), nil)
	require.NoError(f.t, err)
	response, err := http.DefaultTransport.RoundTrip(request)
	require.NoError(f.t, err)
	defer response.Body.Close()
	return strings.TrimPrefix(response.Header.Get("Location"), f.URL)
}

func (f loginFixture) obtainCode(account mockoidc.User) string {
	return f.followRedirect(f.visitProvider(f.startLogin(), account)).Query().Get("code")
}

func (f loginFixture) exchangeCode(code, verifier string) testserver.Response {
	return f.browser.Post("/auth/token", testserver.JSON{"code": code, "codeVerifier": verifier})
}

func (f loginFixture) signInAs(account mockoidc.User) *testserver.Client {
	return f.NewClient(testserver.Decode[struct{ Token string }](f.exchangeCode(f.obtainCode(account), codeVerifier)).Token)
}

var marco = &mockoidc.MockUser{Subject: "marco-subject", Email: "marco@example.com", EmailVerified: true}

func TestFirstSignInLinksTheEmployeeWithTheVerifiedEmail(t *testing.T) {
	client := newLoginFixture(t).signInAs(marco)

	assert.Equal(t, "Marco Ortiz", testserver.Decode[openapi.Employee](client.Get("/me")).Name)
}

func TestFirstSignInRefreshesTheOfficesEmployeeList(t *testing.T) {
	f := newLoginFixture(t)
	socket := f.admin.Connect()

	f.signInAs(marco)

	assert.Contains(t, socket.WaitForTopic(live.Employees).Topics, live.Employees)
}

// userInfoAccount has its email at the UserInfo endpoint only, as OpenID Connect allows.
type userInfoAccount struct {
	*mockoidc.MockUser
	userInfoSubject string
}

func (a userInfoAccount) Claims(_ []string, claims *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	return claims, nil
}

func (a userInfoAccount) Userinfo([]string) ([]byte, error) {
	return json.Marshal(testserver.JSON{"sub": a.userInfoSubject, "email": a.Email, "email_verified": true})
}

func TestEmailMissingFromTheIDTokenIsReadFromUserInfo(t *testing.T) {
	client := newLoginFixture(t).signInAs(userInfoAccount{marco, marco.Subject})

	assert.Equal(t, "Marco Ortiz", testserver.Decode[openapi.Employee](client.Get("/me")).Name)
}

func TestUserInfoOfAnotherSubjectLinksNothing(t *testing.T) {
	client := newLoginFixture(t).signInAs(userInfoAccount{marco, "other-subject"})

	client.Get("/me").RequireProblem(http.StatusNotFound, "account_not_linked")
}

func TestUnverifiedEmailLinksNothingAndShowsTheSignInID(t *testing.T) {
	client := newLoginFixture(t).signInAs(&mockoidc.MockUser{Subject: "unverified-subject", Email: marco.Email})

	problem := client.Get("/me").RequireProblem(http.StatusNotFound, "account_not_linked")

	assert.Equal(t, "unverified-subject", problem["authSubject"])
}

func TestSecondAccountWithTheSameEmailDoesNotTakeOverALinkedEmployee(t *testing.T) {
	fixture := newLoginFixture(t)
	fixture.signInAs(marco)

	client := fixture.signInAs(&mockoidc.MockUser{Subject: "other-subject", Email: marco.Email, EmailVerified: true})

	client.Get("/me").RequireProblem(http.StatusNotFound, "account_not_linked")
}

func TestCallbackReturnsTheAppsStateAndNoToken(t *testing.T) {
	fixture := newLoginFixture(t)

	actual := fixture.followRedirect(fixture.visitProvider(fixture.startLogin(), marco))

	assert.Regexp(t, `^crewsquare://auth/callback\?code=\w+&state=app-state$`, actual.String())
}

func TestCallbackWorksOnce(t *testing.T) {
	fixture := newLoginFixture(t)
	callbackPath := fixture.visitProvider(fixture.startLogin(), marco)
	fixture.followRedirect(callbackPath)

	fixture.browser.Get(callbackPath).RequireFieldError("state", "invalid")
}

func TestCodeWorksOnce(t *testing.T) {
	fixture := newLoginFixture(t)
	code := fixture.obtainCode(marco)
	fixture.exchangeCode(code, codeVerifier).RequireStatus(http.StatusOK)

	fixture.exchangeCode(code, codeVerifier).RequireFieldError("code", "invalid")
}

func TestCodeExpiresAfterSixtySeconds(t *testing.T) {
	fixture := newLoginFixture(t)
	code := fixture.obtainCode(marco)

	fixture.AdvanceTime(time.Minute)

	fixture.exchangeCode(code, codeVerifier).RequireFieldError("code", "invalid")
}

func TestCodeNeedsTheVerifierOfItsLogin(t *testing.T) {
	fixture := newLoginFixture(t)

	fixture.exchangeCode(fixture.obtainCode(marco), "another-verifier").RequireFieldError("codeVerifier", "invalid")
}

func TestIDTokenWithAnotherNonceIsRefused(t *testing.T) {
	fixture := newLoginFixture(t)
	providerURL := fixture.startLogin()
	query := providerURL.Query()
	query.Set("nonce", "another-nonce")
	providerURL.RawQuery = query.Encode()

	actual := fixture.followRedirect(fixture.visitProvider(providerURL, marco))

	assert.Equal(t, "error=provider_unavailable&state=app-state", actual.RawQuery)
}

func TestLoginRefusesAnUnlistedRedirectURI(t *testing.T) {
	newLoginFixture(t).browser.Get(buildLoginPath("other://auth/callback")).RequireFieldError("redirectUri", "invalid")
}

func TestLoginPassesThePromptToTheProvider(t *testing.T) {
	actual := newLoginFixture(t).followRedirect(buildLoginPath("crewsquare://auth/callback") + "&prompt=login")

	assert.Equal(t, "login", actual.Query().Get("prompt"))
}

func TestLoginReturnsToTheAppWhenTheProviderIsDown(t *testing.T) {
	fixture := newLoginFixture(t)
	require.NoError(t, fixture.provider.Shutdown())

	assert.Equal(t, "crewsquare://auth/callback?error=provider_unavailable&state=app-state", fixture.startLogin().String())
}

func TestLoginThatTheUserDeclinesReturnsToTheApp(t *testing.T) {
	fixture := newLoginFixture(t)

	actual := fixture.followRedirect("/auth/callback?error=access_denied&state=" + fixture.startLogin().Query().Get("state"))

	assert.Equal(t, "error=access_denied&state=app-state", actual.RawQuery)
}

func TestSignInRequestsFromOneAddressAreRateLimited(t *testing.T) {
	const maxRequestCount = 5000
	browser := testserver.New(t).NewClient("")

	requestCount := 0
	for requestCount < maxRequestCount && browser.Get("/auth/login").Status != http.StatusTooManyRequests {
		requestCount++
	}

	assert.GreaterOrEqual(t, requestCount, 600)
	assert.Less(t, requestCount, maxRequestCount)
}
