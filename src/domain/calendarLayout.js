import clamp from 'lodash-es/clamp';
import sortBy from 'lodash-es/sortBy';
import {
  addSeconds,
  countSecondsBetween,
  getEndOfDay,
  getStartOfDay,
  SECONDS_PER_HOUR,
} from './localDate';

// The day view measures elapsed hours from the day's start, not wall-clock
// hours, so that a block's length is its duration on days of 23 and 25 hours.

const SNAP_SECONDS = 15 * 60;

/** Returns the day's `start`, its length in `hours`, and the instant at which each hour starts. */
export const buildDayAxis = (date, timeZone) => {
  const start = getStartOfDay(date, timeZone);
  const hours =
    countSecondsBetween(start, getEndOfDay(date, timeZone)) / SECONDS_PER_HOUR;
  const hourStarts = Array.from({length: Math.ceil(hours)}, (_, index) =>
    addSeconds(start, index * SECONDS_PER_HOUR),
  );
  return {start, hours, hourStarts};
};

/** `instant` may also be epoch milliseconds. */
export const getHourOffset = (axis, instant) =>
  (new Date(instant) - Date.parse(axis.start)) / 1000 / SECONDS_PER_HOUR;

/**
 * Adds `startHour`, `endHour`, `laneIndex` and `laneCount` to each block. Blocks
 * that overlap, directly or through others, share their column's width in lanes.
 * A block is drawn at least `minimumHours` long, and takes a lane for that long.
 */
export const layOutBlocks = (blocks, axis, minimumHours = 0) => {
  const clusters = [];
  for (const block of sortBy(blocks, ({assignment}) => assignment.start)) {
    const {start, end} = block.assignment;
    const startHour = Math.min(
      getHourOffset(axis, start),
      axis.hours - minimumHours,
    );
    const endHour = clamp(
      getHourOffset(axis, end),
      startHour + minimumHours,
      axis.hours,
    );
    const isFreeLane = laneEnd => laneEnd <= startHour;
    if (clusters.length === 0 || clusters.at(-1).laneEnds.every(isFreeLane)) {
      clusters.push({laneEnds: [], blocks: []});
    }
    const cluster = clusters.at(-1);
    const freeIndex = cluster.laneEnds.findIndex(isFreeLane);
    const laneIndex = freeIndex < 0 ? cluster.laneEnds.length : freeIndex;
    cluster.laneEnds[laneIndex] = endHour;
    cluster.blocks.push({...block, startHour, endHour, laneIndex});
  }
  return clusters.flatMap(cluster =>
    cluster.blocks.map(block => ({
      ...block,
      laneCount: cluster.laneEnds.length,
    })),
  );
};

/** Returns the window of `durationSeconds` that starts on the quarter hour nearest `startHour`, inside the day. */
export const snapWindow = (axis, startHour, durationSeconds) => {
  const snappedSeconds =
    Math.round((startHour * SECONDS_PER_HOUR) / SNAP_SECONDS) * SNAP_SECONDS;
  const latestSeconds = axis.hours * SECONDS_PER_HOUR - durationSeconds;
  const start = addSeconds(axis.start, clamp(snappedSeconds, 0, latestSeconds));
  return {start, end: addSeconds(start, durationSeconds)};
};

/** Returns `{offset, length, index}` for consecutive spans, as FlatList's getItemLayout does. */
export const buildSpans = lengths => {
  let end = 0;
  return lengths.map((length, index) => {
    end += length;
    return {offset: end - length, length, index};
  });
};

export const findSpan = (spans, position) =>
  spans.find(
    ({offset, length}) => offset <= position && position < offset + length,
  );
