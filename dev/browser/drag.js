// Longer than the press that lifts a calendar block.
const LONG_PRESS_MS = 600;
const STEP_COUNT = 8;

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Long-presses `source` and holds it over `target`; `page.mouse.up()` drops it. */
async function dragOverTarget(source, target, {isHorizontal = false} = {}) {
  const page = source.page();
  await source.hover();
  const [from, to] = await Promise.all([source, target].map(getCenter));
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(to.x, isHorizontal ? from.y : to.y, {
    steps: STEP_COUNT,
  });
}

module.exports = {LONG_PRESS_MS, dragOverTarget};
