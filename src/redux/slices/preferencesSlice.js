import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'preferences',
  initialState: {
    /** @type {'system' | 'light' | 'dark'} */
    appearance: 'system',
  },
  reducers: {
    appearanceChanged(state, {payload: appearance}) {
      state.appearance = appearance;
    },
  },
});

export const preferencesSlice = {
  ...slice,
  persistence: {version: 1, whitelist: ['appearance']},
};

export const {appearanceChanged} = slice.actions;

export const selectAppearance = state => state.preferences.appearance;
