const fs = require('node:fs');
const path = require('node:path');
const {startIdentityProvider} = require('../identityProvider/server');
const {startMailSink} = require('../mailSink/server');
const {isHealthy} = require('./childProcess');
const {
  BASE_DATABASE,
  copyDatabase,
  createDatabaseIfMissing,
  dropDatabase,
} = require('./database');
const {findFreePorts} = require('./network');
const {checkPrerequisites} = require('./prerequisites');
const {startBuiltPreview} = require('./preview');
const {buildServer, runServerCommand, startServer} = require('./server');
const {SetupError} = require('./SetupError');
const {
  DEV_HOST,
  DEV_PORTS,
  LOOPBACK_ADDRESS,
  OUTPUT_DIRECTORY,
} = require('./settings');

/** A stack is the addresses and paths of one set of servers, as plain data. */
function describeStack({name, database, ports, host}) {
  const getUrl = port => `http://${host ?? 'localhost'}:${port}`;
  const outputDirectory = path.join(OUTPUT_DIRECTORY, name);
  return {
    database,
    ports,
    listenAddress: host ?? LOOPBACK_ADDRESS,
    outputDirectory,
    storageDirectory: path.join(outputDirectory, 'storage'),
    apiUrl: getUrl(ports.api),
    previewUrl: getUrl(ports.preview),
    issuerUrl: getUrl(ports.identityProvider),
    mailUrl: getUrl(ports.mailPage),
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${ports.smtp}`,
  };
}

function describeDevStack(portOverrides) {
  return describeStack({
    name: 'dev',
    database: BASE_DATABASE,
    ports: {...DEV_PORTS, ...portOverrides},
    host: DEV_HOST,
  });
}

async function deleteData(stack) {
  await dropDatabase(stack.database);
  fs.rmSync(stack.storageDirectory, {recursive: true, force: true});
}

/** Starts the built server and what it calls. Returns the stop function. */
async function startBackend(stack) {
  fs.mkdirSync(stack.storageDirectory, {recursive: true});
  const stopIdentityProvider = await startIdentityProvider(stack);
  const stopMailSink = await startMailSink(stack);
  await createDatabaseIfMissing(stack.database);
  await runServerCommand(stack, ['migrate']);
  const stopServer = await startServer(stack);
  return async () => {
    await stopServer();
    stopMailSink();
    stopIdentityProvider();
  };
}

/** Starts a stack on free ports, with a database of its own: empty, or a copy of `sourceDatabase`. */
async function startTemporaryStack(name, {sourceDatabase, isOptimized} = {}) {
  await checkPrerequisites();
  await buildServer();
  const stack = describeStack({
    name,
    database: `${BASE_DATABASE}_${name}`,
    ports: await findFreePorts(Object.keys(DEV_PORTS)),
  });
  await deleteData(stack);
  if (sourceDatabase) {
    await copyDatabase(sourceDatabase, stack.database);
  }
  const stopBackend = await startBackend(stack);
  const stopPreview = await startBuiltPreview(stack, {isOptimized});
  async function stopStack() {
    await stopPreview();
    await stopBackend();
  }
  return {stack, stopStack};
}

/** Serves a newly built preview in front of the backend of `npm run dev`. */
async function attachToDevStack() {
  const stack = describeDevStack(await findFreePorts(['preview']));
  if (!(await isHealthy(`${stack.apiUrl}/health`))) {
    throw new SetupError(
      `No server answers at ${stack.apiUrl}: run npm run dev.`,
    );
  }
  return {stack, stopStack: await startBuiltPreview(stack)};
}

module.exports = {
  attachToDevStack,
  describeDevStack,
  deleteData,
  startBackend,
  startTemporaryStack,
};
