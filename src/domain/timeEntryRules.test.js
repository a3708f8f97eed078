import {alignStart, findTimesError, suggestTimes} from './timeEntryRules';

const getInstant = time => `2026-06-01T${time.padEnd(8, ':00')}Z`;
const buildTimes = (start, end) => ({
  start: getInstant(start),
  end: end && getInstant(end),
});

const NOW = getInstant('15:00:30');
const MORNING = {id: 'morning', ...buildTimes('08:00', '10:00:37')};
const RUNNING = {id: 'running', ...buildTimes('13:00')};

describe('findTimesError', () => {
  const findCode = (times, context) =>
    findTimesError(times, {entries: [MORNING], now: NOW, ...context})?.code;

  test.each([
    ['before_start', buildTimes('11:00', '11:00')],
    ['in_future', buildTimes('14:00', '15:01')],
    ['entry_overlap', buildTimes('07:00', '08:01')],
    ['entry_too_long', {start: '2026-05-30T08:00:00Z', end: MORNING.start}],
    [undefined, buildTimes('07:00', '08:00')],
  ])('gives %s', (expected, times) => {
    expect(findCode(times)).toBe(expected);
  });

  test('counts a running entry as covering everything after its start', () => {
    expect(findCode(buildTimes('14:00', '14:30'), {entries: [RUNNING]})).toBe(
      'entry_overlap',
    );
  });

  test('accepts an overlap that the corrected entry already had', () => {
    const original = {id: 'late', ...buildTimes('09:00', '12:00')};

    expect(findCode(buildTimes('09:00', '11:00'), {original})).toBeUndefined();
  });
});

test('alignStart moves a picked minute to the end of the entry within it', () => {
  expect(alignStart(getInstant('10:00'), [MORNING])).toBe(MORNING.end);
  expect(alignStart(getInstant('09:59'), [MORNING])).toBe(getInstant('09:59'));
});

describe('suggestTimes', () => {
  test('suggests the gap before the running timer', () => {
    expect(suggestTimes([MORNING, RUNNING], NOW)).toEqual({
      start: MORNING.end,
      end: RUNNING.start,
    });
  });

  test('looks back past entries that follow each other', () => {
    const travel = {id: 'travel', ...buildTimes('12:00', '13:00')};

    expect(suggestTimes([MORNING, travel, RUNNING], NOW).end).toBe(
      travel.start,
    );
  });

  test('suggests the last hour when there is no recent entry', () => {
    expect(suggestTimes([], NOW)).toEqual(buildTimes('14:00', '15:00'));
  });
});
