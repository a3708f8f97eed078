const path = require('node:path');
const {
  test,
  expect,
  getButton,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  pickFiles,
  pressMenuItem,
} = require('./support');
const {
  buildLine,
  createContact,
  createQuote,
  submitSheet,
} = require('./support/sales');

const OUTLOOK_EXPORT = path.join(
  __dirname,
  '../server/internal/contact/importer/testdata/outlook-windows-1252.csv',
);

const listContactNames = async ({admin}) =>
  (await admin.api.get('/contacts')).items.map(({name}) => name);

test('acceptance check 1: a new contact is listed and found', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin);
  await openTab(page, 'Contacts');
  await getButton(page, 'Add a contact').click();
  await page.getByLabel('Name', {exact: true}).fill('Ridgeway Renovations');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit contact')).toBeVisible();
  await getButton(page, 'Back').click();
  const row = page.getByRole('button', {name: 'Ridgeway Renovations'});
  await expect(row).toBeVisible();

  await page.getByRole('searchbox').fill('valley');
  await expect(row).toBeHidden();
  await page.getByRole('searchbox').fill('ridge');

  await expect(row).toBeVisible();
});

test('acceptance check 11: a field user sees only the contacts of their jobs', async ({
  company,
  openApp,
}) => {
  const {api} = company.admin;
  const installer = await company.addEmployee({name: 'Jess Tran'});
  await createContact(company);
  const dana = await createContact(company, {name: 'Dana Whitfield'});
  const project = await api.create('/projects', {
    contactId: dana.id,
    name: 'Kitchen',
  });
  const [start, end] = ['09:00', '12:00'].map(time =>
    company.getInstant(1, time),
  );
  const workOrder = await api.create('/work-orders', {
    projectId: project.id,
    title: 'Fit units',
    instructions: '',
    address: '418 Alder St',
    plannedStart: start,
    plannedEnd: end,
    estimatedHours: 3,
  });
  await api.create('/assignments', {
    workOrderId: workOrder.id,
    employeeId: installer.id,
    start,
    end,
  });

  const page = await openApp(installer, {link: 'contacts'});

  await expect(getVisibleText(page, 'Access denied')).toBeVisible();
  await expect(getVisibleText(page, 'Dana Whitfield')).toBeVisible();
  await expect(page.getByText('Ridgeway Renovations')).toHaveCount(0);
});

test('a CSV file is previewed, then imported once', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin, {link: 'contacts'});
  const previewFile = async () => {
    await pressMenuItem(page, 'Import a CSV file');
    await pickFiles(getButton(page, 'Choose a file'), OUTLOOK_EXPORT);
  };

  await previewFile();
  await expect(getVisibleText(page, 'Zoë Müller')).toBeVisible();
  await expect(getVisibleText(page, /This file isn’t UTF-8/)).toBeVisible();
  expect(await listContactNames(company)).toEqual([]);
  await getButton(page, 'Add 2 contacts').click();
  await expect(page.getByRole('button', {name: "Tomás O'Neil"})).toBeVisible();

  await previewFile();
  await expect(getButton(page, 'Nothing new to add')).toBeDisabled();
});

test('address book entries are imported without the duplicate', async ({
  company,
  openApp,
}) => {
  await createContact(company, {name: 'Dana Whitfield', phone: '503-555-0142'});
  const page = await openApp(company.admin, {link: 'contacts'});

  await pressMenuItem(page, 'Import from address book');
  await page.getByRole('checkbox', {name: 'Chloé Marchand'}).click();
  await page.getByRole('checkbox', {name: 'Dana Whitfield'}).click();
  await getButton(page, 'Continue with 2').click();
  await getButton(page, 'Add 1 contact').click();

  await expect
    .poll(() => listContactNames(company))
    .toEqual(['Chloé Marchand', 'Dana Whitfield']);
});

test('a requirement added offline reaches the server', async ({
  company,
  openApp,
}) => {
  const contact = await createContact(company);
  const page = await openApp(company.admin, {link: 'contacts'});
  const row = page.getByRole('button', {name: contact.name});
  await row.waitFor();
  await goOffline(page);

  await row.click();
  await getButton(page, 'Add requirement').click();
  await submitSheet(page, {Description: 'Oak shelving', Quantity: '7,5'});
  await expect(
    page.getByRole('button', {name: /Oak shelving.*Not synced/}),
  ).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('Not synced')).toBeHidden();
  expect(
    (await company.admin.api.get('/requirements', {contactId: contact.id}))
      .items,
  ).toMatchObject([{description: 'Oak shelving', quantity: '7.5'}]);
});

test('an admin archives and restores a contact with a sent quote', async ({
  company,
  openApp,
}) => {
  const quote = await createQuote(company, [buildLine()]);
  await company.admin.api.post(`/quotes/${quote.id}/mark-sent`);
  const page = await openApp(company.admin, {
    link: `contacts/${quote.contactId}`,
  });

  await pressMenuItem(page, 'Delete or archive');
  await getButton(page, 'Archive').click();
  await expect(page.getByText('was archived')).toBeVisible();
  await openTab(page, 'Contacts');
  await pressMenuItem(page, 'Archived contacts');
  await page.getByRole('button', {name: 'Ridgeway Renovations'}).click();
  await getButton(page, 'Restore').click();

  await expect
    .poll(() => listContactNames(company))
    .toEqual(['Ridgeway Renovations']);
});
