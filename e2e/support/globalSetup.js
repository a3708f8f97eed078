const {startTemporaryStack} = require('../../dev/stack/stack');

module.exports = async function startStack() {
  const {stack, stopStack} = await startTemporaryStack('e2e');
  // The environment is how Playwright passes values to its workers.
  process.env.E2E_STACK = JSON.stringify(stack);
  return stopStack;
};
