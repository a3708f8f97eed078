import {createSlice} from '@reduxjs/toolkit';
import takeWhile from 'lodash-es/takeWhile';
import {accountDataErased} from './sessionSlice';

const MAX_TOTAL_LENGTH = 1500000;
const MAX_ENTRY_LENGTH = MAX_TOTAL_LENGTH / 2;

// `{key, json}` for each query's last response, the most recent first.
const initialState = {entries: []};

const omitKey = (entries, key) => entries.filter(entry => entry.key !== key);

const slice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responseReceived(state, {payload: entry}) {
      const others = omitKey(state.entries, entry.key);
      const entries =
        entry.json.length > MAX_ENTRY_LENGTH ? others : [entry, ...others];
      let totalLength = 0;
      state.entries = takeWhile(entries, ({key, json}) => {
        totalLength += key.length + json.length;
        return totalLength <= MAX_TOTAL_LENGTH;
      });
    },
    responseRevoked(state, {payload: key}) {
      state.entries = omitKey(state.entries, key);
    },
    responsesCleared: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(accountDataErased, () => initialState),
});

export const responseCacheSlice = {
  ...slice,
  persistence: {version: 1, whitelist: ['entries'], throttle: 2000},
};

export const {responseReceived, responseRevoked, responsesCleared} =
  slice.actions;

export const selectCachedJson = (state, key) =>
  state.responseCache.entries.find(entry => entry.key === key)?.json;
