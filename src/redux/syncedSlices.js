import {accountApi} from '~services/accountService';

/** The slices made by `createSyncedSlice`. */
export const syncedSlices = [];

/** The queries that stay subscribed while someone is signed in. */
export const syncedEndpoints = [
  accountApi.endpoints.getAccount,
  ...syncedSlices.map(slice => slice.endpoint),
];
