import Group from '../list/Group';
import SwitchRow from '../list/SwitchRow';
import useField from './useField';

const SwitchField = ({name, label, hint}) => {
  const {field, error} = useField({name, label});

  return (
    <Group>
      <SwitchRow
        title={label}
        titleColor={error && 'danger'}
        subtitle={error ?? hint}
        value={Boolean(field.value)}
        onChange={field.onChange}
      />
    </Group>
  );
};

export default SwitchField;
