const {
  abortRequests,
  failRequests,
  stallRequests,
} = require('../browser/network');

// Every path but those of the session, which the app needs to show any screen.
const DATA_PATH_PATTERN = /^\/(?!me$|company$|auth\/)/;

const failData =
  problem =>
  ({page}) =>
    failRequests(page, DATA_PATH_PATTERN, problem);

/** Save is the last button of every form screen and form sheet. */
async function pressSave(page) {
  const dialogs = page.getByRole('dialog');
  const form = (await dialogs.count()) > 0 ? dialogs.last() : page;
  await form.getByRole('button').last().click();
}

/** The states that any screen can be in. Each needs a page load of its own. */
const STATES = {
  loading: {
    beforeOpen: ({page}) => stallRequests(page, DATA_PATH_PATTERN),
  },
  empty: {login: 'emptyAdmin'},
  'no-results': {
    apply: ({page}) => page.getByRole('searchbox').last().fill('zinc roof'),
  },
  error: {beforeOpen: failData()},
  uncached: {
    beforeOpen: ({page}) => abortRequests(page, DATA_PATH_PATTERN),
  },
  denied: {beforeOpen: failData({status: 403, code: 'forbidden'})},
  'not-found': {beforeOpen: failData({status: 404, code: 'not_found'})},
  'field-errors': {
    async apply({page}) {
      await failRequests(page, '/');
      for (const field of await page.getByRole('textbox').all()) {
        await field.clear();
      }
      await pressSave(page);
    },
  },
  saving: {
    async apply({page, scene}) {
      await scene.fillForm?.({page});
      await stallRequests(page, '/');
      await pressSave(page);
    },
  },
  'save-failed': {
    async apply({page, scene}) {
      await scene.fillForm?.({page});
      // After a 500, a form that works offline would queue its request and close.
      await failRequests(page, '/', {status: 400});
      await pressSave(page);
    },
  },
};

const QUERY_STATES = ['loading', 'error', 'offline', 'uncached'];
const LIST_STATES = [...QUERY_STATES, 'empty'];
const SEARCH_STATES = [...LIST_STATES, 'no-results'];
const DETAIL_STATES = [...QUERY_STATES, 'denied', 'not-found'];
const SAVE_STATES = ['saving', 'save-failed'];
const FORM_STATES = ['field-errors', ...SAVE_STATES];

module.exports = {
  STATES,
  QUERY_STATES,
  LIST_STATES,
  SEARCH_STATES,
  DETAIL_STATES,
  SAVE_STATES,
  FORM_STATES,
};
