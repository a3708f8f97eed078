import {createSlice} from '@reduxjs/toolkit';
import difference from 'lodash-es/difference';
import union from 'lodash-es/union';
import {accountDataErased} from './sessionSlice';

const MAX_JOB_COUNT = 50;

// The jobs whose "Start time?" has been answered since the phone reached their site.
const initialState = {answeredJobIds: []};

const slice = createSlice({
  name: 'arrivals',
  initialState,
  reducers: {
    arrivalAnswered(state, {payload: jobIds}) {
      state.answeredJobIds = union(state.answeredJobIds, jobIds).slice(
        -MAX_JOB_COUNT,
      );
    },
    siteLeft(state, {payload: jobIds}) {
      state.answeredJobIds = difference(state.answeredJobIds, jobIds);
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDataErased, () => initialState),
});

export const arrivalsSlice = {
  ...slice,
  persistence: {version: 1, whitelist: ['answeredJobIds']},
};

export const {arrivalAnswered, siteLeft} = slice.actions;

export const selectAnsweredJobIds = state => state.arrivals.answeredJobIds;
