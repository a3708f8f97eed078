const {
  test,
  expect,
  getButton,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  pickTime,
} = require('./support');
const {assignAsPlanned, createWorkOrder} = require('./support/jobs');

/** Adds an installer with one job this afternoon for each of `titles`. */
async function assignJobs(company, titles) {
  const installer = await company.addEmployee();
  const assignments = [];
  for (const [index, title] of titles.entries()) {
    const workOrder = await createWorkOrder(company, title, {
      from: `${14 + index}:00`,
      to: `${15 + index}:00`,
    });
    assignments.push(await assignAsPlanned(company, workOrder, installer));
  }
  return {installer, assignments};
}

async function listEntries(company) {
  return (await company.admin.api.get('/time-entries')).items;
}

async function openJob(page, title) {
  await page
    .getByRole('button', {name: new RegExp(title)})
    .first()
    .click();
  await expect(getButton(page, 'Start')).toBeVisible();
}

/** Works on the open job for 5 minutes of the phone's clock. */
async function workFiveMinutes(page) {
  await getButton(page, 'Start').click();
  await expect(page.getByRole('timer').first()).toBeVisible();
  await page.clock.fastForward('05:00');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish for now').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Time');
}

test('acceptance check 6: starting job B submits the entry of job A', async ({
  company,
  openApp,
}) => {
  const {installer} = await assignJobs(company, ['Fit units', 'Hang doors']);
  const page = await openApp(installer);
  await openJob(page, 'Fit units');
  await getButton(page, 'Start').click();
  await getButton(page, 'Back').click();
  await openJob(page, 'Hang doors');

  await getButton(page, 'Start').click();

  await expect(
    getVisibleText(page, 'Stopped the timer on Fit units'),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Time');
  await expect(
    page.getByRole('button', {name: /Fit units.*Submitted/}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Hang doors.*Running/}),
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await listEntries(company))
        .map(entry => `${entry.workOrderTitle} ${entry.status}`)
        .sort(),
    )
    .toEqual(['Fit units submitted', 'Hang doors running']);
});

test('acceptance check 7: a timer run offline reaches the admin’s report', async ({
  company,
  openApp,
}) => {
  const {installer} = await assignJobs(company, ['Fit units']);
  // The phone starts 5 minutes behind, so that its clock is right when it reconnects.
  const page = await openApp(installer, {clockTime: Date.now() - 5 * 60_000});
  await openJob(page, 'Fit units');
  await goOffline(page);
  await workFiveMinutes(page);
  await expect(
    page.getByRole('button', {name: /Fit units.*Waiting to sync.*5m/}),
  ).toBeVisible();
  expect(await listEntries(company)).toEqual([]);

  await goOnline(page);

  await expect
    .poll(() => listEntries(company))
    .toMatchObject([{status: 'submitted', flags: []}]);
  const adminPage = await openApp(company.admin);
  await openTab(adminPage, 'Reports');
  await expect(
    adminPage.getByRole('button', {name: /Marco Ortiz.*\b5m/}).first(),
  ).toBeVisible();
});

test('a job cancelled while the phone was offline keeps its hours, flagged', async ({
  company,
  openApp,
}) => {
  const {installer, assignments} = await assignJobs(company, ['Fit units']);
  const page = await openApp(installer, {clockTime: Date.now()});
  await openJob(page, 'Fit units');
  await goOffline(page);
  await company.admin.api.delete(`/assignments/${assignments[0].id}`);
  await page.clock.setSystemTime(Date.now() + 1000);
  await workFiveMinutes(page);
  // The server's clock cannot be advanced, so the phone's is put back instead.
  await page.clock.setSystemTime(Date.now());

  await goOnline(page);

  await expect(
    page.getByRole('button', {name: /Fit units.*Job was cancelled.*5m/}),
  ).toBeVisible();
  const [{start, end, flags}] = await listEntries(company);
  expect(flags).toContain('unassigned');
  expect(Date.parse(end) - Date.parse(start)).toBeGreaterThanOrEqual(300_000);
});

test('a phone in another time zone uses the company’s days and times', async ({
  company,
  openApp,
}) => {
  const {installer} = await assignJobs(company, ['Fit units']);
  const page = await openApp(installer, {link: 'time'});
  await getButton(page, 'Add time').click();
  await page.getByRole('button', {name: /^Job or activity/}).click();
  await page.getByRole('radio', {name: /Fit units/}).click();
  await page.getByRole('button', {name: /^Start time/}).click();
  await pickTime(page, '00:00');
  await page.getByRole('button', {name: /^End time/}).click();
  await pickTime(page, '11:30');

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '12:00 – 11:30 AM')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Today'})).toBeVisible();
  const [{start}] = await listEntries(company);
  expect(Date.parse(start)).toBe(Date.parse(company.getInstant(0, '00:00')));
});

test('an offline correction wins over an admin’s, and the history keeps both', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const entry = await installer.api.create('/time-entries', {
    activity: 'workshop',
    start: company.getInstant(0, '08:00'),
    end: company.getInstant(0, '10:00'),
  });
  const page = await openApp(installer, {link: 'time'});
  await page.getByRole('button', {name: /Workshop/}).click();
  await goOffline(page);
  await company.admin.api.update(`/time-entries/${entry.id}`, {
    end: company.getInstant(0, '09:00'),
    editReason: 'Left early',
  });
  await getButton(page, 'Correct').click();
  await page.getByRole('button', {name: /^End time/}).click();
  await pickTime(page, '11:00');
  await page.getByLabel('Reason for the change').fill('Stayed to clean up');
  await getButton(page, 'Save').click();

  await goOnline(page);

  await expect(
    getVisibleText(page, 'After: Today, 8:00 – 11:00 AM'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Reason: Left early')).toBeVisible();
  expect((await listEntries(company))[0].flags).toContain(
    'changed_after_review',
  );
});
