const {parseArgs} = require('node:util');
const {TEST_LOGINS} = require('./identityProvider/testLogins');
const {seedDatabase} = require('./seed/seedDatabase');
const {hasCompanies} = require('./stack/database');
const {startMetro} = require('./stack/metro');
const {checkPortFree} = require('./stack/network');
const {checkPrerequisites} = require('./stack/prerequisites');
const {startLivePreview} = require('./stack/preview');
const {buildServer} = require('./stack/server');
const {exitOnSignal, exitWithError} = require('./stack/exit');
const {deleteData, describeDevStack, startBackend} = require('./stack/stack');

const OPTIONS = {
  reset: {type: 'boolean'},
  'no-metro': {type: 'boolean'},
  'mid-morning': {type: 'boolean'},
};

async function checkPortsFree({ports, listenAddress}, hasMetro) {
  for (const [name, port] of Object.entries(ports)) {
    if (hasMetro || name !== 'metro') {
      await checkPortFree(port, listenAddress);
    }
  }
}

async function seedIfEmpty(stack, isMidMorning) {
  if (await hasCompanies(stack.database)) {
    return;
  }
  console.log('Seeding the database…');
  try {
    await seedDatabase(stack, {isMidMorning});
  } catch (error) {
    console.error(error);
    console.error('The seed is incomplete: fix it and restart with --reset.');
  }
}

function printSummary(stack, hasMetro) {
  const printRow = (label, value) =>
    console.log(`  ${label.padEnd(27)}${value}`);
  console.log('\nCrewsquare is running. Ctrl-C stops it.\n');
  printRow('Browser preview', stack.previewUrl);
  printRow('API', stack.apiUrl);
  printRow('Identity provider', stack.issuerUrl);
  printRow('Sent email', stack.mailUrl);
  if (hasMetro) {
    printRow('Metro', `${stack.listenAddress}:${stack.ports.metro}`);
  }
  printRow('Logs', stack.outputDirectory);
  console.log('\nTest logins (no password):\n');
  for (const {name, email, description} of Object.values(TEST_LOGINS)) {
    printRow(description, `${name}, ${email}`);
  }
}

async function startDevelopment() {
  const {values: options} = parseArgs({options: OPTIONS});
  const hasMetro = !options['no-metro'];
  const stack = describeDevStack();
  await checkPrerequisites();
  await checkPortsFree(stack, hasMetro);

  console.log('Building the server…');
  await buildServer();
  if (options.reset) {
    await deleteData(stack);
  }
  await startBackend(stack);
  await Promise.all([
    seedIfEmpty(stack, options['mid-morning']),
    startLivePreview(stack),
    hasMetro && startMetro(stack),
  ]);
  printSummary(stack, hasMetro);
}

exitOnSignal();
startDevelopment().catch(exitWithError);
