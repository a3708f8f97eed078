import {Badge} from '~components';
import {hasEnded, isDone, needsAcknowledgement, wasChanged} from '~domain/jobs';
import useNow from '~hooks/useNow';

const getBadge = (job, now) => {
  if (isDone(job)) {
    return {label: 'Done', tone: 'neutral'};
  }
  if (needsAcknowledgement(job, now)) {
    return {label: wasChanged(job) ? 'Changed' : 'New', tone: 'warning'};
  }
  // The work order may be under way from another day; this job is not yet.
  if (job.workOrder.status === 'in_progress' && Date.parse(job.start) <= now) {
    return {label: 'In progress', tone: 'success'};
  }
  return hasEnded(job, now)
    ? {label: 'Not started', tone: 'neutral'}
    : {label: 'Scheduled', tone: 'info'};
};

const JobBadge = ({job}) => <Badge {...getBadge(job, useNow())} />;

export default JobBadge;
