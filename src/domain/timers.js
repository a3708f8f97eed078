import {sha1} from '@noble/hashes/legacy.js';
import {concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import findLastIndex from 'lodash-es/findLastIndex';
import memoize from 'lodash-es/memoize';
import min from 'lodash-es/min';
import pick from 'lodash-es/pick';
import sortBy from 'lodash-es/sortBy';
import uuid from 'react-native-uuid';
import {
  addSeconds,
  countSecondsBetween,
  getEndOfDay,
  getLocalDate,
  SECONDS_PER_HOUR,
} from './localDate';

// The server's timer rules, for actions that it has not received yet. Every
// instant here is in UTC and whole seconds, so instants compare as strings.

export const MAX_TIMER_SECONDS = 16 * SECONDS_PER_HOUR;
const LONG_TIMER_SECONDS = 12 * SECONDS_PER_HOUR;
const MAX_CLOCK_SKEW_SECONDS = 5 * 60;
const LENGTH_FLAGS = ['auto_stopped', 'long_duration'];

/** Returns what a timer or an entry is on: a work order or an activity. */
export const getTarget = record =>
  pick(record, ['workOrderId', 'workOrderTitle', 'projectName', 'activity']);

export const getTargetKey = record => record.workOrderId ?? record.activity;

/** Returns the target that stands for a job's work order. */
export const getJobTarget = ({workOrder, project}) => ({
  workOrderId: workOrder.id,
  workOrderTitle: workOrder.title,
  projectName: project.name,
});

// Each tap resolves every queued timer again, and moment is the slow part of that.
const getLimit = memoize(
  timer => addSeconds(timer.startedAt, MAX_TIMER_SECONDS),
  timer => timer.startedAt,
);
const getNextMidnight = memoize(
  (instant, timeZone) => getEndOfDay(getLocalDate(instant, timeZone), timeZone),
  (instant, timeZone) => `${instant} ${timeZone}`,
);

const createTimer = (event, timeZone) => ({
  ...getTarget(event),
  id: event.id,
  startedAt: event.occurredAt,
  splitAt: getNextMidnight(event.occurredAt, timeZone),
  isFinished: false,
  flags: [],
});

const applyStop = (timer, {type, occurredAt}) => ({
  ...timer,
  stoppedAt: min([timer.stoppedAt, occurredAt]),
  // The device recorded when the work ended, which a person's stop only estimated.
  haltedAt:
    timer.haltedAt && occurredAt > getLimit(timer) ? timer.haltedAt : undefined,
  isFinished: timer.isFinished || type === 'finish',
});

/**
 * Lays `events` ({type, id, occurredAt}) over the server's timers, and returns
 * the timers in start order. An event that they already reflect changes nothing.
 */
export const applyTimerEvents = (timers, events, timeZone) => {
  const timersById = new Map(timers.map(timer => [timer.id, timer]));
  for (const event of events) {
    if (event.type === 'start' && !timersById.has(event.id)) {
      timersById.set(event.id, createTimer(event, timeZone));
    }
  }
  for (const event of events) {
    if (event.type !== 'start' && timersById.has(event.id)) {
      timersById.set(event.id, applyStop(timersById.get(event.id), event));
    }
  }
  return sortBy([...timersById.values()], 'startedAt');
};

/** Returns the `end` (undefined while it runs) and `flags` of `timers[index]`. */
export const resolveTimer = (timers, index, now) => {
  const timer = timers[index];
  const limit = getLimit(timer);
  const nextStart = timers[index + 1]?.startedAt;
  const end = min([
    timer.stoppedAt,
    timer.haltedAt,
    nextStart <= limit ? nextStart : undefined,
  ]);
  const flags = timer.flags.filter(flag => !LENGTH_FLAGS.includes(flag));

  if (!end && !timer.endedAt && now < limit) {
    return {flags};
  }
  if (!end || end > limit) {
    return {end: limit, flags: [...flags, 'auto_stopped']};
  }
  if (end < timer.startedAt) {
    return {end: timer.startedAt, flags: [...flags, 'clock_skew']};
  }
  const isLong = countSecondsBetween(timer.startedAt, end) > LONG_TIMER_SECONDS;
  return {end, flags: isLong ? [...flags, 'long_duration'] : flags};
};

/** Returns the server's id for a timer's second entry: a version 5 UUID, which react-native-uuid gets wrong. */
const getSecondEntryId = timerId => {
  const namespace = Uint8Array.from(uuid.parse(timerId));
  const bytes = sha1(concatBytes(namespace, utf8ToBytes('1')));
  bytes[6] = 0x50 + (bytes[6] % 0x10);
  bytes[8] = 0x80 + (bytes[8] % 0x40);
  return uuid.unparse(bytes);
};

/** Splits a timer at midnight into the `{id, start, end}` of its entries. */
export const listSegments = ({id, startedAt, splitAt}, end, now) =>
  (end ? end > splitAt : now >= splitAt)
    ? [
        {id, start: startedAt, end: splitAt},
        {id: getSecondEntryId(id), start: splitAt, end},
      ]
    : [{id, start: startedAt, end}];

const isPaused = timer => Boolean(timer.stoppedAt) && !timer.isFinished;

const countTimerSeconds = (timers, index, now) =>
  countSecondsBetween(
    timers[index].startedAt,
    resolveTimer(timers, index, now).end ?? now,
  );

/** Sums the same day's timers that `timers[index]` resumed, so that the clock carries on after a pause. */
const countResumedSeconds = (timers, index, now) => {
  const [previous, timer] = [timers[index - 1], timers[index]];
  const isResumed =
    previous &&
    isPaused(previous) &&
    getTargetKey(previous) === getTargetKey(timer) &&
    previous.splitAt === timer.splitAt;
  return isResumed
    ? countTimerSeconds(timers, index - 1, now) +
        countResumedSeconds(timers, index - 1, now)
    : 0;
};

/**
 * Returns the running or paused timer, or null. A running one has `clockStart`,
 * the instant at which its clock showed zero; a paused one has `clockSeconds`.
 */
export const findActiveTimer = (timers, now) => {
  // A wrong clock can leave a stopped timer in the future.
  const latestStart = addSeconds(now, MAX_CLOCK_SKEW_SECONDS);
  const index = findLastIndex(
    timers,
    ({startedAt, stoppedAt}) => !stoppedAt || startedAt <= latestStart,
  );
  const timer = timers[index];
  if (!timer) {
    return null;
  }
  const resumedSeconds = countResumedSeconds(timers, index, now);
  const common = {...getTarget(timer), id: timer.id};
  if (isPaused(timer)) {
    const clockSeconds = resumedSeconds + countTimerSeconds(timers, index, now);
    return {...common, state: 'paused', clockSeconds};
  }
  const {end} = resolveTimer(timers, index, now);
  if (timer.stoppedAt || timer.haltedAt || end <= now) {
    return null;
  }
  const clockStart = addSeconds(timer.startedAt, -resumedSeconds);
  return {...common, state: 'running', clockStart};
};
