import {findDatesError, listDatePresets, predictPayPeriod} from './reportDates';

test('predicts the pay period and its neighbours before the anchor', () => {
  const company = {periodAnchor: '2027-02-01', payPeriodDays: 14};

  expect(predictPayPeriod('2027-01-11', company)).toEqual({
    from: '2027-01-04',
    to: '2027-01-17',
    previous: {from: '2026-12-21', to: '2027-01-03'},
    next: {from: '2027-01-18', to: '2027-01-31'},
  });
});

test('last month is December of the year before in January', () => {
  expect(listDatePresets('2027-01-11')).toContainEqual({
    label: 'Last month',
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

test.each([
  ['2028-01-01', '2028-01-01', undefined],
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2029-01-01', 'range_too_long'],
  ['2028-01-02', '2028-01-01', 'before_start'],
])('the error of %s to %s is %s', (from, to, expected) => {
  expect(findDatesError({from, to})).toBe(expected);
});
