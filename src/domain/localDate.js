import moment from 'moment-timezone';

// A date is a YYYY-MM-DD string, a time is HH:mm, and an instant is an RFC 3339
// string (inputs also take a Date or epoch milliseconds). Date arithmetic runs
// in UTC, where every day has 24 hours.
const DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;
export const SECONDS_PER_HOUR = 3600;

/** Returns `value` as an instant in UTC, truncated to whole seconds. */
export const toInstant = value => moment.utc(value).format();

export const getLocalDate = (instant, timeZone) =>
  moment.tz(instant, timeZone).format(DATE_FORMAT);

export const getLocalTime = (instant, timeZone) =>
  moment.tz(instant, timeZone).format('HH:mm');

export const getToday = (timeZone, now = Date.now()) =>
  getLocalDate(now, timeZone);

/** A time that a clock change skips moves forward; one that repeats is the first. */
export const combineDateAndTime = (date, time, timeZone) =>
  toInstant(moment.tz(`${date}T${time}`, timeZone));

/** Returns the first instant of `date`, which is 01:00 where midnight is skipped. */
export const getStartOfDay = (date, timeZone) =>
  combineDateAndTime(date, '00:00', timeZone);

export const addDays = (date, dayCount) =>
  moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);

/** Returns the exclusive end of `date`: the first instant of the next day. */
export const getEndOfDay = (date, timeZone) =>
  getStartOfDay(addDays(date, 1), timeZone);

/** Returns `to` minus `from`, in days. */
export const countDaysBetween = (from, to) =>
  moment.utc(to).diff(moment.utc(from), 'days');

export const countSecondsBetween = (start, end) =>
  moment(end).diff(start, 'seconds');

export const addSeconds = (instant, seconds) =>
  toInstant(moment.utc(instant).add(seconds, 'seconds'));

/** Returns the dates from `from` to `to`, both inclusive. */
export const listDates = (from, to) =>
  Array.from({length: countDaysBetween(from, to) + 1}, (_, index) =>
    addDays(from, index),
  );

/** Returns the first date of the `periodDays`-long period that contains `date`. */
export const getPeriodStart = (date, periodAnchor, periodDays) => {
  const periodIndex = Math.floor(
    countDaysBetween(periodAnchor, date) / periodDays,
  );
  return addDays(periodAnchor, periodIndex * periodDays);
};

/** Returns the first date of the workweek, which starts on the weekday of `periodAnchor`. */
export const getWeekStart = (date, periodAnchor) =>
  getPeriodStart(date, periodAnchor, DAYS_PER_WEEK);

export const listWeekDates = (date, periodAnchor) => {
  const weekStart = getWeekStart(date, periodAnchor);
  return listDates(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
};
