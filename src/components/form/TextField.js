import {MAX_NAME_LENGTH, MAX_TEXT_LENGTH} from '~domain/limits';
import {getFieldErrorMessage} from '~utils/errorMessages';
import FormInput from './FormInput';
import useField from './useField';

// The API's EmailAddress, so that a form saved offline is not refused later.
const EMAIL_PATTERN = /^[^\s@<>(),;:"]+@[^\s@<>(),;:"]+\.[^\s@<>(),;:"]+$/;

const INPUT_PROPS_BY_TYPE = {
  text: {autoCapitalize: 'sentences'},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  code: {autoCapitalize: 'none', autoCorrect: false},
};

/** `type` picks the keyboard. `maxLength` is an error, since cutting pasted text would lose it. */
const TextField = ({
  name,
  label,
  type = 'text',
  required,
  validate,
  multiline,
  maxLength = multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH,
  ...props
}) => {
  const checkFormat = text => {
    if ([...text.trim()].length > maxLength) {
      return getFieldErrorMessage({code: 'too_long', limit: maxLength});
    }
    return type === 'email' && !EMAIL_PATTERN.test(text.trim())
      ? 'Enter an email address like name@example.com.'
      : undefined;
  };
  const fieldProps = useField({name, label, required, checkFormat, validate});

  return (
    <FormInput
      label={label}
      multiline={multiline}
      {...fieldProps}
      {...INPUT_PROPS_BY_TYPE[type]}
      {...props}
    />
  );
};

export default TextField;
