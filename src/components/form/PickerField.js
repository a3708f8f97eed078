import Field from './Field';
import PickerButton from './PickerButton';
import useField from './useField';

/**
 * A field whose value comes from `pickValue(value)`, which resolves to undefined
 * when dismissed. `formatValue(value)` gives its text; `onChange` follows a pick.
 */
const PickerField = ({
  name,
  label,
  required,
  validate,
  hint,
  isClearable,
  pickValue,
  formatValue,
  onChange,
  ...buttonProps
}) => {
  const {field, error} = useField({name, label, required, validate});
  const hasValue = (field.value ?? '') !== '';

  const changeValue = value => {
    field.onChange(value);
    onChange?.(value);
  };

  const openPicker = async () => {
    const value = await pickValue(field.value);
    if (value !== undefined) {
      changeValue(value);
    }
  };

  const clearAction = {
    label: 'Clear',
    'aria-label': `Clear ${label}`,
    onPress: () => changeValue(''),
  };

  return (
    <Field
      label={label}
      action={isClearable && hasValue && !buttonProps.disabled && clearAction}
      hint={hint}
      error={error}>
      <PickerButton
        label={label}
        text={hasValue ? formatValue(field.value) : ''}
        isInvalid={Boolean(error)}
        onPress={openPicker}
        {...buttonProps}
      />
    </Field>
  );
};

export default PickerField;
