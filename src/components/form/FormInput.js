import {useContext, useEffect} from 'react';
import {useFormContext} from 'react-hook-form';
import Input from '../common/Input';
import Field from './Field';
import FocusOrderContext from './FocusOrderContext';

/** The labelled Input of a useField `field`, whose return key moves to the next input. */
const FormInput = ({field, error, label, action, hint, ...props}) => {
  const {setFocus} = useFormContext();
  const {inputNames, registerInput} = useContext(FocusOrderContext);
  const {name} = field;
  const {readOnly, multiline} = props;

  useEffect(
    () => (readOnly ? undefined : registerInput(name)),
    [name, readOnly, registerInput],
  );

  const nextName = inputNames[inputNames.indexOf(name) + 1];
  const returnKeyProps = nextName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      }
    : {enterKeyHint: 'done'};

  return (
    <Field label={label} action={action} hint={hint} error={error}>
      <Input
        ref={field.ref}
        aria-label={label}
        isInvalid={Boolean(error)}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...(multiline ? {} : returnKeyProps)}
        {...props}
      />
    </Field>
  );
};

export default FormInput;
