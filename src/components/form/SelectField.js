import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import usePicker from '~hooks/usePicker';
import PickerField from './PickerField';

/**
 * One of `options`, or of a remote list that `picker` describes (see usePicker).
 * `selectedLabel` names a value that is not in `options` and was not picked here.
 */
const SelectField = ({options, picker, selectedLabel, onSelect, ...props}) => {
  const openPicker = usePicker();
  const [pickedOption, setPickedOption] = useState(null);

  const pickValue = async value => {
    const option = await openPicker({
      title: props.label,
      options,
      value,
      ...picker,
    });
    if (option) {
      setPickedOption(option);
      onSelect?.(option);
    }
    return option?.value;
  };

  const formatValue = value =>
    [...(options ?? []), pickedOption].find(option => option?.value === value)
      ?.label ?? selectedLabel;

  return (
    <PickerField
      icon={ChevronDown}
      pickValue={pickValue}
      formatValue={formatValue}
      {...props}
    />
  );
};

export default SelectField;
