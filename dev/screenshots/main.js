const {parseArgs} = require('node:util');
const {chromium} = require('@playwright/test');
const {createLocalTime} = require('../api/localTime');
const {signIn} = require('../api/signIn');
const {getLaunchOptions} = require('../browser/launchOptions');
const {ACCOUNTS} = require('../seed/company');
const {seedDatabase} = require('../seed/seedDatabase');
const {exitOnSignal, exitWithError} = require('../stack/exit');
const {attachToDevStack, startTemporaryStack} = require('../stack/stack');
const {captureShot} = require('./captureShot');
const {writeContactSheets} = require('./contactSheets');
const {selectShots} = require('./selectShots');

const OPTIONS = {
  feature: {type: 'string'},
  scene: {type: 'string'},
  variant: {type: 'string'},
  running: {type: 'boolean'},
};

async function startSeededStack() {
  const temporaryStack = await startTemporaryStack('scenes');
  await seedDatabase(temporaryStack.stack, {isMidMorning: true});
  return temporaryStack;
}

/** Captures and reports the shots, and returns how many of them failed. */
async function captureShots(browser, stack, shots) {
  const {api: adminApi} = await signIn(stack, ACCOUNTS.admin.email);
  const {timeZone} = await adminApi.get('/company');
  let failureCount = 0;
  for (const shot of shots) {
    const {feature, login} = shot.scene;
    // Each shot has its own session, since a scene may sign out.
    const session = login && (await signIn(stack, ACCOUNTS[login].email));
    const problems = await captureShot(browser, shot, {
      stack,
      adminApi,
      session,
      api: session?.api,
      ...createLocalTime(timeZone),
    });
    const hasFailed = problems.length > 0;
    console.log(`${hasFailed ? 'FAIL' : 'ok  '} ${feature}/${shot.label}`);
    new Set(problems).forEach(problem => console.log(`     ${problem}`));
    failureCount += Number(hasFailed);
  }
  return failureCount;
}

async function takeScreenshots() {
  const {values: options} = parseArgs({options: OPTIONS});
  const shots = selectShots(options);
  const launchOptions = getLaunchOptions();
  const {stack, stopStack} = await (options.running
    ? attachToDevStack()
    : startSeededStack());
  const browser = await chromium.launch(launchOptions);

  const failureCount = await captureShots(browser, stack, shots);
  for (const feature of new Set(shots.map(shot => shot.scene.feature))) {
    const featureShots = shots.filter(shot => shot.scene.feature === feature);
    const paths = await writeContactSheets(browser, feature, featureShots);
    console.log(paths.join('\n'));
  }
  console.log(`${shots.length - failureCount} passed, ${failureCount} failed`);

  await browser.close();
  await stopStack();
  process.exitCode = failureCount > 0 ? 1 : 0;
}

exitOnSignal();
takeScreenshots().catch(exitWithError);
