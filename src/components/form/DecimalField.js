import Big from 'big.js';
import {useState} from 'react';
import {parseDecimal} from '~utils/decimal';
import {getFieldErrorMessage} from '~utils/errorMessages';
import {formatCount} from '~utils/numberFormat';
import Text from '../common/Text';
import FormInput from './FormInput';
import useField from './useField';

// "1,125" can be a quantity with three decimals, but no one writes 1.2 as "1,200".
const hasThousandsSeparator = (text, decimalPlaces) =>
  /^[1-9]\d{0,2},\d{3}$/.test(text) &&
  (decimalPlaces < 3 || text.endsWith('0'));

/** Checks the digits as typed, since "1.200" is not the price 1.20. */
const findFormatError = (text, decimalPlaces) => {
  if (
    parseDecimal(text) === null ||
    hasThousandsSeparator(text, decimalPlaces)
  ) {
    return 'Enter a number, without thousands separators.';
  }
  const [, decimals = ''] = text.split(/[.,]/);
  if (decimals.length <= decimalPlaces) {
    return undefined;
  }
  return decimalPlaces === 0
    ? 'Enter a whole number.'
    : `Use at most ${formatCount(decimalPlaces, 'decimal')}.`;
};

const findRangeError = (number, {isPositive, min, max}) => {
  if (isPositive && number.lte(0)) {
    return 'Enter more than 0.';
  }
  if (number.lt(min)) {
    return getFieldErrorMessage({code: 'too_small', limit: min});
  }
  return max !== undefined && number.gt(max)
    ? getFieldErrorMessage({code: 'too_large', limit: max})
    : undefined;
};

/**
 * A number typed with a point or a comma. The form's value is a canonical
 * decimal string ("1.5"), or the typed text while that is not valid.
 */
const DecimalField = ({
  name,
  label,
  required,
  validate,
  decimalPlaces = 2,
  isPositive,
  min = 0,
  max,
  prefix,
  suffix,
  ...props
}) => {
  const checkFormat = value =>
    findFormatError(String(value), decimalPlaces) ??
    findRangeError(Big(value), {isPositive, min, max});
  const toFieldValue = text =>
    findFormatError(text.trim(), decimalPlaces)
      ? text.trim()
      : parseDecimal(text);
  const {field, error} = useField({
    name,
    label,
    required,
    checkFormat,
    validate,
  });
  const [typedText, setTypedText] = useState('');
  const value = String(field.value ?? '');

  const changeText = text => {
    setTypedText(text);
    field.onChange(toFieldValue(text));
  };

  return (
    <FormInput
      field={field}
      error={error}
      label={label}
      inputMode={decimalPlaces === 0 ? 'numeric' : 'decimal'}
      selectTextOnFocus
      value={toFieldValue(typedText) === value ? typedText : value}
      onChangeText={changeText}
      leading={prefix && <Text color="textSecondary">{prefix}</Text>}
      trailing={suffix && <Text color="textSecondary">{suffix}</Text>}
      {...props}
    />
  );
};

export default DecimalField;
