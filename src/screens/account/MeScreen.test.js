import {screen} from '@testing-library/react-native';
import {enqueueAction} from '~redux/thunks/queue';
import {darkTheme} from '~theme';
import {addNoteRoutes, buildNoteAction} from '../../../dev/jest/noteResource';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {
  advanceTime,
  createTestPhone,
  startSignedInStore,
} from '../../../dev/jest/testPhone';

const openMe = async (phone = createTestPhone()) => {
  await renderApp(phone, {signInAs: 'field', link: 'me'});
  return phone;
};

/** Opens Me after queueing "Note 1" on a phone that `preparePhone` has set to fail. */
const openMeWithAction = async preparePhone => {
  const phone = createTestPhone();
  const notes = addNoteRoutes(phone.server);
  const app = await startSignedInStore(phone);
  await preparePhone(phone);
  await app.dispatch(enqueueAction(buildNoteAction('1')));
  await advanceTime(1000);
  await app.stop();
  await renderApp(phone, {link: 'me'});
  return notes;
};

const goOffline = phone => phone.setOffline(true);
const refuseNote = ({server}) =>
  server.failNext('POST /notes', {status: 404, code: 'not_found'});

test('shows the profile', async () => {
  await openMe();

  expect(screen.getByText('Felix Grant')).toBeOnTheScreen();
  expect(screen.getByText('$30.00 an hour')).toBeOnTheScreen();
});

test('choosing Dark changes the theme', async () => {
  await openMe();

  await pressByRole('radio', 'Dark');

  expect(screen.getByText('Felix Grant')).toHaveStyle({
    color: darkTheme.colors.text,
  });
});

describe('permissions', () => {
  test('a denied one opens Settings', async () => {
    const phone = createTestPhone();
    phone.device.photoPicker.getPermission.mockResolvedValue('denied');
    await openMe(phone);

    await pressButton(/Camera/);

    expect(phone.device.systemBrowser.openSettings).toHaveBeenCalled();
  });

  test('one that was never asked for can be allowed', async () => {
    const phone = createTestPhone();
    phone.device.geolocation.getPermission.mockResolvedValue('undetermined');
    await openMe(phone);

    await pressButton('Allow location');

    expect(screen.getAllByText('On')).toHaveLength(3);
  });
});

describe('unsent actions', () => {
  test('are listed while they wait', async () => {
    await openMeWithAction(goOffline);

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.getByText('Note 1')).toBeOnTheScreen();
  });

  test('show the reason once refused', async () => {
    await openMeWithAction(refuseNote);

    expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();
    expect(screen.getByText(/no longer exists/)).toBeOnTheScreen();
  });

  test('are sent again by Retry', async () => {
    const notes = await openMeWithAction(refuseNote);

    await pressButton('Retry Note 1');

    expect(notes).toHaveLength(1);
  });

  test('are discarded after a confirmation', async () => {
    const notes = await openMeWithAction(refuseNote);

    await pressButton('Discard Note 1');
    await pressButton('Discard');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    expect(notes).toHaveLength(0);
  });
});

describe('signing out', () => {
  test('returns to Sign-in', async () => {
    await openMe();

    await pressButton('Sign out');

    expect(screen.getByText('Sign in with your company')).toBeOnTheScreen();
  });

  test('asks first while a timer runs', async () => {
    await renderApp(createTestPhone(), {signInAs: 'field', link: 'time'});
    await pressButton('Start a timer');
    await pressByRole('radio', /Travel/);
    await pressByRole('tab', 'Me');

    await pressButton('Sign out');

    expect(
      screen.getByText('Sign out with a timer running?'),
    ).toBeOnTheScreen();
  });

  test('asks first when actions are unsent', async () => {
    await openMeWithAction(goOffline);

    await pressButton('Sign out');
    expect(
      screen.getByText('Sign out with 1 unsent change?'),
    ).toBeOnTheScreen();
    await pressButton('Stay signed in');

    expect(screen.getByText('Felix Grant')).toBeOnTheScreen();
  });
});
