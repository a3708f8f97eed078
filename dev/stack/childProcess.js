const {spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const {setTimeout: sleep} = require('node:timers/promises');
const {SetupError} = require('./SetupError');
const {PROJECT_ROOT} = require('./settings');

const START_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 100;
const LOG_TAIL_LINE_COUNT = 15;

function isHealthy(healthUrl) {
  return fetch(healthUrl, {signal: AbortSignal.timeout(5000)}).then(
    response => response.ok,
    () => false,
  );
}

function readLogTail(logPath) {
  const lines = fs.readFileSync(logPath, 'utf8').trimEnd().split('\n');
  return lines.slice(-LOG_TAIL_LINE_COUNT).join('\n');
}

/**
 * Starts a server process that logs to `logPath`, and waits until `healthUrl`
 * answers. Returns the function that stops it.
 */
async function startProcess({name, command, args, env, logPath, healthUrl}) {
  const logFile = fs.openSync(logPath, 'w');
  const child = spawn(command, args, {
    cwd: PROJECT_ROOT,
    env: {...process.env, ...env},
    stdio: ['ignore', logFile, logFile],
  });
  fs.closeSync(logFile);
  process.on('exit', () => child.kill());
  const exited = once(child, 'exit');
  const describeFailure = failure =>
    `${name} ${failure}. The end of ${logPath}:\n${readLogTail(logPath)}`;

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(healthUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new SetupError(describeFailure('did not start'));
    }
    await sleep(POLL_INTERVAL_MS);
  }

  child.on('exit', exitCode => {
    if (exitCode && !child.killed) {
      console.error(describeFailure(`exited with code ${exitCode}`));
    }
  });
  return async () => {
    child.kill();
    await exited;
  };
}

module.exports = {isHealthy, startProcess};
