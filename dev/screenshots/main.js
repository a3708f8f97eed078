const {parseArgs} = require('node:util');
const {chromium} = require('@playwright/test');
const {createLocalTime} = require('../api/localTime');
const {signIn} = require('../api/signIn');
const {getLaunchOptions} = require('../browser/launchOptions');
const {ACCOUNTS} = require('../seed/company');
const {seedDatabase} = require('../seed/seedDatabase');
const {exitOnSignal, exitWithError} = require('../stack/exit');
const {attachToDevStack, startTemporaryStack} = require('../stack/stack');
const {capturePage} = require('./capturePage');
const {writeContactSheets} = require('./contactSheets');
const {selectReadmeShots, writeReadmeImage} = require('./readmeImage');
const {selectShots} = require('./selectShots');

const OPTIONS = {
  feature: {type: 'string'},
  scene: {type: 'string'},
  variant: {type: 'string'},
  running: {type: 'boolean'},
  readme: {type: 'boolean'},
};
// A page spends most of its time waiting to become idle.
const WORKER_COUNT = 3;

async function startSeededStack() {
  const temporaryStack = await startTemporaryStack('scenes');
  await seedDatabase(temporaryStack.stack, {isMidMorning: true});
  return temporaryStack;
}

/** Groups the shots that one page load can show. */
function groupByPage(shots) {
  const groups = new Map();
  for (const shot of shots) {
    const key = `${shot.scene.feature}/${shot.scene.name}.${shot.variant.pageKey}`;
    groups.set(key, [...(groups.get(key) ?? []), shot]);
  }
  return groups;
}

/** Captures and reports the shots, and returns how many pages failed. */
async function captureShots(browser, stack, shots) {
  const {api: adminApi} = await signIn(stack, ACCOUNTS.admin.email);
  const {timeZone} = await adminApi.get('/company');
  const sceneContext = {stack, adminApi, ...createLocalTime(timeZone)};
  // The workers share one iterator, so each group goes to exactly one of them.
  const groups = groupByPage(shots).entries();
  let failureCount = 0;

  async function runWorker() {
    for (const [key, pageShots] of groups) {
      const problems = await capturePage(browser, pageShots, sceneContext);
      const hasFailed = problems.length > 0;
      console.log(`${hasFailed ? 'FAIL' : 'ok  '} ${key}`);
      new Set(problems).forEach(problem => console.log(`     ${problem}`));
      failureCount += Number(hasFailed);
    }
  }
  await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
  return failureCount;
}

async function takeScreenshots() {
  const {values: options} = parseArgs({options: OPTIONS});
  const shots = options.readme ? selectReadmeShots() : selectShots(options);
  const launchOptions = getLaunchOptions();
  const {stack, stopStack} = await (options.running
    ? attachToDevStack()
    : startSeededStack());
  const browser = await chromium.launch(launchOptions);

  const failureCount = await captureShots(browser, stack, shots);
  const writeSheets = options.readme ? writeReadmeImage : writeContactSheets;
  await writeSheets(browser, shots);
  console.log(`${shots.length} pictures, ${failureCount} failed pages`);

  await browser.close();
  await stopStack();
  process.exitCode = failureCount > 0 ? 1 : 0;
}

exitOnSignal();
takeScreenshots().catch(exitWithError);
