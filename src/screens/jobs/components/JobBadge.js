import {Badge} from '~components';
import {hasEnded, isDone, needsAcknowledgement, wasChanged} from '~domain/jobs';
import useActiveTimer from '~hooks/time/useActiveTimer';
import useNow from '~hooks/useNow';
import {STATUS_BADGES} from '~utils/timeLabels';

const getBadge = (job, timerState, now) => {
  if (timerState) {
    return STATUS_BADGES[timerState];
  }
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

/** A work order can span days, so only today's job shows the state of its timer. */
const JobBadge = ({job, isToday}) => {
  const timer = useActiveTimer();
  const isTimed = isToday && timer?.workOrderId === job.workOrder.id;

  return <Badge {...getBadge(job, isTimed && timer.state, useNow())} />;
};

export default JobBadge;
