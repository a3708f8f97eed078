const {getButton, openTab} = require('../../browser/actions');
const {goOffline, stallRequests} = require('../../browser/network');
const {LIST_STATES} = require('../states');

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

module.exports = [
  {name: 'me', screen: 'Me', login: 'marco', link: 'me'},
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
    name: 'sign-out-timer',
    login: 'marco',
    link: 'me',
    async steps({page}) {
      await page.getByRole('timer').waitFor();
      await getButton(page, 'Sign out').click();
    },
  },
  {
    name: 'more',
    screen: 'More',
    login: 'admin',
    // A tablet has the sidebar instead.
    variants: ['phone', 'small', 'dark', 'long-names', 'large-text'],
    steps: ({page}) => openTab(page, 'More'),
  },
  {
    name: 'notifications',
    screen: 'Notifications',
    login: 'marco',
    link: 'notifications',
    extraVariants: LIST_STATES,
  },
  {name: 'access-denied', login: 'marco', link: 'settings'},
];
