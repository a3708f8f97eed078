const crypto = require('node:crypto');
const {LOGIN_PATH_PREFIX} = require('../identityProvider/server');
const {APP_REDIRECT_URI} = require('../stack/server');
const {createApiClient} = require('./client');

/** Follows the redirects as a browser would, and returns the app's URL. */
async function followLoginRedirects(loginUrl, email) {
  const cookies = new Map();
  let url = new URL(loginUrl);
  while (!url.href.startsWith(APP_REDIRECT_URI)) {
    const isLoginPage = url.pathname.startsWith(LOGIN_PATH_PREFIX);
    const response = await fetch(url, {
      ...(isLoginPage && {method: 'POST', body: new URLSearchParams({email})}),
      headers: {Cookie: [...cookies.values()].join('; ')},
      redirect: 'manual',
    });
    const body = await response.text();
    const redirectUrl = response.headers.get('Location');
    if (!redirectUrl) {
      throw new Error(
        `Sign-in of ${email} stopped at ${url.pathname} with ${
          response.status
        }: ${body.slice(-300)}`,
      );
    }
    for (const header of response.headers.getSetCookie()) {
      const [cookie] = header.split(';');
      cookies.set(cookie.split('=')[0], cookie);
    }
    url = new URL(redirectUrl, url);
  }
  return url;
}

/** Signs `email` in through the identity provider, without a browser. */
async function signIn({apiUrl}, email) {
  const codeVerifier = crypto.randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirectUri: APP_REDIRECT_URI,
    state: crypto.randomUUID(),
    codeChallenge: crypto.hash('sha256', codeVerifier, 'base64url'),
  });
  const {searchParams} = await followLoginRedirects(
    `${apiUrl}/auth/login?${query}`,
    email,
  );
  if (searchParams.has('error')) {
    throw new Error(`Sign-in of ${email} failed: ${searchParams.get('error')}`);
  }
  const {token} = await createApiClient(apiUrl).post('/auth/token', {
    code: searchParams.get('code'),
    codeVerifier,
  });
  return {token, api: createApiClient(apiUrl, token)};
}

module.exports = {signIn};
