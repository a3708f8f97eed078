import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {hasCoordinates, hasLeftSite, isAtSite} from '~domain/geofence';
import {hasEnded, isDone} from '~domain/jobs';
import useRunningWorkOrderId from '~hooks/time/useRunningWorkOrderId';
import {
  arrivalAnswered,
  selectAnsweredJobIds,
  siteLeft,
} from '~redux/slices/arrivalsSlice';
import usePosition from './usePosition';

const getIds = jobs => jobs.map(job => job.id);

/**
 * Returns the one of `jobs` to offer "Start time?" for, if any, and
 * `dismissPrompt`. A running timer or a dismissal answers the prompt until the
 * phone has been seen away from the site.
 */
const useSitePrompt = (jobs, {mayRequestPermission = false} = {}) => {
  const dispatch = useDispatch();
  const answeredIds = useSelector(selectAnsweredJobIds);
  const runningWorkOrderId = useRunningWorkOrderId();
  const locatedJobs = jobs.filter(
    job => hasCoordinates(job.workOrder) && !isDone(job),
  );
  const position = usePosition({
    isEnabled: locatedJobs.length > 0,
    mayRequestPermission,
  });

  const isAnswered = job => answeredIds.includes(job.id);
  const isRunning = job => job.workOrder.id === runningWorkOrderId;

  useEffect(() => {
    const startedJobs = jobs.filter(job => isRunning(job) && !isAnswered(job));
    const leftJobs = locatedJobs.filter(
      job =>
        position &&
        hasLeftSite(position, job.workOrder) &&
        isAnswered(job) &&
        !isRunning(job),
    );
    if (startedJobs.length > 0) {
      dispatch(arrivalAnswered(getIds(startedJobs)));
    }
    if (leftJobs.length > 0) {
      dispatch(siteLeft(getIds(leftJobs)));
    }
  });

  const nearbyJobs = locatedJobs.filter(
    job => position && isAtSite(position, job.workOrder),
  );
  const unansweredJobs = nearbyJobs.some(isRunning)
    ? []
    : nearbyJobs.filter(job => !isAnswered(job));

  return {
    job:
      unansweredJobs.find(job => !hasEnded(job, Date.now())) ??
      unansweredJobs[0],
    dismissPrompt: () => dispatch(arrivalAnswered(getIds(unansweredJobs))),
  };
};

export default useSitePrompt;
