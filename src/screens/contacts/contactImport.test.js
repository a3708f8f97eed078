import {screen} from '@testing-library/react-native';
import {buildContact} from '../../../dev/fakeServer/contacts';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const openContacts = async () => {
  const phone = createTestPhone();
  phone.server.db.contacts.push(buildContact());
  await renderApp(phone, {signInAs: 'office', link: 'contacts'});
  return phone;
};

const openAddressBook = async result => {
  const phone = await openContacts();
  phone.device.addressBook.readContacts.mockResolvedValue(result);
  await pressButton('More actions');
  await pressButton('Import from address book');
  return phone;
};

test('fills the form from one address book entry', async () => {
  await openAddressBook({
    status: 'granted',
    contacts: [buildContact({id: '7', name: 'Hana Sato'})],
  });

  await pressByRole('checkbox', /Hana Sato/);
  await pressButton('Continue with 1');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Hana Sato');
});

test('previews several address book entries with no mention of a file', async () => {
  const contacts = ['Hana Sato', 'Eli Rosen'].map(name =>
    buildContact({id: name, name}),
  );
  const {server} = await openAddressBook({status: 'granted', contacts});
  server.setRoute('POST /contacts/import', () => ({
    addedCount: 1,
    duplicateCount: 0,
    refusedCount: 0,
    ignoredColumns: [],
    rows: [{rowNumber: 2, name: 'Hana Sato', outcome: 'added'}],
  }));

  await pressByRole('checkbox', /Hana Sato/);
  await pressByRole('checkbox', /Eli Rosen/);
  await pressButton('Continue with 2');

  expect(await screen.findByText('Add 1 contact')).toBeOnTheScreen();
  expect(screen.queryByText(/Row 2/)).toBeNull();
  expect(screen.queryByLabelText('Choose another file')).toBeNull();
});

test('links to Settings when the address book is denied', async () => {
  await openAddressBook({status: 'denied', contacts: []});

  expect(
    await screen.findByRole('button', {name: 'Open Settings'}),
  ).toBeOnTheScreen();
});

const chooseFile = async ({device}) => {
  const file = {path: 'outbox/list.csv', name: 'list.csv', type: 'text/csv'};
  await device.fileStore.writeText(file.path, 'Name');
  device.documentPicker.pickFiles.mockResolvedValue({
    status: 'picked',
    files: [file],
  });
  await pressButton('More actions');
  await pressButton('Import a CSV file');
  await pressButton('Choose a file');
};

test('counts the rows of a long file', async () => {
  const phone = await openContacts();
  phone.server.setRoute('POST /contacts/import', () => ({
    addedCount: 1200,
    duplicateCount: 3,
    refusedCount: 0,
    ignoredColumns: [],
    rows: [],
  }));

  await chooseFile(phone);

  expect(await screen.findByText('New 1,200')).toBeOnTheScreen();
});

test('names the line that makes a file unreadable', async () => {
  const phone = await openContacts();
  phone.server.failNext('POST /contacts/import', {
    status: 422,
    code: 'invalid_input',
    errors: [{field: 'file', code: 'csv_unclosed_quote'}],
    lineNumber: 7,
  });

  await chooseFile(phone);

  expect(
    await screen.findByText(/Line 7 has a quotation mark/),
  ).toBeOnTheScreen();
});
