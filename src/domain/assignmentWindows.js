import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import moment from 'moment-timezone';
import {
  addDays,
  combineDateAndTime,
  countDaysBetween,
  countSecondsBetween,
  getLocalDate,
  getLocalTime,
  listDates,
} from './localDate';

// A window is {start, end}: two instants, half-open, within one local day.

/** How many days after its date the assign sheet offers. */
export const MAX_EXTRA_DAY_COUNT = 20;

const MIDNIGHT = '00:00';
const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_START_TIME = '08:00';
const DEFAULT_DURATION_MINUTES = 8 * 60;
const SLOT_MINUTES = 60;

const parseTime = time => moment.utc(time, 'HH:mm');

export const addMinutesToTime = (time, minuteCount) =>
  parseTime(time).add(minuteCount, 'minutes').format('HH:mm');

/** Returns the wall-clock minutes from `startTime` until it is next `endTime`. */
export const countMinutesUntil = (startTime, endTime) => {
  const difference = parseTime(endTime).diff(parseTime(startTime), 'minutes');
  return difference > 0 ? difference : difference + MINUTES_PER_DAY;
};

export const isWeekend = date => moment.utc(date).isoWeekday() > 5;

export const isOvernight = ({startTime, endTime}) =>
  endTime <= startTime && endTime !== MIDNIGHT;

export const hasOverlap = (window, other) =>
  Date.parse(window.start) < Date.parse(other.end) &&
  Date.parse(other.start) < Date.parse(window.end);

const buildWindow = (date, startTime, endTime, timeZone) => ({
  start: combineDateAndTime(date, startTime, timeZone),
  end: combineDateAndTime(
    endTime === MIDNIGHT ? addDays(date, 1) : date,
    endTime,
    timeZone,
  ),
});

/** Returns the windows of a schedule, in order: one a day, or two if it is overnight. */
export const buildWindows = (schedule, timeZone) => {
  const {date, extraDates = [], startTime, endTime} = schedule;
  return sortBy([date, ...extraDates]).flatMap(day =>
    isOvernight(schedule)
      ? [
          buildWindow(day, startTime, MIDNIGHT, timeZone),
          buildWindow(addDays(day, 1), MIDNIGHT, endTime, timeZone),
        ]
      : [buildWindow(day, startTime, endTime, timeZone)],
  );
};

export const getSchedule = ({start, end}, timeZone) => ({
  date: getLocalDate(start, timeZone),
  startTime: getLocalTime(start, timeZone),
  endTime: getLocalTime(end, timeZone),
});

/** Keeps the window's wall-clock times, also across a clock change. */
export const moveWindowToDate = (window, date, timeZone) => {
  const {startTime, endTime} = getSchedule(window, timeZone);
  return buildWindow(date, startTime, endTime, timeZone);
};

const readPlan = ({plannedStart, plannedEnd, estimatedHours}, timeZone) => {
  const plan = getSchedule({start: plannedStart, end: plannedEnd}, timeZone);
  const isMultiDay =
    countSecondsBetween(plannedStart, plannedEnd) > MINUTES_PER_DAY * 60;
  const dailyMinutes =
    isMultiDay && plan.endTime <= plan.startTime
      ? DEFAULT_DURATION_MINUTES
      : countMinutesUntil(plan.startTime, plan.endTime);
  const lastSecond = Date.parse(plannedEnd) - 1000;
  return {
    ...plan,
    lastDate: isMultiDay ? getLocalDate(lastSecond, timeZone) : plan.date,
    // The estimate covers the whole crew and all days, so it only shortens a day.
    durationMinutes: Math.min(
      dailyMinutes,
      Math.round(estimatedHours * 60) || dailyMinutes,
    ),
  };
};

/**
 * Returns the schedule that the assign sheet starts with. `date` and `startTime`
 * are what the user pointed at; the work order's plan and estimate give the rest.
 */
export const getDefaultSchedule = ({
  workOrder,
  date,
  startTime,
  today,
  timeZone,
}) => {
  const plan = workOrder && readPlan(workOrder, timeZone);
  const firstDate = date ?? (plan?.date > today ? plan.date : today);
  const firstTime = startTime ?? plan?.startTime ?? DEFAULT_START_TIME;
  const durationMinutes =
    plan?.durationMinutes ??
    (startTime ? SLOT_MINUTES : DEFAULT_DURATION_MINUTES);
  // A start that the user picked late in the day does not imply a night shift.
  const maxMinutes = startTime
    ? countMinutesUntil(startTime, MIDNIGHT)
    : MINUTES_PER_DAY;
  const laterPlannedDates =
    !date && workOrder?.status === 'open' && plan.lastDate > firstDate
      ? listDates(addDays(firstDate, 1), plan.lastDate)
      : [];
  return {
    date: firstDate,
    extraDates: laterPlannedDates
      .slice(0, MAX_EXTRA_DAY_COUNT)
      .filter(day => !isWeekend(day) || day === plan.lastDate),
    startTime: firstTime,
    endTime: addMinutesToTime(firstTime, Math.min(durationMinutes, maxMinutes)),
  };
};

export const addWeekdays = (date, dayCount) => {
  let result = date;
  for (let remainingCount = dayCount; remainingCount > 0; ) {
    result = addDays(result, 1);
    remainingCount -= isWeekend(result) ? 0 : 1;
  }
  return result;
};

/** Maps each of the sorted `dates` to its new date, keeping the gaps between them. */
const mapShiftedDates = (dates, firstDate, skipsWeekends) => {
  const newDates = {[dates[0]]: firstDate};
  dates.slice(1).forEach((date, previousIndex) => {
    const previousDate = dates[previousIndex];
    const gap = listDates(addDays(previousDate, 1), date);
    const weekdayCount = gap.filter(day => !isWeekend(day)).length;
    newDates[date] = skipsWeekends
      ? addWeekdays(newDates[previousDate], Math.max(1, weekdayCount))
      : addDays(newDates[previousDate], gap.length);
  });
  return newDates;
};

/** Returns `{assignment, window}` for each assignment, with the earliest on `firstDate`. */
export const shiftAssignments = (
  assignments,
  {firstDate, skipsWeekends},
  timeZone,
) => {
  // The second half of an overnight pair stays with the first.
  const shiftDates = assignments.map(({employeeId, start}) => {
    const firstHalf =
      getLocalTime(start, timeZone) === MIDNIGHT &&
      assignments.find(
        other => other.employeeId === employeeId && other.end === start,
      );
    return getLocalDate(firstHalf ? firstHalf.start : start, timeZone);
  });
  const newDates = mapShiftedDates(
    sortBy(uniq(shiftDates)),
    firstDate,
    skipsWeekends,
  );
  return assignments.map((assignment, index) => {
    const shiftDate = shiftDates[index];
    const date = addDays(
      getLocalDate(assignment.start, timeZone),
      countDaysBetween(shiftDate, newDates[shiftDate]),
    );
    return {assignment, window: moveWindowToDate(assignment, date, timeZone)};
  });
};
