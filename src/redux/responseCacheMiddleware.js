import {isFulfilled, isPending, isRejectedWithValue} from '@reduxjs/toolkit';
import {api} from '~services/api';
import {getCacheSlice} from './slices/responseCacheSlice';
import {syncedEndpoints} from './syncedSlices';

const REVOKING_STATUSES = [403, 404];

const isCacheableQuery = action =>
  action.meta?.arg?.type === 'query' &&
  !syncedEndpoints.some(({name}) => name === action.meta.arg.endpointName);

const preloadQuery = ({dispatch, getState}, query) => {
  const {endpointName, originalArgs: arg, queryCacheKey} = query;
  const json = getCacheSlice(endpointName).selectors.selectJson(
    getState(),
    queryCacheKey,
  );
  const {data} = api.endpoints[endpointName].select(arg)(getState());
  if (json && data === undefined) {
    const entry = {endpointName, arg, value: JSON.parse(json)};
    dispatch(api.util.upsertQueryEntries([entry], {keepRequestState: true}));
  }
};

/**
 * Stores each query's response, and gives it back as `data` when the query
 * next starts with none. RTK Query's own cache cannot serve for this: it drops
 * an unused entry on expiry and on every invalidation.
 */
export const responseCacheMiddleware = store => next => action => {
  const result = next(action);
  if (!isCacheableQuery(action)) {
    return result;
  }
  const {endpointName, queryCacheKey: key} = action.meta.arg;
  const {responseReceived, responseRevoked} =
    getCacheSlice(endpointName).actions;
  if (isPending(action)) {
    preloadQuery(store, action.meta.arg);
  } else if (isFulfilled(action) && action.payload !== undefined) {
    store.dispatch(
      responseReceived({key, json: JSON.stringify(action.payload)}),
    );
  } else if (
    isRejectedWithValue(action) &&
    REVOKING_STATUSES.includes(action.payload.status)
  ) {
    store.dispatch(responseRevoked(key));
  }
  return result;
};
