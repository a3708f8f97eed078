import useDateTimePicker from '~hooks/useDateTimePicker';
import useFormat from '~hooks/useFormat';
import PickerField from './PickerField';

/** A YYYY-MM-DD date. `isShort` leaves out the weekday. */
const DateField = ({minimumDate, maximumDate, isShort, ...props}) => {
  const {pickDate} = useDateTimePicker();
  const {formatDate, formatDay} = useFormat();

  return (
    <PickerField
      pickValue={value =>
        pickDate({title: props.label, value, minimumDate, maximumDate})
      }
      formatValue={isShort ? formatDate : formatDay}
      {...props}
    />
  );
};

export default DateField;
