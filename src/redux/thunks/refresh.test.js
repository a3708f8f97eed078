import {setAppState} from '../../../dev/jest/appState';
import {
  addNoteRoutes,
  buildNoteAction,
  noteApi,
  selectLoadedIds,
  selectOverlayIds,
} from '../../../dev/jest/noteResource';
import {
  advanceTime,
  createTestPhone,
  flushPromises,
  startSignedInStore,
  startStoreOn,
} from '../../../dev/jest/testPhone';
import {selectIsOffline} from '../slices/networkSlice';
import {enqueueAction} from './queue';

let phone;
let server;
let notes;
let app;

beforeEach(async () => {
  phone = createTestPhone();
  server = phone.server;
  notes = addNoteRoutes(server);
  app = await startSignedInStore(phone);
  await app.dispatch(noteApi.endpoints.listNotes.initiate());
});

const enqueueNote = async id => {
  await app.dispatch(enqueueAction(buildNoteAction(id)));
  await flushPromises();
};

const emitChange = async topics => {
  phone.device.pushGateway.emitChange(topics);
  await advanceTime(500);
};

describe('an accepted action', () => {
  test('stays in the overlay until the refetched data arrives', async () => {
    const releaseResponse = server.holdNextResponse('GET /notes');
    await enqueueNote('a');
    expect(app.select(selectOverlayIds)).toEqual(['a']);

    releaseResponse();
    await flushPromises();

    expect(app.select(selectLoadedIds)).toEqual(['a']);
    expect(app.select(selectOverlayIds)).toEqual([]);
  });

  test('outlasts a response that was requested before the acceptance', async () => {
    const releaseEarlierResponse = server.holdNextResponse('GET /notes');
    await emitChange(['updates']);
    server.holdNextResponse('GET /notes');
    await enqueueNote('a');

    releaseEarlierResponse();
    await flushPromises();

    expect(app.select(selectLoadedIds)).toEqual([]);
    expect(app.select(selectOverlayIds)).toEqual(['a']);
  });

  test('outlasts a failed refetch and a restart, and is not sent again', async () => {
    server.failNext('GET /notes', {status: 500});
    await enqueueNote('a');
    await app.stop();

    app = await startStoreOn(phone);

    expect(app.select(selectOverlayIds)).toEqual(['a']);
    expect(server.getRequests('POST /notes')).toHaveLength(1);
  });

  test('leaves the overlay with a later refresh', async () => {
    server.failNext('GET /notes', {status: 500});
    await enqueueNote('a');

    await emitChange(['updates']);

    expect(app.select(selectOverlayIds)).toEqual([]);
  });
});

describe('a subscribed query', () => {
  beforeEach(() => {
    notes.push({id: 'new'});
  });

  test('refetches once for a burst of changes', async () => {
    phone.device.pushGateway.emitChange(['updates']);
    phone.device.pushGateway.emitChange(['updates', 'unknownTopic']);
    await emitChange(['updates']);

    expect(app.select(selectLoadedIds)).toEqual(['new']);
    expect(server.getRequests('GET /notes')).toHaveLength(2);
  });

  test('ignores a change of another topic', async () => {
    await emitChange(['quotes']);

    expect(app.select(selectLoadedIds)).toEqual([]);
  });

  test('refetches in the foreground', async () => {
    setAppState('active');
    await flushPromises();

    expect(app.select(selectLoadedIds)).toEqual(['new']);
  });

  test('refetches when the device reconnects', async () => {
    await phone.setOffline(true);
    await phone.setOffline(false);

    expect(app.select(selectLoadedIds)).toEqual(['new']);
  });

  test('refetches when the socket reconnects', async () => {
    phone.device.pushGateway.emitMessage({type: 'ready'});
    await advanceTime(500);

    expect(app.select(selectLoadedIds)).toEqual(['new']);
  });
});

describe('the offline state', () => {
  test('begins with a timeout, although the device is connected', async () => {
    server.timeOutNext('GET /notes');

    await emitChange(['updates']);

    expect(app.select(selectIsOffline)).toBe(true);
  });

  test('does not begin with a 500', async () => {
    server.failNext('GET /notes', {status: 500});

    await emitChange(['updates']);

    expect(app.select(selectIsOffline)).toBe(false);
  });

  test('ends, with a refetch, once the API answers a probe', async () => {
    server.isOffline = true;
    await emitChange(['updates']);
    await advanceTime(25000);
    notes.push({id: 'new'});

    server.isOffline = false;
    await advanceTime(10000);

    expect(app.select(selectIsOffline)).toBe(false);
    expect(app.select(selectLoadedIds)).toEqual(['new']);
  });
});
