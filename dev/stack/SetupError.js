/** A problem that the developer must fix. It is printed without a stack trace. */
class SetupError extends Error {}

module.exports = {SetupError};
