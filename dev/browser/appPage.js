const {PERMISSION_KEY_PREFIX} = require('../preview/storageKeys.json');
const {getStoredSession} = require('./storedSession');

const VIEWPORTS = {
  phone: {width: 390, height: 844},
  smallPhone: {width: 360, height: 740},
  tablet: {width: 1180, height: 820},
};
// No test company is in this zone, so a date read in the device's zone shows.
const DEVICE_TIME_ZONE = 'Asia/Kolkata';
// Chromium itself logs every failed request, the expected ones too.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

async function getLocalStorage(session, permissions) {
  const entries = Object.entries(permissions).map(([name, value]) => ({
    name: PERMISSION_KEY_PREFIX + name,
    value,
  }));
  return session ? [...entries, ...(await getStoredSession(session))] : entries;
}

/** Reports each console error, console warning and uncaught exception. */
function watchConsole(page, onProblem) {
  page.on('pageerror', error => onProblem(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      onProblem(message.text());
    }
  });
}

/**
 * Creates one phone: a blank page in a browser context of its own, signed in if
 * there is a `session`. Other options go to Playwright's `newContext`.
 */
async function createAppPage(
  browser,
  {previewUrl, session, permissions = {}, clockTime, onProblem, ...options},
) {
  const localStorage = await getLocalStorage(session, permissions);
  const context = await browser.newContext({
    baseURL: previewUrl,
    locale: 'en-US',
    timezoneId: DEVICE_TIME_ZONE,
    viewport: VIEWPORTS.phone,
    storageState: {cookies: [], origins: [{origin: previewUrl, localStorage}]},
    permissions: options.geolocation ? ['geolocation'] : [],
    ...options,
  });
  if (clockTime) {
    await context.clock.install({time: clockTime});
  }
  const page = await context.newPage();
  watchConsole(page, onProblem);
  return page;
}

module.exports = {VIEWPORTS, createAppPage};
