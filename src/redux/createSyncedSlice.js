import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {accountDataErased} from './slices/sessionSlice';

/**
 * Creates a persisted slice that holds the latest response of a query with no
 * argument. Once listed in syncedSlices.js, the query stays subscribed while
 * someone is signed in, so its tags refresh it with no screen mounted.
 */
export const createSyncedSlice = ({name, version, endpoint}) => {
  const reducer = (state = {data: null}, action) => {
    if (endpoint.matchFulfilled(action)) {
      // Unchanged records keep their identity, which saves renders and writes.
      return {data: copyWithStructuralSharing(state.data, action.payload)};
    }
    return accountDataErased.match(action) ? {data: null} : state;
  };

  return {
    name,
    reducer,
    endpoint,
    persistence: {version, whitelist: ['data']},
    /** Returns the latest response, or null before the first one. */
    selectData: state => state[name].data,
  };
};
