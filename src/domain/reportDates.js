import {addDays, countDaysBetween, getPeriodStart} from './localDate';

export const MAX_REPORT_DAYS = 366;

export const areSameDates = (first, second) =>
  first.from === second.from && first.to === second.to;

const getRegularPeriod = (date, {periodAnchor, payPeriodDays}) => {
  const from = getPeriodStart(date, periodAnchor, payPeriodDays);
  return {from, to: addDays(from, payPeriodDays - 1)};
};

/**
 * Returns the pay period that contains `date`, until the server's is loaded. The
 * two differ only next to a period that was closed under other settings.
 */
export const predictPayPeriod = (date, company) => {
  const period = getRegularPeriod(date, company);
  return {
    ...period,
    previous: getRegularPeriod(addDays(period.from, -1), company),
    next: getRegularPeriod(addDays(period.to, 1), company),
  };
};

const getMonthStart = date => `${date.slice(0, 'YYYY-MM'.length)}-01`;

export const listDatePresets = today => {
  const monthStart = getMonthStart(today);
  const lastMonthEnd = addDays(monthStart, -1);
  const year = Number(today.slice(0, 'YYYY'.length));
  return [
    {label: 'This month', from: monthStart, to: today},
    {label: 'Last month', from: getMonthStart(lastMonthEnd), to: lastMonthEnd},
    {label: 'This year', from: `${year}-01-01`, to: today},
    {label: 'Last year', from: `${year - 1}-01-01`, to: `${year - 1}-12-31`},
  ];
};

/** Returns the error code that the server would give for `dates`, if any. */
export const findDatesError = ({from, to}) => {
  if (to < from) {
    return 'before_start';
  }
  return countDaysBetween(from, to) >= MAX_REPORT_DAYS
    ? 'range_too_long'
    : undefined;
};
