import noop from 'lodash-es/noop';
import {
  buildLoginUrl,
  checkHealth,
  exchangeCode,
  fetchAccount,
} from '~services/accountService';
import {createLocalError} from '~services/apiError';
import {computeCodeChallenge, createRandomSecret} from '~services/pkce';
import {arrivalsSlice} from '../slices/arrivalsSlice';
import {draftsSlice, selectDraftFilePaths} from '../slices/draftsSlice';
import {notificationsSlice} from '../slices/notificationsSlice';
import {responseCacheSlices} from '../slices/responseCacheSlice';
import {
  accountDataErased,
  accountNotLinked,
  loginOpened,
  selectMe,
  selectSession,
  sessionExpired,
  sessionRestored,
  sessionSlice,
  signedIn,
  signedOut,
  signInFailed,
  signInStarted,
} from '../slices/sessionSlice';
import {syncedSlices} from '../syncedSlices';
import {DOWNLOAD_DIRECTORY} from './files';

const rejectWithCode = code => () => Promise.reject(createLocalError(code));

/** Erases everything of an account except its queue and the queue's files. */
const eraseAccountData =
  () =>
  async (dispatch, getState, {device, persistence}) => {
    const slices = [
      arrivalsSlice,
      draftsSlice,
      notificationsSlice,
      ...responseCacheSlices,
      ...syncedSlices,
    ];
    const paths = [DOWNLOAD_DIRECTORY, ...selectDraftFilePaths(getState())];
    dispatch(accountDataErased());
    await Promise.all(
      [
        persistence.eraseSlices(slices.map(slice => slice.name)),
        ...paths.map(path => device.fileStore.remove(path)),
        device.notifier.clearAll(),
      ].map(erasure => erasure.catch(device.crashReporter.recordError)),
    );
  };

const clearToken = ({device, http}) => {
  http.setToken(null);
  return device.tokenStore.clearToken().catch(device.crashReporter.recordError);
};

/** Resumes the stored session, with no request. */
export const restoreSession =
  () =>
  async (dispatch, _getState, {device, http}) => {
    const token = await device.tokenStore
      .getToken()
      .catch(device.crashReporter.recordError);
    http.setToken(token ?? null);
    dispatch(sessionRestored({hasToken: Boolean(token)}));
  };

/** Opens the company login in the system browser. */
export const openLogin =
  () =>
  async (dispatch, getState, {config, device, http, persistence}) => {
    const state = createRandomSecret();
    const codeVerifier = createRandomSecret();
    const url = buildLoginUrl(config.apiUrl, {
      redirectUri: config.authRedirectUri,
      state,
      codeChallenge: computeCodeChallenge(codeVerifier),
      prompt: selectSession(getState()).shouldPromptLogin ? 'login' : undefined,
    });
    dispatch(signInStarted());
    try {
      // The browser's own error page would offer no way back.
      await checkHealth(http);
      dispatch(loginOpened({state, codeVerifier}));
      // The system may end this process while the browser is in front.
      await persistence.saveSlices([sessionSlice.name]);
      await device.systemBrowser
        .openUrl(url)
        .catch(rejectWithCode('browser_unavailable'));
    } catch (error) {
      dispatch(signInFailed(error));
    }
  };

/** Loads the current token's employee, and signs that employee in. */
export const loadAccount =
  () =>
  async (dispatch, getState, {http, persistence}) => {
    dispatch(signInStarted());
    try {
      const account = await fetchAccount(http);
      if (account.me.id !== selectMe(getState())?.id) {
        await dispatch(eraseAccountData());
      }
      dispatch(signedIn(account));
    } catch (error) {
      dispatch(
        error.status === 404 ? accountNotLinked(error) : signInFailed(error),
      );
    }
    await persistence.flushSlices();
  };

/** Completes the sign-in if `url` is the login's return; ignores other links. */
export const completeLogin =
  url =>
  async (dispatch, getState, {config, device, http}) => {
    const {loginAttempt} = selectSession(getState());
    // React Native's URL does not parse custom schemes.
    const [address, query] = url.split(/[?#]/);
    if (address !== config.authRedirectUri || !loginAttempt) {
      return;
    }
    const params = new URLSearchParams(query);
    const code = params.get('code');
    if (params.get('state') !== loginAttempt.state || !code) {
      dispatch(signInFailed(createLocalError('sign_in_failed')));
      return;
    }
    dispatch(signInStarted());
    try {
      http.setToken(null);
      const {codeVerifier} = loginAttempt;
      const token = await exchangeCode(http, {code, codeVerifier});
      await device.tokenStore
        .setToken(token)
        .catch(rejectWithCode('storage_failed'));
      http.setToken(token);
    } catch (error) {
      dispatch(signInFailed(error));
      return;
    }
    await dispatch(loadAccount());
  };

/** Returns to Sign-in after a 401. The queue, the drafts and the cache stay. */
export const expireSession = () => async (dispatch, _getState, extra) => {
  dispatch(sessionExpired());
  await clearToken(extra);
};

export const signOut = () => async (dispatch, _getState, extra) => {
  // Signing out works offline too. The unrevoked token then exists nowhere.
  extra.http.revokeToken(extra.http.getToken()).catch(noop);
  dispatch(signedOut());
  await Promise.all([clearToken(extra), dispatch(eraseAccountData())]);
};
