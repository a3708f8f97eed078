import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';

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
    style={styles.picker}
  />
);

InlineDateTimePicker.isDialog = false;

// The native view sets its own width, so it does not stretch.
const styles = StyleSheet.create({picker: {alignSelf: 'center'}});

export default InlineDateTimePicker;
