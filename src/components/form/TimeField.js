import useDateTimePicker from '~hooks/useDateTimePicker';
import {formatTimeOfDay} from '~utils/dateFormat';
import PickerField from './PickerField';

/** An HH:mm time of day. */
const TimeField = props => {
  const {pickTime} = useDateTimePicker();

  return (
    <PickerField
      pickValue={value => pickTime({title: props.label, value})}
      formatValue={formatTimeOfDay}
      {...props}
    />
  );
};

export default TimeField;
