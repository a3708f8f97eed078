const {dragOverTarget} = require('../dev/browser/drag');
const {test, expect, VIEWPORTS, findButton, getButton} = require('./support');
const {assignAsPlanned, createWorkOrder} = require('./support/jobs');
const {listAssignments, listNoticeTexts} = require('./support/schedule');

test('a drag to another person sends both notices', async ({
  company,
  openApp,
}) => {
  const marco = await company.addEmployee();
  const jess = await company.addEmployee({name: 'Jess Tran'});
  const workOrder = await createWorkOrder(company, 'Fit units');
  await assignAsPlanned(company, workOrder, marco);
  const page = await openApp(company.admin);

  await dragOverTarget(
    findButton(page, /^Fit units, Marco/),
    findButton(page, /^Jess Tran, /),
    {isHorizontal: true},
  );
  await page.mouse.up();

  await expect(
    findButton(page, /^Fit units, Jess Tran, .*2:00 – 5:00 PM/),
  ).toBeVisible();
  await expect
    .poll(() => listNoticeTexts(jess))
    .toEqual([expect.stringMatching(/^New job: Fit units/)]);
  expect((await listNoticeTexts(marco))[0]).toMatch(
    /^Job cancelled: Fit units/,
  );
});

test('a work order dragged from the tray opens the sheet on that person and day', async ({
  company,
  openApp,
}) => {
  const marco = await company.addEmployee();
  await createWorkOrder(company, 'Fit units');
  const page = await openApp(company.admin, {viewport: VIEWPORTS.tablet});

  await dragOverTarget(
    findButton(page, /^Schedule Fit units/),
    findButton(page, /^Assign Marco Ortiz on Wed/),
  );
  await page.mouse.up();
  await expect(page.getByRole('checkbox', {name: 'Marco Ortiz'})).toBeChecked();
  await getButton(page, 'Assign').click();

  const start = company.getInstant(company.getMondayOffset() + 2, '14:00');
  await expect
    .poll(() => listAssignments(company))
    .toMatchObject([{employeeId: marco.id, start}]);
});
