const {signIn} = require('../../api/signIn');
const {getButton} = require('../../browser/actions');
const {failRequests} = require('../../browser/network');
const {TEST_LOGINS} = require('../../identityProvider/testLogins');

/** Skips the provider, since `npm run dev` does not know this preview's port. */
async function returnFromLogin(page) {
  await page.route('**/api/auth/login?*', route => {
    const query = new URL(route.request().url()).searchParams;
    const answer = new URLSearchParams({code: '1', state: query.get('state')});
    const location = `${query.get('redirectUri')}?${answer}`;
    return route.fulfill({status: 302, headers: {location}});
  });
  await getButton(page, 'Sign in with your company').click();
}

module.exports = [
  {
    name: 'sign-in',
    variants: ['phone', 'small', 'dark', 'large-text', 'tablet'],
  },
  {
    name: 'failed',
    async steps({page}) {
      await failRequests(page, '/auth/token');
      await returnFromLogin(page);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'session-ended',
    login: 'marco',
    beforeOpen: ({page}) =>
      failRequests(page, '/me', {status: 401, code: 'unauthenticated'}),
  },
  {
    name: 'not-linked',
    async steps({page, stack}) {
      const {token} = await signIn(stack, TEST_LOGINS.unlinked.email);
      await page.route('**/api/auth/token', route =>
        route.fulfill({json: {token}}),
      );
      await returnFromLogin(page);
      await page.getByText('Account not linked to a company.').waitFor();
    },
  },
];
