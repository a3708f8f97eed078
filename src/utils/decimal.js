import Big from 'big.js';

const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Converts `text`, typed with a decimal point or a decimal comma, to a
 * canonical decimal string. Returns null when it is not a number.
 */
export const parseDecimal = text => {
  const decimal = String(text).trim().replace(',', '.');
  return DECIMAL_PATTERN.test(decimal) ? Big(decimal).toFixed() : null;
};

export const convertPercentToRate = percent =>
  Big(percent).times('0.01').toFixed();

export const convertRateToPercent = rate => Big(rate).times(100).toFixed();
