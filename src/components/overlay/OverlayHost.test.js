import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {BottomSheet, FormSheet, Screen, Text, TextField} from '~components';
import useConfirm from '~hooks/useConfirm';
import useDateTimePicker from '~hooks/useDateTimePicker';
import useOverlay from '~hooks/useOverlay';
import useSaveForm from '~hooks/useSaveForm';
import {showToast} from '~utils/toast';
import {pressButton, renderScreen} from '../../../dev/jest/renderScreen';
import {advanceTime} from '../../../dev/jest/testPhone';

const NoteSheet = () => {
  const form = useSaveForm({
    toFormValues: () => ({note: ''}),
    onSave: values => values,
  });
  return (
    <FormSheet title="New note" form={form}>
      <TextField name="note" label="Note" />
    </FormSheet>
  );
};

const renderHost = async () => {
  const hooks = {};
  const phone = await renderScreen(function TestScreen() {
    Object.assign(hooks, useDateTimePicker(), {
      openOverlay: useOverlay(),
      askConfirmation: useConfirm(),
    });
    return (
      <Screen title="Test">
        <Text>Screen content</Text>
      </Screen>
    );
  });
  /** Calls one of the hooks' functions, and returns a mock that receives its result. */
  const open = async (name, ...args) => {
    const onResult = jest.fn();
    await act(async () => {
      hooks[name](...args).then(onResult);
    });
    await advanceTime(300);
    return onResult;
  };
  return {...phone, open};
};

const typeNote = text =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Note'), text));

afterEach(() => jest.restoreAllMocks());

test('opening a sheet hides the toast', async () => {
  const {open} = await renderHost();
  act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await open('openOverlay', NoteSheet);

  expect(screen.queryByText('Saved')).toBeNull();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s resolves a dialog to %s', async (buttonName, expected) => {
  const {open} = await renderHost();
  const onResult = await open('askConfirmation', {
    title: 'Sure?',
    confirmLabel: 'Delete',
  });

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expected);
});

test('a second dialog waits for the first', async () => {
  const {open} = await renderHost();
  await open('askConfirmation', {title: 'First', confirmLabel: 'Yes'});
  await open('askConfirmation', {title: 'Second', confirmLabel: 'Yes'});
  expect(screen.queryByText('Second')).toBeNull();

  await pressButton('Yes');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('the screen is hidden from a screen reader while a sheet is open', async () => {
  const {open} = await renderHost();

  await open('openOverlay', BottomSheet, {title: 'Sheet'});

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('a closed sheet is unmounted', async () => {
  const {open} = await renderHost();
  await open('openOverlay', BottomSheet, {title: 'Sheet'});

  await pressButton('Close');

  expect(screen.queryByText('Sheet', {includeHiddenElements: true})).toBeNull();
});

test('Android’s back button closes only the topmost sheet', async () => {
  const {open} = await renderHost();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await open('openOverlay', BottomSheet, {title: 'Lower'});
  await open('openOverlay', BottomSheet, {title: 'Upper'});

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.queryByText('Upper')).toBeNull();
  expect(screen.getByText('Lower')).toBeOnTheScreen();
});

test('a form sheet closes with its result', async () => {
  const {open} = await renderHost();
  const onResult = await open('openOverlay', NoteSheet);
  await typeNote('Bring a ladder');

  await pressButton('Save');

  expect(onResult).toHaveBeenCalledWith({note: 'Bring a ladder'});
});

test('a form sheet asks before discarding input', async () => {
  const {open} = await renderHost();
  await open('openOverlay', NoteSheet);
  await typeNote('Bring a ladder');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring a ladder');
});

test('a picker that is its own dialog answers without a sheet', async () => {
  const {open, device} = await renderHost();
  const {DateTimePicker} = device;
  device.DateTimePicker = Object.assign(
    props => <DateTimePicker {...props} />,
    {isDialog: true},
  );
  const onResult = await open('pickDate', {title: 'Date'});
  expect(screen.queryByText('Done')).toBeNull();

  await act(async () =>
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'change',
      new Date('2027-01-14T20:00:00Z'),
    ),
  );

  expect(onResult).toHaveBeenCalledWith('2027-01-14');
});

describe('a sheet that throws', () => {
  const error = new Error('render failed');
  const BrokenSheet = () => {
    throw error;
  };

  // React logs the error that the boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  test('is reported', async () => {
    const {device, open} = await renderHost();

    await open('openOverlay', BrokenSheet);

    expect(device.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  test('closes to the screen that opened it', async () => {
    const {open} = await renderHost();
    await open('openOverlay', BrokenSheet);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });
});
