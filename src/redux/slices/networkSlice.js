import {createSlice} from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: {
    // The device's report, which says nothing about the route to the API.
    isConnected: true,
    // Whether the latest request was answered.
    isApiReachable: true,
  },
  reducers: {
    connectionChanged(state, {payload: isConnected}) {
      state.isConnected = isConnected;
    },
    reachabilityChanged(state, {payload: isApiReachable}) {
      state.isApiReachable = isApiReachable;
    },
  },
});

export const {connectionChanged, reachabilityChanged} = networkSlice.actions;

export const selectIsConnected = state => state.network.isConnected;
export const selectIsApiReachable = state => state.network.isApiReachable;
export const selectIsOffline = state =>
  !selectIsConnected(state) || !selectIsApiReachable(state);
