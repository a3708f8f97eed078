import Big from 'big.js';
import memoize from 'lodash-es/memoize';
import {SECONDS_PER_HOUR} from '~domain/localDate';

const padTwoDigits = number => String(number).padStart(2, '0');

const groupThousands = decimal =>
  decimal.replace(/^-?\d+/, integer =>
    integer.replace(/\B(?=(\d{3})+$)/g, ','),
  );

// NumberFormat.formatToParts is missing on iOS, so the symbol is cut from a formatted zero.
export const getCurrencySymbol = memoize(currency =>
  new Intl.NumberFormat('en-US', {style: 'currency', currency})
    .format(0)
    .replace(/[0.]/g, ''),
);

/** Formats a decimal string as "$1,320.00", rounded half away from zero. */
export const formatMoney = (amount, currency, {decimalPlaces = 2} = {}) => {
  const rounded = Big(amount).round(decimalPlaces, Big.roundHalfUp);
  const digits = groupThousands(rounded.abs().toFixed(decimalPlaces));
  return `${rounded.lt(0) ? '−' : ''}${getCurrencySymbol(currency)}${digits}`;
};

/** Formats a decimal without trailing zeros: "1,200.5". */
export const formatNumber = value => groupThousands(Big(value).toFixed());

/** Formats a 0–1 rate as "8.25%". */
export const formatPercent = rate => `${formatNumber(Big(rate).times(100))}%`;

/** Formats seconds, to the nearest minute, as "7h 30m", "38h" or "45m". */
export const formatDuration = seconds => {
  const totalMinutes = Math.round(Math.abs(seconds) / 60);
  const sign = seconds < 0 && totalMinutes > 0 ? '−' : '';
  const hours = formatNumber(Math.floor(totalMinutes / 60));
  const minutes = totalMinutes % 60;
  if (totalMinutes < 60) {
    return `${sign}${minutes}m`;
  }
  return minutes === 0
    ? `${sign}${hours}h`
    : `${sign}${hours}h ${padTwoDigits(minutes)}m`;
};

/** Formats seconds as "2:24:09". */
export const formatClock = seconds => {
  const totalSeconds = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
};

/** Formats a count with its noun: "1 job", "2 jobs". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;
