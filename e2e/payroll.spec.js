const {
  test,
  expect,
  getButton,
  getSharedFile,
  getVisibleText,
  openTab,
  pickTime,
  VIEWPORTS,
} = require('./support');

const findVisibleButton = (page, name) =>
  page.getByRole('button', {name}).filter({visible: true});

const getInstallerRow = page => findVisibleButton(page, /Marco Ortiz.*Worked/);

const getLastWeek = company => {
  const mondayOffset = company.getMondayOffset(-1);
  return {
    from: company.getDate(mondayOffset),
    to: company.getDate(mondayOffset + 6),
  };
};

/** Records workshop time on a day of last week, where Monday is `dayIndex` 0. */
function addEntry(company, employee, {dayIndex, start, end, ...fields}) {
  const dayOffset = company.getMondayOffset(-1) + dayIndex;
  return employee.api.create('/time-entries', {
    activity: 'workshop',
    start: company.getInstant(dayOffset, start),
    end: company.getInstant(dayOffset, end),
    ...fields,
  });
}

async function addInstallerWithTenHourDays(company) {
  const installer = await company.addEmployee();
  for (const dayIndex of [0, 1, 2, 3]) {
    await addEntry(company, installer, {
      dayIndex,
      start: '07:00',
      end: '17:00',
    });
  }
  return installer;
}

async function openLastWeek(openApp, employee) {
  const page = await openApp(employee);
  await openTab(page, 'Reports');
  await getButton(page, 'Previous pay period').click();
  return page;
}

/** Clicks `button`, and returns the shared CSV's rows by column name. */
async function exportRows(button) {
  const {content} = await getSharedFile(button);
  const [header, ...rows] = new TextDecoder()
    .decode(content)
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  return rows.map(row =>
    Object.fromEntries(header.map((name, index) => [name, row[index]])),
  );
}

async function closePeriod(page) {
  await getButton(page, 'Close pay period').click();
  await getButton(page, 'Close period').click();
  await expect(getVisibleText(page, 'Closed period')).toBeVisible();
}

test('acceptance check 8: four 10-hour days are 32 regular and 8 overtime hours', async ({
  company,
  openApp,
}) => {
  await addInstallerWithTenHourDays(company);

  const page = await openLastWeek(openApp, company.admin);

  await expect(getInstallerRow(page)).toContainText(
    /\$1,320\.00.*Worked40hRegular32hOvertime8h/,
  );
});

test('acceptance check 10: an admin’s correction needs a reason and shows as an admin edit', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  const entry = await addEntry(company, installer, {
    dayIndex: 0,
    start: '08:00',
    end: '12:00',
  });
  const getEntry = () => company.admin.api.get(`/time-entries/${entry.id}`);
  const page = await openLastWeek(openApp, company.admin);
  await getInstallerRow(page).click();
  await findVisibleButton(page, /Workshop/).click();
  await getButton(page, 'Edit').click();
  await findVisibleButton(page, /^End time/).click();
  await pickTime(page, '13:30');

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /Give a reason/)).toBeVisible();
  expect(await getEntry()).toMatchObject({end: entry.end, source: 'manual'});

  await page.getByLabel('Reason').fill('Stayed to clean up');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Admin edit')).toBeVisible();
  await expect(getVisibleText(page, '5h 30m worked')).toBeVisible();
  expect(await getEntry()).toMatchObject({source: 'admin_edit'});
});

test('an unpaid break splits an entry, and deleting a part leaves the other', async ({
  company,
  openApp,
}) => {
  const installer = await company.addEmployee();
  await addEntry(company, installer, {
    dayIndex: 0,
    start: '08:00',
    end: '16:00',
  });
  const page = await openLastWeek(openApp, company.admin);
  await getInstallerRow(page).click();
  await findVisibleButton(page, /Workshop/).click();

  await getButton(page, 'Unpaid break').click();
  await page.getByLabel('Reason').fill('Lunch');
  await getButton(page, 'Insert break').click();
  await expect(getVisibleText(page, '7h 30m worked')).toBeVisible();

  await expect(page.getByLabel('Reason')).toHaveCount(0);
  await getButton(page, 'Delete').click();
  await page.getByLabel('Reason').fill('Was not there');
  await getButton(page, 'Delete entry').click();
  await expect(getVisibleText(page, '3h 45m worked')).toBeVisible();
});

