import NativeDateTimePicker from '@react-native-community/datetimepicker';

const InlineDateTimePicker = ({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
}) => (
  <NativeDateTimePicker
    mode={mode}
    display={mode === 'date' ? 'inline' : 'spinner'}
    value={value}
    timeZoneName={timeZone}
    minimumDate={minimumDate}
    maximumDate={maximumDate}
    themeVariant={isDark ? 'dark' : 'light'}
    onValueChange={(event, date) => onChange(date)}
  />
);

InlineDateTimePicker.isDialog = false;

export default InlineDateTimePicker;
