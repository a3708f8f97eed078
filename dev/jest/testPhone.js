import {act, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import uniqueId from 'lodash-es/uniqueId';
import {selectSession} from '~redux/slices/sessionSlice';
import {createStore} from '~redux/store';
import {openLogin} from '~redux/thunks/session';
import {createFakeServer} from '../fakeServer';
import {createFakeDevice} from './fakeDevice';

export const config = {
  apiUrl: 'http://api.test',
  authRedirectUri: 'crewsquare://auth/callback',
  appVersion: '1.0.0',
};

const runningStores = new Set();

/** Returns a promise that resolves once every pending callback and render has run. */
export const flushPromises = () => act(() => jest.advanceTimersByTimeAsync(0));

/** Runs the timers of the next `milliseconds`. */
export const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/**
 * Creates a fake server and a fake device, on a fake clock that starts at `now`.
 * `findBy` queries and `waitFor` advance that clock while they wait.
 */
export const createTestPhone = ({now = '2027-01-11T16:00:00Z'} = {}) => {
  jest.useFakeTimers({now: new Date(now)});
  const server = createFakeServer();
  const device = createFakeDevice(server);
  axios.defaults.adapter = server.adapter;

  /** Returns the URL on which the login that the app opened last would return. */
  const buildLoginReturnUrl = employeeId => {
    const [loginUrl] = device.systemBrowser.openUrl.mock.lastCall;
    const {searchParams} = new URL(loginUrl);
    const code = uniqueId('code-');
    const codeChallenge = searchParams.get('codeChallenge');
    server.db.loginCodes[code] = {employeeId, codeChallenge};
    const state = searchParams.get('state');
    return `${config.authRedirectUri}?code=${code}&state=${state}`;
  };

  return {
    server,
    device,
    buildLoginReturnUrl,

    /** Completes the login that the app has opened. */
    completeLogin: async employeeId => {
      await act(async () =>
        device.systemBrowser.emitUrl(buildLoginReturnUrl(employeeId)),
      );
      await flushPromises();
    },

    setOffline: async isOffline => {
      server.isOffline = isOffline;
      await act(async () => device.networkMonitor.emitConnection(!isOffline));
      await flushPromises();
    },
  };
};

/** Starts the store, with no screens, from what the phone has stored. */
export const startStoreOn = async phone => {
  const {store, start} = createStore({device: phone.device, config});
  const stopStore = start();
  const stop = async () => {
    runningStores.delete(stop);
    stopStore();
    await flushPromises();
  };
  runningStores.add(stop);
  await waitFor(() =>
    expect(selectSession(store.getState()).status).not.toBe('restoring'),
  );
  await flushPromises();

  return {
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    stop,
    signIn: async employeeId => {
      await store.dispatch(openLogin());
      await phone.completeLogin(employeeId);
    },
    /** Ends the process at once: nothing more reaches the disk. */
    kill: async () => {
      const {rows} = phone.device.keyValueStore;
      const storedRows = [...rows];
      await stop();
      rows.clear();
      storedRows.forEach(([key, value]) => rows.set(key, value));
    },
  };
};

/** Starts the store, with no screens, and signs `employeeId` in. */
export const startSignedInStore = async (phone, employeeId = 'field') => {
  const app = await startStoreOn(phone);
  await app.signIn(employeeId);
  return app;
};

afterEach(() => Promise.all([...runningStores].map(stop => stop())));
