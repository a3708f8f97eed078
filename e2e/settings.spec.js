const {
  test,
  expect,
  createEmail,
  findButton,
  getButton,
  getVisibleText,
  openTab,
  pressMenuItem,
} = require('./support');
const {signInAs, submitEmployeeForm} = require('./support/accounts');

test('an added employee gets an invitation', async ({
  company,
  openApp,
  getEmails,
}) => {
  const email = createEmail();
  const page = await openApp(company.admin, {link: 'employees'});

  await getButton(page, 'Add employee').click();
  await submitEmployeeForm(page, {name: 'Jess Tran', email});

  await expect(findButton(page, /^Jess Tran/)).toBeVisible();
  await expect
    .poll(() => getEmails(email), {timeout: 30_000})
    .toMatchObject([{text: expect.stringContaining('Northgate Fitters')}]);
});

test('a sign-in id entered in Settings links the account', async ({
  company,
  openApp,
}) => {
  const {id} = await company.admin.api.create('/employees', {
    name: 'Jess Tran',
    email: createEmail(),
    role: 'field',
    hourlyRate: '30.00',
  });
  const phone = await openApp();
  await signInAs(phone, createEmail());
  const signInId = await phone.getByText(/^dev-/).textContent();
  const page = await openApp(company.admin, {link: `employees/${id}`});

  await getButton(page, 'Edit employee').click();
  await page.getByLabel('Sign-in id').fill(signInId);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Employee saved')).toBeVisible();
  await getButton(phone, 'Check again').click();

  await expect(getVisibleText(phone, 'No jobs assigned.')).toBeVisible();
});

test('deactivating an employee signs their phone out', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const phone = await openApp(installer);
  await expect(getVisibleText(phone, 'No jobs assigned.')).toBeVisible();
  const page = await openApp(company.admin, {
    link: `employees/${installer.id}`,
  });

  await pressMenuItem(page, 'Deactivate');
  await getButton(page.getByRole('alertdialog'), 'Deactivate').click();

  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await expect(getButton(phone, 'Sign in with your company')).toBeVisible();
});

test('a new role changes the tabs of an open app', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const phone = await openApp(installer);
  await expect(getVisibleText(phone, 'No jobs assigned.')).toBeVisible();
  const page = await openApp(company.admin, {
    link: `employees/${installer.id}`,
  });

  await getButton(page, 'Edit employee').click();
  await page.getByRole('radio', {name: 'Office'}).click();
  await getButton(page, 'Save').click();

  await expect(phone.getByRole('tab', {name: 'Calendar'})).toBeVisible();
});

test('a lower daily threshold changes an open report', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  await installer.api.create('/time-entries', {
    activity: 'workshop',
    start: company.getInstant(0, '04:00'),
    end: company.getInstant(0, '11:00'),
  });
  const office = await openApp(
    await company.addEmployee({name: 'Nora Feld', role: 'office'}),
  );
  await openTab(office, 'Reports');
  const installerRow = findButton(office, /Marco Ortiz.*Worked/);
  await expect(installerRow).toContainText('Regular7hOvertime0h');
  const page = await openApp(company.admin, {link: 'settings/pay-rules'});

  await page.getByLabel('Daily overtime after').fill('6');
  await getButton(page, 'Save').click();

  await expect(installerRow).toContainText('Regular6hOvertime1h');
});
