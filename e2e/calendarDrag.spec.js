const {holdOver} = require('../dev/browser/drag');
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

  await holdOver(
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

test('a drag held at the edge scrolls to a person out of view', async ({
  company,
  openApp,
}) => {
  const crew = [];
  for (const name of [
    'Ana Ruiz',
    'Ben Cole',
    'Cy Park',
    'Dee Shah',
    'Eli Ward',
  ]) {
    crew.push(await company.addEmployee({name}));
  }
  await assignAsPlanned(
    company,
    await createWorkOrder(company, 'Fit units'),
    crew[0],
  );
  const page = await openApp(company.admin);
  const block = findButton(page, /^Fit units, Ana/);

  await holdOver(block, findButton(page, /^Ben Cole, /), {isHorizontal: true});
  const {y, height} = await block.boundingBox();
  await page.mouse.move(page.viewportSize().width - 10, y + height / 2);
  await expect(page.getByText('Eli · 2:00 – 5:00 PM')).toBeVisible();
  await expect(findButton(page, /^Eli Ward, /)).toBeInViewport();
  await page.mouse.up();

  await expect
    .poll(() => listAssignments(company))
    .toMatchObject([{employeeId: crew[4].id}]);
});

test('a work order dragged from the tray opens the sheet on that person and day', async ({
  company,
  openApp,
}) => {
  const marco = await company.addEmployee();
  await createWorkOrder(company, 'Fit units');
  const page = await openApp(company.admin, {viewport: VIEWPORTS.tablet});

  await holdOver(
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
