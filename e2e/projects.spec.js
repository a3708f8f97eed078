const {randomUUID} = require('node:crypto');
const path = require('node:path');
const {
  test,
  expect,
  getButton,
  getVisibleText,
  goOffline,
  goOnline,
  pickDate,
  pickFiles,
  pressMenuItem,
} = require('./support');
const {assignAsPlanned} = require('./support/jobs');

const DRAWING_PATH = path.join(
  __dirname,
  '../dev/seed/attachments/elevations.pdf',
);

const chooseOption = (page, name) => page.getByRole('radio', {name}).click();
const fillField = (page, name, text) =>
  page.getByRole('textbox', {name, exact: true}).fill(text);

const createClient = (
  company,
  name = 'Dana Whitfield',
  address = '418 Alder St',
) => company.admin.api.create('/contacts', {name, address, type: 'client'});

/** Creates a project with the phases Survey and Install, and a work order with one step tomorrow. */
async function createKitchen(company) {
  const {api} = company.admin;
  const contact = await createClient(company);
  const {id: projectId} = await api.create('/projects', {
    contactId: contact.id,
    name: 'Alder Street kitchen',
  });
  for (const [dayOffset, name] of ['Survey', 'Install'].entries()) {
    const date = company.getDate(dayOffset);
    await api.create('/plan-phases', {projectId, name, start: date, end: date});
  }
  return api.create('/work-orders', {
    projectId,
    title: 'Fit units',
    plannedStart: company.getInstant(1, '09:00'),
    plannedEnd: company.getInstant(1, '12:00'),
    estimatedHours: 3,
    checklist: [{id: randomUUID(), text: 'Level the units'}],
  });
}

test('creates a project with a plan and a work order with an attachment', async ({
  company,
  openApp,
}) => {
  const {api} = company.admin;
  await createClient(company);
  const page = await openApp(company.admin, {link: 'projects'});

  await getButton(page, 'Start a project').click();
  await fillField(page, 'Project name', 'Alder Street kitchen');
  await page.getByRole('button', {name: /^Client/}).click();
  await chooseOption(page, /Dana Whitfield/);
  await getButton(page, 'Create project').click();

  await getButton(page, 'Add phase').click();
  await fillField(page, 'Phase name', 'Survey');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', {name: 'Survey done'})).toBeVisible();

  await chooseOption(page, 'Work orders');
  await getButton(page, 'Add work order').click();
  await fillField(page, 'Title', 'Fit units');
  await fillField(page, 'Site location', '45.5191, -122.6757');
  await getButton(page, 'Add attachment').click();
  await pickFiles(getButton(page, 'Choose files'), DRAWING_PATH);
  await expect(getButton(page, 'Remove elevations.pdf')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('button', {name: /elevations.pdf Added/}),
  ).toBeVisible();
  const [{id}] = (await api.get('/work-orders')).items;
  expect(await api.get(`/work-orders/${id}`)).toMatchObject({
    address: '418 Alder St',
    lat: 45.5191,
    attachments: [{fileName: 'elevations.pdf', mimeType: 'application/pdf'}],
  });
});

test('reorders the plan by dragging', async ({company, openApp}) => {
  const {projectId} = await createKitchen(company);
  const page = await openApp(company.admin, {link: `projects/${projectId}`});
  const target = await getButton(page, 'Reorder Install').boundingBox();

  await getButton(page, 'Reorder Survey').hover();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y + target.height, {steps: 12});
  await page.mouse.up();

  const listPhaseNames = async () =>
    (await company.admin.api.get(`/projects/${projectId}`)).phases.map(
      ({name}) => name,
    );
  await expect.poll(listPhaseNames).toEqual(['Install', 'Survey']);
});

test('starts a project from an earlier one', async ({company, openApp}) => {
  const {projectId} = await createKitchen(company);
  await createClient(company, 'Mei Chen', '19 Laurel Way');
  const page = await openApp(company.admin, {link: `projects/${projectId}`});

  await pressMenuItem(page, 'Start a new project from this');
  await fillField(page, 'Project name', 'Laurel Way kitchen');
  await page.getByRole('button', {name: /^Client/}).click();
  await chooseOption(page, /Mei Chen/);
  await page.getByRole('button', {name: /^Start date/}).click();
  await pickDate(page, company.getDate(14));
  await getButton(page, 'Create project').click();
  await expect(getVisibleText(page, 'Laurel Way kitchen')).toBeVisible();
  await chooseOption(page, 'Work orders');
  await page.getByRole('button', {name: /^Fit units/}).click();

  await expect(getVisibleText(page, 'Level the units')).toBeVisible();
  const {items} = await company.admin.api.get('/work-orders', {
    search: 'Laurel',
  });
  expect(items).toMatchObject([
    {address: '19 Laurel Way', plannedStart: company.getInstant(15, '09:00')},
  ]);
});

test('shows the office a step that was ticked offline', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee({name: 'Jess Tran'});
  const workOrder = await createKitchen(company);
  const job = await assignAsPlanned(company, workOrder, installer);
  const officePage = await openApp(company.admin, {
    link: `work-orders/${workOrder.id}`,
  });
  const page = await openApp(installer, {link: `jobs/${job.id}`});
  const step = page.getByRole('checkbox', {name: /Level the units/});
  await expect(step).toBeVisible();

  await goOffline(page);
  await step.click();
  await expect(step).toBeChecked();
  await expect(getVisibleText(officePage, '0 of 1 done')).toBeVisible();
  await goOnline(page);

  await expect(getVisibleText(officePage, /^Jess Tran · Today/)).toBeVisible();
});

test('archives a project that has a job instead of deleting it', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const workOrder = await createKitchen(company);
  await assignAsPlanned(company, workOrder, installer);
  const page = await openApp(company.admin, {
    link: `projects/${workOrder.projectId}`,
  });

  await pressMenuItem(page, 'Delete project');
  await expect(getVisibleText(page, /cancels 1 upcoming job/)).toBeVisible();
  await getButton(page, 'Archive').click();

  await expect(getVisibleText(page, /was archived/)).toBeVisible();
  await expect(getButton(page, 'Restore')).toBeVisible();
  expect((await installer.api.get('/jobs')).items).toEqual([]);
});
