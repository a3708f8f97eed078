import {accountApi} from '~services/accountService';

import {jobsSlice} from './slices/jobsSlice';

/** The slices made by `createSyncedSlice`. */
export const syncedSlices = [jobsSlice];

/** The queries that stay subscribed while someone is signed in. */
export const syncedEndpoints = [
  accountApi.endpoints.getAccount,
  ...syncedSlices.map(slice => slice.endpoint),
];
