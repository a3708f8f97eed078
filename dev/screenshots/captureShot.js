const {createAppPage} = require('../browser/appPage');
const {trackRequests} = require('../browser/trackRequests');
const {
  drawStatusBar,
  scaleText,
  setSafeAreaInsets,
} = require('./phoneEmulation');

const STEP_TIMEOUT_MS = 20000;

async function playScene(page, {scene, variant}, sceneContext) {
  const waitUntilIdle = trackRequests(page);
  const context = {...sceneContext, page, waitUntilIdle};
  await setSafeAreaInsets(page, variant.insets);
  await scene.beforeOpen?.(context);
  const {link = ''} = scene;
  await page.goto(`/${typeof link === 'string' ? link : await link(context)}`);
  if (!scene.showsSystemBanner) {
    await page.addStyleTag({content: '.system-banner {display: none}'});
  }
  await waitUntilIdle();
  if (scene.steps) {
    await scene.steps(context);
    await waitUntilIdle();
  }
  if (variant.textScale) {
    await scaleText(page, variant.textScale);
    await waitUntilIdle();
  }
}

/** Saves one shot, a failed one too, and returns what went wrong in it. */
async function captureShot(browser, shot, {session, ...sceneContext}) {
  const {scene, variant, filePath} = shot;
  const problems = [];
  const page = await createAppPage(browser, {
    previewUrl: sceneContext.stack.previewUrl,
    session,
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 2,
    onProblem: problem => problems.push(problem),
    ...scene.options,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    await playScene(page, shot, sceneContext);
  } catch (error) {
    problems.push(error.message);
  }
  const {timeZone} = sceneContext;
  await drawStatusBar(page, {height: variant.insets.top, timeZone});
  await page.screenshot({path: filePath});
  await page.context().close();
  return problems;
}

module.exports = {captureShot};
