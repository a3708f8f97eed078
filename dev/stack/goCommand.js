const {spawnSync} = require('node:child_process');
const path = require('node:path');
const {checkPrerequisites} = require('./prerequisites');
const {DATABASE_URL, PROJECT_ROOT, REDIS_URL} = require('./settings');

/** Runs `go <args>` in server/ with the addresses from .env, and exits with its status if it fails. */
async function runGoCommand(args) {
  await checkPrerequisites();
  const {status} = spawnSync('go', args, {
    cwd: path.join(PROJECT_ROOT, 'server'),
    env: {...process.env, DATABASE_URL, REDIS_URL},
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

module.exports = {runGoCommand};
