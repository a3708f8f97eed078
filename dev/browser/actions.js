const moment = require('moment-timezone');

const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

/** Like `getButton`, for a part of the name. */
const findButton = (scope, name) => scope.getByRole('button', {name});

/** Like `getByText`, without the screens that navigation keeps hidden. */
const getVisibleText = (scope, text, options) =>
  scope.getByText(text, options).filter({visible: true});

/** The banner that stands in for a system notification. */
const getSystemBanner = page => page.locator('.system-banner');

/** Chooses `date` (YYYY-MM-DD) in the open date picker, and confirms it. */
async function pickDate(page, date) {
  const picker = page.getByTestId('date-time-picker');
  const day = moment.utc(date);
  const shownMonth = await picker.locator('time').getAttribute('datetime');
  const monthCount = day
    .clone()
    .startOf('month')
    .diff(moment.utc(shownMonth), 'months');
  for (let index = 0; index < Math.abs(monthCount); index += 1) {
    const name = monthCount > 0 ? 'Next month' : 'Previous month';
    await getButton(picker, name).click();
  }
  await getButton(picker, day.format('MMMM D, YYYY')).click();
  await confirmPicker(page);
}

/** Chooses `time` (HH:mm, 24-hour) in the open time picker, and confirms it. */
async function pickTime(page, time) {
  const formatsByWheel = {'AM or PM': 'A', Hour: 'h', Minute: 'mm'};
  for (const [wheel, format] of Object.entries(formatsByWheel)) {
    const name = moment.utc(time, 'HH:mm').format(format);
    await page
      .getByRole('listbox', {name: wheel})
      .getByRole('option', {name, exact: true})
      .click();
  }
  await confirmPicker(page);
}

async function confirmPicker(page) {
  await getButton(page, 'Done').last().click();
  await page.getByTestId('date-time-picker').waitFor({state: 'detached'});
}

/** Clicks `locator`, and answers the file or photo picker with `files`. */
async function pickFiles(locator, files) {
  const [fileChooser] = await Promise.all([
    locator.page().waitForEvent('filechooser'),
    locator.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Clicks `locator`, and returns the file that the app then shares. */
async function getSharedFile(locator) {
  const [download] = await Promise.all([
    locator.page().waitForEvent('download'),
    locator.click(),
  ]);
  const chunks = await (await download.createReadStream()).toArray();
  return {name: download.suggestedFilename(), content: Buffer.concat(chunks)};
}

/** Presses a tab, in the tab bar or in the sidebar. */
function openTab(page, name) {
  return page.getByRole('tab', {name: new RegExp(`^${name}\\b`)}).click();
}

async function pressMenuItem(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

module.exports = {
  findButton,
  getButton,
  getSharedFile,
  getSystemBanner,
  getVisibleText,
  openTab,
  pickDate,
  pickFiles,
  pickTime,
  pressMenuItem,
};
