const path = require('node:path');
const {startProcess} = require('./childProcess');
const {PROJECT_ROOT} = require('./settings');

function startMetro({listenAddress, ports, outputDirectory}) {
  return startProcess({
    name: 'Metro',
    command: path.join(PROJECT_ROOT, 'node_modules/.bin/react-native'),
    args: ['start', '--host', listenAddress, '--port', String(ports.metro)],
    logPath: path.join(outputDirectory, 'metro.log'),
    healthUrl: `http://${listenAddress}:${ports.metro}/status`,
  });
}

module.exports = {startMetro};
