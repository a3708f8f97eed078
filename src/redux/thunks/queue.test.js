import range from 'lodash-es/range';
import {addOutboxFile} from '../../../dev/jest/fakeDevice';
import {
  addNoteRoutes,
  buildNoteAction,
  selectOverlayIds,
} from '../../../dev/jest/noteResource';
import {
  advanceTime,
  createTestPhone,
  flushPromises,
  startSignedInStore,
  startStoreOn,
} from '../../../dev/jest/testPhone';
import {
  selectDeviceUnsentCount,
  selectFailedActions,
  selectUnsentActions,
} from '../slices/pendingActionsSlice';
import {discardAction, enqueueAction, retryAction, submitAction} from './queue';
import {signOut} from './session';

let phone;
let server;
let notes;
let app;

beforeEach(async () => {
  phone = createTestPhone();
  server = phone.server;
  notes = addNoteRoutes(server);
  app = await startSignedInStore(phone);
});

const getStoredIds = () => notes.map(note => note.id);

const enqueueNote = async (id, fields) => {
  await app.dispatch(enqueueAction(buildNoteAction(id, fields)));
  await flushPromises();
};

const enqueueNotesOffline = async ids => {
  await phone.setOffline(true);
  await Promise.all(
    ids.map(id => app.dispatch(enqueueAction(buildNoteAction(id)))),
  );
  await flushPromises();
};

describe('replay', () => {
  test('sends actions made offline in order, after a kill', async () => {
    await enqueueNotesOffline(['a', 'b', 'c']);
    await app.kill();
    app = await startStoreOn(phone);

    await phone.setOffline(false);

    expect(getStoredIds()).toEqual(['a', 'b', 'c']);
    expect(server.getRequests('POST /notes')).toHaveLength(3);
  });

  test('repeats a request whose response was lost', async () => {
    server.dropNextResponse('POST /notes');

    await enqueueNote('a');
    await advanceTime(1000);

    expect(server.getRequests('POST /notes')).toHaveLength(2);
    expect(app.select(selectUnsentActions)).toEqual([]);
  });

  test.each([
    ['a timeout', () => server.timeOutNext('POST /notes')],
    ['a 408', () => server.failNext('POST /notes', {status: 408})],
    ['a 429', () => server.failNext('POST /notes', {status: 429})],
    ['a 500', () => server.failNext('POST /notes', {status: 500})],
  ])('keeps the order through %s', async (_name, injectFault) => {
    await enqueueNotesOffline(['a', 'b']);
    injectFault();

    await phone.setOffline(false);
    expect(getStoredIds()).toEqual([]);
    await advanceTime(30000);

    expect(getStoredIds()).toEqual(['a', 'b']);
  });

  test('waits longer after each failure', async () => {
    range(20).forEach(() => server.failNext('POST /notes', {status: 500}));

    await enqueueNote('a');
    await advanceTime(15000);

    // The delays are 1, 2, 4, 8 and 16 s, each shortened by up to half.
    expect([5, 6]).toContain(server.getRequests('POST /notes').length);
  });

  test('stamps sentAt on each attempt', async () => {
    await phone.setOffline(true);
    await enqueueNote('a', {stampSentAt: true});
    jest.setSystemTime(new Date('2027-01-12T15:00:00Z'));

    await phone.setOffline(false);

    expect(notes[0].sentAt).toBe('2027-01-12T15:00:00.000Z');
  });

  test('sends 500 actions with a handful of writes', async () => {
    await enqueueNotesOffline(range(500).map(String));
    phone.device.keyValueStore.setItem.mockClear();

    await phone.setOffline(false);

    expect(notes).toHaveLength(500);
    expect(phone.device.keyValueStore.setItem.mock.calls.length).toBeLessThan(
      5,
    );
  });
});

