import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';

// Opens the dialog once per mount. The library's component reopens it whenever
// a handler's identity changes, which discards the user's selection.
const DialogDateTimePicker = props => {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const {mode, value, timeZone, minimumDate, maximumDate} = propsRef.current;
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      minimumDate,
      maximumDate,
      onValueChange: (event, date) => propsRef.current.onChange(date),
      onDismiss: () => propsRef.current.onDismiss(),
      onError: () => propsRef.current.onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, []);

  return null;
};

DialogDateTimePicker.isDialog = true;

export default DialogDateTimePicker;
