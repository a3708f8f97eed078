import {AppState} from 'react-native';
import {checkHealth} from '~services/accountService';
import {api} from '~services/api';
import {
  connectionChanged,
  selectIsApiReachable,
  selectIsConnected,
} from './slices/networkSlice';
import {responsesCleared} from './slices/responseCacheSlice';
import {selectEmployeeId, selectMe} from './slices/sessionSlice';
import {startAccountSync} from './startAccountSync';
import {removeOrphanedFiles} from './thunks/files';
import {completeLogin, restoreSession} from './thunks/session';

const PROBE_INTERVAL_MS = 10000;

/** Calls `onChange` with each new result of `selector`, and the previous one. */
const watchState = (store, selector, onChange) => {
  let current = selector(store.getState());
  return store.subscribe(() => {
    const previous = current;
    current = selector(store.getState());
    if (current !== previous) {
      onChange(current, previous);
    }
  });
};

/** Probes the API after a request got no answer, until one does. */
const watchReachability = (store, http, onRecovered) => {
  let isWatching = true;
  let probeTimer = null;

  const probeApi = async () => {
    const isHealthy = await checkHealth(http).then(
      () => true,
      () => false,
    );
    probeTimer = null;
    if (isHealthy) {
      onRecovered();
    } else {
      scheduleProbe();
    }
  };

  const scheduleProbe = () => {
    if (isWatching && probeTimer === null) {
      probeTimer = setTimeout(probeApi, PROBE_INTERVAL_MS);
    }
  };

  const unsubscribe = watchState(store, selectIsApiReachable, isReachable => {
    if (!isReachable) {
      scheduleProbe();
    }
  });

  return () => {
    isWatching = false;
    unsubscribe();
    clearTimeout(probeTimer);
  };
};

/**
 * Restores the stored state and connects the store to the device's events.
 * Returns the function that disconnects it.
 */
export const startStore = (store, extra) => {
  const {device, http, lanes, persistence} = extra;
  const {dispatch, getState} = store;
  let accountSync = null;

  const resumeSync = () => accountSync?.resume();

  const handleAccountChange = employeeId => {
    accountSync?.stop();
    accountSync = employeeId ? startAccountSync(store, extra) : null;
  };

  // The queries outlast a 401, as `me` does, since a form may depend on them.
  const handleMeChange = (_id, previousId) => {
    if (previousId) {
      dispatch(api.util.resetApiState());
    }
  };

  // The stored responses may hold what only the previous role could see.
  const handleRoleChange = (role, previousRole) => {
    if (role && previousRole) {
      dispatch(responsesCleared());
      resumeSync();
    }
  };

  const handleConnectionChange = isConnected => {
    const wasConnected = selectIsConnected(getState());
    dispatch(connectionChanged(isConnected));
    if (isConnected && !wasConnected) {
      resumeSync();
    }
  };

  const handleAppStateChange = appState => {
    if (appState === 'active') {
      // iOS does not report connection changes made in the background.
      device.networkMonitor.refresh();
      resumeSync();
    } else {
      persistence.flushSlices();
    }
  };

  const restoration = persistence.restoreSlices(store).then(() => {
    dispatch(removeOrphanedFiles()).catch(device.crashReporter.recordError);
    return dispatch(restoreSession());
  });

  const handleUrl = async url => {
    await restoration;
    if (url) {
      await dispatch(completeLogin(url));
    }
  };

  const appStateSubscription = AppState.addEventListener(
    'change',
    handleAppStateChange,
  );
  const cleanups = [
    () => appStateSubscription.remove(),
    watchState(store, selectEmployeeId, handleAccountChange),
    watchState(store, state => selectMe(state)?.id, handleMeChange),
    watchState(store, state => selectMe(state)?.role, handleRoleChange),
    watchReachability(store, http, resumeSync),
    device.networkMonitor.subscribe(handleConnectionChange),
    device.systemBrowser.onUrl(handleUrl),
    ...Object.values(lanes).map(lane => lane.stop),
  ];
  device.systemBrowser
    .getInitialUrl()
    .then(handleUrl, device.crashReporter.recordError);

  return () => {
    cleanups.forEach(cleanup => cleanup());
    http.setToken(null);
    handleAccountChange(null);
    dispatch(api.util.resetApiState());
    persistence.flushSlices();
  };
};
