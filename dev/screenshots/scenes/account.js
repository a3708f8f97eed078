const {getButton, openTab} = require('../../browser/actions');
const {
  failRequests,
  goOffline,
  stallRequests,
} = require('../../browser/network');

/** Stores a waiting and a refused action, in the format of src/redux/slices/pendingActionsSlice.js. */
async function storeUnsentActions({page, api}) {
  const {id: ownerId} = await api.get('/me');
  const buildAction = (label, fields) => ({
    id: label,
    label,
    ownerId,
    type: 'scene',
    createdAt: new Date().toISOString(),
    requests: [{method: 'POST', url: '/unanswered'}],
    topics: [],
    lane: 'main',
    sentRequestCount: 0,
    ...fields,
  });
  const error = {status: 404, code: 'not_found'};
  const row = JSON.stringify({
    actions: JSON.stringify([buildAction('Finish: Fit base and wall units')]),
    failedActions: JSON.stringify([
      buildAction('Update: Install shower screen', {error}),
    ]),
    _persist: JSON.stringify({version: 1, rehydrated: true}),
  });
  await stallRequests(page, '/unanswered');
  await page.addInitScript(
    value => localStorage.setItem('crewsquare:pendingActions', value),
    row,
  );
}

const unsentScene = {
  login: 'marco',
  link: 'me',
  beforeOpen: storeUnsentActions,
};
const noticesScene = {login: 'marco', link: 'notifications'};

module.exports = [
  {name: 'me', login: 'marco', link: 'me', isMain: true},
  {
    name: 'me-unsent',
    ...unsentScene,
    options: {permissions: {notifications: 'denied'}},
    steps: ({page}) => goOffline(page),
  },
  {
    name: 'sign-out-question',
    ...unsentScene,
    steps: ({page}) => getButton(page, 'Sign out').click(),
  },
  {
    name: 'more',
    login: 'admin',
    variants: ['phone', 'small', 'dark', 'large-text'],
    steps: ({page}) => openTab(page, 'More'),
  },
  {name: 'notices', ...noticesScene, isMain: true},
  {name: 'notices-empty', ...noticesScene, login: 'emptyAdmin'},
  {
    name: 'notices-loading',
    ...noticesScene,
    beforeOpen: ({page}) => stallRequests(page, '/notifications'),
  },
  {
    name: 'notices-error',
    ...noticesScene,
    beforeOpen: ({page}) => failRequests(page, '/notifications'),
  },
  {name: 'access-denied', login: 'marco', link: 'settings'},
];