test('an admin stops a forgotten timer', async ({company, openApp}) => {
  const installer = await company.addEmployee();
  await installer.api.create('/time-entries/start', {
    activity: 'travel',
    occurredAt: company.getInstant(0, '07:00'),
  });
  const link = `reports/employees/${installer.id}`;
  const page = await openApp(company.admin, {link});

  await findVisibleButton(page, /Travel/).click();
  await getButton(page, 'Stop timer').click();
  await findVisibleButton(page, /^End time/).click();
  await pickTime(page, '09:00');
  await page.getByLabel('Reason').fill('Left at nine');
  await getButton(page, 'Stop timer').last().click();

  await expect(getVisibleText(page, '2h worked')).toBeVisible();
});

test('late time is paid once, as the difference of a second closing', async ({
  company,
  openApp,
}) => {
  const installer = await addInstallerWithTenHourDays(company);
  const page = await openLastWeek(openApp, company.admin);
  await findVisibleButton(page, /^40h unapproved/).click();
  await getButton(page, 'Approve 4 unflagged').click();
  await getButton(page, 'Approve').click();
  await closePeriod(page);
  expect(await exportRows(getButton(page, 'Export payroll'))).toContainEqual(
    expect.objectContaining({Employee: 'Marco Ortiz', 'Total pay': '1320.00'}),
  );

  await company.admin.api.update(`/employees/${installer.id}`, {
    hourlyRate: '50.00',
    rateEffectiveDate: getLastWeek(company).from,
  });
  await addEntry(company, installer, {
    dayIndex: 4,
    start: '07:00',
    end: '16:00',
    isOffline: true,
  });
  await expect(getVisibleText(page, /9h arrived after closing/)).toBeVisible();

  await getButton(page, 'Reopen').click();
  await page.getByLabel('Reason').fill('Marco’s phone synced late');
  await getButton(page, 'Reopen period').click();
  await expect(getVisibleText(page, 'Reopened period')).toBeVisible();
  await findVisibleButton(page, /1 flagged/).click();
  await findVisibleButton(page, /Arrived after closing/).click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Back').click();
  await closePeriod(page);

  expect(await exportRows(getButton(page, 'Export difference'))).toEqual([
    expect.objectContaining({
      'Regular hours': '8.0000',
      'Overtime hours': '1.0000',
      'Hourly rate': '30.00',
      'Total pay': '285.00',
    }),
  ]);
});

test('an office user sees and exports hours, but no pay', async ({
  company,
  openApp,
}) => {
  await addInstallerWithTenHourDays(company);
  const office = await company.addEmployee({name: 'Nora Feld', role: 'office'});
  const page = await openLastWeek(openApp, office);
  await expect(getInstallerRow(page)).toContainText('Worked40h');
  await expect(getVisibleText(page, /\$/)).toHaveCount(0);

  await getButton(page, 'Export').click();
  const rows = await exportRows(getButton(page, 'Report'));

  expect(rows[1]).toMatchObject({'Worked hours': '40.0000'});
  expect(Object.keys(rows[1]).join()).not.toMatch(/pay|rate/i);
});

test('on a tablet, the open employee follows the report’s dates', async ({
  company,
  openApp,
}) => {
  await addInstallerWithTenHourDays(company);
  const page = await openApp(company.admin, {
    link: 'reports',
    viewport: VIEWPORTS.tablet,
  });
  await findVisibleButton(page, /Marco Ortiz/).click();
  await expect(getVisibleText(page, 'No time on these dates')).toBeVisible();

  await getButton(page, 'Previous pay period').first().click();

  await expect(getVisibleText(page, '32h × $30.00')).toBeVisible();
});
