import {StyleSheet} from 'react-native';
import {
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import useDateTimePicker from '~hooks/useDateTimePicker';
import useFormat from '~hooks/useFormat';
import Row from '../common/Row';
import Field from './Field';
import PickerButton from './PickerButton';
import useField from './useField';

/** An instant, picked as a date and a time in the company's zone. */
const DateTimeField = ({
  name,
  label,
  required,
  validate,
  hint,
  minimumDate,
  maximumDate,
  disabled,
  onChange,
}) => {
  const {timeZone} = useCompany();
  const {formatDay, formatTime} = useFormat();
  const {pickDate, pickTime} = useDateTimePicker();
  const {field, error} = useField({name, label, required, validate});
  const date = getLocalDate(field.value || new Date(), timeZone);
  const time = getLocalTime(field.value || new Date(), timeZone);

  const changeValue = (newDate, newTime) => {
    // Confirming the same date and time must not drop the value's seconds.
    const isUnchanged = field.value && newDate === date && newTime === time;
    if (newDate && newTime && !isUnchanged) {
      const instant = combineDateAndTime(newDate, newTime, timeZone);
      field.onChange(instant);
      onChange?.(instant);
    }
  };

  const dateLabel = `${label} date`;
  const timeLabel = `${label} time`;
  const dateOptions = {title: dateLabel, value: date, minimumDate, maximumDate};

  return (
    <Field label={label} hint={hint} error={error}>
      <Row align="stretch">
        <PickerButton
          label={dateLabel}
          text={field.value && formatDay(field.value)}
          placeholder="Date"
          isInvalid={Boolean(error)}
          disabled={disabled}
          onPress={async () => changeValue(await pickDate(dateOptions), time)}
          style={styles.date}
        />
        <PickerButton
          label={timeLabel}
          text={field.value && formatTime(field.value)}
          placeholder="Time"
          isInvalid={Boolean(error)}
          disabled={disabled}
          onPress={async () =>
            changeValue(date, await pickTime({title: timeLabel, value: time}))
          }
          style={styles.time}
        />
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({date: {flex: 4}, time: {flex: 3}});

export default DateTimeField;
