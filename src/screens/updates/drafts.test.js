import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';
import {
  choosePhotos,
  listOutboxPaths,
  openComposer,
} from '../../../dev/jest/updateComposer';

const DRAFT_BAR = 'Unfinished update';

let phone;
let server;
let device;

beforeEach(() => {
  phone = createTestPhone();
  ({server, device} = phone);
});

describe('a draft', () => {
  const restartApp = async options => {
    const {rows} = device.keyValueStore;
    await advanceTime(100);
    const storedRows = [...rows];
    screen.unmount();
    await advanceTime(100);
    storedRows.forEach(([key, value]) => rows.set(key, value));
    await renderApp(phone, options);
  };

  const signIn = async employeeId => {
    await pressButton('Sign in with your company');
    await phone.completeLogin(employeeId);
    await advanceTime(1000);
  };

  beforeEach(async () => {
    await openComposer(phone);
    await enterText('Update', 'Units are in');
    await choosePhotos(phone, 2);
  });

  test('is posted with its text and photos after the app was killed', async () => {
    await restartApp();
    await pressButton(DRAFT_BAR);

    await pressButton('Post update');

    expect(server.db.updates).toMatchObject([
      {
        text: 'Units are in',
        photoUrls: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  test('is not offered again once posted', async () => {
    await restartApp();
    await pressButton(DRAFT_BAR);
    await pressButton('Post update');

    await restartApp();

    expect(screen.queryByText(DRAFT_BAR)).toBeNull();
  });

  test('leaves the disk once queued, even while Android pauses timers', async () => {
    const {rows} = device.keyValueStore;
    await phone.setOffline(true);

    await act(async () =>
      fireEvent.press(screen.getByRole('button', {name: 'Post update'})),
    );

    expect(rows.get('crewsquare:pendingActions')).toContain('Units are in');
    expect(rows.get('crewsquare:drafts')).not.toContain('Units are in');
  });

  test('is deleted with its files on Discard', async () => {
    await restartApp();
    await pressButton(DRAFT_BAR);
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.queryByText(DRAFT_BAR)).toBeNull();
    expect(listOutboxPaths(phone)).toEqual([]);
  });

  test('leaves its first composer once it is posted from another tab', async () => {
    await act(async () => device.notifier.emitPress('time'));
    await pressButton(DRAFT_BAR);
    await pressButton('Post update');

    await pressByRole('tab', 'Jobs');

    expect(screen.getByLabelText('Update')).toHaveDisplayValue('');
  });

  test('does not fill the composer of another job', async () => {
    server.db.jobs.push(buildJob({id: 'other'}));
    await restartApp({link: 'jobs/other'});

    await pressButton('Add update');

    expect(screen.getByLabelText('Update')).toHaveDisplayValue('');
  });

  test('outlasts a 401 and a restart', async () => {
    server.db.sessions = {};
    await restartApp();
    await signIn('field');

    await pressButton(DRAFT_BAR);

    expect(screen.getByLabelText('Update')).toHaveDisplayValue('Units are in');
  });

  test('is deleted with its files when another account signs in', async () => {
    server.db.sessions = {};
    await restartApp();

    await signIn('field2');

    expect(screen.queryByText(DRAFT_BAR)).toBeNull();
    expect(listOutboxPaths(phone)).toEqual([]);
  });

  test('makes Sign out ask first', async () => {
    await restartApp({link: 'me'});

    await pressButton('Sign out');

    expect(
      screen.getByText('Sign out with 1 unfinished update?'),
    ).toBeOnTheScreen();
  });

  test('is deleted with its files at sign-out', async () => {
    await restartApp({link: 'me'});
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(device.keyValueStore.rows.has('crewsquare:drafts')).toBe(false);
    expect(listOutboxPaths(phone)).toEqual([]);
  });

  test('keeps its files while the drafts are unreadable', async () => {
    const {getItem, rows} = device.keyValueStore;
    getItem.mockImplementation(async key => {
      if (key === 'crewsquare:drafts') {
        throw new Error(`Failed to read ${key}`);
      }
      return rows.get(key) ?? null;
    });

    await restartApp();

    expect(listOutboxPaths(phone)).toHaveLength(2);
  });
});
