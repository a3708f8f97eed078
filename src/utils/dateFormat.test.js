import {createDateFormatters} from './dateFormat';

const format = createDateFormatters('America/Los_Angeles');
const buildInstant = (time, date = '2027-01-12') => `${date}T${time}:00-08:00`;

// Still January 12 in the company's zone.
beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-13T05:00:00Z')}));

test.each([
  [buildInstant('08:00'), buildInstant('12:00'), '8:00 AM – 12:00 PM'],
  [buildInstant('13:00'), buildInstant('16:30'), '1:00 – 4:30 PM'],
  [
    buildInstant('08:00'),
    buildInstant('07:00', '2027-01-13'),
    '8:00 AM – 7:00 AM',
  ],
  [buildInstant('08:00'), undefined, '8:00 AM – now'],
])('formatTimeRange(%s, %s) is %s', (start, end, expected) => {
  expect(format.formatTimeRange(start, end)).toBe(expected);
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13T07:59:00Z', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', 'Thu, Jan 14'],
  ['2026-12-31', 'Thu, Dec 31, 2026'],
])('formatRelativeDay(%s) is %s', (value, expected) => {
  expect(format.formatRelativeDay(value)).toBe(expected);
});

test.each([
  ['2027-01-11', '2027-01-11', 'Jan 11'],
  ['2027-01-11', '2027-01-17', 'Jan 11 – 17'],
  ['2027-01-25', '2027-02-07', 'Jan 25 – Feb 7'],
  ['2026-03-02', '2026-03-08', 'Mar 2 – 8, 2026'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('formatDateRange(%s, %s) is %s', (from, to, expected) => {
  expect(format.formatDateRange(from, to)).toBe(expected);
});

test('a window that ends at midnight is on one day', () => {
  expect(
    format.formatDateTimeRange(
      buildInstant('20:00'),
      buildInstant('00:00', '2027-01-13'),
    ),
  ).toBe('Today, 8:00 PM – 12:00 AM');
});

test('a window over two days names both', () => {
  expect(
    format.formatDateTimeRange(
      buildInstant('20:00'),
      buildInstant('02:00', '2027-01-13'),
    ),
  ).toBe('Today, 8:00 PM – Tomorrow, 2:00 AM');
});
