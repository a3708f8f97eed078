const path = require('node:path');
const {startProcess} = require('./childProcess');
const {LOOPBACK_ADDRESS, PROJECT_ROOT} = require('./settings');

function startMetro({listenAddress, ports, outputDirectory}) {
  // Simulators and `adb reverse` connect to loopback, also when DEV_HOST is set.
  const host =
    listenAddress === LOOPBACK_ADDRESS ? LOOPBACK_ADDRESS : '0.0.0.0';
  return startProcess({
    name: 'Metro',
    command: path.join(PROJECT_ROOT, 'node_modules/.bin/react-native'),
    args: ['start', '--host', host, '--port', String(ports.metro)],
    logPath: path.join(outputDirectory, 'metro.log'),
    healthUrl: `http://${listenAddress}:${ports.metro}/status`,
  });
}

module.exports = {startMetro};
