import {fireEvent, render, screen} from '@testing-library/react-native';
import InlineDateTimePicker from './InlineDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

const value = new Date('2027-01-11T15:00:00Z');

test('passes the time zone and theme to the native picker', () => {
  render(
    <InlineDateTimePicker
      mode="date"
      value={value}
      timeZone="America/Denver"
      isDark
    />,
  );
  expect(screen.root.props).toMatchObject({
    timeZoneName: 'America/Denver',
    themeVariant: 'dark',
  });
});

test('calls onChange with the selected date', () => {
  const onChange = jest.fn();
  render(
    <InlineDateTimePicker mode="date" value={value} onChange={onChange} />,
  );
  fireEvent(screen.root, 'valueChange', {}, value);
  expect(onChange).toHaveBeenCalledWith(value);
});
