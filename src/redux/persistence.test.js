import {addOutboxFile} from '../../dev/jest/fakeDevice';
import {
  addNoteRoutes,
  buildNoteAction,
  selectOverlayIds,
} from '../../dev/jest/noteResource';
import {
  advanceTime,
  createTestPhone,
  startSignedInStore,
  startStoreOn,
} from '../../dev/jest/testPhone';
import {appearanceChanged, selectAppearance} from './slices/preferencesSlice';
import {enqueueAction} from './thunks/queue';
import {signOut} from './thunks/session';

const QUEUE_KEY = 'crewsquare:pendingActions';
const PREFERENCES_KEY = 'crewsquare:preferences';

let phone;
let keyValueStore;
let notes;
let app;

beforeEach(async () => {
  phone = createTestPhone();
  keyValueStore = phone.device.keyValueStore;
  notes = addNoteRoutes(phone.server);
  app = await startSignedInStore(phone);
});

const enqueueNote = id => app.dispatch(enqueueAction(buildNoteAction(id)));

const listPaths = () => [...phone.device.fileStore.files.keys()];

const setUnreadableKey = unreadableKey =>
  keyValueStore.getItem.mockImplementation(async key => {
    if (key === unreadableKey) {
      throw new Error(`Failed to read ${key}`);
    }
    return keyValueStore.rows.get(key) ?? null;
  });

const restartApp = async ({unreadableKey} = {}) => {
  await app.stop();
  setUnreadableKey(unreadableKey);
  app = await startStoreOn(phone);
  await advanceTime(5000);
};

describe('a failed write of the queue', () => {
  beforeEach(() => {
    keyValueStore.setItem.mockRejectedValue(new Error('Disk is full'));
  });

  test('is not reported as saved', async () => {
    await expect(enqueueNote('a')).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  test('withdraws the action, unsent', async () => {
    await Promise.allSettled([enqueueNote('a')]);
    await advanceTime(5000);

    expect(app.select(selectOverlayIds)).toEqual([]);
    expect(notes).toEqual([]);
  });
});

describe('a failed read of the queue', () => {
  beforeEach(async () => {
    await phone.setOffline(true);
    await enqueueNote('a');
    await restartApp({unreadableKey: QUEUE_KEY});
  });

  test('leaves the queue for the next start', async () => {
    await restartApp();

    expect(app.select(selectOverlayIds)).toEqual(['a']);
  });

  test('refuses a new action, which would overwrite the queue', async () => {
    await expect(enqueueNote('b')).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await restartApp();

    expect(app.select(selectOverlayIds)).toEqual(['a']);
  });

  test('is retried by the next action', async () => {
    setUnreadableKey(null);

    await enqueueNote('b');

    expect(app.select(selectOverlayIds)).toEqual(['a', 'b']);
  });

  test('is retried on reconnection', async () => {
    setUnreadableKey(null);

    await phone.setOffline(false);

    expect(notes).toMatchObject([{id: 'a'}]);
  });
});

// Phones hold this format across app updates. Change it only with a migration.
test('sends a queue that was stored in format version 1', async () => {
  const action = {
    id: 'action',
    type: 'note/create',
    label: 'Note a',
    lane: 'main',
    ownerId: 'field',
    createdAt: '2027-01-10T16:00:00.000Z',
    requests: [{method: 'POST', url: '/notes', data: {id: 'a'}}],
    topics: ['updates'],
    sentRequestCount: 0,
    isAccepted: false,
  };
  await app.stop();
  keyValueStore.rows.set(
    QUEUE_KEY,
    JSON.stringify({
      actions: JSON.stringify([action]),
      failedActions: '[]',
      _persist: '{"version":1,"rehydrated":true}',
    }),
  );

  app = await startStoreOn(phone);

  expect(notes).toMatchObject([{id: 'a'}]);
});

describe('a corrupt queue', () => {
  const CORRUPT_TEXT = '{"actions":"[{';

  beforeEach(async () => {
    await app.stop();
    addOutboxFile(phone.device, 'queued.jpg');
    keyValueStore.rows.set(QUEUE_KEY, CORRUPT_TEXT);
    app = await startStoreOn(phone);
  });

  test('does not block a new action', async () => {
    await enqueueNote('a');
    await advanceTime(5000);

    expect(notes).toMatchObject([{id: 'a'}]);
  });

  test('is kept once, under another key', async () => {
    await restartApp();

    const keys = [...keyValueStore.rows.keys()].filter(
      key => keyValueStore.rows.get(key) === CORRUPT_TEXT,
    );
    expect(keys).toEqual([expect.stringContaining(':corrupt:')]);
  });

  test('keeps its files, but not those abandoned later', async () => {
    addOutboxFile(phone.device, 'abandoned.jpg');

    await restartApp();

    expect(listPaths()).toEqual(['outbox/queued.jpg']);
  });

  test('is reported', () => {
    expect(phone.device.crashReporter.recordError).toHaveBeenCalledTimes(1);
  });
});

describe('the outbox at startup', () => {
  let file;

  beforeEach(async () => {
    await phone.setOffline(true);
    file = addOutboxFile(phone.device, 'queued.jpg');
    await app.dispatch(enqueueAction(buildNoteAction('a', {photos: [file]})));
  });

  test('loses the files that no action holds', async () => {
    addOutboxFile(phone.device, 'abandoned.jpg');

    await restartApp();

    expect(listPaths()).toEqual([file.path]);
  });

  test('keeps the files of a signed-out account', async () => {
    await app.dispatch(signOut());

    await restartApp();

    expect(listPaths()).toEqual([file.path]);
  });

  test('keeps every file while the queue is unreadable', async () => {
    await restartApp({unreadableKey: QUEUE_KEY});

    expect(listPaths()).toEqual([file.path]);
  });
});

describe('a replaceable slice', () => {
  beforeEach(() => {
    app.dispatch(appearanceChanged('dark'));
  });

  test('is not erased by a failed read', async () => {
    await restartApp({unreadableKey: PREFERENCES_KEY});
    await restartApp();

    expect(app.select(selectAppearance)).toBe('dark');
  });

  test('takes new data after a failed read', async () => {
    await restartApp({unreadableKey: PREFERENCES_KEY});
    app.dispatch(appearanceChanged('light'));
    await restartApp();

    expect(app.select(selectAppearance)).toBe('light');
  });

  test('is discarded when stored in another format version', async () => {
    await app.stop();
    const row = JSON.parse(keyValueStore.rows.get(PREFERENCES_KEY));
    row._persist = JSON.stringify({version: 0});
    keyValueStore.rows.set(PREFERENCES_KEY, JSON.stringify(row));

    app = await startStoreOn(phone);

    expect(app.select(selectAppearance)).toBe('system');
  });
});
