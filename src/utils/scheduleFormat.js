import groupBy from 'lodash-es/groupBy';
import moment from 'moment-timezone';
import {isCancelled} from '~domain/assignments';
import {getEstimatedSeconds} from '~domain/projects';
import {formatCount, formatDuration} from './numberFormat';
import {formatList, getFirstName, joinDetails} from './textFormat';

// Each `format` parameter is the result of useFormat.

const MAX_NAMED_COUNT = 4;
const FIRST_DAYTIME_HOUR = 7;
const LAST_DAYTIME_HOUR = 18;

export const TIME_OFF_LABELS = {
  vacation: 'Vacation',
  sick: 'Sick',
  other: 'Time off',
};

export const formatFirstNames = people =>
  formatList(people.map(({name}) => getFirstName(name)));

/** Formats an instant as "8 AM" or "7:30 AM". */
export const formatShortTime = (instant, format) =>
  format.formatTime(instant).replace(':00', '');

/** Formats a window as "1–4:30". One that is not within daytime keeps its halves: "10p–12a". */
export const formatShortWindow = ({start, end}, format) => {
  const times = [start, end].map(instant =>
    moment.utc(format.formatTime(instant), 'h:mm A'),
  );
  const isDaytime = times.every(
    time =>
      time.hour() >= FIRST_DAYTIME_HOUR && time.hour() <= LAST_DAYTIME_HOUR,
  );
  return times
    .map(time => time.format(isDaytime ? 'h:mm' : 'h:mma'))
    .map(text => text.replace(':00', '').replace('m', ''))
    .join('–');
};

const describeOwnConflicts = (conflicts, format, hasDates) => {
  const name = getFirstName(conflicts[0].employeeName);
  const jobs = conflicts
    .filter(conflict => !conflict.timeOffType)
    .map(({workOrderTitle, start, end}) => {
      const day = hasDates ? `${format.formatDay(start)}, ` : '';
      return `${workOrderTitle}, ${day}${format.formatTimeRange(start, end)}`;
    });
  const daysOff = conflicts
    .filter(conflict => conflict.timeOffType)
    .map(({start}) => format.formatDate(start));
  return [
    jobs.length > 0 && `${name} is already on ${jobs.join(', and ')}.`,
    daysOff.length > 0 && `${name} is off on ${formatList(daysOff)}.`,
  ];
};

/** Names the jobs and days off that are in the way. `hasDates` adds each job's day. */
export const describeConflicts = (conflicts, format, {hasDates} = {}) => {
  const named = conflicts.slice(0, MAX_NAMED_COUNT);
  const otherCount = conflicts.length - named.length;
  return [
    ...Object.values(groupBy(named, 'employeeId')).flatMap(own =>
      describeOwnConflicts(own, format, hasDates),
    ),
    otherCount > 0 && `And ${formatCount(otherCount, 'more conflict')}.`,
  ]
    .filter(Boolean)
    .join(' ');
};

/** Says what the server holds after someone else's edit; `current` is from a stale_version error. */
export const describeStaleAssignment = (current, format) => {
  const subject = `${getFirstName(current.employeeName)}’s assignment`;
  const window = format.formatDateTimeRange(current.start, current.end);
  return isCancelled(current)
    ? `Someone else cancelled or reassigned ${subject}.`
    : `Someone else changed ${subject}. It is now ${window}.`;
};

/** Formats seconds as hours with at most one decimal and no unit: "7.5". */
export const formatDecimalHours = seconds =>
  String(Math.round(seconds / 360) / 10);

/** Describes a work order below its title: "Harbor Dental · Jan 15 · 6h". */
export const describeWorkOrder = (workOrder, format) =>
  joinDetails(
    workOrder.projectName,
    format.formatDate(workOrder.plannedStart),
    workOrder.estimatedHours > 0 &&
      formatDuration(getEstimatedSeconds(workOrder)),
  );

/** `overtimes` are items of POST /availability. */
export const describeAddedOvertime = overtimes => {
  const amounts = overtimes
    .slice(0, MAX_NAMED_COUNT)
    .map(
      ({name, addedOvertimeSeconds}) =>
        `${formatDuration(addedOvertimeSeconds)} for ${getFirstName(name)}`,
    );
  const otherCount = overtimes.length - amounts.length;
  const others = otherCount > 0 ? [`some for ${otherCount} more`] : [];
  return `This adds overtime: ${formatList([...amounts, ...others])}.`;
};
