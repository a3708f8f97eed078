import {TOKEN_KEY} from '../storageKeys.json';
import {openBlobDatabase} from './blobDatabase';

// The rows of a long value, such as a large company's calendar, would exceed localStorage's quota.
const CHUNK_KEY_PATTERN = /:\d:\d+$/;
const chunkDatabase = openBlobDatabase('chunks');

const chunkStorage = {
  getItem: async path => (await (await chunkDatabase).get(path))?.blob.text(),
  setItem: async (path, text) =>
    (await chunkDatabase).put({path, blob: new Blob([text])}),
  removeItem: async path => (await chunkDatabase).delete(path),
};

const getStorage = key =>
  CHUNK_KEY_PATTERN.test(key) ? chunkStorage : localStorage;

export const keyValueStore = {
  getItem: async key => getStorage(key).getItem(key),
  setItem: async (key, value) => getStorage(key).setItem(key, value),
  removeItem: async key => getStorage(key).removeItem(key),
};

export const tokenStore = {
  getToken: () => keyValueStore.getItem(TOKEN_KEY),
  setToken: token => keyValueStore.setItem(TOKEN_KEY, token),
  clearToken: () => keyValueStore.removeItem(TOKEN_KEY),
};
