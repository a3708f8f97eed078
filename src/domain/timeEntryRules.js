import max from 'lodash-es/max';
import min from 'lodash-es/min';
import sortBy from 'lodash-es/sortBy';
import {addSeconds, countSecondsBetween, SECONDS_PER_HOUR} from './localDate';

export const MAX_ENTRY_SECONDS = 24 * SECONDS_PER_HOUR;
const DEFAULT_ENTRY_SECONDS = SECONDS_PER_HOUR;
const MIN_GAP_SECONDS = 5 * 60;
const MAX_GAP_SECONDS = 8 * SECONDS_PER_HOUR;
const FORGOTTEN_TIMER_FLAGS = ['auto_stopped', 'long_duration'];

const truncateToMinute = instant =>
  addSeconds(instant, -new Date(instant).getUTCSeconds());

/** `min` skips the missing end of a running entry, which therefore has no bound. */
const areOverlapping = (left, right) =>
  max([left.start, right.start]) < min([left.end, right.end]);

/**
 * Returns the `{code}` with which the server would refuse `times`, or null; an
 * overlap also has the other `entry`. `original` is the entry being corrected.
 */
export const findTimesError = (times, {entries, original, now}) => {
  if (times.start === original?.start && times.end === original.end) {
    return null;
  }
  const seconds = countSecondsBetween(times.start, times.end);
  if (seconds <= 0) {
    return {code: 'before_start'};
  }
  if (seconds > MAX_ENTRY_SECONDS) {
    return {code: 'entry_too_long'};
  }
  if (times.end > max([now, original?.end])) {
    return {code: 'in_future'};
  }
  const entry = entries.find(
    other =>
      other.id !== original?.id &&
      areOverlapping(times, other) &&
      !(original && areOverlapping(original, other)),
  );
  return entry ? {code: 'entry_overlap', entry} : null;
};

/** Pickers have no seconds, so 10:00 after an entry that ends at 10:00:37 means that end. */
export const alignStart = (start, entries) =>
  max([
    start,
    ...entries
      .map(entry => entry.end)
      .filter(end => end && truncateToMinute(end) === start),
  ]);

/** Suggests the latest gap between `entries`, or its last hour if it is longer than a working day. */
export const suggestTimes = (entries, now) => {
  let end = truncateToMinute(now);
  for (const entry of sortBy(entries, 'start').reverse()) {
    const gapSeconds = countSecondsBetween(entry.end ?? now, end);
    if (gapSeconds > MAX_GAP_SECONDS) {
      break;
    }
    if (gapSeconds >= MIN_GAP_SECONDS) {
      return {start: entry.end, end};
    }
    end = min([end, entry.start]);
  }
  return {start: addSeconds(end, -DEFAULT_ENTRY_SECONDS), end};
};

export const needsReview = entry =>
  entry.flags.length > 0 && entry.status !== 'approved';

/** Returns the part of a forgotten timer after midnight, if moving the end of `original` to `end` cuts it off. */
export const findTimerRemainder = (end, {entries, original}) =>
  original && end < original.end
    ? entries.find(
        entry =>
          entry.timerId === original.timerId &&
          entry.start === original.end &&
          entry.status === 'submitted' &&
          !entry.isLocked &&
          entry.flags.some(flag => FORGOTTEN_TIMER_FLAGS.includes(flag)),
      )
    : undefined;

/** Returns why the employee cannot correct their own entry, as an error code, or null. */
export const findLockCode = (entry, activeTimer) => {
  if (entry.deletedAt) {
    return 'entry_deleted';
  }
  // Correcting the day before midnight would stop the timer too.
  if (activeTimer?.state === 'running' && activeTimer.id === entry.timerId) {
    return 'entry_running';
  }
  if (entry.isLocked) {
    return 'period_closed';
  }
  return entry.status === 'approved' ? 'entry_approved' : null;
};
