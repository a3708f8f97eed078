const {spawnSync} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const {checkPostgres} = require('./database');
const {SetupError} = require('./SetupError');
const {REDIS_URL} = require('./settings');

function checkGo() {
  if (spawnSync('go', ['version']).error) {
    throw new SetupError('Go is not on PATH: install it from https://go.dev.');
  }
}

async function checkRedis() {
  const {hostname, port, host} = new URL(REDIS_URL);
  const socket = net.connect(port || 6379, hostname);
  try {
    await once(socket, 'connect', {signal: AbortSignal.timeout(5000)});
  } catch {
    throw new SetupError(
      `Redis does not answer at ${host}: start it, or set REDIS_URL.`,
    );
  } finally {
    socket.destroy();
  }
}

/** Throws a SetupError for the first missing prerequisite of the server. */
async function checkPrerequisites() {
  checkGo();
  await checkPostgres();
  await checkRedis();
}

module.exports = {checkPrerequisites};
