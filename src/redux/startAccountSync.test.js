import {TOPICS} from '~services/api';
import {setAppState} from '../../dev/jest/appState';
import {
  addNoteRoutes,
  buildNoteAction,
  selectOverlayIds,
} from '../../dev/jest/noteResource';
import {
  advanceTime,
  createTestPhone,
  flushPromises,
  startSignedInStore,
  startStoreOn,
} from '../../dev/jest/testPhone';
import {enqueueAction} from './thunks/queue';

const HISTORY_WINDOW_MS = 15000;

let phone;
let app;

beforeEach(async () => {
  phone = createTestPhone();
  app = await startSignedInStore(phone);
});

const countJobRequests = () => phone.server.getRequests('GET /jobs').length;

const emitReady = async ({delayMs = 1000, unchangedMs} = {}) => {
  await advanceTime(delayMs);
  phone.device.pushGateway.emitMessage({
    type: 'ready',
    unchangedMs: {
      ...Object.fromEntries(TOPICS.map(topic => [topic, HISTORY_WINDOW_MS])),
      ...unchangedMs,
    },
  });
  await advanceTime(500);
};

describe('a socket that becomes ready', () => {
  test('refetches nothing that is unchanged since the launch', async () => {
    await emitReady();

    expect(countJobRequests()).toBe(1);
  });

  test('refetches nothing that is unchanged since the return to the foreground', async () => {
    await advanceTime(2 * HISTORY_WINDOW_MS);
    setAppState('active');

    await emitReady();

    expect(countJobRequests()).toBe(2);
  });

  test('refetches a topic that changed after the launch', async () => {
    await emitReady({delayMs: 1000, unchangedMs: {jobs: 900}});

    expect(countJobRequests()).toBe(2);
  });

  test('refetches after a gap that the server does not remember', async () => {
    await emitReady({delayMs: HISTORY_WINDOW_MS + 1});

    expect(countJobRequests()).toBe(2);
  });

  test('refetches when the server sends no unchangedMs', async () => {
    phone.device.pushGateway.emitMessage({type: 'ready'});
    await advanceTime(500);

    expect(countJobRequests()).toBe(2);
  });

  test('refetches after the device clock was set back', async () => {
    jest.setSystemTime(Date.now() - 60_000);

    await emitReady({unchangedMs: {jobs: 900}});

    expect(countJobRequests()).toBe(2);
  });

  test('refetches when the requests before it got no answer', async () => {
    phone.server.isOffline = true;
    setAppState('active');
    await flushPromises();
    phone.server.isOffline = false;

    await emitReady();

    expect(countJobRequests()).toBe(2);
  });

  test('removes an action that was accepted before a restart', async () => {
    addNoteRoutes(phone.server);
    phone.server.failNext('GET /jobs', {status: 500});
    await app.dispatch(
      enqueueAction({...buildNoteAction('a'), topics: ['jobs']}),
    );
    await flushPromises();
    await app.stop();
    app = await startStoreOn(phone);
    expect(app.select(selectOverlayIds)).toEqual(['a']);

    await emitReady();

    expect(app.select(selectOverlayIds)).toEqual([]);
  });
});
