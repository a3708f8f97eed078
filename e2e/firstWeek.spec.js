const {fillSignature} = require('../dev/browser/signature');
const {
  test,
  expect,
  createEmail,
  findButton,
  getButton,
  getSharedFile,
  getSystemBanner,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  pickDate,
  pickFiles,
  pickTime,
} = require('./support');
const {signInAs, submitEmployeeForm} = require('./support/accounts');
const {submitSheet} = require('./support/sales');
const {postPhotoUpdate} = require('./support/siteVisit');

const TEST_TIMEOUT_MS = 360_000;
const CONTACTS_FILE = {
  name: 'clients.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Name,Email,Address\n' +
      'Dana Whitfield,dana@client.example,418 Alder St\n' +
      'Owen Pike,owen@client.example,92 Ridgeway Ave\n',
  ),
};

async function pressButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

async function setUpCompany(page, employees) {
  await findButton(page, /^Add your company details/).click();
  await page.getByLabel('Address').fill('7 Mill Lane');
  await page.getByLabel('Default tax rate').fill('10');
  await getButton(page, 'Save').click();
  for (const employee of employees) {
    await findButton(page, /^Add your crew/).click();
    await submitEmployeeForm(page, employee);
  }
  await expect(getVisibleText(page, '2 people added')).toBeVisible();
}

async function importContacts(page) {
  await findButton(page, /^Add your clients/).click();
  await getButton(page, 'Import a CSV file').click();
  await pickFiles(getButton(page, 'Choose a file'), CONTACTS_FILE);
  await getButton(page, 'Add 2 contacts').click();
  await expect(findButton(page, /^Owen Pike/)).toBeVisible();
}

async function quoteRequirements(page) {
  await findButton(page, /^Dana Whitfield/).click();
  await getButton(page, 'Add requirement').click();
  await submitSheet(page, {Description: 'Kitchen unit', Quantity: '8'});
  await getButton(page, 'Start a quote').click();
  await findButton(page, /^Kitchen unit.*\$0\.00/).click();
  await submitSheet(page, {'Unit price': '120'});
  await expect(page.getByText('Tax$96.00Total$1,056.00')).toBeVisible();
  await getButton(page, 'Email quote').click();
  await submitSheet(page, {}, 'Send');
}

async function convertQuote(page) {
  await pressButtons(
    page,
    'Accepted',
    'Mark as accepted',
    'Convert to project',
  );
  await submitSheet(page, {'Project name': 'Alder kitchen'}, 'Create project');
  await expect(getVisibleText(page, 'Quoted $960.00 pre-tax')).toBeVisible();
}

async function planProject(page, date) {
  await getButton(page, 'Add phase').click();
  await submitSheet(page, {'Phase name': 'Install'});
  await page.getByRole('radio', {name: 'Docs & updates'}).click();
  await pressButtons(page, 'Add document', 'Blank document');
  await page.getByRole('textbox', {name: 'Title'}).fill('Handover');
  await page.getByRole('textbox', {name: 'Text'}).fill('Fitted as quoted.');
  await pressButtons(page, 'Save draft', 'Send for signature');
  await expect(getButton(page, 'Collect signature')).toBeVisible();
  await pressButtons(page, 'Back', 'Add a work order to assign a crew');
  await page.getByRole('textbox', {name: 'Title'}).fill('Fit units');
  await findButton(page, /^Planned start date/).click();
  await pickDate(page, date);
  await getButton(page, 'Save').click();
}

async function scheduleInstaller(page) {
  await getButton(page, 'Schedule').click();
  await page.getByRole('checkbox', {name: 'Marco Ortiz'}).click();
  await getButton(page, 'Assign').click();
}

async function workOffline(page) {
  await goOffline(page);
  await getButton(page, 'Start').click();
  await postPhotoUpdate(page, 'Units in');
  await getButton(page, 'Collect signature').click();
  await fillSignature(page, 'Dana Whitfield');
  await pressButtons(page, 'Save signature', 'Finish');
  await page.getByRole('checkbox', {name: 'The job is done'}).click();
  await getButton(page, 'Finish and mark done').click();
  await expect(getVisibleText(page, 'This job is marked done.')).toBeVisible();
  await goOnline(page);
}

async function completeProject(page) {
  await openTab(page, 'More');
  await findButton(page, /^Updates/).click();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await getButton(page, 'Alder kitchen').click();
  await expect(findButton(page, /^Handover.*Signed/)).toBeVisible();
  await getButton(page, 'Complete project').click();
  await expect(
    getVisibleText(page, 'Alder kitchen is now completed'),
  ).toBeVisible();
}

async function correctEntry(page) {
  await openTab(page, 'Reports');
  await findButton(page, /Marco Ortiz.*Worked/).click();
  await findButton(page, /^Fit units/).click();
  await getButton(page, 'Edit').click();
  await findButton(page, /^Start time/).click();
  await pickTime(page, '08:00');
  await findButton(page, /^End time/).click();
  await pickTime(page, '11:30');
  await page.getByLabel('Reason').fill('Started the timer late');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Admin edit')).toBeVisible();
}

async function closePayPeriod(page) {
  await pressButtons(page, 'Approve', 'Back');
  await findButton(page, /^All time is approved/).click();
  await pressButtons(page, 'Close pay period', 'Close period');
  await expect(getVisibleText(page, 'Closed period')).toBeVisible();
}

test('an empty company gets from its first employee to its first payroll', async ({
  company,
  openApp,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const marco = {name: 'Marco Ortiz', email: createEmail()};
  const nora = {name: 'Nora Feld', email: createEmail(), role: 'Office'};
  const admin = await openApp(company.admin);
  const office = await openApp();
  const installer = await openApp();

  await test.step('the admin sets up the company and its employees', () =>
    setUpCompany(admin, [marco, nora]));

  await test.step('the employees sign in', async () => {
    await signInAs(office, nora.email);
    await signInAs(installer, marco.email);
    await expect(getVisibleText(installer, 'No jobs assigned.')).toBeVisible();
  });

  await test.step('the office imports its clients', () =>
    importContacts(office));

  await test.step('the office quotes a client’s requirements', () =>
    quoteRequirements(office));

  await test.step('the accepted quote becomes a project', () =>
    convertQuote(office));

  await test.step('the office adds a phase, a document and a work order', () =>
    planProject(office, company.getDate(0)));

  await test.step('the installer is scheduled and opens the notice', async () => {
    await scheduleInstaller(office);
    await getSystemBanner(installer)
      .filter({hasText: 'New job: Fit units'})
      .click();
    await expect(getButton(installer, 'Start')).toBeVisible();
  });

  await test.step('the installer works, posts and collects a signature offline', () =>
    workOffline(installer));

  await test.step('the office reads the update and completes the project', async () => {
    await getButton(office, 'Back').click();
    await completeProject(office);
  });

  await test.step('the admin corrects the time, and the installer is told', async () => {
    await correctEntry(admin);
    await getButton(installer, 'Back').click();
    await findButton(installer, /^Notices/).click();
    await findButton(installer, /changed your time/).click();
    await expect(
      getVisibleText(
        installer,
        'Changed by Alex Morgan: Started the timer late',
      ),
    ).toBeVisible();
  });

  await test.step('the admin approves, closes and exports', async () => {
    await closePayPeriod(admin);
    const {content} = await getSharedFile(getButton(admin, 'Export payroll'));
    expect(content.toString()).toMatch(
      /^Marco Ortiz,.*,3\.5000,.*,105\.00,USD/m,
    );
  });
});
