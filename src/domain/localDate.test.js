import {
  addDays,
  combineDateAndTime,
  countSecondsBetween,
  getEndOfDay,
  getPeriodStart,
  getStartOfDay,
  getToday,
  getWeekStart,
  listDates,
  toInstant,
} from './localDate';

const LOS_ANGELES = 'America/Los_Angeles';

test('today is the date in the given zone', () => {
  expect(getToday(LOS_ANGELES, '2027-01-12T07:59:59Z')).toBe('2027-01-11');
});

test('an instant is truncated to whole seconds', () => {
  expect(toInstant('2027-01-12T08:00:00.999+01:00')).toBe(
    '2027-01-12T07:00:00Z',
  );
});

// Clock changes are past ones: a zone data update can alter a future one.
test.each([
  ['America/Santiago', '2021-09-05', '2021-09-05T04:00:00Z'],
  ['America/Havana', '2026-03-08', '2026-03-08T05:00:00Z'],
])(
  'a day with no midnight in %s starts at the clock change',
  (zone, date, expected) => {
    expect(getStartOfDay(date, zone)).toBe(expected);
  },
);

test('a day with two midnights starts at the first', () => {
  expect(getStartOfDay('2025-11-02', 'America/Havana')).toBe(
    '2025-11-02T04:00:00Z',
  );
});

test.each([
  ['2025-03-09', 23],
  ['2025-11-02', 25],
])('%s lasts %i hours', (date, expectedHours) => {
  const actual = countSecondsBetween(
    getStartOfDay(date, LOS_ANGELES),
    getEndOfDay(date, LOS_ANGELES),
  );

  expect(actual).toBe(expectedHours * 3600);
});

test('a time is read in the given zone', () => {
  expect(combineDateAndTime('2027-07-01', '08:30', LOS_ANGELES)).toBe(
    '2027-07-01T15:30:00Z',
  );
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a range of dates includes both ends', () => {
  expect(listDates('2026-12-31', '2027-01-01')).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
});

test('the workweek starts on the weekday of the anchor', () => {
  const thursday = '2024-01-04';

  expect(getWeekStart('2027-01-12', thursday)).toBe('2027-01-07');
});

test('periods also run backwards from the anchor', () => {
  expect(getPeriodStart('2027-01-10', '2027-01-11', 14)).toBe('2026-12-28');
});
