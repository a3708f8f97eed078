// Runs the Go tests with the addresses from .env. Arguments go to `go test`.
const {spawnSync} = require('node:child_process');
const path = require('node:path');
const {exitWithError} = require('./stack/exit');
const {checkPrerequisites} = require('./stack/prerequisites');
const {DATABASE_URL, PROJECT_ROOT, REDIS_URL} = require('./stack/settings');

async function runGoTests() {
  await checkPrerequisites();
  const args = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];
  const raceArgs = process.env.CI ? ['-race'] : [];
  const {status} = spawnSync('go', ['test', ...raceArgs, ...args], {
    cwd: path.join(PROJECT_ROOT, 'server'),
    env: {...process.env, DATABASE_URL, REDIS_URL},
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}

runGoTests().catch(exitWithError);
