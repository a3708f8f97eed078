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
const {createJob} = require('./support/jobs');
const {PHOTO_PATH, postPhotoUpdate} = require('./support/siteVisit');

const MINUTE_FORMAT = 'YYYY-MM-DD HH:mm';

async function advanceClockTo(page, instant) {
  const deviceTime = await page.evaluate(() => Date.now());
  await page.clock.fastForward(moment(instant).diff(deviceTime));
}

/** Records yesterday's work with no signal. The clock keeps running between the steps. */
async function workOffline(page, company) {
  const advanceToTime = time =>
    advanceClockTo(page, company.getInstant(-1, time));
  await expect(getButton(page, 'Start')).toBeVisible();
  await goOffline(page);
  for (const [time, action, nextAction] of [
    ['08:00', 'Start', 'Pause'],
    ['12:00', 'Pause', 'Resume'],
    ['12:30', 'Resume', 'Pause'],
  ]) {
    await advanceToTime(time);
    await getButton(page, action).click();
    await expect(getButton(page, nextAction)).toBeVisible();
  }
  await advanceToTime('15:45');
  await postPhotoUpdate(page, 'Units in');
  await advanceToTime('16:00');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish for now').click();
  await expect(getVisibleText(page, 'Time saved')).toBeVisible();
}

test('a whole day offline arrives once, with the device’s times', async ({
  company,
  openApp,
}) => {
  const {api} = company.admin;
  const yesterday = company.getDate(-1);
  const formatMinute = instant =>
    moment.tz(instant, company.timeZone).format(MINUTE_FORMAT);
  const listEntries = async () => {
    const {items} = await api.get('/time-entries', {
      from: yesterday,
      to: company.getDate(0),
    });
    return items
      .map(({start, end, flags}) => [
        formatMinute(start),
        formatMinute(end),
        ...flags,
      ])
      .sort();
  };
  const {installer, jobLink} = await createJob(company, -1);
  const page = await openApp(installer, {
    link: jobLink,
    clockTime: company.getInstant(-1, '07:50'),
  });
  await workOffline(page, company);

  await advanceClockTo(page, Date.now());
  await page.goto(`/${jobLink}`);
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
  await goOnline(page);

  await expect(getButton(page, /^Actions for/)).toBeVisible();
  await expect.poll(listEntries).toEqual([
    [`${yesterday} 08:00`, `${yesterday} 12:00`],
    [`${yesterday} 12:30`, `${yesterday} 16:00`],
  ]);
  const {items: updates} = await api.get('/updates');
  expect(updates).toMatchObject([
    {text: 'Units in', photoUrls: [expect.any(String)]},
  ]);
  expect(formatMinute(updates[0].createdAt)).toBe(`${yesterday} 15:45`);
  expect(await api.get(updates[0].photoUrls[0])).toEqual(
    fs.readFileSync(PHOTO_PATH),
  );
});
