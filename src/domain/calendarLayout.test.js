import {buildDayAxis, layOutBlocks, snapWindow} from './calendarLayout';
import {combineDateAndTime, getLocalTime} from './localDate';

const TIME_ZONE = 'America/Los_Angeles';
const ORDINARY_DAY = '2027-01-11';
const SHORT_DAY = '2027-03-14';
const LONG_DAY = '2027-11-07';
const HOUR_SECONDS = 3600;

/** Lays out windows such as "09:00-12:00". */
const layOutWindows = (date, windows, minimumHours) => {
  const blocks = windows.map(window => {
    const [start, end] = window
      .split('-')
      .map(time => combineDateAndTime(date, time, TIME_ZONE));
    return {assignment: {start, end}};
  });
  return layOutBlocks(blocks, buildDayAxis(date, TIME_ZONE), minimumHours);
};

const listLanes = blocks =>
  blocks.map(({laneIndex, laneCount}) => `${laneIndex + 1} of ${laneCount}`);

describe('on the days that clocks change', () => {
  test.each([
    [
      'skips an hour in spring',
      SHORT_DAY,
      TIME_ZONE,
      23,
      ['00:00', '01:00', '03:00'],
    ],
    [
      'repeats an hour in autumn',
      LONG_DAY,
      TIME_ZONE,
      25,
      ['00:00', '01:00', '01:00'],
    ],
    [
      'starts at 01:00 where midnight is skipped',
      '2021-09-05',
      'America/Santiago',
      23,
      ['01:00', '02:00', '03:00'],
    ],
  ])(
    'the axis %s',
    (_, date, timeZone, expectedHourCount, expectedFirstTimes) => {
      const times = buildDayAxis(date, timeZone).hourStarts.map(start =>
        getLocalTime(start, timeZone),
      );

      expect(times).toHaveLength(expectedHourCount);
      expect(times.slice(0, 3)).toEqual(expectedFirstTimes);
    },
  );

  test.each([SHORT_DAY, LONG_DAY])(
    'a 09:00 block on %s starts on the 09:00 line',
    date => {
      const [{startHour}] = layOutWindows(date, ['09:00-12:00']);

      expect(
        getLocalTime(
          buildDayAxis(date, TIME_ZONE).hourStarts[startHour],
          TIME_ZONE,
        ),
      ).toBe('09:00');
    },
  );

  test.each([
    [SHORT_DAY, 3],
    [LONG_DAY, 5],
  ])('00:00 to 04:00 on %s is %i hours long', (date, expectedHours) => {
    expect(layOutWindows(date, ['00:00-04:00'])).toMatchObject([
      {startHour: 0, endHour: expectedHours},
    ]);
  });

  test('a window dragged past the end of a short day ends at midnight', () => {
    const {end} = snapWindow(
      buildDayAxis(SHORT_DAY, TIME_ZONE),
      22.5,
      2 * HOUR_SECONDS,
    );

    expect(end).toBe('2027-03-15T07:00:00Z');
  });
});

test('puts overlapping blocks side by side, and reuses a lane that is free again', () => {
  const blocks = layOutWindows(ORDINARY_DAY, [
    '09:00-12:00',
    '11:00-13:00',
    '12:30-14:30',
    '15:00-16:00',
  ]);

  expect(listLanes(blocks)).toEqual(['1 of 2', '2 of 2', '1 of 2', '1 of 1']);
});

test('gives blocks that touch the whole width', () => {
  expect(
    listLanes(layOutWindows(ORDINARY_DAY, ['09:00-12:00', '12:00-13:00'])),
  ).toEqual(['1 of 1', '1 of 1']);
});

test('keeps the next block clear of one that is drawn longer than it lasts', () => {
  expect(
    listLanes(layOutWindows(ORDINARY_DAY, ['09:00-09:15', '09:15-10:00'], 1)),
  ).toEqual(['1 of 2', '2 of 2']);
});

test('snaps a dragged window to the quarter hour', () => {
  expect(
    snapWindow(buildDayAxis(ORDINARY_DAY, TIME_ZONE), 9.3, HOUR_SECONDS),
  ).toEqual({
    start: '2027-01-11T17:15:00Z',
    end: '2027-01-11T18:15:00Z',
  });
});
