const moment = require('moment-timezone');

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

/** Imitates the system's text size, which react-native-web does not follow. Returns the function that undoes it. */
async function scaleText(page, textScale) {
  const restoreHandle = await page.evaluateHandle(scale => {
    const elements = document.querySelectorAll(
      '#root :is([dir="auto"], [dir="auto"] span, input, textarea)',
    );
    // Read every size first: scaling a parent changes what its children inherit.
    const sizes = [...elements].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight, cssText: element.style.cssText};
    });
    for (const {element, fontSize, lineHeight} of sizes) {
      const maxScale = window.findReactProp(element, 'maxFontSizeMultiplier');
      const factor = Math.min(scale, maxScale ?? Infinity);
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
    return () =>
      sizes.forEach(({element, cssText}) => (element.style.cssText = cssText));
  }, textScale);
  return () => restoreHandle.evaluate(restore => restore());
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

module.exports = {createDisplay, scaleText};
