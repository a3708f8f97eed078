import {useFormContext} from 'react-hook-form';
import {Field, useField} from '~components';
import {buildStrokesSvg, MAX_SVG_LENGTH} from '~domain/strokes';
import SignaturePad from './SignaturePad';

const validateStrokes = strokes => {
  if (strokes.length === 0) {
    return 'Sign in the box with your finger.';
  }
  return (
    buildStrokesSvg(strokes).length <= MAX_SVG_LENGTH ||
    'That’s too much to save. Tap Clear and sign again.'
  );
};

/** A form field whose value is an array of Strokes. */
const SignatureField = ({name}) => {
  const {getValues} = useFormContext();
  const {field, error} = useField({name, validate: validateStrokes});

  return (
    <Field
      label="Sign here"
      error={error}
      action={{
        label: 'Clear',
        disabled: field.value.length === 0,
        onPress: () => field.onChange([]),
      }}>
      <SignaturePad
        strokes={field.value}
        isInvalid={Boolean(error)}
        // The next stroke can end before `field.value` has rendered.
        onAddStroke={stroke => field.onChange([...getValues(name), stroke])}
      />
    </Field>
  );
};

export default SignatureField;
