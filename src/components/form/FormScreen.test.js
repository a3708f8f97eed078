import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {FormScreen, TextField} from '~components';
import useSaveForm from '~hooks/useSaveForm';
import {
  enterText,
  pressButton,
  renderScreen,
} from '../../../dev/jest/renderScreen';

const RECORD = {id: 'contact', version: 1, name: 'Dana', phone: '555-0100'};

const renderForm = async ({
  record,
  onCreate,
  onSave = jest.fn(),
  fieldNames,
} = {}) => {
  let setRecord;
  await renderScreen(function TestForm() {
    const [currentRecord, setCurrentRecord] = useState(record);
    setRecord = setCurrentRecord;
    const form = useSaveForm({
      record: currentRecord,
      toFormValues: ({name = '', phone = ''} = {}) => ({name, phone}),
      onCreate,
      onSave,
      fieldNames,
    });
    return (
      <FormScreen title="Contact form" form={form} successMessage="Saved">
        <TextField name="name" label="Name" required />
        <TextField name="phone" label="Phone" type="phone" />
      </FormScreen>
    );
  });
  return {onSave, loadRecord: value => act(async () => setRecord(value))};
};

const failOnce = error => jest.fn().mockRejectedValueOnce(error);

describe('saving', () => {
  test('passes trimmed values with the record’s id and version', async () => {
    const {onSave} = await renderForm({record: RECORD});
    await enterText('Name', ' Dana W ');

    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith(
      {name: 'Dana W', phone: '555-0100'},
      {id: 'contact', version: 1},
    );
  });

  test('leaves with a toast and no question', async () => {
    await renderForm();
    await enterText('Name', 'Dana');

    await pressButton('Save');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(screen.queryByText('Contact form')).toBeNull();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('refuses a required field of spaces', async () => {
    const {onSave} = await renderForm();
    await enterText('Name', '  ');

    await pressButton('Save');

    expect(screen.getByText('Name is required.')).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  test('runs once for a double tap', async () => {
    const onSave = jest.fn(() => new Promise(() => {}));
    await renderForm({record: RECORD, onSave});
    const button = screen.getByRole('button', {name: 'Save'});

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test('stays on the form when onSave returns false', async () => {
    await renderForm({record: RECORD, onSave: async () => false});

    await pressButton('Save');

    expect(screen.getByText('Contact form')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  test('says that it needs a connection and keeps the input', async () => {
    await renderForm({onSave: failOnce({status: 0, code: 'offline'})});
    await enterText('Name', 'Dana');

    await pressButton('Save');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana');
  });

  test('shows a server field error under the mapped field', async () => {
    const errors = [{field: 'mobile', code: 'too_long', limit: 30}];
    await renderForm({
      record: RECORD,
      fieldNames: {mobile: 'phone'},
      onSave: failOnce({code: 'invalid_input', errors}),
    });

    await pressButton('Save');

    expect(screen.getByText('Use at most 30 characters.')).toBeOnTheScreen();
  });

  test('names a server field that the form does not have', async () => {
    const errors = [{field: 'contactId', code: 'required'}];
    await renderForm({
      record: RECORD,
      onSave: failOnce({code: 'invalid_input', errors}),
    });

    await pressButton('Save');

    expect(screen.getByText('Contact: This is required.')).toBeOnTheScreen();
  });
});

describe('a save whose response was lost', () => {
  const saveTwice = async secondName => {
    await enterText('Name', 'Dana');
    await pressButton('Save');
    await enterText('Name', secondName);
    await pressButton('Save');
  };
  const loseFirstResponse = () =>
    failOnce({code: 'timeout'}).mockResolvedValue({version: 1});

  test('repeats a create with its id', async () => {
    const onCreate = loseFirstResponse();
    const {onSave} = await renderForm({onCreate});

    await saveTwice('Dana');

    expect(onCreate.mock.calls[1]).toEqual(onCreate.mock.calls[0]);
    expect(onSave).not.toHaveBeenCalled();
  });

  test('follows a create with an update when the values changed', async () => {
    const onCreate = loseFirstResponse();
    const {onSave} = await renderForm({onCreate});

    await saveTwice('Dana W');

    const [, id] = onCreate.mock.calls[0];
    expect(onSave).toHaveBeenCalledWith(
      {name: 'Dana W', phone: ''},
      {id, version: 1},
    );
  });

  test.each([
    ['keeps the id of a repeated command', 'Dana', 1],
    ['gives a changed command a new id', 'Dana W', 2],
  ])('%s', async (_, secondName, expectedIdCount) => {
    const {onSave} = await renderForm({onSave: loseFirstResponse()});

    await saveTwice(secondName);

    const ids = onSave.mock.calls.map(([, {id}]) => id);
    expect(ids).toHaveLength(2);
    expect(new Set(ids).size).toBe(expectedIdCount);
  });
});

describe('a record that someone else changed', () => {
  const current = {...RECORD, version: 2, name: 'Theirs', phone: '555-0199'};

  test('replaces the values of an untouched form', async () => {
    const {loadRecord} = await renderForm({record: RECORD});

    await loadRecord(current);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theirs');
  });

  test('does not advance the version of an edited form', async () => {
    const {onSave, loadRecord} = await renderForm({record: RECORD});
    await enterText('Name', 'Mine');
    await loadRecord(current);

    await pressButton('Save');

    expect(onSave.mock.lastCall[1].version).toBe(1);
  });

  test('is merged with the edits after a stale save', async () => {
    const onSave = failOnce({code: 'stale_version', current});
    await renderForm({record: RECORD, onSave});
    await enterText('Name', 'Mine');

    await pressButton('Save');
    expect(screen.getByText(/Someone else changed this/)).toBeOnTheScreen();
    await pressButton('Save');

    expect(onSave).toHaveBeenLastCalledWith(
      {name: 'Mine', phone: '555-0199'},
      {id: 'contact', version: 2},
    );
  });

  test('keeps the edits through two stale saves', async () => {
    const onSave = failOnce({
      code: 'stale_version',
      current,
    }).mockRejectedValueOnce({
      code: 'stale_version',
      current: {...current, version: 3},
    });
    await renderForm({record: RECORD, onSave});
    await enterText('Name', 'Mine');

    await pressButton('Save');
    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mine');
  });
});

describe('going back', () => {
  test('asks nothing when nothing changed', async () => {
    await renderForm({record: RECORD});

    await pressButton('Back');

    expect(screen.queryByText('Contact form')).toBeNull();
  });

  test('keeps the input on Keep editing', async () => {
    await renderForm();
    await enterText('Name', 'Dana');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana');
  });

  test('leaves on Discard', async () => {
    await renderForm();
    await enterText('Name', 'Dana');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByText('Contact form')).toBeNull();
  });
});

test('the return key moves on until the last input', async () => {
  await renderForm();

  expect(screen.getByLabelText('Name')).toHaveProp('enterKeyHint', 'next');
  expect(screen.getByLabelText('Phone')).toHaveProp('enterKeyHint', 'done');
});
