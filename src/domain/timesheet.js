import max from 'lodash-es/max';
import min from 'lodash-es/min';
import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';
import without from 'lodash-es/without';
import {countSecondsBetween, getEndOfDay, getStartOfDay} from './localDate';
import {getTarget, listSegments, resolveTimer} from './timers';

const BLANK_ENTRY = {status: 'submitted', flags: [], note: '', version: 1};

const getSegmentStatus = (segment, stored) => {
  if (!segment.end) {
    return 'running';
  }
  return stored?.end === segment.end ? stored.status : 'submitted';
};

/** Returns null while the server's entries of the timer are up to date. */
const deriveEntries = (timer, {end, flags}, storedEntries, now) => {
  if (end && end === timer.endedAt) {
    return null;
  }
  return listSegments(timer, end, now).map(segment => {
    const stored = storedEntries.find(entry => entry.id === segment.id);
    return {
      ...BLANK_ENTRY,
      ...getTarget(timer),
      source: 'timer',
      timerId: timer.id,
      ...stored,
      ...segment,
      status: getSegmentStatus(segment, stored),
      flags: union(without(stored?.flags, ...timer.flags), flags),
    };
  });
};

/** Replaces the entries of each timer that runs, or whose end the server does not know yet. */
export const applyTimers = (entries, timers, now) =>
  timers.reduce((result, timer, index) => {
    const resolution = resolveTimer(timers, index, now);
    const derived = deriveEntries(timer, resolution, entries, now);
    return derived
      ? [...result.filter(entry => entry.timerId !== timer.id), ...derived]
      : result;
  }, entries);

const applyEntryChange = (entries, {type, id, fields}) => {
  if (type === 'delete') {
    return entries.filter(entry => entry.id !== id);
  }
  if (type === 'update') {
    return entries.map(entry =>
      entry.id === id ? {...entry, ...fields} : entry,
    );
  }
  return entries.some(entry => entry.id === id)
    ? entries
    : [...entries, {...BLANK_ENTRY, source: 'manual', id, ...fields}];
};

/** Lays `changes` ({type: 'create' | 'update' | 'delete', id, fields}) over entries. */
export const applyEntryChanges = (entries, changes) =>
  changes.reduce(applyEntryChange, entries);

/** Returns the entry's seconds so far. */
export const countEntrySeconds = (entry, now) =>
  Math.max(0, countSecondsBetween(entry.start, entry.end ?? now));

/** Counts a second that several intervals cover once, as pay does. They are in start order. */
const countUnionSeconds = intervals => {
  let coveredUntil;
  let seconds = 0;
  for (const {start, end} of intervals) {
    const newStart = max([start, coveredUntil]);
    seconds += Math.max(0, countSecondsBetween(newStart, end));
    coveredUntil = max([end, coveredUntil]);
  }
  return seconds;
};

/**
 * Returns a day's `workedSeconds`, and its `items` ({entry, seconds}) in start
 * order. An entry that crosses midnight gives each day that day's part.
 */
export const summarizeDay = (date, entries, {timeZone, now}) => {
  const dayStart = getStartOfDay(date, timeZone);
  const dayEnd = getEndOfDay(date, timeZone);
  const parts = sortBy(entries, 'start')
    .map(entry => ({
      entry,
      start: max([entry.start, dayStart]),
      end: min([entry.end ?? max([now, entry.start]), dayEnd]),
    }))
    .filter(
      ({entry, start, end}) =>
        start < end || (entry.start >= dayStart && entry.start < dayEnd),
    );
  return {
    date,
    workedSeconds: countUnionSeconds(parts),
    items: parts.map(part => ({
      entry: part.entry,
      seconds: countEntrySeconds(part),
    })),
  };
};
