const {test, expect, getButton} = require('./support');

const TOUCH_STEP_COUNT = 6;

/** Drags a finger down from the sheet's title, pausing `stepMs` between its moves. */
async function dragSheetDown(sheet, {distance, stepMs = 80}) {
  const page = sheet.page();
  const title = sheet.getByRole('heading');
  // Waits for the opening animation to end.
  await title.tap({trial: true});
  const {x, y} = await title.boundingBox();
  const session = await page.context().newCDPSession(page);
  const startedAt = Date.now();
  const sendTouch = (type, step) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (startedAt + step * stepMs) / 1000,
      touchPoints:
        type === 'touchEnd'
          ? []
          : [{x: x + 10, y: y + 10 + (distance * step) / TOUCH_STEP_COUNT}],
    });

  await sendTouch('touchStart', 0);
  for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
    await sendTouch('touchMove', step);
  }
  await sendTouch('touchEnd', TOUCH_STEP_COUNT);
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

  await dragSheetDown(sheet, {distance: 72, stepMs: 8});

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
