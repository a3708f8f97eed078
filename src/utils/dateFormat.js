import moment from 'moment-timezone';
import {countDaysBetween, getLocalDate, getToday} from '~domain/localDate';

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const RELATIVE_DAY_NAMES = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/**
 * Returns date and time formatters for `timeZone`. A `value` parameter is a
 * YYYY-MM-DD date or an instant.
 */
export const createDateFormatters = timeZone => {
  const toDate = value =>
    value.length === DATE_LENGTH ? value : getLocalDate(value, timeZone);
  const formatDatePattern = (value, pattern) =>
    moment.utc(toDate(value)).format(pattern);
  const formatYearSuffix = value =>
    toDate(value).startsWith(getToday(timeZone).slice(0, 4))
      ? ''
      : formatDatePattern(value, ', YYYY');

  const formatDate = value =>
    formatDatePattern(value, 'MMM D') + formatYearSuffix(value);
  const formatFullDate = value => formatDatePattern(value, 'MMM D, YYYY');
  const formatDay = value =>
    formatDatePattern(value, 'ddd, ') + formatDate(value);
  const formatRelativeDay = value =>
    RELATIVE_DAY_NAMES[countDaysBetween(getToday(timeZone), toDate(value))] ??
    formatDay(value);

  const formatDateRange = (from, to, {hasYear = false} = {}) => {
    const isSame = pattern =>
      formatDatePattern(from, pattern) === formatDatePattern(to, pattern);
    if (!isSame('YYYY')) {
      return `${formatFullDate(from)} – ${formatFullDate(to)}`;
    }
    const year = hasYear
      ? formatDatePattern(to, ', YYYY')
      : formatYearSuffix(to);
    const start = formatDatePattern(from, 'MMM D');
    if (isSame('MM-DD')) {
      return start + year;
    }
    const end = formatDatePattern(to, isSame('MM') ? 'D' : 'MMM D');
    return `${start} – ${end}${year}`;
  };

  const formatTime = instant => moment.tz(instant, timeZone).format('h:mm A');

  const formatTimeRange = (start, end) => {
    if (!end) {
      return `${formatTime(start)} – now`;
    }
    const [localStart, localEnd] = [start, end].map(instant =>
      moment.tz(instant, timeZone),
    );
    const isSameHalfDay =
      localStart.format('YYYY-MM-DD A') === localEnd.format('YYYY-MM-DD A');
    const startPattern = isSameHalfDay ? 'h:mm' : 'h:mm A';
    return `${localStart.format(startPattern)} – ${formatTime(end)}`;
  };

  const formatDateTime = instant =>
    `${formatRelativeDay(instant)}, ${formatTime(instant)}`;

  const formatDateTimeRange = (start, end) => {
    // The end is exclusive, so a window that ends at midnight is on one day.
    const lastSecond = moment(end).subtract(1, 'second');
    return getLocalDate(lastSecond, timeZone) <= toDate(start)
      ? `${formatRelativeDay(start)}, ${formatTimeRange(start, end)}`
      : `${formatDateTime(start)} – ${formatDateTime(end)}`;
  };

  return {
    formatDate,
    formatDatePattern,
    formatDateRange,
    formatDateTime,
    formatDateTimeRange,
    formatDay,
    formatFullDate,
    formatRelativeDay,
    formatTime,
    formatTimeRange,
  };
};

/** Formats an HH:mm time as "1:30 PM". */
export const formatTimeOfDay = time =>
  moment.utc(time, 'HH:mm').format('h:mm A');
