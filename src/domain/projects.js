import max from 'lodash-es/max';
import min from 'lodash-es/min';
import {addDays, countDaysBetween, SECONDS_PER_HOUR} from './localDate';

/** The label and tone of each status, in the order of the filter. */
export const PROJECT_STATUSES = {
  active: {label: 'Active', tone: 'success'},
  planned: {label: 'Planned', tone: 'info'},
  on_hold: {label: 'On hold', tone: 'warning'},
  completed: {label: 'Completed', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'danger'},
};

const WORK_ORDER_STATUSES = {
  open: {label: 'To schedule', tone: 'warning'},
  scheduled: {label: 'Scheduled', tone: 'info'},
  in_progress: {label: 'In progress', tone: 'success'},
  done: {label: 'Done', tone: 'neutral'},
};

/** A value of the work order list's `status` parameter. */
export const UNFINISHED_STATUSES = 'open,scheduled,in_progress';

const ARCHIVED_BADGE = {label: 'Archived', tone: 'neutral'};

export const getProjectBadge = ({status, archivedAt}) =>
  archivedAt ? ARCHIVED_BADGE : PROJECT_STATUSES[status];

export const getWorkOrderBadge = ({status, archivedAt}) =>
  archivedAt ? ARCHIVED_BADGE : WORK_ORDER_STATUSES[status];

export const canSchedule = workOrder =>
  !workOrder.archivedAt &&
  !workOrder.projectArchivedAt &&
  workOrder.projectStatus !== 'cancelled' &&
  workOrder.status !== 'done';

export const getEstimatedSeconds = workOrder =>
  Math.round(workOrder.estimatedHours * SECONDS_PER_HOUR);

/** Returns where `phase` starts and ends within the whole plan, from 0 to 1. */
export const getTimelineSpan = (phase, phases) => {
  const firstDate = min(phases.map(({start}) => start));
  const dayCount =
    countDaysBetween(firstDate, max(phases.map(({end}) => end))) + 1;
  return {
    start: countDaysBetween(firstDate, phase.start) / dayCount,
    end: (countDaysBetween(firstDate, phase.end) + 1) / dayCount,
  };
};

export const isOverdue = (phase, today) => !phase.done && phase.end < today;

/** Returns the day after the plan's end, or `today` for an empty plan. */
export const getNextPhaseDate = (phases, today) =>
  phases.length > 0 ? addDays(max(phases.map(({end}) => end)), 1) : today;

/** Returns tomorrow, or the start of the unfinished part of the plan if that is later. */
export const getNextWorkDate = (phases, today) =>
  max([
    addDays(today, 1),
    min(phases.filter(({done}) => !done).map(({start}) => start)),
  ]);
