import {createSelector} from '@reduxjs/toolkit';

import {applyAcknowledgements} from '~domain/jobs';
import {ACKNOWLEDGE_JOB, jobApi} from '~services/jobService';

import {createSyncedSlice} from '../createSyncedSlice';
import {createActionsSelector} from './pendingActionsSlice';

export const jobsSlice = createSyncedSlice({
  name: 'jobs',
  version: 1,
  endpoint: jobApi.endpoints.listJobs,
});

/** Returns the employee's jobs from seven days ago on, earliest first. */
export const selectJobs = createSelector(
  [jobsSlice.selectData, createActionsSelector(ACKNOWLEDGE_JOB)],
  (data, actions) =>
    applyAcknowledgements(
      data?.items ?? [],
      actions.map(action => action.payload),
    ),
);
