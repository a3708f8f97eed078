import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import {hasOverlap} from './assignmentWindows';
import {hasEnded} from './jobs';
import {getEndOfDay, getLocalDate, getStartOfDay} from './localDate';

/**
 * Lays queued actions over the server's assignments. Each payload lists
 * assignments as the action leaves them; a server version as new as that wins.
 */
export const applyAssignmentActions = (assignments, actions) => {
  if (actions.length === 0) {
    return assignments;
  }
  const assignmentsById = new Map(assignments.map(item => [item.id, item]));
  for (const {payload, isAccepted} of actions) {
    for (const changed of payload.assignments) {
      if (changed.version > (assignmentsById.get(changed.id)?.version ?? 0)) {
        assignmentsById.set(changed.id, {...changed, isUnsent: !isAccepted});
      }
    }
  }
  return sortBy([...assignmentsById.values()], 'start');
};

export const isCancelled = assignment => assignment.status === 'cancelled';

export const findTimeOff = (timeOff, date) =>
  timeOff.find(({startDate, endDate}) => startDate <= date && date <= endDate);

const isUndelivered = ({delivery}) =>
  delivery === 'undelivered' || delivery === 'emailed';

/** Returns the one state that a calendar block shows, the most urgent first. */
export const getAssignmentState = (
  assignment,
  {now, isOnTheClock, hasConflict, isDayOff},
) => {
  if (isOnTheClock) {
    return 'onTheClock';
  }
  if (assignment.workOrderStatus === 'done') {
    return 'done';
  }
  if (hasEnded(assignment, now)) {
    return 'ended';
  }
  if (isDayOff) {
    return 'dayOff';
  }
  if (hasConflict) {
    return 'overlap';
  }
  return getNoticeState(assignment);
};

/** Returns how far the assignment has got towards its employee. */
export const getNoticeState = assignment => {
  if (assignment.isUnsent) {
    return 'unsent';
  }
  if (isUndelivered(assignment)) {
    return 'undelivered';
  }
  if (assignment.status === 'acknowledged') {
    return 'acknowledged';
  }
  return assignment.delivery ?? 'assigned';
};

/**
 * Returns what is left of a work order when `opened` cannot go ahead:
 * the assignments that have not started, and the unfinished ones of its day.
 */
export const listRemainingAssignments = (assignments, opened, now, timeZone) =>
  assignments.filter(
    assignment =>
      Date.parse(assignment.start) > now ||
      (!hasEnded(assignment, now) &&
        getLocalDate(assignment.start, timeZone) ===
          getLocalDate(opened.start, timeZone)),
  );

/** Returns what is in the way of the employee's `windows` on a loaded calendar, in the server's shape. */
export const listConflicts = (
  calendar,
  {id: employeeId, name: employeeName},
  {windows, replacedAssignmentId},
  timeZone,
) => {
  const isOwn = record => record.employeeId === employeeId;
  const overlaps = calendar.assignments.filter(
    assignment =>
      isOwn(assignment) &&
      assignment.id !== replacedAssignmentId &&
      windows.some(window => hasOverlap(window, assignment)),
  );
  const dates = uniq(windows.map(({start}) => getLocalDate(start, timeZone)));
  const daysOff = dates.flatMap(date => {
    const timeOff = findTimeOff(calendar.timeOff.filter(isOwn), date);
    return timeOff
      ? {
          employeeId,
          employeeName,
          start: getStartOfDay(date, timeZone),
          end: getEndOfDay(date, timeZone),
          timeOffType: timeOff.type,
        }
      : [];
  });
  return [...overlaps, ...daysOff];
};

const STATUS_ORDER = ['free', 'busy', 'off'];

const getAvailabilityStatus = conflicts => {
  if (conflicts.some(conflict => conflict.timeOffType)) {
    return 'off';
  }
  return conflicts.length > 0 ? 'busy' : 'free';
};

/**
 * Answers a POST /availability `request` from a loaded calendar, for use offline.
 * The items have no hours, and the server still checks the queued change.
 */
export const estimateAvailability = (calendar, request, timeZone) => {
  const items = calendar.employees
    .filter(({active}) => active)
    .map(employee => {
      const {id: employeeId, name, role} = employee;
      const conflicts = listConflicts(calendar, employee, request, timeZone);
      const status = getAvailabilityStatus(conflicts);
      return {employeeId, name, role, status, conflicts};
    });
  return sortBy(items, ({status}) => STATUS_ORDER.indexOf(status));
};
