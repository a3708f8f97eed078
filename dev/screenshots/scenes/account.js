const {openTab} = require('../../browser/actions');
const {
  failRequests,
  goOffline,
  stallRequests,
} = require('../../browser/network');

const noticesScene = {login: 'marco', link: 'notifications'};

module.exports = [
  {name: 'me', login: 'marco', link: 'me', isMain: true},
  {
    name: 'me-offline',
    login: 'marco',
    link: 'me',
    options: {permissions: {notifications: 'denied'}},
    steps: ({page}) => goOffline(page),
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
  {name: 'access-denied', login: 'marco', link: 'reports'},
];
