import {createSlice} from '@reduxjs/toolkit';
import {accountDataErased} from './sessionSlice';

const MAX_SHOWN_ID_COUNT = 500;

const initialState = {
  lastSequence: null,
  // The server repeats a notification until its confirmation arrives.
  shownIds: [],
};

const slice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationShown(state, {payload: {id, sequence}}) {
      state.lastSequence = Math.max(state.lastSequence ?? 0, sequence);
      state.shownIds = [...state.shownIds, id].slice(-MAX_SHOWN_ID_COUNT);
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDataErased, () => initialState),
});

export const notificationsSlice = {
  ...slice,
  persistence: {version: 1, whitelist: ['lastSequence', 'shownIds']},
};

export const {notificationShown} = slice.actions;

export const selectLastSequence = state => state.notifications.lastSequence;
export const selectWasShown = (state, id) =>
  state.notifications.shownIds.includes(id);
