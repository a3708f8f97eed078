import {
  getStoredState,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';
import {createLocalError} from '~services/apiError';
import {createChunkedStorage} from './chunkedStorage';

const KEY_PREFIX = 'crewsquare:';

/**
 * A slice's `persistence` property.
 *
 * @typedef {object} SlicePersistence
 * @property {number} version The stored format. Raise it when that changes.
 * @property {string[]} whitelist The fields to store.
 * @property {number} [throttle] Milliseconds between unforced writes.
 * @property {Function} [migrate] Defaults to discarding another version.
 * @property {boolean} [isIrreplaceable] The server has no copy of the data.
 * @property {(device: object) => Promise<object>} [createRecoveryState] The
 *   fields to start with after an unparseable value has been set aside.
 */

const discardOtherVersion = async (storedState, version) =>
  storedState?._persist.version === version ? storedState : undefined;

/**
 * Wraps redux-persist, which on its own writes the initial state over a value
 * that it failed to read, and whose `flush` resolves after a failed write.
 */
export const createPersistence = device => {
  const {keyValueStore, crashReporter} = device;
  const chunkedStorage = createChunkedStorage(keyValueStore);
  const configs = new Map();
  // Keys that refuse writes because their stored value could not be read.
  const lockedKeys = new Set();
  // Each key's latest write, which resolves to whether it succeeded.
  const latestWrites = new Map();
  let store;
  let persistor;

  const scheduleWrite = (storageKey, write) => {
    const result = Promise.resolve(latestWrites.get(storageKey))
      .then(write)
      .then(
        () => true,
        error => {
          crashReporter.recordError(error);
          return false;
        },
      );
    latestWrites.set(storageKey, result);
    return result;
  };

  const storage = {
    getItem: chunkedStorage.getItem,
    setItem: async (storageKey, value) =>
      !lockedKeys.has(storageKey) &&
      scheduleWrite(storageKey, () =>
        chunkedStorage.setItem(storageKey, value),
      ),
    removeItem: storageKey =>
      scheduleWrite(storageKey, () => chunkedStorage.removeItem(storageKey)),
  };

  /**
   * An irreplaceable value that cannot be parsed would lock its key for good.
   * It moves to a key of its own instead, and the slice starts anew.
   */
  const readStoredState = async config => {
    const text = await chunkedStorage.getItem(config.storageKey);
    try {
      return await getStoredState({
        ...config,
        storage: {getItem: async () => text},
      });
    } catch (error) {
      if (!config.isIrreplaceable) {
        throw error;
      }
      await chunkedStorage.setItem(
        `${config.storageKey}:corrupt:${Date.now()}`,
        text,
      );
      crashReporter.recordError(error);
      return {
        ...(await config.createRecoveryState?.(device)),
        _persist: {version: config.version},
      };
    }
  };

  /** Returns `{state}`, or null when the read or the migration fails. */
  const readSlice = async config => {
    try {
      const storedState = await readStoredState(config);
      return {state: await config.convertState(storedState, config.version)};
    } catch (error) {
      crashReporter.recordError(error);
      return null;
    }
  };

  const readInitialState = async config => {
    const result = await readSlice(config);
    if (!result) {
      lockedKeys.add(config.storageKey);
    }
    return result?.state;
  };

  return {
    /** Returns the slice's reducer, stored under a key of its own. */
    createReducer: ({name, reducer, persistence}) => {
      const {migrate = discardOtherVersion, ...options} = persistence;
      const config = {
        ...options,
        key: name,
        keyPrefix: KEY_PREFIX,
        storageKey: KEY_PREFIX + name,
        storage,
        timeout: 0,
        getStoredState: readInitialState,
        convertState: migrate,
      };
      configs.set(name, config);
      return persistReducer(config, reducer);
    },

    /** Loads every stored slice into `reduxStore`. */
    restoreSlices: async reduxStore => {
      store = reduxStore;
      await new Promise(resolve => {
        persistor = persistStore(store, null, resolve);
      });
      // This flush spends the write of the initial state while the unread keys
      // are locked. A later write carries new data, which may replace a cache.
      persistor.flush();
      [...configs.values()]
        .filter(config => !config.isIrreplaceable)
        .forEach(config => lockedKeys.delete(config.storageKey));
    },

    isLocked: name => lockedKeys.has(configs.get(name).storageKey),

    /** Reads a slice again if its read failed. */
    retryRestore: async name => {
      const config = configs.get(name);
      if (!lockedKeys.has(config.storageKey)) {
        return;
      }
      const result = await readSlice(config);
      // A concurrent call may have unlocked the key, and the slice changed since.
      if (result && lockedKeys.delete(config.storageKey)) {
        store.dispatch({type: REHYDRATE, key: name, payload: result.state});
      }
    },

    /** Resolves once the slices are on disk; rejects with `storage_failed`. */
    saveSlices: async names => {
      persistor.flush();
      const results = await Promise.all(
        names
          .map(name => configs.get(name).storageKey)
          .map(key => !lockedKeys.has(key) && latestWrites.get(key)),
      );
      if (results.includes(false)) {
        throw createLocalError('storage_failed');
      }
    },

    /** Removes the slices from disk, even those that could not be read. */
    eraseSlices: async names => {
      persistor.flush();
      await Promise.all(
        names.map(name => storage.removeItem(configs.get(name).storageKey)),
      );
    },

    /** Starts the writes that wait on a timer, which Android pauses in the background. */
    flushSlices: () => persistor?.flush(),
  };
};
