import {fireEvent, screen} from '@testing-library/react-native';
import SCREENS from '~routes/screens';
import {renderApp} from './renderApp';
import {advanceTime, createTestPhone} from './testPhone';

// Longer than the closing animation of a sheet or dialog.
const TRANSITION_MS = 300;
// Longer than useDebouncedValue's delay.
const DEBOUNCE_MS = 500;

/** Presses the element with `role` and `name`, and lets the transition end. */
export const pressByRole = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(TRANSITION_MS);
};

export const pressButton = name => pressByRole('button', name);

/** Types `text` into the input with `label`, and lets a debounced search run. */
export const enterText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(DEBOUNCE_MS);
};

/** Opens a date or time picker with the button, and chooses `instant` in it. */
export const pickInstant = async (buttonName, instant) => {
  await pressButton(buttonName);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'change',
    new Date(instant),
  );
  await pressButton('Done');
};

/** Opens `component` as a pushed screen of the whole app, and returns the test phone. */
export const renderScreen = async (component, {signInAs = 'admin'} = {}) => {
  const phone = createTestPhone();
  const screens = [...SCREENS, {name: 'Test', component, path: 'test'}];
  await renderApp(phone, {signInAs, screens, link: 'test'});
  return phone;
};
