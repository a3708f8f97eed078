import {screen} from '@testing-library/react-native';
import {enqueueAction} from '~redux/thunks/queue';
import {signOut} from '~redux/thunks/session';
import {buildNoteAction} from '../../../dev/jest/noteResource';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton} from '../../../dev/jest/renderScreen';
import {createTestPhone, startSignedInStore} from '../../../dev/jest/testPhone';

const openLogin = async () => {
  const phone = createTestPhone();
  await renderApp(phone);
  await pressButton('Sign in with your company');
  return phone;
};

test('a completed login opens the role’s tabs', async () => {
  const phone = await openLogin();

  await phone.completeLogin('field');

  expect(await screen.findByRole('tab', {name: 'Me'})).toBeOnTheScreen();
});

test('an unreachable server shows a retry message', async () => {
  const phone = await openLogin();
  phone.server.timeOutNext('POST /auth/token');

  await phone.completeLogin('field');

  expect(
    await screen.findByText(/Couldn’t reach the server/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Sign in/})).toBeEnabled();
});

describe('an account with no employee', () => {
  test('sees that it is not linked, and its sign-in id', async () => {
    const phone = await openLogin();

    await phone.completeLogin('newHire');

    expect(
      await screen.findByText('Account not linked to a company.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('unlinked-subject')).toBeOnTheScreen();
  });

  test('is told when a check changes nothing', async () => {
    const phone = await openLogin();
    await phone.completeLogin('newHire');

    await pressButton('Check again');

    expect(screen.getByText(/still isn’t linked/)).toBeOnTheScreen();
  });

  test('gets in with Check again once it is linked', async () => {
    const phone = await openLogin();
    await phone.completeLogin('newHire');
    const {employees} = phone.server.db;
    employees.push({...employees[2], id: 'newHire'});

    await pressButton('Check again');

    expect(screen.getByRole('tab', {name: 'Me'})).toBeOnTheScreen();
  });
});

test('the unsent actions on the phone are counted', async () => {
  const phone = createTestPhone();
  const app = await startSignedInStore(phone);
  await phone.setOffline(true);
  await app.dispatch(enqueueAction(buildNoteAction('1')));
  await app.dispatch(enqueueAction(buildNoteAction('2')));
  await app.dispatch(signOut());
  await app.stop();

  await renderApp(phone);

  expect(screen.getByText(/^2 unsent changes/)).toBeOnTheScreen();
});
