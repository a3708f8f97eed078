import {fireEvent, screen} from '@testing-library/react-native';
import {buildContact} from '../../../dev/fakeServer/contacts';
import {buildQuote} from '../../../dev/fakeServer/quotes';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {createTestPhone} from '../../../dev/jest/testPhone';

const chooseOption = async (field, option) => {
  await pressButton(field);
  await pressByRole('radio', option);
};

const openNewProject = async () => {
  const phone = createTestPhone();
  const {db} = phone.server;
  db.contacts.push(
    buildContact({id: 'dana', name: 'Dana Whitfield'}),
    buildContact({id: 'mei', name: 'Mei Chen'}),
  );
  db.quotes.push(
    buildQuote({
      id: 'quote',
      contactId: 'dana',
      number: 'Q-0038',
      status: 'accepted',
    }),
  );
  await renderApp(phone, {signInAs: 'office', link: 'projects'});
  await pressButton('Add project');
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Kitchen');
  await chooseOption(/^Client/, /Dana Whitfield/);
  return phone;
};

test('links the client’s accepted quote', async () => {
  const {server} = await openNewProject();

  await chooseOption(/^Accepted quote/, /Q-0038/);
  await pressButton('Create project');

  expect(server.db.projects).toMatchObject([
    {contactId: 'dana', quoteId: 'quote'},
  ]);
});

test('drops the quote when the client changes', async () => {
  const {server} = await openNewProject();
  await chooseOption(/^Accepted quote/, /Q-0038/);

  await chooseOption(/^Client/, /Mei Chen/);
  await pressButton('Create project');

  expect(server.db.projects[0].quoteId).toBeUndefined();
});

test('says that saving needs a connection, and keeps the input', async () => {
  const phone = await openNewProject();
  await phone.setOffline(true);

  await pressButton('Create project');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Kitchen');
});
