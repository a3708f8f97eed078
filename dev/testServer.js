// Runs the Go tests. Arguments go to `go test`.
const {exitWithError} = require('./stack/exit');
const {runGoCommand} = require('./stack/goCommand');

const args = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];
const raceArgs = process.env.CI ? ['-race'] : [];

runGoCommand(['test', ...raceArgs, ...args]).catch(exitWithError);
