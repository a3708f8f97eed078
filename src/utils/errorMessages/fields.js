import {formatNumber} from '../numberFormat';

/** Messages for the general field codes, as functions of the field error's `limit`. */
export default {
  required: () => 'This is required.',
  invalid: () => 'This isn’t valid.',
  too_long: limit =>
    limit === undefined
      ? 'This is too long.'
      : `Use at most ${formatNumber(limit)} characters.`,
  too_small: limit =>
    limit === undefined
      ? 'This is too small.'
      : `Enter ${formatNumber(limit)} or more.`,
  too_large: limit =>
    limit === undefined
      ? 'This is too large.'
      : `Enter ${formatNumber(limit)} or less.`,
  too_many: limit =>
    limit === undefined
      ? 'There are too many.'
      : `The limit is ${formatNumber(limit)}.`,
};
