import {createSelector} from '@reduxjs/toolkit';

import {applyAcknowledgements, applySiteLocations} from '~domain/jobs';
import {
  ACKNOWLEDGE_JOB,
  jobApi,
  SAVE_SITE_LOCATION,
} from '~services/jobService';

import {createSyncedSlice} from '../createSyncedSlice';
import {createActionsSelector} from './pendingActionsSlice';

export const jobsSlice = createSyncedSlice({
  name: 'jobs',
  version: 1,
  endpoint: jobApi.endpoints.listJobs,
});

const getPayloads = actions => actions.map(action => action.payload);

/** Returns the function that lays the pending actions over a job. */
export const selectJobOverlay = createSelector(
  [
    createActionsSelector(ACKNOWLEDGE_JOB),
    createActionsSelector(SAVE_SITE_LOCATION),
  ],
  (acknowledgements, siteLocations) => job =>
    applySiteLocations(
      applyAcknowledgements(job, getPayloads(acknowledgements)),
      getPayloads(siteLocations),
    ),
);

/** Returns the employee's jobs from seven days ago on, earliest first. */
export const selectJobs = createSelector(
  [jobsSlice.selectData, selectJobOverlay],
  (data, applyOverlay) => data?.items.map(applyOverlay) ?? [],
);
