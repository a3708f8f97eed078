const moment = require('moment-timezone');
const {
  test,
  expect,
  findButton,
  getButton,
  getSystemBanner,
  getVisibleText,
  goOffline,
  goOnline,
  pickTime,
} = require('./support');
const {assignAsPlanned, createWorkOrder} = require('./support/jobs');
const {listAssignments, listNoticeTexts} = require('./support/schedule');

const MAX_TAP_COUNT = 10;

async function fillAssignSheet(page, title, employeeName) {
  await getButton(page, 'Assign a job').click();
  await findButton(page, /^Work order, /).click();
  await page.getByRole('radio', {name: title}).click();
  await page.getByRole('checkbox', {name: employeeName}).click();
}

async function openMoveSheet(page, startTime) {
  await findButton(page, /^Fit units, /).click();
  await getButton(page, 'Move or reassign').click();
  await findButton(page, /^From, /).click();
  await pickTime(page, startTime);
}

test('acceptance check 4: an assignment reaches the installer as a notice and a job', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  await createWorkOrder(company, 'Fit units');
  const phone = await openApp(installer);
  await expect(getVisibleText(phone, 'No jobs assigned.')).toBeVisible();
  const office = await openApp(company.admin);

  await fillAssignSheet(office, 'Fit units', 'Marco Ortiz');
  await getButton(office, 'Assign').click();

  await expect(getSystemBanner(phone)).toContainText(
    /New job: Fit units, .*2:00 PM/,
  );
  await expect(findButton(phone, /Alder Street kitchen/)).toContainText(
    'Fit units',
  );
  await expect(findButton(office, /^Fit units, .*Delivered$/)).toBeVisible();
});

test('acceptance check 5: an overlap is saved only after confirmation', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const first = await createWorkOrder(company, 'Hang doors', {
    from: '09:00',
    to: '12:00',
  });
  await assignAsPlanned(company, first, installer);
  await createWorkOrder(company, 'Fit units', {from: '11:00', to: '13:00'});
  const page = await openApp(company.admin);

  await fillAssignSheet(page, 'Fit units', 'Marco Ortiz');

  await expect(
    page.getByText('Marco is already on Hang doors, 9:00 AM – 12:00 PM.'),
  ).toBeVisible();
  expect(await listAssignments(company)).toHaveLength(1);
  await getButton(page, 'Assign anyway').click();
  await expect.poll(() => listAssignments(company)).toHaveLength(2);
});

test('two people are assigned for three days in at most 10 taps', async ({
  company,
  openApp,
}) => {
  const marco = await company.addEmployee();
  const jess = await company.addEmployee({name: 'Jess Tran'});
  await createWorkOrder(company, 'Fit units');
  const page = await openApp(company.admin);
  await getButton(page, 'Assign a job').waitFor();
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener(
      'pointerdown',
      () => (window.tapCount += 1),
      true,
    );
  });

  await fillAssignSheet(page, 'Fit units', 'Marco Ortiz');
  await page.getByRole('checkbox', {name: 'Jess Tran'}).click();
  for (const dayOffset of [1, 2]) {
    const day = moment(company.getDate(dayOffset)).format('ddd, MMM D');
    // Feb 1 must not match Feb 15, and a day of next year ends in its year.
    await page.getByRole('checkbox', {name: new RegExp(`^${day}\\b`)}).click();
  }
  await getButton(page, 'Assign').click();

  await expect.poll(() => listAssignments(company)).toHaveLength(6);
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(
    MAX_TAP_COUNT,
  );
  for (const employee of [marco, jess]) {
    expect(await listNoticeTexts(employee)).toEqual([
      expect.stringMatching(/^New job: Fit units, .* \(and 2 more\)$/),
    ]);
  }
});

test('the second of two schedulers sees the first one’s change', async ({
  company,
  openApp,
}) => {
  const nora = await company.addEmployee({name: 'Nora Feld', role: 'office'});
  const workOrder = await createWorkOrder(company, 'Fit units');
  await assignAsPlanned(company, workOrder, await company.addEmployee());
  const [first, second] = [await openApp(company.admin), await openApp(nora)];
  await openMoveSheet(first, '15:00');
  await openMoveSheet(second, '16:00');

  await getButton(first, 'Move').click();
  await expect(first.getByText('Assignment moved')).toBeVisible();
  await getButton(second, 'Move').click();

  await expect(
    second.getByText(
      'Someone else changed Marco’s assignment. It is now Today, 3:00 – 6:00 PM.',
    ),
  ).toBeVisible();
  expect(await listAssignments(company)).toMatchObject([
    {start: company.getInstant(0, '15:00')},
  ]);
});

test('another scheduler’s assignment appears without a refresh', async ({
  company,
  openApp,
}) => {
  const marco = await company.addEmployee();
  const workOrder = await createWorkOrder(company, 'Fit units');
  const page = await openApp(
    await company.addEmployee({name: 'Nora Feld', role: 'office'}),
  );
  await expect(getButton(page, 'Marco Ortiz, Free')).toBeVisible();

  await assignAsPlanned(company, workOrder, marco);

  await expect(findButton(page, /^Fit units, Marco/)).toBeVisible();
});

test('two moves made offline both give way to the server’s version', async ({
  company,
  openApp,
}) => {
  const workOrder = await createWorkOrder(company, 'Fit units');
  const {id} = await assignAsPlanned(
    company,
    workOrder,
    await company.addEmployee(),
  );
  const page = await openApp(company.admin);
  await findButton(page, /^Fit units, /).waitFor();
  await goOffline(page);
  for (const startTime of ['15:00', '16:00']) {
    await openMoveSheet(page, startTime);
    await getButton(page, 'Move').click();
  }
  await expect(
    findButton(page, /^Fit units, .*4:00 – 7:00 PM, Waiting to sync/),
  ).toBeVisible();

  const start = company.getInstant(0, '13:00');
  await company.admin.api.update(`/assignments/${id}`, {start});
  await goOnline(page);

  await expect(findButton(page, /^Fit units, .*1:00 – 5:00 PM/)).toBeVisible();
  expect(await listAssignments(company)).toMatchObject([{start, version: 2}]);
});

test('a sick day’s job is given to someone else', async ({
  company,
  openApp,
}) => {
  const jess = await company.addEmployee({name: 'Jess Tran'});
  await assignAsPlanned(
    company,
    await createWorkOrder(company, 'Fit units'),
    await company.addEmployee(),
  );
  const page = await openApp(company.admin);
  await findButton(page, /^Marco Ortiz, /).click();
  await findButton(page, 'Record time off').click();
  await page.getByRole('radio', {name: 'Sick'}).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Reassign Fit units').click();
  await page.getByRole('radio', {name: 'Jess Tran'}).click();
  await getButton(page, 'Reassign').click();

  await expect(page.getByText('No jobs are left on these days')).toBeVisible();
  await expect
    .poll(() => listAssignments(company))
    .toMatchObject([{employeeId: jess.id}]);
});
