const fs = require('node:fs');
const moment = require('moment-timezone');
const {
  test,
  expect,
  getButton,
  getVisibleText,
  goOffline,
  goOnline,
} = require('./support');
const {PHOTO_PATH, createJob, postPhotoUpdate} = require('./support/siteVisit');

const sortByStart = entries =>
  entries.toSorted((first, second) => first.start.localeCompare(second.start));

test('a whole day offline arrives once, with the device’s times', async ({
  company,
  openApp,
}) => {
  const {api} = company.admin;
  const {installer, jobLink} = await createJob(company, -1);
  const toInstant = time => moment.utc(company.getInstant(-1, time)).format();
  const page = await openApp(installer, {
    link: jobLink,
    clockTime: toInstant('07:55'),
  });
  const setTime = time => page.clock.setFixedTime(toInstant(time));
  await expect(getButton(page, 'Start')).toBeVisible();
  await goOffline(page);

  for (const [time, action, nextAction] of [
    ['08:00', 'Start', 'Pause'],
    ['12:00', 'Pause', 'Resume'],
    ['12:30', 'Resume', 'Pause'],
  ]) {
    await setTime(time);
    await getButton(page, action).click();
    await expect(getButton(page, nextAction)).toBeVisible();
  }
  await setTime('15:45');
  await postPhotoUpdate(page, 'Units in');
  await setTime('16:00');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish for now').click();
  await expect(getButton(page, 'Start')).toBeVisible();

  await page.clock.setSystemTime(new Date());
  await page.goto(`/${jobLink}`);
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
  await goOnline(page);
  await expect(getButton(page, /^Actions for/)).toBeVisible();

  const toEntry = (start, end) => ({
    start: toInstant(start),
    end: toInstant(end),
    flags: [],
  });
  const range = {from: company.getDate(-1), to: company.getDate(0)};
  await expect
    .poll(async () =>
      sortByStart((await api.get('/time-entries', range)).items),
    )
    .toMatchObject([toEntry('08:00', '12:00'), toEntry('12:30', '16:00')]);
  const updates = (await api.get('/updates')).items;
  expect(updates).toMatchObject([
    {
      text: 'Units in',
      createdAt: toInstant('15:45'),
      photoUrls: [expect.any(String)],
    },
  ]);
  expect(await api.get(updates[0].photoUrls[0])).toEqual(
    fs.readFileSync(PHOTO_PATH),
  );
});
