const {LONG_PRESS_MS} = require('../dev/browser/drag');
const {createTouchPointer} = require('../dev/browser/touch');
const {test, expect, findButton, getButton} = require('./support');
const {assignAsPlanned, createWorkOrder} = require('./support/jobs');
const {listAssignments} = require('./support/schedule');

const TOUCH_SCREEN = {hasTouch: true, isMobile: true};

/** Swipes by each of `distances` in turn, from the middle of the week strip. */
async function swipeWeekStrip(page, distances) {
  const pointer = await createTouchPointer(page);
  await pointer.pressCenter(page.getByRole('radio').nth(3));
  for (const distance of distances) {
    await pointer.moveBy({x: distance});
  }
  await pointer.release();
}

async function openWeekBeforeJob({company, openApp}) {
  const workOrder = await createWorkOrder(company, 'Fit units');
  await assignAsPlanned(company, workOrder, await company.addEmployee());
  const link = `calendar?date=${company.getDate(-7)}`;
  const page = await openApp(company.admin, {...TOUCH_SCREEN, link});
  await expect(getButton(page, 'Today')).toBeVisible();
  return page;
}

test('a swipe to the left shows the next week', async ({company, openApp}) => {
  const page = await openWeekBeforeJob({company, openApp});

  await swipeWeekStrip(page, [-120]);

  await expect(findButton(page, /^Fit units, Marco/)).toBeVisible();
});

test('a swipe that returns to its start keeps the week', async ({
  company,
  openApp,
}) => {
  const page = await openWeekBeforeJob({company, openApp});

  await swipeWeekStrip(page, [-120, 115]);
  await swipeWeekStrip(page, [-120]);

  await expect(findButton(page, /^Fit units, Marco/)).toBeVisible();
});

test('a drag held at the edge scrolls to a person many screens away', async ({
  company,
  openApp,
}) => {
  const first = await company.addEmployee({name: 'Ana Ruiz'});
  for (let index = 10; index < 35; index += 1) {
    await company.addEmployee({name: `Fitter${index} Doe`});
  }
  const last = await company.addEmployee({name: 'Zoe Ward'});
  await assignAsPlanned(
    company,
    await createWorkOrder(company, 'Fit units'),
    first,
  );
  const page = await openApp(company.admin, TOUCH_SCREEN);
  const block = findButton(page, /^Fit units, Ana/);
  await block.scrollIntoViewIfNeeded();
  const pointer = await createTouchPointer(page);

  await pointer.pressCenter(block);
  await page.waitForTimeout(LONG_PRESS_MS);
  await pointer.moveBy({x: 270});
  await expect(page.getByText(/^Zoe Ward · /)).toBeVisible({timeout: 30_000});
  await pointer.release();

  await expect
    .poll(() => listAssignments(company))
    .toMatchObject([{employeeId: last.id}]);
});
