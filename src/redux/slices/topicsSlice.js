import {createSlice} from '@reduxjs/toolkit';

/** When each topic was last refreshed, in epoch milliseconds. */
export const topicsSlice = createSlice({
  name: 'topics',
  initialState: {},
  reducers: {
    topicsRefreshed(state, {payload: {topics, time}}) {
      for (const topic of topics) {
        state[topic] = time;
      }
    },
  },
});

export const {topicsRefreshed} = topicsSlice.actions;

export const selectRefreshedAt = (state, topic) => state.topics[topic] ?? 0;
