import {configureStore} from '@reduxjs/toolkit';
import {api} from '~services/api';
import {createHttpClient} from '~services/httpClient';
import {showToast} from '~utils/toast';
import {createLane} from './createLane';
import {createPersistence} from './persistence';
import {responseCacheMiddleware} from './responseCacheMiddleware';
import {arrivalsSlice} from './slices/arrivalsSlice';
import {draftsSlice} from './slices/draftsSlice';
import {
  networkSlice,
  reachabilityChanged,
  selectIsApiReachable,
} from './slices/networkSlice';
import {notificationsSlice} from './slices/notificationsSlice';
import {pendingActionsSlice} from './slices/pendingActionsSlice';
import {preferencesSlice} from './slices/preferencesSlice';
import {responseCacheSlices} from './slices/responseCacheSlice';
import {selectIsSignedIn, sessionSlice} from './slices/sessionSlice';
import {topicsSlice} from './slices/topicsSlice';
import {startStore} from './startStore';
import {syncedSlices} from './syncedSlices';
import {expireSession} from './thunks/session';

const SLICES = [
  arrivalsSlice,
  draftsSlice,
  networkSlice,
  notificationsSlice,
  pendingActionsSlice,
  preferencesSlice,
  sessionSlice,
  topicsSlice,
  ...responseCacheSlices,
  ...syncedSlices,
];

const createReducers = persistence => ({
  [api.reducerPath]: api.reducer,
  ...Object.fromEntries(
    SLICES.map(slice => [
      slice.name,
      slice.persistence ? persistence.createReducer(slice) : slice.reducer,
    ]),
  ),
});

const connectHttpClient = ({dispatch, getState}, {device, config}) =>
  createHttpClient({
    apiUrl: config.apiUrl,
    fileStore: device.fileStore,
    onUnauthenticated: () => dispatch(expireSession()),
    onTokenRenewed: token =>
      device.tokenStore.setToken(token).catch(device.crashReporter.recordError),
    onReachabilityChange: isReachable => {
      if (isReachable !== selectIsApiReachable(getState())) {
        dispatch(reachabilityChanged(isReachable));
      }
    },
  });

const showActionFailure = action =>
  showToast(`Couldn’t sync: ${action.label}`, {
    type: 'error',
    detail: 'Retry or discard it on Me.',
  });

/**
 * Creates the store. `start()`, called once, loads the stored state, begins syncing, and
 * returns the function that stops it. Thunks receive
 * `{device, config, http, lanes, persistence, isSignedIn}` as their extra argument.
 */
export const createStore = ({device, config}) => {
  const persistence = createPersistence(device);
  const extra = {device, config, persistence};
  const store = configureStore({
    reducer: createReducers(persistence),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, responseCacheMiddleware),
  });

  const http = connectHttpClient(store, extra);
  const buildLane = name =>
    createLane({name, store, http, onActionFailed: showActionFailure});
  extra.http = http;
  extra.isSignedIn = () => selectIsSignedIn(store.getState());
  extra.lanes = {main: buildLane('main'), uploads: buildLane('uploads')};

  return {store, start: () => startStore(store, extra)};
};
