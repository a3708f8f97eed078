import {accountApi} from '~services/accountService';
import {jobsSlice} from './slices/jobsSlice';
import {timesheetSlice} from './slices/timesheetSlice';

/** The slices made by `createSyncedSlice`. */
export const syncedSlices = [jobsSlice, timesheetSlice];

/** The queries that stay subscribed while someone is signed in. */
export const syncedEndpoints = [
  accountApi.endpoints.getAccount,
  ...syncedSlices.map(slice => slice.endpoint),
];
