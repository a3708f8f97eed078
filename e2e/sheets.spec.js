const {createTouchPointer} = require('../dev/browser/touch');
const {test, expect, getButton} = require('./support');

/** Drags down from the sheet's title. */
async function dragSheetDown(sheet, {distance, durationMs}) {
  const title = sheet.getByRole('heading');
  // Waits for the opening animation to end.
  await title.tap({trial: true});
  const pointer = await createTouchPointer(sheet.page());
  await pointer.pressCenter(title);
  await pointer.moveBy({y: distance, durationMs});
  await pointer.release();
}

async function openTimerSheet({company, openApp}) {
  const installer = await company.addEmployee();
  const page = await openApp(installer, {link: 'time', hasTouch: true});
  await getButton(page, 'Start a timer').tap();
  return page.getByRole('dialog');
}

test('a long drag closes a sheet', async ({company, openApp}) => {
  const sheet = await openTimerSheet({company, openApp});

  await dragSheetDown(sheet, {distance: 200});

  await expect(sheet).toBeHidden();
});

test('a short flick closes a sheet', async ({company, openApp}) => {
  const sheet = await openTimerSheet({company, openApp});

  await dragSheetDown(sheet, {distance: 72, durationMs: 50});

  await expect(sheet).toBeHidden();
});

test('a sheet returns after a short, slow drag', async ({company, openApp}) => {
  const sheet = await openTimerSheet({company, openApp});

  await dragSheetDown(sheet, {distance: 60});

  await expect(sheet).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
});

test('a drag asks before it discards a form', async ({company, openApp}) => {
  const installer = await company.addEmployee();
  const entry = await installer.api.create('/time-entries', {
    activity: 'travel',
    start: company.getInstant(0, '08:00'),
    end: company.getInstant(0, '09:00'),
  });
  const page = await openApp(installer, {
    link: `time/entries/${entry.id}`,
    hasTouch: true,
  });
  await getButton(page, 'Delete').tap();
  await page.getByLabel('Reason').fill('Added twice');

  await dragSheetDown(page.getByRole('dialog'), {distance: 150});
  await getButton(page, 'Keep editing').tap();

  await expect(page.getByLabel('Reason')).toHaveValue('Added twice');
});
