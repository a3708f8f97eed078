const {execFile} = require('node:child_process');
const path = require('node:path');
const {promisify} = require('node:util');
const {OIDC_CLIENT} = require('../identityProvider/client');
const {startProcess} = require('./childProcess');
const {getDatabaseUrl} = require('./database');
const {SetupError} = require('./SetupError');
const {OUTPUT_DIRECTORY, PROJECT_ROOT, REDIS_URL} = require('./settings');

const BINARY_PATH = path.join(OUTPUT_DIRECTORY, 'bin/crewsquare');
const APP_REDIRECT_URI = 'crewsquare://auth/callback';

async function runProgram(command, args, options) {
  try {
    await promisify(execFile)(command, args, options);
  } catch (error) {
    throw new SetupError(error.message.trimEnd());
  }
}

function getServerEnvironment(stack) {
  return {
    DATABASE_URL: getDatabaseUrl(stack.database),
    REDIS_URL,
    LISTEN_ADDRESS: `${stack.listenAddress}:${stack.ports.api}`,
    PUBLIC_URL: stack.apiUrl,
    JWT_SECRET: 'development-only-secret-of-32-bytes-or-more',
    OIDC_ISSUER_URL: stack.issuerUrl,
    OIDC_CLIENT_ID: OIDC_CLIENT.id,
    OIDC_CLIENT_SECRET: OIDC_CLIENT.secret,
    APP_REDIRECT_URIS: `${APP_REDIRECT_URI},${stack.previewUrl}/auth/callback`,
    STORAGE_DIRECTORY: stack.storageDirectory,
    SMTP_URL: stack.smtpUrl,
    MAIL_FROM: 'Crewsquare <notices@crewsquare.example>',
  };
}

function buildServer() {
  // Without the version stamp, a new commit alone does not relink the binary.
  const args = ['build', '-buildvcs=false', '-o', BINARY_PATH];
  return runProgram('go', [...args, './cmd/crewsquare'], {
    cwd: path.join(PROJECT_ROOT, 'server'),
  });
}

/** Runs `crewsquare <args>` to completion against the stack's database. */
function runServerCommand(stack, args) {
  return runProgram(BINARY_PATH, args, {
    env: {...process.env, ...getServerEnvironment(stack)},
  });
}

function startServer(stack) {
  return startProcess({
    name: 'The server',
    command: BINARY_PATH,
    args: ['serve'],
    env: getServerEnvironment(stack),
    logPath: path.join(stack.outputDirectory, 'server.log'),
    healthUrl: `${stack.apiUrl}/health`,
  });
}

module.exports = {APP_REDIRECT_URI, buildServer, runServerCommand, startServer};
