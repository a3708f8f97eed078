const moment = require('moment-timezone');
const {FONT_SCALE_KEY} = require('../preview/storageKeys.json');

const LARGE_FONT_SCALE = 2;

/** Runs in the page. Native-only props never reach the DOM, so they are read from React's fibers. */
function defineFindReactProp() {
  window.findReactProp = (element, propName) => {
    const key = Object.keys(element).find(name => name.includes('reactFiber'));
    let fiber = element[key];
    while (fiber && !fiber.memoizedProps?.[propName]) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[propName];
  };
}

/** Makes the app lay itself out for large text. Call it before the page loads. */
const reportLargeText = ({page}) =>
  page.addInitScript(
    ([key, scale]) => localStorage.setItem(key, scale),
    [FONT_SCALE_KEY, LARGE_FONT_SCALE],
  );

/** Enlarges the text on the page as a phone does, which react-native-web does not. */
function enlargeText({page}) {
  return page.evaluate(scale => {
    const elements = document.querySelectorAll(
      '#root :is([dir="auto"], [dir="auto"] span, input, textarea)',
    );
    // Read every size first: scaling a parent changes what its children inherit.
    const sizes = [...elements].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight};
    });
    for (const {element, fontSize, lineHeight} of sizes) {
      const maxScale = window.findReactProp(element, 'maxFontSizeMultiplier');
      const factor = Math.min(scale, maxScale ?? Infinity);
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, LARGE_FONT_SCALE);
}

const STATUS_ICONS = `<svg width="58" height="13" fill="currentColor">
  <path d="M0 9h3v4H0zM5 6h3v7H5zM10 3h3v10h-3zM15 0h3v13h-3z"/>
  <rect x="29.5" y=".5" width="25" height="12" rx="3.5" fill="none" stroke="currentColor"/>
  <rect x="31.5" y="2.5" width="18" height="8" rx="2"/><path d="M56 4.5h1.5v4H56z"/>
</svg>`;

/** Draws a phone's status bar, so that content under it shows as a fault. */
function drawStatusBar(page, {height, timeZone}) {
  const html = `<div id="status-bar" style="position: fixed; inset: 0 0 auto; z-index: 9999; pointer-events: none;
    height: ${height}px; padding: 0 28px; display: flex; align-items: center;
    justify-content: space-between; color: #fff; font: 15px Poppins-SemiBold">
    ${moment.tz(timeZone).format('h:mm')}${STATUS_ICONS}</div>`;
  return page.evaluate(markup => {
    document.getElementById('status-bar')?.remove();
    document.body.insertAdjacentHTML('beforeend', markup);
  }, html);
}

/** Returns the functions that show `page` on a variant's device, and that capture it. */
async function createDisplay(page, timeZone) {
  await page.addInitScript(defineFindReactProp);
  const session = await page.context().newCDPSession(page);
  return {
    async setVariant({viewport, insets, colorScheme = 'light'}) {
      await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
      await page.setViewportSize(viewport);
      await page.emulateMedia({colorScheme});
    },
    async saveScreenshot({insets}, filePath) {
      await drawStatusBar(page, {height: insets.top, timeZone});
      await page.screenshot({path: filePath, scale: 'css'});
    },
  };
}

module.exports = {createDisplay, enlargeText, reportLargeText};
