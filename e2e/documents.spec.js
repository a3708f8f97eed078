const {fillSignature} = require('../dev/browser/signature');
const {
  test,
  expect,
  createEmail,
  getButton,
  getSharedFile,
  getSystemBanner,
  getVisibleText,
  goOffline,
  goOnline,
} = require('./support');
const {createJob} = require('./support/jobs');

const BODY = 'The units were installed as quoted.';

async function createSentDocument(company) {
  const {api} = company.admin;
  const job = await createJob(company);
  const {id} = await api.create('/documents', {
    projectId: job.project.id,
    title: 'Completion sign-off',
    body: BODY,
  });
  await api.post(`/documents/${id}/request-signature`);
  return {...job, documentLink: `documents/${id}`};
}

async function collectSignature(page) {
  await getButton(page, 'Collect signature').click();
  await fillSignature(page, 'Dana Whitfield');
  await getButton(page, 'Save signature').click();
}

async function signOffline(page) {
  await expect(getVisibleText(page, 'To sign')).toBeVisible();
  await goOffline(page);
  await collectSignature(page);
  await expect(
    getVisibleText(page, 'Dana Whitfield · Waiting to sync'),
  ).toBeVisible();
}

async function listDocuments(company) {
  return (await company.admin.api.get('/documents')).items;
}

test('acceptance check 9: a signed document has no Edit or Delete', async ({
  company,
  openApp,
}) => {
  const {documentLink} = await createSentDocument(company);
  const page = await openApp(company.admin, {link: documentLink});
  await expect(getButton(page, 'More actions')).toBeVisible();

  await collectSignature(page);

  await expect(getVisibleText(page, 'Signed', {exact: true})).toBeVisible();
  await expect(getVisibleText(page, 'Signed by Dana Whitfield')).toBeVisible();
  await expect(getButton(page, 'More actions')).toHaveCount(0);
  expect(await listDocuments(company)).toMatchObject([{status: 'signed'}]);
});

test('a signature made offline survives a restart and syncs', async ({
  company,
  openApp,
}) => {
  const {installer, jobLink} = await createSentDocument(company);
  const page = await openApp(installer, {link: jobLink});
  await signOffline(page);

  await page.reload();
  await goOnline(page);

  await expect
    .poll(() => listDocuments(company))
    .toMatchObject([
      {status: 'signed', signature: {capturedBy: installer.id}, body: BODY},
    ]);
});

test('a signature made offline keeps its text when the office edits the document', async ({
  company,
  openApp,
}) => {
  const {installer, jobLink, documentLink} = await createSentDocument(company);
  const page = await openApp(installer, {link: jobLink});
  await signOffline(page);
  const officePage = await openApp(company.admin, {link: documentLink});
  await getButton(officePage, 'More actions').click();
  await getButton(officePage, 'Edit').click();
  await officePage.getByRole('textbox', {name: 'Text'}).fill('Edited text');
  await getButton(officePage, 'Save').click();
  await expect(getVisibleText(officePage, 'Document saved')).toBeVisible();

  await goOnline(page);

  await getSystemBanner(officePage)
    .filter({hasText: 'before it was edited'})
    .click();
  await expect(
    getVisibleText(officePage, 'Signed by Dana Whitfield'),
  ).toBeVisible();
  expect(await listDocuments(company)).toMatchObject([
    {status: 'signed', body: BODY, copyReason: 'edited'},
    {status: 'awaiting_signature', body: 'Edited text'},
  ]);
  await expect(getVisibleText(page, 'To sign')).toHaveCount(1);
  await expect(getVisibleText(page, 'Signed', {exact: true})).toHaveCount(1);
});

test('a document made from a template reaches the installer live', async ({
  company,
  openApp,
}) => {
  const {installer, project, jobLink} = await createJob(company);
  await company.admin.api.create('/document-templates', {
    title: 'Handover',
    body: '{client} accepts {project} at {address}.',
  });
  const page = await openApp(installer, {link: jobLink});
  const officePage = await openApp(company.admin, {
    link: `projects/${project.id}`,
  });

  await getVisibleText(officePage, 'Docs & updates').click();
  for (const name of [
    'Add document',
    'Handover',
    'Save draft',
    'Send for signature',
  ]) {
    await getButton(officePage, name).click();
  }

  await page.getByRole('button', {name: /^Handover/}).click();
  await expect(
    getVisibleText(
      page,
      'Dana Whitfield accepts Alder Street kitchen at 418 Alder St.',
    ),
  ).toBeVisible();
});

test('a finger on the pad draws instead of scrolling the page', async ({
  company,
  openApp,
}) => {
  const {documentLink} = await createSentDocument(company);
  await company.admin.api.update(`/${documentLink}`, {
    body: `${BODY}\n`.repeat(40),
  });
  const page = await openApp(company.admin, {
    link: `${documentLink}/signature`,
    hasTouch: true,
  });
  const pad = page.getByRole('img', {name: 'Signature pad'});
  await pad.scrollIntoViewIfNeeded();
  const expectedBox = await pad.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map(offset => ({
        x: expectedBox.x + 100,
        y: expectedBox.y + offset,
      })),
    });

  await sendTouch('touchStart', 20);
  for (const offset of [60, 100, 140, 180]) {
    await sendTouch('touchMove', offset);
  }
  await sendTouch('touchEnd');

  await expect(getButton(page, 'Clear')).toBeEnabled();
  expect(await pad.boundingBox()).toEqual(expectedBox);
});

test.describe('a signed document', () => {
  let page;

  test.beforeEach(async ({company, openApp}) => {
    const {documentLink} = await createSentDocument(company);
    page = await openApp(company.admin, {link: documentLink});
    await collectSignature(page);
  });

  test('is shared as a PDF', async () => {
    const file = await getSharedFile(getButton(page, 'Share PDF'));

    expect(file.name).toBe('Completion sign-off.pdf');
    expect(file.content.toString('latin1')).toMatch(/^%PDF-/);
  });

  test('is emailed', async ({getEmails}) => {
    const recipient = createEmail();

    await getButton(page, 'Email PDF').click();
    await page.getByRole('textbox', {name: 'To'}).fill(recipient);
    await getButton(page, 'Send').click();

    await expect(getVisibleText(page, `Emailed to ${recipient}`)).toBeVisible();
    expect(await getEmails(recipient)).toMatchObject([
      {subject: 'Signed: Completion sign-off'},
    ]);
  });
});
