const {
  test,
  expect,
  createEmail,
  failRequests,
  getButton,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  restoreRequests,
} = require('./support');
const {signInAs} = require('./support/accounts');

const LOGIN_URL_PATTERN = '**/api/auth/login?*';

const getSignInButton = page => getButton(page, 'Sign in with your company');
const getMeTab = page => page.getByRole('tab', {name: 'Me', exact: true});

async function signOut(page) {
  await openTab(page, 'Me');
  await getButton(page, 'Sign out').click();
  await expect(getSignInButton(page)).toBeVisible();
}

async function expectSignedInAs(page, name) {
  await openTab(page, 'Me');
  await expect(getVisibleText(page, name, {exact: true})).toBeVisible();
}

/** Signs in as a phone does: the login opens in `browserPage`, and the app keeps running. */
async function signInBesideApp(page, browserPage, email) {
  // A 204 cancels the preview's navigation.
  await page.route(LOGIN_URL_PATTERN, route => route.fulfill({status: 204}));
  const loginRequest = page.waitForRequest(LOGIN_URL_PATTERN);
  await getSignInButton(page).click();
  await browserPage.goto((await loginRequest).url());
  await browserPage.getByLabel('Another email').fill(email);
  const redirectUri = new URL((await loginRequest).url()).searchParams.get(
    'redirectUri',
  );
  const returnRequest = browserPage.waitForRequest(request =>
    request.url().startsWith(redirectUri),
  );
  await getButton(browserPage, 'Continue').click();
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('deeplink', {detail})),
    (await returnRequest).url(),
  );
}

test('the first sign-in links the employee by email', async ({
  company,
  openApp,
}) => {
  const email = createEmail();
  await company.admin.api.create('/employees', {
    name: 'Jess Tran',
    email,
    role: 'field',
    hourlyRate: '30.00',
  });
  const page = await openApp();

  await signInAs(page, email);

  await expectSignedInAs(page, 'Jess Tran');
});

test('a restart keeps the session', async ({company, openApp}) => {
  const installer = await company.addEmployee();
  const page = await openApp();
  await signInAs(page, installer.email);
  await expect(getMeTab(page)).toBeVisible();

  await page.reload();

  await expectSignedInAs(page, installer.name);
});

test('a restart with no connection shows the banner until it returns', async ({
  company,
  openApp,
}) => {
  const page = await openApp(await company.addEmployee());
  const banner = getVisibleText(page, 'Offline – changes will sync.');
  await goOffline(page);

  await page.reload();
  await expect(banner).toBeVisible();
  await goOnline(page);

  await expect(banner).toBeHidden();
});

test('a failed sign-in can be retried', async ({company, openApp}) => {
  const installer = await company.addEmployee();
  const page = await openApp();
  await failRequests(page, '/auth/token', {status: 503, code: 'unavailable'});
  await signInAs(page, installer.email);
  await expect(page.getByRole('alert')).toContainText(/try again/i);
  await restoreRequests(page);

  // The provider still has its session, so it asks nothing.
  await getSignInButton(page).click();

  await expectSignedInAs(page, installer.name);
});

test('an account with no employee is not linked', async ({openApp}) => {
  const page = await openApp();

  await signInAs(page, createEmail());

  await expect(
    page.getByText('Account not linked to a company.'),
  ).toBeVisible();
});

test('the sign-in id on screen links the account', async ({
  company,
  openApp,
}) => {
  const page = await openApp();
  await signInAs(page, createEmail());
  await company.admin.api.create('/employees', {
    name: 'Jess Tran',
    email: createEmail(),
    role: 'field',
    hourlyRate: '30.00',
    authSubject: await page.getByText(/^dev-/).textContent(),
  });

  await getButton(page, 'Check again').click();

  await expectSignedInAs(page, 'Jess Tran');
});

test('a 401 returns to Sign-in', async ({company, openApp}) => {
  const installer = await company.addEmployee();
  const page = await openApp(installer);
  await page.goto('about:blank');
  await installer.api.post('/auth/sign-out');

  await page.goto('/');

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('a form keeps its input through a 401 and the next sign-in', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const page = await openApp(installer, {link: 'time'});
  await getButton(page, 'Add time').click();
  await page.getByLabel('Note').fill('Picked up hinges');
  await installer.api.post('/auth/sign-out');

  await signInBesideApp(page, await openApp(), installer.email);

  await expect(page.getByRole('textbox', {name: 'Note'})).toHaveValue(
    'Picked up hinges',
  );
});

test('deactivation signs an open app out', async ({company, openApp}) => {
  const installer = await company.addEmployee();
  const page = await openApp(installer);
  await expect(getMeTab(page)).toBeVisible();

  await company.admin.api.update(`/employees/${installer.id}`, {active: false});

  await expect(getSignInButton(page)).toBeVisible();
});

test('sign-out revokes the token', async ({company, openApp}) => {
  const installer = await company.addEmployee();
  const page = await openApp(installer);

  await signOut(page);

  await expect
    .poll(() => installer.api.get('/me').catch(error => error.status))
    .toBe(401);
});

test('after a sign-out, the provider asks who is signing in', async ({
  company,
  openApp,
}) => {
  const firstInstaller = await company.addEmployee({name: 'Marco Ortiz'});
  const secondInstaller = await company.addEmployee({name: 'Jess Tran'});
  const page = await openApp();
  await signInAs(page, firstInstaller.email);
  await signOut(page);

  await signInAs(page, secondInstaller.email);

  await expectSignedInAs(page, 'Jess Tran');
});

test('a new employee is invited by email', async ({company, getEmails}) => {
  const installer = await company.addEmployee();

  await expect
    .poll(() => getEmails(installer.email))
    .toMatchObject([{subject: 'Join Northgate Fitters on Crewsquare'}]);
});
