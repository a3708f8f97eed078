import {
  addSeconds,
  combineDateAndTime,
  getLocalDate,
  SECONDS_PER_HOUR,
  toInstant,
} from './localDate';

export const canApprove = entry =>
  entry.status === 'submitted' && !entry.isLocked && !entry.deletedAt;

/** Returns the dates of an entry's first and last second. */
const getEntryDates = ({start, end}, timeZone) => {
  const from = getLocalDate(start, timeZone);
  const lastDate = end ? getLocalDate(addSeconds(end, -1), timeZone) : from;
  return {from, to: lastDate > from ? lastDate : from};
};

const containsDate = ({from, to}, date) => from <= date && date <= to;

/**
 * Returns the days of an EmployeeReport that have anything to show, each with
 * its `timeOff` and the `entries` that touch it. An overnight entry is on both days.
 */
export const listReportedDays = (report, entries, timeZone) => {
  const datedEntries = entries.map(entry => ({
    entry,
    dates: getEntryDates(entry, timeZone),
  }));
  return report.days
    .map(day => ({
      ...day,
      timeOff: report.timeOff.find(dates => containsDate(dates, day.date)),
      entries: datedEntries
        .filter(({dates}) => containsDate(dates, day.date))
        .map(({entry}) => entry),
    }))
    .filter(
      day =>
        day.entries.length > 0 ||
        day.workedSeconds + day.assignedSeconds > 0 ||
        day.timeOff,
    );
};

const DEFAULT_BREAK_SECONDS = 30 * 60;
const BREAK_STEP_MS = 15 * 60 * 1000;

/** Suggests half an hour near the middle of `entry`, starting on a quarter hour. */
export const suggestBreak = ({start, end}) => {
  const middleMs = (Date.parse(start) + Date.parse(end)) / 2;
  const startMs = (Math.round(middleMs / BREAK_STEP_MS) - 1) * BREAK_STEP_MS;
  return {
    start: toInstant(startMs),
    end: addSeconds(startMs, DEFAULT_BREAK_SECONDS),
  };
};

const SHIFT_START_TIME = '08:00';
const DEFAULT_SHIFT_SECONDS = 8 * SECONDS_PER_HOUR;

/**
 * Suggests the times of a new entry on one of the open `days` up to `now`: the
 * first with an assignment and no time, or else the last.
 */
export const suggestShift = (days, timeZone, now) => {
  const today = getLocalDate(now, timeZone);
  const openDays = days.filter(day => !day.isClosed && day.date <= today);
  const day =
    openDays.find(
      ({assignedSeconds, workedSeconds}) =>
        assignedSeconds > 0 && workedSeconds === 0,
    ) ?? openDays.at(-1);
  if (!day) {
    return {};
  }
  const start = combineDateAndTime(day.date, SHIFT_START_TIME, timeZone);
  const end = addSeconds(start, day.assignedSeconds || DEFAULT_SHIFT_SECONDS);
  return end <= toInstant(now) ? {start, end} : {start};
};
