import SegmentedControl from '../common/SegmentedControl';
import Field from './Field';
import useField from './useField';

const SegmentedField = ({name, label, options, hint, required, validate}) => {
  const {field, error} = useField({name, label, required, validate});

  return (
    <Field label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default SegmentedField;
