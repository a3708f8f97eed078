const {setTimeout: sleep} = require('node:timers/promises');
const {expect} = require('@playwright/test');
const {isStalled} = require('./network');

const IDLE_TIMEOUT_MS = 20000;
// Longer than the app's transitions and its search debounce.
const IDLE_DURATION_MS = 500;

/** Returns a function that waits until the page has no request under way. */
function trackRequests(page) {
  const openRequests = new Set();
  let requestCount = 0;
  page.on('request', request => {
    openRequests.add(request);
    requestCount += 1;
  });
  page.on('response', response => openRequests.delete(response.request()));
  page.on('requestfailed', request => openRequests.delete(request));
  page.on('domcontentloaded', () => openRequests.clear());

  async function isIdle() {
    const initialRequestCount = requestCount;
    const hasNoOpenRequest = [...openRequests].every(isStalled);
    await sleep(hasNoOpenRequest ? IDLE_DURATION_MS : 0);
    return hasNoOpenRequest && requestCount === initialRequestCount;
  }

  return async () => {
    await page.locator('#splash-screen').waitFor({state: 'detached'});
    await expect
      .poll(isIdle, {
        message: 'the page keeps sending requests',
        timeout: IDLE_TIMEOUT_MS,
        intervals: [50],
      })
      .toBe(true);
  };
}

module.exports = {trackRequests};
