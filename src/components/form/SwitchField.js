import Group from '../list/Group';
import SwitchRow from '../list/SwitchRow';
import useField from './useField';

const SwitchField = ({name, label, hint, disabled}) => {
  const {field, error} = useField({name, label});

  return (
    <Group>
      <SwitchRow
        title={label}
        titleColor={error && 'danger'}
        subtitle={error ?? hint}
        value={Boolean(field.value)}
        onChange={field.onChange}
        disabled={disabled}
      />
    </Group>
  );
};

export default SwitchField;
