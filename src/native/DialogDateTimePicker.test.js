import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import DialogDateTimePicker from './DialogDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const value = new Date('2027-01-11T15:00:00Z');

const buildPicker = handlers => (
  <DialogDateTimePicker
    mode="time"
    value={value}
    timeZone="America/Denver"
    {...handlers}
  />
);
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('opens the dialog in the given time zone', () => {
  render(buildPicker());
  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value,
    timeZoneName: 'America/Denver',
  });
});

test('calls the latest onChange without reopening the dialog', () => {
  const onChange = jest.fn();
  const {rerender} = render(buildPicker({onChange: jest.fn()}));
  rerender(buildPicker({onChange}));
  getDialogOptions().onValueChange({}, value);

  expect(onChange).toHaveBeenCalledWith(value);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test.each(['onDismiss', 'onError'])(
  "calls onDismiss on the dialog's %s",
  callbackName => {
    const onDismiss = jest.fn();
    render(buildPicker({onDismiss}));
    getDialogOptions()[callbackName]();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  },
);

test('closes the dialog on unmount', () => {
  render(buildPicker()).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
