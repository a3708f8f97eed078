const STEP_COUNT = 10;

/** Returns one finger on a page that was opened with `hasTouch`. Playwright itself can only tap. */
async function createFinger(page) {
  const session = await page.context().newCDPSession(page);
  const sendEvent = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  let position;

  return {
    async press(locator) {
      const {x, y, width, height} = await locator.boundingBox();
      position = {x: x + width / 2, y: y + height / 2};
      await sendEvent('touchStart', [position]);
    },
    async moveSideways(distance) {
      for (let step = 0; step < STEP_COUNT; step += 1) {
        position.x += distance / STEP_COUNT;
        await sendEvent('touchMove', [position]);
      }
    },
    release: () => sendEvent('touchEnd', []),
  };
}

module.exports = {createFinger};
