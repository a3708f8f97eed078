import {TOKEN_KEY} from '../storageKeys.json';

export const keyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStore = {
  getToken: () => keyValueStore.getItem(TOKEN_KEY),
  setToken: token => keyValueStore.setItem(TOKEN_KEY, token),
  clearToken: () => keyValueStore.removeItem(TOKEN_KEY),
};
