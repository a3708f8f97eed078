import {
  formatClock,
  formatCount,
  formatDuration,
  formatMoney,
  formatPercent,
} from './numberFormat';

test.each([
  ['1320', 'USD', '$1,320.00'],
  ['1.005', 'USD', '$1.01'],
  ['999999999999.99', 'EUR', '€999,999,999,999.99'],
  ['-45.5', 'GBP', '−£45.50'],
  ['-0.004', 'USD', '$0.00'],
  ['80', 'CHF', 'CHF\u00a080.00'],
])('formatMoney(%s, %s) is %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [0, '0m'],
  [2700, '45m'],
  [3599, '1h'],
  [27000, '7h 30m'],
  [40140, '11h 09m'],
  [-5400, '−1h 30m'],
])('formatDuration(%i) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [8649, '2:24:09'],
  [-3, '0:00:00'],
])('formatClock(%i) is %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

test('a rate becomes a percentage without binary rounding', () => {
  expect(formatPercent('0.07')).toBe('7%');
});

test.each([
  [1, '1 job'],
  [1200, '1,200 jobs'],
])('formatCount(%i) is %s', (count, expected) => {
  expect(formatCount(count, 'job')).toBe(expected);
});
