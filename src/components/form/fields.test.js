import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DateField,
  DateTimeField,
  DecimalField,
  FormScreen,
  SelectField,
  SwitchField,
  TextField,
  TimeField,
} from '~components';
import useSaveForm from '~hooks/useSaveForm';
import {
  pickInstant,
  pressButton,
  pressByRole,
  renderScreen,
} from '../../../dev/jest/renderScreen';
import {advanceTime} from '../../../dev/jest/testPhone';

/** Renders one field named "value", and returns a function that saves and returns that value. */
const renderField = async (
  FieldComponent,
  {initialValue = '', ...props} = {},
) => {
  const onSave = jest.fn();
  await renderScreen(function TestForm() {
    const form = useSaveForm({
      toFormValues: () => ({value: initialValue}),
      onSave,
    });
    return (
      <FormScreen title="Form" form={form}>
        <FieldComponent name="value" label="Value" {...props} />
      </FormScreen>
    );
  });
  return async () => {
    await pressButton('Save');
    return onSave.mock.lastCall?.[0].value;
  };
};

const typeText = text =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Value'), text));

describe('TextField', () => {
  test.each([
    [{}, 'x'.repeat(201), 'Use at most 200 characters.'],
    [{type: 'email'}, 'dana at example', /Enter an email address/],
  ])('with %j refuses bad input', async (props, text, expected) => {
    const saveValue = await renderField(TextField, props);
    await typeText(text);

    expect(await saveValue()).toBeUndefined();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('DecimalField', () => {
  test('shows a decimal comma as typed and saves a point', async () => {
    const saveValue = await renderField(DecimalField);

    await typeText('12,50');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('12,50');
    expect(await saveValue()).toBe('12.5');
  });

  test.each([
    ['abc', {}, /^Enter a number/],
    ['1,200', {}, /without thousands separators/],
    ['1,200', {decimalPlaces: 3}, /without thousands separators/],
    ['1.200', {}, 'Use at most 2 decimals.'],
    ['1.5', {decimalPlaces: 0}, 'Enter a whole number.'],
    ['0', {isPositive: true}, 'Enter more than 0.'],
    ['-1', {}, 'Enter 0 or more.'],
    ['100.01', {max: 100}, 'Enter 100 or less.'],
  ])('refuses %s with %j', async (text, props, expected) => {
    const saveValue = await renderField(DecimalField, props);
    await typeText(text);

    expect(await saveValue()).toBeUndefined();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('SelectField', () => {
  const buildOptions = labels => labels.map((label, value) => ({label, value}));

  test('saves the picked option’s value', async () => {
    const options = buildOptions(['Client', 'Supplier']);
    const saveValue = await renderField(SelectField, {options});

    await pressButton('Value, Choose');
    await pressByRole('radio', 'Supplier');

    expect(await saveValue()).toBe(1);
  });

  test('searches a long list', async () => {
    await renderField(SelectField, {
      options: buildOptions([...'abcdefgh', 'Tomás']),
    });
    await pressButton('Value, Choose');

    fireEvent.changeText(screen.getByLabelText('Search'), 'tomas');
    await advanceTime(300);

    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByRole('radio', {name: 'Tomás'})).toBeOnTheScreen();
  });

  test('keeps its value when the sheet is closed', async () => {
    const options = buildOptions(['Client', 'Supplier']);
    const saveValue = await renderField(SelectField, {
      options,
      initialValue: 0,
    });

    await pressButton('Value, Client');
    await pressButton('Close');

    expect(await saveValue()).toBe(0);
  });
});

describe('in the company’s zone', () => {
  test('DateField saves the picked date', async () => {
    const saveValue = await renderField(DateField);

    await pickInstant('Value, Choose', '2027-01-15T03:00:00Z');

    expect(await saveValue()).toBe('2027-01-14');
  });

  test('TimeField saves the picked time', async () => {
    const saveValue = await renderField(TimeField);

    await pickInstant('Value, Choose', '2027-01-11T21:30:00Z');

    expect(await saveValue()).toBe('13:30');
  });

  test('DateTimeField keeps the time when the date changes', async () => {
    const saveValue = await renderField(DateTimeField, {
      initialValue: '2027-01-11T17:00:00Z',
    });

    await pickInstant('Value date, Mon, Jan 11', '2027-07-01T20:00:00Z');

    expect(await saveValue()).toBe('2027-07-01T16:00:00Z');
  });
});

test('SwitchField saves a boolean', async () => {
  const saveValue = await renderField(SwitchField, {initialValue: false});

  await act(async () =>
    fireEvent.press(screen.getByRole('switch', {name: 'Value'})),
  );

  expect(await saveValue()).toBe(true);
});
