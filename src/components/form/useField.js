import {useController} from 'react-hook-form';

const isBlank = value => String(value ?? '').trim() === '';

/**
 * Binds a field to the enclosing Form. `required` is true or the message to show.
 * `checkFormat(value)` runs on a filled value, then `validate(value, values)`;
 * each returns a message, or anything else when the value is valid.
 */
const useField = ({name, label, required, checkFormat, validate}) => {
  const findError = (value, values) => {
    if (isBlank(value) && required) {
      return required === true ? `${label} is required.` : required;
    }
    const message =
      (!isBlank(value) && checkFormat?.(value)) || validate?.(value, values);
    return typeof message === 'string' ? message : true;
  };

  const {field, fieldState} = useController({
    name,
    rules: {validate: findError},
  });
  return {field, error: fieldState.error?.message};
};

export default useField;
