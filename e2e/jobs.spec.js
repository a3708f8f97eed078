const {randomUUID} = require('node:crypto');
const {
  test,
  expect,
  getButton,
  getSystemBanner,
  getVisibleText,
  goOffline,
  goOnline,
} = require('./support');
const {assignAsPlanned, createWorkOrder} = require('./support/jobs');

const SITE = {lat: 45.5202, lng: -122.6742};

async function addPaperwork(company, {id, projectId, title}) {
  const {api} = company.admin;
  await api.upload('/attachments', {
    id: randomUUID(),
    workOrderId: id,
    file: new File([`Drawing of ${title}`], `${title}.txt`),
  });
  const document = await api.create('/documents', {
    projectId,
    title: `Handover of ${title}`,
    body: 'The work is complete.',
  });
  await api.post(`/documents/${document.id}/request-signature`);
}

function countDownloads(page) {
  return page.evaluate(() => {
    const urls = performance.getEntriesByType('resource').map(({name}) => name);
    return new Set(urls.filter(url => url.includes('/api/files/'))).size;
  });
}

test('announces a new job, which then appears on Jobs', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const workOrder = await createWorkOrder(company, 'Fit units');
  const page = await openApp(installer);
  await expect(getVisibleText(page, 'No jobs assigned.')).toBeVisible();

  await assignAsPlanned(company, workOrder, installer);

  await expect(getSystemBanner(page)).toContainText('New job: Fit units');
  await expect(getButton(page, /New.*Fit units.*418 Alder St/)).toBeVisible();
});

test('sends an acknowledgement made offline', async ({company, openApp}) => {
  const installer = await company.addEmployee();
  const workOrder = await createWorkOrder(company, 'Fit units');
  const {id} = await assignAsPlanned(company, workOrder, installer);
  const page = await openApp(installer);
  await getButton(page, /Fit units.*418 Alder St/).click();
  await goOffline(page);

  await getButton(page, 'Acknowledge').click();
  await goOnline(page);

  await expect
    .poll(async () => (await installer.api.get(`/jobs/${id}`)).status)
    .toBe('acknowledged');
});

test('opens every listed job offline the next day, never having opened it online', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const coworker = await company.addEmployee({name: 'Jess Tran'});
  const titles = ['Worktop', 'Tiling'];
  for (const [index, title] of titles.entries()) {
    const dayOffset = index + 1;
    const workOrder = await createWorkOrder(company, title, {dayOffset});
    await addPaperwork(company, workOrder);
    await assignAsPlanned(company, workOrder, installer);
    await assignAsPlanned(company, workOrder, coworker);
  }
  const page = await openApp(installer);
  await expect(getButton(page, /Tiling.*418 Alder St/)).toBeVisible();
  await expect.poll(() => countDownloads(page)).toBe(titles.length);

  await goOffline(page);
  await page.clock.setSystemTime(company.getInstant(1, '07:00'));
  await page.reload();

  await expect(page.getByRole('heading', {name: 'Today'})).toBeVisible();
  for (const title of titles) {
    await getButton(page, new RegExp(`${title}.*418 Alder St`)).click();
    for (const text of [
      `Instructions for ${title}`,
      'Dana Whitfield',
      'Jess Tran',
      `Handover of ${title}`,
    ]) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
    const viewerOpened = page.waitForEvent('popup');
    await getButton(page, new RegExp(`${title}.txt`)).click();
    const viewer = await viewerOpened;
    await expect(viewer.getByText(`Drawing of ${title}`)).toBeVisible();
    await viewer.close();
    await getButton(page, 'Back').click();
  }
});

test('saves the site location, and then offers to start time there', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const workOrder = await createWorkOrder(company, 'Fit units');
  const {id} = await assignAsPlanned(company, workOrder, installer);
  const page = await openApp(installer, {
    link: `jobs/${id}`,
    geolocation: {latitude: SITE.lat, longitude: SITE.lng},
  });

  await getButton(page, /Save site location/).click();
  await getButton(page, 'Save location').click();

  await expect(
    getVisibleText(page, /at the site\. Start time\?/),
  ).toBeVisible();
  await expect
    .poll(() => company.admin.api.get(`/work-orders/${workOrder.id}`))
    .toMatchObject(SITE);
});
