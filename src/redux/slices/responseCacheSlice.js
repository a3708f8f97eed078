import {createAction, createSlice} from '@reduxjs/toolkit';
import takeWhile from 'lodash-es/takeWhile';
import {accountDataErased} from './sessionSlice';

// `{key, json}` for each query's last response, the most recent first.
const initialState = {entries: []};

const omitKey = (entries, key) => entries.filter(entry => entry.key !== key);

export const responsesCleared = createAction('responseCache/responsesCleared');

/** A cache of `maxLength` characters, of which one response may take half. */
const createCacheSlice = ({name, maxLength, throttle}) => ({
  ...createSlice({
    name,
    initialState,
    reducers: {
      responseReceived(state, {payload: entry}) {
        const others = omitKey(state.entries, entry.key);
        const entries =
          entry.json.length > maxLength / 2 ? others : [entry, ...others];
        let totalLength = 0;
        state.entries = takeWhile(entries, ({key, json}) => {
          totalLength += key.length + json.length;
          return totalLength <= maxLength;
        });
      },
      responseRevoked(state, {payload: key}) {
        state.entries = omitKey(state.entries, key);
      },
    },
    selectors: {
      selectJson: (state, key) =>
        state.entries.find(entry => entry.key === key)?.json,
    },
    extraReducers: builder =>
      builder
        .addCase(accountDataErased, () => initialState)
        .addCase(responsesCleared, () => initialState),
  }),
  persistence: {version: 1, whitelist: ['entries'], throttle},
});

const responseCacheSlice = createCacheSlice({
  name: 'responseCache',
  maxLength: 1_500_000,
  throttle: 2000,
});

// A week of 500 people is 1.5 million characters. In the other cache it would
// evict every response, and be written again with each new one.
const calendarCacheSlice = createCacheSlice({
  name: 'calendarCache',
  maxLength: 4_000_000,
  throttle: 10_000,
});

export const responseCacheSlices = [responseCacheSlice, calendarCacheSlice];

export const getCacheSlice = endpointName =>
  endpointName === 'getCalendar' ? calendarCacheSlice : responseCacheSlice;
