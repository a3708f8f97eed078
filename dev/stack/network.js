const {once} = require('node:events');
const net = require('node:net');
const {SetupError} = require('./SetupError');
const {LOOPBACK_ADDRESS} = require('./settings');

async function startListening(server, port, address) {
  await once(server.listen(port, address), 'listening');
  return server;
}

function closeHttpServer(server) {
  server.close();
  server.closeAllConnections();
}

/** Returns an object that maps each of `names` to an unused loopback port. */
async function findFreePorts(names) {
  const servers = await Promise.all(
    names.map(() => startListening(net.createServer(), 0, LOOPBACK_ADDRESS)),
  );
  const ports = Object.fromEntries(
    names.map((name, index) => [name, servers[index].address().port]),
  );
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

async function checkPortFree(port, address) {
  try {
    const server = await startListening(net.createServer(), port, address);
    await once(server.close(), 'close');
  } catch (error) {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program on it, or set DEV_PORT_OFFSET=10.`
        : `Cannot listen on ${address}:${port} (${error.code}): set DEV_HOST to an address of this computer.`,
    );
  }
}

module.exports = {
  startListening,
  closeHttpServer,
  findFreePorts,
  checkPortFree,
};
