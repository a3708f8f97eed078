import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import {countSecondsBetween, getLocalDate} from './localDate';

/** An acknowledgement covers only the version that the employee saw. */
export const applyAcknowledgements = (job, acknowledgements) =>
  acknowledgements.some(
    ({id, version}) => id === job.id && version === job.version,
  )
    ? {...job, status: 'acknowledged'}
    : job;

export const applySiteLocations = (job, siteLocations) => {
  const site = siteLocations.find(
    ({workOrderId}) => workOrderId === job.workOrder.id,
  );
  return site
    ? {...job, workOrder: {...job.workOrder, lat: site.lat, lng: site.lng}}
    : job;
};

const setWorkOrderStatus = (job, status) =>
  job.workOrder.status === status
    ? job
    : {...job, workOrder: {...job.workOrder, status}};

/** Gives the work order the status that the phone's timers imply. */
export const applyProgress = (job, {timers, doneWorkOrderIds}) => {
  const {id} = job.workOrder;
  if (isDone(job) || doneWorkOrderIds.includes(id)) {
    return setWorkOrderStatus(job, 'done');
  }
  return timers.some(timer => timer.workOrderId === id)
    ? setWorkOrderStatus(job, 'in_progress')
    : job;
};

export const hasEnded = (job, now) => Date.parse(job.end) <= now;

export const isDone = job => job.workOrder.status === 'done';

export const needsAcknowledgement = (job, now) =>
  job.status === 'assigned' && !isDone(job) && !hasEnded(job, now);

/** Reports whether the office edited the assignment after creating it. */
export const wasChanged = job => job.version > 1;

/** Returns `{date, jobs}` for each local day that has jobs, in the jobs' order. */
export const groupJobsByDay = (jobs, timeZone) =>
  Object.entries(groupBy(jobs, job => getLocalDate(job.start, timeZone))).map(
    ([date, jobsOfDay]) => ({date, jobs: jobsOfDay}),
  );

export const sumAssignedSeconds = jobs =>
  sumBy(jobs, job => countSecondsBetween(job.start, job.end));
