const {signIn} = require('../api/signIn');
const {createAppPage} = require('../browser/appPage');
const {trackRequests} = require('../browser/trackRequests');
const {ACCOUNTS} = require('../seed/company');
const {inspectPage} = require('./inspectPage');
const {collectNames} = require('./longNames');
const {createDisplay} = require('./phoneEmulation');

const STEP_TIMEOUT_MS = 20000;

async function playScene(context, variant) {
  const {page, scene, waitUntilIdle} = context;
  await scene.beforeOpen?.(context);
  await variant.beforeOpen?.(context);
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
}

async function captureVariants(context, display, shots) {
  await display.setVariant(shots[0].variant);
  await playScene(context, shots[0].variant);
  for (const {variant, filePath} of shots) {
    await display.setVariant(variant);
    const undoVariant = await variant.apply?.(context);
    await context.waitUntilIdle();
    await display.saveScreenshot(variant, filePath);
    for (const fault of await inspectPage(context.page)) {
      context.onProblem(fault);
    }
    await undoVariant?.();
  }
}

/** Saves `shots`, which share a scene and a page load, and returns what went wrong. */
async function capturePage(browser, shots, sceneContext) {
  const [{scene, variant, filePath}] = shots;
  const {stack, timeZone} = sceneContext;
  const login = variant.login ?? scene.login;
  // Each page has its own session, since a scene may sign out.
  const session = login && (await signIn(stack, ACCOUNTS[login].email));
  const problems = [];
  const onProblem = problem => problems.push(problem);
  const page = await createAppPage(browser, {
    previewUrl: stack.previewUrl,
    session,
    deviceScaleFactor: 2,
    onProblem,
    ...scene.options,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const display = await createDisplay(page, timeZone);
  const context = {
    ...sceneContext,
    page,
    scene,
    onProblem,
    api: session?.api,
    names: collectNames(page),
    waitUntilIdle: trackRequests(page),
  };
  try {
    await captureVariants(context, display, shots);
  } catch (error) {
    onProblem(error.message);
    await display.saveScreenshot(variant, filePath);
  }
  await page.context().close();
  return problems;
}

module.exports = {capturePage};
