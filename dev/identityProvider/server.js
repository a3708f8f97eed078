const crypto = require('node:crypto');
const http = require('node:http');
const {text} = require('node:stream/consumers');
const {closeHttpServer, startListening} = require('../stack/network');
const {renderPage, sendHtml} = require('../stack/renderPage');
const {OIDC_CLIENT} = require('./client');
const {renderLoginPage} = require('./loginPage');
const {MemoryAdapter} = require('./MemoryAdapter');

const LOGIN_PATH_PREFIX = '/login/';
const LIFETIME_SECONDS = 24 * 60 * 60;
const EXPIRING_MODELS = [
  'AccessToken',
  'Grant',
  'IdToken',
  'Interaction',
  'Session',
];

const emailsBySubject = new Map();

/** An email's subject is opaque, as a real provider's is, and survives restarts. */
function registerAccount(email) {
  const subject = `dev-${crypto.hash('sha256', email).slice(0, 16)}`;
  emailsBySubject.set(subject, email);
  return subject;
}

function findAccount(context, subject) {
  const email = emailsBySubject.get(subject);
  return {
    accountId: subject,
    claims: () => ({sub: subject, email, email_verified: true}),
  };
}

/** Grants every scope up front, so that no consent page follows the login. */
async function grantAllScopes({oidc}) {
  const grant = new oidc.provider.Grant({
    clientId: oidc.client.clientId,
    accountId: oidc.session.accountId,
  });
  grant.addOIDCScope(oidc.params.scope);
  await grant.save();
  return grant;
}

function renderErrorPage(reason) {
  return renderPage({
    title: 'Sign-in failed',
    subtitle: reason,
    bodyHtml: 'Go back to the app and sign in again.',
  });
}

function getConfiguration(apiUrl) {
  const {privateKey} = crypto.generateKeyPairSync('rsa', {modulusLength: 2048});
  return {
    adapter: MemoryAdapter,
    clients: [
      {
        client_id: OIDC_CLIENT.id,
        client_secret: OIDC_CLIENT.secret,
        redirect_uris: [`${apiUrl}/auth/callback`],
      },
    ],
    claims: {email: ['email', 'email_verified'], profile: ['name']},
    // Puts the email claims in the ID token, not only behind /me.
    conformIdTokenClaims: false,
    cookies: {keys: [crypto.randomUUID()]},
    features: {devInteractions: {enabled: false}},
    findAccount,
    interactions: {url: (context, {uid}) => LOGIN_PATH_PREFIX + uid},
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    loadExistingGrant: grantAllScopes,
    pkce: {required: () => false},
    renderError(context, {error, error_description: description}) {
      context.type = 'html';
      context.body = renderErrorPage(description ?? error);
    },
    ttl: Object.fromEntries(
      EXPIRING_MODELS.map(model => [model, LIFETIME_SECONDS]),
    ),
  };
}

async function handleLogin(provider, request, response) {
  if (request.method !== 'POST') {
    sendHtml(response, renderLoginPage());
    return;
  }
  try {
    const email = new URLSearchParams(await text(request)).get('email');
    const login = {accountId: registerAccount(email)};
    await provider.interactionFinished(request, response, {login});
  } catch (error) {
    sendHtml(response, renderErrorPage(error.message));
  }
}

/** Starts an OpenID Connect provider that signs in any email, as verified. */
async function startIdentityProvider(stack) {
  const {default: Provider} = await import('oidc-provider');
  const provider = new Provider(
    stack.issuerUrl,
    getConfiguration(stack.apiUrl),
  );
  const handleProtocol = provider.callback();
  const server = http.createServer((request, response) =>
    request.url.startsWith(LOGIN_PATH_PREFIX)
      ? handleLogin(provider, request, response)
      : handleProtocol(request, response),
  );
  await startListening(
    server,
    stack.ports.identityProvider,
    stack.listenAddress,
  );
  return () => closeHttpServer(server);
}

module.exports = {LOGIN_PATH_PREFIX, startIdentityProvider};
