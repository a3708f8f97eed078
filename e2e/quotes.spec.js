const {randomUUID} = require('node:crypto');
const {
  test,
  expect,
  getButton,
  getSharedFile,
  getVisibleText,
  pressMenuItem,
} = require('./support');
const {buildLine, createQuote, submitSheet} = require('./support/sales');

test('acceptance check 2: a quote adds up its lines', async ({
  company,
  openApp,
}) => {
  const quote = await createQuote(company, []);
  const page = await openApp(company.admin, {link: `quotes/${quote.id}`});

  await getButton(page, 'Add item').click();
  await submitSheet(page, {
    Description: 'Glass panel',
    Quantity: '2',
    'Unit price': '150.00',
    Tax: '10',
  });
  await getButton(page, 'Add item').click();
  await submitSheet(page, {
    Description: 'Site survey',
    Quantity: '1',
    'Unit price': '80.00',
    Tax: '0',
  });

  await expect(
    page.getByText('Subtotal$380.00Tax$30.00Total$410.00'),
  ).toBeVisible();
});

test('acceptance check 3: an accepted quote becomes a planned project', async ({
  company,
  openApp,
}) => {
  const {api} = company.admin;
  const quote = await createQuote(company, [buildLine()]);
  await api.post(`/quotes/${quote.id}/mark-sent`);
  const page = await openApp(company.admin, {link: `quotes/${quote.id}`});

  await getButton(page, 'Accepted').click();
  await getButton(page, 'Mark as accepted').click();
  await getButton(page, 'Convert to project').click();
  await submitSheet(page, {'Project name': 'Shower room'}, 'Create project');

  await expect(getVisibleText(page, 'Planned', {exact: true})).toBeVisible();
  expect((await api.get('/projects')).items).toMatchObject([
    {name: 'Shower room', status: 'planned', contactId: quote.contactId},
  ]);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open project')).toBeVisible();
  await expect(getButton(page, 'Add item')).toBeHidden();
  await expect(
    api.update(`/quotes/${quote.id}`, {lines: []}),
  ).rejects.toMatchObject({status: 409});
});

test('an emailed quote arrives with its PDF and shows as sent', async ({
  company,
  openApp,
  getEmails,
}) => {
  const email = `${randomUUID()}@client.example`;
  const quote = await createQuote(company, [buildLine()], {email});
  const page = await openApp(company.admin, {link: `quotes/${quote.id}`});

  await getButton(page, 'Email quote').click();
  await submitSheet(page, {Message: 'We can start in March.'}, 'Send');

  await expect
    .poll(() => getEmails(email), {timeout: 30_000})
    .toMatchObject([
      {
        text: expect.stringContaining('We can start in March.'),
        attachments: [{fileName: 'Quote Q-0001.pdf'}],
      },
    ]);
  await expect(page.getByText(`Emailed to ${email}`)).toBeVisible();
});

test('a revised quote is shared under its new number', async ({
  company,
  openApp,
}) => {
  const quote = await createQuote(company, [buildLine()]);
  await company.admin.api.post(`/quotes/${quote.id}/mark-sent`);
  const page = await openApp(company.admin, {link: `quotes/${quote.id}`});
  await pressMenuItem(page, 'Revise');
  await getButton(page.getByRole('alertdialog'), 'Revise').click();
  await expect(getButton(page, 'Add item')).toBeVisible();

  await getButton(page, 'More actions').click();
  const file = await getSharedFile(getButton(page, 'Share PDF'));

  expect(file.name).toBe('Quote Q-0002.pdf');
  expect(file.content.toString('latin1')).toMatch(/^%PDF/);
});
