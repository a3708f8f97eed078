const {TOKEN_KEY} = require('../preview/storageKeys.json');

// The key and format in which src/redux/slices/sessionSlice.js is persisted.
const SESSION_KEY = 'crewsquare:session';
const SESSION_VERSION = 1;

/** Returns the localStorage entries that a completed sign-in leaves behind. */
async function getStoredSession({token, api}) {
  const [me, company] = await Promise.all([
    api.get('/me'),
    api.get('/company'),
  ]);
  const state = {
    me,
    company,
    isTokenVerified: true,
    _persist: {version: SESSION_VERSION, rehydrated: true},
  };
  // redux-persist serializes each property separately.
  const properties = Object.entries(state).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  return [
    {name: TOKEN_KEY, value: token},
    {name: SESSION_KEY, value: JSON.stringify(Object.fromEntries(properties))},
  ];
}

module.exports = {getStoredSession};