describe('a permanent refusal', () => {
  beforeEach(async () => {
    await enqueueNotesOffline(['a', 'b']);
    server.failNext('POST /notes', {status: 403, code: 'forbidden'});
    await phone.setOffline(false);
  });

  test('moves the action to the failed list and sends the rest', () => {
    expect(getStoredIds()).toEqual(['b']);
    expect(app.select(selectFailedActions)).toMatchObject([
      {label: 'Note a', error: {code: 'forbidden'}},
    ]);
  });

  test('is sent again by Retry', async () => {
    await app.dispatch(retryAction(app.select(selectFailedActions)[0].id));

    expect(getStoredIds()).toEqual(['b', 'a']);
    expect(app.select(selectFailedActions)).toEqual([]);
  });

  test('is removed by Discard', async () => {
    await app.dispatch(discardAction(app.select(selectFailedActions)[0].id));

    expect(app.select(selectDeviceUnsentCount)).toBe(0);
  });
});

describe('ownership', () => {
  test('keeps the queue through a 401 and sends it after the next sign-in', async () => {
    server.db.sessions = {};
    await enqueueNote('a');
    expect(app.select(selectDeviceUnsentCount)).toBe(1);

    await app.signIn('field');

    expect(getStoredIds()).toEqual(['a']);
  });

  test('neither shows nor sends the actions of the previous account', async () => {
    await enqueueNotesOffline(['a']);
    await app.dispatch(signOut());
    await phone.setOffline(false);

    await app.signIn('field2');
    await advanceTime(60000);

    expect(app.select(selectOverlayIds)).toEqual([]);
    expect(getStoredIds()).toEqual([]);
    expect(app.select(selectDeviceUnsentCount)).toBe(1);
  });
});

describe('submitAction', () => {
  const submitNote = fields =>
    app.dispatch(submitAction(buildNoteAction('a', fields)));

  test("resolves with the server's response", async () => {
    await expect(submitNote()).resolves.toEqual({
      isQueued: false,
      data: {id: 'a', version: 1},
    });
  });

  test('rejects with a refusal, and keeps it out of the failed list', async () => {
    server.failNext('POST /notes', {status: 409, code: 'assignment_overlap'});

    await expect(submitNote()).rejects.toMatchObject({
      code: 'assignment_overlap',
    });
    expect(app.select(selectDeviceUnsentCount)).toBe(0);
  });

  test('queues when the request times out', async () => {
    server.timeOutNext('POST /notes');

    await expect(submitNote()).resolves.toEqual({isQueued: true});
    expect(app.select(selectOverlayIds)).toEqual(['a']);
  });

  test('leaves deferredData out while the form waits', async () => {
    await submitNote({deferredData: {isOffline: true}});

    expect(notes[0]).not.toHaveProperty('isOffline');
  });

  test('sends deferredData with an action that was queued', async () => {
    await phone.setOffline(true);
    await submitNote({deferredData: {isOffline: true}});
    await flushPromises();

    await phone.setOffline(false);

    expect(notes[0].isOffline).toBe(true);
  });
});

describe('the uploads lane', () => {
  const addPhotos = (...names) =>
    names.map(name => addOutboxFile(phone.device, name));

  test('does not hold back the main lane', async () => {
    server.holdNextResponse('POST /note-photos');
    await enqueueNote('a', {photos: addPhotos('1.jpg')});

    await enqueueNote('b');

    expect(getStoredIds()).toEqual(['b']);
  });

  test('resumes after the last accepted request', async () => {
    server.failNext('POST /notes', {status: 500});

    await enqueueNote('a', {photos: addPhotos('1.jpg', '2.jpg')});
    await advanceTime(1000);

    const uploads = server.getRequests('POST /note-photos');
    expect(uploads.map(({body}) => body.file.name)).toEqual(['1.jpg', '2.jpg']);
    expect(getStoredIds()).toEqual(['a']);
  });

  test("deletes an action's files once it has synced", async () => {
    await enqueueNote('a', {photos: addPhotos('1.jpg')});

    expect(phone.device.fileStore.files.size).toBe(0);
  });

  test('fails an action whose file is gone', async () => {
    await enqueueNote('a', {photos: [{path: 'outbox/gone.jpg'}]});

    expect(app.select(selectFailedActions)[0].error.code).toBe('file_missing');
  });
});
