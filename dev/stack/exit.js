const {SetupError} = require('./SetupError');

/** Turns signals into an `exit` event, on which child processes are stopped. */
function exitOnSignal() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
}

function exitWithError(error) {
  const isExpected =
    error instanceof SetupError || error.code?.startsWith?.('ERR_PARSE_ARGS');
  console.error(isExpected ? error.message : error);
  process.exit(1);
}

module.exports = {exitOnSignal, exitWithError};
