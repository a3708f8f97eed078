import {createSelector} from '@reduxjs/toolkit';
import flow from 'lodash-es/flow';
import isEqual from 'lodash-es/isEqual';
import {
  applyAcknowledgements,
  applyProgress,
  applySiteLocations,
} from '~domain/jobs';
import {
  ACKNOWLEDGE_JOB,
  jobApi,
  SAVE_SITE_LOCATION,
} from '~services/jobService';
import {createSyncedSlice} from '../createSyncedSlice';
import {createActionsSelector, listPayloads} from './pendingActionsSlice';
import {selectDoneWorkOrderIds, selectTimers} from './timesheetSlice';

export const jobsSlice = createSyncedSlice({
  name: 'jobs',
  version: 1,
  endpoint: jobApi.endpoints.listJobs,
});

/** Returns the function that lays the pending actions over a job. */
export const selectJobOverlay = createSelector(
  [
    createActionsSelector(ACKNOWLEDGE_JOB),
    createActionsSelector(SAVE_SITE_LOCATION),
    selectTimers,
    selectDoneWorkOrderIds,
  ],
  (acknowledgements, siteLocations, timers, doneWorkOrderIds) =>
    flow(
      job => applyAcknowledgements(job, listPayloads(acknowledgements)),
      job => applySiteLocations(job, listPayloads(siteLocations)),
      job => applyProgress(job, {timers, doneWorkOrderIds}),
    ),
);

/** Returns the employee's jobs from seven days ago on, earliest first. */
export const selectJobs = createSelector(
  [jobsSlice.selectData, selectJobOverlay],
  (data, applyOverlay) => data?.items.map(applyOverlay) ?? [],
  // Replaying a long queue would otherwise reschedule the reminders for each action.
  {memoizeOptions: {resultEqualityCheck: isEqual}},
);

const selectJobsQuery = jobApi.endpoints.listJobs.select();

/** Returns when this process last loaded the jobs, or undefined. */
export const selectJobsLoadedAt = state =>
  selectJobsQuery(state).fulfilledTimeStamp;
