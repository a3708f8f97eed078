const {
  test,
  expect,
  findButton,
  getButton,
  getVisibleText,
  openTab,
} = require('./support');
const {buildLine, createQuote, submitSheet} = require('./support/sales');
const {assignAsPlanned, createWorkOrder} = require('./support/jobs');

/** Opens Needs attention from the Calendar's count of one, and then that row. */
async function openOnlyAlert(openApp, employee, rowName) {
  const page = await openApp(employee);
  await getButton(page, 'Needs attention, 1').click();
  await findButton(page, rowName).click();
  return page;
}

async function expectNoAlertsAfterBack(page) {
  await getButton(page, 'Back').click();
  await expect(
    getVisibleText(page, 'Nothing needs you right now'),
  ).toBeVisible();
}

test('an unscheduled work order goes once it is assigned', async ({
  company,
  openApp,
}) => {
  await company.addEmployee();
  await createWorkOrder(company, 'Fit units');
  const page = await openOnlyAlert(openApp, company.admin, /^Fit units/);

  await getButton(page, 'Schedule').click();
  await page.getByRole('checkbox', {name: 'Marco Ortiz'}).click();
  await getButton(page, 'Assign').click();

  await expectNoAlertsAfterBack(page);
});

test('a job that has not started goes once it is cancelled', async ({
  company,
  openApp,
}) => {
  const workOrder = await createWorkOrder(company, 'Fit units', {
    from: '09:00',
  });
  await assignAsPlanned(company, workOrder, await company.addEmployee());
  const page = await openOnlyAlert(openApp, company.admin, /^Marco Ortiz/);

  await findButton(page, /^Fit units, Marco/).click();
  await getButton(page, 'Cancel assignment').click();
  await findButton(page.getByRole('alertdialog'), /^Cancel /).click();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Due soon, with no crew')).toBeVisible();
  await expect(getVisibleText(page, 'Not started')).toHaveCount(0);
});

test('flagged time goes once it is approved', async ({company, openApp}) => {
  const {api} = await company.addEmployee();
  const {id} = await api.create('/time-entries', {
    activity: 'travel',
    start: company.getInstant(0, '08:00'),
    end: company.getInstant(0, '14:00'),
    isOffline: true,
  });
  const page = await openOnlyAlert(openApp, company.admin, /1 entry flagged/);

  await findButton(page, /^Travel/).click();
  await getButton(page, 'Approve').click();

  await expectNoAlertsAfterBack(page);
  expect(await api.get(`/time-entries/${id}`)).toMatchObject({
    status: 'approved',
  });
});

test('a reopened pay period goes once it is closed again', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin, {
    link: `pay-periods/${company.getDate(-7)}`,
  });
  const closePeriod = async () => {
    await getButton(page, 'Close pay period').click();
    await getButton(page, 'Close period').click();
    await expect(getVisibleText(page, 'Closed period')).toBeVisible();
  };
  await closePeriod();
  await getButton(page, 'Reopen').click();
  await submitSheet(page, {Reason: 'Closed too early'}, 'Reopen period');
  await getButton(page, 'Back').click();
  await openTab(page, 'Calendar');
  await getButton(page, 'Needs attention, 1').click();

  await findButton(page, /Close it again/).click();
  await closePeriod();

  await expectNoAlertsAfterBack(page);
});

test('an accepted quote goes once it is converted', async ({
  company,
  openApp,
}) => {
  const {id} = await createQuote(company, [buildLine()]);
  await company.admin.api.post(`/quotes/${id}/mark-sent`);
  await company.admin.api.post(`/quotes/${id}/accept`);
  const page = await openOnlyAlert(openApp, company.admin, /Quote Q-0001/);

  await getButton(page, 'Convert to project').click();
  await submitSheet(page, {'Project name': 'Shower room'}, 'Create project');
  await expect(getVisibleText(page, 'No plan yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open project')).toBeVisible();

  await expectNoAlertsAfterBack(page);
});
