import {
  buildWindows,
  getDefaultSchedule,
  hasOverlap,
  moveWindowToDate,
  shiftAssignments,
} from './assignmentWindows';
import {combineDateAndTime, getLocalDate} from './localDate';

const TIME_ZONE = 'America/Los_Angeles';
const TODAY = '2027-01-11';

/** Takes a day and time of January 2027, such as "12 09:00". The 11th is a Monday. */
const toInstant = text =>
  combineDateAndTime(`2027-01-${text.slice(0, 2)}`, text.slice(3), TIME_ZONE);
const buildWindow = (start, end) => ({
  start: toInstant(start),
  end: toInstant(end),
});

describe('buildWindows', () => {
  const buildTodayWindows = schedule =>
    buildWindows({date: TODAY, ...schedule}, TIME_ZONE);

  test('gives one window for each day', () => {
    expect(
      buildTodayWindows({
        extraDates: ['2027-01-14'],
        startTime: '08:00',
        endTime: '16:00',
      }),
    ).toEqual([
      buildWindow('11 08:00', '11 16:00'),
      buildWindow('14 08:00', '14 16:00'),
    ]);
  });

  test('reads an end of 00:00 as the following midnight', () => {
    expect(buildTodayWindows({startTime: '20:00', endTime: '00:00'})).toEqual([
      buildWindow('11 20:00', '12 00:00'),
    ]);
  });

  test('splits an overnight schedule at midnight', () => {
    expect(buildTodayWindows({startTime: '22:00', endTime: '06:00'})).toEqual([
      buildWindow('11 22:00', '12 00:00'),
      buildWindow('12 00:00', '12 06:00'),
    ]);
  });
});

test('finds no overlap between windows that touch', () => {
  expect(
    hasOverlap(
      buildWindow('11 09:00', '11 12:00'),
      buildWindow('11 12:00', '11 13:00'),
    ),
  ).toBe(false);
});

test('keeps the wall-clock times when a window moves across a clock change', () => {
  expect(
    moveWindowToDate(
      buildWindow('11 08:00', '11 16:00'),
      '2027-03-15',
      TIME_ZONE,
    ),
  ).toEqual({
    start: '2027-03-15T15:00:00Z',
    end: '2027-03-15T23:00:00Z',
  });
});

describe('getDefaultSchedule', () => {
  const getDefaults = ([start, end, estimatedHours], options) =>
    getDefaultSchedule({
      workOrder: {
        status: 'open',
        plannedStart: toInstant(start),
        plannedEnd: toInstant(end),
        estimatedHours,
      },
      today: TODAY,
      timeZone: TIME_ZONE,
      ...options,
    });

  test('takes the planned window when the estimate covers a crew', () => {
    expect(getDefaults(['12 09:00', '12 13:00', 8])).toEqual({
      date: '2027-01-12',
      extraDates: [],
      startTime: '09:00',
      endTime: '13:00',
    });
  });

  test('shortens the window to a smaller estimate', () => {
    expect(getDefaults(['12 09:00', '12 17:00', 1.5]).endTime).toBe('10:30');
  });

  test('adds the later weekdays of the plan', () => {
    expect(getDefaults(['14 08:00', '18 16:00', 48]).extraDates).toEqual([
      '2027-01-15',
      '2027-01-18',
    ]);
  });

  test('starts today when the plan is overdue', () => {
    expect(getDefaults(['04 08:00', '05 16:00', 16])).toMatchObject({
      date: TODAY,
      extraDates: [],
    });
  });

  test('keeps an overnight plan on one date', () => {
    expect(getDefaults(['12 22:00', '13 06:00', 8])).toMatchObject({
      extraDates: [],
      endTime: '06:00',
    });
  });

  test('uses only the day and start that the user pointed at', () => {
    expect(
      getDefaults(['14 08:00', '18 12:00', 48], {
        date: '2027-01-13',
        startTime: '13:00',
      }),
    ).toEqual({
      date: '2027-01-13',
      extraDates: [],
      startTime: '13:00',
      endTime: '17:00',
    });
  });

  test('ends at midnight when that start is late', () => {
    expect(
      getDefaults(['12 08:00', '12 16:00', 8], {startTime: '20:00'}).endTime,
    ).toBe('00:00');
  });
});

describe('shiftAssignments', () => {
  const listNewDays = (windows, firstDate, skipsWeekends) =>
    shiftAssignments(windows, {firstDate, skipsWeekends}, TIME_ZONE).map(
      ({window}) => getLocalDate(window.start, TIME_ZONE).slice(-2),
    );
  const buildWorkdays = (...days) =>
    days.map(day => buildWindow(`${day} 08:00`, `${day} 16:00`));

  test('keeps the gaps between days', () => {
    expect(listNewDays(buildWorkdays(12, 12, 15), '2027-01-13', false)).toEqual(
      ['13', '13', '16'],
    );
  });

  test('moves Friday to Monday when skipping weekends', () => {
    expect(listNewDays(buildWorkdays(14, 15, 18), '2027-01-15', true)).toEqual([
      '15',
      '18',
      '19',
    ]);
  });

  test('never merges two weekend days into one', () => {
    expect(listNewDays(buildWorkdays(16, 17), '2027-01-18', true)).toEqual([
      '18',
      '19',
    ]);
  });

  test('keeps the halves of an overnight pair together', () => {
    const pair = [
      buildWindow('14 22:00', '15 00:00'),
      buildWindow('15 00:00', '15 06:00'),
    ];

    expect(listNewDays(pair, '2027-01-15', true)).toEqual(['15', '16']);
  });
});
