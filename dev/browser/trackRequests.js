const {setTimeout: sleep} = require('node:timers/promises');
const {expect} = require('@playwright/test');
const {isStalled} = require('./network');

const IDLE_TIMEOUT_MS = 20000;
// Longer than the app's transitions and its search debounce.
const IDLE_DURATION_MS = 500;

/** Returns a function that waits until the page has no request under way. */
function trackRequests(page) {
  const openRequests = new Set();
  const sentRequests = [];
  page.on('request', request => {
    openRequests.add(request);
    sentRequests.push(request);
  });
  page.on('response', response => openRequests.delete(response.request()));
  page.on('requestfailed', request => openRequests.delete(request));
  page.on('domcontentloaded', () => openRequests.clear());

  /** Returns the open requests or, with none, those sent during the next IDLE_DURATION_MS. */
  async function listActiveRequests() {
    const requests = [...openRequests].filter(request => !isStalled(request));
    if (requests.length > 0) {
      return requests;
    }
    const sentCount = sentRequests.length;
    await sleep(IDLE_DURATION_MS);
    return sentRequests.slice(sentCount);
  }

  const listActiveUrls = async () =>
    (await listActiveRequests()).map(request => request.url());

  return async () => {
    await page.locator('#splash-screen').waitFor({state: 'detached'});
    await expect
      .poll(listActiveUrls, {
        message: 'the page keeps sending requests',
        timeout: IDLE_TIMEOUT_MS,
        intervals: [50],
      })
      .toEqual([]);
  };
}

module.exports = {trackRequests};
