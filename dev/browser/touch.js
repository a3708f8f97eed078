const STEP_COUNT = 10;

/** Returns one touch pointer on a page that was opened with `hasTouch`. Playwright itself can only tap. */
async function createTouchPointer(page) {
  const session = await page.context().newCDPSession(page);
  let position;
  // The events carry their own times, so that their velocity does not depend on the machine's load.
  let timeMs;
  const sendEvent = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: timeMs / 1000,
    });

  return {
    async pressCenter(locator) {
      const {x, y, width, height} = await locator.boundingBox();
      position = {x: x + width / 2, y: y + height / 2};
      timeMs = Date.now();
      await sendEvent('touchStart', [position]);
    },
    async moveBy({x = 0, y = 0, durationMs = 500}) {
      for (let step = 0; step < STEP_COUNT; step += 1) {
        position.x += x / STEP_COUNT;
        position.y += y / STEP_COUNT;
        timeMs += durationMs / STEP_COUNT;
        await sendEvent('touchMove', [position]);
      }
    },
    release: () => sendEvent('touchEnd', []),
  };
}

module.exports = {createTouchPointer};
